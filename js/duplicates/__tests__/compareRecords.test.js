import {screen} from '@testing-library/react-native';
import {PATIENT_ID} from '../../../test/fixtures';
import {pressButton, pressControl} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import {CompareRecordsScreen} from '../CompareRecordsScreen';

const DUPLICATE_ID = '0b9f2c64-3c1e-4a55-9a43-6f1d2e7c8b90';

function buildSummary(patient, accountEmail = null) {
  const details = {fullName: 'Marie Bélanger', dateOfBirth: '1984-03-02', email: '', phone: '', archived: false};
  return {
    patient: {...details, createdAt: '2026-01-05T15:00:00Z', hasAccount: Boolean(accountEmail), ...patient},
    accountEmail,
    guardianEmails: [],
    visitCount: 1,
    upcomingVisitCount: 0,
    lastVisitAt: null,
    examCount: 0,
    historyCount: 0,
    planCount: 0,
    prescriptionCount: 0,
  };
}

function renderComparison(stubs) {
  const compareDuplicates = {
    record: buildSummary({id: PATIENT_ID, phone: '+12075550101'}),
    duplicate: buildSummary({id: DUPLICATE_ID, phone: '+12075550102', email: 'marie@example.com'}, 'mb@example.com'),
  };
  const params = {patientId: PATIENT_ID, duplicateId: DUPLICATE_ID};
  return renderScreen(CompareRecordsScreen, {role: 'admin', params, stubs: {compareDuplicates, ...stubs}});
}

test('a merge takes the chosen details, and those that only the duplicate has', async () => {
  const {api, navigation} = await renderComparison({mergePatients: null});

  await pressControl('radio', 'Record B: +12075550102');
  await pressButton('Merge records');
  await pressButton('Merge');

  expect(api.getRequests('mergePatients')).toMatchObject([{body: {fieldsFromDuplicate: ['email', 'phone']}}]);
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('the confirmation names the logins that gain access', async () => {
  await renderComparison();

  await pressButton('Merge records');

  expect(screen.getByText(/mb@example.com will have access to the merged record/)).toBeOnTheScreen();
});

test('overlapping visits keep the comparison open with the reason', async () => {
  const {navigation} = await renderComparison({
    mergePatients: new ApiError(409, 'patient_overlap', 'Both have a visit.'),
  });

  await pressButton('Merge records');
  await pressButton('Merge');

  expect(screen.getAllByText('Both have a visit.')).not.toHaveLength(0);
  expect(navigation.getCurrentRoute().name).not.toBe('Previous');
});

test('a pair can be marked as different people', async () => {
  const {api} = await renderComparison({dismissDuplicate: null});

  await pressButton('They’re different people');
  await pressButton('Keep both');

  expect(api.getRequests('dismissDuplicate')).toHaveLength(1);
});
