const {expect, test} = require('./support');
const {addAppointment} = require('./support/appointments');
const {getButton, tapButton} = require('./support/interactions');
const {getPracticeInstant} = require('./support/practiceTime');

test('a patient confirms, the desk calls the other, and a move clears it', async ({practice, openPhone}) => {
  // The visits are late today, so their reminders are due and the schedule opens on them.
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const maya = await practice.addPatientAccount();
  const owen = await practice.addPatient({fullName: 'Owen Brady', phone: '+12075550104'});
  const addVisit = (patientId, clockTime) =>
    addAppointment(practice, {patientId, service, optometrist, startAt: getPracticeInstant(0, clockTime)});
  const visit = await addVisit(maya.patientId, '21:00');
  await addVisit(owen.id, '22:00');
  const [phone, desk] = await Promise.all([openPhone(maya), openPhone(practice.admin)]);
  await expect(getButton(desk, /^2 not confirmed/)).toBeVisible();

  await tapButton(phone, 'I’ll be there');
  await expect(getButton(phone, /Next visit/)).toContainText('Confirmed');
  await expect(getButton(desk, /^Maya Chen, .*, Confirmed, Booked$/)).toBeVisible();

  await tapButton(desk, /^1 not confirmed/);
  await tapButton(desk, 'Call Owen Brady');
  await expect.poll(async () => (await desk.device.getState()).dialedNumbers).toEqual([owen.phone]);
  await tapButton(desk, 'Confirm Owen Brady');
  await expect(desk.getByText('Everyone has confirmed.')).toBeVisible();

  await practice.admin.api.patch(`/appointments/${visit.id}`, {
    startAt: getPracticeInstant(0, '23:00'),
    allowOutsideHours: true,
  });
  await expect(getButton(desk, 'Confirm Maya Chen')).toBeVisible();
  await expect(getButton(phone, 'I’ll be there')).toBeVisible();
});
