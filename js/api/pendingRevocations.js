import {createHttpClient} from './httpClient';

const SESSION_IDS_SECRET = 'pendingRevocations';

/**
 * Holds the id of each signed-out session until the server has revoked it. An id cannot authenticate a request.
 * They are in the keychain because a sign-out clears the storage.
 */
export function createPendingRevocations({device: {keychain}, apiUrl, apiAdapter}) {
  const httpClient = createHttpClient({apiUrl, apiAdapter});
  const inFlightIds = new Set();
  let lastUpdate = Promise.resolve();

  async function readIds() {
    return JSON.parse((await keychain.getSecret(SESSION_IDS_SECRET)) ?? '[]');
  }

  function updateIds(getNextIds) {
    const update = lastUpdate.then(async () => {
      const ids = getNextIds(await readIds());
      await (ids.length > 0
        ? keychain.setSecret(SESSION_IDS_SECRET, JSON.stringify(ids))
        : keychain.removeSecret(SESSION_IDS_SECRET));
    });
    // If the keychain fails, the token still expires when idle.
    lastUpdate = update.catch(() => {});
    return lastUpdate;
  }

  async function removeOnSuccess(sessionId, request) {
    inFlightIds.add(sessionId);
    const {error} = await request;
    if (!error || error.status === 401) {
      await updateIds((ids) => ids.filter((id) => id !== sessionId));
    }
    inFlightIds.delete(sessionId);
  }

  function revokeSession(sessionId) {
    return removeOnSuccess(sessionId, httpClient.send({url: '/auth/revocations', method: 'POST', body: {sessionId}}));
  }

  return {
    /** Resolves once `sessionId` is stored, so that it survives a termination of the app during `signOutRequest`. */
    async add(sessionId, signOutRequest) {
      const update = updateIds((ids) => [...ids, sessionId]);
      removeOnSuccess(sessionId, signOutRequest);
      await update;
    },
    async sendAll() {
      const ids = await readIds().catch(() => []);
      await Promise.all(ids.filter((id) => !inFlightIds.has(id)).map(revokeSession));
    },
  };
}
