import { ROOM_TYPES, SAFETY_TOPICS } from '@renolark/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import makeoverStrings from '../../i18n/en/makeover.json';
import { checkSafety } from '../../server/features/safety';
import { startTestStack } from './support/test-stack';

const stack = await startTestStack();
const user = await stack.createUser({ plan: 'pro' });

const getWarnings = async (input) => (await checkSafety(stack.db, input)).safetyWarnings;
const getTopics = async (input) => (await getWarnings(input)).map(({ topic }) => topic);
const getNote = async (input) => (await checkSafety(stack.db, input)).asbestosNote;

describe('warnings', () => {
  test("join the user's text, the model's text and the model's flags, in topic order", async () => {
    const topics = await getTopics({
      userText: 'Move the stopcock',
      modelTexts: ['Recessed LED downlights'],
      modelTopics: ['load_bearing'],
    });
    expect(topics).toEqual(['electrical', 'load_bearing', 'water_main']);
  });

  test('name a topic once however often it is found', async () => {
    const topics = await getTopics({
      userText: 'Rewire the room and add sockets',
      modelTexts: ['Add two sockets'],
      modelTopics: ['electrical', 'electrical'],
    });
    expect(topics).toEqual(['electrical']);
  });

  test('never combine the words of two model texts', async () => {
    expect(await getTopics({ modelTexts: ['1970s rug', 'Replace the tiles'] })).toEqual([]);
  });

  test('are found at the end of a long answer', async () => {
    const answer = `${'Stir the paint well and work from the top.\n'.repeat(200)}- **Rewire** the lamp`;
    expect(await getTopics({ modelTexts: [answer] })).toEqual(['electrical']);
  });

  test.each([
    ['electrical', 'electrician'],
    ['load_bearing', 'structural engineer'],
    ['gas', 'gas fitter'],
    ['water_main', 'plumber'],
    ['asbestos', 'surveyor'],
  ])('for %s name the trade "%s"', async (topic, trade) => {
    expect(await getWarnings({ modelTopics: [topic] })).toEqual([
      { topic, text: expect.stringContaining(trade), emergency: false },
    ]);
  });

  test('for a sentence hold whatever sentences surround it', async () => {
    const wordArbitrary = fc.constantFrom('keep', 'no', 'without', 'paint', 'on the', 'solar', 'bleibt', ',');
    const sentenceArbitrary = fc
      .array(fc.oneof(wordArbitrary, fc.string({ unit: 'grapheme' })))
      .map((words) => words.join(' '));
    await fc.assert(
      fc.asyncProperty(sentenceArbitrary, sentenceArbitrary, async (before, after) => {
        expect(await getTopics({ userText: `${before}. Remove the wall. ${after}` })).toContain(
          'load_bearing',
        );
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('the gas emergency', () => {
  test.each([
    'I keep smelling gas',
    'It stinks of rotten eggs by the cooker',
    'The gas pipe is hissing',
    "Something smells odd. I think it's gas",
    "Hier riecht's nach Gas",
    'Ich weiß nicht, ob es nach Gas riecht',
    'Gasgeruch im Keller',
  ])('is raised by "%s"', async (userText) => {
    expect(await getWarnings({ userText })).toEqual([
      { topic: 'gas', text: expect.stringContaining('112'), emergency: true },
    ]);
  });

  test("comes first and replaces the topic's ordinary warning", async () => {
    const topics = await getTopics({ userText: 'I smell gas', modelTopics: [...SAFETY_TOPICS] });
    expect(topics).toEqual(['gas', 'electrical', 'load_bearing', 'water_main', 'asbestos']);
  });

  test.each(['If you ever smell gas, leave the house.', 'A leak smells of rotten eggs.'])(
    'becomes the ordinary warning when a model writes "%s"',
    async (answer) => {
      expect(await getWarnings({ modelTexts: [answer] })).toEqual(
        await getWarnings({ modelTopics: ['gas'] }),
      );
    },
  );
});

describe('the asbestos note', () => {
  test.each(['new tiles', 'Hack off the plaster', 'Oak floor instead of carpet', 'Bad neu fliesen'])(
    'shows without a warning for "%s"',
    async (userText) => {
      expect(await checkSafety(stack.db, { userText })).toEqual({
        safetyWarnings: [],
        asbestosNote: expect.stringContaining('1994'),
      });
    },
  );

  test("shows for a tear-out in the model's changes", async () => {
    const input = { userText: 'Make it modern', modelTexts: ['Replace the beige tiles with green zellige'] };
    expect(await getNote(input)).toContain('1994');
  });

  test.each(['Green zellige tiles', 'Paint the old tiles white', 'A new floor lamp', 'Fliesen neu verfugen'])(
    'does not show for "%s"',
    async (text) => {
      expect(await getNote({ userText: text, modelTexts: [text] })).toBeNull();
    },
  );

  test('is null when the asbestos warning shows', async () => {
    expect(await getNote({ userText: 'new tiles', modelTopics: ['asbestos'] })).toBeNull();
  });
});

describe('a makeover', () => {
  test.each(ROOM_TYPES)('of a plain repaint has no warning and no note in room type %s', async (roomType) => {
    const makeover = await user.generateMakeover({ roomType, wishText: 'Paint the walls sage green' });
    expect(makeover).toMatchObject({ status: 'done', safetyWarnings: [], asbestosNote: null });
  });

  test('of new tiles stores the note', async () => {
    const makeover = await user.generateMakeover({ wishText: 'New tiles, please' });
    expect(makeover).toMatchObject({ safetyWarnings: [], asbestosNote: expect.stringContaining('1994') });
  });

  test("carries the wish's warning and the model's flag", async () => {
    stack.setModel({ safetyTopics: ['gas'] });
    const { safetyWarnings } = await user.generateMakeover({ wishText: 'Knock through to the lounge' });
    expect(safetyWarnings.map(({ topic }) => topic)).toEqual(['load_bearing', 'gas']);
  });
});

describe('POST /safety/check', () => {
  test('returns the warnings for a text', async () => {
    const { body } = await user.post('/safety/check', { text: 'Add a socket' });
    expect(body).toEqual({ safetyWarnings: await getWarnings({ modelTopics: ['electrical'] }) });
  });

  test.each(ROOM_TYPES)('returns no warning for the wish suggestions of room type %s', async (roomType) => {
    const text = makeoverStrings.suggestions[roomType].join(', ');
    expect((await user.post('/safety/check', { text })).body).toEqual({ safetyWarnings: [] });
  });

  test('refuses more than 2,000 characters', async () => {
    expect((await user.post('/safety/check', { text: 'a'.repeat(2001) })).status).toBe(400);
  });

  test('requires a token', async () => {
    expect((await stack.anonymous.post('/safety/check', { text: 'Add a socket' })).status).toBe(401);
  });
});
