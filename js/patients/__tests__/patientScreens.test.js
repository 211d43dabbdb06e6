import {act, screen} from '@testing-library/react-native';
import {buildList} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {buildExam, buildPatient, buildRecord, buildRecordStubs} from '../../../test/recordFixtures';
import {advanceTime, renderApp, renderScreen} from '../../../test/render';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import * as exams from '../../exams/routes';
import {historyEntrySchema} from '../history/HistoryEntrySheet';
import {PatientDetailsScreen} from '../PatientDetailsScreen';
import {patientSchema} from '../patientSchema';
import {SEARCH_DEBOUNCE_MS} from '../PatientSearch';
import {PatientsScreen} from '../PatientsScreen';
import {deletionSchema} from '../record/DeletePatientSheet';
import {PatientRecordScreen} from '../record/PatientRecordScreen';
import * as patients from '../routes';

function renderPatients(stubs) {
  return renderScreen(PatientsScreen, {role: 'optometrist', routeNames: ['PatientRecord'], stubs});
}

function renderRecord({role = 'optometrist', stubs, ...recordFields} = {}) {
  return renderScreen(PatientRecordScreen, {
    role,
    params: {patientId: 'patient-maya'},
    stubs: {...buildRecordStubs(recordFields), listHistoryEntries: buildList([]), ...stubs},
  });
}

function createPendingResponse() {
  const response = {};
  response.promise = new Promise((resolve) => {
    response.resolve = resolve;
  });
  return response;
}

test('the forms have the limits of the API', () => {
  expectFormLimitsToMatchApi(patientSchema, 'NewPatientRequest', {ignoredFields: ['email']});
  expectFormLimitsToMatchApi(historyEntrySchema, 'NewHistoryEntryRequest');
  expectFormLimitsToMatchApi(deletionSchema, 'PatientDeletionRequest');
});

test.each(['Recalls', 'Waitlist'])('the patient list leads to %s', async (name) => {
  const stubs = {listPatients: buildList([buildPatient()])};
  const {navigation} = await renderScreen(PatientsScreen, {role: 'optometrist', routeNames: [name], stubs});
  await pressButton(name);
  expect(navigation.getCurrentRoute().name).toBe(name);
});

describe('Patients, offline after a restart', () => {
  async function restartOffline() {
    const options = {role: 'optometrist', features: [patients]};
    const stubs = {...buildRecordStubs({patient: {fullName: 'Marie Bélanger'}}), listPatients: buildList([])};
    const {device, navigation, unmount} = await renderApp({...options, stubs});
    act(() => navigation.navigate('PatientRecord', {patientId: 'patient-maya'}));
    await advanceTime();
    unmount();
    const offlineStubs = Object.fromEntries(['getMe', ...Object.keys(stubs)].map((id) => [id, createNetworkError]));
    const app = await renderApp({...options, device, stubs: offlineStubs});
    act(() => app.navigation.navigate('Tabs', {screen: 'PatientsTab'}));
    await advanceTime();
  }

  async function searchPatients(searchText) {
    await typeText('Search patients', searchText);
    await advanceTime(SEARCH_DEBOUNCE_MS);
  }

  test('an opened record is found by name and can be read', async () => {
    await restartOffline();

    await searchPatients('bela');
    await pressButton(/^Marie Bélanger/);

    expect(screen.getByText('No allergies recorded')).toBeOnTheScreen();
  });

  test('a search for another name says which records are available', async () => {
    await restartOffline();

    await searchPatients('owen');

    expect(screen.getByText('No record available offline')).toBeOnTheScreen();
  });
});

