const INITIAL_DELAY_MS = 1000;

/** Exponential backoff, with jitter so that the clients of a restarted server do not all return at once. */
export function getBackoffDelay(failureCount, maxDelayMs) {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
