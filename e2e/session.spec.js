const {expect, test} = require('./support');

const MINUTE_MS = 60_000;

test('opened screens are readable after a restart with no server, and the app recovers', async ({
  practice,
  openPhone,
}) => {
  await practice.addService({name: 'Dry eye consult'});
  const phone = await openPhone(practice.admin);
  async function openServices() {
    await phone.getByRole('tab', {name: 'Practice'}).click();
    await phone.getByRole('button', {name: /^Services/}).click();
    await expect(phone.getByText('Dry eye consult')).toBeVisible();
  }
  await openServices();

  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await openServices();
  const banner = phone.getByRole('status').filter({hasText: 'Offline — changes disabled'});
  await expect(banner).toContainText('Last updated');

  await practice.addService({name: 'Contact lens fitting'});
  await phone.unroute('**/api/**');
  await expect(phone.getByText('Contact lens fitting')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('a tap postpones the staff lock, and the password unlocks it', async ({practice, openPhone}) => {
  const startedAt = Date.now();
  const phone = await openPhone(practice.admin, {beforeLaunch: (page) => page.clock.install()});
  const lock = phone.getByRole('dialog', {name: 'Fovea is locked'});
  async function skipToMinute(minute) {
    await phone.clock.setSystemTime(startedAt + minute * MINUTE_MS);
    await phone.clock.fastForward(5000);
  }
  await phone.getByRole('tab', {name: 'Settings'}).waitFor();

  await skipToMinute(10);
  await phone.getByRole('tab', {name: 'Settings'}).click();
  await skipToMinute(20);
  await phone.getByRole('tab', {name: 'Practice'}).click();
  await skipToMinute(40);
  await lock.getByRole('textbox', {name: 'Password'}).fill(practice.admin.password);
  await lock.getByRole('button', {name: 'Unlock'}).click();

  await expect(phone.getByRole('tab', {name: 'Practice'})).toHaveAttribute('aria-selected', 'true');
});
