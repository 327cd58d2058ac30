import { z } from 'zod';
import { idSchema } from './common';
import type { Makeover } from './makeovers';
import type { MaterialItem } from './materials';
import { roomTypeSchema, surfaceSchema, type RoomType } from './rooms';
import { safetyWarningSchema } from './safety';

export const GUIDE_DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type GuideDifficulty = (typeof GUIDE_DIFFICULTIES)[number];

const guideSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  imageUrl: z.string(),
  difficulty: z.enum(GUIDE_DIFFICULTIES),
  /** Working time, without drying or waiting. */
  durationHours: z.number(),
  proRequired: z.boolean(),
});
export type GuideSummary = z.infer<typeof guideSummarySchema>;

const guideStepSchema = z.object({
  order: z.int(),
  title: z.string(),
  text: z.string(),
  imageUrl: z.string().nullable(),
});
export type GuideStep = z.infer<typeof guideStepSchema>;

/** A material that a guide helps to install. A null `surface` or `roomType` matches any. */
const materialRuleSchema = z.object({
  priceBookKey: z.string(),
  surface: surfaceSchema.nullable(),
  roomType: roomTypeSchema.nullable(),
});
type MaterialRule = z.infer<typeof materialRuleSchema>;

export const guideSchema = guideSummarySchema.extend({
  roomType: roomTypeSchema,
  additionalRoomTypes: z.array(roomTypeSchema),
  introduction: z.string(),
  /** The size of job that `durationHours` assumes, and the drying and waiting times. */
  durationNote: z.string(),
  tools: z.array(z.string()),
  materials: z.array(z.string()),
  steps: z.array(guideStepSchema),
  tips: z.array(z.string()),
  safetyWarnings: z.array(safetyWarningSchema),
  materialRules: z.array(materialRuleSchema),
});
export type Guide = z.infer<typeof guideSchema>;

export const ideaSummarySchema = z.object({
  id: idSchema,
  roomType: roomTypeSchema,
  title: z.string(),
  body: z.string(),
  imageUrl: z.string(),
  tags: z.array(z.string()),
  costMinEur: z.number(),
  costMaxEur: z.number(),
  year: z.int(),
  proRequired: z.boolean(),
});
export type IdeaSummary = z.infer<typeof ideaSummarySchema>;

export const ideaSchema = ideaSummarySchema.extend({
  benefits: z.string(),
  caveats: z.string(),
  /** What the cost range covers. */
  costNote: z.string(),
  /** Which parts a beginner can do, and which trades do the rest. */
  labourNote: z.string(),
  /** Prefills the makeover form. */
  wishText: z.string(),
  safetyWarnings: z.array(safetyWarningSchema),
  /** Names a required trade that no safety topic covers, such as a stove fitter. */
  specialistNote: z.string().nullable(),
  relatedGuides: z.array(guideSummarySchema),
});
export type Idea = z.infer<typeof ideaSchema>;

export const pictureParamsSchema = z.object({ contentHash: z.hash('md5') });

function matchesRule(rule: MaterialRule, material: MaterialItem, roomType: RoomType): boolean {
  const surfaces = material.takeoff?.uses.map(({ surface }) => surface) ?? [];
  return (
    rule.priceBookKey === material.priceBookKey &&
    (rule.roomType === null || rule.roomType === roomType) &&
    (rule.surface === null || surfaces.includes(rule.surface))
  );
}

/** Returns each guide with a rule that matches one of `materials`, in the order of `materials`. */
export function findMatchingGuides(
  guides: Guide[],
  { materials, roomType }: Pick<Makeover, 'materials' | 'roomType'>,
): Guide[] {
  const matches = materials.flatMap((material) =>
    guides.filter(({ materialRules }) => materialRules.some((rule) => matchesRule(rule, material, roomType))),
  );
  return [...new Set(matches)];
}
