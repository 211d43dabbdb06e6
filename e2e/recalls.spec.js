const {expect, test} = require('./support');
const {getButton, tapButton, tapLastButton} = require('./support/interactions');
const {addRecall, openRecalls} = require('./support/recalls');

test('a due patient books from their card, and the exam sets the next recall', async ({practice, openPhone}) => {
  await practice.addService({name: 'Eye exam', durationMin: 30});
  await practice.addOptometrist();
  const patient = await practice.addPatientAccount(
    await practice.addPatient({fullName: 'Maya Chen', phone: '+12075550123'}),
  );
  await addRecall(practice, patient.patientId, 10);
  const [staffPhone, patientPhone] = await Promise.all([openPhone(practice.admin), openPhone(patient)]);

  await openRecalls(staffPhone);
  await tapButton(staffPhone, 'Call Maya Chen');
  await expect.poll(async () => (await staffPhone.device.getState()).dialedNumbers).toEqual(['+12075550123']);

  await tapButton(patientPhone, 'Find a time');
  await tapButton(patientPhone, /Eye exam/);
  await tapButton(patientPhone, /Dr. Amara Okafor/);
  await patientPhone.getByRole('radio', {name: '10:00 AM'}).click();
  await tapButton(patientPhone, 'Continue');
  await tapButton(patientPhone, /^Confirm/);
  await expect(patientPhone.getByText(/^Next visit/)).toBeVisible();
  await expect(getButton(patientPhone, 'Find a time')).toBeHidden();
  await expect(staffPhone.getByText('Nobody is due soon')).toBeVisible();

  await tapButton(staffPhone, 'Back');
  await tapButton(staffPhone, /Maya Chen/);
  await expect(getButton(staffPhone, /Next exam.*Booked/)).toBeVisible();
  await tapButton(staffPhone, 'New exam');
  await staffPhone.getByRole('textbox', {name: 'Notes'}).fill('Routine exam');
  await staffPhone.getByRole('radio', {name: '24 months'}).click();
  const [, dueDateText] = (await staffPhone.getByText(/They’ll be asked to book/).textContent()).match(/^Due (.+?)\./);
  await tapButton(staffPhone, 'Save exam');
  await staffPhone.getByText('Exam saved').waitFor();
  await tapLastButton(staffPhone, 'Back');

  await expect(getButton(staffPhone, new RegExp(`^Next exam ${dueDateText}`))).toBeVisible();
});
