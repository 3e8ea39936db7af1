import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueSetupToken } from '../../server/auth/setup.js';
import {
  goOffline,
  goOnline,
  openPage,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import { addRep, addUser } from '../support/company.js';
import { openMenuEntry, press, see, type } from '../support/controls.js';
import { amountsOf, reconnect, startWithBrowser } from '../support/journey.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';

const [TODAY, MONTH] = ['2027-03-10', '2027-03'];
const WRONG = 'Incorrect e-mail or password';

const { server, browser, manager, open } = await startWithBrowser(
  `${TODAY}T12:00:00+05:30`,
);

async function trySignIn(page, email, password) {
  await type(page, 'E-mail', email);
  await type(page, 'Password', password);
  await press(page, 'Sign in');
}

async function addExpense(page, amount) {
  await page.goto('/app/expenses');
  await press(page, 'Add expense');
  await type(page, 'Amount', amount);
  await type(page, 'Receipt note', 'Parking');
  await press(page, 'Save');
  await see(page, 'Expense saved');
}

test('the set-up link makes the first admin, once', async t => {
  const empty = await startServer({ admin: false });
  const token = await issueSetupToken(empty.database);
  const page = await openPage(browser, {
    url: empty.url,
    width: 1440,
    timezoneId: 'Asia/Saigon',
  });
  t.after(() => page.close().finally(empty.stop));
  const setUpWith = async given => {
    await page.goto(`/app/setup?token=${given}`);
    await type(page, 'Your name', ADMIN.name);
    await type(page, 'E-mail', ADMIN.email);
    await type(page, 'Password', PASSWORD);
    await page.keyboard.press('Enter');
  };
  await see(page, 'This server has no users yet');
  await setUpWith('mistyped');
  await see(page, 'This set-up link is not valid');
  await setUpWith(token);
  await see(page, 'Set up your company');
  assert.deepEqual(
    await empty.sql`select time_zone from settings`,
    [{ timeZone: 'Asia/Ho_Chi_Minh' }],
    'The browser’s zone, by its present name',
  );

  await openMenuEntry(page, 'Sign out');
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await setUpWith(token);
  await see(page, 'This company is already set up');
});

test('a wrong password is refused, and each role lands on its own home', async t => {
  const rep = await addRep(server);
  const page = await openPage(browser, { url: server.url, width: 1440 });
  t.after(() => page.close());
  await page.clock.setSystemTime(server.clock.now());
  await trySignIn(page, rep.user.email, 'not the password');
  await see(page, WRONG);
  assert.deepEqual(await seriousFaults(page), []);

  const menu = page.getByRole('navigation', { name: 'Menu' });
  for (const [{ user }, home, entries] of [
    [rep, 'Today’s calls', ['Tour plan']],
    [manager, 'Day closed', ['Approvals']],
    [server.admin, 'Day closed', ['Approvals', 'Users']],
  ]) {
    await signIn(page, { email: user.email, password: PASSWORD });
    await see(page, home);
    const shown = await menu
      .getByText(/^(Tour plan|Approvals|Users)$/)
      .allTextContents();
    assert.deepEqual(shown, entries);
    await openMenuEntry(page, 'Sign out');
  }
});

test('only the last user signs in offline, and finds their unsent work', async t => {
  const rep = await addRep(server);
  const page = await open(t, rep, 1440);
  await openMenuEntry(page, 'Sign out');
  await goOffline(page);
  await signIn(page, { email: rep.user.email, password: PASSWORD });
  await addExpense(page, '35');
  await openMenuEntry(page, 'Sign out');
  await see(page, 'Sign out with unsent work?');
  await page.getByRole('dialog').getByText('Sign out', { exact: true }).click();
  await page.getByRole('heading', { name: 'Sign in' }).waitFor();
  await page.reload();

  await trySignIn(page, manager.user.email, PASSWORD);
  await see(page, 'only the last user of this device can sign in');
  await trySignIn(page, rep.user.email, 'not the password');
  await see(page, WRONG);
  await signIn(page, { email: rep.user.email, password: PASSWORD });
  await openMenuEntry(page, 'Sync');
  await see(page, 'Expense of ₹35');
  await goOnline(page);
  await see(page, 'Nothing is waiting');
  assert.deepEqual(await amountsOf(rep), [[MONTH, 35]]);
});

test('an expired session keeps unsent work and asks to sign in again', async t => {
  const rep = await addRep(server);
  const page = await open(t, rep);
  await goOffline(page);
  await addExpense(page, '60');
  await server.sql`delete from tokens where user_id = ${rep.id}`;
  await reconnect(page, 'Your session has expired.');
  await see(page, 'Expense of ₹60');
  await press(page, 'Sign in again');
  await signIn(page, { email: rep.user.email, password: PASSWORD });
  await see(page, 'Nothing is waiting');
  assert.deepEqual(await amountsOf(await server.signIn(rep.user.email)), [
    [MONTH, 60],
  ]);
});

test('everyone can change their own password', async t => {
  const someone = await addUser(server, { role: 'manager' });
  const page = await open(t, someone, 1440);
  await openMenuEntry(page, 'Password');
  await type(page, 'Current password', 'not the password');
  await type(page, 'New password', 'a longer secret');
  await press(page, 'Change password');
  await see(page, /current password is/i);
  await type(page, 'Current password', PASSWORD);
  await press(page, 'Change password');
  await see(page, 'Password changed');
  await openMenuEntry(page, 'Sign out');
  await trySignIn(page, someone.user.email, PASSWORD);
  await see(page, WRONG);
  await signIn(page, {
    email: someone.user.email,
    password: 'a longer secret',
  });
});
