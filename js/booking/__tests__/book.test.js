import {act, screen} from '@testing-library/react-native';
import {
  BOOKING_STUBS,
  buildAppointment,
  buildAppointmentStubs,
  buildSlotList,
  NOW,
  OKAFOR,
  SERVICE,
} from '../../../test/bookingFixtures';
import {buildList, PATIENT_ID} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressRadio, typeText} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp, renderScreen} from '../../../test/render';
import {ApiError, createNetworkError, createTimeoutError} from '../../../test/stubApi';
import * as appointmentRoutes from '../../appointments/routes';
import {moment} from '../../utilities/Moment';
import {BookScreen} from '../BookScreen';
import * as bookingRoutes from '../routes';
import {bookingSchema} from '../schemas';

const TAKEN_MESSAGE = 'That time was just taken';
const ONLY_FIRST_SLOT = {listSlots: buildSlotList(['2027-01-14T15:00:00Z'])};
const PRESELECTED = {serviceId: SERVICE.id, optometristId: OKAFOR.id};

async function renderBook({stubs, ...options} = {}) {
  const result = await renderScreen(BookScreen, {role: 'patient', stubs: {...BOOKING_STUBS, ...stubs}, ...options});
  await advanceTime();
  return result;
}

async function renderConfirmStep(stubs) {
  const result = await renderBook({params: PRESELECTED, stubs});
  await pressRadio('10:15 AM');
  await pressButton('Continue');
  return result;
}

beforeEach(() => jest.setSystemTime(NOW));
afterEach(() => moment.tz.setDefault());

test('the form has the limits of the API', () => {
  expectFormLimitsToMatchApi(bookingSchema, 'NewAppointmentRequest');
});

test('six taps lead from home to a visit in My appointments', async () => {
  const {api} = await renderApp({role: 'patient', features: [appointmentRoutes, bookingRoutes], stubs: BOOKING_STUBS});

  await pressButton('Book an appointment');
  await pressButton(/Eye exam/);
  await pressButton(/Okafor/);
  await pressRadio('10:15 AM');
  await pressButton('Continue');
  api.stub({createAppointment: buildAppointment(), ...buildAppointmentStubs([buildAppointment()])});
  await pressButton('Confirm booking');

  expect(api.getRequests('createAppointment')).toMatchObject([
    {body: {...PRESELECTED, patientId: PATIENT_ID, startAt: '2027-01-14T15:15:00Z'}},
  ]);
  expect(screen.getByText('Next visit · in 4 days')).toBeOnTheScreen();
  expect(screen.queryByText('Confirm your visit')).not.toBeOnTheScreen();
});

test('each card shows its next opening, from one request', async () => {
  const {api} = await renderBook({params: {serviceId: SERVICE.id}});

  expect(screen.getByText('Soonest: Tue, 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('Next opening Thu, 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('14 years of experience')).toBeOnTheScreen();
  expect(api.getRequests('listNextOpenings')).toHaveLength(1);
});

test('any optometrist opens on the soonest day and names nobody in its request', async () => {
  const {api} = await renderBook({params: {serviceId: SERVICE.id}});

  await pressButton(/Any optometrist/);

  expect(screen.getByRole('radio', {name: 'Tuesday, January 12, 2027, has openings'})).toBeChecked();
  expect(screen.getByRole('radio', {name: 'Wednesday, January 13, 2027'})).toBeDisabled();
  expect(api.getRequests('listSlots').at(-1).query).toEqual({serviceId: SERVICE.id, date: '2027-01-12'});
});

test('going back keeps the time and the reason', async () => {
  await renderConfirmStep();
  await typeText(/Reason for the visit/, 'Blurry at night');

  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/Okafor/);
  await pressButton('Continue');

  expect(screen.getByText('10:15 – 10:45 AM')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Blurry at night')).toBeOnTheScreen();
});

test('acceptance check 4: the patient who loses the race is told, and sees a refreshed list', async () => {
  const {api} = await renderConfirmStep();
  api.stub({...ONLY_FIRST_SLOT, createAppointment: new ApiError(409, 'slot_taken', TAKEN_MESSAGE)});

  await pressButton('Confirm booking');

  expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: '10:00 AM'})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: '10:15 AM'})).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Continue'})).toBeDisabled();
});

