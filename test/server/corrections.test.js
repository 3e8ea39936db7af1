// A day's status and pay after its calls, plan, leave, unlock or rate was corrected.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { daysIn } from '../../domain/days/dayReport.js';
import { callOn, closeOf, openOf, planFor } from '../support/company.js';
import {
  assertRefused,
  doctorCall,
  march,
  startCompany,
  TODAY,
} from '../support/days.js';
import { decideMonth, statementOf } from '../support/pay.js';

const {
  server,
  admin,
  manager,
  newRep,
  goTo,
  approve,
  approvePlan,
  unlock,
  stored,
} = await startCompany();

const SATURDAY = march(13);
const OUT_PAY = { DA: 600, travel: 110 };
const EX_PAY = { DA: 300, travel: 80 };
const HQ_PAY = { DA: 200, travel: 60 };

const reject = (kind, id) =>
  manager.post(`/approvals/${kind}/${id}`, {
    decision: 'rejected',
    comment: 'No',
  });
const lock = (rep, date) =>
  admin.post('/admin/dcr-locks', { repId: rep.id, date });
const meetingIn = area => ({
  [TODAY]: { workType: 'meeting', routeAreaIds: [area.id] },
});
const deletionOf = ({ id }) => ({ id, rev: 2, deleted: true });

async function askLeave(rep, from, to = from) {
  const leave = { id: randomUUID(), from, to, reason: 'Unwell' };
  await rep.pushOk({ leaves: [leave] });
  return leave;
}

// The report's statuses, which must be those of the day's own page.
async function statusesOf(rep, from, to = from) {
  const range = `from=${from}&to=${to}`;
  const { rows } = await admin.get(
    `/admin/reports/reporting-status?${range}&repId=${rep.id}&by=repDay`,
  );
  const dayOf = daysIn(
    await admin.get(`/reps/${rep.id}/days?${range}`),
    await server.today(),
  );
  for (const { date, status } of rows)
    assert.equal(dayOf(date).status, status, date);
  return rows
    .toSorted((a, b) => a.date.localeCompare(b.date))
    .map(row => row.status);
}

async function assertDay(rep, status, pay, date = TODAY) {
  assert.deepEqual(
    [...(await statusesOf(rep, date)), (await stored(rep, date)).pay],
    [status, pay],
  );
}

async function outDay(rep, more = []) {
  const call = callOn(rep, TODAY, rep.outlets.outDoctor);
  await rep.pushOk({ calls: [call, ...more], dcrs: [closeOf(rep, TODAY)] });
  return call;
}

test('a day whose only call is deleted earns nothing, and can be settled as not worked', async () => {
  const rep = await newRep();
  const call = await outDay(rep);
  goTo(march(15));
  await unlock(rep, TODAY);
  await assertDay(rep, 'unlocked', OUT_PAY);
  await rep.pushOk({ calls: [deletionOf(call)] });
  await assertDay(rep, 'missed', {});

  const settling = { dcrs: [closeOf(rep, TODAY, { km: 5, unlockCount: 1 })] };
  await rep.pushOk(settling);
  await rep.pushOk(settling);
  await assertDay(rep, 'missed', {});
  await assertRefused(
    rep,
    { calls: [doctorCall(rep, TODAY)] },
    /admin can unlock/,
  );
  const { totals } = await admin.get(
    `/admin/reports/daily-activity?from=${TODAY}&to=${TODAY}&repId=${rep.id}`,
  );
  assert.equal(totals.km, 0);
});

test('a call moved to the right date is paid there alone, by an adjustment in an approved month', async () => {
  const rep = await newRep();
  const call = await outDay(rep);
  await rep.pushOk({ statements: [statementOf(rep, '2027-03')] });
  await decideMonth(manager, rep, '2027-03', 'approved');
  await unlock(rep, TODAY);
  await rep.pushOk({
    calls: [deletionOf(call), callOn(rep, march(9), rep.outlets.outDoctor)],
    dcrs: [closeOf(rep, march(9))],
  });
  assert.deepEqual((await stored(rep)).pay, { ...OUT_PAY, adjustment: -710 });
  assert.deepEqual((await stored(rep, march(9))).pay, { adjustment: 710 });
  assert.equal((await rep.pull()).changes.statements[0].total, 710);
});

