import assert from 'node:assert/strict';
import { test } from 'node:test';
import omit from 'lodash/omit.js';
import { plannedIdsOf } from '../../domain/calls/worklist.js';
import { saveCall } from '../../src/Controller/CallController.js';
import {
  changePlannedCalls,
  closeDay,
  pickAreas,
} from '../../src/Controller/DayController.js';
import {
  planDay,
  planMonth,
  saveStandardPlan,
  submitPlan,
} from '../../src/Controller/PlanController.js';
import { selectDayOf } from '../../src/Redux/daySelectors.js';
import { selectCoverage } from '../../src/Redux/monthPlanSelectors.js';
import { selectPlanVersions } from '../../src/Redux/planSelectors.js';
import { selectWorklist } from '../../src/Redux/worklistSelectors.js';
import { march, startCompany, TODAY } from '../support/days.js';
import { phoneOf } from '../support/phone.js';

const { server, manager, newRep, goTo, approvePlan, stored } =
  await startCompany();
await server.sql`update settings set weekly_off = '{7}'`;
const MONTH = '2027-03';

const plannedOn = (phone, date = TODAY) =>
  plannedIdsOf(
    phone.select(state => selectWorklist(state, selectDayOf(state)(date))),
  );
const planOf = phone => phone.select(selectPlanVersions, MONTH).current;
const dayOf = (phone, day) => planOf(phone).days[day - 1];
const visit = (phone, outlet) =>
  phone.dispatch(saveCall({ outletId: outlet.id }));

test('Plan my month keeps what was planned or worked, and the approver sees the same coverage', async () => {
  const rep = await newRep();
  const { hq, ex } = rep.areas;
  const { doctor, exDoctor } = rep.outlets;
  await server.sql`update outlets set visit_days = '{7}' where id = ${doctor.id}`;
  const phone = await phoneOf(server, rep);
  await visit(phone, exDoctor);
  const meeting = { date: march(12), workType: 'meeting', routeAreaIds: [] };
  await phone.dispatch(planDay(MONTH, meeting));
  await phone.dispatch(saveStandardPlan([[hq.id], [], [], [], [], [], []]));
  await phone.dispatch(planMonth(MONTH));

  assert.deepEqual(dayOf(phone, 10), {
    date: TODAY,
    workType: 'field',
    routeAreaIds: [ex.id],
  });
  assert.deepEqual(dayOf(phone, 12), meeting);
  for (const sundayOrNotJoined of [14, 1])
    assert.equal(dayOf(phone, sundayOrNotJoined).workType, 'holiday');
  for (const monday of [15, 22, 29])
    assert.deepEqual(dayOf(phone, monday).routeAreaIds, [hq.id]);
  const coverage = phone.select(selectCoverage, MONTH);
  assert.deepEqual(
    coverage.short.map(({ name, why }) => [name, why]),
    [[doctor.name, 'sittingDays']],
  );
  const named = planOf(phone).days.flatMap(day => day.outletIds ?? []);
  assert.deepEqual([coverage.made, coverage.reached], [1, 1 + named.length]);

  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  const { id, rev, days } = planOf(phone);
  const request = await manager.get(`/approvals/tourPlan/${id}`);
  assert.deepEqual(request.coverage, coverage);
  assert.deepEqual(
    new Set(request.outlets.map(outlet => outlet.id)),
    new Set(named),
  );

  // An app that knows nothing of names edits the plan.
  await rep.pushOk({
    tourPlans: [
      {
        id,
        rev: rev + 1,
        month: MONTH,
        state: 'draft',
        days: days.map(day => omit(day, 'outletIds')),
      },
    ],
  });
  await phone.sync();
  assert.deepEqual([planOf(phone).state, planOf(phone).days], ['draft', days]);
});

test('planned calls are swapped and added until the first call, and the report goes by them', async () => {
  const rep = await newRep();
  const { doctor, chemist, stockist, exDoctor } = rep.outlets;
  await approvePlan(rep);
  const phone = await phoneOf(server, rep);
  const change = ids => phone.dispatch(changePlannedCalls(TODAY, ids));
  await change({ drop: stockist.id, add: exDoctor.id });
  await phone.sync();
  await change({ drop: chemist.id, add: stockist.id });
  await phone.restart();
  await visit(phone, doctor);
  await visit(phone, chemist);
  await assert.rejects(change({ add: chemist.id }), /before its first call/);
  await phone.sync();
  assert.deepEqual((await stored(rep)).plannedOutletIds, [
    doctor.id,
    exDoctor.id,
    stockist.id,
  ]);
  const { totals } = await manager.get(
    `/admin/reports/plan-adherence?from=${TODAY}&to=${TODAY}&repId=${rep.id}`,
  );
  assert.deepEqual([totals.plannedCalls, totals.plannedMet], [3, 1]);
});

test('chosen calls lapse when the day is replanned before its first call', async () => {
  const rep = await newRep();
  const { chemist, exDoctor } = rep.outlets;
  await approvePlan(rep);
  const phone = await phoneOf(server, rep);
  await phone.dispatch(changePlannedCalls(TODAY, { drop: chemist.id }));
  await phone.sync();
  await approvePlan(rep, { [TODAY]: { routeAreaIds: [rep.areas.ex.id] } });
  await phone.sync();
  assert.deepEqual(plannedOn(phone), [exDoctor.id]);
  await visit(phone, exDoctor);
  await phone.sync();
  assert.deepEqual((await stored(rep)).plannedOutletIds, [exDoctor.id]);
});

test('a doctor met in another area where they sit is no deviation, and the day is paid for that area', async () => {
  const rep = await newRep();
  const { hq, ex } = rep.areas;
  const { exDoctor } = rep.outlets;
  await server.sql`update outlets set other_area_ids = ${[hq.id]} where id = ${exDoctor.id}`;
  const phone = await phoneOf(server, rep);
  async function work(date) {
    await visit(phone, exDoctor);
    const [onPhone] = phone.select(selectDayOf)(date).calls;
    await phone.dispatch(closeDay(date, { km: 5 }));
    await phone.sync();
    const { category, calls } = await stored(rep, date);
    assert.equal(onPhone.routeAreaId, calls[0].routeAreaId);
    return [category, calls[0].routeAreaId, calls[0].deviation];
  }
  await phone.dispatch(pickAreas(TODAY, [hq.id]));
  assert.ok(plannedOn(phone).includes(exDoctor.id));
  assert.deepEqual(await work(TODAY), ['HQ', hq.id, false]);

  await approvePlan(rep, { [march(12)]: { routeAreaIds: [hq.id, ex.id] } });
  goTo(march(11));
  await phone.sync();
  assert.deepEqual(await work(march(11)), ['HQ', hq.id, false]);
  goTo(march(12));
  assert.deepEqual(await work(march(12)), ['EX', ex.id, false]);
});
