export interface Token {
  word: string;
  sentenceIndex: number;
  clauseIndex: number;
}

/** A number keeps its decimal separator, and a hyphen without spaces only separates words. */
const TOKEN_PATTERN = /(?<word>(?:[\p{L}\p{N}]|(?<=\d)[.,](?=\d))+)|(?<sentenceEnd>[.!?\n])|[,;:()–—•]| - /gu;

/** Folds case, accents and apostrophes, so that "Wände", "WAENDE" and "wande" are equal. */
export function normalizeText(text: string): string {
  return text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('€', ' eur ')
    .replace(/[&+]/g, ' and ')
    .replace(/([aou])e+/g, '$1');
}

export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  let sentenceIndex = 0;
  let clauseIndex = 0;
  for (const { groups } of normalizeText(text).matchAll(TOKEN_PATTERN)) {
    if (groups?.word) {
      tokens.push({ word: groups.word, sentenceIndex, clauseIndex });
    } else {
      clauseIndex += 1;
      if (groups?.sentenceEnd) sentenceIndex += 1;
    }
  }
  return tokens;
}
