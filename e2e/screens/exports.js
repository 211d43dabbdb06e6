const {buildStateScenarios} = require('../support/screenStates');

const ENDPOINT = 'GET /exports/latest';
const EXPORT = {
  id: '7b0e6f0c-58a1-4d0b-9d55-0c1c3f6f2a10',
  sizeBytes: 2_440_000,
  createdAt: '2027-01-14T15:20:00Z',
  expiresAt: '2027-01-15T15:20:00Z',
};

async function openExportScreen(phone) {
  await phone.getByRole('tab', {name: 'Practice'}).click();
  await phone.getByRole('button', {name: /Export practice/}).click();
}

function createPracticeScenario(name, beforeLaunch) {
  return {name, role: 'admin', beforeLaunch, steps: openExportScreen};
}

module.exports = [
  ...buildStateScenarios({
    ...createPracticeScenario('practice'),
    form: {endpoint: 'POST /exports', submitLabel: 'Create export'},
    screenshotOnlyStates: ['offline', 'saving'],
  }),
  ...['building', 'ready', 'failed', 'withdrawn'].map((status) =>
    createPracticeScenario(`practice-${status}`, ({network}) =>
      network.respond(ENDPOINT, {export: {...EXPORT, status}}),
    ),
  ),
  createPracticeScenario('practice-loading', ({network}) => network.hold(ENDPOINT)),
  createPracticeScenario('practice-error', ({network}) => network.fail(ENDPOINT)),
  ...buildStateScenarios({
    name: 'own-record',
    role: 'patient',
    async steps(phone) {
      await phone.getByRole('tab', {name: 'Settings'}).click();
      await phone.getByText(/The file is in FHIR/).scrollIntoViewIfNeeded();
    },
    screenshotOnlyStates: ['offline'],
  }),
];
