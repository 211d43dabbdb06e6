const {openTimeStep} = require('../support/appointments');
const {tapFirstButton} = require('../support/interactions');
const {DEMO_TIME_ZONE, getPracticeInstant} = require('../support/practiceTime');
const {buildStateScenarios} = require('../support/screenStates');

function stubOffer(fields) {
  const offer = {
    id: 'offer',
    startAt: getPracticeInstant(2, '09:30', DEMO_TIME_ZONE),
    optometristName: 'Dr. Erik Lindqvist',
    ...fields,
  };
  const addOffer = ({results: [first, ...others], next}) => ({results: [{...first, offers: [offer]}, ...others], next});
  return ({network}) => network.editResponse('GET /waitlist', addOffer);
}

async function openStaffList(phone) {
  await phone.getByRole('tab', {name: 'Patients'}).click();
  await tapFirstButton(phone, 'Waitlist');
}

module.exports = [
  ...buildStateScenarios({
    name: 'offer',
    role: 'patient',
    beforeLaunch: stubOffer({isOpen: true}),
    screenshotOnlyStates: ['offline'],
  }),
  {name: 'offer-taken', role: 'patient', beforeLaunch: stubOffer({isOpen: false})},
  ...buildStateScenarios({
    name: 'join',
    role: 'patient',
    async steps(phone) {
      await tapFirstButton(phone, /Next visit/);
      await tapFirstButton(phone, /Want an earlier time/);
    },
    form: {endpoint: 'POST /waitlist', submitLabel: 'Join the waitlist'},
    screenshotOnlyStates: ['offline', 'saving', 'saved'],
  }),
  {
    name: 'time-step',
    role: 'patient',
    async steps(phone) {
      await openTimeStep(phone, {serviceName: 'Comprehensive eye exam', optometristName: 'Dr. Amara Okafor'});
      await phone.network.waitUntilIdle();
      await phone.getByRole('button', {name: /No time that suits/}).scrollIntoViewIfNeeded();
    },
  },
  {name: 'leave', role: 'patient', steps: (phone) => tapFirstButton(phone, 'Leave the waitlist')},
  ...buildStateScenarios({
    name: 'staff',
    role: 'admin',
    beforeLaunch: stubOffer({isOpen: true}),
    steps: openStaffList,
    endpoint: 'GET /waitlist',
    states: ['loading', 'empty'],
    screenshotOnlyStates: ['error', 'offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'staff-actions',
    role: 'admin',
    async steps(phone) {
      await openStaffList(phone);
      await tapFirstButton(phone, /Waiting since/);
    },
    screenshotOnlyStates: ['offline'],
  }),
];
