import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { goOffline, seriousFaults } from '../support/browser.js';
import { addRep, callOn, closeOf, planFor } from '../support/company.js';
import { press, see, syncNow, type } from '../support/controls.js';
import {
  amountsOf,
  held,
  reconnect,
  startWithBrowser,
} from '../support/journey.js';
import { statementOf } from '../support/pay.js';

const [TODAY, MONTH] = ['2027-03-10', '2027-03'];
const { server, manager, open } = await startWithBrowser(
  `${TODAY}T12:00:00+05:30`,
);

const offersResend = page =>
  page.getByRole('button', { name: /^Send mine again/ }).count();

test('refused leave is fixed from the Sync screen', async t => {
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
  await press(page, 'Fix: Leave request');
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

test('a call edited on two phones shows both versions, and the rep chooses', async t => {
  const rep = await addRep(server);
  const { doctor } = rep.outlets;
  const call = callOn(rep, TODAY, doctor, { notes: 'Asked for a study' });
  await rep.pushOk({ calls: [call] });
  const page = await open(t, rep);
  await goOffline(page);
  await page.goto(`/app/calls/${call.id}`);
  for (const outcome of [['Not met', 'Too busy'], ['Closed']]) {
    await press(page, 'Edit');
    for (const choice of outcome) await press(page, choice, 'radio');
    await press(page, 'Save call');
    await page
      .getByRole('button', { name: 'Save call' })
      .waitFor({ state: 'hidden' });
  }
  await rep.pushOk({ calls: [{ ...call, rev: 2, notes: 'Wants samples' }] });

  await reconnect(page, 'This was changed on another device');
  const rows = page
    .getByRole('table', { name: 'Both versions' })
    .getByRole('row');
  assert.deepEqual(
    (await rows.allInnerTexts()).map(text => text.split('\n')),
    [
      ['Differs in', 'Mine', 'The server’s'],
      ['Outcome', 'Not met: Closed', 'Met'],
      ['Notes', 'Asked for a study', 'Wants samples'],
    ],
  );
  assert.deepEqual(await seriousFaults(page), []);
  await press(page, `Send mine again: Call on ${doctor.name}`);
  await see(page, 'Nothing is waiting');
  assert.equal((await held(rep, 'calls'))[0].reason, 'Closed');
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
