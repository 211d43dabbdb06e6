const {getPracticeInstant} = require('./practiceTime');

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

module.exports = {addAppointment, openTimeStep};
