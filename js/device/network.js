import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function createNetwork() {
  // NetInfo's reachability test polls a Google server. The API client detects an unreachable server by itself.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    subscribe(listener) {
      let wasOnline;
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) => {
        // `isConnected` is null while the state is unknown, which must not disable the app.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
      // iOS delivers no network event to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') {
          NetInfo.refresh();
        }
      });

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
