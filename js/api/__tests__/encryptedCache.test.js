import fc from 'fast-check';
import {createFakeDevice} from '../../../dev/fakeDevice';
import {createCipher} from '../cache/cipher';
import {CACHE_KEY_SECRET, CACHE_LIMITS, openEncryptedCache} from '../cache/encryptedCache';

const RECORD = {fullName: 'Marie Bélanger'};

async function writeEntries(device, dataByKey, options) {
  const cache = openEncryptedCache(device, options);
  await cache.writeOwner({data: {}, fetchedAt: Date.now()});
  for (const [key, data] of Object.entries(dataByKey)) {
    await cache.write(key, {data, fetchedAt: Date.now()});
  }
  // Queued behind the index write.
  await cache.readOwner();
  return cache;
}

const readData = async (cache, key) => (await cache.read(key))?.data;

test('any JSON text survives encryption without TextDecoder', () => {
  const {random} = createFakeDevice();
  const cipher = createCipher(random.getBytes(32), random);
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), (text) => {
      expect(cipher.decrypt('key', cipher.encrypt('key', {text}))).toEqual({text});
    }),
    {seed: 1},
  );
});

test('an entry is readable after reopening', async () => {
  const device = createFakeDevice();
  await writeEntries(device, {patient: RECORD});
  expect(await readData(openEncryptedCache(device), 'patient')).toEqual(RECORD);
});

test('a cache of another version is discarded', async () => {
  const device = createFakeDevice();
  await writeEntries(device, {patient: RECORD}, {version: 1});
  expect(await openEncryptedCache(device, {version: 2}).read('patient')).toBeNull();
  expect(await device.storage.listKeys()).toEqual([]);
});

test('a cache whose key is lost is discarded', async () => {
  const device = createFakeDevice();
  await writeEntries(device, {patient: RECORD});
  await device.keychain.removeSecret(CACHE_KEY_SECRET);
  expect(await openEncryptedCache(device).read('patient')).toBeNull();
  expect(await device.storage.listKeys()).toEqual([]);
});

test('a corrupted record is a cache miss', async () => {
  const device = createFakeDevice();
  const cache = await writeEntries(device, {patient: RECORD});
  const storageKey = (await device.storage.listKeys()).find((key) => key !== 'cache.index');
  await device.storage.setItem(storageKey, `${await device.storage.getItem(storageKey)}00`);
  expect(await cache.read('patient')).toBeNull();
});

test('an entry expires', async () => {
  const cache = await writeEntries(createFakeDevice(), {patient: RECORD});
  jest.setSystemTime(Date.now() + CACHE_LIMITS.maxAgeMs + 1);
  expect(await cache.read('patient')).toBeNull();
});

test.each([{maxTotalSize: 700}, {maxEntryCount: 2}])('the oldest entry is evicted beyond %o', async (limit) => {
  const text = 'x'.repeat(100);
  const limits = {...CACHE_LIMITS, ...limit};
  const cache = await writeEntries(createFakeDevice(), {first: text, second: text, third: text}, {limits});
  expect(await Promise.all(['first', 'second', 'third'].map((key) => readData(cache, key)))).toEqual([
    undefined,
    text,
    text,
  ]);
});

test('an oversized response removes the older entry instead of leaving it stale', async () => {
  const cache = await writeEntries(createFakeDevice(), {list: 'old'}, {limits: {...CACHE_LIMITS, maxEntrySize: 200}});
  await cache.write('list', {data: 'x'.repeat(200), fetchedAt: Date.now()});
  expect(await cache.read('list')).toBeNull();
});

test('a failed storage write does not stop later operations', async () => {
  const device = createFakeDevice();
  const cache = await writeEntries(device, {});
  jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
  await cache.write('first', {data: RECORD, fetchedAt: Date.now()});
  await cache.write('second', {data: RECORD, fetchedAt: Date.now()});
  expect([await readData(cache, 'first'), await readData(cache, 'second')]).toEqual([undefined, RECORD]);
});

test('a closed cache writes nothing', async () => {
  const device = createFakeDevice();
  const cache = openEncryptedCache(device);
  await cache.close();
  await cache.write('patient', {data: RECORD, fetchedAt: Date.now()});
  expect(await device.storage.listKeys()).toEqual([]);
});
