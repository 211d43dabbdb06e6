import {OPTOMETRIST_ID, PATIENT_ID} from '../../../test/fixtures';

export const DROPS = {id: 'item-1', text: 'Use drops', dueDate: null, done: true};
export const COMPRESS = {id: 'item-2', text: 'Warm compress', dueDate: '2027-02-01', done: false};

export function buildPlan(overrides = {}) {
  return {
    id: 'plan-1',
    patientId: PATIENT_ID,
    optometristId: OPTOMETRIST_ID,
    optometristName: 'Dr. Amara Okafor',
    title: 'Dry eye relief',
    diagnosis: 'Evaporative dry eye',
    goals: 'No burning',
    items: [DROPS, COMPRESS],
    status: 'active',
    followUpDate: '2027-04-08',
    followUp: {visit: null, bookingOpensOn: null},
    updatedAt: '2026-10-06T15:00:00Z',
    ...overrides,
  };
}

/** Returns the staff's view of a plan that was saved once for each of `saves`, oldest first. */
export function buildPlanDetails(...saves) {
  const versions = saves.map((overrides, index) => buildPlan({...overrides, version: index + 1})).reverse();
  const publishedVersion = versions.find(({status}) => status !== 'draft')?.version ?? null;
  return {...versions[0], patientName: 'Maya Chen', publishedVersion, enteredInErrorAt: null, versions};
}
