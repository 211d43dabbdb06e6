const {buildEnvironment, getListenHost} = require('../environment');

test('keeps a setting that the environment already has', () => {
  const environment = buildEnvironment({DATABASE_URL: 'postgres://127.0.0.1/other'});

  expect(environment.DATABASE_URL).toBe('postgres://127.0.0.1/other');
});

test('listens on loopback by default', () => {
  expect(getListenHost(buildEnvironment({}))).toBe('127.0.0.1');
});

test('points the app and the allowed hosts at DEV_HOST', () => {
  const environment = buildEnvironment({DEV_HOST: '192.0.2.20', API_PORT: '9000'});

  expect(environment.API_URL).toBe('http://192.0.2.20:9000');
  expect(environment.ALLOWED_HOSTS.split(',')).toContain('192.0.2.20');
});

test.each(['', 'http', '0', '70000', '80.5'])('names the setting when a port is "%s"', (value) => {
  expect(() => buildEnvironment({PREVIEW_PORT: value})).toThrow('PREVIEW_PORT must be a port number');
});
