const {createPractice} = require('../support');
const {chooseFile, openPracticeRow} = require('../support/imports');
const {expectHeading, tapButton, tapLastButton} = require('../support/interactions');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

const PATIENT_LIST = [
  'Patient name,DOB,E-mail,Mobile,Deceased',
  '"Bélanger, Marie",1984-03-27,marie.belanger@example.com,(207) 555-0161,',
  '"Okoro, Chidi",1991-11-02,,207-555-0162,',
  '"Hale, Edith",1931-06-15,,,2024-02-09',
  '"Okoro, Chidi",1991-11-02,,,',
  '"Park, Min",1990-02-31,min.park@,555,',
  ',2002-05-06,,,',
].join('\n');

const LATIN1_PATIENT_LIST = Uint8Array.from(Buffer.from('Name,DOB\nEwa Kamiñska,1984-03-27\n', 'latin1'));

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

async function startImport(phone) {
  await uploadList(phone);
  await tapButton(phone, 'Import 3 patients');
  await expectHeading(phone, 'Import');
}

const overrideImport =
  (changes) =>
  ({network}) =>
    network.editResponse('GET /imports/*', (body) => ({...body, ...changes}));

const openInvitations = (phone) => openPracticeRow(phone, /Email all patients a code/);

function reportWaitingInvites({network}) {
  return network.editResponse('GET /invitations', (body) => ({
    ...body,
    uninvitedCount: 0,
    sentCount: 2000,
    waitingCount: 3412,
    openCodeCount: 1874,
    remainingTodayCount: 0,
  }));
}

async function openPreview(phone) {
  await uploadList(phone);
  await expectHeading(phone, 'Check the import');
}

async function openComparison(phone) {
  await openPracticeRow(phone, /Duplicate records/);
  await phone.getByRole('button', {name: /Rene Thibodeau/}).click();
}

module.exports = [
  {name: 'no-patients', createAccount, steps: (phone) => phone.getByRole('tab', {name: 'Patients'}).click()},
  ...buildStateScenarios({
    name: 'file-choice',
    createAccount,
    steps: (phone) => openPracticeRow(phone, /Import patients/),
    screenshotOnlyStates: ['offline'],
  }),
  {name: 'refused-file', createAccount, steps: (phone) => uploadList(phone, 'Name,DOB\n')},
  ...buildStateScenarios({
    name: 'preview',
    createAccount,
    steps: openPreview,
    form: {endpoint: 'POST /imports/*/confirmation', submitLabel: 'Import 3 patients'},
    screenshotOnlyStates: ['offline', 'saving'],
  }),
  {name: 'spelling-question', createAccount, steps: (phone) => uploadList(phone, LATIN1_PATIENT_LIST)},
  {name: 'date-questions', createAccount, steps: (phone) => uploadList(phone, 'Name,DOB\nAnn Lee,02/01/24\n')},
  {
    name: 'column-choice',
    createAccount,
    async steps(phone) {
      await uploadList(phone);
      await phone.getByRole('button', {name: /^Date of birth/}).click();
    },
  },
  ...buildStateScenarios({
    name: 'errors',
    createAccount,
    async steps(phone) {
      await uploadList(phone);
      await phone.getByRole('button', {name: 'See all'}).click();
    },
    endpoint: 'GET /imports/*/errors',
    screenshotOnlyStates: ['loading', 'empty', 'error', 'offline'],
  }),
  {
    name: 'running',
    createAccount,
    beforeLaunch: overrideImport({status: 'running', progress: 0.6}),
    steps: startImport,
  },
  ...buildStateScenarios({
    name: 'completed',
    createAccount,
    beforeLaunch: overrideImport({status: 'completed'}),
    steps: startImport,
    endpoint: 'GET /imports/*',
    screenshotOnlyStates: ['loading', 'error', 'offline'],
  }),
  {name: 'failed', createAccount, beforeLaunch: overrideImport({status: 'failed'}), steps: startImport},
  {name: 'invite-empty', createAccount, steps: openInvitations},
  ...buildStateScenarios({
    name: 'invite',
    role: 'admin',
    steps: openInvitations,
    endpoint: 'GET /invitations',
    screenshotOnlyStates: ['loading', 'error', 'offline'],
  }),
  {name: 'invites-waiting', role: 'admin', beforeLaunch: reportWaitingInvites, steps: openInvitations},
  ...buildStateScenarios({
    name: 'duplicates',
    createAccount: createAccountWithDuplicate,
    steps: (phone) => openPracticeRow(phone, /Duplicate records/),
    endpoint: 'GET /duplicates',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
  }),
  {name: 'duplicates-empty', createAccount, steps: (phone) => openPracticeRow(phone, /Duplicate records/)},
  ...buildStateScenarios({
    name: 'compare',
    createAccount: createAccountWithDuplicate,
    steps: openComparison,
    endpoint: 'GET /patients/*/duplicates/*',
    states: ['loading'],
    screenshotOnlyStates: ['error', 'offline', 'long-text'],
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
  ...markScreenshotOnly([
    {
      name: 'discard-question',
      createAccount,
      async steps(phone) {
        await openPreview(phone);
        await tapLastButton(phone, /^Back$/);
      },
    },
    {
      name: 'cancel-invites-question',
      role: 'admin',
      beforeLaunch: reportWaitingInvites,
      async steps(phone) {
        await openInvitations(phone);
        await tapButton(phone, 'Cancel emailed invites');
      },
    },
    {
      name: 'different-people-question',
      createAccount: createAccountWithDuplicate,
      async steps(phone) {
        await openComparison(phone);
        await tapButton(phone, 'They’re different people');
      },
    },
  ]),
];
