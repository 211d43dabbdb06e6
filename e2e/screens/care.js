const {fillField, getButton, openTab, tapLastButton} = require('../support/interactions');
const {openRecordTab} = require('../support/records');
const {buildStateScenarios, keepSnackbarVisible, respondNotFound} = require('../support/screenStates');

async function openCare(phone, section = 'Plans') {
  await openTab(phone, 'My care');
  await openTab(phone, section);
}

async function openPlan(phone) {
  await openRecordTab(phone, 'Plans');
  await tapLastButton(phone, /Dry eye relief/);
}

async function openEditor(phone) {
  await openPlan(phone);
  await tapLastButton(phone, 'Edit plan');
}

async function openIssueForm(phone) {
  await openRecordTab(phone, 'Exams');
  await tapLastButton(phone, /^Latest refraction/);
  await tapLastButton(phone, 'Issue prescription');
}

function addUnbookedPlans({results: [plan]}) {
  const brief = {...plan, diagnosis: '', goals: '', items: []};
  const title = 'Myopia control with low-dose atropine and orthokeratology lenses';
  const results = [
    {...brief, followUp: {visit: null, bookingOpensOn: null}},
    {...brief, id: 'later', title, followUp: {visit: null, bookingOpensOn: plan.followUpDate}},
  ];
  return {results, next: null};
}

function addColleagueVersion(plan) {
  const changes = {
    version: plan.version + 1,
    optometristName: 'Dr. Erik Lindqvist',
    goals: 'Read for an hour in comfort',
    items: plan.items.map((item) => ({...item, done: true})),
  };
  return {...plan, ...changes, versions: [{...plan.versions[0], ...changes}, ...plan.versions]};
}

const patientScenarios = [
  ...buildStateScenarios({
    name: 'plans',
    steps: (phone) => openCare(phone),
    endpoint: 'GET /plans',
    states: ['loading', 'empty', 'error', 'offline'],
    screenshotOnlyStates: ['long-text'],
  }),
  {
    name: 'plans-unbooked',
    beforeLaunch: ({network}) => network.editResponse('GET /plans', addUnbookedPlans),
    steps: (phone) => openCare(phone),
  },
  ...buildStateScenarios({
    name: 'past-plan',
    async steps(phone) {
      await openCare(phone);
      await tapLastButton(phone, /Completed/);
    },
    screenshotOnlyStates: ['offline'],
  }),
  ...buildStateScenarios({
    name: 'prescriptions',
    steps: (phone) => openCare(phone, 'Prescriptions'),
    endpoint: 'GET /prescriptions',
    states: ['empty'],
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
  }),
  ...buildStateScenarios({
    name: 'prescription',
    async steps(phone) {
      await openCare(phone, 'Prescriptions');
      await tapLastButton(phone, 'Details');
    },
    endpoint: 'GET /prescriptions/*',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-text'],
  }),
  ...buildStateScenarios({
    name: 'history',
    steps: (phone) => openCare(phone, 'History'),
    endpoint: 'GET /history',
    states: ['empty'],
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-list'],
  }),
];

const staffScenarios = [
  {name: 'record-plans', steps: (phone) => openRecordTab(phone, 'Plans')},
  {name: 'record-prescriptions', steps: (phone) => openRecordTab(phone, 'Rx')},
  ...buildStateScenarios({
    name: 'plan-details',
    steps: openPlan,
    endpoint: 'GET /plans/*',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-text'],
  }),
  ...buildStateScenarios({
    name: 'plan-editor',
    steps: openEditor,
    endpoint: 'GET /plans/*',
    form: {
      endpoint: 'PUT /plans',
      submitLabel: 'Save plan',
      fill: (phone) => fillField(phone, 'Title', 'Dry eye care'),
    },
    screenshotOnlyStates: ['offline', 'saving', 'unsaved', 'long-text', 'saved'],
  }),
  {
    name: 'plan-editor-error',
    isScreenshotOnly: true,
    async steps(phone) {
      await openPlan(phone);
      await getButton(phone, 'Edit plan').waitFor();
      await respondNotFound(phone, 'GET /plans/*');
      // The editor requests the plan again only if the cached one is stale.
      await phone.clock.setFixedTime(Date.now() + 60_000);
      await tapLastButton(phone, 'Edit plan');
      await getButton(phone, 'Try again').waitFor();
    },
  },
  {
    name: 'plan-editor-invalid',
    async steps(phone) {
      await openEditor(phone);
      await phone.getByRole('textbox', {name: 'Title'}).clear();
      await tapLastButton(phone, 'Save plan');
    },
  },
  {
    name: 'plan-conflict',
    async steps(phone) {
      await openEditor(phone);
      await phone.getByRole('textbox', {name: 'Goals'}).fill('A full working day without drops');
      await phone.network.editResponse('GET /plans/*', addColleagueVersion);
      await phone.network.respond('PUT /plans', {code: 'stale_version', message: 'Someone else saved this plan.'}, 409);
      await tapLastButton(phone, 'Save plan');
      await phone.getByRole('dialog').waitFor();
    },
  },
  ...buildStateScenarios({
    name: 'prescription-issue',
    steps: openIssueForm,
    endpoint: 'GET /exams/*/prescription-preview',
    form: {
      endpoint: 'POST /prescriptions',
      submitLabel: /^Issue (correction|prescription)$/,
      fill: (phone) => fillField(phone, /^Remarks/, 'For night driving'),
      fillInvalid: (phone) => fillField(phone, /^Remarks/, 'For driving. '.repeat(25)),
    },
    screenshotOnlyStates: ['loading', 'error', 'offline', 'invalid', 'saving', 'unsaved'],
  }),
  {
    name: 'prescription-issue-saved',
    isScreenshotOnly: true,
    async steps(phone) {
      const [previewResponse] = await Promise.all([
        phone.waitForResponse(/prescription-preview/),
        openIssueForm(phone),
      ]);
      await phone.network.respond('POST /prescriptions', (await previewResponse.json()).supersedes);
      await keepSnackbarVisible(phone);
      await tapLastButton(phone, 'Issue correction');
      await phone.getByText('Prescription issued').waitFor();
    },
  },
  {
    name: 'prescription-blocked',
    beforeLaunch: ({network}) =>
      network.editResponse('GET /exams/*/prescription-preview', (preview) => ({
        ...preview,
        supersedes: null,
        obstacles: [{code: 'no_license_number', message: 'Your profile has no license number.'}],
      })),
    steps: openIssueForm,
  },
  {
    name: 'prescription-superseded',
    beforeLaunch: ({network}) =>
      network.editResponse('GET /prescriptions/*', (row) => ({
        ...row,
        status: 'superseded',
        supersededOn: row.issuedOn,
      })),
    async steps(phone) {
      await openRecordTab(phone, 'Rx');
      await tapLastButton(phone, 'Details');
    },
  },
];

module.exports = [
  ...patientScenarios.map((scenario) => ({role: 'patient', ...scenario})),
  ...staffScenarios.map((scenario) => ({role: 'optometrist', ...scenario})),
];
