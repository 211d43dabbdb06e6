const path = require('node:path');
const {PROJECT_ROOT} = require('../../dev/runner/paths');
const {test} = require('../support');
const {listScenarios, openScenario, waitUntilRendered} = require('../support/scenarios');
const {VARIANTS} = require('./variants');

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/screenshots');

const {variantNames, pixelRatio} = JSON.parse(process.env.SCREENSHOT_OPTIONS);
const variants = variantNames.map((name) => ({name, ...VARIANTS[name]}));

async function captureVariant(phone, scenario, {name, colorScheme, viewport}) {
  await phone.emulateMedia({colorScheme});
  await phone.setViewportSize(viewport);
  await waitUntilRendered(phone);
  await phone.screenshot({path: path.join(OUTPUT_DIRECTORY, `${scenario.id}.${name}.png`)});
}

// The font scale is fixed at launch. Variants that share one reuse a phone, which saves replaying the steps.
for (const fontScale of new Set(variants.map((variant) => variant.fontScale))) {
  const group = variants.filter((variant) => variant.fontScale === fontScale);
  const [{colorScheme, viewport}] = group;

  for (const scenario of listScenarios()) {
    test(`${scenario.id} (${group.map(({name}) => name).join(', ')})`, async ({openPhone, demoAccounts}) => {
      const phoneOptions = {fontScale, colorScheme, viewport, deviceScaleFactor: pixelRatio};
      const phone = await openScenario(scenario, {openPhone, demoAccounts}, phoneOptions);
      for (const variant of group) {
        await captureVariant(phone, scenario, variant);
      }
    });
  }
}
