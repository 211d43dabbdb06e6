import {useEffect, useMemo, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ConnectionContext} from '../utilities/ConnectionContext';
import {useIsAppActive} from '../utilities/useIsAppActive';
import {getBackoffDelay} from './backoff';
import {baseApi} from './baseApi';
import {sendRequest} from './baseQuery';
import {selectIsOffline, selectLastUpdatedAt} from './connectionSlice';

const {onFocus, onFocusLost, onOnline, onOffline} = baseApi.internalActions;

const MAX_PROBE_DELAY_MS = 10000;

function probeServer(dispatch, getState, extra) {
  return sendRequest({url: '/me'}, {dispatch, getState, extra});
}

/** Requests `GET /me` with backoff for as long as `isEnabled`. Any response ends the offline state. */
function useServerProbe(isEnabled) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let timer;
    let isCancelled = false;
    function scheduleProbe(failureCount) {
      timer = setTimeout(
        async () => {
          await dispatch(probeServer);
          if (!isCancelled) {
            scheduleProbe(failureCount + 1);
          }
        },
        getBackoffDelay(failureCount, MAX_PROBE_DELAY_MS),
      );
    }
    scheduleProbe(0);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isEnabled, dispatch]);
}

/** Dispatches `trueAction` or `falseAction` each time `value` changes. */
function useDispatchOnChange(value, trueAction, falseAction) {
  const dispatch = useDispatch();
  const previousValue = useRef(value);

  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      dispatch(value ? trueAction() : falseAction());
    }
  }, [value, trueAction, falseAction, dispatch]);
}

export function ConnectionProvider({children}) {
  const isAppActive = useIsAppActive();
  const isOffline = useSelector(selectIsOffline);
  const lastUpdatedAt = useSelector(selectLastUpdatedAt);

  useServerProbe(isOffline && isAppActive);
  useDispatchOnChange(isAppActive, onFocus, onFocusLost);
  useDispatchOnChange(isOffline, onOffline, onOnline);

  const connection = useMemo(() => ({isOffline, lastUpdatedAt}), [isOffline, lastUpdatedAt]);
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}
