import {AppState} from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import {FakeWebSocket} from './FakeWebSocket';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// A fixed start keeps the fixtures' dates in the past or the future, whenever the tests run.
jest.useFakeTimers({now: new Date('2027-01-10T15:00:00Z')});

// Hermes has no TextDecoder, so code that needs one must fail here as it would on a phone.
delete global.TextDecoder;

global.WebSocket = FakeWebSocket;

const appStateListeners = new Set();
Object.assign(AppState, {
  currentState: 'active',
  addEventListener: jest.fn((eventType, listener) => {
    if (eventType === 'change') {
      appStateListeners.add(listener);
    }
    return {remove: () => appStateListeners.delete(listener)};
  }),
  emitChange(state) {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  },
});

// The stack navigator reads the deprecated InteractionManager on import, which would warn once in every test file.
const {warn} = console;
console.warn = (message, ...details) =>
  String(message).startsWith('InteractionManager has been deprecated') || warn(message, ...details);
