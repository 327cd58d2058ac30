import { idSchema, timestampSchema, type Page } from '@renolark/contract';
import { desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { ApiError } from './api-error';

const PAGE_SIZE = 30;
/** One extra row shows whether another page exists. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

interface CursorColumns {
  createdAt: PgColumn;
  id: PgColumn;
}

const cursorSchema = z.tuple([timestampSchema, idSchema]);

export function orderNewestFirst({ createdAt, id }: CursorColumns): SQL[] {
  return [desc(createdAt), desc(id)];
}

export function filterBeforeCursor({ createdAt, id }: CursorColumns, cursor?: string): SQL | undefined {
  if (!cursor) return undefined;
  const parsed = cursorSchema.safeParse(Buffer.from(cursor, 'base64url').toString().split(' '));
  if (!parsed.success) throw new ApiError('invalid_request', 'cursor must be a nextCursor value');
  return sql`(${createdAt}, ${id}) < (${parsed.data[0]}::timestamptz, ${parsed.data[1]}::uuid)`;
}

/** `rows` must come from a query that uses `orderNewestFirst` and `PAGE_QUERY_LIMIT`. */
export function createPage<Item extends { id: string; createdAt: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (!lastItem || rows.length <= PAGE_SIZE) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(`${lastItem.createdAt} ${lastItem.id}`).toString('base64url') };
}
