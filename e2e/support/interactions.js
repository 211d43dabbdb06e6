const {expect} = require('@playwright/test');

// A string `name` must equal the accessible name. Pass a regular expression to match a part of it.
const getButton = (phone, name) => phone.getByRole('button', {name, exact: true});
const getRadio = (phone, name) => phone.getByRole('radio', {name, exact: true});
const tapButton = (phone, name) => getButton(phone, name).click();
const tapRadio = (phone, name) => getRadio(phone, name).click();
const fillField = (phone, label, text) => phone.getByRole('textbox', {name: label, exact: true}).fill(text);
const expectHeading = (phone, name) => expect(phone.getByRole('heading', {name, exact: true})).toBeVisible();

// These also match a part of the accessible name, which can include a count or a row's details.
const openTab = (phone, name) => phone.getByRole('tab', {name}).click();
const tapFirstButton = (phone, name) => phone.getByRole('button', {name}).first().click();
const tapLastButton = (phone, name) => phone.getByRole('button', {name}).last().click();

/** Excludes the screens lower in the stack, which stay mounted. */
const getVisibleText = (phone, text) => phone.getByText(text).filter({visible: true});

async function fillDateOfBirth(phone, date, label = 'Date of birth') {
  const [year, month, day] = date.split('-');
  for (const [part, text] of Object.entries({month, day, year})) {
    await fillField(phone, `${label}, ${part}`, text);
  }
}

module.exports = {
  expectHeading,
  fillDateOfBirth,
  fillField,
  getButton,
  getRadio,
  getVisibleText,
  openTab,
  tapButton,
  tapFirstButton,
  tapLastButton,
  tapRadio,
};
