const path = require('node:path');
const {PROJECT_ROOT} = require('./paths');

const LOOPBACK_HOST = '127.0.0.1';

function parsePort(name, value) {
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${name} must be a port number from 1 to 65535, got "${value}".`);
  }
  return port;
}

/** Returns `variables` with a local value for every setting that it lacks. */
function buildEnvironment(variables) {
  const host = variables.DEV_HOST || LOOPBACK_HOST;
  const apiPort = parsePort('API_PORT', variables.API_PORT ?? 8000);
  const apiUrl = `http://${host}:${apiPort}`;
  return {
    // With no host or user, libpq connects through the local socket as the current user.
    DATABASE_URL: 'postgres:///fovea',
    REDIS_URL: `redis://${LOOPBACK_HOST}:6379/0`,
    REDIS_KEY_PREFIX: `fovea-${apiPort}`,
    EMAIL_URL: 'consolemail://',
    SECRET_KEY: 'development-only',
    // The Android emulator reaches this machine's loopback interface at 10.0.2.2.
    ALLOWED_HOSTS: [...new Set([host, LOOPBACK_HOST, 'localhost', '10.0.2.2'])].join(','),
    DEBUG: 'true',
    REQUIRE_HTTPS: 'false',
    RATE_LIMIT_FACTOR: '100',
    PUBLIC_URL: apiUrl,
    API_URL: apiUrl,
    ...variables,
    API_PORT: apiPort,
    PREVIEW_PORT: parsePort('PREVIEW_PORT', variables.PREVIEW_PORT ?? 8080),
    METRO_PORT: parsePort('METRO_PORT', variables.METRO_PORT ?? 8081),
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: path.join(PROJECT_ROOT, 'dev'),
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the interface that servers listen on: loopback, unless DEV_HOST opens them to the network. */
function getListenHost(environment) {
  return environment.DEV_HOST ? '0.0.0.0' : LOOPBACK_HOST;
}

module.exports = {LOOPBACK_HOST, buildEnvironment, getListenHost};
