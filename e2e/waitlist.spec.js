const {expect, test, waitForEmail} = require('./support');
const {addAppointment} = require('./support/appointments');
const {getButton, getVisibleText, tapButton} = require('./support/interactions');
const {getPracticeInstant} = require('./support/practiceTime');

// The job that sends offers runs every 10 seconds.
const OFFER_TIMEOUT_MS = 40000;

test('a cancellation is offered to the waitlist, and the first to accept gets it', async ({practice, openPhone}) => {
  test.slow();
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const [maya, owen, other] = await Promise.all([
    practice.addPatientAccount(),
    practice.addPatientAccount({fullName: 'Owen Brady'}),
    practice.addPatient({fullName: 'Luis Ortega'}),
  ]);
  const addVisit = (patientId, startAt) => addAppointment(practice, {patientId, service, optometrist, startAt});
  const earlyVisit = await addVisit(other.id, getPracticeInstant(3, '11:00'));
  // Maya's time is the later one, so that Owen is not offered it when she leaves it.
  await addVisit(maya.patientId, getPracticeInstant(20, '16:00'));
  await addVisit(owen.patientId, getPracticeInstant(20, '15:00'));
  const phones = await Promise.all([openPhone(maya), openPhone(owen)]);
  const [mayaPhone, owenPhone] = phones;

  for (const phone of phones) {
    await tapButton(phone, /Next visit/);
    await tapButton(phone, /Want an earlier time/);
    await tapButton(phone, 'Join the waitlist');
    await expect(getButton(phone, /Leave the waitlist/)).toBeVisible();
    await tapButton(phone, 'Back');
  }
  await practice.admin.api.patch(`/appointments/${earlyVisit.id}`, {status: 'cancelled'});

  await expect(getButton(owenPhone, 'Take this time')).toBeVisible({timeout: OFFER_TIMEOUT_MS});
  await waitForEmail(owen.email, /An earlier time has opened/);
  await tapButton(mayaPhone, 'Take this time');
  await expect(getButton(mayaPhone, /Next visit/)).toContainText('11:00 AM');
  await expect(getButton(mayaPhone, /Leave the waitlist/)).toBeHidden();

  await tapButton(owenPhone, 'Take this time');
  await expect(getVisibleText(owenPhone, 'That time was just taken').first()).toBeVisible();
  await expect(getButton(owenPhone, /Next visit/)).toContainText('3:00 PM');
  await expect(getButton(owenPhone, /Leave the waitlist/)).toBeVisible();
});
