const PROGRESS_AT_ESTIMATE = 0.9;
const MAX_PROGRESS = 0.99;

/** Rises linearly to 90% at `estimatedSeconds`, and then approaches 99% without reaching it. */
export function estimateProgress(elapsedSeconds: number, estimatedSeconds: number): number {
  const ratio = Math.max(0, elapsedSeconds) / estimatedSeconds;
  if (ratio <= 1) return PROGRESS_AT_ESTIMATE * ratio;
  return MAX_PROGRESS - (MAX_PROGRESS - PROGRESS_AT_ESTIMATE) / ratio;
}
