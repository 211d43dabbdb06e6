const {readFile} = require('node:fs/promises');
const {expect, test} = require('./support');
const {addAppointment} = require('./support/appointments');
const {expectHeading, fillField, openTab, tapButton, tapRadio} = require('./support/interactions');
const {getPracticeInstant} = require('./support/practiceTime');

async function openPlanEditor(phone, title) {
  await openTab(phone, 'Patients');
  await tapButton(phone, /^Maya Chen/);
  await openTab(phone, 'Plans');
  await tapButton(phone, title);
  await tapButton(phone, 'Edit plan');
}

test('a visit goes from check-in through exam, prescription and plan to the patient', async ({practice, openPhone}) => {
  test.slow();
  await practice.admin.api.patch('/practice', {address: '48 Chandlers Row', phone: '+12075550100'});
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist({licenseNumber: 'OPT-4821'});
  const patient = await practice.addPatientAccount();
  const startAt = getPracticeInstant(0, '10:00');
  await addAppointment(practice, {patientId: patient.patientId, service, optometrist, startAt});
  const staffPhone = await openPhone(await practice.addOptometristAccount(optometrist));

  await test.step('check in and record the exam', async () => {
    await tapButton(staffPhone, /^Maya Chen.*Booked$/);
    await tapButton(staffPhone, 'Check in');
    await tapButton(staffPhone, /^Maya Chen.*Checked in$/);
    await tapButton(staffPhone, 'New exam');
    await tapButton(staffPhone, /^Right sphere/);
    await tapRadio(staffPhone, 'Plus');
    await tapRadio(staffPhone, '2');
    await tapButton(staffPhone, 'Done');
    await tapButton(staffPhone, 'Copy right to left');
    await tapButton(staffPhone, 'Save exam');
  });

  await test.step('issue the prescription', async () => {
    await tapButton(staffPhone, 'Issue prescription');
    await tapRadio(staffPhone, '2 years');
    await tapButton(staffPhone, 'Issue prescription');
    await expectHeading(staffPhone, 'Prescription · Maya Chen');
    await tapButton(staffPhone, 'Back');
    await expectHeading(staffPhone, 'Exam · Maya Chen');
    await tapButton(staffPhone, 'Back');
  });

  await test.step('save a draft plan', async () => {
    await tapButton(staffPhone, /^Maya Chen.*Checked in$/);
    await tapButton(staffPhone, 'Open record');
    await openTab(staffPhone, 'Plans');
    await tapButton(staffPhone, 'New plan');
    await fillField(staffPhone, 'Title', 'Getting used to glasses');
    await tapButton(staffPhone, 'Add a step');
    await fillField(staffPhone, 'Step 1', 'Wear them for reading');
    await tapButton(staffPhone, 'Save draft');
    await tapButton(staffPhone, /Getting used to glasses/);
  });

  const patientPhone = await openPhone(patient);

  await test.step('acceptance check 8: the draft is hidden, and appears once it is active', async () => {
    await openTab(patientPhone, 'My care');
    await expect(patientPhone.getByText('No treatment plans yet')).toBeVisible();
    await tapButton(staffPhone, 'Edit plan');
    await tapRadio(staffPhone, 'Active');
    await tapButton(staffPhone, 'Save plan');
    await expectHeading(patientPhone, 'Getting used to glasses');
    await expect(patientPhone.getByText('Wear them for reading')).toBeVisible();
  });

  await test.step('the patient reads and shares the prescription', async () => {
    await openTab(patientPhone, 'Prescriptions');
    await expect(patientPhone.getByRole('group', {name: /^Left \(OS\), Sphere \+2\.00/})).toBeVisible();
    const [download] = await Promise.all([
      patientPhone.waitForEvent('download'),
      tapButton(patientPhone, 'Share or print'),
    ]);
    expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
  });
});

test('two optometrists edit one plan and lose nothing', async ({practice, openPhone}) => {
  const patient = await practice.addPatient();
  const amara = await practice.addOptometristAccount(await practice.addOptometrist());
  const erik = await practice.addOptometristAccount(await practice.addOptometrist({displayName: 'Dr. Erik Lindqvist'}));
  const content = {patientId: patient.id, title: 'Dry eye relief', status: 'active'};
  const {id: planId} = await amara.api.put('/plans', content);
  const phone = await openPhone(amara);
  await openPlanEditor(phone, /Dry eye relief/);
  await tapButton(phone, 'Add a step');
  await fillField(phone, 'Step 1', 'Warm compress');

  await erik.api.put('/plans', {...content, planId, baseVersion: 1, goals: 'No burning', items: [{text: 'Use drops'}]});
  await tapButton(phone, 'Review changes');
  await expect(phone.getByRole('dialog').getByText('Use drops')).toBeVisible();
  await tapButton(phone, 'Combine with my changes');
  await tapButton(phone, 'Save plan');

  await expect(phone.getByRole('button', {name: /^Version 3/})).toBeVisible();
  expect(await amara.api.get(`/plans/${planId}`)).toMatchObject({
    goals: 'No burning',
    items: [{text: 'Use drops'}, {text: 'Warm compress'}],
  });
});
