import notifee, {EventType} from '@notifee/react-native';

/** Merges notifee's three sources of taps: foreground events, background events and the initial notification. */
export function createNotificationTaps() {
  const listeners = new Set();
  // The tap that launches the app can arrive both as an event and as the initial notification.
  const tappedIds = new Set();
  let pendingTap = null;
  let hasReadInitialNotification = false;

  function emitTap(tap) {
    pendingTap = listeners.size === 0 ? tap : null;
    listeners.forEach((listener) => listener(tap));
  }

  function handleTap({id, data = {}}) {
    if (!tappedIds.has(id)) {
      tappedIds.add(id);
      emitTap({id, data});
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  async function readInitialNotification() {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      handleTap(initial.notification);
    }
  }

  // Under iOS's scene life cycle there is no initial notification. Notifee emits the launching tap once, shortly after
  // its module loads, so this subscription cannot wait for a component to mount.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (pendingTap) {
        emitTap(pendingTap);
      }
      // Deferred until now because Android also loads this module for background events, with no activity.
      if (!hasReadInitialNotification) {
        hasReadInitialNotification = true;
        readInitialNotification();
      }
      return () => {
        listeners.delete(listener);
      };
    },
    /** Lets a new notification that reuses `id` be tapped. */
    resetId(id) {
      tappedIds.delete(id);
    },
  };
}
