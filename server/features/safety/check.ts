import { SAFETY_TOPICS, type SafetyTopic, type SafetyWarning } from '@renolark/contract';
import type { Queryable } from '../../platform/database';
import { findMatchedRules } from './rule-matching';
import { loadRuleSet, type Message, type RuleSet } from './rule-set';

interface SafetyInput {
  userText?: string;
  /** Each is checked separately, so that words of two material names never combine. */
  modelTexts?: string[];
  modelTopics?: SafetyTopic[];
}

interface SafetyResult {
  safetyWarnings: SafetyWarning[];
  asbestosNote: string | null;
}

function findMessages(ruleSet: RuleSet, text: string): Message[] {
  const messageKeys = new Set(findMatchedRules(ruleSet, text).map(({ messageKey }) => messageKey));
  return ruleSet.messages.filter(({ key }) => messageKeys.has(key));
}

/**
 * Joins the topics that the rules find in the user's and the model's text with the model's own flags.
 * Returns one warning for each topic, an emergency first. Only `userText` can raise an emergency.
 */
export async function checkSafety(
  db: Queryable,
  { userText = '', modelTexts = [], modelTopics = [] }: SafetyInput,
): Promise<SafetyResult> {
  const ruleSet = await loadRuleSet(db);
  const userMessages = findMessages(ruleSet, userText);
  const messages = [...userMessages, ...modelTexts.flatMap((text) => findMessages(ruleSet, text))];
  const matchedTopics = messages.filter(({ level }) => level !== 'note').map(({ topic }) => topic);
  const topics = new Set([...matchedTopics, ...modelTopics]);

  const emergencies = userMessages.filter(({ level }) => level === 'emergency');
  const warnings = ruleSet.messages
    .filter(({ level, topic }) => level === 'warning' && topics.has(topic))
    .filter(({ topic }) => !emergencies.some((emergency) => emergency.topic === topic))
    .sort((a, b) => SAFETY_TOPICS.indexOf(a.topic) - SAFETY_TOPICS.indexOf(b.topic));
  const note = messages.find(({ level, topic }) => level === 'note' && !topics.has(topic));

  return {
    safetyWarnings: [...emergencies, ...warnings].map(({ topic, text, level }) => ({
      topic,
      text,
      emergency: level === 'emergency',
    })),
    asbestosNote: note?.text ?? null,
  };
}
