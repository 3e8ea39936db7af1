// What a phone makes of corrections before it syncs, which must be what the server makes of them after.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { datesOfMonth } from '../../domain/dates/dates.js';
import { ratePeriods } from '../../domain/expenses/expenses.js';
import { leaveDayCount } from '../../domain/plans/plans.js';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import {
  closeDay,
  pickAreas,
  requestUnlock,
  settleAsNotWorked,
} from '../../src/Controller/DayController.js';
import {
  saveExpense,
  submitStatement,
} from '../../src/Controller/ExpenseController.js';
import {
  requestLeave,
  withdrawLeave,
} from '../../src/Controller/LeaveController.js';
import {
  planDay,
  reopenPlan,
  submitPlan,
} from '../../src/Controller/PlanController.js';
import {
  selectDayOf,
  selectUnfinishedDays,
} from '../../src/Redux/daySelectors.js';
import { selectStatement } from '../../src/Redux/expenseSelectors.js';
import { selectReminders } from '../../src/Redux/reminderSelectors.js';
import { selectCalendar } from '../../src/Redux/selectors.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { decideMonth } from '../support/pay.js';
import { phoneOf } from '../support/phone.js';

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
const [MARCH, APRIL] = ['2027-03', '2027-04'];

async function start(prepare) {
  const rep = await newRep();
  await prepare?.(rep);
  const phone = await phoneOf(server, rep);
  const day = (date = TODAY) => phone.select(selectDayOf)(date);
  const statement = (month = MARCH) => phone.select(selectStatement, month);
  return {
    rep,
    phone,
    day,
    statement,
    call: (outlet, date) =>
      phone.dispatch(saveCall({ outletId: rep.outlets[outlet].id, date })),
    close: date => phone.dispatch(closeDay(date ?? TODAY, { km: 40 })),
    reminders: pattern =>
      phone
        .select(selectReminders)
        .filter(({ kind }) => pattern.test(kind))
        .map(reminder => Object.values(reminder).join(' ').trim()),
    // The same before and after a sync.
    async expect(read, expected) {
      assert.deepEqual(read(), expected);
      await phone.sync();
      assert.deepEqual(phone.outbox(), []);
      assert.deepEqual(read(), expected);
    },
  };
}

test('an emptied day earns nothing at once, and is settled as not worked', async () => {
  const { rep, phone, day, statement, call, close, reminders, expect } =
    await start();
  const id = await call('outDoctor');
  await close();
  await phone.sync();
  goTo(march(15));
  await unlock(rep, TODAY);
  await phone.sync();
  const read = () => {
    const { total, openDates, unlockedDates } = statement();
    return [day().status, Boolean(day().lock), total, openDates, unlockedDates];
  };
  assert.deepEqual(read(), ['unlocked', false, 710, [], [TODAY]]);
  await assert.rejects(
    phone.dispatch(settleAsNotWorked(TODAY)),
    /Close it instead/,
  );

  await phone.dispatch(deleteCall(id));
  assert.deepEqual(read(), ['missed', false, 0, [], []]);
  await phone.dispatch(settleAsNotWorked(TODAY));
  await expect(read, ['missed', true, 0, [], []]);
  assert.deepEqual((await stored(rep)).pay, {});

  // Home names the latest missed day that the rep has said nothing about.
  for (const date of [11, 12, 13])
    await phone.dispatch(requestUnlock(march(date), 'Forgot'));
  assert.deepEqual(reminders(/dayMissed/), [`dayMissed ${march(9)}`]);
});

test('taking back a revision takes its meeting’s pay, and submitting it again returns it', async () => {
  const { rep, phone, day, statement, close, expect } =
    await start(approvePlan);
  const read = () => [day().status, statement().total];
  await phone.dispatch(
    planDay(MARCH, {
      date: TODAY,
      workType: 'meeting',
      routeAreaIds: [rep.areas.ex.id],
    }),
  );
  await phone.dispatch(submitPlan(MARCH));
  await close();
  await expect(read, ['closed', 380]);
  await phone.dispatch(reopenPlan(MARCH));
  await expect(read, ['open', 0]);
  await phone.dispatch(submitPlan(MARCH));
  await expect(read, ['closed', 380]);
});

test('a day closed on leave takes calls once the leave is withdrawn, all without a signal', async () => {
  for (const synced of [false, true]) {
    const { phone, day, call, close, expect } = await start();
    const id = randomUUID();
    await phone.dispatch(
      requestLeave({ id, from: TODAY, to: TODAY, reason: 'Unwell' }),
    );
    await close();
    if (synced) await phone.sync();
    await phone.dispatch(withdrawLeave(id));
    await call('doctor');
    await expect(() => [day().status, day().calls.length], ['open', 1]);
  }
});

