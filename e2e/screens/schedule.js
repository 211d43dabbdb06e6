const {createPractice} = require('../support');
const {addAppointment} = require('../support/appointments');
const {tapButton, tapFirstButton, tapRadio} = require('../support/interactions');
const {DEMO_TIME_ZONE, getPracticeInstant} = require('../support/practiceTime');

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

async function openSheetAction(phone, name) {
  await tapFirstButton(phone, /, Booked$/);
  await phone.getByRole('button', {name, exact: true}).click();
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
  {name: 'sheet', role: 'admin', beforeLaunch: stubBookedVisits, steps: (phone) => tapFirstButton(phone, /, Booked$/)},
  {
    name: 'sheet-checked-in',
    role: 'optometrist',
    beforeLaunch: editVisits({status: 'checked_in', nextStatuses: ['completed']}),
    steps: (phone) => tapFirstButton(phone, /, Checked in$/),
  },
  {
    name: 'reassign',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    steps: (phone) => openSheetAction(phone, 'Reassign'),
  },
  {
    name: 'cancel-question',
    role: 'admin',
    beforeLaunch: stubBookedVisits,
    steps: (phone) => openSheetAction(phone, 'Cancel appointment'),
  },
  {name: 'move', role: 'admin', beforeLaunch: stubBookedVisits, steps: (phone) => openSheetAction(phone, 'Move')},
  {name: 'booking-patient', role: 'admin', steps: (phone) => tapButton(phone, 'Book a visit')},
  {
    name: 'booking-empty',
    role: 'admin',
    beforeLaunch: ({network}) => network.returnEmptyList('GET /services'),
    steps: (phone) => tapButton(phone, 'Book a visit'),
  },
  {name: 'booking-service', role: 'admin', steps: (phone) => choosePatient(phone, 'Book a visit')},
  {name: 'booking-open-times', role: 'admin', steps: (phone) => chooseService(phone, 'Book a visit')},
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
];
