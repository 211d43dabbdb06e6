const MAX_JITTER_MS = 400;
const MIN_INTERVAL_MS = 700;

/**
 * Collects tags and passes them to `invalidate` in batches. The jitter spreads the refetches of all the clients that
 * received one event, and the interval bounds each client's rate during a burst. No tag waits over 700 ms.
 */
export function createInvalidationQueue(invalidate) {
  const pendingTags = new Set();
  let timer = null;
  let lastFlushAt = -Infinity;

  function flush() {
    const tags = [...pendingTags];
    pendingTags.clear();
    timer = null;
    lastFlushAt = Date.now();
    invalidate(tags);
  }

  return {
    add(tags) {
      tags.forEach((tag) => pendingTags.add(tag));
      const remainingIntervalMs = Math.min(lastFlushAt + MIN_INTERVAL_MS - Date.now(), MIN_INTERVAL_MS);
      timer ??= setTimeout(flush, Math.max(Math.random() * MAX_JITTER_MS, remainingIntervalMs));
    },
    cancel: () => clearTimeout(timer),
  };
}
