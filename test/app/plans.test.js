import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { nextEmptyDate } from '../../domain/plans/planning.js';
import { emptyDates, plannedDay } from '../../domain/plans/plans.js';
import {
  requestLeave,
  withdrawLeave,
} from '../../src/Controller/LeaveController.js';
import {
  copyStandardPlan,
  discardPlan,
  planDay,
  reopenPlan,
  saveStandardPlan,
  submitPlan,
} from '../../src/Controller/PlanController.js';
import { selectPlanVersions } from '../../src/Redux/planSelectors.js';
import { selectCalendar } from '../../src/Redux/selectors.js';
import { addRep, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { manager } = await setUpCompany(server);
await server.sql`update settings set weekly_off = '{7}'`;
await server.sql`insert into holidays (date, name) values ('2027-04-14', 'Founders’ Day')`;
const MONTH = '2027-04';
const MEETING = { date: '2027-04-05', workType: 'meeting', routeAreaIds: [] };

const decide = (kind, { id }, decision, comment) =>
  manager.post(`/approvals/${kind}/${id}`, { decision, comment });

async function newRep() {
  const rep = await addRep(server, { managerId: manager.id });
  const phone = await phoneOf(server, rep);
  return {
    rep,
    phone,
    plan: () => phone.select(selectPlanVersions, MONTH).current,
    inForce: date => plannedDay(date, phone.select(selectCalendar)),
  };
}

async function repWithPlan(decision, comment) {
  const made = await newRep();
  const { rep, phone, plan } = made;
  await phone.dispatch(saveStandardPlan(Array(7).fill([rep.areas.hq.id])));
  await phone.dispatch(copyStandardPlan(MONTH));
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  if (decision) await decide('tourPlan', plan(), decision, comment);
  await phone.sync();
  return made;
}

test('the copy fills empty days from the weekdays, off days and holidays, and keeps planned ones', async () => {
  const { rep, phone, plan, inForce } = await newRep();
  const [hq, ex] = [[rep.areas.hq.id], [rep.areas.ex.id]];
  await phone.dispatch(planDay(MONTH, MEETING));
  await phone.dispatch(saveStandardPlan([hq, ex, hq, hq, hq, [], hq]));
  assert.equal(await phone.dispatch(copyStandardPlan(MONTH)), 25);
  await phone.sync();

  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    ['04', '05', '06', '14'].map(day => inForce(`${MONTH}-${day}`).workType),
    ['holiday', 'meeting', 'field', 'holiday'],
  );
  assert.deepEqual(inForce('2027-04-06').routeAreaIds, ex);
  assert.deepEqual(
    emptyDates(plan()),
    ['03', '10', '17', '24'].map(day => `${MONTH}-${day}`),
  );
  assert.deepEqual(
    ['2027-04-03', '2027-04-24'].map(date => nextEmptyDate(plan(), date)),
    ['2027-04-10', '2027-04-03'],
  );
  await assert.rejects(phone.dispatch(submitPlan(MONTH)), /Every day/);
  assert.equal(plan().state, 'draft');
});

test('a rejected plan is fixed under its own id, with the comment in view', async () => {
  const { phone, plan } = await repWithPlan('rejected', 'Add the meeting');
  const { id } = plan();
  await phone.dispatch(planDay(MONTH, MEETING));
  assert.deepEqual(
    [plan().id, plan().state, plan().comment],
    [id, 'draft', 'Add the meeting'],
  );
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  assert.deepEqual([plan().state, plan().comment], ['submitted', null]);
});

test('a revision has a new id, and the approved plan holds until the revision is approved', async () => {
  const { phone, plan, inForce } = await repWithPlan('approved');
  const { id } = plan();
  await phone.dispatch(reopenPlan(MONTH));
  await phone.dispatch(planDay(MONTH, MEETING));
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  assert.notEqual(plan().id, id);
  await decide('tourPlan', plan(), 'rejected');
  await phone.sync();
  await phone.dispatch(submitPlan(MONTH));
  assert.equal(inForce(MEETING.date).workType, 'field');

  await phone.sync();
  await decide('tourPlan', plan(), 'approved');
  await phone.sync();
  assert.deepEqual(
    [plan().state, inForce(MEETING.date).workType],
    ['approved', 'meeting'],
  );
});

test('discarding a rejected revision leaves the approved plan', async () => {
  const { phone, plan } = await repWithPlan('approved');
  const { id } = plan();
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  await decide('tourPlan', plan(), 'rejected');
  await phone.sync();
  await phone.dispatch(discardPlan(plan().id));
  await phone.sync();
  assert.deepEqual([plan().id, phone.outbox()], [id, []]);
});

test('an edit made offline while the plan was approved yields to the approval, and becomes the revision', async () => {
  const { phone, plan } = await repWithPlan();
  await phone.dispatch(planDay(MONTH, MEETING));
  await decide('tourPlan', plan(), 'approved');
  await phone.sync();
  assert.equal(plan().state, 'approved');
  assert.deepEqual(
    phone.outbox().map(entry => entry.status),
    ['conflict'],
  );

  await phone.dispatch(reopenPlan(MONTH));
  await phone.sync();
  assert.deepEqual(
    [plan().state, plan().days[4], phone.outbox()],
    ['draft', MEETING, []],
  );
});

test('a plan refused for an area is a draft again, and goes through once fixed', async () => {
  const { phone, plan } = await repWithPlan();
  await phone.dispatch(
    planDay(MONTH, { ...MEETING, routeAreaIds: [randomUUID()] }),
  );
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  assert.deepEqual([plan().state, plan().syncState], ['draft', 'error']);
  await phone.dispatch(planDay(MONTH, MEETING));
  await phone.dispatch(submitPlan(MONTH));
  await phone.sync();
  assert.deepEqual([plan().state, plan().syncState], ['submitted', 'synced']);
});

test('overlapping leave is refused offline, and withdrawn leave frees its dates', async () => {
  const { phone, inForce } = await newRep();
  const [first, second] = ['2027-04-06', '2027-04-07'].map(from => ({
    id: randomUUID(),
    from,
    to: '2027-04-08',
    reason: 'Wedding',
  }));
  await phone.dispatch(requestLeave(first));
  await assert.rejects(phone.dispatch(requestLeave(second)), {
    message: 'These dates overlap your leave from 6 Apr 2027 to 8 Apr 2027',
  });
  await phone.sync();
  await phone.dispatch(withdrawLeave(first.id));
  await phone.dispatch(requestLeave(second));
  await phone.sync();
  await decide('leave', second, 'approved');
  await phone.sync();
  assert.deepEqual(
    [inForce(first.from), inForce(second.from).workType],
    [null, 'leave'],
  );
});
