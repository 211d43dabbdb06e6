const openSettings = (phone) => phone.getByRole('tab', {name: 'Settings'}).click();

const openFromSettings = (name) => async (phone) => {
  await openSettings(phone);
  await phone.getByRole('button', {name}).click();
};

module.exports = [
  {name: 'patient', role: 'patient', steps: openSettings},
  {
    name: 'push-off',
    role: 'patient',
    async steps(phone) {
      await phone.device.setPermission('notifications', 'denied');
      await openSettings(phone);
    },
  },
  {name: 'staff', role: 'admin', steps: openSettings},
  {name: 'contact-details', role: 'patient', steps: openFromSettings('Contact details')},
  {name: 'change-password', role: 'optometrist', steps: openFromSettings('Change password')},
  {name: 'delete-account', role: 'patient', steps: openFromSettings('Delete my account')},
];
