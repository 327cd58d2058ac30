import type { Term, TermIndex } from './term-index';
import type { Token } from './tokenizer';
import { findCompoundPatterns, findWordPatterns, type TrieNode, type WordPattern } from './word-trie';

/** An occurrence of a term. It lies within one clause. */
export interface TermMatch {
  listKey: string;
  sentenceIndex: number;
  clauseIndex: number;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** The tokens that the term's words matched, without those that an ellipsis skipped. */
  tokenIndexes: number[];
}

interface AnnotatedToken extends Token {
  wordPatterns: WordPattern[];
  /** The patterns that match this token joined with the next. */
  compoundPatterns: WordPattern[];
}

function annotateTokens(tokens: Token[], trie: TrieNode): AnnotatedToken[] {
  return tokens.map(({ word, sentenceIndex, clauseIndex }, index) => {
    const next = tokens[index + 1];
    return {
      word,
      sentenceIndex,
      clauseIndex,
      wordPatterns: findWordPatterns(trie, word),
      compoundPatterns: next?.clauseIndex === clauseIndex ? findCompoundPatterns(trie, word, next.word) : [],
    };
  });
}

function hasAnyPattern(alternatives: Set<WordPattern>, patterns: WordPattern[]): boolean {
  return patterns.some((pattern) => alternatives.has(pattern));
}

/**
 * Returns the matched token indexes of each occurrence of `term` at `startIndex`, by end index.
 * It keeps one candidate for each end index and so never backtracks.
 */
function matchTermAt(term: Term, tokens: AnnotatedToken[], startIndex: number): Map<number, number[]> {
  const clauseIndex = tokens[startIndex]?.clauseIndex;
  let candidates = new Map<number, number[]>().set(startIndex, []);
  for (const { alternatives, maxGap } of term.parts) {
    const extended = new Map<number, number[]>();
    for (const [endIndex, indexes] of candidates) {
      for (let index = endIndex; index <= endIndex + maxGap; index += 1) {
        const token = tokens[index];
        if (!token || token.clauseIndex !== clauseIndex) break;
        if (hasAnyPattern(alternatives, token.wordPatterns)) extended.set(index + 1, [...indexes, index]);
        if (hasAnyPattern(alternatives, token.compoundPatterns))
          extended.set(index + 2, [...indexes, index, index + 1]);
      }
    }
    candidates = extended;
    if (candidates.size === 0) break;
  }
  return candidates;
}

export function findTermMatches({ trie, termsByFirstPattern }: TermIndex, tokens: Token[]): TermMatch[] {
  const annotatedTokens = annotateTokens(tokens, trie);
  const matches: TermMatch[] = [];
  annotatedTokens.forEach(({ wordPatterns, compoundPatterns, sentenceIndex, clauseIndex }, startIndex) => {
    const patterns = [...wordPatterns, ...compoundPatterns];
    for (const term of new Set(patterns.flatMap((pattern) => termsByFirstPattern.get(pattern) ?? []))) {
      for (const [endIndex, tokenIndexes] of matchTermAt(term, annotatedTokens, startIndex)) {
        matches.push({
          listKey: term.listKey,
          sentenceIndex,
          clauseIndex,
          startIndex,
          endIndex,
          tokenIndexes,
        });
      }
    }
  });
  return matches;
}
