const {createPractice} = require('../support');
const {fillField, tapButton, tapFirstButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const openMessages = (phone) => phone.getByRole('tab', {name: /Messages/}).click();
const returnEmptyList = ({network}) => network.returnEmptyList('GET /messages');

async function openMessage(phone) {
  await openMessages(phone);
  await tapFirstButton(phone, /Bring sunglasses/);
}

async function openComposer(phone) {
  await openMessages(phone);
  await tapFirstButton(phone, 'New message');
}

async function openPatientChooser(phone) {
  await openComposer(phone);
  await tapFirstButton(phone, 'Patient, Choose a patient');
}

async function createPatientWithLongMessage() {
  const practice = await createPractice({name: 'The Harborside Family Eye Care and Contact Lens Centre'});
  const patient = await practice.addPatientAccount();
  await practice.admin.api.post('/messages', {
    recipientPatientId: patient.patientId,
    subject: 'An important change to our opening hours, our parking and how to order lenses',
    body: `Order at https://example.com/${'lenses'.repeat(12)}\n\n${'We now open on Saturday mornings. '.repeat(30)}`,
  });
  return patient;
}

module.exports = [
  ...buildStateScenarios({
    name: 'inbox',
    role: 'patient',
    steps: openMessages,
    endpoint: 'GET /messages',
    states: ['loading', 'empty', 'error'],
    screenshotOnlyStates: ['offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'message',
    role: 'patient',
    steps: openMessage,
    endpoint: 'GET /messages/*-*-*',
    states: ['loading'],
    screenshotOnlyStates: ['error', 'offline'],
  }),
  {
    name: 'message-long',
    createAccount: createPatientWithLongMessage,
    async steps(phone) {
      await openMessages(phone);
      await tapFirstButton(phone, /An important change/);
    },
  },
  ...buildStateScenarios({
    name: 'sent',
    role: 'admin',
    beforeLaunch: ({network}) =>
      network.respond('GET /messages/email-quota', {dailyLimit: 2000, remainingCount: 0, waitingCount: 1350}),
    steps: openMessages,
    endpoint: 'GET /messages',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
  }),
  {name: 'sent-empty', role: 'admin', beforeLaunch: returnEmptyList, steps: openMessages},
  ...buildStateScenarios({
    name: 'sent-message',
    role: 'admin',
    steps: openMessage,
    endpoint: 'GET /messages/*-*-*',
    screenshotOnlyStates: ['offline', 'long-text'],
  }),
  ...buildStateScenarios({
    name: 'compose',
    role: 'admin',
    steps: openComposer,
    states: ['offline'],
    form: {
      endpoint: 'POST /messages',
      submitLabel: 'Send',
      async fill(phone) {
        await tapFirstButton(phone, 'Patient, Choose a patient');
        await phone.getByRole('searchbox').fill('Maya Chen');
        await tapFirstButton(phone, /Maya Chen/);
        await fillField(phone, 'Subject', 'Your glasses are ready');
        await fillField(phone, 'Message', 'Collect them any weekday.');
      },
    },
    screenshotOnlyStates: ['saving', 'saved'],
  }),
  {
    name: 'compose-unsaved',
    role: 'admin',
    async steps(phone) {
      await openComposer(phone);
      await fillField(phone, 'Subject', 'Holiday hours');
      await tapButton(phone, 'Back');
    },
  },
  ...buildStateScenarios({
    name: 'choose-patient',
    role: 'admin',
    steps: openPatientChooser,
    screenshotOnlyStates: ['offline'],
  }),
  {
    name: 'compose-no-account',
    role: 'admin',
    async steps(phone) {
      await openPatientChooser(phone);
      await tapFirstButton(phone, /Aisha Mohamud/);
      await tapFirstButton(phone, 'Send');
    },
  },
  {
    name: 'confirm-broadcast',
    role: 'admin',
    async steps(phone) {
      await openComposer(phone);
      await phone.getByRole('radio', {name: 'All patients'}).click();
      await phone.getByRole('textbox', {name: 'Subject'}).fill('Holiday hours');
      await phone.getByRole('textbox', {name: 'Message'}).fill('We close at noon on Friday.');
      await tapFirstButton(phone, 'Send');
      await phone.getByRole('alertdialog').waitFor();
    },
  },
];
