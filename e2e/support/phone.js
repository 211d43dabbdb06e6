const {PREVIEW_URL} = require('./environment');
const {createNetworkControls} = require('./network');

const SAFE_AREA_INSETS = {top: 47, bottom: 34};

/** Returns what the fake device holds just after a sign-in. Without a recent activity time, staff start locked. */
function buildStorageState(account) {
  const localStorage = [
    {name: 'fovea.keychain', value: JSON.stringify({token: account.token})},
    {name: 'fovea.storage', value: JSON.stringify({'signIn.lastActivityAt': String(Date.now())})},
  ];
  return {cookies: [], origins: [{origin: PREVIEW_URL, localStorage}]};
}

/** Returns an object whose methods call the same-named `controls` of the fake device in `page`. */
async function createDeviceControls(page) {
  const names = await page.evaluate(() => Object.keys(window.fakeDevice.controls));
  const callControl = (call) => window.fakeDevice.controls[call.name](...call.args);
  return Object.fromEntries(names.map((name) => [name, (...args) => page.evaluate(callControl, {name, args})]));
}

/** Returns a page with a phone's storage and safe areas, and `network` controls, that has not loaded the app yet. */
async function createPhone(browser, account, contextOptions) {
  const context = await browser.newContext({...contextOptions, storageState: account && buildStorageState(account)});
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets: SAFE_AREA_INSETS});
  return Object.assign(page, {network: createNetworkControls(page)});
}

async function launchApp(phone, fontScale) {
  await phone.goto(fontScale ? `/?fontScale=${fontScale}` : '/');
  phone.device = await createDeviceControls(phone);
}

module.exports = {createPhone, launchApp};
