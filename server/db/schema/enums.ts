import { MATERIAL_CATEGORIES, ROOM_TYPES, SAFETY_TOPICS, SALES_UNITS } from '@renolark/contract';
import { pgEnum } from 'drizzle-orm/pg-core';

export const roomTypeEnum = pgEnum('room_type', ROOM_TYPES);
export const materialCategoryEnum = pgEnum('material_category', MATERIAL_CATEGORIES);
export const salesUnitEnum = pgEnum('sales_unit', SALES_UNITS);
export const safetyTopicEnum = pgEnum('safety_topic', SAFETY_TOPICS);
