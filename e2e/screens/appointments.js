const {createPractice} = require('../support');
const {openTab, tapButton, tapFirstButton} = require('../support/interactions');
const {
  buildStateScenarios,
  keepSnackbarVisible,
  markScreenshotOnly,
  respondNotFound,
} = require('../support/screenStates');

const LONG_NAMES = {
  serviceName: 'Orthokeratology and myopia management follow-up examination',
  optometristName: 'Dr. Maximiliana Featherstonehaugh-Oyelaran',
};

function editAppointments(changes) {
  return ({network}) =>
    network.editResponse('GET /appointments', ({results, next}) => ({
      results: results.map((appointment) => ({...appointment, ...changes})),
      next,
    }));
}

// A listed appointment opens from its row at once, so only an unlisted one has a loading state.
async function openUnlistedAppointment(phone) {
  await phone.network.editResponse('GET /messages/*-*-*', (message) => ({...message, appointmentId: 'unlisted'}));
  await openTab(phone, /Messages/);
  await tapFirstButton(phone, /Bring sunglasses/);
  await tapButton(phone, 'View appointment');
}

module.exports = [
  ...buildStateScenarios({
    name: 'list',
    role: 'patient',
    endpoint: 'GET /appointments',
    states: ['loading', 'error', 'offline'],
    screenshotOnlyStates: ['long-list'],
  }),
  {name: 'list-empty', createAccount: async () => (await createPractice()).addPatientAccount()},
  {name: 'list-long-names', role: 'patient', beforeLaunch: editAppointments(LONG_NAMES)},
  ...buildStateScenarios({
    name: 'details',
    role: 'patient',
    steps: (phone) => tapButton(phone, /Next visit/),
    states: ['offline'],
    endpoint: 'GET /appointments/*',
    screenshotOnlyStates: ['long-text'],
  }),
  ...markScreenshotOnly([
    {
      name: 'details-loading',
      role: 'patient',
      beforeLaunch: ({network}) => network.hold('GET /appointments/*'),
      steps: openUnlistedAppointment,
    },
    {
      name: 'details-error',
      role: 'patient',
      beforeLaunch: ({network}) => network.fail('GET /appointments/*'),
      steps: openUnlistedAppointment,
    },
  ]),
  {name: 'details-past', role: 'patient', steps: (phone) => tapFirstButton(phone, /Completed/)},
  ...buildStateScenarios({
    name: 'reschedule',
    role: 'patient',
    async steps(phone) {
      await tapButton(phone, 'Reschedule');
      await phone
        .getByRole('radio', {name: /^\d+:\d+/})
        .first()
        .click();
    },
    endpoint: 'GET /appointments/*',
    form: {
      endpoint: 'PATCH /appointments/*',
      submitLabel: 'Move appointment',
      fill: (phone) =>
        phone
          .getByRole('radio', {name: /^\d+:\d+/})
          .last()
          .click(),
    },
    screenshotOnlyStates: ['offline', 'long-text', 'saving', 'saved'],
  }),
  ...markScreenshotOnly([
    {
      name: 'reschedule-loading',
      role: 'patient',
      beforeLaunch: ({network}) => network.hold('GET /slots'),
      steps: (phone) => tapButton(phone, 'Reschedule'),
    },
    {
      name: 'reschedule-error',
      role: 'patient',
      beforeLaunch: (phone) => respondNotFound(phone, 'GET /appointments/*'),
      steps: (phone) => tapButton(phone, 'Reschedule'),
    },
  ]),
  {
    name: 'reschedule-optometrist',
    role: 'patient',
    async steps(phone) {
      await tapButton(phone, 'Reschedule');
      await tapButton(phone, 'Change optometrist');
    },
  },
  {name: 'cancel', role: 'patient', steps: (phone) => tapButton(phone, 'Cancel')},
  {
    name: 'cutoff-passed',
    role: 'patient',
    beforeLaunch: editAppointments({canCancel: false, canReschedule: false}),
    steps: (phone) => tapButton(phone, 'Cancel'),
  },
  {
    name: 'calendar-saved',
    role: 'patient',
    async steps(phone) {
      await keepSnackbarVisible(phone);
      await tapButton(phone, 'Add to calendar');
    },
  },
  {
    name: 'calendar-denied',
    role: 'patient',
    async steps(phone) {
      await phone.device.denyPermissionRequest('calendar');
      await tapButton(phone, 'Add to calendar');
    },
  },
];
