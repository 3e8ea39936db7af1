import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { requestUnlock } from '../../src/Controller/DayController.js';
import { submitStatement } from '../../src/Controller/ExpenseController.js';
import { requestLeave } from '../../src/Controller/LeaveController.js';
import { planDay, submitPlan } from '../../src/Controller/PlanController.js';
import { selectReminders } from '../../src/Redux/reminderSelectors.js';
import { planFor } from '../support/company.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { claimOf, decideMonth } from '../support/pay.js';
import { phoneOf } from '../support/phone.js';

const { server, admin, manager, newRep, goTo, approvePlan } =
  await startCompany();

// `shown()` gives the reminders whose kind matches.
async function start(kinds) {
  const rep = await newRep();
  const phone = await phoneOf(server, rep);
  const shown = () =>
    phone
      .select(selectReminders)
      .filter(({ kind }) => kinds.test(kind))
      .map(reminder => Object.values(reminder).join(' '));
  return { rep, phone, shown };
}

const reject = (kind, id) =>
  manager.post(`/approvals/${kind}/${id}`, {
    decision: 'rejected',
    comment: 'No',
  });

test('a plan is asked for until it is submitted, and the next from five days before', async () => {
  const { rep, phone, shown } = await start(/^plan/);
  assert.deepEqual(shown(), ['planMissing 2027-03']);
  await approvePlan(rep);
  await phone.sync();
  goTo(march(26));
  assert.deepEqual(shown(), []);
  goTo(march(27));
  assert.deepEqual(shown(), ['planMissing 2027-04']);

  const plan = planFor(rep, '2027-04');
  await rep.pushOk({ tourPlans: [plan] });
  await phone.sync();
  assert.deepEqual(shown(), []);
  await reject('tourPlan', plan.id);
  await phone.sync();
  assert.deepEqual(shown(), ['planRejected 2027-04 No']);
  await phone.dispatch(
    planDay('2027-04', { date: '2027-04-05', workType: 'holiday' }),
  );
  assert.deepEqual(shown(), ['planUnsent 2027-04']);
  await phone.dispatch(submitPlan('2027-04'));
  assert.deepEqual(shown(), []);
});

test('expenses are asked for once their month is over, and again if sent back', async () => {
  const { rep, phone, shown } = await start(/^statement/);
  await rep.pushOk({ expenses: [claimOf(TODAY, 90, { note: 'Taxi' })] });
  await phone.sync();
  goTo(march(31));
  assert.deepEqual(shown(), []);
  goTo('2027-04-01');
  assert.deepEqual(shown(), ['statementUnsent 2027-03']);
  await phone.dispatch(submitStatement('2027-03'));
  assert.deepEqual(shown(), []);
  await phone.sync();
  await decideMonth(manager, rep, '2027-03', 'rejected', 'No bill');
  await phone.sync();
  assert.deepEqual(shown(), ['statementRejected 2027-03 No bill']);
  await phone.dispatch(submitStatement('2027-03'));
  assert.deepEqual(shown(), []);
});

test('rejected leave is news for a week, or until it is requested again', async () => {
  const { phone, shown } = await start(/^leave/);
  const ask = async date => {
    const id = randomUUID();
    await phone.dispatch(
      requestLeave({ id, from: date, to: date, reason: 'Wedding' }),
    );
    await phone.sync();
    return id;
  };
  for (const day of [25, 26]) await reject('leave', await ask(march(day)));
  await phone.sync();
  await ask(march(26));
  goTo(march(17));
  assert.deepEqual(shown(), ['leaveRejected 2027-03-25 No']);
  goTo(march(18));
  assert.deepEqual(shown(), []);
});

test('a missed day is shown until an unlock is requested, and again if that is declined', async () => {
  const { rep, phone, shown } = await start(/^(day|unlock)/);
  assert.deepEqual(shown(), ['dayMissed 2027-03-08']);
  await phone.dispatch(requestUnlock(march(8), 'Phone was broken'));
  assert.deepEqual(shown(), []);
  await phone.sync();
  const [{ id }] = (await rep.pull()).changes.unlockRequests;
  await admin.post(`/admin/unlock-requests/${id}`, {
    decision: 'declined',
    comment: 'No',
  });
  await phone.sync();
  assert.deepEqual(shown(), ['unlockDeclined 2027-03-08 No']);
});
