const {createAccount, createPractice} = require('../support');
const {fillField, tapButton} = require('../support/interactions');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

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

async function createOwnerWithSecondAdmin() {
  const practice = await createPractice();
  const {email, api} = await practice.addAdminAccount();
  const {id} = await practice.addOptometrist();
  await api.patch(`/optometrists/${id}`, {isMe: true});
  return {...practice.admin, secondAdminEmail: email};
}

function chooseSecondAdminAction(name) {
  return (phone, {secondAdminEmail}) => openFromPractice(/^Staff accounts/, new RegExp(secondAdminEmail), name)(phone);
}

const fillPracticeName = (phone) => fillField(phone, 'Practice name', 'Casco Bay Vision');

module.exports = [
  ...buildStateScenarios({
    name: 'create',
    createAccount,
    steps: (phone) => tapButton(phone, 'Create practice'),
    form: {endpoint: 'POST /practices', submitLabel: 'Create practice', fill: fillPracticeName},
    screenshotOnlyStates: ['offline', 'saving', 'unsaved'],
  }),
  {
    name: 'create-invalid',
    createAccount,
    async steps(phone) {
      await tapButton(phone, 'Create practice');
      await fillField(phone, /^Phone/, '555');
      await tapButton(phone, 'Create practice');
    },
  },
  ...buildStateScenarios({name: 'hub', role: 'admin', steps: openFromPractice(), screenshotOnlyStates: ['offline']}),
  {name: 'hub-setup', createAccount: createNewAdmin, steps: openFromPractice()},
  ...buildStateScenarios({
    name: 'details',
    createAccount: createNewAdmin,
    steps: openFromPractice(/^Practice details/),
    form: {
      endpoint: 'PATCH /practice',
      submitLabel: 'Save details',
      fill: fillPracticeName,
      fillInvalid: (phone) => fillField(phone, /^Send reminders/, '999'),
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'unsaved'],
  }),
  {name: 'details-saved', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/, 'Save details')},
  {name: 'time-zone', role: 'admin', steps: openFromPractice(/^Practice details/, /^Time zone/)},
  {name: 'deletion', createAccount: createNewAdmin, steps: openFromPractice(/^Practice details/, 'Delete practice')},
  ...buildStateScenarios({
    name: 'services',
    role: 'admin',
    steps: openFromPractice(/^Services/),
    endpoint: 'GET /services',
    states: ['offline'],
    screenshotOnlyStates: ['loading', 'error', 'long-text'],
  }),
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
  ...buildStateScenarios({
    name: 'service',
    isScreenshotOnly: true,
    role: 'admin',
    steps: openFromPractice(/^Services/, 'Add service'),
    form: {
      endpoint: 'POST /services',
      submitLabel: 'Save service',
      fill: (phone) => fillField(phone, 'Name', 'Myopia review'),
    },
    screenshotOnlyStates: ['offline', 'saving', 'unsaved', 'saved'],
  }),
  {
    name: 'service-invalid',
    role: 'admin',
    async steps(phone) {
      await openFromPractice(/^Services/, 'Add service')(phone);
      await phone.getByRole('textbox', {name: 'Duration'}).fill('7');
      await tapButton(phone, 'Save service');
    },
  },
  ...buildStateScenarios({
    name: 'optometrists',
    role: 'admin',
    steps: openFromPractice(/^Optometrists/),
    endpoint: 'GET /optometrists',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-text'],
  }),
  {name: 'optometrists-empty', createAccount: createNewAdmin, steps: openFromPractice(/^Optometrists/)},
  ...buildStateScenarios({
    name: 'optometrist-form',
    role: 'admin',
    steps: openFromPractice(/^Optometrists/, /Dr. Priya Raman/),
    endpoint: 'GET /optometrists/*/availability',
    form: {
      endpoint: 'PATCH /optometrists/*',
      submitLabel: 'Save profile',
      fill: (phone) => fillField(phone, 'Display name', 'Dr. Priya Raman-Hale'),
    },
    states: ['loading'],
    screenshotOnlyStates: ['error', 'offline', 'saving', 'unsaved', 'saved'],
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
  ...buildStateScenarios({
    name: 'invites',
    createAccount: createAdminWithInvites,
    steps: openFromPractice(/^Invites/),
    endpoint: 'GET /invites',
    screenshotOnlyStates: ['loading', 'error', 'offline'],
  }),
  {name: 'invites-empty', createAccount: createNewAdmin, steps: openFromPractice(/^Invites/)},
  {name: 'invite-role', role: 'admin', steps: openFromPractice(/^Invites/, 'New invite')},
  ...buildStateScenarios({
    name: 'invite-code',
    createAccount: createAdminWithInvites,
    steps: openFromPractice(/^Invites/, /Maximiliana/),
    screenshotOnlyStates: ['offline'],
  }),
  ...buildStateScenarios({
    name: 'staff',
    role: 'admin',
    steps: openFromPractice(/^Staff accounts/),
    endpoint: 'GET /staff',
    screenshotOnlyStates: ['loading', 'error', 'offline', 'long-text'],
  }),
  ...buildStateScenarios({
    name: 'staff-actions',
    role: 'admin',
    steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/),
    screenshotOnlyStates: ['offline'],
  }),
  {
    name: 'staff-removal',
    role: 'admin',
    steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/, 'Remove from practice'),
  },
  ...markScreenshotOnly([
    {
      name: 'invite-revocation',
      createAccount: createAdminWithInvites,
      steps: openFromPractice(/^Invites/, /Maximiliana/, 'Revoke invite'),
    },
    {
      name: 'staff-promotion',
      role: 'admin',
      steps: openFromPractice(/^Staff accounts/, /Dr. Amara Okafor/, 'Make admin'),
    },
    {
      name: 'staff-demotion',
      createAccount: createOwnerWithSecondAdmin,
      steps: chooseSecondAdminAction(/^Make optometrist/),
    },
    {
      name: 'ownership-transfer',
      createAccount: createOwnerWithSecondAdmin,
      steps: chooseSecondAdminAction('Transfer ownership'),
    },
  ]),
];
