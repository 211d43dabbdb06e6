const {tapFirstButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const markReminded = (appointment) => ({...appointment, status: 'booked', canConfirm: true, confirmedAt: null});
const markCancelled = (appointment) => ({...appointment, status: 'cancelled', canConfirm: false});

function editVisit(visit, index) {
  if (index === 1) {
    return markCancelled(visit);
  }
  return index % 4 === 0 ? markReminded(visit) : visit;
}

/** The demo's visits can be confirmed only at some hours of the day. */
function stubReminders({network}) {
  return network.editResponse('GET /appointments', ({results, next}) => ({
    results: results.map(editVisit),
    next,
  }));
}

module.exports = [
  {
    name: 'next-visit',
    role: 'patient',
    beforeLaunch: ({network}) =>
      network.editResponse('GET /appointments', ({results, next}) => ({
        results: results.map((visit) => ({...visit, canConfirm: visit.status === 'booked'})),
        next,
      })),
  },
  ...buildStateScenarios({
    name: 'details',
    role: 'patient',
    beforeLaunch: ({network}) => network.editResponse('GET /appointments/*', markReminded),
    steps: (phone) => tapFirstButton(phone, /Next visit/),
    screenshotOnlyStates: ['offline'],
  }),
  {name: 'schedule', role: 'admin', beforeLaunch: stubReminders},
  ...buildStateScenarios({
    name: 'call-list',
    role: 'admin',
    beforeLaunch: stubReminders,
    steps: (phone) => tapFirstButton(phone, /^\d+ not confirmed/),
    screenshotOnlyStates: ['offline'],
  }),
  {
    name: 'visit',
    role: 'admin',
    beforeLaunch: stubReminders,
    steps: (phone) => tapFirstButton(phone, /, Not confirmed, Booked$/),
  },
];
