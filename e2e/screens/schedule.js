const {createPractice} = require('../support');
const {addAppointment} = require('../support/appointments');
const {fillField, tapButton, tapFirstButton, tapRadio} = require('../support/interactions');
const {DEMO_TIME_ZONE, getPracticeInstant} = require('../support/practiceTime');
const {waitUntilRendered} = require('../support/scenarios');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

const OUTSIDE_HOURS_ERROR = {code: 'outside_hours', message: 'That time is outside the optometrist’s working hours.'};
const STATUSES = ['completed', 'no_show', 'checked_in', 'booked', 'booked', 'cancelled'];
const PATIENT_NAMES = ['Tomás Herrera', 'Maria de los Ángeles Featherstonehaugh-Wolfeschlegel', 'Zoë O’Neill'];

function buildVisit(optometristId, index, {startAt, minuteCount = 10, ...fields}) {
  return {
    id: `${optometristId}-${index}`,
    optometristId,
    optometristName: 'Dr. Erik Lindqvist',
    patientName: PATIENT_NAMES[index % PATIENT_NAMES.length],
    serviceName: 'Dry eye follow-up',
    startAt: new Date(startAt).toISOString(),
    endAt: new Date(startAt + minuteCount * 60000).toISOString(),
    status: 'booked',
    nextStatuses: [],
    ...fields,
  };
}

/** Ten optometrists with back-to-back ten-minute visits. */
async function stubBusyDay({network}) {
  const [startAt, endAt] = ['09:00', '17:00'].map((clockTime) => getPracticeInstant(0, clockTime, DEMO_TIME_ZONE));
  const columns = Array.from({length: 10}, (_, index) => ({
    optometristId: String(index),
    optometristName: index % 2 ? 'Dr. Alexandria Papadopoulos-Whitfield' : `Dr. Li Wei ${index + 1}`,
    active: true,
    working: [{startAt, endAt}],
    timeOff: [],
  }));
  const results = columns.flatMap(({optometristId}) =>
    Array.from({length: 48}, (_, index) =>
      buildVisit(optometristId, index, {
        startAt: Date.parse(startAt) + index * 10 * 60000,
        status: STATUSES[(index + Number(optometristId)) % STATUSES.length],
      }),
    ),
  );
  await network.respond('GET /schedule', {columns});
  await network.respond('GET /appointments', {results, next: null});
}

/** Returns an optometrist with a lunch break and time off. */
async function createOptometristWithBreak() {
  const practice = await createPractice();
  const service = await practice.addService();
  const weeklyHours = [0, 1, 2, 3, 4, 5, 6].flatMap((weekday) => [
    {weekday, start: '09:00', end: '12:30'},
    {weekday, start: '13:00', end: '17:00'},
  ]);
  const optometrist = await practice.addOptometrist({weeklyHours});
  const {id: patientId} = await practice.addPatient();
  await addAppointment(practice, {patientId, service, optometrist, startAt: getPracticeInstant(0, '12:00')});
  const timeOff = {startAt: getPracticeInstant(0, '13:15'), endAt: getPracticeInstant(0, '14:15'), note: 'Training'};
  await practice.admin.api.post(`/optometrists/${optometrist.id}/time-off`, timeOff);
  return practice.addOptometristAccount(optometrist);
}

/** The demo's statuses depend on the time of day, so this sets them. */
function editVisits(fields) {
  return ({network}) =>
    network.editResponse('GET /appointments', (page) => ({
      ...page,
      results: page.results.map((visit) => ({...visit, canReschedule: true, ...fields})),
    }));
}

const stubBookedVisits = editVisits({
  status: 'booked',
  nextStatuses: ['checked_in', 'no_show', 'cancelled'],
  reason: 'Drops help, but evenings are still sore.',
  noticeStatus: 'unread',
});

const stubCheckedInVisits = editVisits({status: 'checked_in', nextStatuses: ['completed']});

async function openSheetAction(phone, name, visitName = /, Booked$/) {
  await tapFirstButton(phone, visitName);
  await tapButton(phone, name);
}

async function choosePatient(phone, startButtonName) {
  await tapFirstButton(phone, startButtonName);
  await phone.getByLabel('Search patients').fill('maya');
  await tapFirstButton(phone, /^Maya Chen Mar/);
}

async function chooseService(phone, startButtonName) {
  await choosePatient(phone, startButtonName);
  await phone.getByRole('radio', {name: 'Comprehensive eye exam'}).click();
}

async function fillBooking(phone) {
  await tapRadio(phone, 'Set time');
  await fillField(phone, /^Reason for the visit/, 'Blurry at night');
}

/** Returns a scenario that saves a booking at a set time, which the server rejects with `error`. */
function buildRejectedBookingScenario(name, error) {
  return {
    name,
    role: 'admin',
    beforeLaunch: ({network}) => network.respond('POST /appointments', error, 409),
    async steps(phone) {
      await chooseService(phone, 'Book a visit');
      await fillBooking(phone);
      await tapButton(phone, 'Book visit');
    },
  };
}

