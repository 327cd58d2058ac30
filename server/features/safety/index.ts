import { safetyCheckRequestSchema, safetyCheckResponseSchema } from '@renolark/contract';
import type { Feature } from '../../platform/feature';
import { checkSafety } from './check';
import { seedSafetyContent } from './seed';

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
  seedContent: seedSafetyContent,
};
