import {screen} from '@testing-library/react-native';
import {buildMe} from '../../../test/fixtures';
import {expectFormLimitsToMatchApi} from '../../../test/formLimits';
import {pressButton, typeText} from '../../../test/interactions';
import {advanceTime, renderApp} from '../../../test/render';
import {ApiError, createTimeoutError} from '../../../test/stubApi';
import * as auth from '../routes';
import {setPasswordSchema, signInSchema} from '../schemas';

const PASSWORD = ' correct horse ';

function renderSignedOut(stubs) {
  const session = {token: 'new-token'};
  return renderApp({
    role: 'signedOut',
    features: [auth],
    stubs: {getMe: buildMe('noPractice'), signIn: session, requestCode: undefined, setPassword: session, ...stubs},
  });
}

async function signIn(email = 'maya@example.com') {
  await typeText('Email', email);
  await typeText('Password', PASSWORD);
  await pressButton('Sign in');
}

async function requestCode(linkLabel) {
  await typeText('Email', 'maya@example.com');
  await pressButton(linkLabel);
  await pressButton('Send code');
}

describe('sign-in', () => {
  test('normalizes the email and sends the password as typed', async () => {
    const {api} = await renderSignedOut();
    await signIn(' Maya@Example.com ');
    expect(api.getRequests('signIn')).toMatchObject([{body: {email: 'maya@example.com', password: PASSWORD}}]);
  });

  test('keeps the token in the keychain and sends it with later requests', async () => {
    const {api, device} = await renderSignedOut();
    await signIn();
    expect(device.controls.getState().secrets.token).toBe('new-token');
    expect(api.getRequests('getMe')).toMatchObject([{token: 'new-token'}]);
  });

  test('shows a 401 in the form and keeps the input', async () => {
    await renderSignedOut({signIn: new ApiError(401, 'sign_in_failed', "Couldn't sign in, try again")});
    await signIn();
    expect(screen.getByText("Couldn't sign in, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  test('can be retried after a timeout', async () => {
    const {api} = await renderSignedOut({signIn: createTimeoutError});
    await signIn();
    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
    await pressButton('Sign in');
    expect(api.getRequests('signIn')).toHaveLength(2);
  });

  test('refuses an invalid email without a request', async () => {
    const {api} = await renderSignedOut();
    await signIn('maya@');
    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(api.getRequests('signIn')).toEqual([]);
  });

  test('explains why it is shown after a session has expired', async () => {
    await renderApp({features: [auth], stubs: {getMe: new ApiError(401, 'not_authenticated', 'Sign in.')}});
    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});

describe('the emailed code', () => {
  test.each([
    ['Create an account', 'Choose a password', 'Create account'],
    ['Forgot your password?', 'New password', 'Save and sign in'],
  ])('"%s" ends signed in', async (linkLabel, passwordLabel, submitLabel) => {
    const {api} = await renderSignedOut();
    await requestCode(linkLabel);
    await typeText('Code', '1234 5678\n');
    await typeText(passwordLabel, PASSWORD);
    await pressButton(submitLabel);
    const body = {email: 'maya@example.com', code: '12345678', password: PASSWORD};
    expect(api.getRequests('setPassword')).toMatchObject([{body}]);
    expect(screen.getByText('Welcome to Fovea')).toBeOnTheScreen();
  });

  test('a wrong code shows under its field and keeps the password', async () => {
    await renderSignedOut({
      setPassword: new ApiError(400, 'invalid', 'Check the form.', {code: 'That code is wrong.'}),
    });
    await requestCode('Create an account');
    await typeText('Code', '12345678');
    await typeText('Choose a password', PASSWORD);
    await pressButton('Create account');
    expect(screen.getByText('That code is wrong.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Choose a password').props.value).toBe(PASSWORD);
  });

  test('can be resent once every 30 seconds', async () => {
    const {api} = await renderSignedOut();
    await requestCode('Create an account');
    expect(screen.getByRole('button', {name: /Send a new code/})).toBeDisabled();
    await advanceTime(30000);
    await pressButton('Send a new code');
    expect(api.getRequests('requestCode')).toHaveLength(2);
    expect(screen.getByRole('button', {name: /Send a new code/})).toBeDisabled();
  });
});

test.each([
  ['SignInRequest', signInSchema],
  ['NewPasswordRequest', setPasswordSchema],
])('the form has the limits of %s', (componentName, schema) => {
  expectFormLimitsToMatchApi(schema, componentName);
});
