// "Report this day as" and nights away, on a phone before it syncs and on the server after.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { revisionId } from '../../domain/records/ids.js';
import { saveCall } from '../../src/Controller/CallController.js';
import {
  closeDay,
  reviseDay,
  selectPossibleStay,
  withdrawRevision,
} from '../../src/Controller/DayController.js';
import { submitStatement } from '../../src/Controller/ExpenseController.js';
import { selectDayOf } from '../../src/Redux/daySelectors.js';
import { selectStatement } from '../../src/Redux/expenseSelectors.js';
import { selectReminders } from '../../src/Redux/reminderSelectors.js';
import { selectWorklist } from '../../src/Redux/worklistSelectors.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { closeOf, openOf, outletIn, planFor } from '../support/company.js';
import {
  assertRefused,
  doctorCall,
  march,
  startCompany,
  TODAY,
} from '../support/days.js';
import { statementOf } from '../support/pay.js';
import { phoneOf } from '../support/phone.js';

const { server, admin, manager, newRep, goTo, approve, approvePlan, stored } =
  await startCompany();

async function start() {
  const rep = await newRep();
  await approvePlan(rep);
  const phone = await phoneOf(server, rep);
  const url = (date = TODAY) =>
    `/approvals/dayRevision/${revisionId(rep.id, date)}`;
  return {
    rep,
    phone,
    url,
    day: (date = TODAY) => phone.select(selectDayOf)(date),
    total: (month = '2027-03') => phone.select(selectStatement, month).total,
    call: (outlet, date) =>
      phone.dispatch(saveCall({ outletId: rep.outlets[outlet].id, date })),
    revise: (workType, area, { date = TODAY, half } = {}) =>
      phone.dispatch(
        reviseDay(date, {
          workType,
          half,
          routeAreaIds: area ? [rep.areas[area].id] : [],
        }),
      ),
    close: (date = TODAY, more) =>
      phone.dispatch(closeDay(date, { km: 40, ...more })),
    async decide(decision, date) {
      await phone.sync();
      await manager.post(url(date), { decision, comment: 'Noted' });
      await phone.sync();
    },
    async report(name, by = 'rep') {
      const { rows } = await manager.get(
        `/admin/reports/${name}?from=${march(9)}&to=${TODAY}&repId=${rep.id}&by=${by}`,
      );
      return by === 'rep' ? rows[0] : rows.find(row => row.date === TODAY);
    },
  };
}

test('a camp closes at once, and its pay follows each decision', async () => {
  const { rep, phone, url, day, total, revise, close, decide, report } =
    await start();
  await assert.rejects(close(), /at least one call/);
  await revise('camp', 'ex');
  assert.deepEqual([day().plan.workType, day().areaIds], ['camp', []]);
  await close();
  assert.deepEqual([day().status, total()], ['closed', 380]);
  await phone.sync();
  assert.deepEqual((await stored(rep)).pay, { DA: 300, travel: 80 });
  assert.equal((await manager.get(url())).pay, 380);
  assert.equal((await report('days-worked')).toApprove, 1);

  goTo(march(15));
  await decide('rejected');
  assert.deepEqual(
    [day().status, total(), (await stored(rep)).pay],
    ['missed', 0, {}],
  );
  assert.equal((await report('days-worked')).campDays, 0);
  assert.ok(
    phone
      .select(selectReminders)
      .some(({ kind }) => kind === 'revisionRejected'),
  );

  await revise('camp', 'ex');
  assert.equal(total(), 380);
  await decide('approved');
  assert.deepEqual(
    [day().status, day().plan.workType, total()],
    ['closed', 'camp', 380],
  );
  assert.equal((await report('days-worked')).campDays, 1);
  assert.equal((await report('daily-activity', 'repDay')).reportedAs, 'camp');
  assert.equal((await report('plan-adherence')).plannedDays, 1);
  await assert.rejects(revise('camp', 'out'), /is approved/);

  await manager.post(`${url()}/cancel`, {});
  assert.deepEqual((await stored(rep)).pay, {});
  const decided = await manager.get(
    '/approvals?show=decided&include=dayRevision',
  );
  assert.equal(decided.filter(({ kind }) => kind === 'dayRevision').length, 3);
});

