const {fillField} = require('./interactions');

const CHILD = {fullName: 'Leo Chen', dateOfBirth: `${new Date().getFullYear() - 9}-05-12`};

async function fillDateOfBirth(phone, date, label = 'Date of birth') {
  const [year, month, day] = date.split('-');
  for (const [part, text] of Object.entries({month, day, year})) {
    await fillField(phone, `${label}, ${part}`, text);
  }
}

async function switchPerson(phone, name) {
  await phone.getByRole('button', {name: /change person/}).click();
  await phone.getByRole('radio', {name}).click();
}

module.exports = {CHILD, fillDateOfBirth, switchPerson};
