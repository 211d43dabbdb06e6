const {createPractice} = require('../support');
const {addAppointment, getPracticeInstant} = require('../support/appointments');

const pressButton = (phone, name) => phone.getByRole('button', {name}).first().click();
const openTab = (phone) => phone.getByRole('tab', {name: 'Availability'}).click();
const openFromSchedule = (phone) => pressButton(phone, 'Dr. Amara Okafor, availability');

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
  {name: 'tab', role: 'optometrist', steps: openTab},
  {
    name: 'loading',
    role: 'optometrist',
    beforeLaunch: ({network}) => network.hold('GET /optometrists/*/availability'),
    steps: openTab,
  },
  {name: 'affected', createAccount: createAffectedPractice, steps: openFromSchedule},
  {
    name: 'time-off',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await pressButton(phone, 'Conference');
    },
  },
  {
    name: 'saved',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await pressButton(phone, 'Save hours');
    },
  },
  {
    name: 'deactivate',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await phone.getByRole('tab', {name: 'Practice'}).click();
      await pressButton(phone, /^Optometrists/);
      await pressButton(phone, /Dr. Amara Okafor(?!, availability|$)/);
      await phone.getByRole('switch', {name: 'Active'}).click();
      await pressButton(phone, 'Save profile');
      await phone.getByRole('button', {name: 'Reassign all'}).waitFor();
    },
  },
  {
    name: 'review',
    createAccount: createAffectedPractice,
    async steps(phone) {
      await openFromSchedule(phone);
      await pressButton(phone, 'Review');
    },
  },
];
