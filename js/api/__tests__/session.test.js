import {act} from '@testing-library/react-native';
import {buildList, buildMe, SESSION_ID} from '../../../test/fixtures';
import {advanceTime, emitLiveChange, renderApp, TOKEN} from '../../../test/render';
import {createProbe} from '../../../test/sessionProbe';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import {useListServicesQuery} from '../generatedApi';

const LIST = buildList([{id: '1', name: 'Read by the first account'}]);

async function renderList({stubs, ...options} = {}) {
  const probe = createProbe(() => useListServicesQuery());
  const cleanUp = jest.fn();
  const features = [...probe.features, {cleanUp}];
  const app = await renderApp({features, stubs: {listServices: LIST, ...stubs}, ...options});
  const fireAt = new Date(Date.now() + 3_600_000).toISOString();
  await app.device.notifications.schedule({id: 'reminder', title: 'Fovea', body: 'Open Fovea', fireAt});
  return {...app, probe, cleanUp};
}

async function signOut({probe}) {
  await act(() => probe.current.session.signOut());
  await advanceTime();
}

async function expireToken({api}) {
  api.stub({listServices: new ApiError(401, 'not_authenticated', 'Sign in.')});
  await emitLiveChange(['services']);
}

describe.each([
  ['sign-out', signOut],
  ['a 401', expireToken],
])('%s', (_, endSession) => {
  test('returns to the signed-out screens', async () => {
    const app = await renderList();
    await endSession(app);
    expect(app.navigation.getCurrentRoute().name).toBe('SignedOut');
  });

  test('erases the token, the cache, its key and the scheduled notifications', async () => {
    const app = await renderList();
    await endSession(app);
    const {secrets, storage, scheduledNotifications} = app.device.controls.getState();
    expect([secrets, storage, scheduledNotifications]).toEqual([{}, {}, []]);
  });

  test("runs each feature's cleanUp", async () => {
    const app = await renderList();
    await endSession(app);
    expect(app.cleanUp.mock.calls).toEqual([[{device: app.device}]]);
  });
});

test('sign-out revokes the token on the server', async () => {
  const app = await renderList();
  await signOut(app);
  expect(app.api.getRequests('signOut')).toMatchObject([{token: TOKEN}]);
});

test('sign-out works while the server is unreachable and a cleanUp throws', async () => {
  const app = await renderList({stubs: {signOut: createNetworkError}});
  app.cleanUp.mockImplementation(() => {
    throw new Error('cleanUp failed');
  });
  await signOut(app);
  expect(app.device.controls.getState().storage).toEqual({});
});

describe('a sign-out that did not reach the server', () => {
  async function signOutOffline() {
    const app = await renderList({stubs: {signOut: createNetworkError, revokeSession: null}});
    act(() => app.device.controls.setOnline(false));
    await signOut(app);
    return app;
  }

  test('keeps the session id and not the token', async () => {
    const {device} = await signOutOffline();
    expect(device.controls.getState().secrets).toEqual({pendingRevocations: JSON.stringify([SESSION_ID])});
  });

  test('revokes the session when the phone is back online', async () => {
    const {api, device} = await signOutOffline();
    act(() => device.controls.setOnline(true));
    await advanceTime();
    expect(api.getRequests('revokeSession')).toMatchObject([{body: {sessionId: SESSION_ID}}]);
    expect(device.controls.getState().secrets).toEqual({});
  });

  test('revokes the session after a restart', async () => {
    const {device, unmount} = await signOutOffline();
    unmount();
    device.controls.setOnline(true);
    const {api} = await renderList({device, role: 'signedOut', stubs: {revokeSession: null}});
    expect(api.getRequests('revokeSession')).toHaveLength(1);
  });
});

describe('a sign-out whose request is still in flight', () => {
  async function signOutWithoutResponse() {
    const app = await renderList({stubs: {signOut: () => new Promise(() => {}), revokeSession: null}});
    await signOut(app);
    return app;
  }

  test('sends no second request', async () => {
    const {api} = await signOutWithoutResponse();
    expect(api.getRequests('revokeSession')).toEqual([]);
  });

  test('revokes the session after a restart', async () => {
    const {device, unmount} = await signOutWithoutResponse();
    unmount();
    const {api} = await renderList({device, role: 'signedOut', stubs: {revokeSession: null}});
    expect(api.getRequests('revokeSession')).toMatchObject([{body: {sessionId: SESSION_ID}}]);
  });
});

test('a response that arrives after sign-out is not stored', async () => {
  let respond;
  const app = await renderList({stubs: {listServices: () => new Promise((resolve) => (respond = resolve))}});
  await signOut(app);
  respond(LIST);
  await advanceTime();
  expect(app.device.controls.getState().storage).toEqual({});
});

test('Shared phone: nothing of the first patient remains for the second, who goes offline', async () => {
  const app = await renderList();
  const firstStorageKeys = (await app.device.storage.listKeys()).filter((key) => /^cache\.(?!index)/.test(key));
  await signOut(app);
  const account = {id: 'second-account', email: 'sam@example.com'};
  app.api.stub({getMe: buildMe('patient', {account}), listServices: createNetworkError});
  await act(() => app.probe.current.session.startSession('second-token'));
  await advanceTime();
  await advanceTime();

  const memory = JSON.stringify(app.probe.current.dispatch((_, getState) => getState()));
  expect(app.probe.current).toMatchObject({session: {account}, connection: {isOffline: true}});
  expect(memory).not.toMatch(/first account|maya/);
  expect(firstStorageKeys).toHaveLength(1);
  expect(await app.device.storage.listKeys()).toEqual(['cache.index']);
});

test('a role change leaves nothing that was read under the earlier role', async () => {
  const app = await renderList({role: 'admin'});
  app.api.stub({getMe: buildMe('optometrist'), listServices: createNetworkError});
  await emitLiveChange(['me']);
  await advanceTime();
  expect(app.probe.current.session.role).toBe('optometrist');
  expect(app.probe.current.query.data).toBeUndefined();
});

test('a practice change made while the app was closed leaves nothing of the earlier practice', async () => {
  const {device, unmount} = await renderList();
  unmount();
  const me = {practice: {id: 'another-practice'}};
  const {probe} = await renderList({device, me, stubs: {listServices: createNetworkError}});
  await advanceTime();
  expect(probe.current.session.practice.id).toBe('another-practice');
  expect(probe.current.query.data).toBeUndefined();
});

test('a changed practice setting reaches the session without replacing it', async () => {
  const app = await renderList();
  app.api.stub({getMe: buildMe('patient', {practice: {timeZone: 'Australia/Melbourne'}})});
  await emitLiveChange(['me']);
  expect(app.probe.current.session.timeZone).toBe('Australia/Melbourne');
  expect(app.cleanUp).not.toHaveBeenCalled();
});
