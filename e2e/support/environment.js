// The end-to-end stack derives its ports and database from the development ones, so that both can run at once.
const path = require('node:path');
const {LOOPBACK_HOST, buildEnvironment} = require('../../dev/runner/environment');
const {PROJECT_ROOT} = require('../../dev/runner/paths');

const development = buildEnvironment(process.env);
const [apiPort, previewPort, SMTP_PORT] = [10, 11, 12].map((offset) => development.API_PORT + offset);

const API_URL = `http://${LOOPBACK_HOST}:${apiPort}`;
const PREVIEW_URL = `http://${LOOPBACK_HOST}:${previewPort}`;
const MAILDIR_PATH = path.join(PROJECT_ROOT, 'build/e2e-maildir');

const environment = buildEnvironment({
  ...process.env,
  API_PORT: apiPort,
  PREVIEW_PORT: previewPort,
  DEV_HOST: '',
  DATABASE_URL: development.DATABASE_URL.replace(/\?|$/, '_e2e$&'),
  REDIS_KEY_PREFIX: `fovea-e2e-${apiPort}`,
  EMAIL_URL: `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
  ALLOWED_HOSTS: LOOPBACK_HOST,
  PUBLIC_URL: API_URL,
  DEBUG: 'false',
  LOG_LEVEL: 'WARNING',
  REQUIRE_HTTPS: 'false',
  RATE_LIMIT_FACTOR: '1000',
  // CI runs as root, about which Celery prints eight lines at every start.
  PYTHONWARNINGS: "ignore:You're running the worker with superuser privileges",
});

module.exports = {API_URL, MAILDIR_PATH, PREVIEW_URL, SMTP_PORT, environment};
