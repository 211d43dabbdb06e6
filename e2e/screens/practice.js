const {createAccount, createPractice} = require('../support');
const {tapButton} = require('../support/interactions');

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
  {name: 'hub', role: 'admin', steps: openFromPractice()},
  {name: 'hub-setup', createAccount: createNewAdmin, steps: openFromPractice()},
  {name: 'details', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/)},
  {name: 'services', role: 'admin', steps: openFromPractice(/^Services/)},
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
  {name: 'optometrist-form', role: 'admin', steps: openFromPractice(/^Optometrists/, /Dr. Priya Raman/)},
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
  {name: 'invite-code', createAccount: createAdminWithInvites, steps: openFromPractice(/^Invites/, /Maximiliana/)},
  {name: 'staff', role: 'admin', steps: openFromPractice(/^Staff accounts/)},
  {name: 'staff-actions', role: 'admin', steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/)},
];
