import type { ChatMessage, SafetyWarning } from '@renolark/contract';

export interface Question {
  chatId: string;
  text: string;
  /** Identifies the question on the device and on the server. */
  idempotencyKey: string;
  createdAt: string;
}

export interface Exchange {
  question: Question;
  /** Undefined until the server is known to have stored the question. */
  questionWarnings?: SafetyWarning[];
  answer?: ChatMessage;
}

/** Pairs each question with its answer, newest first. A stored question replaces its copy in `outbox`. */
export function buildExchanges(messages: ChatMessage[], outbox: Question[]): Exchange[] {
  const answersByQuestionId = new Map(messages.map((message) => [message.questionId, message]));
  const exchangesByKey = new Map<string, Exchange>(
    outbox.map((question) => [question.idempotencyKey, { question }]),
  );
  for (const { id, sessionId: chatId, text, idempotencyKey, createdAt, safetyWarnings } of messages) {
    if (idempotencyKey === null) continue;
    exchangesByKey.set(idempotencyKey, {
      question: { chatId, text, idempotencyKey, createdAt },
      questionWarnings: safetyWarnings,
      answer: answersByQuestionId.get(id),
    });
  }
  return [...exchangesByKey.values()].sort(
    (a, b) => Date.parse(b.question.createdAt) - Date.parse(a.question.createdAt),
  );
}
