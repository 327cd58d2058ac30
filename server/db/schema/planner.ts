import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEuroColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';
import { roomTypeEnum } from './enums';

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    userId: createOwnerColumn(),
    name: text().notNull(),
    roomType: roomTypeEnum().notNull(),
    budgetEur: createEuroColumn(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);
