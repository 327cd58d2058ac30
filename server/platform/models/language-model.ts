import { z } from 'zod';
import { ModelError } from './model-error';
import { parseModelJson, sendModelRequest, type ModelEndpoint } from './model-request';

export interface ModelMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  jpeg?: Buffer;
}

export interface CompletionRequest<Answer> {
  schemaName: string;
  schema: z.ZodType<Answer>;
  messages: ModelMessage[];
  maxTokens: number;
  signal: AbortSignal;
}

export interface LanguageModel {
  /** Resolves to an answer that satisfies `schema`, or rejects with a `ModelError`. */
  requestCompletion<Answer>(request: CompletionRequest<Answer>): Promise<Answer>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullable(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });

/** User text travels as JSON values in the user message, never inside the system prompt. */
export function createDataMessages(systemPrompt: string, data: object, jpeg?: Buffer): ModelMessage[] {
  return [
    { role: 'system', text: systemPrompt },
    { role: 'user', text: JSON.stringify(data), jpeg },
  ];
}

function encodeMessage({ role, text, jpeg }: ModelMessage): object {
  if (!jpeg) return { role, content: text };
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return {
    role,
    content: [
      { type: 'text', text },
      { type: 'image_url', image_url: { url } },
    ],
  };
}

async function readContent(response: Response): Promise<string> {
  const [choice] = parseModelJson(await response.text(), completionSchema).choices;
  if (choice.message.refusal || choice.finish_reason === 'content_filter') {
    throw new ModelError('refused_content', 'model server refused the request');
  }
  if (choice.finish_reason !== 'stop') throw new ModelError('model_error', 'finish_reason is not "stop"');
  return (choice.message.content ?? '')
    .replace(/^\s*<think>.*?<\/think>/s, '')
    .trim()
    .replace(/^```(?:json)?(.*)```$/s, '$1');
}

/** Calls `POST /v1/chat/completions`. `reasoningEffort` is left out of the request when undefined. */
export function createLanguageModel(endpoint: ModelEndpoint, reasoningEffort?: string): LanguageModel {
  return {
    async requestCompletion({ schemaName, schema, messages, maxTokens, signal }) {
      const payload = {
        model: endpoint.model,
        messages: messages.map(encodeMessage),
        max_tokens: maxTokens,
        temperature: 0.2,
        stream: false,
        reasoning_effort: reasoningEffort,
        response_format: {
          type: 'json_schema',
          json_schema: { name: schemaName, strict: true, schema: z.toJSONSchema(schema) },
        },
      };
      const content = await sendModelRequest({
        endpoint,
        path: '/v1/chat/completions',
        body: JSON.stringify(payload),
        signal,
        readResponse: readContent,
      });
      return parseModelJson(content, schema);
    },
  };
}
