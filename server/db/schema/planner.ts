import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { createDecimalColumn, createEuroColumn, createTimestampColumn } from '../columns';
import { createOwnerColumn } from './auth';
import { roomTypeEnum } from './enums';
import { retailers } from './materials';

const createSyncedColumns = () => ({
  id: uuid().primaryKey(),
  userId: createOwnerColumn(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
  /** Epoch milliseconds of each edited field's last write. Any other field dates from `createdAt`. */
  fieldTimestamps: jsonb().$type<Record<string, number>>().notNull().default({}),
});

export const projects = pgTable(
  'projects',
  {
    ...createSyncedColumns(),
    name: text().notNull(),
    roomType: roomTypeEnum().notNull(),
    budgetEur: createEuroColumn(),
    phaseOrder: uuid().array().notNull().default([]),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.userId)],
);

const createChildColumns = () => ({
  ...createSyncedColumns(),
  projectId: uuid()
    .notNull()
    .references(() => projects.id, { onDelete: 'cascade' }),
  /** Insertion order. */
  sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
});

export const phases = pgTable(
  'phases',
  {
    ...createChildColumns(),
    name: text().notNull(),
    /** Orders the phases that `projects.phaseOrder` does not list. */
    position: integer(),
  },
  (table) => [index().on(table.projectId), index().on(table.userId)],
);

export const tasks = pgTable(
  'tasks',
  {
    ...createChildColumns(),
    phaseId: uuid()
      .notNull()
      .references(() => phases.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    done: boolean().notNull(),
    dueDate: date({ mode: 'string' }),
    proRequired: boolean().notNull(),
    sourceKey: text(),
  },
  (table) => [
    index().on(table.phaseId),
    index().on(table.userId),
    unique().on(table.projectId, table.sourceKey),
  ],
);

export const shoppingItems = pgTable(
  'shopping_items',
  {
    ...createChildColumns(),
    name: text().notNull(),
    quantity: createDecimalColumn().notNull(),
    unit: text().notNull(),
    packSize: text(),
    priceEur: createEuroColumn(),
    retailerId: uuid().references(() => retailers.id, { onDelete: 'set null' }),
    url: text(),
    bought: boolean().notNull(),
    sourceKey: text(),
  },
  (table) => [index().on(table.userId), unique().on(table.projectId, table.sourceKey)],
);

/** The ids of deleted records, which a late or replayed request must not create again. */
export const plannerTombstones = pgTable(
  'planner_tombstones',
  { userId: createOwnerColumn(), id: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
