const {expect} = require('@playwright/test');

const tapButton = (phone, name) => phone.getByRole('button', {name, exact: true}).click();
const fillField = (phone, label, text) => phone.getByRole('textbox', {name: label, exact: true}).fill(text);
const expectHeading = (phone, name) => expect(phone.getByRole('heading', {name, exact: true})).toBeVisible();

module.exports = {expectHeading, fillField, tapButton};
