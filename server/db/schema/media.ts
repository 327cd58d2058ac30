import { index, pgTable } from 'drizzle-orm/pg-core';
import { createIdColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';

export const media = pgTable(
  'media',
  {
    id: createIdColumn(),
    userId: createOwnerColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
