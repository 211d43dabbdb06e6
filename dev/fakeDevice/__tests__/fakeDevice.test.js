import {createFakeDevice} from '..';
import {createMemoryStore} from '../namespace';

test('secrets survive in a shared store, apart from storage', async () => {
  const store = createMemoryStore();
  await createFakeDevice({store}).keychain.setSecret('token', 'abc');
  const device = createFakeDevice({store});
  await device.storage.clear();

  expect(await device.keychain.getSecret('token')).toBe('abc');
});

test('a scheduled notification is displayed when its time passes', async () => {
  const {notifications, controls} = createFakeDevice();
  await notifications.requestPermission();
  await notifications.schedule({id: 'reminder-1', fireAt: new Date(Date.now() + 60_000).toISOString()});
  jest.advanceTimersByTime(60_000);

  expect(controls.getState()).toMatchObject({displayedNotifications: [{id: 'reminder-1'}], scheduledNotifications: []});
});

test('a tap before the first subscription goes to the first listener only', () => {
  const {notifications, controls} = createFakeDevice();
  const listener = jest.fn();
  controls.tapNotification({id: 'reminder-1'});
  notifications.subscribeToTaps(listener)();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{id: 'reminder-1', data: {}}]]);
});

test('the calendar rejects writes after a denied request', async () => {
  const {calendar, controls} = createFakeDevice();
  controls.denyPermissionRequest('calendar');

  expect(await calendar.requestPermission()).toBe('denied');
  await expect(calendar.saveEvent({title: 'Eye appointment'})).rejects.toThrow('calendar permission');
});

test('a queued file is picked once and can be appended to FormData', async () => {
  const {files, controls} = createFakeDevice();
  controls.queuePickedFile({name: 'patients.csv', type: 'text/csv', text: 'name\n'});
  const formData = new FormData();
  formData.append('file', (await files.pickSpreadsheet()).formDataValue);

  expect(formData.get('file')).toMatchObject({name: 'patients.csv', size: 5});
  expect(await files.pickSpreadsheet()).toBeNull();
});
