import {act} from '@testing-library/react-native';
import {FakeWebSocket} from '../../../test/FakeWebSocket';
import {buildList} from '../../../test/fixtures';
import {advanceTime, getLiveSocket, renderApp, setAppState, TOKEN} from '../../../test/render';
import {createProbe} from '../../../test/sessionProbe';
import {ApiError} from '../../../test/stubApi';
import {getBackoffDelay} from '../backoff';
import {useListServicesQuery} from '../generatedApi';

async function renderConnectedApp() {
  const {features} = createProbe(() => useListServicesQuery());
  const app = await renderApp({features, stubs: {listServices: buildList([])}});
  getLiveSocket().acceptConnection();
  return {...app, getRefetchCount: () => app.api.getRequests('listServices').length - 1};
}

const sendChange = (...resources) => getLiveSocket().receiveMessage({type: 'changed', resources});

test('the token is the first message and is not in the URL', async () => {
  await renderConnectedApp();
  expect(getLiveSocket()).toMatchObject({url: 'ws://127.0.0.1:8000/live', sentMessages: [{token: TOKEN}]});
});

test('a change refetches its resource within half a second', async () => {
  const {getRefetchCount} = await renderConnectedApp();
  sendChange('services');
  await advanceTime(500);
  expect(getRefetchCount()).toBe(1);
});

test('a change to another or an unknown resource refetches nothing', async () => {
  const {getRefetchCount} = await renderConnectedApp();
  sendChange('invites', 'unknown');
  await advanceTime(1000);
  expect(getRefetchCount()).toBe(0);
});

test('100 events in two seconds cause at most four refetches', async () => {
  const {getRefetchCount} = await renderConnectedApp();
  for (let index = 0; index < 100; index++) {
    sendChange('services');
    await advanceTime(20);
  }
  await advanceTime(1000);
  expect([3, 4]).toContain(getRefetchCount());
});

test('a dropped socket reconnects and refetches', async () => {
  const {getRefetchCount} = await renderConnectedApp();
  getLiveSocket().closeFromServer(1006);
  await advanceTime(1000);
  getLiveSocket().acceptConnection();
  await advanceTime(500);
  expect([FakeWebSocket.instances.length, getRefetchCount()]).toEqual([2, 1]);
});

test('a socket that never becomes ready is replaced', async () => {
  await renderApp({features: createProbe(() => null).features});
  await advanceTime(16000);
  expect(FakeWebSocket.instances.map(({isClosed}) => isClosed)).toEqual([true, false]);
});

test.each([
  [0, 1000],
  [3, 8000],
  [50, 30000],
])('after %i failures the delay is between half and all of %i ms', (failureCount, expectedMaxMs) => {
  const delayMs = getBackoffDelay(failureCount, 30000);
  expect(delayMs).toBeGreaterThanOrEqual(expectedMaxMs / 2);
  expect(delayMs).toBeLessThanOrEqual(expectedMaxMs);
});

test('close code 4401 for a revoked token returns to the signed-out screens', async () => {
  const {api, navigation} = await renderConnectedApp();
  api.stub({getMe: new ApiError(401, 'not_authenticated', 'Sign in.')});
  act(() => getLiveSocket().closeFromServer(4401));
  await advanceTime();
  await advanceTime(60000);
  expect(navigation.getCurrentRoute().name).toBe('SignedOut');
  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('the socket is closed in the background and reopened in the foreground', async () => {
  await renderConnectedApp();
  await setAppState('background');
  await advanceTime(60000);
  expect(FakeWebSocket.instances.map(({isClosed}) => isClosed)).toEqual([true]);
  await setAppState('active');
  expect(FakeWebSocket.instances.map(({isClosed}) => isClosed)).toEqual([true, false]);
});
