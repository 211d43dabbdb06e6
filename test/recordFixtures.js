import {EMPTY_EXAM} from '../js/exams/measurements';
import {buildList} from './fixtures';

export function buildPatient(fields) {
  return {
    id: 'patient-maya',
    fullName: 'Maya Chen',
    dateOfBirth: '1984-03-02',
    email: 'maya@example.com',
    phone: '+12075550101',
    archived: false,
    hasAccount: false,
    createdAt: '2022-10-01T14:00:00Z',
    ...fields,
  };
}

/** An exam as `GET /exams/:id` returns it. `earlierVersions` are listed after the current one. */
export function buildExam({od, os, earlierVersions = [], ...fields} = {}) {
  const exam = {
    ...EMPTY_EXAM,
    id: 'exam-1',
    patientId: 'patient-maya',
    patientName: 'Maya Chen',
    examDate: '2026-10-06',
    version: earlierVersions.length + 1,
    authorName: 'Dr. Amara Okafor',
    createdAt: '2026-10-06T14:40:00Z',
    enteredInErrorAt: null,
    enteredInErrorBy: '',
    od: {...EMPTY_EXAM.od, sphere: -2.25, cylinder: -0.75, axis: 175, acuity: '20/20', ...od},
    os: {...EMPTY_EXAM.os, sphere: -1.75, cylinder: -0.5, axis: 10, acuity: '20/25', ...os},
    ...fields,
  };
  return {...exam, versions: [exam, ...earlierVersions]};
}

export function buildRecord({patient, ...fields} = {}) {
  return {
    patient: buildPatient(patient),
    highlights: [],
    guardianships: [],
    latestRefraction: null,
    pressureTrend: [],
    sphericalEquivalentTrend: [],
    ...fields,
  };
}

export function buildRecordStubs(fields) {
  return {getPatientRecord: buildRecord(fields), listExams: buildList([])};
}
