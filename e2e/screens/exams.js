const {fillField, getButton, tapButton, tapLastButton} = require('../support/interactions');
const {openRecord} = require('../support/records');
const {buildStateScenarios, markScreenshotOnly, respondNotFound} = require('../support/screenStates');

const CONFLICT_ERROR = {code: 'stale_version', message: 'Someone else corrected this exam while you were editing it.'};

async function openExamForm(phone) {
  await openRecord(phone);
  await tapLastButton(phone, 'New exam');
  await tapLastButton(phone, 'Start from last exam');
}

async function tapInExamForm(phone, name) {
  await openExamForm(phone);
  await tapButton(phone, name);
}

async function openLatestExam(phone) {
  await openRecord(phone);
  await tapLastButton(phone, /^Latest refraction/);
}

async function chooseExamAction(phone, name) {
  await openLatestExam(phone);
  await tapLastButton(phone, 'More actions');
  await tapLastButton(phone, name);
}

const openCorrection = (phone) => chooseExamAction(phone, 'Correct exam');
const fillNotes = (phone) => fillField(phone, /^Notes/, 'Mild dryness in both eyes.');

async function clearRightAxis(phone) {
  await tapButton(phone, /^Right axis/);
  await tapButton(phone, 'Clear');
  await tapButton(phone, 'Done');
}

function addCorrection(exam) {
  const od = {...exam.od, add: 1.25, prism: 1.5, prismBase: 'down'};
  const earlierVersion = {...exam.versions[0], od: {...od, sphere: -2}};
  return {...exam, od, version: 2, versions: [{...exam.versions[0], od, version: 2}, earlierVersion]};
}

async function saveOutdatedCorrection(phone) {
  await openCorrection(phone);
  await fillNotes(phone);
  await phone.network.waitUntilIdle();
  await phone.network.editResponse('GET /exams/*', addCorrection);
  await phone.network.respond('POST /exams/*/versions', CONFLICT_ERROR, 409);
  await tapButton(phone, 'Save correction');
  await getButton(phone, 'Review').waitFor();
}

const markInError = (exam) => ({
  ...exam,
  enteredInErrorAt: new Date().toISOString(),
  enteredInErrorBy: exam.authorName,
});
const removeAxis = (exam) => ({...exam, od: {...exam.od, axis: null}});
const editExam = (editBody) => (phone) => phone.network.editResponse('GET /exams/*', editBody);

const scenarios = [
  ...buildStateScenarios({
    name: 'form',
    steps: openExamForm,
    form: {submitLabel: 'Save exam', fillInvalid: clearRightAxis},
    screenshotOnlyStates: ['offline', 'invalid'],
  }),
  {name: 'form-unsaved', steps: (phone) => tapInExamForm(phone, 'Back')},
  {
    name: 'form-saving',
    beforeLaunch: ({network}) => network.hold('POST /exams'),
    steps: (phone) => tapInExamForm(phone, 'Save exam'),
  },
  {name: 'prism', steps: (phone) => tapInExamForm(phone, /^Right prism/)},
  {name: 'sphere', steps: (phone) => tapInExamForm(phone, /^Left sphere/)},
  {name: 'axis', steps: (phone) => tapInExamForm(phone, /^Right axis/)},
  {name: 'acuity', steps: (phone) => tapInExamForm(phone, /^Right acuity/)},
  {name: 'pressure', steps: (phone) => tapInExamForm(phone, /^Right.* pressure/)},
  ...buildStateScenarios({
    name: 'details',
    beforeLaunch: editExam(addCorrection),
    steps: openLatestExam,
    endpoint: 'GET /exams/*',
    states: ['loading'],
    screenshotOnlyStates: ['error', 'offline', 'long-text'],
  }),
  {name: 'details-in-error', beforeLaunch: editExam(markInError), steps: openLatestExam},
  {
    name: 'correction-invalid',
    beforeLaunch: editExam(removeAxis),
    async steps(phone) {
      await openCorrection(phone);
      await tapButton(phone, 'Save correction');
    },
  },
  ...markScreenshotOnly([
    ...buildStateScenarios({
      name: 'correction',
      steps: openCorrection,
      form: {endpoint: 'POST /exams/*/versions', submitLabel: 'Save correction', fill: fillNotes},
      states: ['offline', 'saving', 'saved', 'unsaved'],
    }),
    {
      name: 'correction-error',
      async steps(phone) {
        await openLatestExam(phone);
        await tapLastButton(phone, 'More actions');
        await respondNotFound(phone, 'GET /exams/*');
        // The screen requests its data again only if the cached response is stale.
        await phone.clock.setFixedTime(Date.now() + 60_000);
        await tapLastButton(phone, 'Correct exam');
        await getButton(phone, 'Try again').last().waitFor();
      },
    },
    {name: 'correction-conflict', steps: saveOutdatedCorrection},
    {
      name: 'correction-merge',
      async steps(phone) {
        await saveOutdatedCorrection(phone);
        await tapButton(phone, 'Review');
      },
    },
    {
      name: 'version',
      beforeLaunch: editExam(addCorrection),
      async steps(phone) {
        await openLatestExam(phone);
        await tapLastButton(phone, /^Version 1/);
      },
    },
    {name: 'in-error-question', steps: (phone) => chooseExamAction(phone, 'Mark as entered in error')},
  ]),
];

module.exports = scenarios.map((scenario) => ({role: 'optometrist', ...scenario}));
