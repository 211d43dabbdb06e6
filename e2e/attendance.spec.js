const {expect, test} = require('./support');
const {addAppointment} = require('./support/appointments');
const {createDaytimePractice} = require('./support/daytime');

const getButton = (phone, name) => phone.getByRole('button', {name});

test('a patient confirms, the desk calls the other, and a move clears it', async ({openPhone}) => {
  // The visits are late today, so their reminders are due and the schedule opens on them.
  const practice = await createDaytimePractice();
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const maya = await practice.addPatientAccount();
  const owen = await practice.addPatient({fullName: 'Owen Brady', phone: '+12075550104'});
  const addVisit = (patientId, hour) =>
    addAppointment(practice, {patientId, service, optometrist, startAt: practice.getInstant(0, hour)});
  const visit = await addVisit(maya.patientId, 21);
  await addVisit(owen.id, 22);
  const [phone, desk] = await Promise.all([openPhone(maya), openPhone(practice.admin)]);
  await expect(getButton(desk, '2 not confirmed')).toBeVisible();

  await getButton(phone, 'I’ll be there').click();
  await expect(getButton(phone, /Next visit/)).toContainText('Confirmed');
  await expect(getButton(desk, /^Maya Chen, .*, Confirmed, Booked$/)).toBeVisible();

  await getButton(desk, '1 not confirmed').click();
  await getButton(desk, 'Call Owen Brady').click();
  await expect.poll(async () => (await desk.device.getState()).dialedNumbers).toEqual([owen.phone]);
  await getButton(desk, 'Confirm Owen Brady').click();
  await expect(desk.getByText('Everyone has confirmed.')).toBeVisible();

  await practice.admin.api.patch(`/appointments/${visit.id}`, {
    startAt: practice.getInstant(0, 23),
    allowOutsideHours: true,
  });
  await expect(getButton(desk, 'Confirm Maya Chen')).toBeVisible();
  await expect(getButton(phone, 'I’ll be there')).toBeVisible();
});
