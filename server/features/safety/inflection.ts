import type { safetyLanguageEnum } from '../../db/schema/safety';

export type Language = (typeof safetyLanguageEnum.enumValues)[number];

/** Shorter words are particles, whose inflected forms would be other words ("be" and "bed"). */
const MIN_INFLECTED_LENGTH = 3;
const GERMAN_ENDINGS = ['e', 'em', 'en', 'er', 'es', 'n', 's'];
/** "ts" is the contraction in "riecht's". */
const GERMAN_VERB_ENDINGS = ['e', 'st', 't', 'ts', 'et', 'te', 'ten'];
const GERMAN_INFINITIVE =
  /^(?<particle>ab|an|auf|aus|durch|ein|frei|heraus|hinzu|nach|raus|runter|still|um|weg|zusammen|zu)?(?<stem>.{3,}?)e?n$/;

function listEnglishForms(word: string): string[] {
  if (word.endsWith('e')) return [`${word}s`, `${word}d`, `${word}ing`, `${word.slice(0, -1)}ing`];
  if (/[^aeiou]y$/.test(word)) return [`${word.slice(0, -1)}ies`, `${word.slice(0, -1)}ied`, `${word}ing`];
  const plural = /(s|x|o|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
  const doubledStem = word + word.slice(-1);
  // One short syllable always doubles its consonant: "taping" is not a form of "tap".
  const stems = /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word) ? [doubledStem] : [word, doubledStem];
  return [plural, ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`])];
}

function listGermanForms(word: string): string[] {
  const declinedForms = GERMAN_ENDINGS.map((ending) => word + ending);
  const { particle = '', stem } = GERMAN_INFINITIVE.exec(word)?.groups ?? {};
  if (!stem || !/e[lr]?n$/.test(word)) return declinedForms;
  const infinitive = word.slice(particle.length);
  const verbForms = [
    ...GERMAN_VERB_ENDINGS.map((ending) => stem + ending),
    ...[`zu${infinitive}`, `ge${infinitive}`, `ge${stem}t`, `ge${stem}et`],
  ];
  return [...declinedForms, ...verbForms.map((form) => particle + form)];
}

/** Returns lower-case `word` with its regular inflections. Forms that do not exist never match a text. */
export function listWordForms(word: string, language: Language): string[] {
  if (word.length < MIN_INFLECTED_LENGTH) return [word];
  return [word, ...(language === 'en' ? listEnglishForms(word) : listGermanForms(word))];
}
