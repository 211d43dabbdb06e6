// Starts the servers that the Playwright tests use, on an empty database.
// Playwright runs this itself, unless `npm run e2e:stack` (--watch) already keeps the servers up.
const fs = require('node:fs');
const path = require('node:path');
const {parseArgs} = require('node:util');
const {buildBackendCommands, buildPreviewCommand, buildServerCommand} = require('../../dev/runner/commands');
const {LOOPBACK_HOST} = require('../../dev/runner/environment');
const {SERVER_DIRECTORY} = require('../../dev/runner/paths');
const {requireFreePort, requireServerPackages} = require('../../dev/runner/prerequisites');
const {runCommands, runPythonModule, runScript} = require('../../dev/runner/processes');
const {MAILDIR_PATH, SMTP_PORT, environment} = require('./environment');

function buildSmtpCommand() {
  const handler = `aiosmtpd.handlers.Mailbox ${path.relative(SERVER_DIRECTORY, MAILDIR_PATH)}`;
  const command = `python -m aiosmtpd --nosetuid --listen ${LOOPBACK_HOST}:${SMTP_PORT} --class ${handler}`;
  return buildServerCommand('smtp', command, environment);
}

async function main() {
  const {watch} = parseArgs({options: {watch: {type: 'boolean'}}}).values;
  requireServerPackages();
  const ports = [environment.API_PORT, environment.PREVIEW_PORT, SMTP_PORT];
  await Promise.all(ports.map((port) => requireFreePort(port, 'API_PORT')));

  fs.rmSync(MAILDIR_PATH, {recursive: true, force: true});
  fs.mkdirSync(path.dirname(MAILDIR_PATH), {recursive: true});
  await runPythonModule('runner.prepare_database', ['--reset'], environment);
  await runCommands([
    buildPreviewCommand(environment, {release: true}),
    buildSmtpCommand(),
    ...buildBackendCommands(environment, {reload: watch}),
  ]);
}

runScript(main);