test('an unlock that is left alone stays missed, and leaves Home after a week', async () => {
  const { rep, phone, day } = await start();
  const onHome = () =>
    phone.select(selectUnfinishedDays).some(({ date }) => date === march(8));
  await unlock(rep, march(8));
  await phone.sync();
  assert.deepEqual([day(march(8)).status, onHome()], ['missed', true]);
  goTo(march(18));
  await phone.sync();
  assert.deepEqual([day(march(8)).status, onHome()], ['missed', false]);
});

test('Home shows only a day’s latest unlock answer', async () => {
  const { rep, phone, reminders } = await start();
  const date = march(8);
  const shown = async () => {
    await phone.sync();
    return reminders(/^(day|unlock)/);
  };
  const relock = () => admin.post('/admin/dcr-locks', { repId: rep.id, date });
  async function answer(decision, comment) {
    await phone.dispatch(requestUnlock(date, 'Please'));
    await phone.sync();
    const { id } = phone
      .list('unlockRequests')
      .find(({ state }) => state === 'requested');
    await admin.post(`/admin/unlock-requests/${id}`, { decision, comment });
  }
  await answer('granted');
  assert.deepEqual(await shown(), []);
  await relock();
  assert.deepEqual(await shown(), [`dayMissed ${date}`]);
  await answer('declined', 'Once is enough');
  assert.deepEqual(await shown(), [`unlockDeclined ${date} Once is enough`]);
  await answer('declined', 'Still no');
  assert.deepEqual(await shown(), [`unlockDeclined ${date} Still no`]);
  await unlock(rep, date);
  await relock();
  assert.deepEqual(await shown(), [`dayMissed ${date}`]);
});

test('unticking the day’s areas after its first call leaves the planned calls', async () => {
  const { rep, phone, day, call, expect } = await start();
  goTo(march(11));
  await phone.dispatch(pickAreas(march(11), [rep.areas.ex.id]));
  await call('exDoctor');
  await phone.dispatch(pickAreas(march(11), []));
  await expect(
    () => day(march(11)).dcr.plannedOutletIds,
    [rep.outlets.exDoctor.id],
  );
});

test('a claim and a close made after submitting offline leave the submitted total alone', async () => {
  const { rep, phone, statement, call, close, expect } = await start();
  const claim = amount =>
    phone.dispatch(saveExpense({ id: randomUUID() }, { date: TODAY, amount }));
  await call('doctor', march(9));
  await close(march(9));
  await call('exDoctor');
  await claim(100);
  await phone.dispatch(submitStatement(MARCH));
  assert.equal(await claim(50), APRIL);
  await close();
  await phone.restart();
  await expect(() => [statement().total, statement(APRIL).total], [360, 50]);

  assert.equal((await decideMonth(manager, rep, MARCH, 'approved')).total, 360);
  await phone.sync();
  assert.equal(statement(APRIL).total, 50 + 380);
});

test('approved leave fills its days of an unplanned month, and the rep hears when it is shortened', async () => {
  const { rep, phone, day, reminders } = await start();
  const leave = {
    id: randomUUID(),
    from: march(31),
    to: '2027-04-05',
    reason: 'Wedding',
  };
  await phone.dispatch(requestLeave(leave));
  await phone.sync();
  await approve('leave', leave.id);
  await phone.sync();
  assert.equal(leaveDayCount(leave, phone.select(selectCalendar)), 5);
  for (const date of datesOfMonth(APRIL).slice(5))
    await phone.dispatch(
      planDay(APRIL, {
        date,
        workType: 'field',
        routeAreaIds: [rep.areas.hq.id],
      }),
    );
  await phone.dispatch(submitPlan(APRIL));
  await phone.sync();
  assert.deepEqual(
    [phone.outbox(), phone.list('tourPlans')[0].state],
    [[], 'submitted'],
  );
  assert.deepEqual(
    ['2027-04-03', '2027-04-04'].map(date => day(date).plan.workType),
    ['leave', 'holiday'],
  );

  await manager.post(`/approvals/leave/${leave.id}/shorten`, {
    to: '2027-04-01',
    comment: 'Welcome back',
  });
  await phone.sync();
  assert.deepEqual(reminders(/^leave/), [
    `leaveShortened ${march(31)} Welcome back`,
  ]);
  assert.equal(day('2027-04-03').status, 'none');
});

test('each rate covers the dates up to the next, and the first all earlier ones', () => {
  const rates = [TODAY, march(1), '2027-01-01'].map(from => ({
    category: 'HQ',
    from,
  }));
  assert.deepEqual(
    ratePeriods([...rates, { category: 'EX', from: march(5) }], 'HQ').map(
      ({ first, last }) => [first, last],
    ),
    [
      [null, '2027-02-28'],
      [march(1), march(9)],
      [TODAY, null],
    ],
  );
});
