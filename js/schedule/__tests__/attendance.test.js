import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {ScheduleScreen} from '../ScheduleScreen';
import {buildColumn, buildVisit, getInstant, NOW, OKAFOR} from './fixtures';

const UNCONFIRMED = buildVisit({canConfirm: true, patientPhone: '+12075550123'});
const CONFIRMED = buildVisit({
  id: 'visit-2',
  patientName: 'Li Wei',
  startAt: getInstant('11:00'),
  endAt: getInstant('11:30'),
  confirmedAt: getInstant('08:00'),
});

function renderSchedule(visits = [UNCONFIRMED, CONFIRMED]) {
  return renderScreen(ScheduleScreen, {
    role: 'admin',
    stubs: {
      getSchedule: {columns: [buildColumn(OKAFOR)]},
      listAppointments: buildList(visits),
      confirmAttendance: UNCONFIRMED,
      clearConfirmation: {},
    },
  });
}

beforeEach(() => jest.setSystemTime(NOW));

test('each visit says whether it is confirmed', async () => {
  await renderSchedule();

  expect(screen.getByRole('button', {name: /^Maya Chen, .*, Not confirmed, Booked$/})).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Li Wei, .*, Confirmed, Booked$/})).toBeOnTheScreen();
});

test('the desk calls a patient from the list of unconfirmed visits', async () => {
  const {device} = await renderSchedule();

  await pressButton('1 not confirmed');
  await pressButton('Call Maya Chen');

  expect(device.controls.getState().dialedNumbers).toEqual([UNCONFIRMED.patientPhone]);
});

test('a long list of unconfirmed visits renders only its first rows', async () => {
  await renderSchedule(Array.from({length: 40}, (_, index) => ({...UNCONFIRMED, id: `visit-${index}`})));

  await pressButton('40 not confirmed');

  expect(screen.getAllByLabelText('Call Maya Chen')).toHaveLength(15);
});

test('the desk records a confirmation given by phone', async () => {
  const {api} = await renderSchedule();

  await pressButton('1 not confirmed');
  await pressButton('Confirm Maya Chen');

  expect(api.getRequests('confirmAttendance')).toMatchObject([
    {params: {appointmentId: UNCONFIRMED.id}, body: {startAt: UNCONFIRMED.startAt}},
  ]);
});

test('a mistaken confirmation is undone from the visit', async () => {
  const {api} = await renderSchedule();

  await pressButton(/^Li Wei, /);
  await pressButton('Mark Li Wei as not confirmed');

  expect(api.getRequests('clearConfirmation')).toMatchObject([{params: {appointmentId: CONFIRMED.id}}]);
});
