import { describe, expect, test } from 'vitest';
import { itemFormSchema, projectFormSchema, taskFormSchema } from '@/utils/planner/form-schemas';

const getMessage = (fieldSchema, input) => fieldSchema.safeParse(input).error?.issues[0].message;

describe('budget', () => {
  const { budgetEur } = projectFormSchema.shape;

  test.each([
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['€ 1 234,56', 1234.56],
    ['3.000', 3000],
    ['0', 0],
    [' ', null],
  ])('%j is %j', (input, expected) => {
    expect(budgetEur.parse(input)).toBe(expected);
  });

  test.each([
    ['1,2,3', /isn't a number/],
    ['-5', /less than 0/],
    ['99999999', /10,000,000 or less/],
  ])('%j gets a message', (input, expected) => {
    expect(getMessage(budgetEur, input)).toMatch(expected);
  });
});

describe('quantity', () => {
  const { quantity } = itemFormSchema.shape;

  test.each(['2,5', '2.5'])('%j is 2.5', (input) => {
    expect(quantity.parse(input)).toBe(2.5);
  });

  test.each([
    ['0', /more than 0/],
    ['', /Enter a number/],
    ['1.250', /thousands or decimals/],
  ])('%j gets a message', (input, expected) => {
    expect(getMessage(quantity, input)).toMatch(expected);
  });
});

describe('link', () => {
  const { url } = itemFormSchema.shape;

  test.each([
    [' obi.de/p/123 ', 'https://obi.de/p/123'],
    ['Https://www.obi.de/p/123', 'https://www.obi.de/p/123'],
    ['Look at this: https://amzn.eu/d/abc', 'https://amzn.eu/d/abc'],
  ])('%j is %j', (input, expected) => {
    expect(url.parse(input)).toBe(expected);
  });

  test.each(['grout', 'from the shop', 'javascript:alert(1)'])('%j gets a message', (input) => {
    expect(getMessage(url, input)).toMatch(/isn't a web link/);
  });
});

test('line breaks in a pasted name become spaces', () => {
  expect(projectFormSchema.shape.name.parse(' Our\r\nbathroom ')).toBe('Our bathroom');
});

test('a name over the limit gets a message with the limit', () => {
  expect(getMessage(projectFormSchema.shape.name, 'x'.repeat(61))).toBe('Use 60 characters or fewer.');
});

test('a missing room gets a message', () => {
  expect(getMessage(projectFormSchema.shape.roomType, null)).toBe('Choose a room.');
});

test('a due date with a two-digit year gets a message', () => {
  expect(getMessage(taskFormSchema.shape.dueDate, '0027-06-03')).toMatch(/Check the year/);
});
