async function openPracticeRow(phone, name) {
  await phone.getByRole('tab', {name: 'Practice'}).click();
  await phone.getByRole('button', {name}).click();
}

/** Uploads `text` as a CSV file from the Import patients screen. */
async function chooseFile(phone, text) {
  await phone.device.queuePickedFile({name: 'patient-list.csv', type: 'text/csv', text});
  await phone.getByRole('button', {name: 'Choose a file'}).click();
}

module.exports = {chooseFile, openPracticeRow};
