// Each function describes one process in the form that `concurrently` takes.
const {getListenHost} = require('./environment');
const {PROJECT_ROOT, SERVER_DIRECTORY} = require('./paths');

// A thread pool, because Celery's default prefork pool is unreliable on macOS.
const WORKER_OPTIONS = '--pool threads --concurrency 2 --without-gossip --without-mingle --without-heartbeat';

function buildServerCommand(name, command, env) {
  return {name, command: `exec .venv/bin/${command}`, cwd: SERVER_DIRECTORY, env};
}

function buildAppCommand(name, command, env) {
  return {name, command: `exec node_modules/.bin/${command}`, cwd: PROJECT_ROOT, env};
}

/** Describes the API, the Celery worker and beat. With `reload`, they restart when a Python file changes. */
function buildBackendCommands(env, {reload}) {
  const commandsByName = {
    api: `uvicorn config.asgi:application --host ${getListenHost(env)} --port ${env.API_PORT} --log-level warning --timeout-graceful-shutdown 1`,
    worker: `celery --quiet --app config worker ${WORKER_OPTIONS}`,
    beat: `celery --quiet --app config beat --schedule celerybeat-schedule-${env.API_PORT}`,
  };
  return Object.entries(commandsByName).map(([name, command]) =>
    buildServerCommand(
      name,
      reload ? `watchfiles --filter python --verbosity warning '.venv/bin/${command}' .` : command,
      env,
    ),
  );
}

function buildPreviewCommand(env, {release}) {
  const options = release ? ' --env release' : '';
  return buildAppCommand('preview', `webpack serve --config dev/preview/webpack.config.js${options}`, env);
}

function buildMetroCommand(env) {
  // Metro caches API_URL inside transformed modules, so a changed DEV_HOST or API_PORT needs an empty cache.
  const options = `--host ${getListenHost(env)} --port ${env.METRO_PORT} --no-interactive --reset-cache`;
  return buildAppCommand('metro', `react-native start ${options}`, env);
}

module.exports = {buildBackendCommands, buildMetroCommand, buildPreviewCommand, buildServerCommand};
