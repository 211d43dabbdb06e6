import {useRef, useState} from 'react';

/** Returns `[run, isPending]`. While a promise returned by `callback` is pending, `run` ignores further calls. */
export function usePendingCallback(callback) {
  // State alone would admit a second call made before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value) {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function run(...args) {
    if (isPendingRef.current) {
      return undefined;
    }
    const result = callback?.(...args);
    if (typeof result?.then !== 'function') {
      return result;
    }
    updatePending(true);
    return Promise.resolve(result).finally(() => updatePending(false));
  }

  return [run, isPending];
}
