import uuid from 'react-native-uuid';

export function createFakeCalendar(events, permissions) {
  function assertPermission() {
    const state = permissions.getState('calendar');
    if (state !== 'granted') {
      throw new Error(`The calendar permission must be "granted", got "${state}"`);
    }
  }

  return {
    getPermission: async () => permissions.getState('calendar'),
    requestPermission: async () => permissions.request('calendar'),
    async saveEvent({id, ...details}) {
      assertPermission();
      const eventId = id && events.get(id) ? id : uuid.v4();
      events.set(eventId, {id: eventId, ...details});
      return eventId;
    },
    async findEvent(id) {
      assertPermission();
      const event = events.get(id);
      if (!event) {
        return null;
      }
      return {
        id,
        title: event.title,
        startAt: new Date(event.startAt).toISOString(),
        endAt: new Date(event.endAt).toISOString(),
      };
    },
    async removeEvent(id) {
      assertPermission();
      events.remove(id);
    },
  };
}
