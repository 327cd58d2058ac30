import type { SafetyTopic, SafetyWarning } from '@renolark/contract';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { safetyMessages, safetyRules } from '../../db/schema/safety';
import type { Queryable } from '../../platform/database';

interface SafetyInput {
  userText?: string;
  modelTexts?: string[];
  modelTopics?: SafetyTopic[];
}

interface SafetyResult {
  safetyWarnings: SafetyWarning[];
  asbestosNote: string | null;
}

/** Joins the topics that the rules find in the user's and the model's text with the model's own flags. */
export async function checkSafety(
  db: Queryable,
  { userText = '', modelTexts = [], modelTopics = [] }: SafetyInput,
): Promise<SafetyResult> {
  const text = [userText, ...modelTexts].join('. ');
  const matchedKeys = db
    .select({ key: safetyRules.messageKey })
    .from(safetyRules)
    .where(sql`${text} ~* ${safetyRules.pattern}`);
  const isFlaggedByModel = and(
    eq(safetyMessages.level, 'warning'),
    inArray(safetyMessages.topic, modelTopics),
  );
  const messages = await db
    .select()
    .from(safetyMessages)
    .where(or(inArray(safetyMessages.key, matchedKeys), isFlaggedByModel))
    .orderBy(safetyMessages.topic);
  return {
    safetyWarnings: messages
      .filter(({ level }) => level !== 'note')
      .map((message) => ({
        topic: message.topic,
        text: message.text,
        emergency: message.level === 'emergency',
      })),
    asbestosNote: messages.find(({ level }) => level === 'note')?.text ?? null,
  };
}
