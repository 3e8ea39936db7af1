import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { issueSetupToken } from '../../server/auth/setup.js';
import {
  goOffline,
  goOnline,
  launchBrowser,
  openPage,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  planFor,
  setUpCompany,
} from '../support/company.js';
import {
  openMenuEntry,
  pageOf,
  press,
  see,
  syncNow,
  type,
} from '../support/controls.js';
import { statementOf } from '../support/pay.js';
import { ADMIN, PASSWORD, startServer } from '../support/server.js';

const [TODAY, MONTH] = ['2027-03-10', '2027-03'];
const WRONG = 'Incorrect e-mail or password';

const server = await startServer({ now: `${TODAY}T12:00:00+05:30` });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
const { manager } = await setUpCompany(server);

async function open(t, { user }, width) {
  const page = await pageOf(server, browser, user.email, width);
  t.after(() => page.close());
  if (user.role === 'rep') await see(page, /^Last sync/);
  return page;
}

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

async function reconnect(page, words) {
  await page.goto('/app/sync');
  await goOnline(page);
  await see(page, words);
}

const held = async (rep, list) => (await rep.pull()).changes[list] ?? [];
const amountsOf = async rep =>
  (await held(rep, 'expenses')).map(line => [line.month, line.amount]).sort();
const offersResend = page =>
  page.getByRole('button', { name: /^Send mine again/ }).count();

test('the set-up link makes the first admin, once', async t => {
  const empty = await startServer({ admin: false });
  const token = await issueSetupToken(empty.database);
  const page = await openPage(browser, { url: empty.url, width: 1440 });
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
  await server.sql('delete from tokens where user_id = $1', [rep.id]);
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
  await type(page, 'Time zone', 'Middle/Earth');
  await press(page, 'Saturday', 'checkbox');
  await press(page, 'Save settings');
  await see(page, /^Time zone (is|must)/);

  await press(page, 'Add holiday');
  await type(page, 'Date', '2027-03-22');
  await type(page, 'Name', 'Holi');
  await page.keyboard.press('Enter');
  await press(page, 'Remove Holi');
  await page.getByRole('button', { name: 'Undo' }).press('Enter');
  await page.getByRole('button', { name: 'Remove Holi' }).waitFor();

  await type(page, 'Time zone', 'Asia/Kolkata');
  await press(page, 'Save settings');
  await see(page, 'Settings saved');
  const { settings, holidays } = (await rep.pull()).changes;
  assert.deepEqual(settings[0].weeklyOff.sort(), [6, 7]);
  assert.deepEqual(
    holidays.map(({ date, name }) => [date, name]),
    [['2027-03-22', 'Holi']],
  );
});

test('refused leave is mended from the Sync screen', async t => {
  const rep = await addRep(server);
  const page = await open(t, rep);
  await goOffline(page);
  await page.goto('/app/leave');
  await press(page, 'Request leave');
  await type(page, 'Reason', 'Wedding');
  await press(page, 'Submit');
  await see(page, 'Leave request submitted');
  const taken = { from: '2027-03-11', to: '2027-03-11', reason: 'Dentist' };
  await rep.pushOk({ leaves: [{ id: randomUUID(), ...taken }] });

  await reconnect(page, 'Refused');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, 'Mend: Leave request');
  await page.getByRole('dialog').getByText('The server refused this').waitFor();
  await type(page, 'First day', '2027-03-12');
  await press(page, 'Submit');
  await see(page, 'Leave request submitted');
  await press(page, 'Back');
  await see(page, 'Nothing is waiting');
  assert.deepEqual((await held(rep, 'leaves')).map(({ from }) => from).sort(), [
    '2027-03-11',
    '2027-03-12',
  ]);
});

test('a close that lost to an unlock says "Report was changed by admin"', async t => {
  const rep = await addRep(server);
  await rep.pushOk({ calls: [callOn(rep, TODAY, rep.outlets.doctor)] });
  const page = await open(t, rep);
  await goOffline(page);
  await press(page, 'Close day');
  await type(page, 'Kilometres travelled', '12');
  await press(page, 'Close day');
  await press(page, 'Yes, close it');
  await see(page, 'Today is closed');
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY)] });
  await server.admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date: TODAY,
    reason: 'Check the kilometres',
  });

  await reconnect(page, 'Report was changed by admin');
  assert.equal(await offersResend(page), 0);
  await press(page, 'Open the day: Closed day');
  await see(page, /unlocked/i);
  await press(page, 'Back');
  await press(page, 'Keep the server’s: Closed day');
  await see(page, 'Nothing is waiting');
  const [{ state, km }] = await held(rep, 'dcrs');
  assert.deepEqual([state, km], ['unlocked', 40]);
});

test('changes that came too late become a revision and a late claim', async t => {
  const rep = await addRep(server, { managerId: manager.id });
  const plan = planFor(rep, MONTH);
  const claim = { id: randomUUID(), kind: 'other', date: TODAY, amount: 100 };
  await rep.pushOk({
    tourPlans: [plan],
    expenses: [{ ...claim, note: 'Taxi' }],
  });
  const page = await open(t, rep);
  await goOffline(page);
  await page.goto('/app/tour-plan');
  await press(page, /^15 March 2027/);
  await press(page, 'Take back');
  await press(page, 'Meeting', 'radio');
  await press(page, 'Confirm day');
  await see(page, 'Meeting: Town Centre');
  await page.goto('/app/expenses');
  await page.getByText('Taxi').click();
  await type(page, 'Amount', '130.10');
  await press(page, 'Save');
  await see(page, 'Expense saved');
  await manager.post(`/approvals/tourPlan/${plan.id}`, {
    decision: 'approved',
  });
  await rep.pushOk({ statements: [statementOf(rep, MONTH)] });

  await reconnect(page, 'This expense is in a statement that was submitted');
  await press(page, /^Claim ₹30.10 more/);
  await see(page, 'Saved as a late claim');
  assert.equal(await offersResend(page), 0);
  await press(page, 'Make it a revision: Tour plan');
  await see(page, 'was Field: Town Centre');
  await syncNow(page);
  await see(page, 'Nothing is waiting');
  assert.deepEqual(await amountsOf(rep), [
    [MONTH, 100],
    ['2027-04', 30.1],
  ]);
  assert.deepEqual(
    (await held(rep, 'tourPlans')).map(({ state }) => state).sort(),
    ['approved', 'draft'],
  );
});
