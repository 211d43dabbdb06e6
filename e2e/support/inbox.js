const fs = require('node:fs');
const path = require('node:path');
const {expect} = require('@playwright/test');
const PostalMime = require('postal-mime');
const {MAILDIR_PATH} = require('./environment');

const DELIVERY_DIRECTORY = path.join(MAILDIR_PATH, 'new');
const emailsByFileName = new Map();

async function readEmail(fileName) {
  if (!emailsByFileName.has(fileName)) {
    const filePath = path.join(DELIVERY_DIRECTORY, fileName);
    const email = await PostalMime.parse(fs.readFileSync(filePath));
    emailsByFileName.set(fileName, {...email, receivedAt: fs.statSync(filePath).mtimeMs});
  }
  return emailsByFileName.get(fileName);
}

/** Returns the emails delivered to `address`, oldest first: `{subject, text, html, headers, attachments}`. */
async function listEmails(address) {
  const emails = await Promise.all(fs.readdirSync(DELIVERY_DIRECTORY).map(readEmail));
  return emails
    .filter((email) => email.to?.some((recipient) => recipient.address === address))
    .sort((first, second) => first.receivedAt - second.receivedAt);
}

/** Waits for an email to `address` whose subject or text matches `pattern`. `index` selects a later match. */
async function waitForEmail(address, pattern = /./, {index = 0} = {}) {
  const findEmail = async () =>
    (await listEmails(address)).filter(({subject, text}) => pattern.test(`${subject}\n${text}`))[index];
  const message = `Expected email ${index} to ${address} matching ${pattern}`;
  await expect.poll(findEmail, {message, intervals: [50], timeout: 30_000}).toBeDefined();
  return findEmail();
}

/** Waits for an account code. `index` is 0 for the first code sent to `address`, 1 for the second. */
async function waitForCode(address, {index = 0} = {}) {
  const codePattern = /\b\d{4} ?\d{4}\b/;
  const {text} = await waitForEmail(address, codePattern, {index});
  return text.match(codePattern)[0].replace(' ', '');
}

module.exports = {listEmails, waitForCode, waitForEmail};
