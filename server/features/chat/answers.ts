import { calculateLineTotal } from '@renolark/contract';
import type { StoredProduct } from '../../db/schema/chat';
import type { ServerContext } from '../../platform/context';
import { ModelError } from '../../platform/models/model-error';
import { convertToPlainText } from '../../platform/models/plain-text';
import { lockUserOrThrow } from '../auth';
import { loadPriceBook } from '../materials';
import { checkSafety } from '../safety';
import { appendMessage, findAnswer, listRecentExchanges, type MessageRow } from './messages';
import { buildChatMessages, modelAnswerSchema } from './prompt';
import { readChat, type ChatRef } from './sessions';

const EMERGENCY_TEXT =
  'If you can smell gas, stop and follow these steps now. Everything else can wait: ask me again once you know your home is safe.';

type AnswerContent = Pick<MessageRow, 'text' | 'products' | 'safetyWarnings' | 'asbestosNote'>;

/** Drops a product without a name or a price, and rounds the others' prices to cents. */
function normalizeProducts(products: StoredProduct[]): StoredProduct[] {
  return products
    .map((product) => ({
      ...product,
      name: convertToPlainText(product.name),
      priceEur: calculateLineTotal(1, product.priceEur),
    }))
    .filter(({ name, priceEur }) => name !== '' && priceEur > 0);
}

async function composeAnswer(
  { db, languageModel }: ServerContext,
  question: MessageRow,
  signal: AbortSignal,
): Promise<AnswerContent> {
  // The emergency steps must neither wait for a model nor be contradicted by one.
  if (question.safetyWarnings.some(({ emergency }) => emergency)) {
    return {
      text: EMERGENCY_TEXT,
      products: [],
      safetyWarnings: question.safetyWarnings,
      asbestosNote: null,
    };
  }

  const [priceBook, history] = await Promise.all([
    loadPriceBook(db),
    listRecentExchanges(db, question.sessionId),
  ]);
  const answer = await languageModel.requestCompletion({
    schemaName: 'chat_answer',
    schema: modelAnswerSchema,
    messages: buildChatMessages(priceBook, history, question.text),
    maxTokens: 1500,
    signal,
  });
  if (answer.verdict === 'refused') throw new ModelError('refused_content', 'verdict is "refused"');
  const text = convertToPlainText(answer.text);
  if (text === '') throw new ModelError('model_error', 'text is empty without its markup');

  const products = answer.verdict === 'allowed' ? normalizeProducts(answer.products) : [];
  const { safetyWarnings, asbestosNote } = await checkSafety(db, {
    userText: question.text,
    modelTexts: [text, ...products.map(({ name }) => name)],
    modelTopics: answer.safetyTopics,
  });
  return { text, products, safetyWarnings, asbestosNote };
}

/** Returns the question's one answer. Of concurrent attempts, the first to finish is stored. */
export async function answerQuestion(
  context: ServerContext,
  ref: ChatRef,
  question: MessageRow,
  signal: AbortSignal,
): Promise<MessageRow> {
  const storedAnswer = await findAnswer(context.db, question.id);
  if (storedAnswer) return storedAnswer;

  const content = await composeAnswer(context, question, signal);
  return context.db.transaction(async (tx) => {
    await lockUserOrThrow(tx, ref.userId);
    const chat = await readChat(tx, ref);
    const concurrentAnswer = await findAnswer(tx, question.id);
    return (
      concurrentAnswer ??
      appendMessage(tx, { sessionId: chat.id, role: 'assistant', questionId: question.id, ...content })
    );
  });
}
