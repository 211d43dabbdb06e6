const {getPracticeDate} = require('./practiceTime');

/** Records last year's exam, after which the next one is due `dayCount` days from today. */
function addRecall(practice, patientId, dayCount) {
  const exam = {
    patientId,
    iopOd: 15,
    examDate: getPracticeDate(dayCount - 365),
    nextExamDate: getPracticeDate(dayCount),
  };
  return practice.admin.api.post('/exams', exam);
}

async function openRecalls(phone) {
  await phone.getByRole('tab', {name: 'Patients'}).click();
  await phone.getByRole('button', {name: 'Recalls'}).click();
}

module.exports = {addRecall, openRecalls};
