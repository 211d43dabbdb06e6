import {Platform} from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

const PERMISSIONS = {authorized: 'granted', denied: 'denied', restricted: 'denied', undetermined: 'undetermined'};

/** Without a `calendarId` the library writes to Android's calendar 1, which may be absent or read-only. */
async function findWritableCalendarId() {
  const writableCalendars = (await CalendarEvents.findCalendars()).filter((item) => item.allowsModifications);
  if (writableCalendars.length === 0) {
    throw new Error('The device has no writable calendar');
  }
  return (writableCalendars.find((item) => item.isPrimary) ?? writableCalendars[0]).id;
}

/** Returns the details that select an existing event, or the calendar of a new one. */
async function getDestination(id) {
  // Saving under the id of a deleted event fails on iOS and does nothing on Android.
  if (id && (await CalendarEvents.findEventById(id))) {
    return {id};
  }
  return Platform.OS === 'android' ? {calendarId: await findWritableCalendarId()} : {};
}

export const calendar = {
  getPermission: async () => PERMISSIONS[await CalendarEvents.checkPermissions()],
  requestPermission: async () => PERMISSIONS[await CalendarEvents.requestPermissions()],
  async saveEvent({id, title, startAt, endAt, location, notes}) {
    return CalendarEvents.saveEvent(title, {
      ...(await getDestination(id)),
      // The Android module parses only UTC with milliseconds.
      startDate: new Date(startAt).toISOString(),
      endDate: new Date(endAt).toISOString(),
      location: location ?? '',
      [Platform.OS === 'android' ? 'description' : 'notes']: notes ?? '',
    });
  },
  async findEvent(id) {
    const event = await CalendarEvents.findEventById(id);
    return event ? {id, title: event.title, startAt: event.startDate, endAt: event.endDate} : null;
  },
  async removeEvent(id) {
    if (await CalendarEvents.findEventById(id)) {
      await CalendarEvents.removeEvent(id);
    }
  },
};
