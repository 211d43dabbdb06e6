const {openTimeStep} = require('../support/appointments');
const {tapFirstButton} = require('../support/interactions');

const VISIT = {serviceName: 'Comprehensive eye exam', optometristName: 'Dr. Amara Okafor'};

async function selectSlot(phone) {
  await openTimeStep(phone, VISIT);
  await phone.network.waitUntilIdle();
  await tapFirstButton(phone, 'Next week');
  await phone.getByRole('radio', {name: /^Thursday.*has openings/}).click();
  await phone
    .getByRole('radio', {name: /^\d+:\d+/})
    .first()
    .click();
}

async function openConfirmStep(phone) {
  await selectSlot(phone);
  await tapFirstButton(phone, 'Continue');
}

module.exports = [
  {name: 'service', role: 'patient', steps: (phone) => tapFirstButton(phone, 'Book an appointment')},
  {
    name: 'optometrist',
    role: 'patient',
    async steps(phone) {
      await tapFirstButton(phone, 'Book an appointment');
      await tapFirstButton(phone, VISIT.serviceName);
    },
  },
  {name: 'time', role: 'patient', steps: selectSlot},
  {
    name: 'time-loading',
    role: 'patient',
    beforeLaunch: ({network}) => network.hold('GET /slots'),
    steps: (phone) => openTimeStep(phone, VISIT),
  },
  {
    name: 'time-empty-month',
    role: 'patient',
    beforeLaunch: ({network}) => network.editResponse('GET /slots', (body) => ({...body, slots: []})),
    async steps(phone) {
      await openTimeStep(phone, VISIT);
      await tapFirstButton(phone, /^\w+ \d{4}/);
    },
  },
  {name: 'confirm', role: 'patient', steps: openConfirmStep},
  {
    name: 'slot-taken',
    role: 'patient',
    async steps(phone) {
      await openConfirmStep(phone);
      await phone.network.respond('POST /appointments', {code: 'slot_taken', message: 'That time was just taken'}, 409);
      await tapFirstButton(phone, 'Confirm booking');
    },
  },
];
