const {createAccount, createPractice} = require('../support');
const {fillField, tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const createNewAdmin = async () => (await createPractice()).admin;

/** Returns steps that open the Practice tab and tap the buttons with `names` in turn. */
function openFromPractice(...names) {
  return async (phone) => {
    await phone.getByRole('tab', {name: 'Practice'}).click();
    for (const name of names) {
      await tapButton(phone, name);
    }
  };
}

async function createAdminWithInvites() {
  const practice = await createPractice();
  const optometrist = await practice.addOptometrist();
  const patient = await practice.addPatient({fullName: 'Maximiliana Featherstonehaugh-Castellanos'});
  await practice.admin.api.post('/invites', {role: 'optometrist', targetId: optometrist.id});
  await practice.admin.api.post('/invites', {role: 'admin'});
  await practice.admin.api.post('/invites', {role: 'patient', targetId: patient.id});
  return practice.admin;
}

module.exports = [
  {name: 'create', createAccount, steps: (phone) => tapButton(phone, 'Create practice')},
  {
    name: 'create-invalid',
    createAccount,
    async steps(phone) {
      await tapButton(phone, 'Create practice');
      await fillField(phone, /^Phone/, '555');
      await tapButton(phone, 'Create practice');
    },
  },
  {name: 'hub', role: 'admin', steps: openFromPractice()},
  {name: 'hub-setup', createAccount: createNewAdmin, steps: openFromPractice()},
  {name: 'details', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/)},
  {name: 'details-saved', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/, 'Save details')},
  {name: 'time-zone', role: 'admin', steps: openFromPractice(/^Practice details/, /^Time zone/)},
  {name: 'deletion', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/, 'Delete practice')},
  ...buildStateScenarios({name: 'services', role: 'admin', steps: openFromPractice(/^Services/), states: ['offline']}),
  {name: 'services-empty', createAccount: createNewAdmin, steps: openFromPractice(/^Services/)},
  {
    name: 'services-setup',
    async createAccount() {
      const practice = await createPractice();
      await practice.addService();
      return practice.admin;
    },
    steps: openFromPractice(/^Services/),
  },
  {
    name: 'service-invalid',
    role: 'admin',
    async steps(phone) {
      await openFromPractice(/^Services/, 'Add service')(phone);
      await phone.getByRole('textbox', {name: 'Duration'}).fill('7');
      await tapButton(phone, 'Save service');
    },
  },
  {name: 'optometrists', role: 'admin', steps: openFromPractice(/^Optometrists/)},
  {name: 'optometrists-empty', createAccount: createNewAdmin, steps: openFromPractice(/^Optometrists/)},
  ...buildStateScenarios({
    name: 'optometrist-form',
    role: 'admin',
    steps: openFromPractice(/^Optometrists/, /Dr. Priya Raman/),
    endpoint: 'GET /optometrists/*/availability',
    states: ['loading'],
  }),
  {
    name: 'optometrist-invalid',
    role: 'admin',
    steps: openFromPractice(/^Optometrists/, 'Add optometrist', 'Save profile'),
  },
  {
    name: 'weekly-hours',
    role: 'admin',
    async steps(phone) {
      await openFromPractice(/^Optometrists/, /Dr. Priya Raman/)(phone);
      await phone.getByRole('switch', {name: 'Sunday'}).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'day-hours',
    role: 'admin',
    steps: openFromPractice(/^Optometrists/, 'Add optometrist', /^Edit Monday/, 'Add a break'),
  },
  {name: 'invites', createAccount: createAdminWithInvites, steps: openFromPractice(/^Invites/)},
  {name: 'invites-empty', createAccount: createNewAdmin, steps: openFromPractice(/^Invites/)},
  {name: 'invite-role', role: 'admin', steps: openFromPractice(/^Invites/, 'New invite')},
  {name: 'invite-code', createAccount: createAdminWithInvites, steps: openFromPractice(/^Invites/, /Maximiliana/)},
  {name: 'staff', role: 'admin', steps: openFromPractice(/^Staff accounts/)},
  {name: 'staff-actions', role: 'admin', steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/)},
  {
    name: 'staff-removal',
    role: 'admin',
    steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/, 'Remove from practice'),
  },
];
