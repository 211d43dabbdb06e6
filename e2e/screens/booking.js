const {openTimeStep} = require('../support/appointments');
const {fillField, openTab, tapButton, tapFirstButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const VISIT = {serviceName: 'Comprehensive eye exam', optometristName: 'Dr. Amara Okafor'};

function removeFollowUpVisits({results, next}) {
  return {results: results.map((plan) => ({...plan, followUp: {visit: null, bookingOpensOn: null}})), next};
}

async function selectSlot(phone) {
  await openTimeStep(phone, VISIT);
  await phone.network.waitUntilIdle();
  await tapFirstButton(phone, 'Next week');
  await phone.getByRole('radio', {name: /^Thursday.*has openings/}).click();
  await phone
    .getByRole('radio', {name: /^\d+:\d+/})
    .first()
    .click();
}

async function openConfirmStep(phone) {
  await selectSlot(phone);
  await tapFirstButton(phone, 'Continue');
}

async function confirmBooking(phone) {
  await openConfirmStep(phone);
  await tapFirstButton(phone, 'Confirm booking');
}

module.exports = [
  ...buildStateScenarios({
    name: 'service',
    role: 'patient',
    steps: (phone) => tapFirstButton(phone, 'Book an appointment'),
    endpoint: 'GET /services',
    states: ['loading', 'empty'],
    screenshotOnlyStates: ['error', 'offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'optometrist',
    endpoint: 'GET /optometrists',
    states: ['empty'],
    role: 'patient',
    async steps(phone) {
      await tapFirstButton(phone, 'Book an appointment');
      await tapFirstButton(phone, VISIT.serviceName);
    },
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-text'],
  }),
  ...buildStateScenarios({name: 'time', role: 'patient', steps: selectSlot, states: ['offline']}),
  {
    name: 'time-error',
    role: 'patient',
    beforeLaunch: ({network}) => network.fail('GET /slots'),
    steps: (phone) => openTimeStep(phone, VISIT),
  },
  {
    name: 'time-loading',
    role: 'patient',
    beforeLaunch: ({network}) => network.hold('GET /slots'),
    steps: (phone) => openTimeStep(phone, VISIT),
  },
  {
    name: 'time-empty-month',
    role: 'patient',
    beforeLaunch: ({network}) => network.editResponse('GET /slots', (body) => ({...body, slots: []})),
    async steps(phone) {
      await openTimeStep(phone, VISIT);
      await tapFirstButton(phone, /^\w+ \d{4}/);
    },
  },
  {
    name: 'not-open-yet',
    role: 'patient',
    async beforeLaunch({network}) {
      await network.editResponse('GET /plans', removeFollowUpVisits);
      await network.respond('GET /slots/next', {openings: [], bookingOpensOn: '2027-02-01'});
    },
    async steps(phone) {
      await openTab(phone, 'My care');
      await tapFirstButton(phone, 'Book follow-up');
      await tapFirstButton(phone, VISIT.serviceName);
    },
  },
  ...buildStateScenarios({
    name: 'confirm',
    role: 'patient',
    steps: openConfirmStep,
    endpoint: 'GET /(services|optometrists)',
    form: {
      endpoint: 'POST /appointments',
      submitLabel: 'Confirm booking',
      fillInvalid: (phone) => fillField(phone, /^Reason/, 'My eyes feel dry. '.repeat(30)),
    },
    screenshotOnlyStates: ['offline', 'invalid', 'long-text', 'saved'],
  }),
  {
    name: 'confirm-unsaved',
    role: 'patient',
    isScreenshotOnly: true,
    async steps(phone) {
      await openConfirmStep(phone);
      await fillField(phone, /^Reason/, 'My eyes feel dry.');
      for (const stepNumber of [4, 3, 2, 1]) {
        await phone.getByText(`${stepNumber} of 4`).waitFor();
        await tapButton(phone, 'Back');
      }
      await phone.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'confirm-saving',
    role: 'patient',
    beforeLaunch: ({network}) => network.hold('POST /appointments'),
    steps: confirmBooking,
  },
  {
    name: 'confirm-error',
    role: 'patient',
    beforeLaunch: ({network}) => network.fail('POST /appointments'),
    steps: confirmBooking,
  },
  {
    name: 'slot-taken',
    role: 'patient',
    beforeLaunch: ({network}) =>
      network.respond('POST /appointments', {code: 'slot_taken', message: 'That time was just taken'}, 409),
    steps: confirmBooking,
  },
];
