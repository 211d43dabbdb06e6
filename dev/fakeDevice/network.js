export function createFakeNetwork(browserWindow) {
  const listeners = new Set();
  let isOnline = browserWindow?.navigator.onLine ?? true;

  function setOnline(nextIsOnline) {
    isOnline = nextIsOnline;
    listeners.forEach((listener) => listener(isOnline));
  }

  browserWindow?.addEventListener('online', () => setOnline(true));
  browserWindow?.addEventListener('offline', () => setOnline(false));

  const adapter = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
  };

  return {adapter, setOnline};
}
