import {act} from '@testing-library/react-native';
import {pressButton} from '../../../test/interactions';
import {advanceTime, emitLiveChange, renderApp} from '../../../test/render';
import * as settings from '../../settings/routes';
import * as notifications from '../routes';

const EmptyScreen = () => null;
const targetScreens = {
  screens: ['Message', 'AppointmentDetails'].map((name) => ({name, component: EmptyScreen, roles: ['patient']})),
};

function renderPatientApp({state, ...options} = {}) {
  const stubs = {getNotificationState: {pushes: [], reminders: [], ...state}};
  return renderApp({role: 'patient', features: [notifications, settings, targetScreens], stubs, ...options});
}

test('a live signal displays the new push', async () => {
  const {api, device} = await renderPatientApp();
  device.controls.setPermission('notifications', 'granted');
  const push = {id: 'message:1', title: 'Harbor Eye Care', body: 'You have a new message.', target: {messageId: '1'}};
  api.stub({getNotificationState: {pushes: [push], reminders: []}});

  await emitLiveChange(['notifications']);

  expect(device.controls.getState().displayedNotifications).toMatchObject([{id: push.id, data: push.target}]);
});

test('tapping a notice opens its message', async () => {
  const {device, navigation} = await renderPatientApp();

  act(() => device.controls.tapNotification({id: 'notice:2:0', data: {messageId: '1', appointmentId: '2'}}));
  await advanceTime();

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'Message', params: {messageId: '1'}});
});

test('the reminder that launched the app opens its appointment', async () => {
  const {navigation} = await renderPatientApp({
    prepareDevice: (device) => device.controls.tapNotification({id: 'reminder:2:0', data: {appointmentId: '2'}}),
  });

  expect(navigation.getCurrentRoute()).toMatchObject({name: 'AppointmentDetails', params: {appointmentId: '2'}});
});

test('signing out cancels the local reminders', async () => {
  const fireAt = new Date(Date.now() + 86400000).toISOString();
  const {device} = await renderPatientApp({state: {reminders: [{id: 'reminder:2:0', appointmentId: '2', fireAt}]}});
  expect(device.controls.getState().scheduledNotifications).toHaveLength(1);

  await pressButton('Sign out');

  expect(device.controls.getState()).toMatchObject({scheduledNotifications: [], storage: {}});
});