test('a half day needs a call, counts half, and is paid by both halves until it is rejected', async () => {
  const { rep, phone, day, total, call, revise, close, decide, report } =
    await start();
  await revise('transit', 'out', { half: true });
  await assert.rejects(close(), /at least one call/);
  await phone.sync();
  await assertRefused(
    rep,
    { dcrs: [closeOf(rep, TODAY)] },
    /at least one call/,
  );
  await call('doctor');
  await assert.rejects(revise('transit', 'out'), /only half/);
  await close();
  assert.deepEqual([total(), day().totals.callAverage], [710, 2]);
  await phone.sync();
  for (const name of ['daily-activity', 'rep-scorecard']) {
    const { fieldDays, callAverage } = await report(name);
    assert.deepEqual([fieldDays, callAverage], [0.5, 2]);
  }
  const { fieldDays, transitDays } = await report('days-worked');
  assert.deepEqual([fieldDays, transitDays], [0.5, 0.5]);
  assert.equal(
    (await report('daily-activity', 'repDay')).reportedAs,
    'halfTransit',
  );

  await decide('rejected');
  assert.deepEqual(
    [day().status, total(), day().totals.callAverage],
    ['closed', 260, 1],
  );
  assert.deepEqual((await stored(rep)).pay, { DA: 200, travel: 60 });
});

test('a day that is undecided when its month is paid is adjusted in the next, once', async () => {
  const { rep, phone, total, revise, close, decide } = await start();
  await revise('training');
  await close();
  goTo('2027-04-01');
  await phone.sync();
  await phone.dispatch(submitStatement('2027-03'));
  await phone.sync();
  const { id } = statementOf(rep, '2027-03');
  const { revisions } = await manager.get(`/approvals/statement/${id}`);
  assert.deepEqual(
    revisions.map(each => each.state),
    ['submitted'],
  );
  await approve('statement', id);
  await decide('rejected');
  assert.deepEqual([total(), total('2027-04')], [260, -260]);
  await revise('training');
  await decide('approved');
  assert.deepEqual([total(), total('2027-04')], [260, 0]);
});

test('leave excuses a missed day, a withdrawal reopens a closed one, and a closed day takes no new change', async () => {
  const { rep, phone, day, total, call, revise, close, decide } = await start();
  await revise('leave', null, { date: march(8) });
  await decide('approved', march(8));
  assert.equal(day(march(8)).status, 'leave');

  await revise('meeting');
  await close();
  await phone.sync();
  const id = revisionId(rep.id, TODAY);
  await phone.dispatch(withdrawRevision(id));
  assert.deepEqual([day().status, total()], ['open', 0]);
  await call('doctor');
  await close();
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);

  const camp = { id, rev: 9, date: TODAY, workType: 'camp', half: true };
  const refused = (change, message) =>
    assertRefused(rep, { dayRevisions: [{ ...camp, ...change }] }, message);
  await refused({}, /is closed/);
  await refused({ id: randomUUID() }, /The id/);
  await refused(
    { id: revisionId(rep.id, march(11)), date: march(11) },
    /not come yet/,
  );
});

test('the suggested kilometres start where the night was spent, synced or not', async () => {
  const { rep, phone, day, call, revise, close } = await start();
  const nightAreaId = rep.areas.out.id;
  const stay = date => phone.select(selectPossibleStay, day(date));
  goTo(march(12));
  await revise('transit', 'out', { date: march(12) });
  assert.deepEqual(
    [stay(march(12)).area.id, stay(march(12)).likely],
    [nightAreaId, true],
  );
  await close(march(12), { nightAreaId });
  // The 14th is a Sunday.
  for (const [date, night] of [[13, { nightAreaId }], [15], [16]]) {
    goTo(march(date));
    await call('outDoctor');
    assert.equal(stay(march(date)).likely, false);
    await close(march(date), night);
    if (date === 13) await phone.sync();
  }
  const dates = [12, 13, 15, 16].map(march);
  const suggested = () => dates.map(date => day(date).dcr.suggestedKm);
  assert.deepEqual(suggested(), [90, 0, 90, 180]);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(suggested(), [90, 0, 90, 180]);

  goTo(march(17));
  await rep.pushOk({
    calls: [doctorCall(rep, march(17))],
    dcrs: [closeOf(rep, march(17), { nightAreaId })],
  });
  const elsewhere = await stored(rep, march(17));
  assert.deepEqual([elsewhere.nightAreaId, elsewhere.suggestedKm], [null, 10]);
});

