import {PATIENT_ID} from '../../../test/fixtures';

const EYE = {sphere: -2.25, cylinder: null, axis: null, add: null, prism: null, prismBase: null};

export function buildPrescription(overrides = {}) {
  return {
    id: 'prescription-1',
    patientId: PATIENT_ID,
    patientName: 'Maya Chen',
    status: 'valid',
    od: {...EYE, sphere: 0, cylinder: -0.75, axis: 5},
    os: EYE,
    pupillaryDistance: 62,
    remarks: '',
    examDate: '2027-01-14',
    issuedOn: '2027-01-14',
    expiresOn: '2029-01-14',
    supersededOn: null,
    prescriberName: 'Dr. Amara Okafor',
    licenseNumber: 'OPT-4821',
    ...overrides,
  };
}
