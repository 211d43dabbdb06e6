import {createHttpClient} from './httpClient';

const SESSION_IDS_SECRET = 'pendingRevocations';

/**
 * Holds the ids of the sessions whose sign-out did not reach the server, until it has revoked them. An id cannot
 * authenticate a request. They are in the keychain because a sign-out clears the storage.
 */
export function createPendingRevocations({device: {keychain}, apiUrl, apiAdapter}) {
  const httpClient = createHttpClient({apiUrl, apiAdapter});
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

  async function revokeSession(sessionId) {
    const {error} = await httpClient.send({url: '/auth/revocations', method: 'POST', body: {sessionId}});
    if (!error) {
      await updateIds((ids) => ids.filter((id) => id !== sessionId));
    }
  }

  return {
    add: (sessionId) => updateIds((ids) => [...ids, sessionId]),
    sendAll: async () => Promise.all((await readIds().catch(() => [])).map(revokeSession)),
  };
}
