import notifee, {AlarmType, AndroidImportance, AuthorizationStatus, TriggerType} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';

import {lightTheme} from '../theme';
import {createNotificationTaps} from './notificationTaps';
import {storage} from './storage';

const CHANNEL = {id: 'updates', name: 'Reminders and messages', importance: AndroidImportance.HIGH, sound: 'default'};
const PERMISSION_REQUESTED_KEY = 'device.notificationPermissionRequested';
const ANDROID_13_API_LEVEL = 33;

/** Android 13 and later report DENIED before the app has ever prompted. */
async function isAwaitingAndroidPrompt() {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= ANDROID_13_API_LEVEL &&
    (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
  );
}

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return (await isAwaitingAndroidPrompt()) ? 'undetermined' : 'denied';
    default:
      return (await notifee.isChannelBlocked(CHANNEL.id)) ? 'denied' : 'granted';
  }
}

/** On Android, notifee parses a notification's title and body as HTML. */
function escapeText(text) {
  return Platform.OS === 'android' ? text?.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

export function createNotifications() {
  const taps = createNotificationTaps();

  async function prepareNotification({id, title, body, data = {}}) {
    taps.resetId(id);
    const channelId = await notifee.createChannel(CHANNEL);
    return {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      // Without a `pressAction`, a tap does not open the app.
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.primary,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    };
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    // notifee's function does nothing on iOS.
    openSettings: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
    async display(notification) {
      await notifee.displayNotification(await prepareNotification(notification));
    },
    async schedule({fireAt, ...notification}) {
      await notifee.createTriggerNotification(await prepareNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: Date.parse(fireAt),
        // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    async listScheduled() {
      const scheduled = await notifee.getTriggerNotifications();
      return scheduled.map(({notification, trigger}) => ({
        id: notification.id,
        fireAt: new Date(trigger.timestamp).toISOString(),
      }));
    },
    cancel: (id) => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToTaps: taps.subscribe,
  };
}
