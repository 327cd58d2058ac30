import { randomUUID } from 'node:crypto';
import type { Chat } from '@renolark/contract';
import { and, eq } from 'drizzle-orm';
import { chatMessages, chatSessions } from '../../db/schema/chat';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Transaction } from '../../platform/database';
import type { RateLimit } from '../../platform/rate-limiter';
import { lockUserOrThrow } from '../auth';
import { checkSafety } from '../safety';
import { assertAccess, getSubscription } from '../subscription';
import { appendMessage, type MessageRow } from './messages';
import { readChat, type ChatRef } from './sessions';
import { createChatTitle } from './title';

const QUESTIONS_PER_USER: RateLimit = { name: 'chat_questions_per_user', maxPerHour: 120 };

interface QuestionRequest {
  text: string;
  idempotencyKey: string | undefined;
}

/** Without a key, a request is a retry when the chat's latest message is a question with the same text. */
async function findRetriedQuestion(
  tx: Transaction,
  chat: Chat,
  { text, idempotencyKey }: QuestionRequest,
): Promise<MessageRow | undefined> {
  const isRetried = idempotencyKey
    ? eq(chatMessages.idempotencyKey, idempotencyKey)
    : and(
        eq(chatMessages.createdAt, new Date(chat.updatedAt)),
        eq(chatMessages.role, 'user'),
        eq(chatMessages.text, text),
      );
  const [question] = await tx
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.sessionId, chat.id), isRetried));
  if (question && question.text !== text.toWellFormed()) {
    throw new ApiError('conflict', 'Idempotency-Key was already used with a different text');
  }
  return question;
}

/** Checks the plan and the rate limit, and stores the question with its warnings unless it is a retry. */
export async function admitQuestion(
  { db, rateLimiter }: ServerContext,
  ref: ChatRef,
  request: QuestionRequest,
): Promise<MessageRow> {
  const { text, idempotencyKey = randomUUID() } = request;
  const { safetyWarnings, asbestosNote } = await checkSafety(db, { userText: text });
  return db.transaction(async (tx) => {
    await lockUserOrThrow(tx, ref.userId);
    const chat = await readChat(tx, ref);
    assertAccess(await getSubscription(tx, ref.userId), 'chat');
    await rateLimiter.consume(QUESTIONS_PER_USER, ref.userId);

    const retriedQuestion = await findRetriedQuestion(tx, chat, request);
    if (retriedQuestion) return retriedQuestion;
    if (chat.title === '') {
      await tx
        .update(chatSessions)
        .set({ title: createChatTitle(text) })
        .where(eq(chatSessions.id, chat.id));
    }
    return appendMessage(tx, {
      sessionId: chat.id,
      role: 'user',
      text,
      idempotencyKey,
      safetyWarnings,
      asbestosNote,
    });
  });
}
