const logins = require('../dev/demo/logins.json');
const {createAccount, expect, generateEmail, listEmails, test, waitForCode} = require('./support');
const {expectHeading, fillField, tapButton} = require('./support/interactions');
const {backdateInvite} = require('./support/invites');

async function signIn(phone, email, password) {
  await fillField(phone, 'Email', email);
  await fillField(phone, 'Password', password);
  await tapButton(phone, 'Sign in');
}

async function enterEmailedCode(phone, email) {
  const previousEmailCount = (await listEmails(email)).length;
  await fillField(phone, 'Email', email);
  await tapButton(phone, 'Send code');
  await fillField(phone, 'Code', await waitForCode(email, {index: previousEmailCount}));
}

test('a user creates an account, signs out and resets the password', async ({openPhone}) => {
  const email = generateEmail();
  const phone = await openPhone();

  await tapButton(phone, 'Create an account');
  await enterEmailedCode(phone, email);
  await fillField(phone, 'Choose a password', 'first amber lantern');
  await tapButton(phone, 'Create account');
  await expectHeading(phone, 'Welcome to Fovea');

  await tapButton(phone, 'Sign out');
  await expectHeading(phone, 'Fovea');
  await expect.poll(() => phone.device.getState()).toEqual(expect.objectContaining({secrets: {}, storage: {}}));

  await tapButton(phone, 'Forgot your password?');
  await enterEmailedCode(phone, email);
  await fillField(phone, 'New password', 'second amber lantern');
  await tapButton(phone, 'Save and sign in');
  await tapButton(phone, 'Sign out');

  await signIn(phone, email, 'first amber lantern');
  await expect(phone.getByRole('alert')).toContainText("Couldn't sign in, try again");
  await signIn(phone, email, 'second amber lantern');
  await expectHeading(phone, 'Welcome to Fovea');
});

test('acceptance check 11: an invite older than 7 days is no longer valid', async ({practice, openPhone}) => {
  const invite = await practice.admin.api.post('/invites', {role: 'patient'});
  await backdateInvite(invite, 7);
  const phone = await openPhone(await createAccount());

  await fillField(phone, 'Invite code', invite.code);
  await tapButton(phone, 'Join practice');

  await expect(phone.getByText('Invite no longer valid')).toBeVisible();
});

test('a sign-out while offline revokes the token once the phone is online', async ({openPhone}) => {
  const account = await createAccount();
  const phone = await openPhone(account);
  await expectHeading(phone, 'Welcome to Fovea');
  await phone.network.goOffline();
  await tapButton(phone, 'Sign out');
  await expectHeading(phone, 'Fovea');

  await phone.network.restore();

  await expect.poll(async () => (await account.api.send('GET', '/me')).status).toBe(401);
});

test('a revoked invite is no longer valid', async ({practice, openPhone}) => {
  const invite = await practice.admin.api.post('/invites', {role: 'patient'});
  await practice.admin.api.delete(`/invites/${invite.id}`);
  const phone = await openPhone(await createAccount());

  await fillField(phone, 'Invite code', invite.code.toLowerCase());
  await tapButton(phone, 'Join practice');

  await expect(phone.getByText('Invite no longer valid')).toBeVisible();
});

test('a removed staff member is signed out while the app is open', async ({practice, openPhone}) => {
  const account = await practice.addAdminAccount();
  const {member} = await account.api.get('/me');
  let liveReady;
  const phone = await openPhone(account, {
    beforeLaunch(page) {
      const socket = page.waitForEvent('websocket', (candidate) => candidate.url().endsWith('/live'));
      liveReady = socket.then((liveSocket) => liveSocket.waitForEvent('framereceived'));
    },
  });
  await liveReady;

  await practice.admin.api.delete(`/staff/${member.id}`);

  await expect(phone.getByText('You’ve been signed out')).toBeVisible();
});

test('the preview runs on the fake API, whose 401 returns to sign-in', async ({openPhone}) => {
  const phone = await openPhone();
  await phone.goto('/?fakeApi');
  await signIn(phone, logins.patient.email, logins.patient.password);
  await tapButton(phone, 'Book an appointment');
  await phone.getByRole('button', {name: /Comprehensive eye exam/}).click();
  await phone.getByRole('button', {name: /Dr. Erik Lindqvist/}).click();
  await phone.getByRole('radio', {name: /10:00/}).click();
  await tapButton(phone, 'Continue');

  await phone.evaluate(() => window.fakeApi.failNextRequest(401, 'POST /appointments'));
  await phone.getByRole('button', {name: /^Confirm|^Book/}).click();

  await expect(phone.getByText('You’ve been signed out')).toBeVisible();
});
