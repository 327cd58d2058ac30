/** One word of a term. A wildcard lets it match as a part of a compound. */
export interface WordPattern {
  /** The length of the word as it is listed, before inflection. */
  letterCount: number;
  hasLeadingWildcard: boolean;
  hasTrailingWildcard: boolean;
}

export interface TrieNode {
  depth: number;
  children: Map<string, TrieNode>;
  patterns: WordPattern[];
}

/** In shorter words, a typo too often makes another word ("Therme" and "theme"). */
const MIN_LETTER_COUNT_BY_TYPO = { doubling: 5, transposition: 5, omission: 8, vowel: 8 };
/** A different vowel in the first syllable usually makes another word ("sanding" and "sending"). */
const MIN_VOWEL_TYPO_INDEX = 4;
const VOWELS = ['a', 'e', 'i', 'o', 'u', 'y'];

type Typo = keyof typeof MIN_LETTER_COUNT_BY_TYPO;

export function createTrieNode(depth = 0): TrieNode {
  return { depth, children: new Map(), patterns: [] };
}

export function insertSpelling(root: TrieNode, spelling: string, pattern: WordPattern): void {
  let node = root;
  for (const letter of spelling) {
    const child = node.children.get(letter) ?? createTrieNode(node.depth + 1);
    node.children.set(letter, child);
    node = child;
  }
  node.patterns.push(pattern);
}

/** Follows `word` from `startIndex` and returns each pattern that reaches its end or a trailing wildcard. */
function collectPatterns(
  startNode: TrieNode | undefined,
  word: string,
  startIndex: number,
  minLength = 0,
): WordPattern[] {
  const patterns: WordPattern[] = [];
  let node = startNode;
  for (let index = startIndex; node; index += 1) {
    for (const pattern of node.patterns) {
      const isComplete = index === word.length || pattern.hasTrailingWildcard;
      if (isComplete && node.depth >= minLength) patterns.push(pattern);
    }
    node = node.children.get(word.charAt(index));
  }
  return patterns;
}

function findExactPatterns(root: TrieNode, word: string): WordPattern[] {
  const patterns = collectPatterns(root, word, 0);
  for (let index = 1; index < word.length; index += 1) {
    for (const pattern of collectPatterns(root, word, index)) {
      if (pattern.hasLeadingWildcard) patterns.push(pattern);
    }
  }
  return patterns;
}

/** Allows one omitted, transposed or doubled letter or one wrong vowel, after the first letter. */
function findMisspeltPatterns(root: TrieNode, word: string): WordPattern[] {
  const patterns: WordPattern[] = [];
  function resumeAfter(typo: Typo, node: TrieNode | undefined, index: number): void {
    for (const pattern of collectPatterns(node, word, index)) {
      if (pattern.letterCount >= MIN_LETTER_COUNT_BY_TYPO[typo]) patterns.push(pattern);
    }
  }

  let node = root.children.get(word.charAt(0));
  for (let index = 1; node && index < word.length; index += 1) {
    const letter = word.charAt(index);
    for (const child of node.children.values())
      resumeAfter('omission', child.children.get(letter), index + 1);
    resumeAfter('transposition', node.children.get(word.charAt(index + 1))?.children.get(letter), index + 2);
    if (letter === word.charAt(index - 1)) resumeAfter('doubling', node, index + 1);
    if (index >= MIN_VOWEL_TYPO_INDEX && VOWELS.includes(letter)) {
      for (const vowel of VOWELS) resumeAfter('vowel', node.children.get(vowel), index + 1);
    }
    node = node.children.get(letter);
  }
  return patterns;
}

/** A `word` that matches a pattern exactly is never read as a misspelling of another. */
export function findWordPatterns(root: TrieNode, word: string): WordPattern[] {
  const patterns = findExactPatterns(root, word);
  return patterns.length > 0 ? patterns : findMisspeltPatterns(root, word);
}

/** Finds compounds typed as two words ("stop cock", "Gas-Herd"), using at least two letters of `secondWord`. */
export function findCompoundPatterns(root: TrieNode, firstWord: string, secondWord: string): WordPattern[] {
  return collectPatterns(root, firstWord + secondWord, 0, firstWord.length + 2);
}
