const {expect, test} = require('./support');
const {addAppointment, openTimeStep} = require('./support/appointments');
const {getRadio, tapButton} = require('./support/interactions');
const {getPracticeInstant} = require('./support/practiceTime');

const VISIT = {serviceName: 'Eye exam', optometristName: 'Dr. Amara Okafor'};
const DAY_COUNT = 3;

/** Time off fills the days before DAY_COUNT, so that Book opens on a whole day beyond the cutoff at any hour. */
async function arrangePractice(practice) {
  const service = await practice.addService({name: VISIT.serviceName, durationMin: 30});
  const optometrist = await practice.addOptometrist({displayName: VISIT.optometristName});
  const addTimeOff = (startAt, endAt) =>
    practice.admin.api.post(`/optometrists/${optometrist.id}/time-off`, {startAt, endAt});
  await addTimeOff(getPracticeInstant(0, '00:00'), getPracticeInstant(DAY_COUNT, '00:00'));
  return {service, optometrist, addTimeOff};
}

const getNextVisit = (phone) => phone.getByRole('button', {name: /Next visit/});

async function bookSlot(phone, time) {
  await getRadio(phone, time).click();
  await tapButton(phone, 'Continue');
  await tapButton(phone, 'Confirm booking');
}

test('a patient books, reschedules and cancels, and their calendar follows', async ({practice, openPhone}) => {
  await arrangePractice(practice);
  const phone = await openPhone(await practice.addPatientAccount());
  const getEventStarts = async () =>
    (await phone.device.getState()).calendarEvents.map(({startAt}) => Date.parse(startAt));

  await openTimeStep(phone, VISIT);
  await bookSlot(phone, '10:00 AM');
  await expect(getNextVisit(phone)).toContainText('10:00 AM');
  await tapButton(phone, 'Add to calendar');

  await tapButton(phone, 'Reschedule');
  await getRadio(phone, '10:15 AM').click();
  await tapButton(phone, 'Move appointment');
  await expect(getNextVisit(phone)).toContainText('10:15 AM');
  await expect.poll(getEventStarts).toEqual([Date.parse(getPracticeInstant(DAY_COUNT, '10:15'))]);

  await tapButton(phone, 'Cancel');
  await tapButton(phone, 'Yes, cancel it');
  await expect(phone.getByRole('heading', {name: 'No upcoming visits'})).toBeVisible();
  await expect.poll(getEventStarts).toEqual([]);
});

test('a slot vanishes when another patient books it, and when time off is saved', async ({practice, openPhone}) => {
  const {addTimeOff} = await arrangePractice(practice);
  const firstPhone = await openPhone(await practice.addPatientAccount({fullName: 'Maya Chen'}));
  const secondPhone = await openPhone(await practice.addPatientAccount({fullName: 'Luis Ortega'}));
  await openTimeStep(firstPhone, VISIT);
  await openTimeStep(secondPhone, VISIT);
  await getRadio(firstPhone, '10:00 AM').click();

  await bookSlot(secondPhone, '10:00 AM');
  await expect(getRadio(firstPhone, '10:00 AM')).toBeHidden();
  await expect(firstPhone.getByRole('alert')).toContainText('That time was just taken');

  await expect(getRadio(firstPhone, '2:00 PM')).toBeVisible();
  await addTimeOff(getPracticeInstant(DAY_COUNT, '14:00'), getPracticeInstant(DAY_COUNT, '15:00'));
  await expect(getRadio(firstPhone, '2:00 PM')).toBeHidden();
  await expect(getRadio(firstPhone, '3:00 PM')).toBeVisible();
});

test('a move made by staff appears in My appointments', async ({practice, openPhone}) => {
  const {service, optometrist} = await arrangePractice(practice);
  const patient = await practice.addPatientAccount();
  const {id} = await addAppointment(practice, {patientId: patient.patientId, service, optometrist});
  const phone = await openPhone(patient);
  await expect(getNextVisit(phone)).toContainText('10:00 AM');

  await practice.admin.api.patch(`/appointments/${id}`, {startAt: getPracticeInstant(DAY_COUNT, '15:05')});

  await expect(getNextVisit(phone)).toContainText('3:05 PM');
});
