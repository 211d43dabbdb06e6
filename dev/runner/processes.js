const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {Writable} = require('node:stream');
const {setTimeout: sleep} = require('node:timers/promises');
const {concurrently} = require('concurrently');
const {SERVER_DIRECTORY, getServerExecutable} = require('./paths');
const {isPortOpen} = require('./prerequisites');

const POLL_INTERVAL_MS = 200;
const KILL_TIMEOUT_MS = 5000;

/** Runs a module of dev/ in the server's environment. Rejects with the module's error output. */
async function runPythonModule(moduleName, args, env) {
  const child = spawn(getServerExecutable('python'), ['-m', moduleName, ...args], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ['ignore', 'inherit', 'pipe'],
  });
  const stopChild = (signal) => child.kill(signal);
  process.once('SIGTERM', stopChild);
  let errorOutput = '';
  child.stderr.setEncoding('utf8').on('data', (text) => (errorOutput += text));
  const [exitCode, signal] = await once(child, 'close');
  process.off('SIGTERM', stopChild);
  if (exitCode !== 0) {
    throw new Error(errorOutput.trim() || `${moduleName} exited with ${exitCode ?? signal}.`);
  }
}

/** Runs `commands` until a stop signal arrives or one of them exits, then stops them all. */
async function runCommands(commands) {
  let wasSignalled = false;
  for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
    process.once(signal, () => (wasSignalled = true));
  }
  // Interrupted Python processes print tracebacks, which are noise in a requested stop.
  const outputStream = new Writable({
    write: (chunk, _encoding, callback) => (wasSignalled ? callback() : process.stdout.write(chunk, callback)),
  });
  const {result} = concurrently(commands, {
    outputStream,
    prefix: 'name',
    padPrefix: true,
    prefixColors: ['auto'],
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
  });
  const [firstExit] = await result.catch((closeEvents) => closeEvents);
  if (!wasSignalled) {
    throw new Error(`Stopped because ${firstExit.command.name} exited with ${firstExit.exitCode}.`);
  }
}

async function waitUntilPortOpens(port) {
  while (!(await isPortOpen(port))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

/** Runs a script's `main`, and reports a failure as its message alone. */
async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
  // Pending timers, such as concurrently's kill timeout, must not delay the exit.
  process.exit();
}

module.exports = {runCommands, runPythonModule, runScript, waitUntilPortOpens};
