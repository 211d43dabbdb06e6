const {tapButton, tapLastButton} = require('./interactions');
const {lengthenList, lengthenText} = require('./longContent');
const {waitUntilRendered} = require('./scenarios');

const MIN_SNACKBAR_DURATION_MS = 4000;
const NOT_FOUND_ERROR = {code: 'not_found', message: 'We couldn’t find that. It may have been removed.'};

/** Unlike a server error, a 404 also replaces cached content. */
const respondNotFound = (phone, endpoint) => phone.network.respond(endpoint, NOT_FOUND_ERROR, 404);

const markScreenshotOnly = (scenarios) => scenarios.map((scenario) => ({...scenario, isScreenshotOnly: true}));

/** Ignores the long timeouts that are set from now on, so that the next snackbar shows in every variant. */
function keepSnackbarVisible(phone) {
  return phone.evaluate((minDurationMs) => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= minDurationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, MIN_SNACKBAR_DURATION_MS);
}

const INTERCEPTS_BY_STATE = {
  loading: (network, endpoint) => network.hold(endpoint),
  empty: (network, endpoint) => network.returnEmptyList(endpoint),
  error: (network, endpoint) => network.fail(endpoint),
  'long-text': (network, endpoint) => network.editResponse(endpoint, lengthenText),
  'long-list': (network, endpoint) => network.editResponse(endpoint, lengthenList),
};

const FINAL_STEPS_BY_STATE = {
  async offline(phone) {
    // A screen that has just opened may not have sent its request yet.
    await waitUntilRendered(phone);
    await phone.network.waitUntilIdle();
    await phone.network.goOffline();
    await phone.getByText('Offline — changes disabled').last().waitFor();
  },
  async invalid(phone, form) {
    await form.fillInvalid?.(phone);
    await tapButton(phone, form.submitLabel);
    await phone.getByRole('alert').first().scrollIntoViewIfNeeded();
  },
  async saving(phone, form) {
    await phone.network.hold(form.endpoint);
    await form.fill?.(phone);
    await tapButton(phone, form.submitLabel);
    await phone.locator('[aria-busy="true"]').last().waitFor();
  },
  async saved(phone, form) {
    await phone.network.respond(form.endpoint, {});
    await form.fill?.(phone);
    await keepSnackbarVisible(phone);
    await tapButton(phone, form.submitLabel);
    await phone.getByRole('status').last().waitFor();
  },
  async unsaved(phone, form) {
    await form.fill(phone);
    await tapLastButton(phone, /^(Back|Close)$/);
    await phone.getByRole('alertdialog').waitFor();
  },
};

function buildStateScenario(scenario, state, {endpoint, form}) {
  const name = `${scenario.name}-${state}`;
  const runFinalSteps = FINAL_STEPS_BY_STATE[state];
  if (runFinalSteps) {
    return {
      ...scenario,
      name,
      async steps(phone, account) {
        await scenario.steps?.(phone, account);
        await runFinalSteps(phone, form);
      },
    };
  }
  const intercept = INTERCEPTS_BY_STATE[state];
  if (!intercept || !endpoint) {
    throw new Error(`Scenario ${name} cannot force state "${state}" on endpoint "${endpoint}".`);
  }
  return {
    ...scenario,
    name,
    async beforeLaunch(phone) {
      await scenario.beforeLaunch?.(phone);
      await intercept(phone.network, endpoint);
    },
  };
}

/**
 * Returns `scenario`, followed by a copy named `<name>-<state>` for each of `states` and `screenshotOnlyStates`.
 * A state either intercepts `endpoint` or runs after the steps. `form` is `{endpoint, submitLabel, fill, fillInvalid}`.
 */
function buildStateScenarios({endpoint, form, states = [], screenshotOnlyStates = [], ...scenario}) {
  const buildState = (state) => buildStateScenario(scenario, state, {endpoint, form});
  return [scenario, ...states.map(buildState), ...markScreenshotOnly(screenshotOnlyStates.map(buildState))];
}

module.exports = {buildStateScenarios, keepSnackbarVisible, markScreenshotOnly, respondNotFound};
