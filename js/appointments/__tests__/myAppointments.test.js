import {act, screen} from '@testing-library/react-native';
import {
  APPOINTMENT_ID,
  BOOKING_STUBS,
  buildAppointment,
  buildAppointmentStubs,
  LINDQVIST,
  NOW,
  OKAFOR,
} from '../../../test/bookingFixtures';
import {PRACTICE} from '../../../test/fixtures';
import {pressButton, pressRadio} from '../../../test/interactions';
import {advanceTime, renderApp} from '../../../test/render';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import {moment} from '../../utilities/Moment';
import * as appointmentRoutes from '../routes';

const APP_OPTIONS = {role: 'patient', features: [appointmentRoutes]};
const CONTACT_TITLE = 'Please contact the practice';

function renderAppointments(appointments, {stubs, ...options} = {}) {
  return renderApp({
    ...APP_OPTIONS,
    stubs: {...BOOKING_STUBS, ...buildAppointmentStubs(appointments), ...stubs},
    ...options,
  });
}

beforeEach(() => jest.setSystemTime(NOW));
afterEach(() => moment.tz.setDefault());

test('an empty list says what to do', async () => {
  await renderAppointments([]);

  expect(screen.getByText('No appointments yet — book your first exam')).toBeOnTheScreen();
});

test('visits are grouped into the next, later, cancelled and past ones', async () => {
  await renderAppointments([
    buildAppointment(),
    buildAppointment({id: 'later', startAt: '2027-04-08T18:00:00Z'}),
    buildAppointment({id: 'cancelled', startAt: '2027-02-01T15:00:00Z', status: 'cancelled'}),
    buildAppointment({id: 'past', startAt: '2026-10-06T15:00:00Z', status: 'completed'}),
  ]);

  expect(screen.getByText('Thu, Jan 14 · 10:15 AM')).toBeOnTheScreen();
  expect(screen.getByText('2:00 PM · Dr. Amara Okafor')).toBeOnTheScreen();
  ['Later', 'Cancelled', 'Past'].forEach((name) => expect(screen.getByRole('heading', {name})).toBeOnTheScreen());
});

test('a phone in Los Angeles shows a Melbourne visit at its Melbourne time', async () => {
  moment.tz.setDefault('America/Los_Angeles');
  await renderAppointments([buildAppointment({startAt: '2027-12-16T22:00:00Z'})], {
    me: {practice: {timeZone: 'Australia/Melbourne'}},
  });
  expect(screen.getByText('Fri, Dec 17 · 9:00 AM')).toBeOnTheScreen();

  await pressButton(/Next visit/);

  expect(screen.getByText('Friday, December 17, 2027')).toBeOnTheScreen();
  expect(screen.getByText('9:00 – 9:30 AM')).toBeOnTheScreen();
});

test('cancelling asks first, and the list then shows the result', async () => {
  const {api} = await renderAppointments([buildAppointment()]);
  const cancelled = buildAppointment({status: 'cancelled'});
  await pressButton('Cancel');
  expect(api.getRequests('updateAppointment')).toEqual([]);
  api.stub({updateAppointment: cancelled, ...buildAppointmentStubs([cancelled])});

  await pressButton('Yes, cancel it');

  expect(api.getRequests('updateAppointment')).toMatchObject([{body: {status: 'cancelled'}}]);
  expect(screen.getByText('No upcoming visits')).toBeOnTheScreen();
});

test('acceptance check 6: a late cancellation is blocked with the contact-the-practice message', async () => {
  const inSixHours = buildAppointment({startAt: '2027-01-10T18:00:00Z', canCancel: false, canReschedule: false});
  const {api, device} = await renderAppointments([inSixHours]);

  await pressButton('Cancel');
  expect(screen.getByText(CONTACT_TITLE)).toBeOnTheScreen();
  await pressButton('Call the practice');

  expect(device.controls.getState().dialedNumbers).toEqual([PRACTICE.phone]);
  expect(api.getRequests('updateAppointment')).toEqual([]);
});

test('a cutoff that passes while the screen is open gives the same message', async () => {
  await renderAppointments([buildAppointment()], {
    stubs: {updateAppointment: new ApiError(409, 'cutoff_passed', 'Too late.')},
  });

  await pressButton('Cancel');
  await pressButton('Yes, cancel it');

  expect(screen.getByText(CONTACT_TITLE)).toBeOnTheScreen();
});

test('rescheduling leaves the visit out of the slots and moves it', async () => {
  const {api, navigation} = await renderAppointments([buildAppointment()], {
    stubs: {updateAppointment: buildAppointment()},
  });
  await pressButton('Reschedule');
  await pressRadio(/January 15/);
  await pressRadio('10:00 AM');

  await pressButton('Move appointment');

  expect(api.getRequests('listSlots')[0].query.excludeAppointmentId).toBe(APPOINTMENT_ID);
  expect(api.getRequests('updateAppointment')).toMatchObject([
    {body: {startAt: '2027-01-15T15:00:00Z', optometristId: OKAFOR.id}},
  ]);
  expect(navigation.getCurrentRoute().name).toBe('AppointmentsTab');
});

test('rescheduling stays with the current optometrist when the listed visit names an earlier one', async () => {
  const reassigned = buildAppointment({optometristId: LINDQVIST.id, optometristName: LINDQVIST.displayName});
  await renderAppointments([buildAppointment()], {stubs: {getAppointment: reassigned}});

  await pressButton('Reschedule');

  expect(screen.getByText(`With ${LINDQVIST.displayName}`)).toBeOnTheScreen();
});

test('rescheduling can change the optometrist, and stays open when the time is taken', async () => {
  const {api} = await renderAppointments([buildAppointment()], {
    stubs: {updateAppointment: new ApiError(409, 'slot_taken', 'That time was just taken')},
  });
  await pressButton('Reschedule');
  await pressButton('Change optometrist');
  await pressRadio(LINDQVIST.displayName);
  await advanceTime(500);
  await pressRadio('10:00 AM');

  await pressButton('Move appointment');

  expect(api.getRequests('updateAppointment')[0].body.optometristId).toBe(LINDQVIST.id);
  expect(screen.getByText('That time was just taken')).toBeOnTheScreen();
});

async function restartOffline(appointments) {
  const {device, unmount} = await renderAppointments(appointments);
  await advanceTime(2000);
  unmount();
  act(() => device.controls.setOnline(false));
  const stubs = {getMe: createNetworkError, listAppointments: createNetworkError, getAppointment: createNetworkError};
  await renderApp({...APP_OPTIONS, device, stubs});
}

test('acceptance check 10: offline shows the cached list and the banner, and disables Book', async () => {
  await restartOffline([buildAppointment()]);

  expect(screen.getByText('Thu, Jan 14 · 10:15 AM')).toBeOnTheScreen();
  expect(screen.getByText('Offline — changes disabled')).toBeOnTheScreen();
  ['Book an appointment', 'Reschedule', 'Cancel'].forEach((name) =>
    expect(screen.getByRole('button', {name})).toBeDisabled(),
  );
});

test('the details of a listed visit open offline', async () => {
  await restartOffline([buildAppointment({reason: 'Blurry at night'})]);

  await pressButton(/Next visit/);

  expect(screen.getByText('Blurry at night')).toBeOnTheScreen();
});
