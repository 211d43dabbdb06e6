import {act, screen} from '@testing-library/react-native';
import {buildMe} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, typeText} from '../../../test/interactions';
import {renderApp} from '../../../test/render';
import {ApiError} from '../../../test/stubApi';
import * as auth from '../routes';
import {inviteDetailsSchema} from '../schemas';

const EmptyScreen = () => null;
const HOME_TABS = {tabs: ['AppointmentsTab', 'ScheduleTab'].map((name) => ({name, component: EmptyScreen}))};
const INVALID_INVITE = new ApiError(400, 'invite_invalid', 'Invite no longer valid', {code: 'Invite no longer valid'});

const requireDetails = (fields) => new ApiError(400, 'details_required', 'You’re joining Harbor Eye Care.', fields);

async function enterCode(code, stubs) {
  const app = await renderApp({role: 'noPractice', features: [auth, HOME_TABS]});
  app.api.stub(stubs);
  await typeText('Invite code', code);
  await pressButton('Join practice');
  return app;
}

async function submitDateOfBirth() {
  await typeText(/date of birth, day/i, '1');
  await typeText(/date of birth, month/i, '2');
  await typeText(/date of birth, year/i, '1990');
  await pressButton('Join practice');
}

test('Acceptance check 11: an expired invite shows "Invite no longer valid"', async () => {
  await enterCode('ABCD2345', {redeemInvite: INVALID_INVITE});
  expect(screen.getByText('Invite no longer valid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ABCD2345');
});

test('a staff code typed with a hyphen and spaces opens the schedule, unlocked', async () => {
  const me = buildMe('optometrist');
  const {api} = await enterCode(' ABCD-2345 ', {redeemInvite: me, getMe: me});
  expect(api.getRequests('redeemInvite')).toMatchObject([{body: {code: 'ABCD2345'}}]);
  expect(await screen.findByRole('tab', {name: 'Schedule'})).toBeOnTheScreen();
});

test('a practice cannot be created offline', async () => {
  const {device} = await renderApp({role: 'noPractice', features: [auth, HOME_TABS]});
  act(() => device.controls.setOnline(false));
  expect(screen.getByRole('button', {name: 'Create practice'})).toBeDisabled();
});

test('an incomplete code is refused without a request', async () => {
  const {api} = await enterCode('ABCD', {});
  expect(screen.getByText('Enter the 8 characters of your invite code')).toBeOnTheScreen();
  expect(api.getRequests('redeemInvite')).toEqual([]);
});

test('a code without a record asks for a name and a date of birth, then joins', async () => {
  const {api} = await enterCode('ABCD2345', {redeemInvite: requireDetails({fullName: 'Name', dateOfBirth: 'Date'})});
  api.stub({redeemInvite: buildMe('patient'), getMe: buildMe('patient')});
  await typeText('Full name', 'Maya Chen');
  await submitDateOfBirth();
  const expectedBody = {code: 'ABCD2345', fullName: 'Maya Chen', dateOfBirth: '1990-02-01'};
  expect(api.getRequests('redeemInvite').at(-1).body).toEqual(expectedBody);
  expect(await screen.findByRole('tab', {name: 'Appointments'})).toBeOnTheScreen();
});

test('a code for an existing record asks only for the date of birth', async () => {
  await enterCode('ABCD2345', {redeemInvite: requireDetails({dateOfBirth: 'Date'})});
  expect(screen.getByLabelText('Patient’s date of birth, year')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('a code that is revoked during the details step says so', async () => {
  const {api} = await enterCode('ABCD2345', {redeemInvite: requireDetails({dateOfBirth: 'Date'})});
  api.stub({previewInvite: INVALID_INVITE});
  await submitDateOfBirth();
  expect(screen.getByText('Invite no longer valid')).toBeOnTheScreen();
});

test('the details form has the limits of RedemptionRequest', () => {
  expectFormLimitsToMatchApi(inviteDetailsSchema, 'RedemptionRequest');
});
