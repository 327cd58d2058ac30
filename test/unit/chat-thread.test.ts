import { expect, test } from 'vitest';
import { buildExchanges } from '@/utils/chat-thread';

const createTimestamp = (minute) => new Date(minute * 60_000).toISOString();
const createQuestion = (id, minute) => ({
  id,
  text: id,
  idempotencyKey: id,
  questionId: null,
  safetyWarnings: [],
  createdAt: createTimestamp(minute),
});
const createAnswer = (questionId) => ({ id: `answer to ${questionId}`, idempotencyKey: null, questionId });
const summarizeExchanges = (exchanges) =>
  exchanges.map(({ question, answer }) => [question.text, answer?.id]);

test('a late answer is paired with its own question', () => {
  const messages = [createAnswer('first'), createQuestion('second', 2), createQuestion('first', 1)];
  expect(summarizeExchanges(buildExchanges(messages, []))).toEqual([
    ['second', undefined],
    ['first', 'answer to first'],
  ]);
});

test('a question that is both stored and in the outbox appears once', () => {
  expect(buildExchanges([createQuestion('first', 1)], [createQuestion('first', 1)])).toHaveLength(1);
});

test('an unsent question keeps its position in time', () => {
  const exchanges = buildExchanges(
    [createQuestion('third', 3), createQuestion('first', 1)],
    [createQuestion('second', 2)],
  );
  expect(exchanges.map(({ question }) => question.text)).toEqual(['third', 'second', 'first']);
});

test('an answer whose question is on an unloaded page is held back', () => {
  expect(buildExchanges([createAnswer('first')], [])).toEqual([]);
});
