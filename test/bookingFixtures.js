import {buildList, OPTOMETRIST_ID, PATIENT_ID} from './fixtures';

/** Sunday 10 January 2027, 07:00 in the practice's time zone. */
export const NOW = new Date('2027-01-10T12:00:00Z');
export const APPOINTMENT_ID = '00000000-0000-4000-8000-0000000000a1';
export const SERVICE = {id: '00000000-0000-4000-8000-0000000000b1', name: 'Eye exam', durationMin: 30, active: true};

const PROFILE = {bio: '', serviceIds: [SERVICE.id], active: true};
export const OKAFOR = {
  ...PROFILE,
  id: OPTOMETRIST_ID,
  displayName: 'Dr. Amara Okafor',
  specialties: ['Glaucoma'],
  yearsExperience: 14,
};
export const LINDQVIST = {
  ...PROFILE,
  id: '00000000-0000-4000-8000-0000000000c2',
  displayName: 'Dr. Erik Lindqvist',
  specialties: [],
  yearsExperience: 8,
};

function buildSlot(startAt) {
  return {startAt, endAt: new Date(Date.parse(startAt) + SERVICE.durationMin * 60000).toISOString()};
}

export function buildSlotList(starts, cutoffBoundary = '2027-01-11T00:00:00Z') {
  return {date: starts[0]?.slice(0, 10), slots: starts.map(buildSlot), cutoffBoundary};
}

export function buildAppointment({startAt = '2027-01-14T15:15:00Z', ...fields} = {}) {
  return {
    id: APPOINTMENT_ID,
    patientId: PATIENT_ID,
    optometristId: OKAFOR.id,
    optometristName: OKAFOR.displayName,
    serviceId: SERVICE.id,
    serviceName: SERVICE.name,
    status: 'booked',
    reason: '',
    revision: 0,
    canCancel: true,
    canReschedule: true,
    ...buildSlot(startAt),
    ...fields,
  };
}

export function buildAppointmentStubs(appointments) {
  const isUpcoming = ({status}) => status === 'booked';
  return {
    listAppointments: ({query}) =>
      buildList(appointments.filter((appointment) => isUpcoming(appointment) === (query.period === 'upcoming'))),
    getAppointment: ({params}) => appointments.find(({id}) => id === params.appointmentId),
  };
}

function listSlots({query}) {
  const firstOpenDate = query.optometristId === OKAFOR.id ? '2027-01-14' : '2027-01-12';
  const date = query.findFirstOpenDate && query.date < firstOpenDate ? firstOpenDate : query.date;
  return buildSlotList([`${date}T15:00:00Z`, `${date}T15:15:00Z`]);
}

/** Dr. Lindqvist is first free on Tuesday and Dr. Okafor on Thursday. Every date has 10:00 AM and 10:15 AM. */
export const BOOKING_STUBS = {
  ...buildAppointmentStubs([]),
  listServices: buildList([SERVICE]),
  listOptometrists: buildList([OKAFOR, LINDQVIST]),
  listNextOpenings: {
    openings: [
      {optometristId: LINDQVIST.id, startAt: '2027-01-12T15:00:00Z'},
      {optometristId: OKAFOR.id, startAt: '2027-01-14T15:00:00Z'},
    ],
    bookingOpensOn: null,
  },
  listSlotDays: {dates: ['2027-01-12', '2027-01-14', '2027-01-15'], lastBookableDate: '2027-04-10'},
  listSlots,
};