test('an unlocked day is paid by the calls that it has now, and locking it again closes it so', async () => {
  const rep = await newRep();
  const call = await outDay(rep, [doctorCall(rep, TODAY)]);
  await unlock(rep, TODAY);
  await rep.pushOk({ calls: [deletionOf(call)] });
  await assertDay(rep, 'unlocked', HQ_PAY);
  await lock(rep, TODAY);
  await assertDay(rep, 'closed', HQ_PAY);
  await assertRefused(rep, { calls: [doctorCall(rep, TODAY)] }, /is closed/);
});

test('an emptied day that is locked again in its window is open, and a new call does not close it', async () => {
  const rep = await newRep();
  const call = await outDay(rep);
  await unlock(rep, TODAY);
  await rep.pushOk({ calls: [deletionOf(call)] });
  await lock(rep, TODAY);
  await rep.pushOk({ calls: [doctorCall(rep, TODAY)] });
  await assertDay(rep, 'open', {});
});

test('a meeting is paid while its revision stands: not once rejected or taken back, and again when resubmitted', async () => {
  const rep = await newRep();
  await approvePlan(rep);
  const revision = planFor(rep, '2027-03', meetingIn(rep.areas.ex));
  await rep.pushOk({ tourPlans: [revision], dcrs: [closeOf(rep, TODAY)] });
  await assertDay(rep, 'closed', EX_PAY);
  await reject('tourPlan', revision.id);
  await assertDay(rep, 'open', {});
  goTo(march(15));
  await assertDay(rep, 'missed', {});
  await rep.pushOk({ tourPlans: [{ ...revision, rev: 2 }] });
  await assertDay(rep, 'closed', EX_PAY);
  await rep.pushOk({ tourPlans: [{ ...revision, rev: 3, state: 'draft' }] });
  await assertDay(rep, 'missed', {});
});

test('a reopened meeting day takes the calls that arrive with its resubmission', async () => {
  const rep = await newRep();
  await approvePlan(rep);
  const revision = planFor(rep, '2027-03', meetingIn(rep.areas.ex));
  await rep.pushOk({ tourPlans: [revision], dcrs: [closeOf(rep, TODAY)] });
  await reject('tourPlan', revision.id);
  await rep.pushOk({
    tourPlans: [{ ...revision, rev: 2 }],
    calls: [doctorCall(rep, TODAY)],
  });
  await assertDay(rep, 'open', {});
});

test('a meeting follows its approved areas, but not a later change of their category', async () => {
  const rep = await newRep();
  await approvePlan(rep, meetingIn(rep.areas.ex));
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY)] });
  await server.sql`update route_areas set category = 'HQ' where id = ${rep.areas.ex.id}`;
  await approvePlan(rep, meetingIn(rep.areas.ex));
  await assertDay(rep, 'closed', EX_PAY);
  await approvePlan(rep, meetingIn(rep.areas.out));
  await assertDay(rep, 'closed', OUT_PAY);
});

test('leave over a closed meeting takes its pay once approved, and gives it back when cancelled', async () => {
  const rep = await newRep();
  await approvePlan(rep, meetingIn(rep.areas.ex));
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY)] });
  const { id } = await askLeave(rep, TODAY);
  await assertDay(rep, 'closed', EX_PAY);
  await approve('leave', id);
  await assertDay(rep, 'leave', {});
  await manager.post(`/approvals/leave/${id}/cancel`, {});
  await assertDay(rep, 'closed', EX_PAY);
});

test('days closed on leave that is then rejected are missed, or open in their window', async () => {
  const rep = await newRep();
  await approvePlan(rep, meetingIn(rep.areas.ex));
  const { id } = await askLeave(rep, march(8), TODAY);
  await rep.pushOk({ dcrs: [march(8), TODAY].map(date => closeOf(rep, date)) });
  await reject('leave', id);
  await assertDay(rep, 'missed', {}, march(8));
  // It was closed as leave, so the planned meeting is not paid without a close of its own.
  await assertDay(rep, 'open', {});
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY)],
    dcrs: [closeOf(rep, TODAY, { remarks: 'Worked' })],
  });
  await assertDay(rep, 'closed', HQ_PAY);
});

