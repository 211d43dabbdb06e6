import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import {SIGN_IN_STORAGE_PREFIX} from '../api/sessionManager';
import {useDevice} from '../utilities/DeviceContext';

const IDLE_TIMEOUT_MS = 15 * 60 * 1000;
export const LAST_ACTIVITY_STORAGE_KEY = `${SIGN_IN_STORAGE_PREFIX}lastActivityAt`;
const CHECK_INTERVAL_MS = 5000;

/** A missing time, or one in the future because the clock was set back, also counts as idle. */
function isIdle(lastActivityAt) {
  const idleMs = Date.now() - lastActivityAt;
  return !(idleMs > -CHECK_INTERVAL_MS && idleMs < IDLE_TIMEOUT_MS);
}

/**
 * Returns `{status, recordActivity, unlock}`. `status` is 'unlocked', 'locked', or 'unknown' while the last activity
 * is read from storage. `startsUnlocked` is true when the user has just authenticated.
 */
export function useIdleLock({startsUnlocked}) {
  const {storage} = useDevice();
  const [status, setStatus] = useState(startsUnlocked ? 'unlocked' : 'unknown');
  const lastActivityAt = useRef(Date.now());

  useEffect(() => {
    if (status === 'unknown') {
      storage
        .getItem(LAST_ACTIVITY_STORAGE_KEY)
        .catch(() => null)
        .then((storedValue) => {
          lastActivityAt.current = Number(storedValue);
          setStatus(isIdle(lastActivityAt.current) ? 'locked' : 'unlocked');
        });
    }
  }, [status, storage]);

  useEffect(() => {
    if (status !== 'unlocked') {
      return undefined;
    }
    let savedValue = null;
    function checkActivity() {
      const isExpired = isIdle(lastActivityAt.current);
      // Saving 0 keeps the app locked after a restart, whatever the clock then says.
      const value = isExpired ? 0 : lastActivityAt.current;
      if (value !== savedValue) {
        savedValue = value;
        // A failed write leaves an older time, which only locks sooner.
        storage.setItem(LAST_ACTIVITY_STORAGE_KEY, String(value)).catch(() => {});
      }
      if (isExpired) {
        setStatus('locked');
      }
    }
    checkActivity();
    // Timers stop in the background, so the check compares clock times and also runs on each change of app state.
    const timer = setInterval(checkActivity, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', checkActivity);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [status, storage]);

  const recordActivity = useCallback(() => {
    if (!isIdle(lastActivityAt.current)) {
      lastActivityAt.current = Date.now();
    }
  }, []);

  const unlock = useCallback(() => {
    lastActivityAt.current = Date.now();
    setStatus('unlocked');
  }, []);

  return {status, recordActivity, unlock};
}
