const {expect, test} = require('./support');
const {addRecall, openRecalls} = require('./support/recalls');

const getButton = (phone, name) => phone.getByRole('button', {name});

test('a due patient books from their card, and the exam sets the next recall', async ({practice, openPhone}) => {
  await practice.addService({name: 'Eye exam', durationMin: 30});
  await practice.addOptometrist();
  const patient = await practice.addPatientAccount(
    await practice.addPatient({fullName: 'Maya Chen', phone: '+12075550123'}),
  );
  await addRecall(practice, patient.patientId, 10);
  const [staffPhone, patientPhone] = await Promise.all([openPhone(practice.admin), openPhone(patient)]);

  await openRecalls(staffPhone);
  await getButton(staffPhone, 'Call Maya Chen').click();
  await expect.poll(async () => (await staffPhone.device.getState()).dialedNumbers).toEqual(['+12075550123']);

  await getButton(patientPhone, 'Find a time').click();
  await getButton(patientPhone, 'Eye exam').click();
  await getButton(patientPhone, 'Dr. Amara Okafor').click();
  await patientPhone.getByRole('radio', {name: '10:00 AM'}).click();
  await getButton(patientPhone, 'Continue').click();
  await getButton(patientPhone, /^Confirm/).click();
  await expect(patientPhone.getByText(/^Next visit/)).toBeVisible();
  await expect(getButton(patientPhone, 'Find a time')).toBeHidden();
  await expect(staffPhone.getByText('Nobody is due soon')).toBeVisible();

  await getButton(staffPhone, 'Back').click();
  await getButton(staffPhone, /Maya Chen/).click();
  await expect(getButton(staffPhone, /Next exam.*Booked/)).toBeVisible();
  await getButton(staffPhone, 'New exam').click();
  await staffPhone.getByRole('textbox', {name: 'Notes'}).fill('Routine exam');
  await staffPhone.getByRole('radio', {name: '24 months'}).click();
  const [, dueDateText] = (await staffPhone.getByText(/They’ll be asked to book/).textContent()).match(/^Due (.+?)\./);
  await getButton(staffPhone, 'Save exam').click();
  await staffPhone.getByText('Exam saved').waitFor();
  await getButton(staffPhone, 'Back').last().click();

  await expect(getButton(staffPhone, `Next exam ${dueDateText}`)).toBeVisible();
});
