import { setTimeout as sleep } from 'node:timers/promises';
import multipart from '@fastify/multipart';
import { fastify, type FastifyReply } from 'fastify';
import {
  modelBehaviourSchema,
  type AnswerBuilder,
  type CompletionInput,
  type ModelBehaviour,
} from './behaviour';
import { analysisAnswers } from './analysis-answers';
import { chatAnswers } from './chat-answers';
import { findSampleRoom, makeoverAnswers } from './makeover-answers';
import { getResultPicture } from './sample-rooms';

type ContentPart = { text?: string; image_url?: { url: string } };

interface CompletionBody {
  messages: { role: string; content: string | ContentPart[] }[];
  response_format: { json_schema: { name: string } };
}

export interface ModelServer {
  url: string;
  behaviour: ModelBehaviour;
  /** Called before each request is handled. A test observes requests here, or sends its own `reply`. */
  intercept?: (request: { url: string; headers: object; body: unknown }, reply: FastifyReply) => unknown;
  stop(): Promise<void>;
}

const answerBuilders: Record<string, AnswerBuilder> = {
  ...makeoverAnswers,
  ...analysisAnswers,
  ...chatAnswers,
};

function decodeMessages({ messages }: CompletionBody): CompletionInput['messages'] {
  return messages.map(({ role, content }) => {
    if (typeof content === 'string') return { role, text: content };
    const base64 = content.find((part) => part.image_url)?.image_url?.url.split(',')[1] ?? '';
    return {
      role,
      text: content.map((part) => part.text ?? '').join(''),
      jpeg: Buffer.from(base64, 'base64'),
    };
  });
}

/** A stand-in for the language and image model servers that speaks their HTTP protocol. */
export async function startModelServer(): Promise<ModelServer> {
  const server = fastify({ bodyLimit: 20 * 1024 * 1024, forceCloseConnections: true });
  await server.register(multipart, { attachFieldsToBody: 'keyValues' });
  const modelServer: ModelServer = {
    url: '',
    behaviour: modelBehaviourSchema.parse({}),
    stop: () => server.close(),
  };

  server.addHook('preHandler', async (request, reply) => {
    await modelServer.intercept?.(request, reply);
    if (reply.sent) return;
    if (modelServer.behaviour.mode === 'timeout') reply.hijack();
    if (modelServer.behaviour.mode === 'fail')
      await reply.status(500).send({ error: { message: 'mode is "fail"' } });
  });

  server.post<{ Body: CompletionBody }>('/v1/chat/completions', async ({ body }, reply) => {
    const schemaName = body.response_format.json_schema.name;
    const buildAnswer = answerBuilders[schemaName];
    if (!buildAnswer) return reply.status(400).send({ error: { message: `unknown schema ${schemaName}` } });
    const answer = await buildAnswer({ messages: decodeMessages(body), behaviour: modelServer.behaviour });
    return {
      choices: [{ finish_reason: 'stop', message: { role: 'assistant', content: JSON.stringify(answer) } }],
    };
  });

  server.post<{ Body: { prompt: string; size: string } }>('/v1/images/edits', async ({ body }) => {
    const [picture] = await Promise.all([
      getResultPicture(findSampleRoom(body.prompt), body.size),
      sleep(modelServer.behaviour.delayMs, undefined, { ref: false }),
    ]);
    return { data: [{ b64_json: picture }] };
  });

  modelServer.url = await server.listen({ host: '127.0.0.1', port: 0 });
  return modelServer;
}
