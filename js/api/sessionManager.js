import {CACHE_KEY_SECRET, openEncryptedCache} from './cache/encryptedCache';
import {networkChanged} from './connectionSlice';
import {createHttpClient} from './httpClient';
import {createPendingRevocations} from './pendingRevocations';
import {createStore} from './store';

export const TOKEN_SECRET = 'token';

/** Storage keys with this prefix survive a change of access and are erased only with the token. */
export const SIGN_IN_STORAGE_PREFIX = 'signIn.';

const NULL_CACHE = {read: async () => null, write() {}, remove() {}, readOwner: async () => null, close() {}};

/**
 * Owns the current session: its token, HTTP client, Redux store and offline cache. Signing in, signing out and a
 * change of access each replace the whole session, so a late response can reach only a store that nothing renders.
 *
 * `getSession` returns null during a transition. `cleanUps` are the features' `cleanUp` functions.
 */
export function createSessionManager({device, apiUrl, apiAdapter, cleanUps = []}) {
  const listeners = new Set();
  const pendingRevocations = createPendingRevocations({device, apiUrl, apiAdapter});
  let session = null;
  let sessionCount = 0;

  function setSession(nextSession) {
    session = nextSession;
    listeners.forEach((listener) => listener());
  }

  /**
   * `origin` is why the session exists: 'restored', 'signedIn', 'joined', 'practiceCreated', 'accessChanged',
   * 'signedOut' or 'expired'.
   */
  async function openSession({token, origin, me}) {
    const id = ++sessionCount;
    const httpClient = createHttpClient({apiUrl, apiAdapter, token});
    const cache = token ? openEncryptedCache(device) : NULL_CACHE;
    const onUnauthorized = () => token && session?.id === id && endSession('expired');
    const store = createStore({httpClient, cache, onUnauthorized});
    const initialMe = me ?? (await cache.readOwner())?.data;
    const unsubscribeFromNetwork = device.network.subscribe((isOnline) => {
      store.dispatch(networkChanged(isOnline));
      if (isOnline) {
        pendingRevocations.sendAll();
      }
    });
    setSession({id, token, origin, initialMe, apiUrl, httpClient, cache, store, unsubscribeFromNetwork});
  }

  async function closeSession() {
    const closingSession = session;
    setSession(null);
    closingSession?.unsubscribeFromNetwork();
    await closingSession?.cache.close();
  }

  async function clearAccessStorage() {
    const keys = (await device.storage.listKeys()).filter((key) => !key.startsWith(SIGN_IN_STORAGE_PREFIX));
    await Promise.all(keys.map((key) => device.storage.removeItem(key)));
  }

  // Each step runs even if another fails. Without its key the cache is unreadable, so the key goes first.
  async function eraseLocalData(clearStorage = () => device.storage.clear()) {
    await Promise.allSettled([device.keychain.removeSecret(CACHE_KEY_SECRET)]);
    await Promise.allSettled(cleanUps.map(async (cleanUp) => cleanUp({device})));
    await Promise.allSettled([device.notifications.cancelAll(), clearStorage()]);
  }

  async function endSession(origin) {
    await closeSession();
    await Promise.allSettled([device.keychain.removeSecret(TOKEN_SECRET)]);
    await eraseLocalData();
    await openSession({token: null, origin});
  }

  return {
    getSession: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async restoreSession() {
      const token = await device.keychain.getSecret(TOKEN_SECRET).catch(() => null);
      await openSession({token, origin: 'restored'});
    },
    async startSession(token) {
      await closeSession();
      await eraseLocalData();
      // If the keychain refuses the write, the session still works until the app closes.
      await Promise.allSettled([device.keychain.setSecret(TOKEN_SECRET, token)]);
      await openSession({token, origin: 'signedIn'});
    },
    /** Continues under the same token with `me`, and with nothing that was read under the previous access. */
    async changeAccess({me, origin}) {
      if (session) {
        const {token} = session;
        await closeSession();
        await eraseLocalData(clearAccessStorage);
        await openSession({token, origin, me});
      }
    },
    /** `sessionId` is that of `GET /me`, if it has loaded. */
    async signOut(sessionId) {
      if (session) {
        // Not awaited: signing out of a shared phone must work offline.
        const signOutRequest = session.httpClient.send({url: '/auth/signout', method: 'POST'});
        await closeSession();
        if (sessionId) {
          await pendingRevocations.add(sessionId, signOutRequest);
        }
        await endSession('signedOut');
      }
    },
    closeSession,
  };
}
