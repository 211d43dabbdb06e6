import uuid from 'react-native-uuid';
import {createInstant, getToday} from '../../js/utilities/DateTime';
import {addDays} from '../../js/utilities/PlainDate';
import logins from '../demo/logins.json';

const TIME_ZONE = 'America/New_York';
const SLOT_TIMES = ['09:00', '10:00', '11:00', '14:00', '15:00'];
const SLOT_DAY_COUNT = 14;

export const createId = () => uuid.v4();
export const getNow = () => new Date().toISOString();

export function buildMember(role, fields) {
  const isOwner = role === 'admin';
  return {
    id: createId(),
    role,
    isOwner,
    patientId: null,
    optometristId: null,
    pushEnabled: true,
    emailEnabled: true,
    guardianPhone: '',
    ...fields,
  };
}

function buildOptometrist(displayName, specialties, yearsExperience, services) {
  return {
    id: createId(),
    displayName,
    specialties,
    yearsExperience,
    bio: '',
    licenseNumber: '',
    serviceIds: services.map(({id}) => id),
    active: true,
    photoId: null,
    hasAccount: true,
  };
}

function buildOpenSlots(optometrists) {
  const dates = Array.from({length: SLOT_DAY_COUNT}, (_, index) => addDays(getToday(TIME_ZONE), index + 1));
  return dates.flatMap((date) =>
    SLOT_TIMES.flatMap((time) => {
      const startAt = new Date(createInstant(date, time, TIME_ZONE)).toISOString();
      return optometrists.map(({id}) => ({date, startAt, optometristId: id}));
    }),
  );
}

export function createData() {
  const services = [
    {id: createId(), name: 'Comprehensive eye exam', durationMin: 30, active: true},
    {id: createId(), name: 'Contact lens fitting', durationMin: 45, active: true},
  ];
  const optometrists = [
    buildOptometrist('Dr. Amara Okafor', ['Glaucoma', 'Contact lenses'], 14, services),
    buildOptometrist('Dr. Erik Lindqvist', ['Dry eye'], 8, services),
  ];
  const patient = {id: createId(), fullName: 'Maya Chen'};
  const members = [
    buildMember('admin'),
    buildMember('optometrist', {optometristId: optometrists[0].id}),
    buildMember('patient', {patientId: patient.id}),
  ];

  return {
    practice: {
      id: createId(),
      name: 'Harbor Eye Care',
      timeZone: TIME_ZONE,
      phone: '+12125550142',
      address: '12 Harbor Street',
      reminderLeadHours: 24,
      cancelCutoffHours: 12,
      createdAt: getNow(),
    },
    accounts: members.map((member) => ({id: createId(), ...logins[member.role], member})),
    services,
    optometrists,
    patient,
    openSlots: buildOpenSlots(optometrists),
    appointments: [],
    invites: [],
    messages: [],
    plans: [],
  };
}
