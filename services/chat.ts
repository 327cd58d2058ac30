import {
  chatMessageSchema,
  chatSchema,
  createPageSchema,
  type Chat,
  type ChatMessage,
  type Page,
  type ReportReason,
} from '@renolark/contract';
import { fetchJson, sendRequest } from './http';

/** Longer than the server's deadline for an answer, so that the server reports the timeout. */
const ANSWER_TIMEOUT_MS = 120_000;
const chatPageSchema = createPageSchema(chatSchema);
const messagePageSchema = createPageSchema(chatMessageSchema);

const getChatUrl = (chatId: string): string => `/chats/${encodeURIComponent(chatId)}`;

export function createChat(): Promise<Chat> {
  return fetchJson(chatSchema, { method: 'POST', url: '/chats', data: {} });
}

export function fetchChats(cursor?: string): Promise<Page<Chat>> {
  return fetchJson(chatPageSchema, { url: '/chats', params: { cursor } });
}

export function fetchChat(chatId: string): Promise<Chat> {
  return fetchJson(chatSchema, { url: getChatUrl(chatId) });
}

export async function deleteChat(chatId: string): Promise<void> {
  await sendRequest({ method: 'DELETE', url: getChatUrl(chatId) });
}

export function fetchMessages(chatId: string, cursor?: string): Promise<Page<ChatMessage>> {
  return fetchJson(messagePageSchema, { url: `${getChatUrl(chatId)}/messages`, params: { cursor } });
}

/** Resolves to the answer. */
export function postQuestion(chatId: string, text: string, idempotencyKey: string): Promise<ChatMessage> {
  return fetchJson(chatMessageSchema, {
    method: 'POST',
    url: `${getChatUrl(chatId)}/messages`,
    data: { text },
    headers: { 'Idempotency-Key': idempotencyKey },
    timeout: ANSWER_TIMEOUT_MS,
  });
}

export async function reportAnswer({ id, sessionId }: ChatMessage, reason: ReportReason): Promise<void> {
  await sendRequest({
    method: 'POST',
    url: `${getChatUrl(sessionId)}/messages/${id}/report`,
    data: { reason },
  });
}
