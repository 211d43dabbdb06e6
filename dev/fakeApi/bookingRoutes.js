import {createInstant, getDateInZone} from '../../js/utilities/DateTime';
import {createId, getNow} from './data';
import {buildPage, createSlotTakenError, findById} from './responses';

const addMinutes = (instant, minuteCount) => new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
const listUnique = (values) => [...new Set(values)];

/** A slot is open when it is in `data.openSlots` and no booked appointment starts at it. */
export function createBookingRoutes(data) {
  const getEndAt = (startAt, serviceId) => addMinutes(startAt, findById(data.services, serviceId).durationMin);

  function listOpenSlots(optometristId) {
    const isBooked = (slot) =>
      data.appointments.some(
        (visit) =>
          visit.status === 'booked' && visit.startAt === slot.startAt && visit.optometristId === slot.optometristId,
      );
    return data.openSlots.filter((slot) => (!optometristId || slot.optometristId === optometristId) && !isBooked(slot));
  }

  function listSlots({query: {serviceId, optometristId, date: requestedDate, findFirstOpenDate}}) {
    const openSlots = listOpenSlots(optometristId);
    const date = (findFirstOpenDate && openSlots.find((slot) => slot.date >= requestedDate)?.date) || requestedDate;
    const starts = openSlots.filter((slot) => slot.date === date).map(({startAt}) => startAt);
    const slots = listUnique(starts).map((startAt) => ({startAt, endAt: getEndAt(startAt, serviceId)}));
    return {date, slots, cutoffBoundary: getNow()};
  }

  function listSlotDays({query: {optometristId, from, to}}) {
    const dates = listUnique(listOpenSlots(optometristId).map(({date}) => date));
    return {dates: dates.filter((date) => date >= from && date <= to), lastBookableDate: data.openSlots.at(-1).date};
  }

  function listNextOpenings({query}) {
    const openings = data.optometrists
      .filter(({id}) => !query.optometristId || id === query.optometristId)
      .flatMap(({id}) => listOpenSlots(id).slice(0, 1))
      .map(({optometristId, startAt}) => ({optometristId, startAt}));
    return {openings: openings.sort((a, b) => a.startAt.localeCompare(b.startAt)), bookingOpensOn: null};
  }

  function reserveSlot({serviceId, optometristId, startAt}) {
    const slot = listOpenSlots(optometristId).find(
      (candidate) => Date.parse(candidate.startAt) === Date.parse(startAt),
    );
    if (!slot) {
      throw createSlotTakenError();
    }
    return {
      startAt: slot.startAt,
      endAt: getEndAt(slot.startAt, serviceId),
      optometristId: slot.optometristId,
      optometristName: findById(data.optometrists, slot.optometristId).displayName,
    };
  }

  function buildStatusFields(status) {
    const isBooked = status === 'booked';
    return {status, canCancel: isBooked, canReschedule: isBooked, nextStatuses: isBooked ? ['cancelled'] : []};
  }

  function createAppointment({body}) {
    const appointment = {
      id: body.id ?? createId(),
      patientId: data.patient.id,
      patientName: data.patient.fullName,
      serviceId: body.serviceId,
      serviceName: findById(data.services, body.serviceId).name,
      reason: body.reason ?? '',
      reminderSentAt: null,
      confirmedAt: null,
      canConfirm: false,
      noticeStatus: null,
      revision: 0,
      updatedAt: getNow(),
      ...reserveSlot(body),
      ...buildStatusFields('booked'),
    };
    data.appointments.push(appointment);
    return appointment;
  }

  function updateAppointment({params, body}) {
    const appointment = findById(data.appointments, params.appointmentId);
    const changes = body.status ? buildStatusFields(body.status) : reserveSlot({...appointment, ...body});
    return Object.assign(appointment, changes, {revision: appointment.revision + 1, updatedAt: getNow()});
  }

  function listAppointments({query: {period, date}}) {
    const appointments = data.appointments
      .filter(({status}) => !period || (period === 'upcoming') === (status === 'booked'))
      .filter(({startAt}) => !date || getDateInZone(startAt, data.practice.timeZone) === date);
    return buildPage(appointments.sort((a, b) => a.startAt.localeCompare(b.startAt)));
  }

  function getSchedule({query: {date}}) {
    const [startAt, endAt] = ['09:00', '17:00'].map((time) => createInstant(date, time, data.practice.timeZone));
    const columns = data.optometrists.map(({id, displayName}) => ({
      optometristId: id,
      optometristName: displayName,
      active: true,
      working: [{startAt, endAt}],
      timeOff: [],
    }));
    return {columns};
  }

  return [
    {method: 'GET', path: '/schedule', status: 200, handle: getSchedule},
    {method: 'GET', path: '/services', status: 200, handle: () => buildPage(data.services)},
    {method: 'GET', path: '/optometrists', status: 200, handle: () => buildPage(data.optometrists)},
    {method: 'GET', path: '/slots', status: 200, handle: listSlots},
    {method: 'GET', path: '/slots/days', status: 200, handle: listSlotDays},
    {method: 'GET', path: '/slots/next', status: 200, handle: listNextOpenings},
    {method: 'GET', path: '/appointments', status: 200, handle: listAppointments},
    {method: 'POST', path: '/appointments', status: 201, handle: createAppointment},
    {method: 'PATCH', path: '/appointments/{appointmentId}', status: 200, handle: updateAppointment},
    {
      method: 'GET',
      path: '/appointments/{appointmentId}',
      status: 200,
      handle: ({params}) => findById(data.appointments, params.appointmentId),
    },
  ];
}
