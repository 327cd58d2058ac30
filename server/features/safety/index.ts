import { safetyCheckRequestSchema, safetyCheckResponseSchema } from '@renolark/contract';
import { safetyMessages, safetyRules } from '../../db/schema/safety';
import type { Feature } from '../../platform/feature';
import { seedCollection } from '../../platform/starting-content';
import { checkSafety } from './check';

export { checkSafety } from './check';
export { SAFETY_TOPICS_PROMPT } from './prompt';

export const safetyFeature: Feature = {
  registerRoutes(api, { db }) {
    api.post(
      '/safety/check',
      { schema: { body: safetyCheckRequestSchema, response: { 200: safetyCheckResponseSchema } } },
      ({ body }) => checkSafety(db, { userText: body.text }),
    );
  },
  async seedContent(tx) {
    await seedCollection<typeof safetyMessages.$inferInsert>(
      tx,
      'safety-messages',
      (row) => row.key,
      (rows) => tx.insert(safetyMessages).values(rows),
    );
    await seedCollection<typeof safetyRules.$inferInsert>(
      tx,
      'safety-rules',
      (row) => row.key,
      (rows) => tx.insert(safetyRules).values(rows),
    );
  },
};
