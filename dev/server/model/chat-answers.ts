import type { AnswerBuilder } from './behaviour';
import sampleAnswers from './sample-chat-answers.json' with { type: 'json' };

const { topics, fallbacks } = sampleAnswers;
const GERMAN_PATTERN = /\b(ich|wie|welche[rnsm]?|kann|und|der|das|für|mein\w*|kostet|danke|hallo)\b/i;
const COST_PATTERN = /cost|price|expensive|kostet|preis|teuer/i;

/** Topics are ordered from specific to general, and the first match wins. */
function findTopic(question: string): (typeof topics)[number] | undefined {
  const language = GERMAN_PATTERN.test(question) ? 'de' : 'en';
  return topics.find(
    (topic) => topic.language === language && new RegExp(topic.pattern, 'is').test(question),
  );
}

function composeAnswer([question = '', ...earlierQuestions]: string[]): { text: string; products: object[] } {
  const topic = findTopic(question);
  if (topic) return topic;
  const fallback = GERMAN_PATTERN.test(question) ? fallbacks.de : fallbacks.en;
  const earlierTopic = earlierQuestions.map(findTopic).find((candidate) => candidate?.products.length);
  if (earlierTopic && COST_PATTERN.test(question))
    return { text: fallback.cost, products: earlierTopic.products };
  return { text: fallback.unknown, products: [] };
}

export const chatAnswers: Record<string, AnswerBuilder> = {
  chat_answer({ messages, behaviour }) {
    const questionsNewestFirst = messages
      .filter(({ role }) => role === 'user')
      .map((message): string => JSON.parse(message.text).question)
      .reverse();
    const { text, products } = composeAnswer(questionsNewestFirst);
    const verdict = behaviour.mode === 'refuse' ? 'refused' : 'allowed';
    return { verdict, text, products, safetyTopics: behaviour.safetyTopics };
  },
};
