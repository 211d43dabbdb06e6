const {createPractice} = require('../support');
const {chooseFile, openPracticeRow} = require('../support/imports');
const {tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const PATIENT_LIST = [
  'Patient name,DOB,E-mail,Mobile,Deceased',
  '"Bélanger, Marie",1984-03-27,marie.belanger@example.com,(207) 555-0161,',
  '"Okoro, Chidi",1991-11-02,,207-555-0162,',
  '"Hale, Edith",1931-06-15,,,2024-02-09',
  '"Okoro, Chidi",1991-11-02,,,',
  '"Park, Min",1990-02-31,min.park@,555,',
  ',2002-05-06,,,',
].join('\n');

const createAccount = async () => (await createPractice()).admin;

async function createAccountWithDuplicate() {
  const practice = await createPractice();
  const dateOfBirth = '1955-01-08';
  await practice.addPatient({fullName: 'René Thibodeau', dateOfBirth, email: 'ethibodeau@example.com'});
  await practice.addPatient({fullName: 'Rene Thibodeau', dateOfBirth, phone: '2075550188', allowDuplicate: true});
  return practice.admin;
}

async function uploadList(phone, text = PATIENT_LIST) {
  await openPracticeRow(phone, /Import patients/);
  await chooseFile(phone, text);
}

async function showImport(phone, changes) {
  await phone.network.editResponse('GET /imports/*', (body) => ({...body, ...changes}));
  await uploadList(phone);
  await phone.getByRole('button', {name: 'Import 3 patients'}).click();
}

async function openComparison(phone) {
  await openPracticeRow(phone, /Duplicate records/);
  await phone.getByRole('button', {name: /Rene Thibodeau/}).click();
}

module.exports = [
  {name: 'no-patients', createAccount, steps: (phone) => phone.getByRole('tab', {name: 'Patients'}).click()},
  {name: 'file-choice', createAccount, steps: (phone) => openPracticeRow(phone, /Import patients/)},
  {name: 'refused-file', createAccount, steps: (phone) => uploadList(phone, 'Name,DOB\n')},
  {name: 'preview', createAccount, steps: (phone) => uploadList(phone)},
  {name: 'date-questions', createAccount, steps: (phone) => uploadList(phone, 'Name,DOB\nAnn Lee,02/01/24\n')},
  {
    name: 'column-choice',
    createAccount,
    async steps(phone) {
      await uploadList(phone);
      await phone.getByRole('button', {name: /^Date of birth/}).click();
    },
  },
  {
    name: 'errors',
    createAccount,
    async steps(phone) {
      await uploadList(phone);
      await phone.getByRole('button', {name: 'See all'}).click();
    },
  },
  {name: 'running', createAccount, steps: (phone) => showImport(phone, {status: 'running', progress: 0.6})},
  {name: 'completed', createAccount, steps: (phone) => showImport(phone, {status: 'completed'})},
  {name: 'failed', createAccount, steps: (phone) => showImport(phone, {status: 'failed'})},
  {name: 'invite-empty', createAccount, steps: (phone) => openPracticeRow(phone, /Email all patients a code/)},
  {name: 'invite', role: 'admin', steps: (phone) => openPracticeRow(phone, /Email all patients a code/)},
  {
    name: 'invites-waiting',
    role: 'admin',
    beforeLaunch: ({network}) =>
      network.editResponse('GET /invitations', (body) => ({
        ...body,
        uninvitedCount: 0,
        sentCount: 2000,
        waitingCount: 3412,
        openCodeCount: 1874,
        remainingTodayCount: 0,
      })),
    steps: (phone) => openPracticeRow(phone, /Email all patients a code/),
  },
  {
    name: 'duplicates',
    createAccount: createAccountWithDuplicate,
    steps: (phone) => openPracticeRow(phone, /Duplicate records/),
  },
  {name: 'duplicates-empty', createAccount, steps: (phone) => openPracticeRow(phone, /Duplicate records/)},
  ...buildStateScenarios({
    name: 'compare',
    createAccount: createAccountWithDuplicate,
    steps: openComparison,
    endpoint: 'GET /patients/*/duplicates/*',
    states: ['loading'],
  }),
  {
    name: 'merge-question',
    createAccount: createAccountWithDuplicate,
    async steps(phone) {
      await openComparison(phone);
      await tapButton(phone, 'Merge records');
    },
  },
  {
    name: 'flagged-record',
    createAccount: createAccountWithDuplicate,
    async steps(phone) {
      await openComparison(phone);
      await phone.getByRole('button', {name: 'Record A', exact: true}).click();
    },
  },
];
