import type { AnswerBuilder } from './behaviour';

export const analysisAnswers: Record<string, AnswerBuilder> = {};
