const {test: baseTest, expect} = require('@playwright/test');
const logins = require('../../dev/demo/logins.json');
const {runPythonModule} = require('../../dev/runner/processes');
const {createApiClient} = require('./apiClient');
const {environment} = require('./environment');
const factories = require('./factories');
const inbox = require('./inbox');
const {createPhone, launchApp} = require('./phone');

const test = baseTest.extend({
  /** A new practice that no other test uses. */
  practice: async ({}, provide) => provide(await factories.createPractice()),

  /** The demo practice's accounts by role. Tests share this practice, so they must not change it. */
  demoAccounts: [
    async ({}, provide) => {
      await runPythonModule('demo', [], environment);
      const entries = Object.entries(logins).map(async ([role, login]) => [role, await factories.signIn(login)]);
      await provide(Object.fromEntries(await Promise.all(entries)));
    },
    {scope: 'worker', timeout: 120_000},
  ],

  /**
   * `openPhone(account, {fontScale, beforeLaunch, ...contextOptions})` opens the app on a new phone, signed in as
   * `account` if there is one. It resolves to a Playwright page that also has `network` and `device` controls.
   */
  openPhone: async ({browser}, provide) => {
    const phones = [];
    const uncaughtErrors = [];
    await provide(async (account, {fontScale, beforeLaunch, ...contextOptions} = {}) => {
      const phone = await createPhone(browser, account, contextOptions);
      phones.push(phone);
      phone.on('pageerror', (error) => uncaughtErrors.push(error.stack || error.message));
      await beforeLaunch?.(phone);
      await launchApp(phone, fontScale);
      return phone;
    });
    for (const phone of phones) {
      await phone.network.abortHeldRequests();
      await phone.unrouteAll({behavior: 'ignoreErrors'});
      await phone.context().close();
    }
    expect(uncaughtErrors, 'Uncaught errors in the app').toEqual([]);
  },
});

module.exports = {test, expect, createApiClient, ...factories, ...inbox};
