const path = require('node:path');

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(PROJECT_ROOT, 'server');

function getServerExecutable(name) {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}

module.exports = {PROJECT_ROOT, SERVER_DIRECTORY, getServerExecutable};
