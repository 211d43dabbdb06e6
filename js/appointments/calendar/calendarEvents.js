import {updateCalendarState} from './calendarStore';

const ACTIVE_STATUSES = ['booked', 'checked_in'];

/** Calendars are shared and synchronised, so an event names neither the service nor the reason for the visit. */
async function saveEvent(device, {appointment, practice, dependant, eventId}) {
  const savedEventId = await device.calendar.saveEvent({
    id: eventId,
    title: `${dependant ? `${dependant.fullName}’s appointment` : 'Appointment'} at ${practice.name}`,
    startAt: appointment.startAt,
    endAt: appointment.endAt,
    location: practice.address,
    notes: 'Open Fovea to see, move or cancel this appointment.',
  });
  return {eventId: savedEventId, revision: appointment.revision};
}

function omitLink(links, appointmentId) {
  return Object.fromEntries(Object.entries(links).filter(([id]) => id !== appointmentId));
}

export async function hasCalendarAccess(device) {
  return (await device.calendar.getPermission()) === 'granted';
}

/** Creates the appointment's event, or updates the one that it already has. */
export function addEvent(device, {appointment, practice, dependant}) {
  return updateCalendarState(device, async ({links}) => {
    const link = await saveEvent(device, {appointment, practice, dependant, eventId: links[appointment.id]?.eventId});
    return {links: {...links, [appointment.id]: link}};
  });
}

/** Makes a linked event match `appointment`, which is null if the server no longer has it. */
export function synchronizeEvent(device, {appointmentId, appointment, practice, dependant}) {
  return updateCalendarState(device, async ({links}) => {
    const link = links[appointmentId];
    if (!link || !(await hasCalendarAccess(device))) {
      return null;
    }
    const unlinked = {links: omitLink(links, appointmentId)};
    if (!appointment || appointment.status === 'cancelled') {
      await device.calendar.removeEvent(link.eventId);
      return unlinked;
    }
    // An event that the patient deleted stays deleted, and that of a past visit stays in their calendar.
    if (!ACTIVE_STATUSES.includes(appointment.status) || !(await device.calendar.findEvent(link.eventId))) {
      return unlinked;
    }
    // A response from the offline cache can be older than the event.
    if (appointment.revision <= link.revision) {
      return null;
    }
    return {
      links: {
        ...links,
        [appointmentId]: await saveEvent(device, {appointment, practice, dependant, eventId: link.eventId}),
      },
    };
  });
}

/** Without a session an event could not follow a move or a cancellation, and the phone may change hands. */
export function removeLinkedEvents(device) {
  return updateCalendarState(device, async ({links}) => {
    const eventIds = Object.values(links).map(({eventId}) => eventId);
    if (eventIds.length === 0 || !(await hasCalendarAccess(device))) {
      return null;
    }
    await Promise.all(eventIds.map((eventId) => device.calendar.removeEvent(eventId)));
    return {links: {}};
  });
}
