import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { templateId } from '../../domain/records/ids.js';
import {
  goOffline,
  goOnline,
  launchBrowser,
  openPage,
  seriousFaults,
  signIn,
} from '../support/browser.js';
import { addRep, planFor, setUpCompany } from '../support/company.js';
import { press, seeExactly } from '../support/controls.js';
import { workDay } from '../support/pay.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-04-12T12:00:00+05:30' });
const browser = await launchBrowser();
after(() => browser.close().finally(server.stop));
const { manager } = await setUpCompany(server);

const newRep = name => addRep(server, { managerId: manager.id, name });
const button = (page, name) =>
  page.getByRole('button', { name, exact: true }).last();

async function open(t, { user }, screen, width) {
  const page = await openPage(browser, { url: `${server.url}/app/`, width });
  t.after(() => page.close());
  await page.clock.setSystemTime(server.clock.now());
  await page.reload();
  await signIn(page, { email: user.email, password: PASSWORD });
  if (user.role === 'rep') {
    await sync(page);
    await press(page, screen);
  } else {
    await page.getByRole('link', { name: screen, exact: true }).click();
  }
  return page;
}

async function sync(page) {
  await press(page, /^Sync(,|$)/);
  const pulled = page.waitForResponse(/sync\/pull/);
  await press(page, 'Sync now');
  await pulled;
  await seeExactly(page, 'Nothing is waiting');
  await press(page, 'Back');
}

async function openRequest(desk, rep, kind) {
  await press(desk, 'Refresh');
  await desk
    .getByRole('group', { name: rep.user.name })
    .getByRole('button', { name: kind })
    .click();
}

test('Acceptance check 3: Incomplete tour plan', async t => {
  const rep = await newRep('Isha Iyer');
  const page = await open(t, rep, 'Tour plan');
  await seeExactly(page, "Create this month's tour plan");
  await goOffline(page);

  await press(page, /^1 April 2027/);
  await page.getByRole('checkbox', { name: /Riverside/ }).click();
  for (let day = 1; day <= 29; day++) {
    await page
      .getByRole('heading', { name: new RegExp(`, ${day} April$`) })
      .waitFor();
    await press(page, 'Confirm day');
  }
  await seeExactly(page, 'Friday, 30 April');
  await press(page, 'Cancel');
  await button(page, '1 April 2027, Field: Riverside').waitFor();

  const ground = () =>
    button(page, /^30 April 2027/).evaluate(
      cell => getComputedStyle(cell).backgroundColor,
    );
  const before = await ground();
  await press(page, 'Submit');
  await seeExactly(page, 'Still empty: 30 Apr');
  assert.equal(await page.getByRole('button', { name: /, Empty$/ }).count(), 1);
  assert.notEqual(await ground(), before);
  await seeExactly(page, 'Draft');
  assert.deepEqual(await seriousFaults(page), []);

  await goOnline(page);
  await sync(page);
  const [plan] = (await rep.pull()).changes.tourPlans;
  assert.deepEqual([plan.state, plan.days.length], ['draft', 29]);
});

test('Acceptance check 4: Tour plan approval', async t => {
  const rep = await newRep('Jatin Joshi');
  const page = await open(t, rep, 'Tour plan');
  await press(page, 'Standard plan');
  for (const chip of await page
    .getByRole('checkbox', { name: /Riverside/ })
    .all())
    await chip.click();
  await press(page, 'Save and copy');
  await seeExactly(page, '30 days filled in');
  await press(page, 'Submit');
  await seeExactly(page, 'Submitted');
  await sync(page);

  const desk = await open(t, manager, 'Approvals', 1440);
  await openRequest(desk, rep, /Tour plan/);
  await seeExactly(desk, 'Field: Riverside');
  await press(desk, 'Approve');
  await seeExactly(desk, 'Tour plan of Jatin Joshi approved');
  await press(desk, 'Decided', 'tab');
  await press(desk, 'Jatin Joshi');
  await seeExactly(desk, 'Field: Riverside');
  assert.equal(await desk.getByLabel('Comment').count(), 0);

  await sync(page);
  await seeExactly(page, 'Approved');
  await button(page, 'Revise').waitFor();
});

test('a revision that changes while the manager looks at it must be looked at again', async t => {
  const rep = await newRep('Kiran Kale');
  const plan = planFor(rep, '2027-05');
  await rep.pushOk({ tourPlans: [plan] });
  await manager.post(`/approvals/tourPlan/${plan.id}`, {
    decision: 'approved',
  });
  const revisionWith = workType =>
    planFor(rep, '2027-05', { '2027-05-03': { workType, routeAreaIds: [] } });
  const revision = revisionWith('meeting');
  await rep.pushOk({ tourPlans: [revision] });

  const desk = await open(t, manager, 'Approvals', 1440);
  await openRequest(desk, rep, /Tour plan/);
  await seeExactly(desk, 'was Field: Town Centre');
  await rep.pushOk({
    tourPlans: [{ ...revisionWith('holiday'), id: revision.id, rev: 2 }],
  });
  await press(desk, 'Approve');
  await seeExactly(
    desk,
    'The rep changed this meanwhile. Look at it again before deciding.',
  );
  await seeExactly(desk, '3 May 2027, Holiday');
  await press(desk, 'Approve');
  await seeExactly(desk, 'Tour plan of Kiran Kale approved');
});

