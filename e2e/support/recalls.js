const {getPracticeInstant} = require('./appointments');

/** Records last year's exam, after which the next one is due `dayCount` days from today. */
function addRecall(practice, patientId, dayCount) {
  const getDate = (count) => getPracticeInstant(count, '12:00').slice(0, 10);
  const exam = {patientId, iopOd: 15, examDate: getDate(dayCount - 365), nextExamDate: getDate(dayCount)};
  return practice.admin.api.post('/exams', exam);
}

async function openRecalls(phone) {
  await phone.getByRole('tab', {name: 'Patients'}).click();
  await phone.getByRole('button', {name: 'Recalls'}).click();
}

module.exports = {addRecall, openRecalls};
