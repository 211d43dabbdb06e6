import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, pressControl} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {ScheduleScreen} from '../ScheduleScreen';
import {POLLING_INTERVAL_MS} from '../useDaySchedule';
import {buildCandidate, buildColumn, buildVisit, getInstant, LINDQVIST, NOW, OKAFOR, PATIENT, TODAY} from './fixtures';

const CHECKED_IN = {status: 'checked_in', nextStatuses: ['completed']};
const initialWindow = Dimensions.get('window');

const setFontScale = (fontScale) => Dimensions.set({window: {...initialWindow, fontScale}});
const queryButton = (name) => screen.queryByRole('button', {name});
const openVisit = () => pressButton(/^Maya Chen, /);

function renderSchedule({visits = [buildVisit()], columns = [buildColumn(OKAFOR)], stubs, ...options} = {}) {
  return renderScreen(ScheduleScreen, {
    role: 'admin',
    routeNames: ['Availability', 'ExamForm', 'PracticeTab', 'StaffBooking'],
    stubs: {
      getSchedule: ({query}) => ({columns: query.date === TODAY ? columns : [buildColumn(OKAFOR, {working: []})]}),
      getScheduleWeek: {dates: [TODAY]},
      listAppointments: ({query}) => buildList(query.date === TODAY ? visits : []),
      updateAppointment: buildVisit(),
      ...stubs,
    },
    ...options,
  });
}

beforeEach(() => {
  jest.setSystemTime(NOW);
  setFontScale(1);
});

describe('the day', () => {
  test('counts visits and waiting patients, without cancelled visits', async () => {
    await renderSchedule({visits: [buildVisit(CHECKED_IN), buildVisit({id: 'visit-2', status: 'cancelled'})]});

    expect(screen.getByText('Thu, Jan 14 · 1 visit · 1 waiting')).toBeOnTheScreen();
  });

  test('opens on today in the practice time zone', async () => {
    const {api} = await renderSchedule({me: {practice: {timeZone: 'Australia/Melbourne'}}});

    expect(api.getRequests('listAppointments')).toMatchObject([{query: {date: '2027-01-15'}}]);
  });

  test('shows the now line only on today', async () => {
    await renderSchedule();
    expect(screen.getByText('Now', {includeHiddenElements: true})).toBeOnTheScreen();

    await pressControl('radio', /January 15/);

    expect(screen.getByRole('heading', {name: 'Tomorrow'})).toBeOnTheScreen();
    expect(screen.queryByText('Now', {includeHiddenElements: true})).toBeNull();
  });

  test('omits visits of optometrists without a column', async () => {
    await renderSchedule({role: 'optometrist', visits: [buildVisit({optometristId: LINDQVIST.id})]});

    expect(queryButton(/^Maya Chen/)).toBeNull();
  });

  test('keeps a cancelled visit off the timeline but reachable', async () => {
    await renderSchedule({visits: [buildVisit({status: 'cancelled', nextStatuses: [], canReschedule: false})]});
    expect(queryButton(/^Maya Chen/)).toBeNull();

    await pressButton('1 cancelled visit');
    await openVisit();

    expect(queryButton('Open record')).toBeOnTheScreen();
  });

  test('describes time off that spans the day', async () => {
    const timeOff = {id: '1', startAt: getInstant('00:00'), endAt: getInstant('00:00', '2027-01-18'), note: 'Away'};
    await renderSchedule({visits: [], columns: [buildColumn(OKAFOR, {working: [], timeOff: [timeOff]})]});

    expect(screen.getByLabelText('Time off, all day, Away')).toBeOnTheScreen();
  });

  test('starts a booking at a tapped empty time', async () => {
    const {navigation} = await renderSchedule();

    await pressButton('Book 11:00 AM with Dr. Okafor');

    expect(navigation.getCurrentRoute().params).toEqual({optometristId: OKAFOR.id, startAt: getInstant('11:00')});
  });

  test('is a list at a large font scale', async () => {
    setFontScale(2);
    await renderSchedule();

    expect(screen.getByText('Working 9:00 AM – 5:00 PM')).toBeOnTheScreen();
    expect(queryButton(/^Maya Chen, 10:30 – 11:00 AM/)).toBeOnTheScreen();
  });

  test.each([
    ['a live event', () => emitLiveChange(['appointments'])],
    ['the polling interval', () => advanceTime(POLLING_INTERVAL_MS + 500)],
  ])('shows a change after %s', async (_, triggerRefetch) => {
    const {api} = await renderSchedule();
    api.stub({listAppointments: buildList([buildVisit(CHECKED_IN)])});

    await triggerRefetch();

    expect(queryButton(/Checked in$/)).toBeOnTheScreen();
  });

  test('stays readable offline, with writes disabled', async () => {
    const {device} = await renderSchedule();

    act(() => device.controls.setOnline(false));
    expect(queryButton('Book 11:00 AM with Dr. Okafor')).toBeDisabled();
    await openVisit();

    expect(queryButton('Check in')).toBeDisabled();
  });

  test('leads to set-up in an empty practice', async () => {
    const {navigation} = await renderSchedule({columns: [], visits: []});

    await pressButton('Set up the practice');

    expect(navigation.getCurrentRoute().name).toBe('PracticeTab');
  });
});

describe('the appointment sheet', () => {
  test('offers only the next statuses that the server allows', async () => {
    await renderSchedule();

    await openVisit();

    const offeredNames = ['Check in', 'No-show', 'Complete', 'Cancel appointment'].filter(queryButton);
    expect(offeredNames).toEqual(['Check in', 'Cancel appointment']);
  });

  test('checks in without a question', async () => {
    const {api} = await renderSchedule();
    await openVisit();

    await pressButton('Check in');

    expect(api.getRequests('updateAppointment')).toMatchObject([{body: {status: 'checked_in'}}]);
  });

  test('saves no final status if its question is declined', async () => {
    const {api} = await renderSchedule();
    await openVisit();

    await pressButton('Cancel appointment');
    await pressButton('Go back');

    expect(api.getRequests('updateAppointment')).toEqual([]);
  });

  test('shows a refused status change', async () => {
    await renderSchedule({stubs: {updateAppointment: new ApiError(409, 'invalid_status', 'Already cancelled.')}});
    await openVisit();

    await pressButton('Check in');

    expect(screen.getByText('Already cancelled.')).toBeOnTheScreen();
  });

  test('starts an exam for a checked-in visit', async () => {
    const {navigation} = await renderSchedule({visits: [buildVisit(CHECKED_IN)]});
    await openVisit();

    await pressButton('New exam');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ExamForm',
      params: {patientId: PATIENT.id, appointmentId: 'visit-1'},
    });
  });

  test('warns that the patient has not read about a change', async () => {
    await renderSchedule({visits: [buildVisit({noticeStatus: 'unread'})]});

    await openVisit();

    expect(screen.getByText(/hasn’t read about this change/)).toBeOnTheScreen();
  });

  test('reassigns without changing the time', async () => {
    const {api} = await renderSchedule({stubs: {listReassignmentCandidates: buildList([buildCandidate('free')])}});
    await openVisit();

    await pressButton('Reassign');
    await pressButton(/Dr. Lindqvist/);

    expect(api.getRequests('updateAppointment').map(({body}) => body)).toEqual([{optometristId: LINDQVIST.id}]);
  });
});
