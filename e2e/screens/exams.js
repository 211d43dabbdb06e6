const {tapButton, tapLastButton} = require('../support/interactions');
const {openRecord} = require('../support/records');
const {buildStateScenarios} = require('../support/screenStates');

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

function addCorrection(exam) {
  const od = {...exam.od, add: 1.25, prism: 1.5, prismBase: 'down'};
  const earlierVersion = {...exam.versions[0], od: {...od, sphere: -2}};
  return {...exam, od, version: 2, versions: [{...exam.versions[0], od, version: 2}, earlierVersion]};
}

const markInError = (exam) => ({
  ...exam,
  enteredInErrorAt: new Date().toISOString(),
  enteredInErrorBy: exam.authorName,
});
const removeAxis = (exam) => ({...exam, od: {...exam.od, axis: null}});
const editExam = (editBody) => (phone) => phone.network.editResponse('GET /exams/*', editBody);

const scenarios = [
  {name: 'form', steps: openExamForm},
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
  }),
  {name: 'details-in-error', beforeLaunch: editExam(markInError), steps: openLatestExam},
  {
    name: 'correction-invalid',
    beforeLaunch: editExam(removeAxis),
    async steps(phone) {
      await openLatestExam(phone);
      await tapLastButton(phone, 'More actions');
      await tapLastButton(phone, 'Correct exam');
      await tapButton(phone, 'Save correction');
    },
  },
];

module.exports = scenarios.map((scenario) => ({role: 'optometrist', ...scenario}));
