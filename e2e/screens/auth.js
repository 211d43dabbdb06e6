const {createAccount, createPractice} = require('../support');
const {fillDateOfBirth, fillField, tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const exceedIdleTimeout = (phone) => phone.clock.setFixedTime(Date.now() + 16 * 60 * 1000);

async function openCodeRequest(phone) {
  await tapButton(phone, 'Create an account');
  await phone.getByRole('heading', {name: 'What’s your email?'}).waitFor();
}

const fillEmail = (phone) => fillField(phone, 'Email', 'maya.chen@example.com');
const fillPassword = (phone) => fillField(phone, /^(Choose a password|Password)$/, 'clear-vision-2020');

async function openSetPassword(phone) {
  await phone.network.respond('POST /auth/code', {}, 202);
  await openCodeRequest(phone);
  await fillEmail(phone);
  await tapButton(phone, 'Send code');
  await phone.getByRole('heading', {name: 'Check your email'}).waitFor();
}

module.exports = [
  ...buildStateScenarios({
    name: 'sign-in',
    states: ['offline'],
    form: {
      endpoint: 'POST /auth/signin',
      submitLabel: 'Sign in',
      async fill(phone) {
        await fillEmail(phone);
        await fillPassword(phone);
      },
    },
    screenshotOnlyStates: ['saving'],
  }),
  {name: 'sign-in-invalid', steps: (phone) => tapButton(phone, 'Sign in')},
  {
    name: 'sign-in-failed',
    async steps(phone) {
      await fillField(phone, 'Email', 'nobody@example.com');
      await fillField(phone, 'Password', 'not the password');
      await tapButton(phone, 'Sign in');
      await phone.getByRole('alert').waitFor();
    },
  },
  {
    name: 'signed-out',
    role: 'patient',
    isScreenshotOnly: true,
    beforeLaunch: ({network}) =>
      network.respond('GET /me', {code: 'not_authenticated', message: 'Sign in again.'}, 401),
    steps: (phone) => phone.getByText('You’ve been signed out').waitFor(),
  },
  ...buildStateScenarios({
    name: 'request-code',
    steps: openCodeRequest,
    form: {endpoint: 'POST /auth/code', submitLabel: 'Send code', fill: fillEmail},
    screenshotOnlyStates: ['offline', 'invalid', 'saving'],
  }),
  ...buildStateScenarios({
    name: 'set-password',
    isScreenshotOnly: true,
    steps: openSetPassword,
    form: {
      endpoint: 'POST /auth/password',
      submitLabel: 'Create account',
      async fill(phone) {
        await fillField(phone, 'Code', '12345678');
        await fillPassword(phone);
      },
    },
    states: ['offline', 'saving'],
  }),
  {
    name: 'set-password-invalid',
    async steps(phone) {
      await openSetPassword(phone);
      await fillField(phone, 'Code', '1234');
      await tapButton(phone, 'Create account');
    },
  },
  ...buildStateScenarios({
    name: 'welcome',
    createAccount,
    form: {
      endpoint: 'POST /invites/redeem',
      submitLabel: 'Join practice',
      fill: (phone) => fillField(phone, 'Invite code', 'ABCD2345'),
    },
    screenshotOnlyStates: ['offline', 'saving'],
  }),
  {
    name: 'welcome-invalid',
    createAccount,
    async steps(phone) {
      await fillField(phone, 'Invite code', 'ABCD2345');
      await tapButton(phone, 'Join practice');
      await phone.getByText('Invite no longer valid').waitFor();
    },
  },
  ...buildStateScenarios({
    name: 'invite-details',
    createAccount,
    async steps(phone) {
      const {admin} = await createPractice();
      const {code} = await admin.api.post('/invites', {role: 'patient'});
      await fillField(phone, 'Invite code', code);
      await tapButton(phone, 'Join practice');
      await phone.getByRole('heading', {name: 'Who is the patient?'}).waitFor();
    },
    form: {
      endpoint: 'POST /invites/redeem',
      submitLabel: 'Join practice',
      async fill(phone) {
        await fillField(phone, 'Full name', 'Maya Chen');
        await fillDateOfBirth(phone, '1984-03-02');
      },
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'unsaved'],
  }),
  {name: 'account-loading', role: 'patient', beforeLaunch: ({network}) => network.hold('GET /me')},
  {name: 'account-error', role: 'patient', beforeLaunch: ({network}) => network.fail('GET /me')},
  {
    name: 'crash',
    role: 'patient',
    beforeLaunch: ({network}) => network.respond('GET /appointments', {results: [null, null], next: null}),
    steps: (phone) => phone.getByText('Fovea hit a problem').waitFor(),
  },
  ...buildStateScenarios({
    name: 'locked',
    role: 'optometrist',
    beforeLaunch: exceedIdleTimeout,
    form: {endpoint: 'POST /auth/verify', submitLabel: 'Unlock', fill: fillPassword},
    screenshotOnlyStates: ['offline', 'saving'],
  }),
  {
    name: 'locked-sign-out',
    role: 'optometrist',
    isScreenshotOnly: true,
    beforeLaunch: exceedIdleTimeout,
    steps: (phone) => tapButton(phone, 'Sign out'),
  },
  {
    name: 'locked-invalid',
    role: 'optometrist',
    beforeLaunch: exceedIdleTimeout,
    steps: (phone) => tapButton(phone, 'Unlock'),
  },
];
