import type { Chat, ChatMessage, ReportReason } from '@renolark/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { deleteChat, fetchChat, fetchChats, reportAnswer } from '@/services/chat';
import { removeFromOutbox, setChatDraft } from '@/stores/chat-drafts';
import { ignoreNotFound } from '@/utils/errors';
import { usePagedList, type PagedList } from '../usePagedList';
import { CHAT_LIST_KEY, getChatKey, removeCachedChat } from './chat-cache';

export function useChatList(): PagedList<Chat> {
  return usePagedList(CHAT_LIST_KEY, fetchChats);
}

export function useChat(chatId: string): UseQueryResult<Chat> {
  return useQuery({ queryKey: getChatKey(chatId), queryFn: () => fetchChat(chatId) });
}

export function useDeleteChat(chatId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteChat(chatId).catch(ignoreNotFound),
    onSuccess() {
      removeCachedChat(chatId);
      setChatDraft(chatId, '');
      removeFromOutbox((question) => question.chatId === chatId);
    },
  });
}

export function useReportAnswer(answer: ChatMessage): UseMutationResult<void, Error, ReportReason> {
  return useMutation({ mutationFn: (reason) => reportAnswer(answer, reason) });
}
