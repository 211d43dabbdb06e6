const {createPractice} = require('../support');
const {tapButton, tapFirstButton} = require('../support/interactions');
const {buildStateScenarios, keepSnackbarVisible} = require('../support/screenStates');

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

module.exports = [
  ...buildStateScenarios({
    name: 'list',
    role: 'patient',
    endpoint: 'GET /appointments',
    states: ['loading', 'error', 'offline'],
  }),
  {name: 'list-empty', createAccount: async () => (await createPractice()).addPatientAccount()},
  {name: 'list-long-names', role: 'patient', beforeLaunch: editAppointments(LONG_NAMES)},
  ...buildStateScenarios({
    name: 'details',
    role: 'patient',
    steps: (phone) => tapButton(phone, /Next visit/),
    states: ['offline'],
  }),
  {name: 'details-past', role: 'patient', steps: (phone) => tapFirstButton(phone, /Completed/)},
  {
    name: 'reschedule',
    role: 'patient',
    async steps(phone) {
      await tapButton(phone, 'Reschedule');
      await phone
        .getByRole('radio', {name: /^\d+:\d+/})
        .first()
        .click();
    },
  },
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
