const {readFile} = require('node:fs/promises');
const {expect, test} = require('./support');
const {expectHeading, openTab, tapButton} = require('./support/interactions');

async function downloadFile(phone, buttonName) {
  const [download] = await Promise.all([
    phone.waitForEvent('download'),
    phone.getByRole('button', {name: buttonName}).click(),
  ]);
  return readFile(await download.path(), 'utf8');
}

test('a patient exports their record without draft plans or exam notes', async ({practice, openPhone}) => {
  const optometrist = await practice.addOptometristAccount(await practice.addOptometrist());
  const patient = await practice.addPatientAccount();
  const {patientId} = patient;
  await optometrist.api.post('/exams', {patientId, iopOd: 15, notes: 'Suspicious disc'});
  await optometrist.api.put('/plans', {patientId, title: 'Dry eye relief', status: 'active'});
  await optometrist.api.put('/plans', {patientId, title: 'Possible glaucoma', status: 'draft'});
  const phone = await openPhone(patient);

  await openTab(phone, 'Settings');
  const content = await downloadFile(phone, /Export my record/);

  expect(content).toContain('79892-6');
  expect(content).toContain('Dry eye relief');
  expect(content).not.toMatch(/Suspicious disc|Possible glaucoma/);
});

test('the owner exports the practice, then exports and deletes a patient', async ({practice, openPhone}) => {
  await practice.addPatient({fullName: 'Maya Chen'});
  const phone = await openPhone(practice.admin);
  const openExportScreen = async () => {
    await openTab(phone, 'Practice');
    await tapButton(phone, /Export practice/);
  };

  await test.step('a worker builds the zip', async () => {
    await openExportScreen();
    await tapButton(phone, 'Create export');
    expect(await downloadFile(phone, 'Save or share')).toMatch(/^PK.*patients\.csv/s);
    await tapButton(phone, 'Back');
  });

  await test.step('the deletion dialog offers the record', async () => {
    await openTab(phone, 'Patients');
    await tapButton(phone, /^Maya Chen/);
    await tapButton(phone, 'More actions');
    await tapButton(phone, 'Delete patient');
    const bundle = JSON.parse(await downloadFile(phone, 'Export the record first'));
    expect(bundle.entry[0].resource.name).toEqual([{text: 'Maya Chen'}]);
  });

  await test.step('the deletion removes the zip', async () => {
    await phone.getByRole('textbox', {name: 'Type the patient’s name'}).fill('Maya Chen');
    await tapButton(phone, 'Delete permanently');
    await openExportScreen();
    await expectHeading(phone, 'Your export was removed');
  });
});
