import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

function subscribe(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns false in the background. iOS's brief 'inactive' state (a system prompt, the app switcher) counts as active. */
export function useIsAppActive() {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}
