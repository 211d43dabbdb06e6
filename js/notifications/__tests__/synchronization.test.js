import {createFakeDevice} from '../../../dev/fakeDevice';
import {synchronizeNotifications} from '../synchronization';

const NOW = '2027-01-12T15:00:00.000Z';
const FIRE_AT = '2027-01-13T15:35:00.000Z';
const REMINDER = {id: 'reminder:1:0', appointmentId: '1', patientId: '2', fireAt: FIRE_AT};
const PUSH = {id: REMINDER.id, title: 'Appointment reminder', body: '14 January, 10:15', target: {appointmentId: '1'}};

let device;

const synchronize = (state) => synchronizeNotifications(device, {pushes: [], reminders: [], ...state});
const getScheduled = () => device.controls.getState().scheduledNotifications;

beforeEach(() => {
  jest.setSystemTime(new Date(NOW));
  device = createFakeDevice();
  jest.spyOn(device.notifications, 'display');
});

test('permission is requested only once there is an appointment', async () => {
  await synchronize();
  expect(await device.notifications.getPermission()).toBe('undetermined');

  await synchronize({reminders: [REMINDER]});

  expect(await device.notifications.getPermission()).toBe('granted');
});

test('a push is displayed once, also by overlapping runs', async () => {
  await Promise.all([synchronize({pushes: [PUSH]}), synchronize({pushes: [PUSH]})]);

  expect(device.notifications.display).toHaveBeenCalledTimes(1);
});

test('a local reminder states no time', async () => {
  await synchronize({reminders: [REMINDER]});

  expect(getScheduled()).toMatchObject([{id: REMINDER.id, fireAt: FIRE_AT, body: expect.not.stringMatching(/\d/)}]);
});

test('a push replaces its local reminder for good', async () => {
  await synchronize({reminders: [REMINDER]});

  await synchronize({reminders: [REMINDER], pushes: [PUSH]});
  await synchronize({reminders: [REMINDER]});

  expect(device.controls.getState()).toMatchObject({
    scheduledNotifications: [],
    displayedNotifications: [{body: PUSH.body}],
  });
});

test('a push is not displayed after its local reminder has fired', async () => {
  await synchronize({reminders: [REMINDER]});
  jest.setSystemTime(new Date(FIRE_AT));

  await synchronize({reminders: [REMINDER], pushes: [PUSH]});

  expect(device.notifications.display).not.toHaveBeenCalled();
  expect(device.controls.getState().displayedNotifications).toHaveLength(1);
});

test('a moved appointment replaces its local reminder', async () => {
  const movedReminder = {...REMINDER, id: 'reminder:1:1', fireAt: '2027-01-20T15:35:00.000Z'};
  await synchronize({reminders: [REMINDER]});

  await synchronize({reminders: [movedReminder]});

  expect(getScheduled()).toMatchObject([{id: movedReminder.id, fireAt: movedReminder.fireAt}]);
});

test('a changed lead time moves the local reminder', async () => {
  await synchronize({reminders: [REMINDER]});

  await synchronize({reminders: [{...REMINDER, fireAt: '2027-01-14T13:35:00.000Z'}]});

  expect(getScheduled()).toMatchObject([{fireAt: '2027-01-14T13:35:00.000Z'}]);
});

test('a reminder whose time has passed is left to the push', async () => {
  await synchronize({reminders: [{...REMINDER, fireAt: NOW}]});
  await synchronize({reminders: [{...REMINDER, fireAt: NOW}], pushes: [PUSH]});

  expect(device.notifications.display).toHaveBeenCalledTimes(1);
});

test('a local reminder that the system dropped is scheduled again', async () => {
  await synchronize({reminders: [REMINDER]});
  await device.notifications.cancelAll();

  await synchronize({reminders: [REMINDER]});

  expect(getScheduled()).toHaveLength(1);
});
