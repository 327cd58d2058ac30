import { parseDecimalInput } from '@renolark/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test.each([
  ['12,90', 12.9],
  ['12.90', 12.9],
  ['1.234,56', 1234.56],
  ['1,234.56', 1234.56],
  ['€ 1 234,56', 1234.56],
  ['3.000', 3000],
  ['3,000 EUR', 3000],
  ['12,-', 12],
  [',5', 0.5],
  ['7.', 7],
  ['-5', -5],
])('the amount "%s" is %d', (input, value) => {
  expect(parseDecimalInput(input, 2)).toEqual({ value });
});

test.each([
  [' ', 'empty'],
  ['1,2,3', 'malformed'],
  ['1e3', 'malformed'],
  ['12 5', 'malformed'],
  ['.', 'malformed'],
  ['0,125', 'too_many_decimals'],
])('the amount "%s" is %s', (input, error) => {
  expect(parseDecimalInput(input, 2)).toEqual({ error });
});

test('"1.250" is ambiguous where three decimals are allowed', () => {
  expect(parseDecimalInput('1.250', 3)).toEqual({ error: 'ambiguous' });
});

test('any euro amount is read back from its English, German, French and Swiss notation', () => {
  const property = fc.property(
    fc.nat(1e9),
    fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH'),
    (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      expect(parseDecimalInput(text, 2)).toEqual({ value: cents / 100 });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
