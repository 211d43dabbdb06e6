export const PRACTICE = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Harbor Eye Care',
  timeZone: 'America/New_York',
  phone: '+12125550142',
  address: '12 Harbor Street',
  reminderLeadHours: 24,
  cancelCutoffHours: 12,
};
export const SESSION_ID = 'a'.repeat(64);
export const PATIENT_ID = '00000000-0000-4000-8000-000000000002';
export const OPTOMETRIST_ID = '00000000-0000-4000-8000-000000000003';

/** Returns the body of `GET /me` for `role`, with `overrides.account`, `.member` and `.practice` merged in. */
export function buildMe(role, overrides = {}) {
  const account = {id: '00000000-0000-4000-8000-000000000004', email: 'maya@example.com', ...overrides.account};
  if (role === 'noPractice') {
    return {sessionId: SESSION_ID, account, member: null, practice: null, dependants: []};
  }
  const member = {
    id: '00000000-0000-4000-8000-000000000005',
    role,
    isOwner: role === 'admin',
    patientId: role === 'patient' ? PATIENT_ID : null,
    optometristId: role === 'optometrist' ? OPTOMETRIST_ID : null,
    pushEnabled: true,
    emailEnabled: true,
    guardianPhone: '',
    ...overrides.member,
  };
  return {
    sessionId: SESSION_ID,
    dependants: [],
    ...overrides,
    account,
    member,
    practice: {...PRACTICE, ...overrides.practice},
  };
}

export function buildList(results, next = null) {
  return {results, next};
}
