const {openTimeStep} = require('../support/appointments');

const VISIT = {serviceName: 'Comprehensive eye exam', optometristName: 'Dr. Amara Okafor'};

const pressButton = (phone, name) => phone.getByRole('button', {name}).click();

async function selectSlot(phone) {
  await openTimeStep(phone, VISIT);
  await phone.network.waitUntilIdle();
  await pressButton(phone, 'Next week');
  await phone.getByRole('radio', {name: /^Thursday.*has openings/}).click();
  await phone
    .getByRole('radio', {name: /^\d+:\d+/})
    .first()
    .click();
}

async function openConfirmStep(phone) {
  await selectSlot(phone);
  await pressButton(phone, 'Continue');
}

module.exports = [
  {name: 'service', role: 'patient', steps: (phone) => pressButton(phone, 'Book an appointment')},
  {
    name: 'optometrist',
    role: 'patient',
    async steps(phone) {
      await pressButton(phone, 'Book an appointment');
      await pressButton(phone, VISIT.serviceName);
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
      await pressButton(phone, /^\w+ \d{4}/);
    },
  },
  {name: 'confirm', role: 'patient', steps: openConfirmStep},
  {
    name: 'slot-taken',
    role: 'patient',
    async steps(phone) {
      await openConfirmStep(phone);
      await phone.network.respond('POST /appointments', {code: 'slot_taken', message: 'That time was just taken'}, 409);
      await pressButton(phone, 'Confirm booking');
    },
  },
];
