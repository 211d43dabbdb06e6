const fs = require('node:fs');
const path = require('node:path');

// The headless shell comes first because it opens a page without loading any browser interface.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`);

function findChromium() {
  const {CHROMIUM_PATH, PATH} = process.env;
  const directories = PATH.split(path.delimiter);
  const installedPaths = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...installedPaths, ...MACOS_PATHS];
  const executablePath = candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

module.exports = {findChromium};
