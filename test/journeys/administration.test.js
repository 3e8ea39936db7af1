import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seriousFaults, signIn } from '../support/browser.js';
import { addRep, addUser } from '../support/company.js';
import { openMenuEntry, press, see, type } from '../support/controls.js';
import { startWithBrowser } from '../support/journey.js';
import { ADMIN, PASSWORD } from '../support/server.js';

const { server, manager, open } = await startWithBrowser(
  '2027-03-10T12:00:00+05:30',
);

test('an admin edits and deactivates users, but not the last admin', async t => {
  const rep = await addRep(server);
  const page = await open(t, server.admin, 1440);
  await openMenuEntry(page, 'Users');
  await page.getByText(rep.user.email).last().click();
  await type(page, 'E-mail', manager.user.email);
  await press(page, 'Save');
  await see(page, /already/);
  await press(page, 'Cancel');
  await see(page, 'Discard your changes?');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Keep editing');
  await type(page, 'E-mail', rep.user.email);
  await press(page, /^Active/, 'switch');
  await see(page, 'Last sync: ');
  await press(page, 'Save');
  await see(page, 'Deactivated');
  assert.equal((await rep.request('GET', '/sync/pull')).status, 401);

  await page.getByText(ADMIN.email).last().click();
  await press(page, /^Active/, 'switch');
  await press(page, 'Save');
  await page
    .getByRole('dialog')
    .getByRole('alert')
    .getByText(/admin/)
    .waitFor();
  await press(page, 'Cancel');
  await press(page, 'Discard');
  await openMenuEntry(page, 'Audit log');
  await see(page, 'active: no');
  await see(page, 'The server’s operator');
});

test('a form keeps what was typed through a new sign-in', async t => {
  const admin = await addUser(server, { role: 'admin' });
  const page = await open(t, admin, 1440);
  await openMenuEntry(page, 'Users');
  await page.getByText(admin.user.email).last().click();
  await type(page, 'Name', 'Typed before');
  await server.sql`delete from tokens where user_id = ${admin.id}`;
  await press(page, 'Save');
  await press(page.getByRole('dialog'), 'Sign in again');
  await signIn(page, { email: admin.user.email, password: PASSWORD });
  await press(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  assert.deepEqual(
    await server.sql`select name from users where id = ${admin.id}`,
    [{ name: 'Typed before' }],
  );
});

test('a promoted rep gives up the territories that the form no longer shows', async t => {
  const rep = await addRep(server);
  const page = await open(t, server.admin, 1440);
  await openMenuEntry(page, 'Users');
  await page.getByText(rep.user.email).last().click();
  await press(page, 'Manager', 'radio');
  await see(page, 'Last sync: never');
  await press(page, 'Save');
  await see(page, `${rep.user.name} saved`);
  const users = await server.admin.get('/admin/users');
  const { role, territoryIds } = users.find(user => user.id === rep.id);
  assert.deepEqual([role, territoryIds], ['manager', []]);
});

test('settings and holidays are checked, and reach the reps', async t => {
  const rep = await addRep(server);
  const page = await open(t, server.admin, 1440);
  await openMenuEntry(page, 'Settings');
  await type(page, 'Currency', 'RUP');
  await press(page, 'Time zone: Asia/Kolkata');
  await page
    .getByRole('dialog')
    .getByRole('textbox')
    .or(page.getByRole('searchbox'))
    .fill('nepal');
  await press(page, /Asia\/Kathmandu/, 'radio');
  await press(page, 'Saturday', 'checkbox');
  await press(page, 'Save settings');
  await see(page, /^Currency must/);

  await press(page, 'Add holiday');
  await type(page, 'Date', '2027-03-22');
  await type(page, 'Name', 'Spring day');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Remove Spring day' }).waitFor();
  await press(page, 'Add holiday');
  await type(page, 'Date', '2027-03-22');
  await type(page, 'Name', 'Holi');
  await page.keyboard.press('Enter');
  await see(page, 'Replace Spring day?');
  await press(page, 'Replace');
  await press(page, 'Remove Holi');
  await press(page, 'Undo');
  await page.getByRole('button', { name: 'Remove Holi' }).waitFor();

  await type(page, 'Currency', 'npr');
  await Promise.all([
    page.waitForResponse(/directory/),
    page.keyboard.press('Enter'),
  ]);
  await see(page, 'Settings saved');
  await page.getByLabel('Currency').and(page.locator(':focus')).waitFor();
  const { settings, holidays } = (await rep.pull()).changes;
  assert.deepEqual(settings[0].weeklyOff.sort(), [6, 7]);
  assert.deepEqual(
    [settings[0].timeZone, settings[0].currency],
    ['Asia/Kathmandu', 'NPR'],
  );
  assert.deepEqual(
    holidays.map(({ date, name }) => [date, name]),
    [['2027-03-22', 'Holi']],
  );
  await openMenuEntry(page, 'Audit log');
  await see(page, 'weekly off: Saturday, Sunday');
});
