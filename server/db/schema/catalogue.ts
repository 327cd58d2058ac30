import {
  GUIDE_DIFFICULTIES,
  MAX_UPLOAD_BYTES,
  WISH_MAX_LENGTH,
  WISH_MIN_LENGTH,
  type MediaSize,
} from '@renolark/contract';
import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  customType,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  type PgColumn,
} from 'drizzle-orm/pg-core';
import { createDecimalColumn, createEuroColumn, createIdColumn } from '../columns';
import { roomTypeEnum, safetyTopicEnum } from './enums';
import { priceBook, surfaceEnum } from './materials';

export const guideDifficultyEnum = pgEnum('guide_difficulty', GUIDE_DIFFICULTIES);

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

const createParentReference = (parentKey: PgColumn) =>
  text()
    .notNull()
    .references(() => parentKey, { onDelete: 'cascade', onUpdate: 'cascade' });

const createPictureReference = () => text().references(() => pictures.key, { onUpdate: 'cascade' });

/** One or more topics mark the row as needing a licensed professional. */
const createSafetyTopicsColumn = () => safetyTopicEnum().array().notNull().default([]);

/** Holds when no element of the text array `arrayExpression` is null or blank. */
const requireText = (arrayExpression: string): SQL =>
  sql.raw(
    `NOT array_to_json(${arrayExpression})::jsonb @? '$[*] ? (@ == null || @ like_regex "^[[:space:]]*$")'`,
  );

const requireNoNullElement = (columnName: string): SQL =>
  sql.raw(`array_position(${columnName}, NULL) IS NULL`);

export const pictures = pgTable(
  'pictures',
  {
    key: text().primaryKey(),
    contents: bytea().notNull(),
    /** Part of the public URL, so that a replaced picture bypasses every cache. */
    contentHash: text()
      .notNull()
      .generatedAlwaysAs(sql`md5(contents)`),
  },
  (table) => [
    index().on(table.contentHash),
    check(
      'pictures_is_jpeg_png_or_webp',
      sql`encode(substring(contents FOR 12), 'hex') ~ '^(ffd8ff|89504e47|52494646.{8}57454250)'`,
    ),
    check('pictures_size_limit', sql.raw(`octet_length(contents) <= ${MAX_UPLOAD_BYTES}`)),
  ],
);

/** A cache of encoded pictures. A row is stale when `sourceHash` differs from the picture's hash. */
export const pictureRenditions = pgTable(
  'picture_renditions',
  {
    pictureKey: createParentReference(pictures.key),
    size: text().$type<MediaSize>().notNull(),
    sourceHash: text().notNull(),
    contents: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.pictureKey, table.size] })],
);

export const guides = pgTable(
  'guides',
  {
    id: createIdColumn(),
    key: text().notNull().unique(),
    position: integer().notNull(),
    title: text().notNull(),
    pictureKey: createPictureReference().notNull(),
    roomType: roomTypeEnum().notNull(),
    additionalRoomTypes: roomTypeEnum().array().notNull().default([]),
    difficulty: guideDifficultyEnum().notNull(),
    durationHours: createDecimalColumn().notNull(),
    durationNote: text().notNull(),
    introduction: text().notNull(),
    tools: text().array().notNull(),
    materials: text().array().notNull(),
    tips: text().array().notNull(),
    safetyTopics: createSafetyTopicsColumn(),
  },
  () => [
    check('guides_text_not_blank', requireText('ARRAY[key, title, duration_note, introduction]')),
    check('guides_list_items_not_blank', requireText('tools || materials || tips')),
    check(
      'guides_lists_not_empty',
      sql`least(cardinality(tools), cardinality(materials), cardinality(tips)) > 0`,
    ),
    check('guides_duration_range', sql`duration_hours > 0 AND duration_hours <= 1000`),
    check('guides_room_types_not_null', requireNoNullElement('additional_room_types')),
    check('guides_safety_topics_not_null', requireNoNullElement('safety_topics')),
  ],
);

export const guideSteps = pgTable(
  'guide_steps',
  {
    guideKey: createParentReference(guides.key),
    /** Sorts the steps, which the API numbers from 1. Gaps leave room to insert a step. */
    position: integer().notNull(),
    title: text().notNull(),
    text: text().notNull(),
    pictureKey: createPictureReference(),
  },
  (table) => [
    primaryKey({ columns: [table.guideKey, table.position] }),
    check('guide_steps_text_not_blank', requireText('ARRAY[title, text]')),
  ],
);

/** Links a guide to the makeovers that use a material. A null `surface` or `roomType` matches any. */
export const guideMaterialRules = pgTable(
  'guide_material_rules',
  {
    id: createIdColumn(),
    guideKey: createParentReference(guides.key),
    priceBookKey: createParentReference(priceBook.key),
    surface: surfaceEnum(),
    roomType: roomTypeEnum(),
  },
  (table) => [
    unique('guide_material_rules_unique')
      .on(table.guideKey, table.priceBookKey, table.surface, table.roomType)
      .nullsNotDistinct(),
  ],
);

export const ideas = pgTable(
  'ideas',
  {
    id: createIdColumn(),
    key: text().notNull().unique(),
    position: integer().notNull(),
    title: text().notNull(),
    pictureKey: createPictureReference().notNull(),
    roomType: roomTypeEnum().notNull(),
    year: integer().notNull(),
    body: text().notNull(),
    benefits: text().notNull(),
    caveats: text().notNull(),
    labourNote: text().notNull(),
    costMinEur: createEuroColumn().notNull(),
    costMaxEur: createEuroColumn().notNull(),
    costNote: text().notNull(),
    wishText: text().notNull(),
    safetyTopics: createSafetyTopicsColumn(),
    specialistNote: text(),
  },
  () => [
    check(
      'ideas_text_not_blank',
      requireText('ARRAY[key, title, body, benefits, caveats, labour_note, cost_note]'),
    ),
    check('ideas_cost_range', sql`cost_min_eur BETWEEN 0 AND cost_max_eur AND cost_max_eur <> 'NaN'`),
    check('ideas_specialist_note_not_blank', sql`btrim(specialist_note) <> ''`),
    check('ideas_year_range', sql`year BETWEEN 2000 AND 2100`),
    check(
      'ideas_wish_length',
      sql.raw(`char_length(btrim(wish_text)) BETWEEN ${WISH_MIN_LENGTH} AND ${WISH_MAX_LENGTH}`),
    ),
    check('ideas_safety_topics_not_null', requireNoNullElement('safety_topics')),
  ],
);

export const tags = pgTable('tags', { name: text().primaryKey() }, () => [
  check('tags_name_format', sql`name = btrim(name) AND char_length(name) BETWEEN 1 AND 30`),
]);

export const ideaTags = pgTable(
  'idea_tags',
  { ideaKey: createParentReference(ideas.key), tagName: createParentReference(tags.name) },
  (table) => [primaryKey({ columns: [table.ideaKey, table.tagName] })],
);

export const ideaGuides = pgTable(
  'idea_guides',
  { ideaKey: createParentReference(ideas.key), guideKey: createParentReference(guides.key) },
  (table) => [primaryKey({ columns: [table.ideaKey, table.guideKey] })],
);
