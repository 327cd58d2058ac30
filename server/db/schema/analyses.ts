import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createEuroColumn } from '../columns';
import { roomTypeEnum } from './enums';
import { jobs } from './jobs';

/** Every column but `id` holds its default until the job is done. */
export const analyses = pgTable('analyses', {
  id: uuid()
    .primaryKey()
    .references(() => jobs.id, { onDelete: 'cascade' }),
  title: text().notNull().default(''),
  description: text().notNull().default(''),
  roomType: roomTypeEnum().notNull().default('other'),
  colors: text().array().notNull().default([]),
  costMinEur: createEuroColumn().notNull().default(0),
  costMaxEur: createEuroColumn().notNull().default(0),
  asbestosNote: text(),
});
