// npm run screenshots -- [filter ...] [--variant NAME ...] [--pixel-ratio N]
const {spawnSync} = require('node:child_process');
const {parseArgs} = require('node:util');
const {runScript} = require('../../dev/runner/processes');
const {DEFAULT_VARIANT_NAMES, VARIANTS} = require('./variants');

const OPTIONS = {
  variant: {type: 'string', multiple: true, default: DEFAULT_VARIANT_NAMES},
  'pixel-ratio': {type: 'string', default: '1'},
};

async function main() {
  const {values, positionals: filters} = parseArgs({options: OPTIONS, allowPositionals: true});
  const variantNames = [...new Set(values.variant)];
  const unknownName = variantNames.find((name) => !Object.hasOwn(VARIANTS, name));
  if (unknownName !== undefined) {
    throw new Error(`--variant must be one of ${Object.keys(VARIANTS).join(', ')}, got "${unknownName}".`);
  }
  const pixelRatio = Number(values['pixel-ratio']);
  if (!(pixelRatio > 0)) {
    throw new Error(`--pixel-ratio must be a positive number, got "${values['pixel-ratio']}".`);
  }

  const args = ['test', '--config', __dirname, '--grep', filters.join('|') || '.'];
  const {status} = spawnSync(process.execPath, [require.resolve('@playwright/test/cli'), ...args], {
    stdio: 'inherit',
    env: {...process.env, SCREENSHOT_OPTIONS: JSON.stringify({variantNames, pixelRatio})},
  });
  if (status !== 0) {
    throw new Error('Some screenshots were not taken.');
  }
  console.log('Screenshots are in build/screenshots.');
}

runScript(main);
