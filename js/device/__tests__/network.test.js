import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetwork} from '../network';

jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));

test('reports each change once and treats an unknown state as online', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [null, true, false, false, true].forEach((isConnected) => emitState({isConnected}));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('refreshes the state when the app returns to the foreground', () => {
  NetInfo.refresh.mockClear();
  createNetwork().subscribe(jest.fn());
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('disables the third-party reachability test', () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
