const {expect, test} = require('./support');
const {addAppointment} = require('./support/appointments');
const {fillDateOfBirth, getButton, openTab, tapButton} = require('./support/interactions');
const {getPracticeDate, getPracticeInstant} = require('./support/practiceTime');

async function setUpPractice(practice) {
  const service = await practice.addService();
  const [optometrist, patient] = await Promise.all([practice.addOptometrist(), practice.addPatient()]);
  return {service, optometrist, patientId: patient.id};
}

async function listAppointments(practice) {
  return (await practice.admin.api.get('/appointments')).results;
}

test('an optometrist checks a patient in and completes the visit', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  await addAppointment(practice, {...booking, startAt: getPracticeInstant(0, '10:00')});
  const phone = await openPhone(await practice.addOptometristAccount(booking.optometrist));

  await tapButton(phone, /^Maya Chen, 10:00 – 10:30 AM.*Booked$/);
  await tapButton(phone, 'Check in');
  await expect(phone.getByText('1 visit · 1 waiting')).toBeVisible();
  await tapButton(phone, /^Maya Chen.*Checked in$/);
  await tapButton(phone, 'Complete');
  await tapButton(phone, 'Complete visit');
  await tapButton(phone, 'Save recall');

  await expect(getButton(phone, /^Maya Chen.*Completed$/)).toBeVisible();
});

test('an admin books an empty time for a new patient', async ({practice, openPhone}) => {
  await setUpPractice(practice);
  const phone = await openPhone(practice.admin);

  await tapButton(phone, 'Book 2:30 PM with Dr. Amara Okafor');
  await phone.getByLabel('Search patients').fill('luis ortega');
  await phone.getByText('No patient matches').waitFor();
  await tapButton(phone, 'Add a new patient');
  await fillDateOfBirth(phone, '1961-07-19');
  await tapButton(phone, 'Save patient');
  await tapButton(phone, 'Book visit');

  await expect(getButton(phone, /^Luis Ortega, 2:30 – 3:00 PM/)).toBeVisible();
});

test('a walk-in outside working hours is booked and checked in after a confirmation', async ({practice, openPhone}) => {
  await practice.addService();
  await Promise.all([practice.addOptometrist({weeklyHours: []}), practice.addPatient()]);
  const phone = await openPhone(practice.admin);

  await tapButton(phone, 'Book a visit');
  await tapButton(phone, /Maya Chen/);
  await phone.getByRole('radio', {name: 'Now'}).click();
  await tapButton(phone, 'Book and check in');
  await tapButton(phone, 'Book anyway');

  await expect(getButton(phone, /^Maya Chen.*Checked in$/)).toBeVisible();
});

test('a booking and time off by another user appear live', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  const phone = await openPhone(await practice.addOptometristAccount(booking.optometrist));
  await expect(phone.getByText(/No visits/)).toBeVisible();

  await addAppointment(practice, {...booking, startAt: getPracticeInstant(0, '10:00')});
  await expect(getButton(phone, /^Maya Chen, 10:00/)).toBeVisible();
  await practice.admin.api.post(`/optometrists/${booking.optometrist.id}/time-off`, {
    startAt: getPracticeInstant(0, '00:00'),
    endAt: getPracticeInstant(2, '00:00'),
  });

  await expect(phone.getByRole('img', {name: 'Time off, all day'})).toBeVisible();
});

test('hours that someone else just changed are replaced only by a second save', async ({practice, openPhone}) => {
  const {optometrist} = await setUpPractice(practice);
  const path = `/optometrists/${optometrist.id}`;
  const phone = await openPhone(await practice.addOptometristAccount(optometrist));
  await openTab(phone, 'Availability');
  await phone.getByRole('switch', {name: 'Monday'}).click();
  const tuesdayHours = {weekday: 1, start: '10:00', end: '12:00'};
  await practice.admin.api.put(`${path}/hours`, {weeklyHours: [{...tuesdayHours, weekday: 0}, tuesdayHours]});
  await expect(phone.getByRole('switch', {name: 'Friday'})).not.toBeChecked();

  await tapButton(phone, 'Save hours');
  await expect(phone.getByText(/Someone else just changed the hours for Monday\./)).toBeVisible();
  await tapButton(phone, 'Save hours');

  await expect(phone.getByText('Hours saved')).toBeVisible();
  expect((await practice.admin.api.get(`${path}/availability`)).weeklyHours).toEqual([tuesdayHours]);
});

test('time off lists the visit that it affects until that is moved', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  await addAppointment(practice, {...booking, startAt: getPracticeInstant(1, '10:00')});
  const phone = await openPhone(await practice.addOptometristAccount(booking.optometrist));
  const tomorrow = getPracticeDate(1);

  await openTab(phone, 'Availability');
  await tapButton(phone, 'Add time off');
  await phone.getByRole('switch', {name: 'All day'}).click();
  await tapButton(phone, /^First day/);
  if (tomorrow.endsWith('-01')) {
    await tapButton(phone, 'Next month');
  }
  const dayName = new Date(tomorrow).toLocaleDateString('en-US', {dateStyle: 'full', timeZone: 'UTC'});
  await phone.getByRole('radio', {name: dayName}).click();
  await tapButton(phone, 'Save time off');
  await expect(phone.getByText('12:00 – 4:30 PM')).toBeVisible();
  await tapButton(phone, 'Review 1 visit');
  await tapButton(phone, 'Move Maya Chen’s visit');
  await phone.getByRole('radio', {name: '1:00 PM', exact: true}).click();
  await tapButton(phone, 'Move visit');

  await expect(phone.getByRole('heading', {name: 'Nothing left to review'})).toBeVisible();
  const [{startAt}] = await listAppointments(practice);
  expect(new Date(startAt)).toEqual(new Date(getPracticeInstant(1, '13:00')));
});

test('deactivation leads through reassigning the upcoming visits', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  const colleague = await practice.addOptometrist({displayName: 'Dr. Erik Lindqvist'});
  await addAppointment(practice, booking);
  const phone = await openPhone(practice.admin);

  await openTab(phone, 'Practice');
  await tapButton(phone, /^Optometrists/);
  await tapButton(phone, /Dr. Amara Okafor(?!, availability|$)/);
  await phone.getByRole('switch', {name: 'Active'}).click();
  await tapButton(phone, /^Save/);
  await tapButton(phone, 'Reassign Maya Chen’s visit');
  await tapButton(phone, /Dr. Erik Lindqvist.*Free/);
  await tapButton(phone, 'Deactivate');

  await expect(phone.getByText('Dr. Amara Okafor is now inactive')).toBeVisible();
  expect(await listAppointments(practice)).toMatchObject([{optometristId: colleague.id}]);
});

test('a visit is cancelled from the patient’s record', async ({practice, openPhone}) => {
  await addAppointment(practice, await setUpPractice(practice));
  const phone = await openPhone(practice.admin);

  await openTab(phone, 'Patients');
  await tapButton(phone, /^Maya Chen/);
  await openTab(phone, 'Visits');
  await tapButton(phone, /Comprehensive eye exam/);
  await tapButton(phone, 'Cancel appointment');
  await tapButton(phone, 'Yes, cancel it');

  await expect(getButton(phone, /Comprehensive eye exam.*Cancelled/)).toBeVisible();
});
