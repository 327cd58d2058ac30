import type { ListKind, RuleSet } from './rule-set';
import { findTermMatches, type TermMatch } from './term-matching';
import { tokenizeText, type Token } from './tokenizer';

export interface TextAnalysis {
  matchesByList: Map<string, TermMatch[]>;
  separators: TermMatch[];
  negatedIndexes: Set<number>;
}

type MatchesByKind = Map<ListKind | undefined, TermMatch[]>;

function groupMatches<Key>(matches: TermMatch[], getKey: (match: TermMatch) => Key): Map<Key, TermMatch[]> {
  const groups = new Map<Key, TermMatch[]>();
  for (const match of matches) {
    const group = groups.get(getKey(match)) ?? [];
    group.push(match);
    groups.set(getKey(match), group);
  }
  return groups;
}

function collectTokenIndexes(matches: TermMatch[] = []): Set<number> {
  return new Set(matches.flatMap(({ tokenIndexes }) => tokenIndexes));
}

/**
 * A negation covers its own span and the adjacent run of objects and fillers in its clause.
 * Any other word ends the run, so unknown wording causes an extra warning rather than a missed one.
 */
function findNegatedIndexes(tokens: Token[], matchesByKind: MatchesByKind): Set<number> {
  const objectIndexes = collectTokenIndexes(matchesByKind.get('object'));
  const fillerIndexes = collectTokenIndexes(matchesByKind.get('filler'));
  const negatedIndexes = new Set<number>();

  function applyNegation({ startIndex, endIndex, clauseIndex }: TermMatch, step: 1 | -1): void {
    for (let index = startIndex; index < endIndex; index += 1) negatedIndexes.add(index);
    const continuesRun = (index: number): boolean =>
      tokens[index]?.clauseIndex === clauseIndex && (objectIndexes.has(index) || fillerIndexes.has(index));
    const adjacentIndex = step === 1 ? endIndex : startIndex - 1;
    for (let index = adjacentIndex; continuesRun(index); index += step) negatedIndexes.add(index);
  }

  for (const match of matchesByKind.get('leading_negation') ?? []) applyNegation(match, 1);
  for (const match of matchesByKind.get('trailing_negation') ?? []) applyNegation(match, -1);
  return negatedIndexes;
}

/** Finds the terms in `text` and applies the lists that hold for all rules. */
export function analyzeText({ termIndex, kindsByList }: RuleSet, text: string): TextAnalysis {
  const getKind = ({ listKey }: TermMatch): ListKind | undefined => kindsByList.get(listKey);
  const tokens = tokenizeText(text);
  const allMatches = findTermMatches(termIndex, tokens);
  const ignoredIndexes = collectTokenIndexes(allMatches.filter((match) => getKind(match) === 'ignored'));
  const matches = allMatches.filter(
    (match) => !match.tokenIndexes.some((index) => ignoredIndexes.has(index)),
  );
  const matchesByKind = groupMatches(matches, getKind);
  return {
    matchesByList: groupMatches(matches, ({ listKey }) => listKey),
    separators: matchesByKind.get('separator') ?? [],
    negatedIndexes: findNegatedIndexes(tokens, matchesByKind),
  };
}
