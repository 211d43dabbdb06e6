const {createPractice} = require('../support');
const {addAppointment} = require('../support/appointments');
const {expectHeading, openTab, tapFirstButton} = require('../support/interactions');
const {getPracticeInstant} = require('../support/practiceTime');
const {buildStateScenarios} = require('../support/screenStates');

const openAvailabilityTab = (phone) => openTab(phone, 'Availability');
const openFromSchedule = (phone) => tapFirstButton(phone, 'Dr. Amara Okafor, availability');

/** Returns the admin of a practice in which two visits fall in Dr. Okafor's time off. */
async function createAffectedPractice() {
  const practice = await createPractice();
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  for (const [fullName, clockTime] of [
    ['Tomás Herrera', '10:00'],
    ['Grace Whitfield', '11:15'],
  ]) {
    const {id: patientId} = await practice.addPatient({fullName});
    await addAppointment(practice, {patientId, service, optometrist, startAt: getPracticeInstant(3, clockTime)});
  }
  await practice.admin.api.post(`/optometrists/${optometrist.id}/time-off`, {
    startAt: getPracticeInstant(3, '10:00'),
    endAt: getPracticeInstant(3, '13:00'),
    note: 'Conference',
  });
  return practice.admin;
}

module.exports = [
  ...buildStateScenarios({
    name: 'tab',
    role: 'optometrist',
    steps: openAvailabilityTab,
    endpoint: 'GET /optometrists/*/availability',
    states: ['loading', 'error', 'offline'],
  }),
  {name: 'affected', createAccount: createAffectedPractice, steps: openFromSchedule},
  {
    name: 'time-off',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await tapFirstButton(phone, 'Conference');
    },
  },
  {
    name: 'time-off-add',
    role: 'optometrist',
    async steps(phone) {
      await openAvailabilityTab(phone);
      await tapFirstButton(phone, 'Add time off');
    },
  },
  {
    name: 'saved',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await tapFirstButton(phone, 'Save hours');
    },
  },
  ...buildStateScenarios({
    name: 'deactivate',
    endpoint: 'GET /optometrists/*/upcoming-appointments',
    states: ['empty'],
    createAccount: createAffectedPractice,
    async steps(phone) {
      await phone.getByRole('tab', {name: 'Practice'}).click();
      await tapFirstButton(phone, /^Optometrists/);
      await tapFirstButton(phone, /Dr. Amara Okafor(?!, availability|$)/);
      await phone.getByRole('switch', {name: 'Active'}).click();
      await tapFirstButton(phone, 'Save profile');
      await expectHeading(phone, 'Deactivate optometrist');
    },
  }),
  ...buildStateScenarios({
    name: 'review',
    endpoint: 'GET /optometrists/*/affected-appointments',
    states: ['empty'],
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await tapFirstButton(phone, 'Review');
    },
  }),
];
