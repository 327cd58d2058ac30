import type { Rule, RuleSet } from './rule-set';
import type { TermMatch } from './term-matching';
import { analyzeText, type TextAnalysis } from './text-analysis';

function isWithinReach(rule: Rule, subject: TermMatch, action: TermMatch, separators: TermMatch[]): boolean {
  const gapStart = Math.min(subject.endIndex, action.endIndex);
  const gapEnd = Math.max(subject.startIndex, action.startIndex);
  if (gapEnd - gapStart > (rule.maxGap ?? 0)) return false;
  if (rule.scope === 'sentence') return subject.sentenceIndex === action.sentenceIndex;
  return (
    subject.clauseIndex === action.clauseIndex &&
    !separators.some(({ startIndex, endIndex }) => startIndex >= gapStart && endIndex <= gapEnd)
  );
}

function isSkippedBy(match: TermMatch, exception: TermMatch): boolean {
  return match.tokenIndexes.every(
    (index) =>
      index > exception.startIndex && index < exception.endIndex && !exception.tokenIndexes.includes(index),
  );
}

/**
 * An exception applies when one of its words lies on or between `matches`, unless its ellipsis skips one
 * of them: "on the ... wall" does not apply to "on the weekend remove the wall".
 */
function isExcepted(matches: TermMatch[], exceptions: TermMatch[]): boolean {
  const startIndex = Math.min(...matches.map((match) => match.startIndex));
  const endIndex = Math.max(...matches.map((match) => match.endIndex));
  return exceptions.some(
    (exception) =>
      exception.tokenIndexes.some((index) => index >= startIndex && index < endIndex) &&
      !matches.some((match) => isSkippedBy(match, exception)),
  );
}

function isRuleMatched(rule: Rule, { matchesByList, separators, negatedIndexes }: TextAnalysis): boolean {
  if (rule.contextList && !matchesByList.has(rule.contextList)) return false;
  const getMatches = (listKey: string): TermMatch[] => matchesByList.get(listKey) ?? [];
  const isAffirmed = ({ startIndex }: TermMatch): boolean =>
    !(rule.isNegatable && negatedIndexes.has(startIndex));
  const subjects = getMatches(rule.subjectList);
  const exceptions = rule.exceptionList ? getMatches(rule.exceptionList) : [];
  if (!rule.actionList)
    return subjects.some((subject) => isAffirmed(subject) && !isExcepted([subject], exceptions));

  // Only the action's negation counts, so that "keep the gas hob but move it" matches.
  const actions = getMatches(rule.actionList).filter(isAffirmed);
  return subjects.some((subject) =>
    actions.some(
      (action) =>
        isWithinReach(rule, subject, action, separators) && !isExcepted([subject, action], exceptions),
    ),
  );
}

export function findMatchedRules(ruleSet: RuleSet, text: string): Rule[] {
  const analysis = analyzeText(ruleSet, text);
  return ruleSet.rules.filter((rule) => isRuleMatched(rule, analysis));
}
