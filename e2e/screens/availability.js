const {createPractice} = require('../support');
const {addAppointment} = require('../support/appointments');
const {
  expectHeading,
  fillField,
  openTab,
  tapButton,
  tapFirstButton,
  tapLastButton,
  tapRadio,
} = require('../support/interactions');
const {getPracticeInstant} = require('../support/practiceTime');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

const openAvailabilityTab = (phone) => openTab(phone, 'Availability');
const openFromSchedule = (phone) => tapFirstButton(phone, 'Dr. Amara Okafor, availability');

/** Returns the admin of a practice in which two visits fall in Dr. Okafor's time off. */
async function createAffectedPractice({hasColleague = false} = {}) {
  const practice = await createPractice();
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  if (hasColleague) {
    await practice.addOptometrist({displayName: 'Dr. Erik Lindqvist'});
  }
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

async function createAdminWithLongTimeOffList() {
  const practice = await createPractice();
  const {id} = await practice.addOptometrist();
  for (let week = 1; week <= 12; week += 1) {
    await practice.admin.api.post(`/optometrists/${id}/time-off`, {
      startAt: getPracticeInstant(week * 7, '13:00'),
      endAt: getPracticeInstant(week * 7, '17:00'),
      note: 'Teaching clinic',
    });
  }
  return practice.admin;
}

/** Returns steps that open Availability from the schedule and tap the buttons with `names` in turn. */
function openFromAvailability(...names) {
  return async (phone) => {
    await openFromSchedule(phone);
    for (const name of names) {
      await tapFirstButton(phone, name);
    }
  };
}

async function openDeactivation(phone) {
  await openTab(phone, 'Practice');
  await tapFirstButton(phone, /^Optometrists/);
  await tapFirstButton(phone, /Dr. Amara Okafor(?!, availability|$)/);
  await phone.getByRole('switch', {name: 'Active'}).click();
  await tapFirstButton(phone, 'Save profile');
  await expectHeading(phone, 'Deactivate optometrist');
}

const toggleSunday = (phone) => phone.getByRole('switch', {name: 'Sunday'}).click();
const fillNote = (phone) => fillField(phone, /^Note/, 'Dry eye workshop');

async function setStartAfterEnd(phone) {
  await tapLastButton(phone, /^From/);
  await tapRadio(phone, 'PM');
  await tapLastButton(phone, /^Set /);
}

module.exports = [
  ...buildStateScenarios({
    name: 'tab',
    role: 'optometrist',
    steps: openAvailabilityTab,
    endpoint: 'GET /optometrists/*/availability',
    states: ['loading', 'error', 'offline'],
  }),
  ...buildStateScenarios({
    name: 'affected',
    createAccount: createAffectedPractice,
    steps: openFromSchedule,
    form: {endpoint: 'PUT /optometrists/*/hours', submitLabel: 'Save hours', fill: toggleSunday},
    screenshotOnlyStates: ['saving', 'unsaved'],
  }),
  ...buildStateScenarios({
    name: 'time-off',
    createAccount: createAffectedPractice,
    steps: openFromAvailability('Conference'),
    form: {
      endpoint: 'PATCH /optometrists/*/time-off/*',
      submitLabel: 'Save time off',
      fill: fillNote,
      fillInvalid: setStartAfterEnd,
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving'],
  }),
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
    steps: openFromAvailability('Save hours'),
  },
  ...buildStateScenarios({
    name: 'deactivate',
    endpoint: 'GET /optometrists/*/upcoming-appointments',
    states: ['empty'],
    screenshotOnlyStates: ['loading', 'error', 'offline'],
    createAccount: createAffectedPractice,
    steps: openDeactivation,
  }),
  ...buildStateScenarios({
    name: 'review',
    endpoint: 'GET /optometrists/*/affected-appointments',
    states: ['empty'],
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
    createAccount: createAffectedPractice,
    steps: openFromAvailability('Review'),
  }),
  {name: 'time-off-all', createAccount: createAdminWithLongTimeOffList, steps: openFromAvailability('Show all')},
  ...markScreenshotOnly([
    {
      name: 'day-hours-invalid',
      createAccount: createAffectedPractice,
      async steps(phone) {
        await openFromAvailability('Edit Monday')(phone);
        await setStartAfterEnd(phone);
      },
    },
    {
      name: 'time-off-unsaved',
      createAccount: createAffectedPractice,
      async steps(phone) {
        await openFromAvailability('Conference')(phone);
        await fillNote(phone);
        await tapLastButton(phone, /^Close$/);
      },
    },
    {
      name: 'time-off-removal',
      createAccount: createAffectedPractice,
      steps: openFromAvailability('Conference', 'Remove time off'),
    },
    {
      name: 'reassign-question',
      createAccount: () => createAffectedPractice({hasColleague: true}),
      async steps(phone) {
        await openDeactivation(phone);
        await tapButton(phone, 'Reassign all');
      },
    },
  ]),
];
