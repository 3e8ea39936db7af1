import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { templateId } from '../../domain/records/ids.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager, today } = await setUpCompany(server);
const MONTH = '2027-03';

const newRep = () => addRep(server, { managerId: manager.id });
const pushOne = async (rep, entity, record) =>
  (await rep.push({ [entity]: [record] }))[0];
const held = async (rep, entity) => (await rep.pull()).changes[entity] ?? [];
const queueOf = async (approver, rep) =>
  (await approver.get('/approvals')).filter(item => item.repId === rep.id);
const decide = (approver, kind, { id }, decision = 'approved', more) =>
  approver.request('POST', `/approvals/${kind}/${id}`, { decision, ...more });
const leaveOf = (from, to = from, more) => ({
  id: randomUUID(),
  from,
  to,
  reason: 'Family visit',
  ...more,
});

test('a plan with an empty day is kept as a draft and refused as a submission', async () => {
  const rep = await newRep();
  const plan = planFor(rep, MONTH);
  plan.days.splice(16, 1);
  const refused = await pushOne(rep, 'tourPlans', plan);
  assert.equal(refused.status, 'error');
  assert.match(refused.message, /Still empty: 2027-03-17$/);

  await rep.pushOk({ tourPlans: [{ ...plan, state: 'draft' }] });
  assert.deepEqual(await queueOf(manager, rep), []);
  assert.equal((await decide(manager, 'tourPlan', plan)).status, 409);
});

test('plans and templates take only the rep’s own areas, and no approval from the phone', async () => {
  const [rep, other] = [await newRep(), await newRep()];
  const routeAreaIds = [other.areas.hq.id];
  const results = await rep.push({
    dayTemplates: [
      { id: templateId(rep.id, 1), weekday: 1, routeAreaIds },
      { id: templateId(rep.id, 3), weekday: 2, routeAreaIds: [] },
      {
        id: templateId(rep.id, 4),
        weekday: 4,
        routeAreaIds: [rep.areas.ex.id],
      },
    ],
    tourPlans: [
      planFor(rep, MONTH, { [today]: { routeAreaIds } }),
      planFor(rep, MONTH, {}, { state: 'approved' }),
    ],
  });
  assert.deepEqual(
    results.map(result => result.status),
    ['error', 'error', 'ok', 'error', 'error'],
  );
});

test('a rejected plan keeps its comment while it is fixed, and is then approved', async () => {
  const rep = await newRep();
  const plan = planFor(rep, MONTH);
  await rep.pushOk({ tourPlans: [plan] });
  await decide(manager, 'tourPlan', plan, 'rejected', {
    comment: 'Cover Riverside',
  });

  await rep.pushOk({ tourPlans: [plan] });
  assert.equal((await held(rep, 'tourPlans'))[0].state, 'rejected');

  await rep.pushOk({ tourPlans: [{ ...plan, rev: 2, state: 'draft' }] });
  const [draft] = await held(rep, 'tourPlans');
  assert.deepEqual(
    [draft.state, draft.comment, draft.decidedAt],
    ['draft', 'Cover Riverside', null],
  );

  await rep.pushOk({ tourPlans: [{ ...plan, rev: 3 }] });
  await decide(manager, 'tourPlan', plan, 'approved', { rev: 3 });
  const [approved] = await held(rep, 'tourPlans');
  assert.deepEqual(
    [approved.state, approved.comment, approved.decidedBy],
    ['approved', null, manager.id],
  );
});

test('an approved plan changes only by a revision, which is in force once approved', async () => {
  const rep = await newRep();
  const plan = planFor(rep, MONTH);
  await rep.pushOk({ tourPlans: [plan] });
  await decide(manager, 'tourPlan', plan);
  for (const change of [{ state: 'draft' }, { deleted: true }]) {
    const result = await pushOne(rep, 'tourPlans', {
      ...plan,
      rev: 2,
      ...change,
    });
    assert.deepEqual(
      [result.status, result.record.state],
      ['conflict', 'approved'],
    );
  }

  const revision = planFor(rep, MONTH, {
    [today]: { routeAreaIds: [rep.areas.ex.id] },
  });
  const [early, late] = [1, 2].map(() =>
    callOn(rep, today, rep.outlets.exDoctor),
  );
  await rep.pushOk({ tourPlans: [revision], calls: [early] });
  const shown = await manager.get(`/approvals/tourPlan/${revision.id}`);
  assert.deepEqual(shown.areas.map(area => area.name).sort(), [
    'Riverside',
    'Town Centre',
  ]);
  assert.deepEqual(shown.tourPlans.map(version => version.state).sort(), [
    'approved',
    'submitted',
  ]);

  await decide(manager, 'tourPlan', revision);
  await rep.pushOk({ calls: [late] });
  const calls = await held(rep, 'calls');
  assert.deepEqual(
    [early, late].map(({ id }) => calls.find(call => call.id === id).deviation),
    [true, false],
  );
});

test('a month has one plan in the queue, and a rejected one can be discarded', async () => {
  const rep = await newRep();
  const [first, second] = [planFor(rep, MONTH), planFor(rep, MONTH)];
  await rep.pushOk({ tourPlans: [first] });
  await rep.pushOk({ tourPlans: [second] });
  assert.deepEqual(
    (await queueOf(manager, rep)).map(item => item.id),
    [second.id],
  );
  assert.equal((await decide(manager, 'tourPlan', first)).status, 409);

  await decide(manager, 'tourPlan', second, 'rejected');
  await rep.pushOk({ tourPlans: [{ id: second.id, rev: 2, deleted: true }] });
  assert.deepEqual(await held(rep, 'tourPlans'), []);
});

