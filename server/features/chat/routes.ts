import {
  chatMessageParamsSchema,
  chatMessageSchema,
  chatSchema,
  createChatMessageSchema,
  createPageSchema,
  cursorQuerySchema,
  HTTP_STATUS_BY_ERROR_CODE,
  idempotencyHeadersSchema,
  idParamsSchema,
  reportRequestSchema,
  unansweredErrorSchema,
} from '@renolark/contract';
import type { ServerContext } from '../../platform/context';
import { NO_CONTENT_RESPONSE, type Api } from '../../platform/feature';
import { ModelError } from '../../platform/models/model-error';
import { listRetailers } from '../materials';
import { answerQuestion } from './answers';
import { listMessages, reportAnswer, serializeMessage } from './messages';
import { admitQuestion } from './questions';
import { createChat, deleteChat, listChats, readChat } from './sessions';

const FAILURE_MESSAGES = {
  refused_content: 'model refused the question',
  model_error: 'model returned no usable answer; the question is stored and can be retried',
  timeout: 'model did not answer before the deadline; the question is stored and can be retried',
};

/** Returns null for an error that the model call did not cause. */
function getFailureCode(error: unknown, deadline: AbortSignal): keyof typeof FAILURE_MESSAGES | null {
  if (error instanceof ModelError) return error.code === 'refused_content' ? error.code : 'model_error';
  return deadline.aborted ? 'timeout' : null;
}

export function registerChatRoutes(api: Api, context: ServerContext): void {
  const { db, settings } = context;

  api.post('/chats', { schema: { response: { 201: chatSchema } } }, async ({ userId }, reply) =>
    reply.status(201).send(await createChat(context, userId)),
  );

  api.get(
    '/chats',
    { schema: { querystring: cursorQuerySchema, response: { 200: createPageSchema(chatSchema) } } },
    ({ userId, query }) => listChats(db, userId, query.cursor),
  );

  api.get(
    '/chats/:id',
    { schema: { params: idParamsSchema, response: { 200: chatSchema } } },
    ({ userId, params: { id } }) => readChat(db, { id, userId }),
  );

  api.delete(
    '/chats/:id',
    { schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params: { id } }, reply) => {
      await deleteChat(db, { id, userId });
      reply.status(204);
    },
  );

  api.get(
    '/chats/:id/messages',
    {
      schema: {
        description: 'Lists the messages newest first.',
        params: idParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(chatMessageSchema) },
      },
    },
    ({ userId, params: { id }, query }) => listMessages(db, { id, userId }, query.cursor),
  );

  api.post(
    '/chats/:id/messages',
    {
      schema: {
        description:
          "Stores a question and returns its answer. A failure carries the question's safety warnings.",
        params: idParamsSchema,
        body: createChatMessageSchema,
        headers: idempotencyHeadersSchema,
        response: {
          201: chatMessageSchema,
          422: unansweredErrorSchema,
          502: unansweredErrorSchema,
          504: unansweredErrorSchema,
        },
      },
    },
    async ({ userId, params: { id }, body: { text }, headers, log }, reply) => {
      const ref = { id, userId };
      const question = await admitQuestion(context, ref, {
        text,
        idempotencyKey: headers['idempotency-key'],
      });
      const deadline = AbortSignal.timeout(Math.ceil(settings.CHAT_DEADLINE_SECONDS * 1000));
      try {
        const answer = await answerQuestion(context, ref, question, deadline);
        return reply.status(201).send(serializeMessage(answer, await listRetailers(db)));
      } catch (err) {
        const code = getFailureCode(err, deadline);
        if (!code) throw err;
        log.warn({ err, questionId: question.id }, 'chat answer failed');
        return reply
          .status(HTTP_STATUS_BY_ERROR_CODE[code])
          .send({ code, message: FAILURE_MESSAGES[code], safetyWarnings: question.safetyWarnings });
      }
    },
  );

  api.post(
    '/chats/:id/messages/:messageId/report',
    { schema: { params: chatMessageParamsSchema, body: reportRequestSchema, response: NO_CONTENT_RESPONSE } },
    async ({ userId, params: { id, messageId }, body }, reply) => {
      await reportAnswer(db, { id, userId }, messageId, body.reason);
      reply.status(204);
    },
  );
}
