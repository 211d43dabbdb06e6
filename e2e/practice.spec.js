const {expect, generateEmail, test, waitForCode} = require('./support');
const {addAppointment, openTimeStep} = require('./support/appointments');
const {
  expectHeading,
  fillDateOfBirth,
  fillField,
  getVisibleText,
  openTab,
  tapButton,
} = require('./support/interactions');
const {PRACTICE_TIME_ZONE} = require('./support/practiceTime');

const INVITE_CODE_PATTERN = /[A-Z0-9]{4}-[A-Z0-9]{4}/;

async function createAccountInApp(phone) {
  const email = generateEmail();
  await tapButton(phone, 'Create an account');
  await fillField(phone, 'Email', email);
  await tapButton(phone, 'Send code');
  await fillField(phone, 'Code', await waitForCode(email));
  await fillField(phone, 'Choose a password', 'quiet amber lantern');
  await tapButton(phone, 'Create account');
  await expectHeading(phone, 'Welcome to Fovea');
}

async function openProfile(phone, displayName) {
  await openTab(phone, 'Practice');
  await tapButton(phone, /^Optometrists/);
  await tapButton(phone, new RegExp(displayName));
}

test('a new admin sets up a practice and invites a patient, who joins and books', async ({openPhone}) => {
  test.slow();
  // The practice takes this phone's time zone.
  const admin = await openPhone(undefined, {timezoneId: PRACTICE_TIME_ZONE});
  await createAccountInApp(admin);
  await tapButton(admin, 'Create practice');
  await fillField(admin, 'Practice name', 'Lakeside Vision');
  await tapButton(admin, 'Create practice');
  await expectHeading(admin, 'Add your first service');

  await tapButton(admin, 'Add service');
  await fillField(admin, 'Name', 'Eye exam');
  await tapButton(admin, 'Save service');

  await tapButton(admin, 'Add an optometrist');
  await fillField(admin, 'Display name', 'Dr. Noor Haddad');
  await admin.getByRole('switch', {name: /^This is me/}).click();
  await tapButton(admin, 'Save profile');

  await tapButton(admin, 'Invite a patient');
  await tapButton(admin, 'Share invite');
  const [{message}] = (await admin.device.getState()).sharedTexts;
  await tapButton(admin, 'Close');
  await expect(getVisibleText(admin, 'You’re ready for bookings').last()).toBeVisible();

  const patient = await openPhone();
  await createAccountInApp(patient);
  await fillField(patient, 'Invite code', message.match(INVITE_CODE_PATTERN)[0]);
  await tapButton(patient, 'Join practice');
  await fillField(patient, 'Full name', 'Maya Chen');
  await fillDateOfBirth(patient, '1984-03-02');
  await tapButton(patient, 'Join practice');

  await openTimeStep(patient, {serviceName: 'Eye exam', optometristName: 'Dr. Noor Haddad'});
  await patient.getByRole('radio', {name: /^4:30/}).click();
  await tapButton(patient, 'Continue');
  await tapButton(patient, 'Confirm booking');

  await expectHeading(patient, 'My appointments');
  await expect(getVisibleText(patient, /· 4:30.PM/).first()).toBeVisible();
  await expect(getVisibleText(patient, 'Dr. Noor Haddad')).toBeVisible();
});

test('a photo that the admin picks shows on the booking card', async ({practice, openPhone}) => {
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const admin = await openPhone(practice.admin);
  await openProfile(admin, optometrist.displayName);

  const fileChooser = admin.waitForEvent('filechooser');
  await tapButton(admin, 'Add photo');
  await (await fileChooser).setFiles({name: 'portrait.png', mimeType: 'image/png', buffer: await admin.screenshot()});
  await expect(admin.getByRole('button', {name: 'Change photo'})).toBeVisible();
  await tapButton(admin, 'Save profile');
  await expectHeading(admin, 'Optometrists');

  const patient = await openPhone(await practice.addPatientAccount());
  await tapButton(patient, 'Book an appointment');
  await patient.getByRole('button', {name: service.name}).click();
  const photo = patient.getByRole('button', {name: optometrist.displayName}).locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 384);
});

test('deactivating an optometrist with an upcoming visit leads to that visit', async ({practice, openPhone}) => {
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const patient = await practice.addPatient({fullName: 'Simon O’Grady'});
  await addAppointment(practice, {patientId: patient.id, service, optometrist});
  const admin = await openPhone(practice.admin);
  await openProfile(admin, optometrist.displayName);

  await admin.getByRole('switch', {name: /^Active/}).click();
  await tapButton(admin, 'Save profile');

  await expect(getVisibleText(admin, 'Simon O’Grady')).toBeVisible();
});

test('the owner deletes a practice without patients and can start again', async ({practice, openPhone}) => {
  const admin = await openPhone(practice.admin);
  await openTab(admin, 'Practice');
  await tapButton(admin, /^Practice details/);

  await tapButton(admin, 'Delete practice');
  await tapButton(admin, 'Delete');

  await expectHeading(admin, 'Welcome to Fovea');
});
