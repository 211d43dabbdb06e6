const {tapButton} = require('../support/interactions');

function expireCutoff({results, next}) {
  return {results: results.map((appointment) => ({...appointment, canCancel: false, canReschedule: false})), next};
}

module.exports = [
  {name: 'list', role: 'patient'},
  {name: 'list-loading', role: 'patient', beforeLaunch: ({network}) => network.hold('GET /appointments')},
  {name: 'list-empty', role: 'patient', beforeLaunch: ({network}) => network.returnEmptyList('GET /appointments')},
  {name: 'list-offline', role: 'patient', steps: (phone) => phone.network.goOffline()},
  {name: 'details', role: 'patient', steps: (phone) => tapButton(phone, /Next visit/)},
  {
    name: 'reschedule',
    role: 'patient',
    async steps(phone) {
      await tapButton(phone, 'Reschedule');
      await phone
        .getByRole('radio', {name: /^\d+:\d+/})
        .last()
        .click();
    },
  },
  {name: 'cancel', role: 'patient', steps: (phone) => tapButton(phone, 'Cancel')},
  {
    name: 'cutoff-passed',
    role: 'patient',
    beforeLaunch: ({network}) => network.editResponse('GET /appointments', expireCutoff),
    steps: (phone) => tapButton(phone, 'Cancel'),
  },
];
