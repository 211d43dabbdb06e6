const {AxeBuilder} = require('@axe-core/playwright');
const {expect, test} = require('./support');
const {listScenarios, openScenario, waitUntilRendered} = require('./support/scenarios');

const FAILING_IMPACTS = ['serious', 'critical'];

async function findViolations(phone, colorScheme) {
  await phone.emulateMedia({colorScheme});
  await waitUntilRendered(phone);
  // Legacy mode scans in the page itself. The default opens a second page to merge frames, and the app has none.
  const {violations} = await new AxeBuilder({page: phone})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => ({colorScheme, id, html, failureSummary})));
}

for (const scenario of listScenarios().filter(({isScreenshotOnly}) => !isScreenshotOnly)) {
  test(`${scenario.id} has no serious accessibility violation`, async ({openPhone, demoAccounts}) => {
    const phone = await openScenario(scenario, {openPhone, demoAccounts});

    const violations = [...(await findViolations(phone, 'light')), ...(await findViolations(phone, 'dark'))];

    expect(violations).toEqual([]);
  });
}
