import {bytesToHex, hexToBytes} from '@noble/ciphers/utils.js';
import {createCipher, KEY_BYTE_COUNT} from './cipher';

/** Increment when a response changes shape in a way that this version of the screens cannot render. */
const CACHE_VERSION = 1;

export const CACHE_LIMITS = {
  maxAgeMs: 14 * 24 * 60 * 60 * 1000,
  maxEntryCount: 300,
  // Sizes are stored characters. Android cannot read a row over 2 MB.
  maxEntrySize: 1_000_000,
  maxTotalSize: 4_000_000,
};

export const CACHE_KEY_SECRET = 'cacheKey';
const STORAGE_PREFIX = 'cache.';
const INDEX_STORAGE_KEY = `${STORAGE_PREFIX}index`;

async function loadCipher({keychain, random}) {
  let keyHex = await keychain.getSecret(CACHE_KEY_SECRET);
  if (!keyHex) {
    keyHex = bytesToHex(random.getBytes(KEY_BYTE_COUNT));
    await keychain.setSecret(CACHE_KEY_SECRET, keyHex);
  }
  return createCipher(hexToBytes(keyHex), random);
}

/**
 * Opens one account's persistent cache. Each entry is its own record, decrypted on demand. The index holds the owner
 * (the last `GET /me`) and the entries' keys, which contain patient ids, so it is encrypted too.
 *
 * Operations run in call order. A storage failure counts as a cache miss: the cache never fails a request.
 */
export function openEncryptedCache(device, {limits = CACHE_LIMITS, version = CACHE_VERSION} = {}) {
  const {storage, random} = device;
  let cipher;
  let owner = null;
  // Ordered from the least to the most recently fetched.
  let entries = new Map();
  let isClosed = false;
  let isIndexSaveQueued = false;
  let queue = Promise.resolve();

  const isExpired = ({fetchedAt}) => Date.now() - fetchedAt > limits.maxAgeMs;

  function enqueue(operation) {
    queue = queue.then(() => (isClosed ? null : operation())).catch(() => null);
    return queue;
  }

  async function readRecord(storageKey) {
    try {
      return cipher.decrypt(storageKey, await storage.getItem(storageKey));
    } catch {
      return null;
    }
  }

  function queueIndexSave() {
    if (!isIndexSaveQueued) {
      isIndexSaveQueued = true;
      enqueue(() => {
        isIndexSaveQueued = false;
        const index = {version, owner, entries: [...entries]};
        return storage.setItem(INDEX_STORAGE_KEY, cipher.encrypt(INDEX_STORAGE_KEY, index));
      });
    }
  }

  async function removeEntry(key) {
    const entry = entries.get(key);
    if (entry) {
      entries.delete(key);
      queueIndexSave();
      await storage.removeItem(entry.storageKey);
    }
  }

  async function enforceLimits() {
    let totalSize = [...entries.values()].reduce((sum, {size}) => sum + size, 0);
    for (const [key, {size}] of [...entries]) {
      if (totalSize <= limits.maxTotalSize && entries.size <= limits.maxEntryCount) {
        return;
      }
      totalSize -= size;
      await removeEntry(key);
    }
  }

  async function loadIndex() {
    cipher = await loadCipher(device);
    const index = await readRecord(INDEX_STORAGE_KEY);
    if (index?.version === version && index.owner && !isExpired(index.owner)) {
      owner = index.owner;
      entries = new Map(index.entries.filter(([, entry]) => !isExpired(entry)));
    }
    const indexedKeys = new Set([...entries.values()].map(({storageKey}) => storageKey));
    const isGarbage = (storageKey) => (storageKey === INDEX_STORAGE_KEY ? !owner : !indexedKeys.has(storageKey));
    const storageKeys = (await storage.listKeys()).filter((storageKey) => storageKey.startsWith(STORAGE_PREFIX));
    await Promise.all(storageKeys.filter(isGarbage).map((storageKey) => storage.removeItem(storageKey)));
  }

  async function readEntry(key) {
    const entry = entries.get(key);
    const data = entry && !isExpired(entry) ? await readRecord(entry.storageKey) : null;
    if (data === null) {
      await removeEntry(key);
      return null;
    }
    return {data, fetchedAt: entry.fetchedAt};
  }

  function markFetched(key, entry, fetchedAt) {
    entries.delete(key);
    entries.set(key, {...entry, fetchedAt});
    queueIndexSave();
  }

  async function writeEntry(key, {data, fetchedAt, isUnchanged}) {
    if (isUnchanged && entries.has(key)) {
      markFetched(key, entries.get(key), fetchedAt);
      return;
    }
    await removeEntry(key);
    const storageKey = STORAGE_PREFIX + bytesToHex(random.getBytes(8));
    const record = cipher.encrypt(storageKey, data);
    if (record.length <= limits.maxEntrySize) {
      await storage.setItem(storageKey, record);
      markFetched(key, {storageKey, size: record.length}, fetchedAt);
      await enforceLimits();
    }
  }

  async function readEntriesByPrefix(keyPrefix) {
    const records = await Promise.all([...entries.keys()].filter((key) => key.startsWith(keyPrefix)).map(readEntry));
    return records.filter(Boolean);
  }

  async function removeMatchingEntries(isMatch) {
    for (const key of [...entries.keys()]) {
      if (isMatch(key, (await readEntry(key))?.data)) {
        await removeEntry(key);
      }
    }
  }

  enqueue(loadIndex);

  return {
    /** Like `read`, resolves to `{data, fetchedAt}` or null. */
    readOwner: () => enqueue(() => owner),
    writeOwner: (nextOwner) =>
      enqueue(() => {
        owner = nextOwner;
        queueIndexSave();
      }),
    read: (key) => enqueue(() => readEntry(key)),
    /** Resolves to the records from the least to the most recently fetched. */
    readByPrefix: (keyPrefix) => enqueue(() => readEntriesByPrefix(keyPrefix)),
    /** `isUnchanged` skips the encryption of `data` and updates only `fetchedAt`. */
    write: (key, record) => enqueue(() => writeEntry(key, record)),
    remove: (key) => enqueue(() => removeEntry(key)),
    removeMatching: (isMatch) => enqueue(() => removeMatchingEntries(isMatch)),
    /** Drops queued and later operations, and resolves when the running one has ended. */
    close() {
      isClosed = true;
      return queue;
    },
  };
}
