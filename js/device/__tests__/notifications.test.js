const NOW = Date.parse('2027-06-14T12:00:00Z');
const REMINDER = {id: 'reminder-1', title: 'Upcoming visit', body: 'Open Fovea', data: {appointmentId: 'a1'}};
const TAP = {id: REMINDER.id, data: REMINDER.data};
const STATUS = {notDetermined: -1, denied: 0, authorized: 1, provisional: 2};
const EVENT_TYPE = {dismissed: 0, press: 1};

jest.mock('../storage', () => ({storage: require('../../../dev/fakeDevice').createFakeDevice().storage}));

/** Replaces only notifee's native module, so that the library's own validation runs for `platform`. */
function loadNotifications({platform, apiLevel = 34, status = STATUS.authorized, initialNotification = null}) {
  jest.resetModules();
  const {AppRegistry, DeviceEventEmitter, Linking, NativeModules, Platform} = require('react-native');
  Platform.OS = platform;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const resolveWith = (value) => jest.fn(async () => value);
  const native = {
    ANDROID_API_LEVEL: apiLevel,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: resolveWith(),
    createTriggerNotification: resolveWith(),
    displayNotification: resolveWith(),
    getInitialNotification: resolveWith(initialNotification),
    getNotificationSettings: resolveWith({authorizationStatus: status}),
    getTriggerNotifications: resolveWith([{notification: REMINDER, trigger: {timestamp: NOW}}]),
    isChannelBlocked: resolveWith(false),
    openNotificationSettings: resolveWith(),
    requestPermission: resolveWith({authorizationStatus: status}),
  };
  NativeModules.NotifeeApiModule = native;
  const eventName = 'app.notifee.notification-event';
  const createEvent = (type) => ({type, detail: {notification: REMINDER}});

  return {
    notifications: require('../notifications').createNotifications(),
    native,
    Linking,
    emitForegroundEvent: (type) => DeviceEventEmitter.emit(eventName, createEvent(type)),
    emitAndroidBackgroundEvent: (type) => new Map(registerHeadlessTask.mock.calls).get(eventName)()(createEvent(type)),
  };
}

beforeEach(() => jest.setSystemTime(NOW));

describe('permission', () => {
  test.each([
    [{platform: 'ios', status: STATUS.notDetermined}, 'undetermined'],
    [{platform: 'ios', status: STATUS.denied}, 'denied'],
    [{platform: 'ios', status: STATUS.provisional}, 'granted'],
    [{platform: 'android', status: STATUS.authorized}, 'granted'],
    [{platform: 'android', apiLevel: 32, status: STATUS.denied}, 'denied'],
  ])('%j is %s', async (options, expectedPermission) => {
    expect(await loadNotifications(options).notifications.getPermission()).toBe(expectedPermission);
  });

  test('on Android 13, is undetermined until the app has prompted', async () => {
    const {notifications} = loadNotifications({platform: 'android', apiLevel: 33, status: STATUS.denied});

    expect(await notifications.getPermission()).toBe('undetermined');
    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermission()).toBe('denied');
  });

  test('on Android, is denied when the channel is blocked', async () => {
    const {notifications, native} = loadNotifications({platform: 'android'});
    native.isChannelBlocked.mockResolvedValue(true);
    expect(await notifications.getPermission()).toBe('denied');
  });

  test("on iOS, openSettings opens the app's settings", async () => {
    const {notifications, Linking} = loadNotifications({platform: 'ios'});
    await notifications.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('on Android, openSettings opens the notification settings', async () => {
    const {notifications, native} = loadNotifications({platform: 'android'});
    await notifications.openSettings();
    expect(native.openNotificationSettings).toHaveBeenCalled();
  });
});

describe('display', () => {
  test('on Android, a notification has a channel, the icon and an action that opens the app', async () => {
    const {notifications, native} = loadNotifications({platform: 'android'});
    await notifications.display(REMINDER);

    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({
      ...REMINDER,
      android: {
        channelId: native.createChannel.mock.lastCall[0].id,
        smallIcon: 'ic_notification',
        pressAction: {launchActivity: 'default'},
      },
    });
  });

  test.each([
    ['android', 'Lee &amp; Co &lt;b>'],
    ['ios', 'Lee & Co <b>'],
  ])('on %s, markup in the text is shown literally', async (platform, expectedText) => {
    const {notifications, native} = loadNotifications({platform});
    await notifications.display({id: 'message-1', title: 'Lee & Co <b>', body: 'Lee & Co <b>'});
    expect(native.displayNotification.mock.lastCall[0]).toMatchObject({title: expectedText, body: expectedText});
  });
});

describe.each(['android', 'ios'])('schedule on %s', (platform) => {
  test('creates an inexact alarm at fireAt', async () => {
    const {notifications, native} = loadNotifications({platform});
    const {AlarmType} = require('@notifee/react-native');
    await notifications.schedule({...REMINDER, fireAt: '2027-06-14T08:00:00-05:00'});

    expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
      REMINDER,
      {timestamp: Date.parse('2027-06-14T13:00:00Z'), alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
    ]);
  });

  test('rejects a past fireAt', async () => {
    const {notifications} = loadNotifications({platform});
    await expect(notifications.schedule({...REMINDER, fireAt: '2027-06-14T11:59:00Z'})).rejects.toThrow('future');
  });

  test('lists ids and instants', async () => {
    const {notifications} = loadNotifications({platform});
    expect(await notifications.listScheduled()).toEqual([{id: REMINDER.id, fireAt: '2027-06-14T12:00:00.000Z'}]);
  });
});

describe('taps', () => {
  async function subscribe(notifications) {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    await jest.advanceTimersByTimeAsync(0);
    return listener;
  }

  test('only a press is a tap', async () => {
    const {notifications, emitForegroundEvent} = loadNotifications({platform: 'ios'});
    const listener = await subscribe(notifications);

    emitForegroundEvent(EVENT_TYPE.dismissed);
    expect(listener).not.toHaveBeenCalled();
    emitForegroundEvent(EVENT_TYPE.press);
    expect(listener.mock.calls).toEqual([[TAP]]);
  });

  test('a background tap goes to the first listener only', async () => {
    const {notifications, emitAndroidBackgroundEvent} = loadNotifications({platform: 'android'});
    await emitAndroidBackgroundEvent(EVENT_TYPE.press);

    expect((await subscribe(notifications)).mock.calls).toEqual([[TAP]]);
    expect(await subscribe(notifications)).not.toHaveBeenCalled();
  });

  test('on iOS, the tap that launched the app arrives only as an event, before any listener', async () => {
    const {notifications, emitForegroundEvent} = loadNotifications({platform: 'ios'});
    emitForegroundEvent(EVENT_TYPE.press);

    expect((await subscribe(notifications)).mock.calls).toEqual([[TAP]]);
  });

  test('the tap that launched the app is reported once when it also arrives as an event', async () => {
    const initialNotification = {notification: REMINDER};
    const {notifications, emitForegroundEvent} = loadNotifications({platform: 'android', initialNotification});
    const listener = await subscribe(notifications);

    expect(listener.mock.calls).toEqual([[TAP]]);
    emitForegroundEvent(EVENT_TYPE.press);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a notification displayed again under one id can be tapped again', async () => {
    const {notifications, emitForegroundEvent} = loadNotifications({platform: 'ios'});
    const listener = await subscribe(notifications);

    emitForegroundEvent(EVENT_TYPE.press);
    await notifications.display(REMINDER);
    emitForegroundEvent(EVENT_TYPE.press);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});
