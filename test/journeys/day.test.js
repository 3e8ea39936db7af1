import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import Papa from 'papaparse';
import {
  goOffline,
  goOnline,
  launchBrowser,
  openPage,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import { callOn, closeOf, outletIn } from '../support/company.js';
import { see } from '../support/controls.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { PASSWORD } from '../support/server.js';

const browser = await launchBrowser();
after(() => browser.close());
const {
  server,
  admin,
  manager,
  products,
  newRep,
  goTo,
  approvePlan,
  unlock,
  stored,
} = await startCompany();

const button = (page, name) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
const tap = (page, name) => button(page, name).last().click();
const visit = (page, path) => page.goto(`/app/${path}`);

async function pageOf(t, { user }, options) {
  const page = await openPage(browser, {
    url: `${server.url}/app/`,
    ...options,
  });
  t.after(() => page.close());
  await page.clock.setSystemTime(server.clock.now());
  await signIn(page, { email: user.email, password: PASSWORD });
  if (user.role === 'rep') await see(page, /^Last sync/);
  return page;
}

async function search(page, words) {
  await tap(page, 'Add call');
  await page.getByRole('searchbox', { name: 'Search outlets' }).fill(words);
}

async function saveCall(page) {
  await tap(page, 'Save call');
  await button(page, 'Save call').waitFor({ state: 'hidden' });
}

async function callBySearch(page, name) {
  await search(page, name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .click();
  await saveCall(page);
}

async function closeDay(page, km) {
  await tap(page, 'Close day');
  await page.getByLabel('Kilometres travelled').fill(km);
  await tap(page, 'Close day');
  await tap(page, 'Yes, close it');
  await see(page, 'Day closed');
}

async function sync(page) {
  await tap(page, /^Sync($|,)/);
  await Promise.all([
    page.waitForResponse(/sync\/pull/),
    tap(page, 'Sync now'),
  ]);
  await see(page, 'Nothing is waiting');
  await tap(page, 'Back');
}

test('Acceptance check 6: Closing without calls', async t => {
  const rep = await newRep();
  await approvePlan(rep);
  const page = await pageOf(t, rep);
  await goOffline(page);
  await tap(page, /^Today’s calls/);
  await tap(page, 'Close day');
  await page
    .getByRole('alert')
    .getByText(/Add at least one call/)
    .waitFor();
  await tap(page, 'Go back');
  await button(page, /^10 March 2027, today, Open/).waitFor();
  await button(page, 'Add call').waitFor();
  assert.equal((await stored(rep)).closedAt ?? null, null);
});

test('Acceptance check 7: Allowance calculation', async t => {
  const rep = await newRep();
  const page = await pageOf(t, rep);
  await goOffline(page);
  await visit(page, 'day');
  await callBySearch(page, 'Dr. Bina Rao');
  await closeDay(page, '40');
  await see(page, 'Pending sync');
  for (const text of ['DA (EX)', '₹300', 'Travel (40 km × 2)', '₹80'])
    await see(page, text);
  await visit(page, 'expenses');
  const line = text => page.getByRole('listitem').filter({ hasText: text });
  await line(/DA/).getByText('₹300').waitFor();
  await line(/Travel/)
    .getByText('₹80')
    .waitFor();

  await goOnline(page);
  await sync(page);
  await line(/DA/).getByText('₹300').waitFor();
  assert.deepEqual((await stored(rep)).pay, { DA: 300, travel: 80 });
});

test('Acceptance check 8: DCR unlock', async t => {
  const rep = await newRep({ name: 'Rita Rep' });
  const old = march(9);
  goTo(march(12));
  await unlock(rep, old);
  const page = await pageOf(t, rep);
  await see(page, '9 Mar is unlocked');
  await visit(page, `day?date=${old}`);
  await callBySearch(page, 'Dr. Anil Mehta');
  await closeDay(page, '10');
  await sync(page);

  await goOffline(page);
  await visit(page, `call/${rep.outlets.chemist.id}?date=${old}`);
  await see(page, 'This day is closed. An admin can unlock it.');
  assert.equal(await button(page, 'Save call').count(), 0);
  await tap(page, 'Open the day');
  await tap(page, 'Request unlock');
  assert.equal(await button(page, 'Add call').count(), 0);
  await page.getByLabel('Reason').fill('I forgot the chemist');
  await tap(page, 'Send request');
  await see(page, 'Unlock requested');
  await goOnline(page);
  await sync(page);

  const desk = await pageOf(t, admin, { width: 1440 });
  await visit(desk, 'unlocks');
  await see(desk, 'I forgot the chemist');
  assert.deepEqual(await seriousFaults(desk), []);
  await tap(desk, /^Grant: Rita Rep/);
  await see(desk, 'No requests are waiting');
  await see(desk, 'I forgot the chemist');

  await sync(page);
  await callBySearch(page, 'City Chemist');
  await sync(page);
  const { state, calls, unlockCount } = await stored(rep, old);
  assert.deepEqual([state, calls.length, unlockCount], ['unlocked', 2, 2]);
});

test('the day closes in three taps from Home, on a phone in another time zone', async t => {
  const rep = await newRep();
  await rep.pushOk({ calls: [callOn(rep, TODAY, rep.outlets.exDoctor)] });
  const page = await pageOf(t, rep, { timezoneId: 'Pacific/Honolulu' });
  for (const name of ['Close day', 'Close day', 'Yes, close it']) {
    await tap(page, name);
    await see(page, /Kilometres travelled|Today is closed/);
  }
  await see(page, 'Today is closed');
  await sync(page);
  const { state, km } = await stored(rep);
  assert.deepEqual([state, km], ['closed', 40]);
});

test('a new rep reports twelve calls with no network, and the manager sees the same day', async t => {
  const rep = await newRep();
  goTo(march(9));
  const doctors = [...'ABCDEFG'].map(letter =>
    outletIn(rep.areas.hq, { name: `Dr. ${letter}. Kumar`, visitClass: 'B' }),
  );
  await rep.pushOk({ outlets: doctors });
  goTo(TODAY);
  const page = await pageOf(t, rep);
  await goOffline(page);
  await see(page, "Create this month's tour plan");
  await page.getByRole('checkbox', { name: 'Town Centre' }).click();
  await see(page, '0 of 10 planned');
  assert.deepEqual(await seriousFaults(page), []);

  await search(page, 'Dr. Zoya Khan');
  await tap(page, 'Add “Dr. Zoya Khan”');
  await tap(page, 'Save and start call');
  await saveCall(page);
  await callBySearch(page, 'Dr. Bina Rao');
  for (let done = 1; done <= 10; done++) {
    await button(page, /Never visited/)
      .first()
      .click();
    await saveCall(page);
    await see(page, `${done} of 10 planned, 2 unplanned`);
  }

  await page.reload();
  await tap(page, /^Today’s calls/);
  await page.getByRole('tab', { name: /^Calls/ }).click();
  await tap(page, 'Delete the call on City Chemist');
  await page.getByRole('tab', { name: /^Calls ?11/ }).waitFor();
  await see(page, 'Call on City Chemist deleted');
  await tap(page, 'Undo');
  await see(page, 'So far: 12 met');
  assert.deepEqual(await seriousFaults(page), []);
  await closeDay(page, '46.5');
  await goOnline(page);
  await sync(page);
  const { calls, plannedOutletIds, pay } = await stored(rep);
  assert.deepEqual(
    [calls.length, plannedOutletIds.length, pay],
    [12, 10, { DA: 300, travel: 93 }],
  );

  const desk = await pageOf(t, manager, { width: 1440 });
  await visit(desk, `reps/${rep.id}/days/${TODAY}`);
  for (const text of ['So far: 12 met', 'Dr. Zoya Khan', '10/10', '₹393'])
    await see(desk, text);
});

test('the browser’s Back asks before a sheet’s typed text is lost', async t => {
  const desk = await pageOf(t, admin, { width: 1440 });
  await desk.getByRole('link', { name: 'DCR unlock' }).click();
  await tap(desk, 'Unlock days');
  const reason = desk.getByRole('textbox', { name: 'Reason' });
  await reason.fill('Phone was lost');
  await desk.evaluate(() => window.history.back());
  await tap(desk, 'Keep editing');
  assert.equal(await reason.inputValue(), 'Phone was lost');
});

test('an admin unlocks a run of dates', async t => {
  const rep = await newRep({ name: 'Runa Rep' });
  goTo(march(17));
  const desk = await pageOf(t, admin, { width: 1440 });
  await visit(desk, 'unlocks');
  await tap(desk, 'Unlock days');
  await tap(desk, /^Rep/);
  await desk.getByRole('radio', { name: /Runa Rep/ }).click();
  await desk.getByLabel('From', { exact: true }).fill(march(12));
  await desk.getByLabel('To', { exact: true }).fill(march(15));
  await tap(desk, 'Unlock');
  await see(desk, 'Reason is required');
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Phone was lost');
  await tap(desk, 'Unlock');
  await see(desk, '3 days unlocked');
  assert.equal((await stored(rep, march(15))).state, 'unlocked');
});

test('the DCR report reaches past the phone’s months, and its file keeps formulas as text', async t => {
  const rep = await newRep();
  const old = '2026-10-20';
  const notes = '=1+1\nsecond line';
  const orders = [{ productId: products[0].id, qty: 10 }];
  await unlock(rep, old);
  await rep.pushOk({
    calls: [old, TODAY].map(date =>
      callOn(rep, date, rep.outlets.chemist, { orders, notes }),
    ),
    dcrs: [closeOf(rep, old, { unlockCount: 1 })],
  });
  const page = await pageOf(t, rep);
  await visit(page, `dcr-report?from=2026-10-01&to=${TODAY}&by=calls`);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Export CSV'),
  ]);
  const { data } = Papa.parse(fs.readFileSync(await download.path(), 'utf8'), {
    header: true,
  });
  assert.deepEqual(
    data.map(row => [row.Date, row['Order value'], row.Notes]),
    [
      [old, '50', `'${notes}`],
      [TODAY, '50', `'${notes}`],
      ['Total', '100', ''],
    ],
  );
  await visit(page, `day?date=${old}`);
  await see(page, 'Travel (40 km × 1.5)');

  await goOffline(page);
  await visit(page, 'dcr-report');
  await see(page, 'Order ₹50');
});
