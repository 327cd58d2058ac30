import type { AnswerBuilder } from './behaviour';

export const chatAnswers: Record<string, AnswerBuilder> = {};
