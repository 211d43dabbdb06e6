const fs = require('node:fs');
const path = require('node:path');

const SCENARIO_DIRECTORY = path.join(__dirname, '../screens');
const QUIET_PERIOD_MS = 200;
// Skeletons and spinners animate forever.
const RENDER_TIMEOUT_MS = 1200;

/** Returns the scenarios of every file in e2e/screens, each with the `id` `<file>/<name>`. */
function listScenarios() {
  return fs
    .readdirSync(SCENARIO_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) =>
      require(path.join(SCENARIO_DIRECTORY, fileName)).map((scenario) => ({
        ...scenario,
        id: `${path.basename(fileName, '.js')}/${scenario.name}`,
      })),
    );
}

function waitUntilDomIsQuiet({quietPeriodMs, timeoutMs}) {
  return new Promise((resolve) => {
    let quietTimer = setTimeout(finish, quietPeriodMs);
    const observer = new window.MutationObserver(() => {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(finish, quietPeriodMs);
    });
    function finish() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, {subtree: true, childList: true, attributes: true, characterData: true});
    setTimeout(finish, timeoutMs);
  });
}

async function waitUntilRendered(phone) {
  await phone.evaluate(waitUntilDomIsQuiet, {quietPeriodMs: QUIET_PERIOD_MS, timeoutMs: RENDER_TIMEOUT_MS});
}

async function waitUntilSettled(phone) {
  await waitUntilRendered(phone);
  await phone.network.waitUntilIdle();
  await waitUntilRendered(phone);
}

async function getAccount({id, role, createAccount}, demoAccounts) {
  if (role && !demoAccounts[role]) {
    throw new Error(`Scenario ${id} has role "${role}", expected one of ${Object.keys(demoAccounts).join(', ')}.`);
  }
  return createAccount ? createAccount() : demoAccounts[role];
}

/** Opens a phone and takes it to the screen and state that `scenario` describes. */
async function openScenario(scenario, {openPhone, demoAccounts}, phoneOptions) {
  const account = await getAccount(scenario, demoAccounts);
  const phone = await openPhone(account, {...phoneOptions, beforeLaunch: scenario.beforeLaunch});
  await phone.locator('#root > *').first().waitFor();
  await waitUntilSettled(phone);
  if (scenario.steps) {
    await scenario.steps(phone, account);
    await phone.mouse.move(0, 0);
    await waitUntilSettled(phone);
  }
  return phone;
}

module.exports = {listScenarios, openScenario, waitUntilRendered};
