import {buildList, OPTOMETRIST_ID, PATIENT_ID} from '../../../test/fixtures';

export const TODAY = '2027-01-14';

/** The instant of `clockTime` in New York in winter. */
export function getInstant(clockTime, date = TODAY) {
  return new Date(`${date}T${clockTime}:00-05:00`).toISOString();
}

export const NOW = new Date(getInstant('10:12'));

export const SERVICE = {id: 'service-1', name: 'Eye exam', durationMin: 30, active: true};
export const OKAFOR = {id: OPTOMETRIST_ID, displayName: 'Dr. Okafor', serviceIds: [SERVICE.id], active: true};
export const LINDQVIST = {...OKAFOR, id: 'optometrist-2', displayName: 'Dr. Lindqvist'};
export const PATIENT = {id: PATIENT_ID, fullName: 'Maya Chen', dateOfBirth: '1984-03-02', archived: false};

export function buildColumn(optometrist, fields) {
  return {
    optometristId: optometrist.id,
    optometristName: optometrist.displayName,
    active: true,
    working: [{startAt: getInstant('09:00'), endAt: getInstant('17:00')}],
    timeOff: [],
    ...fields,
  };
}

export function buildVisit(fields) {
  return {
    id: 'visit-1',
    patientId: PATIENT.id,
    patientName: PATIENT.fullName,
    optometristId: OKAFOR.id,
    optometristName: OKAFOR.displayName,
    serviceId: SERVICE.id,
    serviceName: SERVICE.name,
    startAt: getInstant('10:30'),
    endAt: getInstant('11:00'),
    status: 'booked',
    reason: '',
    nextStatuses: ['checked_in', 'cancelled'],
    canCancel: true,
    canReschedule: true,
    noticeStatus: null,
    ...fields,
  };
}

export function buildCandidate(state) {
  return {optometristId: LINDQVIST.id, optometristName: LINDQVIST.displayName, state};
}

export const PRACTICE_STUBS = {
  listServices: buildList([SERVICE]),
  listOptometrists: buildList([OKAFOR, LINDQVIST]),
};
