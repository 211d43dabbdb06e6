const {expect, test} = require('./support');
const {fillDateOfBirth, openTab, tapButton} = require('./support/interactions');

async function pressTiles(phone, ...names) {
  const sheet = phone.getByRole('dialog');
  for (const name of names) {
    await sheet
      .getByRole('radio', {name, exact: true})
      .or(sheet.getByRole('button', {name, exact: true}))
      .click();
  }
}

async function openRecord(phone, searchText, name) {
  await openTab(phone, 'Patients');
  await phone.getByRole('searchbox').fill(searchText);
  await phone.getByRole('button', {name: 'Add a new patient'}).waitFor();
  await phone.getByRole('button', {name}).click();
}

async function chooseAction(phone, name) {
  await phone.getByRole('button', {name: 'More actions'}).click();
  await phone.getByRole('dialog').getByRole('button', {name}).click();
}

test('staff add a patient, record an allergy and an exam, and correct the exam', async ({practice, openPhone}) => {
  const phone = await openPhone(practice.admin);
  await openTab(phone, 'Patients');
  await phone.getByRole('searchbox').fill('marie bélanger');
  await phone.getByRole('button', {name: 'Add a new patient'}).click();
  await fillDateOfBirth(phone, '1990-01-01');
  await phone.getByRole('button', {name: 'Save patient'}).click();

  await openTab(phone, 'History');
  await expect(phone.getByRole('button', {name: /Marie Bélanger Jan 1, 1990/})).toBeVisible();
  await phone.getByRole('button', {name: 'Add to history'}).click();
  await phone.getByRole('radio', {name: 'Allergy'}).click();
  await phone.getByRole('textbox', {name: 'Details'}).fill('Latex');
  await phone.getByRole('button', {name: 'Save entry'}).click();
  await expect(phone.getByText('Allergy: Latex')).toBeVisible();

  await openTab(phone, 'Exams');
  await phone.getByRole('button', {name: 'New exam'}).click();
  await tapButton(phone, /^Right sphere/);
  await pressTiles(phone, 'Plus', '1', 'Next: cylinder', 'Plus', '2', 'Next: axis', '090', 'Done');
  await phone.getByRole('button', {name: 'Copy right to left'}).click();
  await phone.getByRole('button', {name: 'Save exam'}).click();
  await expect(phone.getByRole('group', {name: 'Left (OS), Sphere +3.00, Cylinder −2.00, Axis 180'})).toBeVisible();

  await chooseAction(phone, 'Correct exam');
  await tapButton(phone, /^Left sphere/);
  await pressTiles(phone, '.25', 'Done');
  await phone.getByRole('button', {name: 'Save correction'}).click();
  await expect(phone.getByText('Left sphere: +3.25 (was +3.00)')).toBeVisible();

  await phone.getByRole('button', {name: 'Back'}).click();
  await expect(phone.getByRole('button', {name: /OS \+3.25 −2.00 × 180/})).toBeVisible();
});

test('an admin reads the audit log and deletes a patient by typing the name', async ({practice, openPhone}) => {
  const patient = await practice.addPatientAccount({fullName: "Simon O'Grady"});
  const phone = await openPhone(practice.admin);
  await openRecord(phone, 'O’Grady', "Simon O'Grady");

  await chooseAction(phone, 'Audit log');
  await expect(phone.getByText('Viewed the record').first()).toBeVisible();
  await phone.getByRole('button', {name: 'Back'}).click();
  await chooseAction(phone, 'Delete patient');
  await phone.getByRole('textbox', {name: 'Type the patient’s name'}).fill('Simon O’Grady');
  await phone.getByRole('button', {name: 'Delete permanently'}).click();

  await expect(phone.getByText('No patient matches')).toBeVisible();
  expect((await patient.api.send('GET', '/me')).status).toBe(401);
});

test('an archived patient moves to the archived list', async ({practice, openPhone}) => {
  await practice.addPatient({fullName: 'Frank Delaney'});
  const phone = await openPhone(practice.admin);
  await openRecord(phone, 'frank', 'Frank Delaney');

  await chooseAction(phone, 'Archive patient');
  await tapButton(phone, 'Archive');
  await phone.getByRole('button', {name: 'Back'}).click();

  await expect(phone.getByText('No patient matches')).toBeVisible();
  await openTab(phone, 'Archived');
  await expect(phone.getByRole('button', {name: 'Frank Delaney'})).toBeVisible();
});
