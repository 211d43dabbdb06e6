const {createAccount, createPractice} = require('../support');
const {CHILD, switchPerson} = require('../support/family');
const {fillDateOfBirth, fillField, openTab, tapButton, tapFirstButton} = require('../support/interactions');
const {buildStateScenarios, markScreenshotOnly} = require('../support/screenStates');

async function openFamily(phone) {
  await openTab(phone, 'Settings');
  await tapButton(phone, 'Family');
}

function tapInFamily(...buttonNames) {
  return async (phone) => {
    await openFamily(phone);
    for (const name of buttonNames) {
      await tapButton(phone, name);
    }
  };
}

async function openRecord(phone, fullName) {
  await openTab(phone, 'Patients');
  await phone.getByRole('searchbox').fill(fullName);
  await phone.getByRole('button', {name: fullName}).first().click();
}

async function openFamilyAccess(phone, fullName) {
  await openRecord(phone, fullName);
  await phone.getByRole('button', {name: /^Guardian/}).click();
}

async function enterInviteCode(phone, record) {
  const practice = await createPractice();
  const targetId = record && (await practice.addPatient(record)).id;
  const {code} = await practice.admin.api.post('/invites', {role: 'patient', targetId});
  await fillField(phone, 'Invite code', code);
  await tapButton(phone, 'Join practice');
}

// The record screen has loaded its own patient, so only a dependant's Family access has a loading state.
function openDependantAccess(interceptMethod) {
  return async (phone) => {
    await openFamilyAccess(phone, 'Maya Chen');
    await phone.network[interceptMethod]('GET /patients/*/record');
    await tapButton(phone, /^Leo Chen/);
  };
}

function removeDependants(memberFields) {
  return ({network}) =>
    network.editResponse('GET /me', (me) => ({...me, member: {...me.member, ...memberFields}, dependants: []}));
}

module.exports = [
  ...buildStateScenarios({
    name: 'switch',
    role: 'patient',
    steps: (phone) => phone.getByRole('button', {name: /change person/}).click(),
    endpoint: 'GET /me',
    screenshotOnlyStates: ['long-text'],
  }),
  {name: 'child-appointments', role: 'patient', steps: (phone) => switchPerson(phone, 'Leo Chen')},
  ...Object.entries({'care-not-shared': 'My care', 'child-messages': 'Messages'}).map(([name, tabName]) => ({
    name,
    role: 'patient',
    async steps(phone) {
      await switchPerson(phone, 'Leo Chen');
      await openTab(phone, tabName);
    },
  })),
  {
    name: 'other-unread',
    role: 'patient',
    beforeLaunch: ({network}) =>
      network.editResponse('GET /messages/unread-count', (counts) => ({...counts, otherUnreadCount: 2})),
    steps: (phone) => openTab(phone, 'Messages'),
  },
  {name: 'nobody', role: 'patient', beforeLaunch: removeDependants({patientId: null})},
  ...buildStateScenarios({
    name: 'family',
    role: 'patient',
    steps: openFamily,
    states: ['offline'],
    endpoint: 'GET /me',
    screenshotOnlyStates: ['long-text'],
  }),
  {name: 'family-empty', role: 'patient', beforeLaunch: removeDependants(), steps: openFamily},
  {name: 'remove-dependant', role: 'patient', steps: tapInFamily('Remove Leo Chen')},
  ...buildStateScenarios({
    name: 'enter-code',
    role: 'patient',
    steps: tapInFamily('Enter an invite code'),
    form: {
      endpoint: 'POST /invites/redeem',
      submitLabel: 'Continue',
      fill: (phone) => fillField(phone, 'Invite code', 'ABCD2345'),
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving'],
  }),
  ...buildStateScenarios({
    name: 'add-child',
    role: 'patient',
    steps: tapInFamily('Add a child'),
    form: {
      endpoint: 'POST /dependants',
      submitLabel: 'Add child',
      async fill(phone) {
        await fillField(phone, 'Child’s full name', CHILD.fullName);
        await fillDateOfBirth(phone, CHILD.dateOfBirth);
      },
    },
    screenshotOnlyStates: ['offline', 'saving', 'unsaved', 'saved'],
  }),
  {name: 'add-child-invalid', role: 'patient', steps: tapInFamily('Add a child', 'Add child')},
  {
    name: 'join-for-child',
    createAccount,
    async steps(phone) {
      await enterInviteCode(phone);
      await phone.getByRole('radio', {name: 'My child'}).click();
    },
  },
  {
    name: 'confirm-record',
    createAccount,
    async steps(phone) {
      await enterInviteCode(phone, CHILD);
      await fillDateOfBirth(phone, CHILD.dateOfBirth, 'Patient’s date of birth');
      await tapButton(phone, 'Join practice');
      await phone.getByText('Are you Leo Chen?').waitFor();
    },
  },
  {name: 'child-record', role: 'admin', steps: (phone) => openRecord(phone, 'Leo Chen')},
  ...buildStateScenarios({
    name: 'guardians',
    role: 'admin',
    steps: (phone) => openFamilyAccess(phone, 'Leo Chen'),
    endpoint: 'GET /patients/*/record',
    screenshotOnlyStates: ['offline', 'long-text'],
  }),
  ...markScreenshotOnly([
    {name: 'guardians-loading', role: 'admin', steps: openDependantAccess('hold')},
    {name: 'guardians-error', role: 'admin', steps: openDependantAccess('fail')},
    {
      name: 'guardians-revoke',
      role: 'admin',
      async steps(phone) {
        await openFamilyAccess(phone, 'Leo Chen');
        await tapFirstButton(phone, 'Revoke access');
      },
    },
  ]),
  {name: 'guardians-ended', role: 'admin', steps: (phone) => openFamilyAccess(phone, 'Jules Moreau')},
  {name: 'dependants', role: 'admin', steps: (phone) => openFamilyAccess(phone, 'Maya Chen')},
];
