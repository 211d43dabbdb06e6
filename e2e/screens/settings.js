const {fillField, openTab, tapButton} = require('../support/interactions');
const {buildStateScenarios} = require('../support/screenStates');

const openSettings = (phone) => openTab(phone, 'Settings');

const openFromSettings = (name) => async (phone) => {
  await openSettings(phone);
  await phone.getByRole('button', {name}).click();
};

module.exports = [
  ...buildStateScenarios({name: 'patient', role: 'patient', steps: openSettings, states: ['offline']}),
  {
    name: 'push-off',
    role: 'patient',
    async steps(phone) {
      await phone.device.setPermission('notifications', 'denied');
      await openSettings(phone);
      await phone.getByRole('button', {name: 'Open settings'}).scrollIntoViewIfNeeded();
    },
  },
  {name: 'staff', role: 'admin', steps: openSettings},
  {name: 'contact-details', role: 'patient', steps: openFromSettings('Contact details')},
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
  {name: 'change-password', role: 'optometrist', steps: openFromSettings('Change password')},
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
