// npm run manage -- COMMAND: runs a Django management command with the development settings.
const {spawnSync} = require('node:child_process');
const {buildEnvironment} = require('./environment');
const {SERVER_DIRECTORY, getServerExecutable} = require('./paths');
const {requireServerPackages} = require('./prerequisites');
const {runScript} = require('./processes');

async function main() {
  requireServerPackages();
  const {status} = spawnSync(getServerExecutable('python'), ['manage.py', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: buildEnvironment(process.env),
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
}

runScript(main);
