const {createAccount, createPractice} = require('../support');
const {fillField, tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const exceedIdleTimeout = (phone) => phone.clock.setFixedTime(Date.now() + 16 * 60 * 1000);

async function openCodeRequest(phone) {
  await tapButton(phone, 'Create an account');
  await phone.getByRole('heading', {name: 'What’s your email?'}).waitFor();
}

module.exports = [
  ...buildStateScenarios({name: 'sign-in', states: ['offline']}),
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
  {name: 'request-code', steps: openCodeRequest},
  {
    name: 'set-password-invalid',
    beforeLaunch: ({network}) => network.respond('POST /auth/code', {}, 202),
    async steps(phone) {
      await openCodeRequest(phone);
      await fillField(phone, 'Email', 'maya.chen@example.com');
      await tapButton(phone, 'Send code');
      await fillField(phone, 'Code', '1234');
      await tapButton(phone, 'Create account');
    },
  },
  {name: 'welcome', createAccount},
  {
    name: 'welcome-invalid',
    createAccount,
    async steps(phone) {
      await fillField(phone, 'Invite code', 'ABCD2345');
      await tapButton(phone, 'Join practice');
      await phone.getByText('Invite no longer valid').waitFor();
    },
  },
  {
    name: 'invite-details',
    createAccount,
    async steps(phone) {
      const {admin} = await createPractice();
      const {code} = await admin.api.post('/invites', {role: 'patient'});
      await fillField(phone, 'Invite code', code);
      await tapButton(phone, 'Join practice');
      await phone.getByRole('heading', {name: 'Who is the patient?'}).waitFor();
    },
  },
  {name: 'account-loading', role: 'patient', beforeLaunch: ({network}) => network.hold('GET /me')},
  {name: 'account-error', role: 'patient', beforeLaunch: ({network}) => network.fail('GET /me')},
  {name: 'locked', role: 'optometrist', beforeLaunch: exceedIdleTimeout},
  {
    name: 'locked-invalid',
    role: 'optometrist',
    beforeLaunch: exceedIdleTimeout,
    steps: (phone) => tapButton(phone, 'Unlock'),
  },
];
