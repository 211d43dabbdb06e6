export function createFakeNotifications(permissions) {
  const displayed = new Map();
  const scheduled = new Map();
  const listeners = new Set();
  let pendingTap = null;
  let settingsOpenCount = 0;

  function displayIfPermitted(notification) {
    if (permissions.getState('notifications') === 'granted') {
      displayed.set(notification.id, notification);
    }
  }

  function fireDueNotifications() {
    for (const {fireAt, ...notification} of [...scheduled.values()]) {
      if (Date.parse(fireAt) <= Date.now()) {
        scheduled.delete(notification.id);
        displayIfPermitted(notification);
      }
    }
  }

  const adapter = {
    getPermission: async () => permissions.getState('notifications'),
    requestPermission: async () => permissions.request('notifications'),
    async openSettings() {
      settingsOpenCount += 1;
    },
    display: async (notification) => displayIfPermitted(notification),
    async schedule(notification) {
      if (!(Date.parse(notification.fireAt) > Date.now())) {
        throw new RangeError(`fireAt must be in the future, got ${notification.fireAt}`);
      }
      scheduled.set(notification.id, notification);
    },
    async listScheduled() {
      fireDueNotifications();
      return [...scheduled.values()].map(({id, fireAt}) => ({id, fireAt: new Date(fireAt).toISOString()}));
    },
    async cancel(id) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (pendingTap) {
        tapNotification(pendingTap);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };

  function tapNotification({id, data = {}}) {
    displayed.delete(id);
    pendingTap = listeners.size === 0 ? {id, data} : null;
    listeners.forEach((listener) => listener({id, data}));
  }

  function getState() {
    fireDueNotifications();
    return {
      displayedNotifications: [...displayed.values()],
      scheduledNotifications: [...scheduled.values()],
      settingsOpenCount,
    };
  }

  return {adapter, tapNotification, getState};
}
