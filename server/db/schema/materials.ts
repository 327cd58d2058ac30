import { AMOUNT_UNITS, surfaceSchema, TAKEOFF_METHODS, type Takeoff } from '@renolark/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createDecimalColumn, createEuroColumn, createIdColumn } from '../columns';
import { materialCategoryEnum, roomTypeEnum, salesUnitEnum } from './enums';
import { jobs } from './jobs';

export const takeoffMethodEnum = pgEnum('takeoff_method', TAKEOFF_METHODS);
export const amountUnitEnum = pgEnum('amount_unit', AMOUNT_UNITS);
export const surfaceEnum = pgEnum('surface', surfaceSchema.enum);

export const retailers = pgTable(
  'retailers',
  {
    id: createIdColumn(),
    name: text().notNull().unique(),
    searchUrlTemplate: text().notNull(),
    categories: materialCategoryEnum().array().notNull(),
    position: integer().notNull(),
  },
  () => [
    check('retailers_name_not_blank', sql`btrim(name) <> ''`),
    check('retailers_template_is_https_with_placeholder', sql`search_url_template LIKE 'https://%/%{q}%'`),
  ],
);

export const priceBook = pgTable(
  'price_book',
  {
    key: text().primaryKey(),
    name: text().notNull(),
    category: materialCategoryEnum().notNull(),
    searchTerm: text().notNull(),
    /** The surfaces that the material can cover; the first replaces any other that a model names. */
    surfaces: surfaceEnum().array().notNull(),
    method: takeoffMethodEnum().notNull(),
    consumption: createDecimalColumn().notNull(),
    wastePercent: createDecimalColumn().notNull(),
    amountUnit: amountUnitEnum().notNull(),
    amountPerPack: createDecimalColumn().notNull(),
    unit: salesUnitEnum().notNull(),
    packSize: text(),
    packPriceMinEur: createEuroColumn().notNull(),
    packPriceMaxEur: createEuroColumn().notNull(),
    stripSpacingM: createDecimalColumn(),
    stripPieceLengthM: createDecimalColumn(),
    stripTrimAllowanceM: createDecimalColumn().notNull().default(0),
    extraStripCount: integer().notNull().default(0),
  },
  () => [
    check('price_book_key_format', sql`key ~ '^[a-z][a-z0-9_]*$'`),
    check('price_book_text_not_blank', sql`btrim(name) <> '' AND btrim(search_term) <> ''`),
    check('price_book_has_surface', sql`cardinality(surfaces) > 0`),
    check('price_book_amounts_positive', sql`consumption > 0 AND amount_per_pack > 0`),
    check('price_book_waste_range', sql`waste_percent BETWEEN 0 AND 100`),
    check('price_book_price_range', sql`pack_price_min_eur BETWEEN 0 AND pack_price_max_eur`),
    check(
      'price_book_strip_layout',
      sql`method <> 'strips' OR (coalesce(strip_spacing_m, 0) > 0 AND coalesce(strip_piece_length_m, 0) > 0 AND strip_trim_allowance_m >= 0 AND extra_strip_count >= 0)`,
    ),
  ],
);

const createPriceBookReference = () =>
  text()
    .notNull()
    .references(() => priceBook.key, { onDelete: 'cascade', onUpdate: 'cascade' });

export const priceBookCompanions = pgTable(
  'price_book_companions',
  {
    materialKey: createPriceBookReference(),
    companionKey: createPriceBookReference(),
    /** Restricts the companion to one room type. */
    roomType: roomTypeEnum(),
    /** Restricts the companion to uses of the material on these surfaces. */
    materialSurfaces: surfaceEnum().array(),
    /** Applies the companion to all of this surface instead of the material's own. */
    surface: surfaceEnum(),
    /** Overrides the companion's consumption. */
    consumption: createDecimalColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.materialKey, table.companionKey] }),
    check('price_book_companions_distinct', sql`material_key <> companion_key`),
    check('price_book_companions_consumption_positive', sql`consumption > 0`),
  ],
);

/** Price book values are copied, so that a later edit does not change an existing list. */
export const materialItems = pgTable(
  'material_items',
  {
    id: createIdColumn(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    category: materialCategoryEnum().notNull(),
    searchTerm: text().notNull(),
    unit: salesUnitEnum().notNull(),
    packSize: text(),
    unitPriceMinEur: createEuroColumn(),
    unitPriceMaxEur: createEuroColumn(),
    isCompanion: boolean().notNull(),
    priceBookKey: text(),
    takeoff: jsonb().$type<Takeoff>(),
    /** The model's count; ignored when `takeoff` is set. */
    quantity: createDecimalColumn().notNull().default(1),
  },
  (table) => [index().on(table.jobId)],
);
