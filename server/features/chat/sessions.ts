import type { Chat, Page } from '@renolark/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { chatSessions } from '../../db/schema/chat';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getOnlyRow, type Database, type Queryable } from '../../platform/database';
import {
  createPage,
  filterBeforeCursor,
  orderNewestFirst,
  PAGE_QUERY_LIMIT,
} from '../../platform/pagination';
import type { RateLimit } from '../../platform/rate-limiter';
import { lockUserOrThrow } from '../auth';
import { assertAccess, getSubscription } from '../subscription';

const CHATS_PER_USER: RateLimit = { name: 'chats_per_user', maxPerHour: 120 };

type ChatRow = typeof chatSessions.$inferSelect;
export type ChatRef = Pick<ChatRow, 'id' | 'userId'>;

function serializeChat({ id, title, createdAt, updatedAt }: ChatRow): Chat {
  return { id, title, createdAt: createdAt.toISOString(), updatedAt: updatedAt.toISOString() };
}

function filterOwnedChat({ id, userId }: ChatRef): SQL | undefined {
  return and(eq(chatSessions.id, id), eq(chatSessions.userId, userId));
}

export function createChat({ db, rateLimiter }: ServerContext, userId: string): Promise<Chat> {
  return db.transaction(async (tx) => {
    await lockUserOrThrow(tx, userId);
    assertAccess(await getSubscription(tx, userId), 'chat');
    await rateLimiter.consume(CHATS_PER_USER, userId);
    return serializeChat(getOnlyRow(await tx.insert(chatSessions).values({ userId }).returning()));
  });
}

export async function readChat(db: Queryable, ref: ChatRef): Promise<Chat> {
  const [row] = await db.select().from(chatSessions).where(filterOwnedChat(ref));
  if (!row) throw createNotFoundError('chat', ref.id);
  return serializeChat(row);
}

/** Pages by `updatedAt`, so that the chat with the latest message comes first. */
export async function listChats(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Chat>> {
  const cursorColumns = { createdAt: chatSessions.updatedAt, id: chatSessions.id };
  const rows = await db
    .select()
    .from(chatSessions)
    .where(and(eq(chatSessions.userId, userId), filterBeforeCursor(cursorColumns, cursor)))
    .orderBy(...orderNewestFirst(cursorColumns))
    .limit(PAGE_QUERY_LIMIT);
  const page = createPage(
    rows.map(serializeChat).map((chat) => ({ id: chat.id, createdAt: chat.updatedAt, chat })),
  );
  return { ...page, items: page.items.map(({ chat }) => chat) };
}

export async function deleteChat(db: Database, ref: ChatRef): Promise<void> {
  await db.transaction(async (tx) => {
    await lockUserOrThrow(tx, ref.userId);
    const { rowCount } = await tx.delete(chatSessions).where(filterOwnedChat(ref));
    if (rowCount === 0) throw createNotFoundError('chat', ref.id);
  });
}