test('a day closed on leave that the rep then moves or withdraws is missed', async () => {
  const rep = await newRep();
  const leave = await askLeave(rep, march(8));
  await rep.pushOk({ dcrs: [closeOf(rep, march(8))] });
  await rep.pushOk({
    leaves: [{ ...leave, rev: 2, from: march(20), to: march(20) }],
  });
  await assertDay(rep, 'missed', {}, march(8));
  const again = await askLeave(rep, march(8));
  await assertDay(rep, 'leave', {}, march(8));
  await rep.pushOk({ leaves: [deletionOf(again)] });
  await assertDay(rep, 'missed', {}, march(8));
});

test('a missed day stays missed when unlocked, and only an admin locks it again, once, in the log', async () => {
  const rep = await newRep();
  const given = { repId: rep.id, date: march(8) };
  const statusOf = async user =>
    (await user.request('POST', '/admin/dcr-locks', given)).status;
  assert.equal(await statusOf(admin), 400);
  await unlock(rep, march(8));
  await assertDay(rep, 'missed', {}, march(8));
  await assertRefused(
    rep,
    { dcrs: [closeOf(rep, march(8), { unlockCount: 1 })] },
    /at least one call/,
  );
  assert.deepEqual([await statusOf(rep), await statusOf(manager)], [403, 403]);

  assert.deepEqual([await statusOf(admin), await statusOf(admin)], [200, 200]);
  await assertDay(rep, 'missed', {}, march(8));
  await assertRefused(
    rep,
    { calls: [doctorCall(rep, march(8))] },
    /admin can unlock/,
  );
  const log = await admin.get(`/admin/dcr-unlocks?repId=${rep.id}`);
  assert.deepEqual(
    log.rows.map(row => row.decision),
    ['locked', 'unlocked'],
  );
  assert.deepEqual(
    await server.sql`select details from audit_log where action = 'day.lock' and details ->> 'repId' = ${rep.id}`,
    [{ details: given }],
  );
});

test('a run of unlocks skips the dates before the rep joined', async () => {
  const rep = await newRep();
  const run = {
    repId: rep.id,
    from: march(4),
    to: march(8),
    reason: 'Phone lost',
  };
  assert.deepEqual(await admin.post('/admin/dcr-unlocks/run', run), {
    unlocked: [march(8)],
    skipped: [4, 5, 6, 7].map(march),
  });
});

test('leave or a holiday in a plan is not missed, once the plan is approved', async () => {
  const rep = await newRep();
  const plan = planFor(rep, '2027-03', {
    [march(8)]: { workType: 'leave' },
    [march(9)]: { workType: 'holiday' },
    [TODAY]: { workType: 'meeting' },
  });
  await rep.pushOk({ tourPlans: [plan] });
  goTo(march(15));
  assert.deepEqual(await statusesOf(rep, march(8), TODAY), [
    'missed',
    'missed',
    'missed',
  ]);
  await approve('tourPlan', plan.id);
  assert.deepEqual(await statusesOf(rep, march(8), TODAY), [
    'leave',
    'holiday',
    'missed',
  ]);
});

test('leave from Saturday to Monday is two days, and its approver can shorten or cancel it', async () => {
  const rep = await newRep();
  const { id } = await askLeave(rep, SATURDAY, march(15));
  const amend = async (user, how, body = {}) =>
    (await user.request('POST', `/approvals/leave/${id}/${how}`, body)).status;
  assert.equal(await amend(manager, 'cancel'), 409);
  await approve('leave', id);
  goTo(march(18));
  const days = () => statusesOf(rep, SATURDAY, march(15));
  assert.deepEqual(await days(), ['leave', 'off', 'leave']);
  const { totals } = await admin.get(
    `/admin/reports/reporting-status?repId=${rep.id}`,
  );
  assert.equal(totals.leave, 2);

  assert.equal(await amend(rep, 'cancel'), 403);
  for (const to of [march(12), march(15), march(16)])
    assert.equal(await amend(manager, 'shorten', { to }), 400);
  assert.equal(await amend(manager, 'shorten', { to: SATURDAY }), 200);
  assert.deepEqual(await days(), ['leave', 'off', 'missed']);
  assert.equal(await amend(manager, 'cancel', { comment: 'Came back' }), 200);
  assert.deepEqual(await days(), ['missed', 'off', 'missed']);
  const [{ state, approvedTo, comment }] = (await rep.pull()).changes.leaves;
  assert.deepEqual(
    [state, approvedTo, comment],
    ['rejected', march(15), 'Came back'],
  );
});

