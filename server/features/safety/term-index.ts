import type { safetyTerms } from '../../db/schema/safety';
import { listWordForms, type Language } from './inflection';
import { normalizeText } from './tokenizer';
import { createTrieNode, insertSpelling, type TrieNode, type WordPattern } from './word-trie';

export type TermRow = typeof safetyTerms.$inferSelect;

export interface TermPart {
  alternatives: Set<WordPattern>;
  /** The number of other words that may precede this part. */
  maxGap: number;
}

export interface Term {
  listKey: string;
  parts: TermPart[];
}

export interface TermIndex {
  trie: TrieNode;
  termsByFirstPattern: Map<WordPattern, Term[]>;
}

const ELLIPSIS = '...';
const WORDS_PER_ELLIPSIS = 3;

function insertWord(trie: TrieNode, word: string, language: Language): WordPattern {
  const letters = word.replace(/[*-]/g, '').toLowerCase();
  const pattern = {
    letterCount: letters.length,
    hasLeadingWildcard: word.startsWith('*'),
    hasTrailingWildcard: word.endsWith('*'),
  };
  const forms = pattern.hasTrailingWildcard ? [letters] : listWordForms(letters, language);
  for (const spelling of new Set(forms.map(normalizeText))) insertSpelling(trie, spelling, pattern);
  return pattern;
}

/** Compiles terms in the syntax that the constraint `safety_terms_format` guarantees. */
export function buildTermIndex(rows: TermRow[]): TermIndex {
  const trie = createTrieNode();
  const patternsByWord = new Map<string, WordPattern>();
  const termsByFirstPattern = new Map<WordPattern, Term[]>();

  function getPattern(word: string, language: Language): WordPattern {
    const key = `${language} ${word}`;
    const pattern = patternsByWord.get(key) ?? insertWord(trie, word, language);
    patternsByWord.set(key, pattern);
    return pattern;
  }

  function parseParts({ term, language }: TermRow): TermPart[] {
    const parts: TermPart[] = [];
    let maxGap = 0;
    for (const source of term.split(' ')) {
      if (source === ELLIPSIS) {
        maxGap += WORDS_PER_ELLIPSIS;
      } else {
        const alternatives = new Set(source.split('/').map((word) => getPattern(word, language)));
        parts.push({ alternatives, maxGap });
        maxGap = 0;
      }
    }
    return parts;
  }

  for (const row of rows) {
    const term = { listKey: row.listKey, parts: parseParts(row) };
    for (const pattern of term.parts[0]?.alternatives ?? []) {
      termsByFirstPattern.set(pattern, [...(termsByFirstPattern.get(pattern) ?? []), term]);
    }
  }
  return { trie, termsByFirstPattern };
}
