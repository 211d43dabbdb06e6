const CHILD = {fullName: 'Leo Chen', dateOfBirth: `${new Date().getFullYear() - 9}-05-12`};

async function switchPerson(phone, name) {
  await phone.getByRole('button', {name: /change person/}).click();
  await phone.getByRole('radio', {name}).click();
}

module.exports = {CHILD, switchPerson};
