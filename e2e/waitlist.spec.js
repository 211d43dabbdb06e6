const {expect, test, waitForEmail} = require('./support');
const {addAppointment} = require('./support/appointments');
const {createDaytimePractice} = require('./support/daytime');

// The job that sends offers runs every 10 seconds.
const OFFER_TIMEOUT_MS = 40000;

const getButton = (phone, name) => phone.getByRole('button', {name});
const getVisibleText = (phone, text) => phone.getByText(text).filter({visible: true});

test('a cancellation is offered to the waitlist, and the first to accept gets it', async ({openPhone}) => {
  test.slow();
  // No offer is sent at night.
  const practice = await createDaytimePractice();
  const {getInstant} = practice;
  const service = await practice.addService();
  const optometrist = await practice.addOptometrist();
  const [maya, owen, other] = await Promise.all([
    practice.addPatientAccount(),
    practice.addPatientAccount({fullName: 'Owen Brady'}),
    practice.addPatient({fullName: 'Luis Ortega'}),
  ]);
  const addVisit = (patientId, startAt) => addAppointment(practice, {patientId, service, optometrist, startAt});
  const earlyVisit = await addVisit(other.id, getInstant(3, 11));
  // Maya's time is the later one, so that Owen is not offered it when she leaves it.
  await addVisit(maya.patientId, getInstant(20, 16));
  await addVisit(owen.patientId, getInstant(20, 15));
  const phones = await Promise.all([openPhone(maya), openPhone(owen)]);
  const [mayaPhone, owenPhone] = phones;

  for (const phone of phones) {
    await getButton(phone, /Next visit/).click();
    await getButton(phone, /Want an earlier time/).click();
    await getButton(phone, 'Join the waitlist').click();
    await expect(getButton(phone, /Leave the waitlist/)).toBeVisible();
    await getButton(phone, 'Back').click();
  }
  await practice.admin.api.patch(`/appointments/${earlyVisit.id}`, {status: 'cancelled'});

  await expect(getButton(owenPhone, 'Take this time')).toBeVisible({timeout: OFFER_TIMEOUT_MS});
  await waitForEmail(owen.email, /An earlier time has opened/);
  await getButton(mayaPhone, 'Take this time').click();
  await expect(getButton(mayaPhone, /Next visit/)).toContainText('11:00 AM');
  await expect(getButton(mayaPhone, /Leave the waitlist/)).toBeHidden();

  await getButton(owenPhone, 'Take this time').click();
  await expect(getVisibleText(owenPhone, 'That time was just taken').first()).toBeVisible();
  await expect(getButton(owenPhone, /Next visit/)).toContainText('3:00 PM');
  await expect(getButton(owenPhone, /Leave the waitlist/)).toBeVisible();
});
