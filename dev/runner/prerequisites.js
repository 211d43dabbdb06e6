const {once} = require('node:events');
const fs = require('node:fs');
const net = require('node:net');
const {LOOPBACK_HOST} = require('./environment');
const {getServerExecutable} = require('./paths');

function requireServerPackages() {
  if (!fs.existsSync(getServerExecutable('uvicorn'))) {
    throw new Error("The server's packages are missing. Run `poetry -C server install`.");
  }
}

async function isPortOpen(port) {
  const socket = net.connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function requireFreePort(port, settingName) {
  if (await isPortOpen(port)) {
    throw new Error(`Port ${port} is in use. Stop the program that holds it, or set ${settingName}.`);
  }
}

module.exports = {isPortOpen, requireFreePort, requireServerPackages};