test('a camp that is corrected to a training days later keeps its close', async () => {
  const { rep, phone, day, total, revise, close, decide, report } =
    await start();
  await revise('camp', 'ex');
  await close();
  await phone.sync();
  goTo(march(15));
  await revise('meeting', 'ex');
  assert.deepEqual(
    [day().status, day().dcr.closedAs, total()],
    ['closed', 'meeting', 380],
  );
  await decide('rejected');
  await revise('training');
  await decide('approved');
  assert.deepEqual((await stored(rep)).pay, { DA: 200, travel: 60 });
  const { campDays, trainingDays } = await report('days-worked');
  assert.deepEqual([day().status, campDays, trainingDays], ['closed', 0, 1]);
  const forReleasedApp = await manager.get('/approvals?show=decided');
  assert.ok(forReleasedApp.every(({ kind }) => kind !== 'dayRevision'));
});

test('a half day has half the planned calls, even after its first call or when the plan names more', async () => {
  const { rep, phone, day, revise, report } = await start();
  const outlets = Array.from({ length: 12 }, (_, index) =>
    outletIn(rep.areas.hq, { name: `Dr. Zed ${index}`, visitClass: 'B' }),
  );
  goTo(march(9));
  await rep.pushOk({ outlets });
  goTo(TODAY);
  await phone.sync();
  const called = outlets[3].id;
  await phone.dispatch(saveCall({ outletId: called }));
  await phone.sync();
  const shorten = { ...openOf(rep, TODAY), plannedOutletIds: [called] };
  await rep.pushOk({ dcrs: [shorten] });
  assert.equal((await report('plan-adherence')).plannedCalls, 12);

  await revise('meeting', null, { half: true });
  await revise('leave', null, { half: true });
  assert.equal(day().dcr.plannedOutletIds.length, 7);
  await phone.sync();
  const { plannedCalls, plannedMet } = await report('plan-adherence');
  assert.deepEqual([plannedCalls, plannedMet], [7, 1]);

  const date = '2027-04-01';
  const outletIds = outlets.map(outlet => outlet.id);
  await rep.pushOk({
    tourPlans: [planFor(rep, '2027-04', { [date]: { outletIds } })],
  });
  goTo(date);
  await phone.sync();
  const proposed = () =>
    phone.select(selectWorklist, day(date)).filter(row => row.planned).length;
  assert.equal(proposed(), 14);
  await revise('camp', null, { date, half: true });
  assert.equal(proposed(), 7);
});

test('a former rep’s undecided day can still be rejected', async () => {
  const { rep, phone, url, revise, close } = await start();
  await revise('camp', 'ex');
  await close();
  await phone.sync();
  goTo(march(12));
  await admin.patch(`/admin/users/${rep.id}`, { active: false });
  const waiting = await manager.get('/approvals?include=dayRevision');
  assert.ok(waiting.some(({ repId }) => repId === rep.id));
  await manager.post(url(), { decision: 'rejected', comment: 'No camp' });
  assert.equal((await manager.get(url())).pay, 0);
});

test('after a restore, changed days return with their pay to be decided again, and a rejected one stays unpaid', async () => {
  const { rep, phone, url, day, total, call, revise, close, decide } =
    await start();
  const [first, second, third] = [TODAY, march(11), march(12)];
  const file = await backupOf(server);
  await revise('transit', 'out');
  await close(first, { nightAreaId: rep.areas.out.id });
  await decide('approved');
  goTo(second);
  await call('doctor');
  await revise('camp', 'ex', { date: second, half: true });
  await close(second);
  goTo(third);
  await revise('training', null, { date: third });
  await close(third);
  await decide('rejected', third);
  goTo('2027-04-02');
  await phone.sync();
  await phone.dispatch(submitStatement('2027-03'));
  await phone.sync();
  const figures = () => [
    total(),
    day(first).dcr.suggestedKm,
    day(second).dcr.suggestedKm,
    day(third).status,
  ];
  assert.deepEqual(figures(), [710 + 380, 90, 90, 'missed']);

  await restoreTo(server, file);
  await phone.signIn(rep.user.email);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(figures(), [710 + 380, 90, 90, 'missed']);
  assert.equal((await manager.get(url(first))).pay, 710);
  const request = await manager.get(
    `/approvals/statement/${statementOf(rep, '2027-03').id}`,
  );
  assert.deepEqual(
    [request.total, request.revisions.map(each => each.state)],
    [1_090, ['submitted', 'submitted']],
  );
});
