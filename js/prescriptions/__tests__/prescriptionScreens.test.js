import {screen} from '@testing-library/react-native';
import {OPTOMETRIST_ID} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {ApiError, createNetworkError} from '../../../test/stubApi';
import {IssuePrescriptionScreen} from '../IssuePrescriptionScreen';
import {prescriptionSchema} from '../prescriptionSchema';
import {PrescriptionScreen} from '../PrescriptionScreen';
import {buildPrescription} from './fixtures';

const NO_LICENSE = {obstacles: [{code: 'no_license_number', message: 'Your profile has no license number.'}]};

function renderIssueForm(previewOverrides, role = 'optometrist') {
  const dates = {earliestExpiryDate: '2027-01-15', latestExpiryDate: '2032-01-14'};
  const preview = buildPrescription({examVersion: 2, supersedes: null, obstacles: [], ...dates, ...previewOverrides});
  return renderScreen(IssuePrescriptionScreen, {
    role,
    me: {member: {optometristId: OPTOMETRIST_ID}},
    params: {examId: 'exam-1'},
    routeNames: ['Prescription', 'OptometristForm'],
    stubs: {getPrescriptionPreview: preview, issuePrescription: buildPrescription()},
  });
}

function renderPrescription(overrides, role = 'patient') {
  return renderScreen(PrescriptionScreen, {
    role,
    params: {prescriptionId: 'prescription-1'},
    stubs: {getPrescription: buildPrescription(overrides)},
  });
}

test('the form has the limits of the API', () => {
  expectFormLimitsToMatchApi(prescriptionSchema, 'NewPrescriptionRequest');
});

test('a prescription is issued from the exam version on screen', async () => {
  const {api, navigation} = await renderIssueForm();
  await pressControl('radio', '2 years');

  await pressButton('Issue prescription');

  expect(api.getRequests('issuePrescription')).toMatchObject([
    {body: {examId: 'exam-1', examVersion: 2, expiresOn: '2029-01-14'}},
  ]);
  expect(navigation.getCurrentRoute().name).toBe('Prescription');
});

test('an expiry date is required', async () => {
  await renderIssueForm();

  await pressButton('Issue prescription');

  expect(screen.getByText('Choose an expiry date')).toBeOnTheScreen();
});

test('a correction names the prescription that it supersedes and starts from its expiry date', async () => {
  const {api} = await renderIssueForm({supersedes: buildPrescription({id: 'original', expiresOn: '2028-03-01'})});

  await pressButton('Issue correction');

  expect(api.getRequests('issuePrescription')).toMatchObject([
    {body: {supersedesId: 'original', expiresOn: '2028-03-01'}},
  ]);
});

test('an admin is led to the missing license number', async () => {
  const {navigation} = await renderIssueForm(NO_LICENSE, 'admin');

  await pressButton('Add it');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'OptometristForm',
    params: {optometristId: OPTOMETRIST_ID},
  });
});

test('an optometrist is told who can add the missing license number', async () => {
  await renderIssueForm(NO_LICENSE);

  expect(screen.getByText(/Ask your practice’s admin/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Issue prescription'})).toBeDisabled();
});

test('the PDF is shared with the session token', async () => {
  const {device} = await renderPrescription();

  await pressButton('Share or print');

  expect(device.controls.getState().sharedDownloads).toMatchObject([
    {
      url: expect.stringMatching(/\/prescriptions\/prescription-1\/pdf$/),
      headers: {Authorization: expect.stringMatching(/^Bearer /)},
      mimeType: 'application/pdf',
    },
  ]);
});

test('a failed download is reported', async () => {
  const {device} = await renderPrescription();
  device.controls.failNextDownload(500);

  await pressButton('Share or print');

  expect(screen.getByText('Couldn’t get the PDF. Try again.')).toBeOnTheScreen();
});

test('a download that is refused with 401 ends the session', async () => {
  const {api, device} = await renderPrescription();
  device.controls.failNextDownload(401);
  api.stub({getMe: new ApiError(401, 'not_authenticated', 'Sign in.')});

  await pressButton('Share or print');

  expect(device.controls.getState().secrets).toEqual({});
});

test('a download from an unreachable server shows the offline state', async () => {
  const {api, device} = await renderPrescription();
  device.controls.failNextDownload(undefined);
  api.stub({getMe: createNetworkError});

  await pressButton('Share or print');

  expect(screen.getByText(/Check your connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Share or print'})).toBeDisabled();
});

test('a superseded prescription warns the patient', async () => {
  await renderPrescription({status: 'superseded', supersededOn: '2027-01-20'});

  expect(screen.getByText(/Replaced by a correction on Jan 20, 2027/)).toBeOnTheScreen();
});

test('staff are warned when the exam was corrected later', async () => {
  await renderPrescription({examCorrected: true}, 'optometrist');

  expect(screen.getByText(/The exam was corrected after this was issued/)).toBeOnTheScreen();
});
