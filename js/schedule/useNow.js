import {useEffect, useState} from 'react';
import {useIsAppActive} from '../utilities/useIsAppActive';

const UPDATE_INTERVAL_MS = 30 * 1000;

/** Returns the time in epoch milliseconds, updated twice a minute and on a return to the foreground. */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  const isAppActive = useIsAppActive();
  useEffect(() => {
    setNow(Date.now());
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isAppActive]);
  return now;
}
