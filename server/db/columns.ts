import { numeric, timestamp, uuid } from 'drizzle-orm/pg-core';

export const createIdColumn = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a value survives a round trip through `Date`. */
export const createTimestampColumn = () => timestamp({ withTimezone: true, precision: 3 });

export const createEuroColumn = () => numeric({ precision: 12, scale: 2, mode: 'number' });

export const createDecimalColumn = () => numeric({ precision: 12, scale: 3, mode: 'number' });