test('a manager cannot amend the leave of another team', async () => {
  const rep = await newRep({ managerId: null });
  const { id } = await askLeave(rep, SATURDAY);
  await admin.post(`/approvals/leave/${id}`, { decision: 'approved' });
  const { status } = await manager.request(
    'POST',
    `/approvals/leave/${id}/cancel`,
    {},
  );
  assert.equal(status, 404);
});

test('the planned calls are fixed by the day’s first call', async () => {
  const rep = await newRep();
  const { doctor, chemist } = rep.outlets;
  const planning = plannedOutletIds => ({
    dcrs: [{ ...openOf(rep, TODAY), areaIds: [], plannedOutletIds }],
  });
  await rep.pushOk(planning([chemist.id]));
  await rep.pushOk({
    ...planning([doctor.id]),
    calls: [doctorCall(rep, TODAY)],
  });
  await rep.pushOk(planning([]));
  await rep.pushOk({
    dcrs: [closeOf(rep, TODAY, { plannedOutletIds: [chemist.id] })],
  });
  assert.deepEqual((await stored(rep)).plannedOutletIds, [doctor.id]);
});

test('every decision is kept, and a resubmission carries the last comment', async () => {
  const rep = await newRep();
  const plan = planFor(rep, '2027-03');
  const listed = async show =>
    (await manager.get(`/approvals?show=${show}`)).filter(
      item => item.repId === rep.id,
    );
  await rep.pushOk({
    tourPlans: [plan],
    statements: [statementOf(rep, '2027-03')],
  });
  await reject('tourPlan', plan.id);
  await decideMonth(manager, rep, '2027-03', 'rejected', 'Bills, please');
  await rep.pushOk({ tourPlans: [{ ...plan, rev: 2, state: 'draft' }] });
  await rep.pushOk({
    tourPlans: [{ ...plan, rev: 3 }],
    statements: [statementOf(rep, '2027-03', 2)],
  });
  assert.deepEqual(
    (await listed('waiting')).map(item => item.lastRejection.comment),
    ['No', 'Bills, please'],
  );
  assert.equal(
    (await manager.get(`/approvals/tourPlan/${plan.id}`)).lastRejection.comment,
    'No',
  );

  await approve('tourPlan', plan.id);
  assert.deepEqual(
    (await listed('decided')).map(({ kind, state, comment, replaced }) => [
      kind,
      state,
      comment,
      replaced,
    ]),
    [
      ['tourPlan', 'approved', null, false],
      ['statement', 'rejected', 'Bills, please', true],
      ['tourPlan', 'rejected', 'No', true],
    ],
  );
  await rep.pushOk({ tourPlans: [planFor(rep, '2027-03')] });
  assert.equal((await listed('waiting'))[0].lastRejection, null);
});

test('a removed rate gives its days to the one before, and the only rate stays', async () => {
  const rep = await newRep();
  await rep.pushOk({
    calls: [doctorCall(rep, TODAY)],
    dcrs: [closeOf(rep, TODAY)],
  });
  const setRate = (dailyAmount, from) =>
    admin.put('/admin/allowances', [
      { category: 'HQ', dailyAmount, ratePerKm: 1.5, from },
    ]);
  const remove = async from =>
    (await admin.request('DELETE', `/admin/allowances/HQ/${from}`)).status;
  const daily = async () => (await stored(rep)).pay.DA;
  await setRate(250, TODAY);
  await setRate(275, march(9));
  assert.equal(await daily(), 250);
  const { cursor } = await rep.pull();
  assert.equal(await remove(TODAY), 200);
  assert.equal(await daily(), 275);
  assert.deepEqual(
    (await rep.pull({ since: cursor })).changes.allowances.map(
      rate => rate.deleted,
    ),
    [true],
  );
  assert.deepEqual(
    [await remove(TODAY), await remove(march(9)), await remove(march(8))],
    [404, 200, 409],
  );
  assert.equal(await daily(), 200);
  await setRate(250, TODAY);
  assert.equal(await daily(), 250);
});
