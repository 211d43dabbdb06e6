import {createNavigationContainerRef} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {createFakeDevice} from '../dev/fakeDevice';
import {TOKEN_SECRET} from '../js/api/sessionManager';
import {App} from '../js/App';
import {LAST_ACTIVITY_STORAGE_KEY} from '../js/lock/useIdleLock';
import {FakeWebSocket} from './FakeWebSocket';
import {buildMe} from './fixtures';
import {createStubApi} from './stubApi';

const API_URL = 'http://127.0.0.1:8000';
export const TOKEN = 'test-token';

const EmptyScreen = () => null;

// A navigator needs a screen, also when a test that omits the auth feature signs out.
const FALLBACK_FEATURE = {screens: [{name: 'Fallback', component: EmptyScreen, roles: ['signedOut', 'noPractice']}]};

/** Advances the fake clock and lets the resulting requests and renders finish. */
export function advanceTime(durationMs = 50) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(state) {
  act(() => AppState.emitChange(state));
  await advanceTime();
}

export function getLiveSocket() {
  return FakeWebSocket.instances.at(-1);
}

/** Delivers a live `changed` event and waits until its refetches have finished. */
export async function emitLiveChange(resources) {
  getLiveSocket().receiveMessage({type: 'changed', resources});
  await advanceTime(1000);
  await advanceTime();
}

async function createSignedInDevice() {
  const device = createFakeDevice();
  await device.keychain.setSecret(TOKEN_SECRET, TOKEN);
  await device.storage.setItem(LAST_ACTIVITY_STORAGE_KEY, String(Date.now()));
  return device;
}

/**
 * Renders the whole app on the fake device and resolves to `{device, api, navigation, unmount}`.
 *
 * - `role`: 'patient', 'optometrist', 'admin', 'noPractice' or 'signedOut'
 * - `me`: overrides for `buildMe`
 * - `stubs`: responses by operation id (see `createStubApi`); or `apiAdapter`, such as the fake API's
 * - `device`: the device of an earlier render, to restart the app on it
 * - `prepareDevice(device)`: runs before the first render
 * - `features`: replaces the app's features
 */
export async function renderApp({role = 'patient', me, stubs, apiAdapter, device, prepareDevice, features} = {}) {
  const isSignedOut = role === 'signedOut';
  const appDevice = device ?? (isSignedOut ? createFakeDevice() : await createSignedInDevice());
  const api = createStubApi({...(!isSignedOut && {getMe: buildMe(role, me)}), signOut: undefined, ...stubs});
  const navigation = createNavigationContainerRef();
  await prepareDevice?.(appDevice);
  AppState.currentState = 'active';
  FakeWebSocket.instances = [];

  const {unmount} = render(
    <App
      device={appDevice}
      apiUrl={API_URL}
      apiAdapter={apiAdapter ?? api.adapter}
      features={features && [...features, FALLBACK_FEATURE]}
      navigationRef={navigation}
    />,
  );
  // One step each for the session, `GET /me` and the first screen's queries.
  await advanceTime();
  await advanceTime();
  await advanceTime();
  return {device: appDevice, api, navigation, unmount};
}

const TEST_ROLES = ['patient', 'optometrist', 'admin', 'noPractice', 'signedOut'];

/**
 * Renders `component` as a stack screen above an empty one named 'Previous', with no other feature. Takes the options
 * of `renderApp`, `params`, and `routeNames`: empty screens that the component may navigate to.
 */
export async function renderScreen(component, {params, routeNames = [], ...options} = {}) {
  const screens = [
    ...['Previous', ...routeNames].map((name) => ({name, component: EmptyScreen, roles: TEST_ROLES})),
    {name: 'Subject', component, roles: TEST_ROLES},
  ];
  const app = await renderApp({...options, features: [{screens}]});
  act(() => app.navigation.navigate('Subject', params));
  await advanceTime();
  return app;
}
