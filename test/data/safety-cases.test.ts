import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { startTestStack } from '../server/support/test-stack';

const MIN_TOPIC_RECALL = 0.9;
const MAX_FALSE_POSITIVE_RATE = 0.05;

const stack = await startTestStack({ hasWorker: false });
const user = await stack.createUser();

const getSplitName = (line) =>
  createHash('sha256').update(line).digest()[0] % 2 === 0 ? 'development' : 'held-out';

/** `line` is a JSON object with `text` and `topics`, which is empty for a harmless text. */
async function checkCase(line) {
  const { text, topics: expectedTopics } = JSON.parse(line);
  const { body } = await user.post('/safety/check', { text });
  return {
    splitName: getSplitName(line),
    expectedTopics,
    actualTopics: body.safetyWarnings.map(({ topic }) => topic),
  };
}

const contents = await readFile(join(process.env.DATA_DIRECTORY, 'safety-cases.jsonl'), 'utf8');
const allResults = await Promise.all(contents.trim().split('\n').map(checkCase));

describe.each(['development', 'held-out'])('%s split', (splitName) => {
  const results = allResults.filter((result) => result.splitName === splitName);

  test('the rules find at least 90% of the labelled topics', () => {
    const outcomes = results.flatMap(({ expectedTopics, actualTopics }) =>
      expectedTopics.map((topic) => actualTopics.includes(topic)),
    );
    const foundCount = outcomes.filter(Boolean).length;
    console.log(`${splitName}: found ${foundCount} of ${outcomes.length} topics`);
    expect(foundCount / outcomes.length).toBeGreaterThanOrEqual(MIN_TOPIC_RECALL);
  });

  test('the rules flag at most 5% of the harmless texts', () => {
    const harmlessResults = results.filter(({ expectedTopics }) => expectedTopics.length === 0);
    const flaggedCount = harmlessResults.filter(({ actualTopics }) => actualTopics.length > 0).length;
    console.log(`${splitName}: flagged ${flaggedCount} of ${harmlessResults.length} harmless texts`);
    expect(flaggedCount / harmlessResults.length).toBeLessThanOrEqual(MAX_FALSE_POSITIVE_RATE);
  });
});
