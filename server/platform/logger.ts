import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Drizzle's error message lists the query parameters, which hold user data; only its cause is logged. */
function serializeError(error: unknown): object {
  const loggedError = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(loggedError instanceof Error)) return { type: typeof loggedError };
  const code = 'code' in loggedError ? loggedError.code : undefined;
  return { type: loggedError.name, code, message: loggedError.message, stack: loggedError.stack };
}

/** Always pass a message with `err`: without one, pino logs the unfiltered `err.message`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
