const {expect, signIn, test, waitForEmail} = require('./support');
const {getVisibleText, openTab, tapButton} = require('./support/interactions');
const {getPracticeDate} = require('./support/practiceTime');

test('a broadcast arrives live and is read by each patient apart', async ({practice, openPhone}) => {
  const [maya, owen] = await Promise.all([
    practice.addPatientAccount({fullName: 'Maya Chen'}),
    practice.addPatientAccount({fullName: 'Owen Brady'}),
  ]);
  const [adminPhone, mayaPhone] = await Promise.all([openPhone(practice.admin), openPhone(maya)]);
  await openTab(mayaPhone, /Messages/);

  await openTab(adminPhone, 'Messages');
  await tapButton(adminPhone, 'New message');
  await adminPhone.getByRole('radio', {name: 'All patients'}).click();
  await adminPhone.getByRole('textbox', {name: 'Subject'}).fill('Holiday hours');
  await adminPhone.getByRole('textbox', {name: 'Message'}).fill('We close at noon on Friday.');
  await tapButton(adminPhone, 'Send');
  await expect(adminPhone.getByText('Send to 2 patients?')).toBeVisible();
  await tapButton(adminPhone, 'Send to all');

  await expect(mayaPhone.getByRole('tab', {name: /Messages.*1/})).toBeVisible();
  await tapButton(mayaPhone, /^Unread, Holiday hours/);
  await tapButton(mayaPhone, 'Back');
  await expect(mayaPhone.getByRole('button', {name: /^Holiday hours/})).toBeVisible();
  expect(await owen.api.get('/messages/unread-count')).toEqual({unreadCount: 1, otherUnreadCount: 0});
  await tapButton(adminPhone, /Holiday hours/);
  await expect(getVisibleText(adminPhone, 'Read by 1 of 2').last()).toBeVisible();
});

test('a broadcast email can be unsubscribed from in a browser', async ({practice, page}) => {
  const patient = await practice.addPatientAccount();
  await practice.admin.api.post('/messages', {recipientPatientId: null, subject: 'News', body: 'We have moved.'});
  const email = await waitForEmail(patient.email, /News/);

  await page.goto(email.text.match(/http\S+\/unsubscribe\/\S+/)[0]);
  await tapButton(page, 'Unsubscribe');

  await expect(page.getByRole('heading', {name: 'You’re unsubscribed'})).toBeVisible();
});

test('a booking is confirmed by email and by a push that leads to the appointment', async ({practice, openPhone}) => {
  const service = await practice.addService();
  await practice.addOptometrist();
  const patient = await practice.addPatientAccount();
  const phone = await openPhone(patient);
  await openTab(phone, /Messages/);
  const {slots} = await patient.api.get('/slots', {serviceId: service.id, date: getPracticeDate(5)});

  await patient.api.post('/appointments', {serviceId: service.id, startAt: slots[0].startAt});

  const email = await waitForEmail(patient.email, /Appointment booked/);
  expect(email.attachments).toMatchObject([{filename: 'appointment.ics'}]);
  await expect
    .poll(() => phone.device.getState())
    .toMatchObject({
      displayedNotifications: [{title: 'Appointment booked'}],
      scheduledNotifications: [{title: 'Appointment reminder'}],
    });
  await phone.device.tapNotification((await phone.device.getState()).displayedNotifications[0]);
  await tapButton(phone, 'View appointment');
  await expect(getVisibleText(phone, service.name).last()).toBeVisible();
});

test('a patient changes their settings and deletes their account', async ({practice, openPhone}) => {
  const patient = await practice.addPatientAccount();
  const phone = await openPhone(patient);
  await openTab(phone, 'Settings');

  await phone.getByRole('switch', {name: 'Email'}).click();
  await expect.poll(async () => (await patient.api.get('/me')).member.emailEnabled).toBe(false);
  await tapButton(phone, /^Contact details/);
  await phone.getByRole('textbox', {name: /Phone/}).fill('(207) 555-0199');
  await tapButton(phone, 'Save details');
  await tapButton(phone, /^Delete my account/);
  await tapButton(phone, 'Delete account');

  await expect(phone.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await expect(signIn(patient)).rejects.toThrow();
  expect(await practice.admin.api.get(`/patients/${patient.patientId}`)).toMatchObject({
    phone: '2075550199',
    hasAccount: false,
  });
});
