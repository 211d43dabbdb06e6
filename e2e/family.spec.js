const {createAccount, expect, test, waitForEmail} = require('./support');
const {openTimeStep} = require('./support/appointments');
const {CHILD} = require('./support/family');
const {expectHeading, fillDateOfBirth, fillField, openTab, tapButton} = require('./support/interactions');

async function openFamilyAccess(phone, fullName) {
  await openTab(phone, 'Patients');
  await phone.getByRole('button', {name: fullName}).click();
  await tapButton(phone, 'More actions');
  await tapButton(phone, 'Family access');
}

test('a parent adds a child, books, reads shared care and loses it all on revocation', async ({
  practice,
  openPhone,
}) => {
  await practice.addService({name: 'Eye exam'});
  await practice.addOptometrist();
  const parent = await practice.addPatientAccount();
  const phone = await openPhone(parent);

  await openTab(phone, 'Settings');
  await tapButton(phone, 'Family');
  await tapButton(phone, 'Add a child');
  await fillField(phone, 'Child’s full name', CHILD.fullName);
  await fillDateOfBirth(phone, CHILD.dateOfBirth);
  await tapButton(phone, 'Add child');
  await expect(phone.getByRole('button', {name: 'Remove Leo Chen'})).toBeVisible();
  await tapButton(phone, 'Back');

  await openTab(phone, 'Appointments');
  await openTimeStep(phone, {serviceName: 'Eye exam', optometristName: 'Dr. Amara Okafor'});
  await phone.getByRole('radio', {name: /^4:30/}).click();
  await tapButton(phone, 'Continue');
  await tapButton(phone, 'Confirm booking');
  await tapButton(phone, 'Add to calendar');
  expect((await waitForEmail(parent.email, /booked/)).text).toContain('Leo Chen’s appointment');

  const {dependants} = await parent.api.get('/me');
  await practice.admin.api.post('/history', {patientId: dependants[0].patientId, kind: 'allergy', text: 'Latex'});
  await openTab(phone, 'My care');
  await expectHeading(phone, 'Not shared with you');
  const staff = await openPhone(practice.admin);
  await openFamilyAccess(staff, CHILD.fullName);
  await staff.getByRole('switch', {name: /Can read care/}).click();
  await tapButton(staff, 'Share care');
  await openTab(phone, 'History');
  await expect(phone.getByText('Latex')).toBeVisible();

  await tapButton(staff, 'Revoke access');
  await tapButton(staff, 'Revoke');
  await expect(phone.getByText('Latex')).toBeHidden();
  await expect(phone.getByRole('button', {name: /change person/})).toBeHidden();
  await expect
    .poll(() => phone.device.getState())
    .toMatchObject({calendarEvents: [], displayedNotifications: [], scheduledNotifications: []});
});

test('a parent who is not a patient joins with a guardian invite', async ({practice, openPhone}) => {
  await practice.addPatient(CHILD);
  const staff = await openPhone(practice.admin);
  await openFamilyAccess(staff, CHILD.fullName);
  await tapButton(staff, 'Invite a guardian');
  await expectHeading(staff, 'Guardian invite');
  const {results: invites} = await practice.admin.api.get('/invites');
  await tapButton(staff, 'Close');

  const phone = await openPhone(await createAccount());
  await fillField(phone, 'Invite code', invites[0].code);
  await tapButton(phone, 'Join practice');
  await fillDateOfBirth(phone, CHILD.dateOfBirth, 'Patient’s date of birth');
  await fillField(phone, 'Your full name', 'Maya Chen');
  await tapButton(phone, 'Join practice');
  await tapButton(phone, 'Add to my family');

  await expect(phone.getByRole('button', {name: 'For Leo Chen, change person'})).toBeVisible();
  await expect(staff.getByText('Maya Chen', {exact: true})).toBeVisible();
});

test('a patient becomes the carer of an adult', async ({practice, openPhone}) => {
  const father = await practice.addPatient({fullName: 'Henry Chen', dateOfBirth: '1949-08-03'});
  const {code} = await practice.admin.api.post('/invites', {role: 'patient', targetId: father.id, forGuardian: true});
  const phone = await openPhone(await practice.addPatientAccount());

  await openTab(phone, 'Settings');
  await tapButton(phone, 'Family');
  await tapButton(phone, 'Enter an invite code');
  await fillField(phone, 'Invite code', code);
  await tapButton(phone, 'Continue');
  await fillDateOfBirth(phone, father.dateOfBirth, 'Patient’s date of birth');
  await tapButton(phone, 'Continue');
  await tapButton(phone, 'Add to my family');

  await expect(phone.getByRole('button', {name: 'Remove Henry Chen'})).toBeVisible();
});
