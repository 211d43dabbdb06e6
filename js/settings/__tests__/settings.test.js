import {screen} from '@testing-library/react-native';
import {buildMe, PATIENT_ID, PRACTICE} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, pressControl, typeText} from '../../../test/interactions';
import {renderApp, setAppState} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import * as settings from '../routes';
import {contactDetailsSchema, passwordChangeSchema} from '../schemas';

const PATIENT = {id: PATIENT_ID, fullName: 'Maya Chen', dateOfBirth: '1990-01-01', email: '', phone: '+12075550101'};

function renderSettings({role = 'patient', stubs, ...options} = {}) {
  return renderApp({role, features: [settings], stubs: {getPatient: PATIENT, ...stubs}, ...options});
}

const toggleEmail = () => pressControl('switch', /Email/);

test('the form limits match the API', () => {
  expectFormLimitsToMatchApi(passwordChangeSchema, 'PasswordChangeRequest');
  expectFormLimitsToMatchApi(contactDetailsSchema, 'PatchedPatientChangesRequest', {ignoredFields: ['email']});
});

test('a toggle saves only its own preference', async () => {
  const {api} = await renderSettings();
  const me = buildMe('patient', {member: {emailEnabled: false}});
  api.stub({updatePreferences: me, getMe: me});

  await toggleEmail();

  expect(api.getRequests('updatePreferences').map(({body}) => body)).toEqual([{emailEnabled: false}]);
  expect(screen.getByRole('switch', {name: /Email/})).not.toBeChecked();
});

test('a toggle moves back when its save fails', async () => {
  await renderSettings({stubs: {updatePreferences: new ApiError(429, 'rate_limited', 'Too many tries.')}});

  await toggleEmail();

  expect(screen.getByRole('switch', {name: /Email/})).toBeChecked();
  expect(screen.getByText('Too many tries.')).toBeOnTheScreen();
});

describe('a denied notification permission', () => {
  const prepareDevice = ({controls}) => controls.setPermission('notifications', 'denied');

  test('links to the system settings', async () => {
    const {device} = await renderSettings({prepareDevice});

    await pressButton('Open settings');

    expect(device.controls.getState().settingsOpenCount).toBe(1);
  });

  test('shows "Push off" until it is granted', async () => {
    const {device} = await renderSettings({prepareDevice});
    expect(screen.getByText('Push off')).toBeOnTheScreen();

    await setAppState('background');
    device.controls.setPermission('notifications', 'granted');
    await setAppState('active');

    expect(screen.queryByText('Push off')).not.toBeOnTheScreen();
  });
});

test('the practice can be called', async () => {
  const {device} = await renderSettings();

  await pressButton(/Call the practice/);

  expect(device.controls.getState().dialedNumbers).toEqual([PRACTICE.phone]);
});

test('saving contact details sends only the edited field', async () => {
  const {api} = await renderSettings({stubs: {updatePatient: PATIENT}});
  await pressButton(/Contact details/);

  await typeText(/^Phone/, '2075550199');
  await pressButton('Save details');

  expect(api.getRequests('updatePatient').map(({body}) => body)).toEqual([{phone: '2075550199'}]);
});

test('a wrong current password is shown under its field', async () => {
  const changePassword = new ApiError(400, 'invalid', 'Check the form.', {
    currentPassword: 'That isn’t your password.',
  });
  await renderSettings({role: 'optometrist', stubs: {changePassword}});
  await pressButton(/Change password/);

  await typeText('Current password', 'wrong');
  await typeText('New password', 'clear lens harbor');
  await pressButton('Save password');

  expect(screen.getByText('That isn’t your password.')).toBeOnTheScreen();
});

test('deleting the account asks first and then signs out', async () => {
  const {api, device} = await renderSettings({stubs: {deleteAccount: {}}});

  await pressButton('Delete my account');
  expect(api.getRequests('deleteAccount')).toEqual([]);
  await pressButton('Delete account');

  expect(api.getRequests('deleteAccount')).toHaveLength(1);
  expect(await device.keychain.getSecret('token')).toBeNull();
});

test('the owner is told to transfer the practice before deleting the account', async () => {
  await renderSettings({role: 'admin'});

  await pressButton('Delete my account');

  expect(screen.getByText(/Make another admin the owner first/)).toBeOnTheScreen();
});