test('a selected slot that is taken is reported before confirming', async () => {
  const {api} = await renderConfirmStep();
  api.stub(ONLY_FIRST_SLOT);

  await emitLiveChange(['slots']);
  await advanceTime(2000);

  expect(screen.getByText(TAKEN_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Confirm booking'})).not.toBeOnTheScreen();
});

test('a retry after a timeout sends the same id, even though the booking now fills its slot', async () => {
  const {api} = await renderConfirmStep();
  api.stub({...ONLY_FIRST_SLOT, createAppointment: createTimeoutError});
  await pressButton('Confirm booking');
  await advanceTime(5000);

  await pressButton('Confirm booking');

  const [first, second] = api.getRequests('createAppointment');
  expect(second.body).toEqual(first.body);
  expect(screen.queryByText(TAKEN_MESSAGE)).not.toBeOnTheScreen();
});

test('slots are refetched every 30 seconds', async () => {
  const {api} = await renderBook({params: PRESELECTED});
  api.stub(ONLY_FIRST_SLOT);

  await advanceTime(29000);
  expect(screen.getByRole('radio', {name: '10:15 AM'})).toBeOnTheScreen();
  await advanceTime(1500);

  expect(screen.queryByRole('radio', {name: '10:15 AM'})).not.toBeOnTheScreen();
});

test('slots are refetched when the screen regains focus', async () => {
  const {api, navigation} = await renderBook({params: PRESELECTED, routeNames: ['Other']});
  act(() => navigation.navigate('Other'));
  api.stub(ONLY_FIRST_SLOT);

  act(() => navigation.goBack());
  await advanceTime(1000);

  expect(screen.getByRole('radio', {name: '10:00 AM'})).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {name: '10:15 AM'})).not.toBeOnTheScreen();
});

test('no slot is shown once the server is unreachable', async () => {
  const {api} = await renderBook({params: PRESELECTED});
  api.stub({listSlots: createNetworkError});

  await advanceTime(30500);

  expect(screen.queryByRole('radio', {name: '10:00 AM'})).not.toBeOnTheScreen();
});

test.each([
  ['2027-01-14T15:15:00Z', true],
  ['2027-01-14T15:14:59Z', false],
])('with the cutoff boundary at %s, the cutoff note is shown: %s', async (cutoffBoundary, isShown) => {
  await renderConfirmStep({listSlots: buildSlotList(['2027-01-14T15:15:00Z'], cutoffBoundary)});

  expect(screen.queryByText(/within 12 hours/) !== null).toBe(isShown);
});

test('a follow-up goes from the service to the first opening of its optometrist after its date', async () => {
  const {api} = await renderBook({
    params: {optometristId: OKAFOR.id, fromDate: '2027-03-01'},
    stubs: {listSlots: buildSlotList(['2027-03-02T15:00:00Z'])},
  });

  await pressButton(/Eye exam/);

  expect(api.getRequests('listSlots')[0].query).toMatchObject({optometristId: OKAFOR.id, date: '2027-03-01'});
  expect(screen.getByRole('radio', {name: /March 2, 2027/})).toBeChecked();
});

test('a follow-up beyond 90 days shows when booking opens', async () => {
  await renderBook({
    params: {...PRESELECTED, fromDate: '2027-07-01'},
    stubs: {listNextOpenings: {openings: [], bookingOpensOn: '2027-04-02'}},
  });

  expect(screen.getByText('Booking opens on Apr 2, 2027')).toBeOnTheScreen();
});

test('a service that is withdrawn leads back to the first step', async () => {
  const {api} = await renderConfirmStep();
  api.stub({listServices: buildList([])});

  await emitLiveChange(['services']);
  await advanceTime(2000);

  expect(screen.getByText('Nothing to book yet')).toBeOnTheScreen();
});

test('a clock time that occurs twice is labelled with its zone', async () => {
  await renderBook({
    params: PRESELECTED,
    stubs: {listSlots: buildSlotList(['2027-11-07T05:00:00Z', '2027-11-07T06:00:00Z'])},
  });

  expect(screen.getByRole('radio', {name: '1:00 AM EDT'})).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: '1:00 AM EST'})).toBeOnTheScreen();
});

test('on a phone in Los Angeles, tapping 28 June requests 2027-06-28', async () => {
  moment.tz.setDefault('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-06-10T12:00:00Z'));
  const {api} = await renderBook({
    params: PRESELECTED,
    stubs: {
      listNextOpenings: {openings: [], bookingOpensOn: null},
      listSlotDays: {dates: ['2027-06-28'], lastBookableDate: '2027-09-08'},
    },
  });

  await pressButton('June 2027');
  await pressRadio(/June 28, 2027/);

  expect(api.getRequests('listSlots').at(-1).query.date).toBe('2027-06-28');
});
