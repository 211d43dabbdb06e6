const MIN_SNACKBAR_DURATION_MS = 4000;
const INTERCEPT_METHOD_BY_STATE = {loading: 'hold', empty: 'returnEmptyList', error: 'fail'};

const markScreenshotOnly = (scenarios) => scenarios.map((scenario) => ({...scenario, isScreenshotOnly: true}));

function buildOfflineScenario(scenario) {
  return {
    ...scenario,
    async steps(phone, account) {
      await scenario.steps?.(phone, account);
      await phone.network.waitUntilIdle();
      await phone.network.goOffline();
      await phone.getByText('Offline — changes disabled').last().waitFor();
    },
  };
}

function buildInterceptedScenario(scenario, state, endpoint) {
  const interceptMethod = INTERCEPT_METHOD_BY_STATE[state];
  if (!interceptMethod || !endpoint) {
    throw new Error(`Scenario ${scenario.name} cannot force state "${state}" on endpoint "${endpoint}".`);
  }
  return {
    ...scenario,
    async beforeLaunch(phone) {
      await scenario.beforeLaunch?.(phone);
      await phone.network[interceptMethod](endpoint);
    },
  };
}

/**
 * Returns `scenario`, followed by a copy named `<name>-<state>` for each of `states` and `screenshotOnlyStates`.
 * `loading`, `empty` and `error` intercept `endpoint`; `offline` disconnects after the steps.
 */
function buildStateScenarios({endpoint, states = [], screenshotOnlyStates = [], ...scenario}) {
  const buildState = (state) => {
    const copy = {...scenario, name: `${scenario.name}-${state}`};
    return state === 'offline' ? buildOfflineScenario(copy) : buildInterceptedScenario(copy, state, endpoint);
  };
  return [scenario, ...states.map(buildState), ...markScreenshotOnly(screenshotOnlyStates.map(buildState))];
}

/** Ignores the long timeouts that are set from now on, so that the next snackbar shows in every variant. */
function keepSnackbarVisible(phone) {
  return phone.evaluate((minDurationMs) => {
    const {setTimeout} = window;
    window.setTimeout = (callback, delayMs, ...args) =>
      delayMs >= minDurationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, MIN_SNACKBAR_DURATION_MS);
}

module.exports = {buildStateScenarios, keepSnackbarVisible, markScreenshotOnly};
