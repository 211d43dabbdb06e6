import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, pressControl} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import {MoveAppointmentScreen} from '../MoveAppointmentScreen';
import {StaffBookingScreen} from '../StaffBookingScreen';
import {buildVisit, getInstant, NOW, OKAFOR, PATIENT, PRACTICE_STUBS, SERVICE, TODAY} from './fixtures';

const MINUTE_MS = 60 * 1000;
const SLOT = {startAt: getInstant('14:00'), endAt: getInstant('14:30')};
const TAPPED_TIME = {optometristId: OKAFOR.id, startAt: getInstant('11:00')};
const OUTSIDE_HOURS = new ApiError(409, 'outside_hours', 'That time is outside the working hours.');

const STUBS = {
  ...PRACTICE_STUBS,
  listPatients: buildList([PATIENT]),
  getPatient: PATIENT,
  listSlotDays: {dates: [TODAY]},
  listSlots: {date: TODAY, slots: [SLOT]},
  getAppointment: buildVisit(),
  createAppointment: buildVisit(),
  updateAppointment: buildVisit(),
};

async function renderBooking(params, stubs) {
  const app = await renderScreen(StaffBookingScreen, {role: 'admin', params, stubs: {...STUBS, ...stubs}});
  await advanceTime();
  await advanceTime();
  return app;
}

const getBodies = (api, operationId) => api.getRequests(operationId).map(({body}) => body);

beforeEach(() => jest.setSystemTime(NOW));

test('books a tapped time with the patient and one more tap', async () => {
  const {api, navigation} = await renderBooking(TAPPED_TIME);

  await pressButton(/Maya Chen/);
  await pressButton('Book visit');

  expect(getBodies(api, 'createAppointment')).toMatchObject([
    {...TAPPED_TIME, patientId: PATIENT.id, serviceId: SERVICE.id},
  ]);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('asks for the service first when there are several', async () => {
  const listServices = buildList([SERVICE, {...SERVICE, id: 'service-2', name: 'Lens fitting'}]);

  await renderBooking({patientId: PATIENT.id}, {listServices});

  expect(screen.getByRole('radio', {name: /Lens fitting/})).toBeOnTheScreen();
});

test('books an open slot with any optometrist', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id});

  await pressControl('radio', '2:00 PM');
  await pressButton('Book visit');

  expect(getBodies(api, 'createAppointment')).toMatchObject([{startAt: SLOT.startAt, optometristId: null}]);
});

test('books a walk-in at the current five minutes and checks them in', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id});

  await pressControl('radio', 'Now');
  await pressButton('Book and check in');

  expect(getBodies(api, 'createAppointment')).toMatchObject([{startAt: getInstant('10:10')}]);
  expect(getBodies(api, 'updateAppointment')).toEqual([{status: 'checked_in'}]);
});

test('books a walk-in at the time of the save, not of the tap on Now', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id});
  await pressControl('radio', 'Now');
  await advanceTime(4 * MINUTE_MS);

  await pressButton('Book and check in');

  expect(getBodies(api, 'createAppointment')).toMatchObject([{startAt: getInstant('10:15')}]);
});

test('repeats the time of a walk-in after a timeout', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id}, {createAppointment: createTimeoutError});
  await pressControl('radio', 'Now');
  await pressButton('Book and check in');
  api.stub({createAppointment: buildVisit()});
  await advanceTime(4 * MINUTE_MS);

  await pressButton('Book and check in');

  const [firstBody, secondBody] = getBodies(api, 'createAppointment');
  expect(secondBody).toEqual(firstBody);
});

test.each([
  ['Book anyway', [undefined, true]],
  ['Go back', [undefined]],
])('outside hours, "%s" sends allowOutsideHours=%j', async (answer, expectedValues) => {
  const createAppointment = ({body}) => (body.allowOutsideHours ? buildVisit() : OUTSIDE_HOURS);
  const {api} = await renderBooking({patientId: PATIENT.id, ...TAPPED_TIME}, {createAppointment});

  await pressButton('Book visit');
  await pressButton(answer);

  expect(getBodies(api, 'createAppointment').map((body) => body.allowOutsideHours)).toEqual(expectedValues);
});

test('explains an overlap at an exact time', async () => {
  const createAppointment = new ApiError(409, 'slot_taken', 'That time was just taken');
  await renderBooking({patientId: PATIENT.id, ...TAPPED_TIME}, {createAppointment});

  await pressButton('Book visit');

  expect(screen.getByText(/overlaps another visit/)).toBeOnTheScreen();
});

test('repeats the same request after a timeout', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id, ...TAPPED_TIME}, {createAppointment: createTimeoutError});
  await pressButton('Book visit');
  api.stub({createAppointment: buildVisit()});
  await advanceTime(10000);

  await pressButton('Book visit');

  const [firstBody, secondBody] = getBodies(api, 'createAppointment');
  expect(secondBody).toEqual(firstBody);
});

test('a slot that its own timed-out booking fills can be retried, and is not reported as taken', async () => {
  const {api} = await renderBooking({patientId: PATIENT.id}, {createAppointment: createTimeoutError});
  await pressControl('radio', '2:00 PM');
  api.stub({listSlots: {slots: []}});
  await pressButton('Book visit');
  api.stub({createAppointment: buildVisit()});
  await advanceTime(10000);
  expect(screen.queryByText('That time was just taken')).toBeNull();

  await pressButton('Book visit');

  const [firstBody, secondBody] = getBodies(api, 'createAppointment');
  expect(secondBody).toEqual(firstBody);
});

test('reports a slot that the server refuses as taken', async () => {
  const createAppointment = new ApiError(409, 'slot_taken', 'That time was just taken');
  await renderBooking({patientId: PATIENT.id}, {createAppointment});
  await pressControl('radio', '2:00 PM');

  await pressButton('Book visit');

  expect(screen.getByText('That time was just taken')).toBeOnTheScreen();
});

test('the slots of a move load alongside the appointment, and are not requested twice', async () => {
  const params = {appointmentId: 'visit-1', appointment: buildVisit()};
  let resolveAppointment;
  const getAppointment = () => new Promise((resolve) => (resolveAppointment = resolve));
  const {api} = await renderScreen(MoveAppointmentScreen, {role: 'admin', params, stubs: {...STUBS, getAppointment}});
  await advanceTime();
  api.stub({listSlots: () => new Promise(() => {})});

  resolveAppointment(buildVisit());
  await advanceTime();

  expect(screen.getByRole('radio', {name: '2:00 PM'})).toBeOnTheScreen();
});

test('moves a visit to a slot that is searched without the visit itself', async () => {
  const params = {appointmentId: 'visit-1'};
  const {api} = await renderScreen(MoveAppointmentScreen, {role: 'admin', params, stubs: STUBS});
  await advanceTime();
  await advanceTime();

  await pressControl('radio', '2:00 PM');
  await pressButton('Move visit');

  expect(api.getRequests('listSlots')[0].query).toMatchObject({excludeAppointmentId: 'visit-1'});
  expect(getBodies(api, 'updateAppointment')).toEqual([{startAt: SLOT.startAt, optometristId: OKAFOR.id}]);
});
