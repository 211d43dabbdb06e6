import {act, screen} from '@testing-library/react-native';
import {BOOKING_STUBS, buildAppointment, NOW} from '../../../test/bookingFixtures';
import {buildList, buildMe, PATIENT_ID} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, pressRadio, typeText} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp} from '../../../test/render';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import {childSchema} from '../schemas';
import {LEO} from './fixtures';

const LEO_VISIT = buildAppointment({patientId: LEO.patientId, serviceName: 'Children’s exam'});
const NOT_FOUND = new ApiError(404, 'not_found', 'Not found.');
const STUBS = {
  ...BOOKING_STUBS,
  listAppointments: ({query}) =>
    buildList(query.patientId === LEO.patientId && query.period === 'upcoming' ? [LEO_VISIT] : []),
  getNotificationState: {pushes: [], reminders: []},
};

function renderGuardianApp({me, stubs, ...options} = {}) {
  return renderApp({role: 'patient', me: {dependants: [LEO], ...me}, stubs: {...STUBS, ...stubs}, ...options});
}

async function switchToLeo() {
  await pressButton('For myself, change person');
  await pressControl('radio', /Leo Chen/);
}

async function fillChildForm() {
  await pressControl('tab', 'Settings');
  await pressButton('Family');
  await pressButton('Add a child');
  await typeText('Child’s full name', 'Leo Chen');
  await typeText('Date of birth, day', '12');
  await typeText('Date of birth, month', '5');
  await typeText('Date of birth, year', '2018');
}

/** Returns whether Leo's visit shows after a restart without a connection, under a `GET /me` that lists him. */
async function isVisitCached({device, unmount}) {
  await advanceTime(5000);
  unmount();
  await renderGuardianApp({device, stubs: {listAppointments: createNetworkError}});
  await switchToLeo();
  return screen.queryByText(/Children’s exam/) !== null;
}

beforeEach(() => jest.setSystemTime(NOW));

test('a patient without dependants sees no switch', async () => {
  await renderGuardianApp({me: {dependants: []}});
  expect(screen.queryByRole('button', {name: /change person/})).toBeNull();
});

test('a booking is made for the chosen dependant', async () => {
  const {api} = await renderGuardianApp({stubs: {createAppointment: LEO_VISIT}});
  await pressButton('Book an appointment');
  await switchToLeo();
  await pressButton(/^Eye exam/);
  await pressButton(/Dr. Amara Okafor/);
  await pressRadio('10:00 AM');
  await pressButton('Continue');
  await pressButton('Confirm booking');
  expect(api.getRequests('createAppointment')).toMatchObject([{body: {patientId: LEO.patientId}}]);
});

test('a guardian without a record starts on their first dependant', async () => {
  await renderGuardianApp({me: {member: {patientId: null}}});
  expect(screen.getByText(/Children’s exam/)).toBeOnTheScreen();
});