test('reversed and overlapping leave is refused; rejected leave is in nobody’s way', async () => {
  const rep = await newRep();
  const leave = leaveOf('2027-03-15', '2027-03-17');
  const results = await rep.push({
    leaves: [
      leave,
      leaveOf('2027-03-20', '2027-03-19'),
      leaveOf('2027-03-17', '2027-03-18'),
      leaveOf('2027-03-18'),
    ],
  });
  assert.deepEqual(
    results.map(result => result.message),
    [
      undefined,
      'The last day is before the first',
      'These dates overlap your leave from 2027-03-15 to 2027-03-17',
      undefined,
    ],
  );
  assert.equal(
    (await pushOne(rep, 'leaves', leaveOf('2027-03-01', '2027-03-15'))).status,
    'error',
  );
  await decide(manager, 'leave', leave, 'rejected');
  await rep.pushOk({ leaves: [leaveOf('2027-03-01', '2027-03-15')] });
});

test('undecided leave can be withdrawn and replaced in one push, and decided leave cannot', async () => {
  const rep = await newRep();
  const [first, second] = [
    leaveOf('2027-03-15'),
    leaveOf('2027-03-15', '2027-03-16'),
  ];
  await rep.pushOk({ leaves: [first] });
  await rep.pushOk({ leaves: [second, { ...first, rev: 2, deleted: true }] });
  assert.match(
    (await decide(manager, 'leave', first)).body.message,
    /withdrawn/,
  );

  await decide(manager, 'leave', second);
  const results = await rep.push({
    leaves: [leaveOf('2027-03-16'), { ...second, rev: 2, deleted: true }],
  });
  assert.deepEqual(
    results.map(result => result.status),
    ['error', 'conflict'],
  );
});

test('leave that awaits approval closes a day without calls, which earns nothing', async () => {
  const rep = await newRep();
  await rep.pushOk({ leaves: [leaveOf(today)], dcrs: [closeOf(rep, today)] });
  assert.deepEqual(await held(rep, 'expenses'), []);
});

test('a request goes to the rep’s managers and to admins, and to nobody else', async () => {
  const head = await addUser(server, { role: 'manager' });
  const lead = await addUser(server, { role: 'manager', managerId: head.id });
  const rep = await addRep(server, { managerId: lead.id });
  const leave = leaveOf('2027-03-15');
  await rep.pushOk({ leaves: [leave] });

  for (const approver of [lead, head, admin])
    assert.equal((await queueOf(approver, rep)).length, 1);
  assert.deepEqual(await queueOf(manager, rep), []);
  assert.equal(
    (await manager.request('GET', `/approvals/leave/${leave.id}`)).status,
    404,
  );
  assert.equal((await decide(manager, 'leave', leave)).status, 404);
  assert.equal((await decide(rep, 'leave', leave)).status, 403);
  assert.equal((await decide(head, 'leave', leave)).status, 200);
});

test('an admin decides for a rep with no manager, and nobody for themselves', async () => {
  const rep = await addRep(server);
  const leave = leaveOf('2027-03-15');
  await rep.pushOk({ leaves: [leave] });
  assert.equal((await queueOf(admin, rep))[0].managerName, null);

  await admin.patch(`/admin/users/${rep.id}`, { role: 'manager' });
  const promoted = await server.signIn(rep.user.email);
  assert.deepEqual(await queueOf(promoted, rep), []);
  const own = await decide(promoted, 'leave', leave);
  assert.deepEqual(
    [own.status, own.body.message],
    [403, 'Nobody approves their own request'],
  );
  assert.equal((await decide(admin, 'leave', leave)).body.state, 'approved');
});

test('a decision on what changed meanwhile is refused, and of two at once one stands', async () => {
  const rep = await newRep();
  const leave = leaveOf('2027-03-15');
  await rep.pushOk({ leaves: [leave] });
  await rep.pushOk({ leaves: [{ ...leave, rev: 2, to: '2027-03-30' }] });
  const stale = await decide(manager, 'leave', leave, 'approved', { rev: 1 });
  assert.equal(stale.status, 409);
  assert.match(stale.body.message, /changed this meanwhile/);

  const replies = await Promise.all([
    decide(manager, 'leave', leave, 'approved', { rev: 2 }),
    decide(admin, 'leave', leave, 'rejected', { rev: 2 }),
  ]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  assert.equal(
    (await held(rep, 'leaves'))[0].state,
    replies.find(reply => reply.status === 200).body.state,
  );
});

test('a month’s history holds the rep’s own records of that month', async () => {
  const [rep, other] = [await newRep(), await newRep()];
  const plan = planFor(rep, '2026-08');
  const leave = leaveOf('2026-07-30', '2026-08-01');
  await rep.pushOk({
    tourPlans: [plan, planFor(rep, '2026-09')],
    leaves: [leave, leaveOf('2026-09-01')],
    expenses: [
      { id: randomUUID(), date: '2026-08-31', kind: 'other', amount: 12.5 },
    ],
  });
  const month = await rep.get('/history/months/2026-08');
  assert.deepEqual(
    [month.tourPlans, month.leaves].flat().map(row => row.id),
    [plan.id, leave.id],
  );
  assert.deepEqual(
    month.expenses.map(line => line.amount),
    [12.5],
  );
  assert.deepEqual(
    Object.values(await other.get('/history/months/2026-08')).flat(),
    [],
  );
  assert.equal(
    (await rep.request('GET', '/history/months/2026-13')).status,
    400,
  );
});