describe('Patients', () => {
  test('fast typing sends one search', async () => {
    const {api} = await renderPatients({listPatients: buildList([buildPatient()])});

    await typeText('Search patients', 'ma');
    await typeText('Search patients', 'maya ');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    await advanceTime();

    expect(api.getRequests('listPatients').map(({query}) => query.q)).toEqual([undefined, 'maya']);
  });

  test('a duplicate is added only after a warning', async () => {
    const duplicateError = new ApiError(409, 'duplicate_patient', 'Maya Chen already has a record.');
    const {api, navigation} = await renderPatients({listPatients: buildList([]), createPatient: duplicateError});
    await pressButton('Add patient');
    await typeText('Full name', 'Maya Chen');
    await typeText('Date of birth, day', '2');
    await typeText('Date of birth, month', '3');
    await typeText('Date of birth, year', '1984');
    await pressButton('Save patient');
    expect(screen.getByText(/Maya Chen already has a record/)).toBeOnTheScreen();

    api.stub({createPatient: buildPatient()});
    await pressButton('Add anyway');

    expect(api.getRequests('createPatient')[1].body).toMatchObject({dateOfBirth: '1984-03-02', allowDuplicate: true});
    expect(navigation.getCurrentRoute()).toMatchObject({name: 'PatientRecord', params: {patientId: 'patient-maya'}});
  });

  test('the saved phone is shown in groups', async () => {
    await renderScreen(PatientDetailsScreen, {
      role: 'admin',
      params: {patientId: 'patient-maya'},
      stubs: buildRecordStubs({patient: {phone: '+12075550101'}}),
    });

    expect(await screen.findByDisplayValue('+1 207 555 0101')).toBeOnTheScreen();
  });

  test('editing the phone sends no date of birth', async () => {
    const {api} = await renderScreen(PatientDetailsScreen, {
      role: 'admin',
      params: {patientId: 'patient-maya'},
      stubs: {...buildRecordStubs({patient: {dateOfBirth: '1990-01-01'}}), updatePatient: buildPatient()},
    });

    await typeText('Phone', '(207) 555-0199');
    await pressButton('Save details');

    expect(api.getRequests('updatePatient')[0].body).toEqual({phone: '2075550199'});
  });
});

describe('Patient record', () => {
  test('the exams are requested without waiting for the record', async () => {
    const {api} = await renderRecord({stubs: {getPatientRecord: () => createPendingResponse().promise}});

    expect(api.getRequests('listExams')).toHaveLength(1);
  });

  test('allergies stay in view on another tab', async () => {
    await renderRecord({highlights: ['Penicillin', 'Latex'].map((text) => ({id: text, kind: 'allergy', text}))});

    await pressControl('tab', 'History');

    expect(screen.getByText('2 allergies: Penicillin, Latex')).toBeOnTheScreen();
  });

  test('a chart describes its readings to screen readers', async () => {
    const pressureTrend = [
      {date: '2025-10-01', od: 15, os: null},
      {date: '2026-10-06', od: 19, os: 22},
    ];

    await renderRecord({pressureTrend});

    expect(screen.getByRole('img', {name: /Left eye: 22 on Oct 6, 2026$/})).toBeOnTheScreen();
  });

  test('the call button dials the patient', async () => {
    const {device} = await renderRecord();

    await pressButton('Call Maya Chen');

    expect(device.controls.getState().dialedNumbers).toEqual(['+12075550101']);
  });

  test('an archived record points out the visits that are still booked', async () => {
    const listAppointments = ({query}) => buildList(query.period === 'upcoming' ? [{id: '1'}, {id: '2'}] : []);

    await renderRecord({patient: {archived: true}, stubs: {listAppointments}});
    await advanceTime();

    expect(screen.getByText('2 visits still booked')).toBeOnTheScreen();
  });

  test('an optometrist is offered no admin action', async () => {
    await renderRecord();

    await pressButton('More actions');

    expect(screen.getByRole('button', {name: /Archive patient/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /Delete patient|Audit log|Send a message/})).toBeNull();
  });

  test('a wrong name in the deletion dialog shows the refusal', async () => {
    const refusal = new ApiError(400, 'invalid', 'Check it.', {confirmedName: 'Type “Maya Chen” to confirm.'});
    await renderRecord({role: 'admin', stubs: {deletePatient: refusal}});
    await pressButton('More actions');
    await pressButton(/Delete patient/);

    await typeText('Type the patient’s name', 'Maya');
    await pressButton('Delete permanently');

    expect(screen.getByText('Type “Maya Chen” to confirm.')).toBeOnTheScreen();
  });

  test('a late response for an earlier patient is neither shown nor saved to', async () => {
    const lateResponse = createPendingResponse();
    const owenRecord = buildRecord({patient: {id: 'patient-owen', fullName: 'Owen Brady'}});
    const {api, navigation} = await renderApp({
      role: 'optometrist',
      features: [patients, exams],
      stubs: {
        listPatients: buildList([]),
        listExams: buildList([]),
        getPatientRecord: ({params}) => (params.patientId === 'patient-owen' ? owenRecord : lateResponse.promise),
        createExam: buildExam(),
      },
    });
    for (const patientId of ['patient-maya', 'patient-owen']) {
      act(() => navigation.navigate('PatientRecord', {patientId}));
      await advanceTime();
    }

    lateResponse.resolve(buildRecord());
    await advanceTime();
    expect(screen.queryByText('Maya Chen')).toBeNull();
    await pressButton('New exam');
    await typeText('Notes', 'Routine');
    await pressButton('Save exam');

    expect(api.getRequests('createExam')[0].body.patientId).toBe('patient-owen');
  });
});
