const {fillField, openTab, tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const openSettings = (phone) => openTab(phone, 'Settings');

const openFromSettings = (name) => async (phone) => {
  await openSettings(phone);
  await phone.getByRole('button', {name}).click();
};

const removeOwnRecord = ({network}) =>
  network.editResponse('GET /me', (me) => ({...me, member: {...me.member, patientId: null}}));

module.exports = [
  ...buildStateScenarios({
    name: 'patient',
    role: 'patient',
    steps: openSettings,
    states: ['offline'],
    endpoint: 'GET /(me|patients/*)',
    screenshotOnlyStates: ['long-text'],
  }),
  {
    name: 'push-off',
    role: 'patient',
    async steps(phone) {
      await phone.device.setPermission('notifications', 'denied');
      await openSettings(phone);
      await phone.getByRole('button', {name: 'Open settings'}).scrollIntoViewIfNeeded();
    },
  },
  ...buildStateScenarios({name: 'staff', role: 'admin', steps: openSettings, screenshotOnlyStates: ['offline']}),
  ...buildStateScenarios({
    name: 'contact-details',
    role: 'patient',
    steps: openFromSettings('Contact details'),
    endpoint: 'GET /patients/*',
    form: {
      endpoint: 'PATCH /patients/*',
      submitLabel: 'Save details',
      fill: (phone) => fillField(phone, /^Phone/, '555 010 0199'),
    },
    screenshotOnlyStates: ['loading', 'error', 'offline', 'saving', 'unsaved', 'saved'],
  }),
  {
    name: 'contact-details-invalid',
    role: 'patient',
    async steps(phone) {
      await openFromSettings('Contact details')(phone);
      await fillField(phone, /^Email/, 'maya@');
      await fillField(phone, /^Phone/, 'call me');
      await tapButton(phone, 'Save details');
    },
  },
  ...buildStateScenarios({
    name: 'guardian-phone',
    role: 'patient',
    beforeLaunch: removeOwnRecord,
    steps: openFromSettings('Contact details'),
    form: {
      endpoint: 'PATCH /me',
      submitLabel: 'Save details',
      fill: (phone) => fillField(phone, /^Your phone/, '555 010 0199'),
      fillInvalid: (phone) => fillField(phone, /^Your phone/, 'call me'),
    },
    screenshotOnlyStates: ['offline', 'invalid', 'saving', 'unsaved', 'saved'],
  }),
  ...buildStateScenarios({
    name: 'change-password',
    role: 'optometrist',
    steps: openFromSettings('Change password'),
    form: {
      endpoint: 'POST /auth/password/change',
      submitLabel: 'Save password',
      async fill(phone) {
        await fillField(phone, 'Current password', 'clear-vision-2020');
        await fillField(phone, 'New password', 'sharper-vision-2020');
      },
    },
    screenshotOnlyStates: ['offline', 'saving', 'unsaved', 'saved'],
  }),
  {
    name: 'change-password-invalid',
    role: 'optometrist',
    async steps(phone) {
      await openFromSettings('Change password')(phone);
      await tapButton(phone, 'Save password');
    },
  },
  {name: 'delete-account', role: 'patient', steps: openFromSettings('Delete my account')},
];
