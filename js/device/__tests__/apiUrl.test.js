import {TurboModuleRegistry} from 'react-native';

import {resolveApiUrl} from '../apiUrl';

function setScriptUrl(scriptURL) {
  jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({getConstants: () => ({scriptURL})});
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [undefined, 'http://192.168.1.20:8000'],
  ['http://127.0.0.1:9000', 'http://192.168.1.20:9000'],
  ['http://localhost.example.com', 'http://localhost.example.com'],
  ['https://staging.example.com/', 'https://staging.example.com'],
])('a debug build resolves API_URL %s to %s', (configuredUrl, expectedUrl) => {
  setScriptUrl('http://192.168.1.20:8081/index.bundle?platform=ios');
  expect(resolveApiUrl({configuredUrl, isDebugBuild: true})).toBe(expectedUrl);
});

test('a debug build with an embedded bundle uses localhost', () => {
  setScriptUrl('file:///Fovea.app/main.jsbundle');
  expect(resolveApiUrl({isDebugBuild: true})).toBe('http://localhost:8000');
});

test('a release build uses an HTTPS API_URL', () => {
  expect(resolveApiUrl({configuredUrl: 'https://example.com/', isDebugBuild: false})).toBe('https://example.com');
});

test.each([undefined, '', 'http://example.com', 'https://'])('a release build refuses API_URL %p', (configuredUrl) => {
  expect(() => resolveApiUrl({configuredUrl, isDebugBuild: false})).toThrow('API_URL must start with https://');
});
