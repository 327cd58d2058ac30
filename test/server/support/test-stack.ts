import { afterAll, beforeEach } from 'vitest';
import { startStack } from '../../support/stack';

/** Starts a stack for the calling test file. The model stand-in is reset before each test. */
export async function startTestStack(options?) {
  const stack = await startStack(options);
  beforeEach(() => stack.setModel());
  afterAll(() => stack.stop());
  return stack;
}
