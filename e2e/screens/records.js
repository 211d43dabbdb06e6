const {fillDateOfBirth, fillField, getButton, openTab, tapLastButton, tapRadio} = require('../support/interactions');
const {openRecord, openRecordTab, searchPatients} = require('../support/records');
const {buildStateScenarios, markScreenshotOnly, respondNotFound} = require('../support/screenStates');

const NEW_PATIENT_NAME = 'Daniel Kim';
const DUPLICATE_ERROR = {
  code: 'duplicate_patient',
  message: 'Priya Nair already has a record with this date of birth.',
};

async function openAddSheet(phone, name) {
  await searchPatients(phone, name);
  await tapLastButton(phone, 'Add a new patient');
}

async function openRecordMenu(phone) {
  await openRecord(phone);
  await tapLastButton(phone, 'More actions');
}

async function chooseRecordAction(phone, name) {
  await openRecordMenu(phone);
  await tapLastButton(phone, name);
}

async function openHistorySheet(phone) {
  await openRecordTab(phone, 'History');
  await tapLastButton(phone, 'Add to history');
}

async function fillHistoryEntry(phone) {
  await tapRadio(phone, 'Allergy');
  await fillField(phone, 'Details', 'Latex');
}

async function openHistoryMenu(phone) {
  await openRecordTab(phone, 'History');
  await tapLastButton(phone, /Allergy · /);
}

const markArchived = (record) => ({...record, patient: {...record.patient, archived: true}});

const scenarios = [
  ...buildStateScenarios({
    name: 'patients',
    steps: (phone) => openTab(phone, 'Patients'),
    endpoint: 'GET /patients',
    states: ['loading', 'empty', 'offline'],
    screenshotOnlyStates: ['error'],
  }),
  {name: 'patients-no-match', steps: (phone) => searchPatients(phone, 'priya nair')},
  ...buildStateScenarios({
    name: 'patient-add',
    steps: (phone) => openAddSheet(phone, 'priya nair'),
    form: {
      endpoint: 'POST /patients',
      submitLabel: 'Save patient',
      fill: (phone) => fillDateOfBirth(phone, '1990-02-14'),
    },
    screenshotOnlyStates: ['offline', 'saving', 'unsaved'],
  }),
  {
    name: 'patient-add-invalid',
    async steps(phone) {
      await openAddSheet(phone, 'priya nair');
      await fillDateOfBirth(phone, '1990-02-31');
      await fillField(phone, /^Email/, 'priya@');
      await tapLastButton(phone, 'Save patient');
    },
  },
  {name: 'contact-details', steps: (phone) => chooseRecordAction(phone, 'Contact details')},
  ...buildStateScenarios({
    name: 'edit-details',
    steps: (phone) => chooseRecordAction(phone, 'Edit details'),
    form: {
      endpoint: 'PATCH /patients/*',
      submitLabel: 'Save details',
      fill: (phone) => fillField(phone, 'Full name', 'Maya Chen-Alvarez'),
      async fillInvalid(phone) {
        await fillField(phone, 'Full name', '');
        await fillField(phone, /^Phone/, '12');
      },
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'saved', 'unsaved'],
  }),
  ...buildStateScenarios({
    name: 'record',
    steps: (phone) => openRecord(phone),
    endpoint: 'GET /patients/*/record',
    states: ['loading', 'error', 'offline'],
  }),
  {name: 'record-long-name', steps: (phone) => openRecord(phone, 'Maria Alexandra')},
  {name: 'record-new', steps: (phone) => openRecord(phone, NEW_PATIENT_NAME)},
  {
    name: 'record-archived',
    beforeLaunch: ({network}) => network.editResponse('GET /patients/*/record', markArchived),
    steps: (phone) => openRecord(phone),
  },
  ...buildStateScenarios({
    name: 'history',
    steps: (phone) => openRecordTab(phone, 'History'),
    endpoint: 'GET /history',
    screenshotOnlyStates: ['loading', 'error', 'offline'],
  }),
  {name: 'history-empty', steps: (phone) => openRecordTab(phone, 'History', NEW_PATIENT_NAME)},
  ...buildStateScenarios({
    name: 'history-add',
    steps: openHistorySheet,
    form: {endpoint: 'POST /history', submitLabel: 'Save entry', fill: fillHistoryEntry},
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'saved', 'unsaved'],
  }),
  {name: 'plans-empty', steps: (phone) => openRecordTab(phone, 'Plans', NEW_PATIENT_NAME)},
  {name: 'prescriptions-empty', steps: (phone) => openRecordTab(phone, 'Rx', NEW_PATIENT_NAME)},
  ...buildStateScenarios({
    name: 'visits',
    steps: (phone) => openRecordTab(phone, 'Visits'),
    endpoint: 'GET /appointments',
    states: ['empty'],
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'record-menu',
    role: 'admin',
    steps: openRecordMenu,
    screenshotOnlyStates: ['offline'],
  }),
  ...buildStateScenarios({
    name: 'deletion',
    role: 'admin',
    steps: (phone) => chooseRecordAction(phone, 'Delete patient'),
    form: {
      endpoint: 'POST /patients/*/deletion',
      submitLabel: 'Delete permanently',
      fill: (phone) => fillField(phone, 'Type the patient’s name', 'Maya'),
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'unsaved'],
  }),
  ...buildStateScenarios({
    name: 'audit-log',
    role: 'admin',
    steps: (phone) => chooseRecordAction(phone, 'Audit log'),
    endpoint: 'GET /patients/*/audit',
    screenshotOnlyStates: ['loading', 'empty', 'error', 'offline'],
  }),
  ...markScreenshotOnly([
    ...[
      ['exams', 'Exams'],
      ['plans', 'Plans'],
      ['prescriptions', 'Rx'],
    ].flatMap(([resource, tabName]) =>
      buildStateScenarios({
        name: resource,
        steps: (phone) => openRecordTab(phone, tabName, NEW_PATIENT_NAME),
        endpoint: `GET /${resource}`,
        states: ['loading', 'error', 'offline'],
      }).slice(1),
    ),
    {
      name: 'patients-archived-empty',
      async steps(phone) {
        await openTab(phone, 'Patients');
        await phone.network.returnEmptyList('GET /patients');
        await openTab(phone, 'Archived');
      },
    },
    {
      name: 'patient-add-duplicate',
      beforeLaunch: ({network}) => network.respond('POST /patients', DUPLICATE_ERROR, 409),
      async steps(phone) {
        await openAddSheet(phone, 'priya nair');
        await fillDateOfBirth(phone, '1990-02-14');
        await tapLastButton(phone, 'Save patient');
      },
    },
    {
      name: 'edit-details-error',
      async steps(phone) {
        await openRecordMenu(phone);
        await respondNotFound(phone, 'GET /patients/*/record');
        // The screen requests its data again only if the cached response is stale.
        await phone.clock.setFixedTime(Date.now() + 60_000);
        await tapLastButton(phone, 'Edit details');
        await getButton(phone, 'Try again').last().waitFor();
      },
    },
    {name: 'archive-question', steps: (phone) => chooseRecordAction(phone, 'Archive patient')},
    {name: 'history-menu', steps: openHistoryMenu},
    {
      name: 'history-in-error-question',
      async steps(phone) {
        await openHistoryMenu(phone);
        await tapLastButton(phone, 'Mark as entered in error');
      },
    },
  ]),
];

module.exports = scenarios.map((scenario) => ({role: 'optometrist', ...scenario}));
