import type { ChatMessage, SafetyWarning } from '@renolark/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { fetchMessages } from '@/services/chat';
import { checkSafety } from '@/services/safety';
import { removeFromOutbox, useChatDraftsStore } from '@/stores/chat-drafts';
import { buildExchanges, type Exchange } from '@/utils/chat-thread';
import { usePagedList, type PagedList } from '../usePagedList';
import { getMessagesKey, trimCachedMessages } from './chat-cache';

export function useThread(chatId: string): { messageList: PagedList<ChatMessage>; exchanges: Exchange[] } {
  const messageList = usePagedList(getMessagesKey(chatId), (cursor) => fetchMessages(chatId, cursor));
  const messages = messageList.data;
  const outbox = useChatDraftsStore((state) => state.outbox);
  const exchanges = useMemo(() => {
    const unconfirmedQuestions = outbox.filter((question) => question.chatId === chatId);
    return buildExchanges(messages ?? [], unconfirmedQuestions);
  }, [messages, outbox, chatId]);

  useEffect(() => {
    const storedKeys = new Set(messages?.map(({ idempotencyKey }) => idempotencyKey));
    removeFromOutbox(({ idempotencyKey }) => storedKeys.has(idempotencyKey));
  }, [messages, outbox]);
  useEffect(() => () => trimCachedMessages(chatId), [chatId]);

  return { messageList, exchanges };
}

/** Checks a question that is still in the outbox separately, so that its warnings never wait for the model. */
export function useQuestionWarnings({ question, questionWarnings }: Exchange): SafetyWarning[] {
  const { data: checkedWarnings = [] } = useQuery({
    queryKey: ['safety-check', question.text],
    queryFn: () => checkSafety(question.text),
    enabled: !questionWarnings,
    persister: undefined,
  });
  return questionWarnings ?? checkedWarnings;
}
