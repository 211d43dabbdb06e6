const {fillDateOfBirth, fillField, openTab, tapLastButton} = require('../support/interactions');
const {openRecord, openRecordTab, searchPatients} = require('../support/records');
const {buildStateScenarios} = require('../support/screenStates');

const NEW_PATIENT_NAME = 'Daniel Kim';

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

const markArchived = (record) => ({...record, patient: {...record.patient, archived: true}});

const scenarios = [
  ...buildStateScenarios({
    name: 'patients',
    steps: (phone) => openTab(phone, 'Patients'),
    endpoint: 'GET /patients',
    states: ['loading', 'empty', 'offline'],
  }),
  {name: 'patients-no-match', steps: (phone) => searchPatients(phone, 'priya nair')},
  {name: 'patient-add', steps: (phone) => openAddSheet(phone, 'priya nair')},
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
  {name: 'edit-details', steps: (phone) => chooseRecordAction(phone, 'Edit details')},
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
  {name: 'history', steps: (phone) => openRecordTab(phone, 'History')},
  {name: 'history-empty', steps: (phone) => openRecordTab(phone, 'History', NEW_PATIENT_NAME)},
  {
    name: 'history-add',
    async steps(phone) {
      await openRecordTab(phone, 'History');
      await tapLastButton(phone, 'Add to history');
    },
  },
  {name: 'plans-empty', steps: (phone) => openRecordTab(phone, 'Plans', NEW_PATIENT_NAME)},
  {name: 'prescriptions-empty', steps: (phone) => openRecordTab(phone, 'Rx', NEW_PATIENT_NAME)},
  ...buildStateScenarios({
    name: 'visits',
    steps: (phone) => openRecordTab(phone, 'Visits'),
    endpoint: 'GET /appointments',
    states: ['empty'],
  }),
  {name: 'record-menu', role: 'admin', steps: openRecordMenu},
  {name: 'deletion', role: 'admin', steps: (phone) => chooseRecordAction(phone, 'Delete patient')},
  {name: 'audit-log', role: 'admin', steps: (phone) => chooseRecordAction(phone, 'Audit log')},
];

module.exports = scenarios.map((scenario) => ({role: 'optometrist', ...scenario}));
