import {act} from '@testing-library/react-native';
import {buildList, PATIENT_ID} from '../../../test/fixtures';
import {advanceTime, renderApp, setAppState} from '../../../test/render';
import {createProbe} from '../../../test/sessionProbe';
import {ApiError, createNetworkError, createTimeoutError} from '../../../test/stubApi';
import {isPersistable} from '../cache/cachePolicy';
import {evictPatients} from '../cache/querySynchronization';
import {useListServicesQuery, useListSlotsQuery} from '../generatedApi';
import {createPagedQuery} from '../pagedQuery';

const LIST = buildList([{id: PATIENT_ID, name: 'Marie Bélanger'}]);
const UNREACHABLE_STUBS = {getMe: createNetworkError, listServices: createNetworkError};
const neverRespond = () => new Promise(() => {});

async function renderList(options = {}) {
  const probe = createProbe(() => useListServicesQuery());
  const app = await renderApp({features: probe.features, stubs: {listServices: LIST}, ...options});
  return {...app, probe};
}

function restartApp({device, unmount}, stubs) {
  unmount();
  return renderList({device, stubs});
}

async function refetchList({api, probe}, response) {
  api.stub({listServices: response});
  act(() => {
    probe.current.query.refetch();
  });
  await advanceTime();
}

test('stored bytes hold no readable patient data', async () => {
  const {storage} = (await renderList()).device.controls.getState();
  const records = Object.entries(storage).filter(([key]) => key.startsWith('cache.'));
  const decodedText = records.map(([key, hex]) => key + hex + Buffer.from(hex, 'hex').toString('latin1')).join();
  expect(records).toHaveLength(2);
  expect(decodedText).not.toMatch(new RegExp(`Marie|maya|Harbor|listServices|${PATIENT_ID}`));
});

test('opened data is readable after a restart with no server, with the time it was fetched', async () => {
  const startedAt = Date.now();
  const app = await renderList();
  jest.setSystemTime(startedAt + 3_600_000);
  const {probe} = await restartApp(app, UNREACHABLE_STUBS);
  await advanceTime(600);
  expect(probe.current.query.currentData).toEqual(LIST);
  expect(probe.current.connection.isOffline).toBe(true);
  expect(probe.current.connection.lastUpdatedAt - startedAt).toBeLessThan(1000);
  expect(probe.current.connection.lastUpdatedAt).toBeGreaterThanOrEqual(startedAt);
});

test('cached data shows while its request is still in flight', async () => {
  const {probe} = await restartApp(await renderList(), {getMe: neverRespond, listServices: neverRespond});
  expect(probe.current.query).toMatchObject({currentData: LIST, isFetching: true, isLoading: false});
});

test('the response replaces the cached data', async () => {
  const {probe} = await restartApp(await renderList(), {listServices: buildList([])});
  expect(probe.current.query.currentData).toEqual(buildList([]));
});

test.each([403, 404])('a %i drops the data from memory and from storage', async (status) => {
  const app = await renderList();
  await refetchList(app, new ApiError(status, 'refused', 'Not available.'));
  expect(app.probe.current.query.currentData).toBeUndefined();
  expect((await restartApp(app, UNREACHABLE_STUBS)).probe.current.query.currentData).toBeUndefined();
});

test('a timeout counts as offline and keeps the data', async () => {
  const app = await renderList();
  await refetchList(app, createTimeoutError);
  expect(app.probe.current).toMatchObject({connection: {isOffline: true}, query: {currentData: LIST}});
});

test('the app recovers and refetches when the server returns', async () => {
  const app = await renderList();
  await refetchList(app, createNetworkError);
  app.api.stub({listServices: buildList([])});
  await advanceTime(1000);
  await advanceTime();
  expect(app.probe.current).toMatchObject({connection: {isOffline: false}, query: {currentData: buildList([])}});
});

test('the app refetches when the network returns', async () => {
  const {api, device, probe} = await renderList();
  act(() => device.controls.setOnline(false));
  await advanceTime();
  expect(probe.current.connection.isOffline).toBe(true);
  act(() => device.controls.setOnline(true));
  await advanceTime();
  expect(api.getRequests('listServices')).toHaveLength(2);
});

test('the app refetches when it returns to the foreground', async () => {
  const {api} = await renderList();
  await setAppState('background');
  await setAppState('active');
  expect(api.getRequests('listServices')).toHaveLength(2);
});

describe('open slots', () => {
  const SLOTS = {slots: [{startAt: '2027-06-28T13:00:00Z', endAt: '2027-06-28T13:30:00Z'}]};

  async function renderSlots() {
    const probe = createProbe(() => useListSlotsQuery({serviceId: '1', date: '2027-06-28'}));
    const app = await renderApp({features: probe.features, stubs: {listSlots: SLOTS}});
    expect(probe.current.query.currentData).toEqual(SLOTS);
    return {...app, probe};
  }

  test('are never stored', async () => {
    const {device} = await renderSlots();
    expect(await device.storage.listKeys()).not.toContainEqual(expect.stringMatching(/^cache\.(?!index)/));
  });

  test('leave the screen when their refetch fails', async () => {
    const {api, probe} = await renderSlots();
    api.stub({listSlots: createNetworkError});
    act(() => {
      probe.current.query.refetch();
    });
    await advanceTime();
    expect(probe.current.query.currentData).toBeUndefined();
  });
});

test('the first three pages of a long list are readable after a restart', async () => {
  const probe = createProbe(createPagedQuery('listPatients'));
  const listPatients = ({query: {cursor = '0'}}) => buildList([{id: cursor}], String(Number(cursor) + 1));
  const {device, unmount} = await renderApp({features: probe.features, stubs: {listPatients}});
  for (let pageCount = 1; pageCount < 5; pageCount++) {
    act(() => probe.current.query.loadMore());
    await advanceTime();
  }
  unmount();
  await renderApp({device, features: probe.features, stubs: {listPatients: createNetworkError}});
  expect(probe.current.query.currentData).toEqual(buildList([{id: '0'}, {id: '1'}, {id: '2'}], '3'));
});

test.each([
  ['a search', ['patients'], {q: 'bela'}],
  ['invite codes', ['invites'], {}],
])('the cache never stores %s', (_, tagTypes, queryArgument) => {
  expect(isPersistable(tagTypes, queryArgument)).toBe(false);
});

test('evictPatients removes a response that mentions the patient', async () => {
  const app = await renderList();
  app.api.stub({listServices: neverRespond});
  await act(() => app.probe.current.dispatch(evictPatients([PATIENT_ID])));
  await advanceTime();
  expect(app.probe.current.query.currentData).toBeUndefined();
  expect((await restartApp(app, UNREACHABLE_STUBS)).probe.current.query.currentData).toBeUndefined();
});

test("evictPatients keeps other patients' responses", async () => {
  const app = await renderList();
  await act(() => app.probe.current.dispatch(evictPatients(['another-patient'])));
  expect((await restartApp(app, UNREACHABLE_STUBS)).probe.current.query.currentData).toEqual(LIST);
});
