import {screen} from '@testing-library/react-native';
import {BOOKING_STUBS, buildAppointment, buildAppointmentStubs, NOW} from '../../../test/bookingFixtures';
import {pressButton} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import * as appointmentRoutes from '../routes';

const APPOINTMENT = buildAppointment({serviceName: 'Glaucoma check', reason: 'Pressure behind the eye'});
const MOVED = buildAppointment({startAt: '2027-01-20T19:00:00Z', revision: 1});

function renderAppointment(appointment, options) {
  const stubs = {...BOOKING_STUBS, ...buildAppointmentStubs([appointment])};
  return renderApp({role: 'patient', features: [appointmentRoutes], stubs, ...options});
}

async function renderWithEvent() {
  const result = await renderAppointment(APPOINTMENT);
  await pressButton('Add to calendar');
  return result;
}

async function changeOnServer(api, stubs) {
  api.stub(stubs);
  await emitLiveChange(['appointments']);
  await advanceTime(2000);
}

const getEvents = (device) => device.controls.getState().calendarEvents;

beforeEach(() => jest.setSystemTime(NOW));

test('the event has the time and the practice, and no clinical detail', async () => {
  const {device} = await renderWithEvent();

  expect(getEvents(device)).toMatchObject([{title: 'Appointment at Harbor Eye Care', startAt: APPOINTMENT.startAt}]);
  expect(JSON.stringify(getEvents(device))).not.toMatch(/Glaucoma|Pressure/);
});

test('a second tap adds no duplicate', async () => {
  const {device} = await renderWithEvent();

  await pressButton('In your calendar');

  expect(getEvents(device)).toHaveLength(1);
});

test('the event follows a move made by staff', async () => {
  const {api, device} = await renderWithEvent();

  await changeOnServer(api, buildAppointmentStubs([MOVED]));

  expect(getEvents(device)).toMatchObject([{startAt: MOVED.startAt, endAt: MOVED.endAt}]);
});

test('the event follows a move made while the app was closed', async () => {
  const {device, unmount} = await renderWithEvent();
  unmount();

  await renderAppointment(MOVED, {device});
  await advanceTime(1000);

  expect(getEvents(device)).toMatchObject([{startAt: MOVED.startAt}]);
});

test.each([
  ['cancelled', buildAppointmentStubs([{...APPOINTMENT, status: 'cancelled'}])],
  ['deleted', {getAppointment: new ApiError(404, 'not_found', 'Not found.')}],
])('the event is removed when the appointment is %s', async (_, stubs) => {
  const {api, device} = await renderWithEvent();

  await changeOnServer(api, stubs);

  expect(getEvents(device)).toEqual([]);
});

test('an event that the patient deleted is not brought back by a move', async () => {
  const {api, device} = await renderWithEvent();
  await device.calendar.removeEvent(getEvents(device)[0].id);

  await changeOnServer(api, buildAppointmentStubs([MOVED]));

  expect(getEvents(device)).toEqual([]);
});

test('the event is removed when the session ends', async () => {
  const {api, device} = await renderWithEvent();

  await changeOnServer(api, {listAppointments: new ApiError(401, 'not_authenticated', 'Sign in to continue.')});

  expect(getEvents(device)).toEqual([]);
});

describe('a denied permission', () => {
  async function renderDenial() {
    const prepareDevice = ({controls}) => controls.denyPermissionRequest('calendar');
    const app = await renderAppointment(APPOINTMENT, {prepareDevice});
    await pressButton('Add to calendar');
    return app;
  }

  test('is explained', async () => {
    await renderDenial();

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
  });

  test('hides the button after the explanation', async () => {
    await renderDenial();

    await pressButton('OK');

    expect(screen.queryByRole('button', {name: 'Add to calendar'})).not.toBeOnTheScreen();
  });

  test('no longer hides the button once access is granted', async () => {
    const {device, unmount} = await renderDenial();
    unmount();
    device.controls.setPermission('calendar', 'granted');

    await renderAppointment(APPOINTMENT, {device});

    expect(screen.getByRole('button', {name: 'Add to calendar'})).toBeOnTheScreen();
  });
});
