const {tapLastButton} = require('../support/interactions');

const openPatients = (phone) => phone.getByRole('tab', {name: 'Patients'}).click();

async function searchPatients(phone, text) {
  await openPatients(phone);
  await phone.getByRole('searchbox').fill(text);
}

async function openRecord(phone, name = 'Maya Chen') {
  await searchPatients(phone, name);
  await phone.getByRole('button', {name: 'Add a new patient'}).waitFor();
  await tapLastButton(phone, name);
}

async function openRecordTab(phone, name) {
  await openRecord(phone);
  await phone.getByRole('tab', {name}).click();
}

async function openRecordMenu(phone) {
  await openRecord(phone);
  await tapLastButton(phone, 'More actions');
}

async function chooseRecordAction(phone, name) {
  await openRecordMenu(phone);
  await tapLastButton(phone, name);
}

async function openExamForm(phone) {
  await openRecord(phone);
  await tapLastButton(phone, 'New exam');
  await tapLastButton(phone, 'Start from last exam');
}

async function openPicker(phone, name) {
  await openExamForm(phone);
  await tapLastButton(phone, name);
}

function addCorrection(exam) {
  const od = {...exam.od, add: 1.25, prism: 1.5, prismBase: 'down'};
  const earlierVersion = {...exam.versions[0], od: {...od, sphere: -2}};
  return {...exam, od, version: 2, versions: [{...exam.versions[0], od, version: 2}, earlierVersion]};
}

const scenarios = [
  {name: 'patients', steps: openPatients},
  {name: 'patients-empty', beforeLaunch: ({network}) => network.returnEmptyList('GET /patients'), steps: openPatients},
  {
    name: 'patient-add',
    async steps(phone) {
      await searchPatients(phone, 'priya nair');
      await tapLastButton(phone, 'Add a new patient');
    },
  },
  {name: 'record', steps: (phone) => openRecord(phone)},
  {name: 'record-long-name', steps: (phone) => openRecord(phone, 'Maria Alexandra')},
  {name: 'record-new', steps: (phone) => openRecord(phone, 'Daniel Kim')},
  {
    name: 'record-loading',
    beforeLaunch: ({network}) => network.hold('GET /patients/*/record'),
    steps: (phone) => openRecord(phone),
  },
  {name: 'history', steps: (phone) => openRecordTab(phone, 'History')},
  {
    name: 'history-add',
    async steps(phone) {
      await openRecordTab(phone, 'History');
      await tapLastButton(phone, 'Add to history');
    },
  },
  {name: 'visits', steps: (phone) => openRecordTab(phone, 'Visits')},
  {name: 'record-menu', role: 'admin', steps: openRecordMenu},
  {name: 'deletion', role: 'admin', steps: (phone) => chooseRecordAction(phone, 'Delete patient')},
  {name: 'audit-log', role: 'admin', steps: (phone) => chooseRecordAction(phone, 'Audit log')},
  {name: 'exam-form', steps: openExamForm},
  {name: 'exam-sphere', steps: (phone) => openPicker(phone, /^Left sphere/)},
  {name: 'exam-axis', steps: (phone) => openPicker(phone, /^Right axis/)},
  {name: 'exam-acuity', steps: (phone) => openPicker(phone, /^Right acuity/)},
  {
    name: 'exam-details',
    beforeLaunch: ({network}) => network.editResponse('GET /exams/*', addCorrection),
    async steps(phone) {
      await openRecord(phone);
      await tapLastButton(phone, /^Latest refraction/);
    },
  },
];

module.exports = scenarios.map((scenario) => ({role: 'optometrist', ...scenario}));
