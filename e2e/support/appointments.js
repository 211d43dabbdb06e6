const moment = require('moment-timezone');

const PRACTICE_TIME_ZONE = 'America/New_York';

/** Returns the instant of `clockTime` (HH:MM) in the practice's time zone, `dayCount` days from today. */
function getPracticeInstant(dayCount, clockTime) {
  const date = moment.tz(PRACTICE_TIME_ZONE).add(dayCount, 'days').format('YYYY-MM-DD');
  return moment.tz(`${date} ${clockTime}`, PRACTICE_TIME_ZONE).format();
}

/** Books as the admin, whom neither the lead time nor the working hours bind. */
function addAppointment(practice, {patientId, service, optometrist, startAt = getPracticeInstant(3, '10:00')}) {
  return practice.admin.api.post('/appointments', {
    patientId,
    serviceId: service.id,
    optometristId: optometrist.id,
    startAt,
    allowOutsideHours: true,
  });
}

/** Goes from My appointments to step 3 of Book. */
async function openTimeStep(phone, {serviceName, optometristName}) {
  await phone.getByRole('button', {name: 'Book an appointment'}).click();
  await phone.getByRole('button', {name: serviceName}).click();
  await phone.getByRole('button', {name: optometristName}).click();
}

module.exports = {addAppointment, getPracticeInstant, openTimeStep};
