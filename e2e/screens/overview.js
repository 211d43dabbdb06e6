const {createPractice} = require('../support');
const {buildStateScenarios} = require('../support/screenStates');

async function openOverview(phone) {
  await phone.getByRole('tab', {name: 'Practice'}).click();
  await phone.getByRole('button', {name: /^Overview/}).click();
}

module.exports = [
  ...buildStateScenarios({
    name: 'visits',
    role: 'admin',
    steps: openOverview,
    endpoint: 'GET /overview',
    screenshotOnlyStates: ['offline', 'long-text'],
  }),
  {
    name: 'one-optometrist',
    role: 'admin',
    async steps(phone) {
      await openOverview(phone);
      await phone.getByRole('radio', {name: /^Hours booked/}).click();
      await phone.getByRole('checkbox', {name: /^Dr. Amara Okafor/}).click();
    },
  },
  {
    name: 'recalls-due',
    role: 'admin',
    async steps(phone) {
      await openOverview(phone);
      await phone.getByRole('tab', {name: 'Next 8 weeks'}).click();
      await phone.getByRole('radio', {name: /^Recalls due/}).click();
    },
  },
  {name: 'loading', role: 'admin', beforeLaunch: ({network}) => network.hold('GET /overview'), steps: openOverview},
  {name: 'error', role: 'admin', beforeLaunch: ({network}) => network.fail('GET /overview'), steps: openOverview},
  {name: 'empty', createAccount: async () => (await createPractice()).admin, steps: openOverview},
];
