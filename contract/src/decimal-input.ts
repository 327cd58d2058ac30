export type DecimalInputError = 'empty' | 'malformed' | 'ambiguous' | 'too_many_decimals';
export type DecimalInputResult =
  { value: number; error?: never } | { value?: never; error: DecimalInputError };

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[\s'’]\d{3})+)(?:[.,](\d*))?$/,
];
const THOUSANDS_OR_THREE_DECIMALS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Parses a number typed in German or English notation, with an optional euro sign.
 * "1.250" is 1250 when `maxDecimals` is 2, and ambiguous when `maxDecimals` is 3.
 */
export function parseDecimalInput(input: string, maxDecimals: 2 | 3): DecimalInputResult {
  const signedText = input.replace(/€|euros?|eur/gi, '').trim();
  if (signedText === '') return { error: 'empty' };
  const sign = /^[-−]/.test(signedText) ? -1 : 1;
  // German price notation writes a whole amount as "12,-".
  const text = signedText.replace(/^[-−+]\s*/, '').replace(/[.,][-–]{1,2}$/, '');
  if (maxDecimals === 3 && THOUSANDS_OR_THREE_DECIMALS_PATTERN.test(text)) return { error: 'ambiguous' };

  const match = [...GROUPED_PATTERNS, UNGROUPED_PATTERN].map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { error: 'malformed' };
  const [, integerPart = '', fractionPart = ''] = match;
  if (fractionPart.length > maxDecimals) return { error: 'too_many_decimals' };
  return { value: sign * Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`) };
}
