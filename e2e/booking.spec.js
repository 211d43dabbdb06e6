const {expect, test} = require('./support');
const {addAppointment, getPracticeInstant, openTimeStep} = require('./support/appointments');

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

const getButton = (phone, name) => phone.getByRole('button', {name, exact: true});
const getSlot = (phone, name) => phone.getByRole('radio', {name, exact: true});
const getNextVisit = (phone) => phone.getByRole('button', {name: /Next visit/});

async function bookSlot(phone, time) {
  await getSlot(phone, time).click();
  await getButton(phone, 'Continue').click();
  await getButton(phone, 'Confirm booking').click();
}

test('a patient books, reschedules and cancels, and their calendar follows', async ({practice, openPhone}) => {
  await arrangePractice(practice);
  const phone = await openPhone(await practice.addPatientAccount());
  const getEventStarts = async () =>
    (await phone.device.getState()).calendarEvents.map(({startAt}) => Date.parse(startAt));

  await openTimeStep(phone, VISIT);
  await bookSlot(phone, '10:00 AM');
  await expect(getNextVisit(phone)).toContainText('10:00 AM');
  await getButton(phone, 'Add to calendar').click();

  await getButton(phone, 'Reschedule').click();
  await getSlot(phone, '10:15 AM').click();
  await getButton(phone, 'Move appointment').click();
  await expect(getNextVisit(phone)).toContainText('10:15 AM');
  await expect.poll(getEventStarts).toEqual([Date.parse(getPracticeInstant(DAY_COUNT, '10:15'))]);

  await getButton(phone, 'Cancel').click();
  await getButton(phone, 'Yes, cancel it').click();
  await expect(phone.getByRole('heading', {name: 'No upcoming visits'})).toBeVisible();
  await expect.poll(getEventStarts).toEqual([]);
});

test('a slot vanishes when another patient books it, and when time off is saved', async ({practice, openPhone}) => {
  const {addTimeOff} = await arrangePractice(practice);
  const firstPhone = await openPhone(await practice.addPatientAccount({fullName: 'Maya Chen'}));
  const secondPhone = await openPhone(await practice.addPatientAccount({fullName: 'Luis Ortega'}));
  await openTimeStep(firstPhone, VISIT);
  await openTimeStep(secondPhone, VISIT);
  await getSlot(firstPhone, '10:00 AM').click();

  await bookSlot(secondPhone, '10:00 AM');
  await expect(getSlot(firstPhone, '10:00 AM')).toBeHidden();
  await expect(firstPhone.getByRole('alert')).toContainText('That time was just taken');

  await expect(getSlot(firstPhone, '2:00 PM')).toBeVisible();
  await addTimeOff(getPracticeInstant(DAY_COUNT, '14:00'), getPracticeInstant(DAY_COUNT, '15:00'));
  await expect(getSlot(firstPhone, '2:00 PM')).toBeHidden();
  await expect(getSlot(firstPhone, '3:00 PM')).toBeVisible();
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
