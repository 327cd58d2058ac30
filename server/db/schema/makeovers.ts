import { IMAGE_QUALITIES, type RoomSize } from '@renolark/contract';
import { index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { roomTypeEnum } from './enums';
import { jobs } from './jobs';
import { projects } from './planner';

export const imageQualityEnum = pgEnum('image_quality', IMAGE_QUALITIES);

export const makeovers = pgTable(
  'makeovers',
  {
    id: uuid()
      .primaryKey()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    projectId: uuid().references(() => projects.id, { onDelete: 'set null' }),
    roomType: roomTypeEnum().notNull(),
    wishText: text().notNull(),
    quality: imageQualityEnum().notNull(),
    /** Null selects the typical size of `roomType`. */
    roomSize: jsonb().$type<RoomSize>(),
    asbestosNote: text(),
  },
  (table) => [index().on(table.projectId)],
);
