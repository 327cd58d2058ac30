import type { Chat, ChatMessage, Page } from '@renolark/contract';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { deleteStoredQuery, queryClient, saveQueryData } from '@/services/query-client';
import type { Question } from '@/utils/chat-thread';
import { removeFromPagedLists } from '../paged-list-cache';

type MessagePages = InfiniteData<Page<ChatMessage>>;

export const CHAT_LIST_KEY = ['chats'];

export const getChatKey = (chatId: string): QueryKey => ['chat', chatId];
export const getMessagesKey = (chatId: string): QueryKey => ['chat-messages', chatId];

/** Refetches the title and the list position, which a question changes. */
export function refreshChat(chatId: string): void {
  for (const queryKey of [CHAT_LIST_KEY, getChatKey(chatId)])
    void queryClient.invalidateQueries({ queryKey });
}

export function refreshMessages(chatId: string): void {
  void queryClient.invalidateQueries({ queryKey: getMessagesKey(chatId) });
}

export function cacheEmptyChat(chat: Chat): void {
  saveQueryData(getChatKey(chat.id), chat);
  saveQueryData<MessagePages>(getMessagesKey(chat.id), {
    pages: [{ items: [], nextCursor: null }],
    pageParams: [''],
  });
  void queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY });
}

/** Adds an answer and its question to the cached thread, which saves refetching every loaded page. */
export async function cacheAnswer({ chatId, ...question }: Question, answer: ChatMessage): Promise<void> {
  const queryKey = getMessagesKey(chatId);
  await queryClient.cancelQueries({ queryKey });
  const thread = queryClient.getQueryData<MessagePages>(queryKey);
  if (!thread || answer.questionId === null) return refreshMessages(chatId);

  const questionMessage: ChatMessage = {
    ...answer,
    ...question,
    id: answer.questionId,
    role: 'user',
    products: [],
    questionId: null,
  };
  const cachedIds = new Set(thread.pages.flatMap((page) => page.items.map(({ id }) => id)));
  const newMessages = [answer, questionMessage].filter(({ id }) => !cachedIds.has(id));
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, items: [...newMessages, ...page.items] } : page,
  );
  saveQueryData(queryKey, { ...thread, pages });
}

/** Keeps only the newest page, so that reopening a long thread takes one request. */
export function trimCachedMessages(chatId: string): void {
  const queryKey = getMessagesKey(chatId);
  const state = queryClient.getQueryState<MessagePages>(queryKey);
  // A deleted chat's query is invalidated, and must not be stored again.
  if (!state?.data || state.isInvalidated || state.data.pages.length === 1) return;
  saveQueryData(queryKey, {
    pages: state.data.pages.slice(0, 1),
    pageParams: state.data.pageParams.slice(0, 1),
  });
}

export function removeCachedChat(chatId: string): void {
  removeFromPagedLists(CHAT_LIST_KEY, chatId);
  for (const queryKey of [getChatKey(chatId), getMessagesKey(chatId)]) {
    void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
    void deleteStoredQuery(queryKey);
  }
  void queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY });
}
