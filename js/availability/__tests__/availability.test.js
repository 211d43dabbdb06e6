import {screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {emitLiveChange, renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {buildVisit, getInstant, NOW, OKAFOR, PRACTICE_STUBS, TODAY} from '../../schedule/__tests__/fixtures';
import {AffectedVisitsScreen} from '../AffectedVisitsScreen';
import {AvailabilityScreen} from '../AvailabilityScreen';
import {DeactivateOptometristScreen} from '../DeactivateOptometristScreen';

const MONDAY_HOURS = {weekday: 0, start: '09:00', end: '12:00'};
const TUESDAY_HOURS = {weekday: 1, start: '09:00', end: '17:00'};
const TIME_OFF = {id: 'off-1', startAt: getInstant('14:00'), endAt: getInstant('15:00'), note: 'Dentist'};
const AVAILABILITY = {optometristName: 'Dr. Okafor', weeklyHours: [MONDAY_HOURS], timeOff: [], outsideHoursCount: 0};

const buildCountedList = (visits) => ({...buildList(visits), count: visits.length});

const EFFECTS = {
  openSlots: {
    serviceName: 'Eye exam',
    durationMin: 30,
    days: [{date: TODAY, starts: ['13:00', '13:15', '13:30', '15:00'].map((clockTime) => getInstant(clockTime))}],
  },
  affectedAppointments: buildCountedList([]),
};

function renderAvailability(stubs) {
  return renderScreen(AvailabilityScreen, {
    role: 'optometrist',
    routeNames: ['AffectedVisits'],
    stubs: {getAvailability: AVAILABILITY, replaceWeeklyHours: EFFECTS, createTimeOff: EFFECTS, ...stubs},
  });
}

beforeEach(() => jest.setSystemTime(NOW));

describe('weekly hours', () => {
  test('a save shows the new open slots', async () => {
    await renderAvailability();

    await pressButton('Save hours');

    expect(screen.getByText('1:00 – 1:30 PM, 3:00 PM')).toBeOnTheScreen();
  });

  test('a save that affects visits leads to them', async () => {
    const replaceWeeklyHours = {...EFFECTS, affectedAppointments: buildCountedList([buildVisit()])};
    const {navigation} = await renderAvailability({replaceWeeklyHours});

    await pressButton('Save hours');
    await pressButton('Review 1 visit');

    expect(navigation.getCurrentRoute()).toMatchObject({name: 'AffectedVisits', params: {optometristId: OKAFOR.id}});
  });

  test('a change by someone else is shown', async () => {
    const {api} = await renderAvailability();
    api.stub({getAvailability: {...AVAILABILITY, weeklyHours: [TUESDAY_HOURS]}});

    await emitLiveChange(['availability']);

    expect(screen.getByRole('switch', {name: 'Tuesday'})).toBeChecked();
  });

  test('unsaved edits merge with someone else’s change of other weekdays', async () => {
    const {api} = await renderAvailability();
    const fridayHours = {...MONDAY_HOURS, weekday: 4};
    await pressControl('switch', 'Tuesday');
    api.stub({getAvailability: {...AVAILABILITY, weeklyHours: [fridayHours]}});
    await emitLiveChange(['availability']);

    await pressButton('Save hours');

    expect(api.getRequests('replaceWeeklyHours')[0].body).toEqual({
      weeklyHours: [TUESDAY_HOURS, fridayHours],
      baseWeeklyHours: [fridayHours],
    });
  });

  test('someone else’s change of an edited weekday is overwritten only by a second save', async () => {
    const conflict = new ApiError(409, 'stale_version', 'Someone else just changed the hours for Tuesday.');
    const {api} = await renderAvailability({replaceWeeklyHours: conflict});
    const otherHours = [MONDAY_HOURS, {...TUESDAY_HOURS, end: '13:00'}];
    await pressControl('switch', 'Tuesday');
    api.stub({getAvailability: {...AVAILABILITY, weeklyHours: otherHours}});
    await emitLiveChange(['availability']);

    await pressButton('Save hours');
    expect(screen.getByText(conflict.message)).toBeOnTheScreen();
    await pressButton('Save hours');

    expect(api.getRequests('replaceWeeklyHours').map(({body}) => body)).toEqual([
      {weeklyHours: [MONDAY_HOURS, TUESDAY_HOURS], baseWeeklyHours: [MONDAY_HOURS]},
      {weeklyHours: [MONDAY_HOURS, TUESDAY_HOURS], baseWeeklyHours: otherHours},
    ]);
  });

  test('a save that is refused after a missed live event keeps the edit and shows the other change', async () => {
    const conflict = new ApiError(409, 'stale_version', 'Someone else just changed the hours for Monday.');
    const {api} = await renderAvailability({replaceWeeklyHours: conflict});
    await pressControl('switch', 'Tuesday');
    api.stub({getAvailability: {...AVAILABILITY, weeklyHours: []}});

    await pressButton('Save hours');
    expect(screen.getByText(conflict.message)).toBeOnTheScreen();
    await pressButton('Save hours');

    expect(api.getRequests('replaceWeeklyHours')[1].body).toEqual({weeklyHours: [TUESDAY_HOURS], baseWeeklyHours: []});
  });
});

describe('time off', () => {
  test('a later first day moves the last day with it', async () => {
    const {api} = await renderAvailability();
    await pressButton('Add time off');

    await pressButton(/^First day/);
    await pressControl('radio', /January 20/);
    await pressButton('Save time off');

    expect(api.getRequests('createTimeOff')).toMatchObject([
      {body: {startAt: '2027-01-20T00:00:00-05:00', endAt: '2027-01-21T00:00:00-05:00'}},
    ]);
  });

  test('an overlap is shown and the input is kept', async () => {
    await renderAvailability({createTimeOff: new ApiError(409, 'time_off_overlap', 'This overlaps other time off.')});
    await pressButton('Add time off');
    await typeText(/^Note/, 'Conference');

    await pressButton('Save time off');

    expect(screen.getByText('This overlaps other time off.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Conference')).toBeOnTheScreen();
  });

  test('an edit of the note keeps a change of the end by someone else', async () => {
    const {api} = await renderAvailability({getAvailability: {...AVAILABILITY, timeOff: [TIME_OFF]}});
    await pressButton(/Dentist/);
    await typeText(/^Note/, 'Doctor');
    api.stub({getAvailability: {...AVAILABILITY, timeOff: [{...TIME_OFF, endAt: getInstant('16:00')}]}});
    await emitLiveChange(['availability']);

    await pressButton('Save time off');

    expect(api.getRequests('updateTimeOff')).toMatchObject([
      {body: {endAt: `${TODAY}T16:00:00-05:00`, note: 'Doctor'}},
    ]);
  });

  test('a period is removed after a question', async () => {
    const {api} = await renderAvailability({
      getAvailability: {...AVAILABILITY, timeOff: [TIME_OFF]},
      deleteTimeOff: EFFECTS,
    });
    await pressButton(/Dentist/);

    await pressButton('Remove time off');
    await pressButton('Remove');

    expect(api.getRequests('deleteTimeOff')).toMatchObject([{params: {timeOffId: TIME_OFF.id}}]);
  });
});

test('a cancelled visit leaves the affected visits', async () => {
  const {api} = await renderScreen(AffectedVisitsScreen, {
    role: 'optometrist',
    params: {optometristId: OKAFOR.id},
    stubs: {listAffectedAppointments: buildCountedList([buildVisit()]), updateAppointment: buildVisit()},
  });
  await pressButton('Cancel Maya Chen’s visit');
  api.stub({listAffectedAppointments: buildCountedList([])});

  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});

describe('deactivation', () => {
  function renderDeactivation(visits, stubs) {
    return renderScreen(DeactivateOptometristScreen, {
      role: 'admin',
      params: {optometristId: OKAFOR.id},
      stubs: {...PRACTICE_STUBS, listUpcomingAppointments: buildCountedList(visits), ...stubs},
    });
  }

  test('is not offered while visits remain', async () => {
    await renderDeactivation([buildVisit()]);

    expect(screen.getByText('Dr. Okafor has 1 upcoming visit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Deactivate'})).toBeNull();
  });

  test('offers no reassignment without a colleague', async () => {
    await renderDeactivation([buildVisit()], {listOptometrists: buildList([OKAFOR])});

    expect(screen.queryAllByRole('button', {name: /^Reassign/})).toEqual([]);
  });

  test('reassigns batch after batch', async () => {
    const batches = [
      {reassignedCount: 50, hasMore: true},
      {reassignedCount: 3, hasMore: false},
    ];
    await renderDeactivation([buildVisit()], {reassignUpcomingAppointments: () => batches.shift()});

    await pressButton('Reassign all');
    await pressButton('Reassign visits');

    expect(await screen.findByText('53 visits reassigned')).toBeOnTheScreen();
  });

  test('returns to the list when a visit was booked meanwhile', async () => {
    const updateOptometrist = new ApiError(409, 'has_upcoming_appointments', 'Dr. Okafor still has upcoming visits.');
    const {api} = await renderDeactivation([], {updateOptometrist});
    api.stub({listUpcomingAppointments: buildCountedList([buildVisit()])});

    await pressButton('Deactivate');

    expect(await screen.findByText('Maya Chen')).toBeOnTheScreen();
  });
});
