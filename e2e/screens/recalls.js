const {createPractice} = require('../support');
const {openTab, tapButton, tapRadio} = require('../support/interactions');
const {addRecall, openRecalls} = require('../support/recalls');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

async function openMenu(phone) {
  await openRecalls(phone);
  await phone.getByRole('button', {name: /Beatrice Ngata Exam/}).click();
}

async function openRecord(phone) {
  await openMenu(phone);
  await phone.getByRole('button', {name: 'Open record'}).click();
}

module.exports = [
  ...buildStateScenarios({
    name: 'due',
    role: 'optometrist',
    steps: openRecalls,
    endpoint: 'GET /recalls',
    states: ['loading', 'error'],
    screenshotOnlyStates: ['offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'overdue',
    role: 'admin',
    async steps(phone) {
      await openRecalls(phone);
      await openTab(phone, 'Overdue');
    },
    endpoint: 'GET /recalls',
    screenshotOnlyStates: ['empty'],
  }),
  ...buildStateScenarios({name: 'actions', role: 'admin', steps: openMenu, screenshotOnlyStates: ['offline']}),
  ...markScreenshotOnly([
    {
      name: 'dismiss-question',
      role: 'admin',
      async steps(phone) {
        await openMenu(phone);
        await tapButton(phone, 'Dismiss recall');
      },
    },
  ]),
  {name: 'empty', createAccount: async () => (await createPractice()).admin, steps: openRecalls},
  {name: 'record', role: 'admin', steps: openRecord},
  ...buildStateScenarios({
    name: 'next-exam',
    role: 'admin',
    async steps(phone) {
      await openRecord(phone);
      await phone.getByRole('button', {name: /^Next exam .*Due soon/}).click();
      await phone.getByRole('radio', {name: '12 months'}).click();
    },
    form: {
      endpoint: 'PUT /patients/*/next-exam',
      submitLabel: 'Save recall',
      fill: (phone) => tapRadio(phone, '24 months'),
    },
    screenshotOnlyStates: ['offline', 'saving', 'saved', 'unsaved'],
  }),
  {
    name: 'exam-field',
    role: 'optometrist',
    async steps(phone) {
      await openRecord(phone);
      await phone.getByRole('button', {name: 'New exam'}).click();
      await phone.getByRole('radio', {name: 'Other date'}).click();
      await phone.getByText('Due date').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'patient-card',
    async createAccount() {
      const practice = await createPractice();
      const patient = await practice.addPatientAccount();
      await addRecall(practice, patient.patientId, 12);
      return patient;
    },
  },
];
