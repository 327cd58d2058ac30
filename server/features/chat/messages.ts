import type { ChatMessage, ChatProduct, Page, ReportReason, Retailer } from '@renolark/contract';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { chatMessageReports, chatMessages, chatSessions, type StoredProduct } from '../../db/schema/chat';
import { createNotFoundError } from '../../platform/api-error';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../platform/database';
import {
  createPage,
  filterBeforeCursor,
  orderNewestFirst,
  PAGE_QUERY_LIMIT,
} from '../../platform/pagination';
import { buildRetailerLinks, listRetailers } from '../materials';
import { readChat, type ChatRef } from './sessions';

const MAX_HISTORY_EXCHANGES = 8;

export type MessageRow = typeof chatMessages.$inferSelect;
type NewMessage = Omit<typeof chatMessages.$inferInsert, 'createdAt'>;

export interface Exchange {
  questionText: string;
  answerText: string;
  products: StoredProduct[];
}

function linkProduct(
  { name, category, priceEur, searchTerm }: StoredProduct,
  retailers: Retailer[],
): ChatProduct {
  const [link] = buildRetailerLinks(retailers, category, searchTerm);
  return {
    name,
    category,
    priceEur,
    retailerId: link?.retailerId ?? null,
    retailerName: link?.name ?? null,
    url: link?.url ?? null,
  };
}

export function serializeMessage(row: MessageRow, retailers: Retailer[]): ChatMessage {
  return {
    ...row,
    products: row.products.map((product) => linkProduct(product, retailers)),
    createdAt: row.createdAt.toISOString(),
  };
}

/** Gives the message a later `createdAt` than every other in its chat, even within one millisecond. */
export async function appendMessage(tx: Transaction, message: NewMessage): Promise<MessageRow> {
  const { updatedAt: createdAt } = getOnlyRow(
    await tx
      .update(chatSessions)
      .set({ updatedAt: sql`greatest(now(), ${chatSessions.updatedAt} + interval '1 millisecond')` })
      .where(eq(chatSessions.id, message.sessionId))
      .returning(),
  );
  return getOnlyRow(
    await tx
      .insert(chatMessages)
      .values({ ...message, createdAt })
      .returning(),
  );
}

export async function findAnswer(db: Queryable, questionId: string): Promise<MessageRow | undefined> {
  const [answer] = await db.select().from(chatMessages).where(eq(chatMessages.questionId, questionId));
  return answer;
}

/** Returns the latest answered questions, oldest first. */
export async function listRecentExchanges(db: Database, chatId: string): Promise<Exchange[]> {
  const questions = alias(chatMessages, 'questions');
  const exchanges = await db
    .select({ questionText: questions.text, answerText: chatMessages.text, products: chatMessages.products })
    .from(chatMessages)
    .innerJoin(questions, eq(questions.id, chatMessages.questionId))
    .where(eq(chatMessages.sessionId, chatId))
    .orderBy(...orderNewestFirst(chatMessages))
    .limit(MAX_HISTORY_EXCHANGES);
  return exchanges.reverse();
}

export async function listMessages(
  db: Database,
  ref: ChatRef,
  cursor: string | undefined,
): Promise<Page<ChatMessage>> {
  const chat = await readChat(db, ref);
  const rows = await db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.sessionId, chat.id), filterBeforeCursor(chatMessages, cursor)))
    .orderBy(...orderNewestFirst(chatMessages))
    .limit(PAGE_QUERY_LIMIT);
  const retailers = await listRetailers(db);
  return createPage(rows.map((row) => serializeMessage(row, retailers)));
}

export async function reportAnswer(
  db: Database,
  ref: ChatRef,
  messageId: string,
  reason: ReportReason,
): Promise<void> {
  const chat = await readChat(db, ref);
  const isReportedAnswer = and(
    eq(chatMessages.id, messageId),
    eq(chatMessages.sessionId, chat.id),
    eq(chatMessages.role, 'assistant'),
  );
  if ((await db.$count(chatMessages, isReportedAnswer)) === 0) throw createNotFoundError('answer', messageId);
  await db
    .insert(chatMessageReports)
    .values({ messageId, reason })
    .onConflictDoUpdate({ target: chatMessageReports.messageId, set: { reason } });
}
