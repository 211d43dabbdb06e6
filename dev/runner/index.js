// npm run dev [-- --no-metro] [-- --reset]
const {parseArgs} = require('node:util');
const logins = require('../demo/logins.json');
const {buildBackendCommands, buildMetroCommand, buildPreviewCommand} = require('./commands');
const {LOOPBACK_HOST, buildEnvironment} = require('./environment');
const {requireFreePort, requireServerPackages} = require('./prerequisites');
const {runCommands, runPythonModule, runScript, waitUntilPortOpens} = require('./processes');

const OPTIONS = {'no-metro': {type: 'boolean'}, reset: {type: 'boolean'}};

function printSummary(environment, servers) {
  const host = environment.DEV_HOST || LOOPBACK_HOST;
  const lines = [
    'Fovea is running. Emails are printed here. Ctrl-C stops everything.',
    '',
    ...servers.map(({label, portSetting}) => `  ${label.padEnd(13)}http://${host}:${environment[portSetting]}`),
    '',
    ...Object.entries(logins).map(([role, {email, password}]) => `  ${role.padEnd(13)}${email.padEnd(20)}${password}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

async function main() {
  const {reset, 'no-metro': skipMetro} = parseArgs({options: OPTIONS}).values;
  const environment = buildEnvironment(process.env);
  const servers = [
    {label: 'Preview', portSetting: 'PREVIEW_PORT', commands: [buildPreviewCommand(environment, {release: false})]},
    {label: 'API', portSetting: 'API_PORT', commands: buildBackendCommands(environment, {reload: true})},
    ...(skipMetro ? [] : [{label: 'Metro', portSetting: 'METRO_PORT', commands: [buildMetroCommand(environment)]}]),
  ];

  requireServerPackages();
  await Promise.all(servers.map(({portSetting}) => requireFreePort(environment[portSetting], portSetting)));
  await runPythonModule('runner.prepare_database', reset ? ['--reset'] : [], environment);
  await runPythonModule('demo', [], environment);

  Promise.all(servers.map(({portSetting}) => waitUntilPortOpens(environment[portSetting]))).then(() =>
    printSummary(environment, servers),
  );
  await runCommands(servers.flatMap(({commands}) => commands));
}

runScript(main);
