const {getButton, openTab, tapLastButton} = require('./interactions');

async function searchPatients(phone, text) {
  await openTab(phone, 'Patients');
  await phone.getByRole('searchbox').fill(text);
}

/** Opens the record of the demo patient whose name contains `name`. */
async function openRecord(phone, name = 'Maya Chen') {
  await searchPatients(phone, name);
  await getButton(phone, 'Add a new patient').waitFor();
  await tapLastButton(phone, name);
}

async function openRecordTab(phone, tabName, patientName) {
  await openRecord(phone, patientName);
  await openTab(phone, tabName);
}

module.exports = {openRecord, openRecordTab, searchPatients};
