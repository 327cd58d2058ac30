import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createChatTitle } from '../../server/features/chat/title';
import { convertToPlainText } from '../../server/platform/models/plain-text';

describe('convertToPlainText', () => {
  test.each([
    [
      'emphasis',
      'Use **flexible**, *grey*, ***fast*** or __fine__ `grout`',
      'Use flexible, grey, fast or fine grout',
    ],
    ['adjacent emphasis', '*a* or *b*', 'a or b'],
    ['a heading and a quote', '## Steps\n> Prime first', 'Steps\nPrime first'],
    ['bullets', '- tape\n  * roller\n+ tray', '• tape\n• roller\n• tray'],
    ['numbered steps', '1) Prime\n 2.  Paint', '1. Prime\n2. Paint'],
    ['a rule', 'Prime\n\n---\n\nPaint', 'Prime\n\nPaint'],
    ['a table', '| Item | Price |\n| :--- | ---: |\n| Grout | €15 |', '• Item, Price\n• Grout, €15'],
    ['a link', 'Buy [this grout](https://shop.example/grout).', 'Buy this grout.'],
    [
      'bare URLs',
      'Ask the shop (https://shop.example) or its maker www.maker.example/a.',
      'Ask the shop or its maker.',
    ],
    ['HTML', '<p>Use <b>two</b> coats.<br>Wait.</p>', 'Use two coats.\nWait.'],
    ['fenced JSON', 'Buy grout.\n```json\n{"name": "Grout"}\n```\nGood luck.', 'Buy grout.\n\nGood luck.'],
    ['trailing JSON', 'Buy grout.\n[\n {"name": "Grout"}\n]', 'Buy grout.'],
    ['inline JSON', 'Buy grout. {"products": [{"name": "Grout"}]}', 'Buy grout.'],
    ['a fenced sum', '```\n4 x 3 = 12\n```', '4 x 3 = 12'],
  ])('removes the markup of %s', (_kind, modelText, expectedText) => {
    expect(convertToPlainText(modelText)).toBe(expectedText);
  });

  test.each([
    '3 * 4 * 2 = 24',
    '3*4*2 = 24',
    '#2F5D3A is a deep green',
    '-5 °C is too cold',
    'Keep gaps < 3 mm and > 1 mm',
    'type_a_b',
  ])('leaves "%s" unchanged', (text) => {
    expect(convertToPlainText(text)).toBe(text);
  });
});

describe('createChatTitle', () => {
  test('joins lines', () => {
    expect(createChatTitle('Which paint\n\n  for tiles?')).toBe('Which paint for tiles?');
  });

  test('cuts a long question at a word boundary', () => {
    const question = 'Which paint should I use for the ceiling of a small, damp, windowless bathroom?';
    expect(createChatTitle(question)).toBe('Which paint should I use for the ceiling of a small, damp…');
  });

  test('never splits a character', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 55, maxLength: 90 }), (question) => {
        expect(createChatTitle(question).isWellFormed()).toBe(true);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
