import type { JobErrorCode } from '@renolark/contract';

/** A model call failed or rejected its input. `message` never contains user or model text. */
export class ModelError extends Error {
  constructor(
    readonly code: Exclude<JobErrorCode, 'timeout'>,
    message: string,
  ) {
    super(message);
  }
}