test('a statement is submitted, rejected, fixed and approved', async t => {
  const rep = await newRep('Lata Lal');
  await workDay(server, rep, '2027-03-12', 55);
  const page = await open(t, rep, 'Expenses');
  const submit = async total => {
    await press(page, 'Submit month');
    await seeExactly(page, `Submit ${total} for March 2027?`);
    await press(page, 'Submit');
    await seeExactly(page, 'Submitted');
  };

  await goOffline(page);
  await press(page, 'Previous month');
  await press(page, 'Add expense');
  await press(page, 'Save');
  await seeExactly(page, 'Amount is required');
  await page.getByLabel('Amount').fill('1,500');
  await page.getByLabel('Receipt note').fill('Hotel, bill 41');
  await press(page, 'Save');
  await submit('₹1,910');
  await goOnline(page);
  await sync(page);

  const desk = await open(t, manager, 'Approvals', 1440);
  await openRequest(desk, rep, /Expense statement/);
  await seeExactly(desk, 'Claimed 55 km, suggested 40 km');
  await press(desk, 'Reject');
  await desk.getByLabel('Reason for rejecting').fill('The bill says 150');
  await press(desk, 'Reject');
  await seeExactly(desk, 'Expense statement of Lata Lal rejected');

  await sync(page);
  await seeExactly(page, 'The bill says 150');
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, /Hotel, bill 41/);
  await page.getByLabel('Amount').fill('150');
  await press(page, 'Save');
  await submit('₹560');
  await sync(page);

  await openRequest(desk, rep, /Expense statement.*₹560/);
  await press(desk, 'Approve');
  await seeExactly(desk, 'Expense statement of Lata Lal approved');
  await sync(page);
  await seeExactly(page, 'Approved');
});

test('leave is requested offline, refused when reversed or overlapping, and withdrawn', async t => {
  const rep = await newRep('Mohan Menon');
  const page = await open(t, rep, 'Leave');
  const request = async (from, to) => {
    await page.getByLabel('First day').fill(from);
    await page.getByLabel('Last day').fill(to);
    await page.getByLabel('Reason').fill('Wedding');
    await press(page, 'Submit');
  };

  await goOffline(page);
  await press(page, 'Request leave');
  await request('2027-04-22', '2027-04-20');
  await seeExactly(page, 'The last day is before the first');
  await request('2027-04-20', '2027-04-22');
  await seeExactly(page, '3 days · Wedding');
  await press(page, 'Request leave');
  await request('2027-04-22', '2027-04-23');
  await seeExactly(
    page,
    'These dates overlap your leave from 20 Apr 2027 to 22 Apr 2027',
  );
  await request('2027-04-23', '2027-04-23');
  await goOnline(page);
  await sync(page);

  await press(page, /3 days · Wedding/);
  await press(page, 'Withdraw request');
  await press(page, 'Withdraw');
  await seeExactly(page, 'Leave request withdrawn');
  await sync(page);
  assert.deepEqual(
    (await rep.pull()).changes.leaves.map(leave => leave.from),
    ['2027-04-23'],
  );
});

test('a month older than the phone holds comes from the server, and says so when offline', async t => {
  const rep = await newRep('Nisha Nair');
  await workDay(server, rep, '2026-12-12', 40);
  const page = await open(t, rep, 'Reports');
  for (let month = 0; month < 4; month++) await press(page, 'Previous month');
  await press(page, /Expense statement.*₹380/);
  await seeExactly(page, 'Sat, 12 Dec');
  await goOffline(page);
  await press(page, 'Previous month');
  await seeExactly(
    page,
    'The server could not be reached. Check your connection.',
  );
});

test('offline, a rep plans the month in one tap and swaps a call, and the approver sees the coverage', async t => {
  const rep = await newRep('Mira Menon');
  const { hq } = rep.areas;
  const { doctor, exDoctor } = rep.outlets;
  // Outlets that the rep added today are not proposed.
  await server.sql`update outlets set created_by = null where created_by = ${rep.id}`;
  await rep.pushOk({
    dayTemplates: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
      id: templateId(rep.id, weekday),
      weekday,
      routeAreaIds: [hq.id],
    })),
  });
  const page = await open(t, rep, 'Tour plan');
  await goOffline(page);
  await press(page, 'Plan my month');
  await press(page, '2 outlets would still be short');
  await seeExactly(
    page,
    'Class B · Riverside · No day to come is in this area',
  );
  assert.deepEqual(await seriousFaults(page), []);

  await press(page, 'Back');
  await press(page, /^See all/);
  await press(page, `Swap ${doctor.name}`);
  await press(page, new RegExp(exDoctor.name), 'radio');
  await button(page, `Swap ${exDoctor.name}`).waitFor();
  await press(page, 'Show');
  await press(page, `Plan ${doctor.name}`);
  await page.getByRole('tab', { name: /^Worklist.*0\/4/ }).waitFor();

  await press(page, 'Back');
  await press(page, 'Tour plan');
  await press(page, 'Let the app choose the areas');
  await press(page, 'Replan');
  await seeExactly(page, 'Nobody would be short of visits.');
  await press(page, 'Submit');
  await seeExactly(page, 'Tour plan submitted');
  await goOnline(page);
  await sync(page);

  const desk = await open(t, manager, 'Approvals', 1440);
  await openRequest(desk, rep, /Tour plan/);
  await seeExactly(desk, 'This plan reaches 8 of the month’s 8 visits.');
  await seeExactly(desk, /^1 day: \d+ Apr$/);
});
