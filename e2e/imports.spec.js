const {expect, generateEmail, test, waitForEmail} = require('./support');
const {chooseFile, openPracticeRow} = require('./support/imports');
const {openTab, tapButton} = require('./support/interactions');

test('an admin imports a file, corrects a column, invites the patient and finds her', async ({practice, openPhone}) => {
  const email = generateEmail();
  const phone = await openPhone(practice.admin);
  await openTab(phone, 'Patients');
  await phone.getByRole('button', {name: 'Import a patient list'}).click();
  await chooseFile(
    phone,
    `Patient list\n\nName;Geboren;E-mail\n"Bélanger, Marie";02/01/1990;${email}\nBo Lee;31/02/1990;\n`,
  );

  await tapButton(phone, /^Date of birth/);
  await phone.getByRole('radio', {name: /Geboren/}).click();
  await phone.getByRole('radio', {name: /Day first/}).click();
  await expect(phone.getByText('Row 5, column B (Geboren)')).toBeVisible();
  await phone.getByRole('button', {name: 'Import 1 patient'}).click();
  await expect(phone.getByRole('heading', {name: '1 patient added'})).toBeVisible();

  await phone.getByRole('button', {name: 'Invite patients by email'}).click();
  await phone.getByRole('checkbox', {name: 'Our bookings are in Fovea'}).click();
  await phone.getByRole('button', {name: 'Email 1 invite'}).click();
  expect((await waitForEmail(email, /on Fovea/)).text).toContain('Marie Bélanger');

  await phone.getByRole('button', {name: 'Back'}).click();
  await phone.getByRole('button', {name: 'View patients'}).click();
  await phone.getByRole('searchbox').fill('bela');
  await expect(phone.getByRole('button', {name: /Marie Bélanger.*Jan 2, 1990/})).toBeVisible();
});

test('an admin chooses the spelling of a file that is not Unicode', async ({practice, openPhone}) => {
  const phone = await openPhone(practice.admin);
  await openPracticeRow(phone, /Import patients/);
  await chooseFile(phone, new Uint8Array(Buffer.from('Name,DOB\nEwa Kami\xf1ska,1984-03-27\n', 'latin1')));

  await phone.getByRole('radio', {name: /Ewa Kamińska/}).click();
  await tapButton(phone, 'Import 1 patient');

  await expect(phone.getByRole('heading', {name: '1 patient added'})).toBeVisible();
  expect((await practice.admin.api.get('/patients')).results).toMatchObject([{fullName: 'Ewa Kamińska'}]);
});

test('an admin merges a duplicate record', async ({practice, openPhone}) => {
  const dateOfBirth = '1984-03-02';
  const original = await practice.addPatient({fullName: 'Marie Bélanger', dateOfBirth, phone: '2075550101'});
  await practice.addPatient({fullName: 'Marie Belanger', dateOfBirth, phone: '2075550102', allowDuplicate: true});
  const phone = await openPhone(practice.admin);
  await openPracticeRow(phone, /Duplicate records/);
  await tapButton(phone, /Marie Belanger/);

  await phone.getByRole('radio', {name: 'Record B: 2075550102'}).click();
  await phone.getByRole('button', {name: 'Merge records'}).click();
  await tapButton(phone, 'Merge');

  await expect(phone.getByRole('heading', {name: 'No duplicates'})).toBeVisible();
  const {results} = await practice.admin.api.get('/patients');
  expect(results).toMatchObject([{id: original.id, phone: '2075550102'}]);
});