test('a guardian with nobody left is led to Family', async () => {
  await renderGuardianApp({me: {member: {patientId: null}, dependants: []}});
  await pressButton('Open Family');
  expect(screen.getByRole('button', {name: 'Enter an invite code'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add a child'})).toBeNull();
});

test('care that is not shared is explained and not requested', async () => {
  const {api} = await renderGuardianApp();
  await switchToLeo();
  await pressControl('tab', 'My care');
  expect(screen.getByText('Not shared with you')).toBeOnTheScreen();
  expect(api.getRequests('listPlans')).toEqual([]);
});

test('adding a child selects them', async () => {
  const {api} = await renderGuardianApp({me: {dependants: []}, stubs: {addDependant: LEO}});
  await fillChildForm();
  api.stub({getMe: buildMe('patient', {dependants: [LEO]})});
  await pressButton('Add child');
  expect(api.getRequests('addDependant')).toMatchObject([{body: {fullName: 'Leo Chen', dateOfBirth: '2018-05-12'}}]);
  expect(api.getRequests('listAppointments').at(-1).query.patientId).toBe(LEO.patientId);
});

test.each([
  ['207 555 0177', ''],
  ['207 555 0199', '2075550199'],
])('a child’s record stores only a phone that differs from the guardian’s: %s', async (typedPhone, expectedPhone) => {
  const me = {member: {patientId: null, guardianPhone: '2075550177'}};
  const {api} = await renderGuardianApp({me, stubs: {addDependant: LEO}});
  await fillChildForm();
  await typeText('Your phone', typedPhone);

  await pressButton('Add child');

  expect(api.getRequests('addDependant')).toMatchObject([{body: {phone: expectedPhone}}]);
});

test('a dependant’s visits are cached', async () => {
  const app = await renderGuardianApp();
  await switchToLeo();
  expect(await isVisitCached(app)).toBe(true);
});

test('a revoked dependant’s visits leave the screen and the cache', async () => {
  const app = await renderGuardianApp();
  await switchToLeo();
  app.api.stub({getMe: buildMe('patient'), listAppointments: createNetworkError});
  await emitLiveChange(['me']);
  expect(screen.queryByText(/Children’s exam/)).toBeNull();
  expect(await isVisitCached(app)).toBe(false);
});

test('a revocation while the app was closed also clears the cache', async () => {
  const {device, unmount} = await renderGuardianApp();
  await switchToLeo();
  await advanceTime(5000);
  unmount();
  expect(await isVisitCached(await renderGuardianApp({device, me: {dependants: []}}))).toBe(false);
});

test('the end of care access clears the cache', async () => {
  const app = await renderGuardianApp({me: {dependants: [{...LEO, canReadCare: true}]}});
  await switchToLeo();
  app.api.stub({getMe: buildMe('patient', {dependants: [LEO]}), listAppointments: createNetworkError});
  await emitLiveChange(['me']);
  expect(await isVisitCached(app)).toBe(false);
});

test('only a revoked dependant’s notifications and calendar events leave the phone', async () => {
  const buildPush = (patientId) => ({id: patientId, title: 'Appointment booked', body: '', target: {patientId}});
  const reminder = {id: 'reminder', appointmentId: LEO_VISIT.id, patientId: LEO.patientId, fireAt: LEO_VISIT.startAt};
  const {api, device} = await renderGuardianApp({
    stubs: {
      getAppointment: LEO_VISIT,
      getNotificationState: {pushes: [buildPush(PATIENT_ID), buildPush(LEO.patientId)], reminders: [reminder]},
    },
  });
  await switchToLeo();
  await pressButton('Add to calendar');
  expect(device.controls.getState()).toMatchObject({
    scheduledNotifications: [{body: 'Open Fovea to check Leo Chen’s upcoming appointment.'}],
    calendarEvents: [{title: expect.stringContaining('Leo Chen’s appointment')}],
  });

  api.stub({...STUBS, getMe: buildMe('patient'), getAppointment: NOT_FOUND});
  await emitLiveChange(['me']);
  await advanceTime();
  expect(device.controls.getState()).toMatchObject({
    displayedNotifications: [{id: PATIENT_ID}],
    scheduledNotifications: [],
    calendarEvents: [],
  });
});

test('tapping a dependant’s notification opens their message', async () => {
  const {api, device} = await renderGuardianApp();
  act(() => device.controls.tapNotification({id: 'notice', data: {messageId: '1', patientId: LEO.patientId}}));
  await advanceTime();
  expect(api.getRequests('getMessage')).toMatchObject([{query: {patientId: LEO.patientId}}]);
});

test('tapping a dependant’s notification does not change whom a booking in progress is for', async () => {
  const {api, device} = await renderGuardianApp();
  await pressButton('Book an appointment');
  act(() => device.controls.tapNotification({id: 'notice', data: {messageId: '1', patientId: LEO.patientId}}));
  await advanceTime();
  await pressButton('Back');
  expect(api.getRequests('getMessage')).toMatchObject([{query: {patientId: LEO.patientId}}]);
  expect(screen.getByRole('button', {name: 'For myself, change person'})).toBeOnTheScreen();
});

test('the Messages tab counts and points to the unread messages of another person', async () => {
  const getUnreadCount = ({query}) =>
    query.patientId === LEO.patientId ? {unreadCount: 2, otherUnreadCount: 1} : {unreadCount: 1, otherUnreadCount: 2};
  await renderGuardianApp({stubs: {getUnreadCount, listMessages: buildList([])}});
  await pressControl('tab', /Messages.*3/);
  await pressButton('See who');
  expect(screen.getByRole('radio', {name: /Leo Chen/})).toHaveTextContent(/2 unread/);
});

test.each([
  ['revoked', [], 1],
  ['merged', [{...LEO, patientId: '00000000-0000-4000-8000-0000000000f3'}], 0],
])('a %s dependant is announced as removed only if they are gone', async (_, dependants, expectedCount) => {
  const {api} = await renderGuardianApp();
  api.stub({getMe: buildMe('patient', {dependants})});
  await emitLiveChange(['me']);
  expect(screen.queryAllByText('Leo Chen is no longer on your account')).toHaveLength(expectedCount);
});

test('the child form has the limits of NewDependantRequest', () => {
  expectFormLimitsToMatchApi(childSchema, 'NewDependantRequest');
});