module.exports = [
  {name: 'day', role: 'admin'},
  {name: 'own-day', createAccount: createOptometristWithBreak},
  {
    name: 'busy-day',
    role: 'admin',
    beforeLaunch: stubBusyDay,
    async steps(phone) {
      await phone.mouse.move(200, 400);
      await phone.mouse.wheel(700, 0);
    },
  },
  {name: 'loading', role: 'admin', beforeLaunch: ({network}) => network.hold('GET /schedule')},
  {name: 'error', role: 'admin', beforeLaunch: ({network}) => network.fail('GET /schedule')},
  {name: 'offline', role: 'admin', steps: (phone) => phone.network.goOffline()},
  {name: 'first-run', createAccount: async () => (await createPractice()).admin},
  {name: 'date-picker', role: 'admin', steps: (phone) => tapButton(phone, 'Go to a date')},
  {
    name: 'cancelled-visits',
    role: 'optometrist',
    beforeLaunch: editVisits({status: 'cancelled', canConfirm: false, nextStatuses: []}),
    steps: (phone) => tapButton(phone, /^\d+ cancelled visit/),
  },
  ...buildStateScenarios({
    name: 'sheet',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    steps: (phone) => tapFirstButton(phone, /, Booked$/),
    screenshotOnlyStates: ['offline'],
  }),
  {
    name: 'sheet-checked-in',
    role: 'optometrist',
    beforeLaunch: stubCheckedInVisits,
    steps: (phone) => tapFirstButton(phone, /, Checked in$/),
  },
  ...buildStateScenarios({
    name: 'reassign',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    steps: (phone) => openSheetAction(phone, 'Reassign'),
    endpoint: 'GET /appointments/*/candidates',
    screenshotOnlyStates: ['loading', 'empty', 'error', 'offline', 'long-text'],
  }),
  {
    name: 'cancel-question',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    steps: (phone) => openSheetAction(phone, 'Cancel appointment'),
  },
  ...buildStateScenarios({
    name: 'move',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    async steps(phone) {
      await openSheetAction(phone, 'Move');
      await phone.network.waitUntilIdle();
      await waitUntilRendered(phone);
    },
    endpoint: 'GET /appointments/*',
    form: {endpoint: 'PATCH /appointments/*', submitLabel: 'Move visit', fill: (phone) => tapRadio(phone, 'Set time')},
    screenshotOnlyStates: ['loading', 'error', 'offline', 'saving', 'long-text'],
  }),
  ...buildStateScenarios({
    name: 'booking-patient',
    role: 'admin',
    steps: (phone) => tapButton(phone, 'Book a visit'),
    screenshotOnlyStates: ['offline'],
  }),
  {
    name: 'booking-empty',
    role: 'admin',
    beforeLaunch: ({network}) => network.returnEmptyList('GET /services'),
    steps: (phone) => tapButton(phone, 'Book a visit'),
  },
  ...buildStateScenarios({
    name: 'booking-service',
    role: 'admin',
    steps: (phone) => choosePatient(phone, 'Book a visit'),
    endpoint: 'GET /services',
    form: {
      submitLabel: 'Book visit',
      async fillInvalid(phone) {
        await tapButton(phone, 'Close');
        await tapRadio(phone, 'Set time');
      },
    },
    screenshotOnlyStates: ['loading', 'error', 'invalid'],
  }),
  ...buildStateScenarios({
    name: 'booking-open-times',
    role: 'admin',
    steps: (phone) => chooseService(phone, 'Book a visit'),
    form: {endpoint: 'POST /appointments', submitLabel: 'Book visit', fill: fillBooking},
    screenshotOnlyStates: ['offline', 'saving', 'unsaved'],
  }),
  {
    name: 'booking-exact-time',
    role: 'admin',
    async steps(phone) {
      await chooseService(phone, 'Book a visit');
      await tapRadio(phone, 'Set time');
    },
  },
  {
    name: 'booking-walk-in',
    role: 'admin',
    async steps(phone) {
      await chooseService(phone, 'Book a visit');
      await tapRadio(phone, 'Now');
    },
  },
  ...markScreenshotOnly([
    buildRejectedBookingScenario('booking-outside-hours', OUTSIDE_HOURS_ERROR),
    buildRejectedBookingScenario('booking-overlap', {code: 'slot_taken', message: 'That time was just taken.'}),
    {
      name: 'inactive-profile',
      role: 'optometrist',
      beforeLaunch: ({network}) => network.respond('GET /schedule', {columns: []}),
    },
    {
      name: 'no-show-question',
      role: 'admin',
      beforeLaunch: stubBookedVisits,
      steps: (phone) => openSheetAction(phone, 'No-show'),
    },
    {
      name: 'complete-question',
      role: 'admin',
      beforeLaunch: stubCheckedInVisits,
      steps: (phone) => openSheetAction(phone, 'Complete', /, Checked in$/),
    },
    // Opened from the record, the exam form has its data cached.
    ...Object.entries({loading: 'hold', error: 'fail'}).map(([state, interceptMethod]) => ({
      name: `exam-form-${state}`,
      role: 'admin',
      async beforeLaunch(phone) {
        await stubCheckedInVisits(phone);
        await phone.network.returnEmptyList('GET /exams');
        await phone.network[interceptMethod]('GET /patients/*/record');
      },
      steps: (phone) => openSheetAction(phone, 'New exam', /, Checked in$/),
    })),
  ]),
];
