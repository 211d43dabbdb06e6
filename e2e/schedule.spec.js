const {expect, test} = require('./support');
const {addAppointment, getPracticeInstant} = require('./support/appointments');

const getButton = (phone, name) => phone.getByRole('button', {name, exact: typeof name === 'string'});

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

  await getButton(phone, /^Maya Chen, 10:00 – 10:30 AM.*Booked$/).click();
  await getButton(phone, 'Check in').click();
  await expect(phone.getByText('1 visit · 1 waiting')).toBeVisible();
  await getButton(phone, /^Maya Chen.*Checked in$/).click();
  await getButton(phone, 'Complete').click();
  await getButton(phone, 'Complete visit').click();
  await getButton(phone, 'Save recall').click();

  await expect(getButton(phone, /^Maya Chen.*Completed$/)).toBeVisible();
});

test('an admin books an empty time for a new patient', async ({practice, openPhone}) => {
  await setUpPractice(practice);
  const phone = await openPhone(practice.admin);

  await getButton(phone, 'Book 2:30 PM with Dr. Amara Okafor').click();
  await phone.getByLabel('Search patients').fill('luis ortega');
  await phone.getByText('No patient matches').waitFor();
  await getButton(phone, 'Add a new patient').click();
  await phone.getByLabel('Date of birth, month').fill('7');
  await phone.getByLabel('Date of birth, day').fill('19');
  await phone.getByLabel('Date of birth, year').fill('1961');
  await getButton(phone, 'Save patient').click();
  await getButton(phone, 'Book visit').click();

  await expect(getButton(phone, /^Luis Ortega, 2:30 – 3:00 PM/)).toBeVisible();
});

test('a walk-in outside working hours is booked and checked in after a confirmation', async ({practice, openPhone}) => {
  await practice.addService();
  await Promise.all([practice.addOptometrist({weeklyHours: []}), practice.addPatient()]);
  const phone = await openPhone(practice.admin);

  await getButton(phone, 'Book a visit').click();
  await getButton(phone, /Maya Chen/).click();
  await phone.getByRole('radio', {name: 'Now'}).click();
  await getButton(phone, 'Book and check in').click();
  await getButton(phone, 'Book anyway').click();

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

test('time off lists the visit that it affects until that is moved', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  await addAppointment(practice, {...booking, startAt: getPracticeInstant(1, '10:00')});
  const phone = await openPhone(await practice.addOptometristAccount(booking.optometrist));
  const tomorrow = getPracticeInstant(1, '00:00').slice(0, 10);

  await phone.getByRole('tab', {name: 'Availability'}).click();
  await getButton(phone, 'Add time off').click();
  await phone.getByRole('switch', {name: 'All day'}).click();
  await getButton(phone, /^First day/).click();
  if (tomorrow.endsWith('-01')) {
    await getButton(phone, 'Next month').click();
  }
  const dayName = new Date(tomorrow).toLocaleDateString('en-US', {dateStyle: 'full', timeZone: 'UTC'});
  await phone.getByRole('radio', {name: dayName}).click();
  await getButton(phone, 'Save time off').click();
  await expect(phone.getByText('12:00 – 4:30 PM')).toBeVisible();
  await getButton(phone, 'Review 1 visit').click();
  await getButton(phone, 'Move Maya Chen’s visit').click();
  await phone.getByRole('radio', {name: '1:00 PM', exact: true}).click();
  await getButton(phone, 'Move visit').click();

  await expect(phone.getByRole('heading', {name: 'Nothing left to review'})).toBeVisible();
  const [{startAt}] = await listAppointments(practice);
  expect(new Date(startAt)).toEqual(new Date(getPracticeInstant(1, '13:00')));
});

test('deactivation leads through reassigning the upcoming visits', async ({practice, openPhone}) => {
  const booking = await setUpPractice(practice);
  const colleague = await practice.addOptometrist({displayName: 'Dr. Erik Lindqvist'});
  await addAppointment(practice, booking);
  const phone = await openPhone(practice.admin);

  await phone.getByRole('tab', {name: 'Practice'}).click();
  await getButton(phone, /^Optometrists/).click();
  await getButton(phone, /Dr. Amara Okafor(?!, availability|$)/).click();
  await phone.getByRole('switch', {name: 'Active'}).click();
  await getButton(phone, /^Save/).click();
  await getButton(phone, 'Reassign Maya Chen’s visit').click();
  await getButton(phone, /Dr. Erik Lindqvist.*Free/).click();
  await getButton(phone, 'Deactivate').click();

  await expect(phone.getByText('Dr. Amara Okafor is now inactive')).toBeVisible();
  expect(await listAppointments(practice)).toMatchObject([{optometristId: colleague.id}]);
});

test('a visit is cancelled from the patient’s record', async ({practice, openPhone}) => {
  await addAppointment(practice, await setUpPractice(practice));
  const phone = await openPhone(practice.admin);

  await phone.getByRole('tab', {name: 'Patients'}).click();
  await getButton(phone, /^Maya Chen/).click();
  await phone.getByRole('tab', {name: 'Visits'}).click();
  await getButton(phone, /Comprehensive eye exam/).click();
  await getButton(phone, 'Cancel appointment').click();
  await getButton(phone, 'Yes, cancel it').click();

  await expect(getButton(phone, /Comprehensive eye exam.*Cancelled/)).toBeVisible();
});
