import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { ServerContext } from './context';
import type { Transaction } from './database';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every route requires a bearer token unless it sets this. */
    isPublic?: boolean;
    /** Answers 404 instead of 401 without a valid token. */
    isHiddenWithoutToken?: boolean;
    /** The handler checks the token in its own query, which saves a database round trip. */
    isAuthenticatedByHandler?: boolean;
    /** Added to the route's OpenAPI description, and not validated. */
    documentedSchema?: FastifySchema;
  }
  interface FastifyRequest {
    /** The authenticated user; empty on a public route. */
    userId: string;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const NO_CONTENT_RESPONSE = { 204: z.undefined() };

/** What a feature contributes to the API, the worker and the migration command. */
export interface Feature {
  registerRoutes?(api: Api, context: ServerContext): void;
  createTasks?(context: ServerContext): TaskList;
  /** Runs once an hour, on one worker. */
  runMaintenance?(context: ServerContext): Promise<void>;
  seedContent?(tx: Transaction): Promise<void>;
}
