import { safetyTopicSchema } from '@renolark/contract';
import { z } from 'zod';

export const modelBehaviourSchema = z.object({
  mode: z.enum(['ok', 'fail', 'timeout', 'refuse', 'no_room']).default('ok'),
  /** Duration of an image edit. */
  delayMs: z.number().min(0).default(5000),
  safetyTopics: z.array(safetyTopicSchema).default([]),
});

export type ModelBehaviour = z.infer<typeof modelBehaviourSchema>;

export interface CompletionInput {
  /** The messages of the request, with the image of a user message decoded. */
  messages: { role: string; text: string; jpeg?: Buffer }[];
  behaviour: ModelBehaviour;
}

/** Produces the object that the stand-in returns for one `json_schema.name`. */
export type AnswerBuilder = (input: CompletionInput) => object | Promise<object>;

export function getVerdict({ mode }: ModelBehaviour): 'allowed' | 'refused' | 'no_room' {
  if (mode === 'refuse') return 'refused';
  return mode === 'no_room' ? 'no_room' : 'allowed';
}
