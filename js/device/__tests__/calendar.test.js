import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import {calendar} from '../calendar';

jest.mock('react-native-calendar-events');

const EVENT = {title: 'Eye appointment', startAt: '2027-06-15T10:00:00-05:00', endAt: '2027-06-15T10:30:00-05:00'};

const getSavedDetails = () => CalendarEvents.saveEvent.mock.lastCall[1];

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  CalendarEvents.findEventById.mockResolvedValue(null);
  CalendarEvents.findCalendars.mockResolvedValue([
    {id: '1', allowsModifications: false, isPrimary: true},
    {id: '2', allowsModifications: true, isPrimary: false},
    {id: '3', allowsModifications: true, isPrimary: true},
  ]);
  CalendarEvents.saveEvent.mockResolvedValue('41');
  CalendarEvents.removeEvent.mockClear();
});

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['undetermined', 'undetermined'],
])('maps the status %s to the permission %s', async (status, expectedPermission) => {
  CalendarEvents.checkPermissions.mockResolvedValue(status);
  CalendarEvents.requestPermissions.mockResolvedValue(status);

  expect(await calendar.getPermission()).toBe(expectedPermission);
  expect(await calendar.requestPermission()).toBe(expectedPermission);
});

test('saves instants as UTC with milliseconds and returns the id', async () => {
  expect(await calendar.saveEvent(EVENT)).toBe('41');
  expect(getSavedDetails()).toMatchObject({startDate: '2027-06-15T15:00:00.000Z', endDate: '2027-06-15T15:30:00.000Z'});
});

test('updates an event that still exists', async () => {
  CalendarEvents.findEventById.mockResolvedValue({id: '7'});
  await calendar.saveEvent({...EVENT, id: '7'});
  expect(getSavedDetails().id).toBe('7');
});

test('creates an event when the user deleted the previous one', async () => {
  await calendar.saveEvent({...EVENT, id: '7'});
  expect(getSavedDetails()).not.toHaveProperty('id');
});

test.each([
  ['ios', 'notes'],
  ['android', 'description'],
])('on %s, saves notes as %s', async (platform, key) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await calendar.saveEvent({...EVENT, notes: 'Call 555 0100'});
  expect(getSavedDetails()[key]).toBe('Call 555 0100');
});

test('on Android, saves to the writable primary calendar', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await calendar.saveEvent(EVENT);
  expect(getSavedDetails().calendarId).toBe('3');
});

test('on Android, rejects when no calendar is writable', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  CalendarEvents.findCalendars.mockResolvedValue([{id: '1', allowsModifications: false}]);
  await expect(calendar.saveEvent(EVENT)).rejects.toThrow('no writable calendar');
});

test('finds an event by id', async () => {
  CalendarEvents.findEventById.mockResolvedValue({title: EVENT.title, startDate: EVENT.startAt, endDate: EVENT.endAt});
  expect(await calendar.findEvent('7')).toEqual({id: '7', ...EVENT});
});

test('removes only an event that exists', async () => {
  await calendar.removeEvent('6');
  CalendarEvents.findEventById.mockResolvedValue({id: '7'});
  await calendar.removeEvent('7');

  expect(CalendarEvents.removeEvent.mock.calls).toEqual([['7']]);
});
