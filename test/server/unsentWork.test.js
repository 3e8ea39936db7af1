import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, instantAt } from '../../domain/dates/dates.js';
import { statementId } from '../../domain/records/ids.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { clientFor } from '../support/client.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { startServer, TIME_ZONE } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager } = await setUpCompany(server);

const deactivate = rep =>
  admin.patch(`/admin/users/${rep.id}`, { active: false });
const send = (token, lists) =>
  clientFor(server.url, { token }).request('POST', '/auth/unsent-work', lists);
const decide = (path, decision) => admin.request('POST', path, { decision });
const linesOf = async rep =>
  (
    await server.sql`select date, kind, amount from expenses
      where rep_id = ${rep.id} and not deleted order by date, amount`
  ).map(Object.values);

// A day with calls on these outlets, as a phone without signal records it.
function dayOf(rep, date, outlets) {
  const recordedAt = instantAt(date, '13:00', TIME_ZONE);
  return {
    calls: outlets.map(outlet => callOn(rep, date, outlet, { recordedAt })),
    dcrs: [closeOf(rep, date, { closedAt: recordedAt })],
  };
}

// Resolves to the work's address.
async function handOver(rep, lists) {
  await deactivate(rep);
  assert.deepEqual((await send(rep.session.deviceKey, lists)).body, {
    unsentWork: 'waiting',
  });
  const all = await admin.get('/admin/unsent-work');
  return `/admin/unsent-work/${all.find(work => work.repId === rep.id).id}`;
}

test('an admin sees what the work will pay, and only accepting stores it, however much later', async () => {
  const rep = await addRep(server, { managerId: manager.id });
  const date = await server.today();
  const outlet = outletIn(rep.areas.ex, { name: 'Dr. New' });
  server.clock.advance({ days: 1 });
  const path = await handOver(rep, {
    ...dayOf(rep, date, [outlet, rep.outlets.doctor]),
    outlets: [outlet],
  });
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });
  server.clock.advance({ days: 6 });
  const waiting = async client =>
    (await client.get('/admin/overview/today')).attention.unsentWork;
  assert.deepEqual([await waiting(admin), await waiting(manager)], [1, 0]);

  const { records, pay } = await admin.get(path);
  assert.deepEqual(pay, [{ date, amount: 380 }]);
  assert.deepEqual(
    records.map(({ entity, status, data }) => [entity, status, data.name]),
    [
      ['outlets', 'ok', 'Dr. New'],
      ['dcrs', 'ok', undefined],
      ['calls', 'ok', 'Dr. New'],
      ['calls', 'ok', 'Dr. Anil Mehta'],
    ],
  );
  assert.deepEqual(await linesOf(rep), []);

  const replies = await Promise.all([
    decide(path, 'accepted'),
    decide(path, 'accepted'),
  ]);
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
  assert.deepEqual(await linesOf(rep), [
    [date, 'travel', 80],
    [date, 'DA', 300],
  ]);
  assert.deepEqual(
    await server.sql`select state, late, call_count from dcrs where rep_id = ${rep.id}`,
    [{ state: 'closed', late: false, callCount: 2 }],
  );
  assert.deepEqual(
    await server.sql`select user_id, details from audit_log where action = 'unsentWork.accepted'`,
    [
      {
        userId: admin.id,
        details: {
          repId: rep.id,
          records: 4,
          refused: 0,
          total: 380,
          comment: null,
        },
      },
    ],
  );
  assert.equal((await decide(path, 'discarded')).status, 409);
  assert.equal(await waiting(admin), 0);
});

test('discarded work pays nothing, and can still be accepted', async () => {
  const rep = await addRep(server);
  const path = await handOver(
    rep,
    dayOf(rep, await server.today(), [rep.outlets.doctor]),
  );
  await decide(path, 'discarded');
  assert.deepEqual(await linesOf(rep), []);
  assert.equal((await decide(path, 'accepted')).body.total, 260);
});

test('the days after a date can be left out, and stay out', async () => {
  const rep = await addRep(server);
  const until = await server.today();
  const [first, second] = [until, addDays(until, 1)].map(date =>
    dayOf(rep, date, [rep.outlets.doctor]),
  );
  server.clock.advance({ days: 1 });
  const path = await handOver(rep, {
    calls: [...first.calls, ...second.calls, {}],
    dcrs: [...first.dcrs, ...second.dcrs],
  });
  assert.equal((await admin.get(path)).pay.length, 2);
  const { records } = await admin.get(`${path}?until=${until}`);
  assert.deepEqual(
    records.map(record => record.status),
    ['ok', 'leftOut', 'ok', 'leftOut', 'error'],
  );
  await admin.post(path, { decision: 'accepted', until });
  assert.equal((await decide(path, 'accepted')).body.total, 260);
  assert.equal((await linesOf(rep)).length, 2);
});

test('the rules of a push hold, a bad record does not cost its day’s pay, and a refused one can be tried again', async () => {
  const [rep, other] = [await addRep(server), await addRep(server)];
  const today = await server.today();
  const old = addDays(today, -9);
  const day = dayOf(rep, today, [rep.outlets.doctor, other.outlets.doctor]);
  const invented = dayOf(rep, old, [rep.outlets.doctor]);
  const path = await handOver(rep, {
    calls: [...day.calls, ...invented.calls, { id: 'a\0b' }, null],
    dcrs: [...day.dcrs, ...invented.dcrs],
    outlets: [{ id: other.outlets.doctor.id, rev: 9, name: 'Taken' }],
  });
  const { body } = await decide(path, 'accepted');
  assert.deepEqual([body.refused, body.total], [6, 260]);
  assert.deepEqual(
    await server.sql`select name from outlets where id = ${other.outlets.doctor.id}`,
    [{ name: 'Dr. Anil Mehta' }],
  );

  await admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date: old,
    reason: 'They did work',
  });
  const again = (await decide(path, 'accepted')).body;
  assert.deepEqual([again.refused, again.total], [4, 520]);
  assert.equal((await linesOf(rep)).length, 4);
});

test('an approved month stays as it is, and the pay comes as an adjustment', async () => {
  const rep = await addRep(server);
  const date = await server.today();
  const month = date.slice(0, 7);
  const id = statementId(rep.id, month);
  await rep.pushOk({
    expenses: [{ id: randomUUID(), date, kind: 'other', amount: 50 }],
    statements: [{ id, month, state: 'submitted' }],
  });
  await admin.post(`/approvals/statement/${id}`, { decision: 'approved' });
  await decide(
    await handOver(rep, dayOf(rep, date, [rep.outlets.doctor])),
    'accepted',
  );
  assert.deepEqual(
    await server.sql`select month, sum(amount) from expenses
      where rep_id = ${rep.id} and not deleted group by 1 order by 1`,
    [
      { month, sum: 50 },
      { month: '2027-04', sum: 260 },
    ],
  );
});

test('only a former rep’s key hands over, only once, and within the limits', async () => {
  const rep = await addRep(server);
  const formerManager = await addUser(server, { role: 'manager' });
  await deactivate(formerManager);
  const { deviceKey } = rep.session;
  const lists = dayOf(rep, await server.today(), [rep.outlets.doctor]);
  const statusOf = async (...given) => (await send(...given)).status;
  assert.equal(await statusOf(undefined, lists), 401);
  assert.equal(await statusOf(rep.session.token, lists), 401);
  assert.equal(await statusOf(deviceKey, lists), 403);
  assert.equal(await statusOf(formerManager.session.deviceKey, lists), 403);

  await deactivate(rep);
  assert.equal(await statusOf(deviceKey, { calls: [] }), 400);
  assert.equal(await statusOf(deviceKey, { calls: 'none' }), 400);
  assert.equal(
    await statusOf(deviceKey, { calls: Array(10_001).fill({}) }),
    413,
  );
  assert.equal(await statusOf(deviceKey, lists), 200);
  assert.equal(await statusOf(deviceKey, lists), 200);
  assert.equal(await statusOf(deviceKey, { calls: lists.calls }), 409);
});

test('a rep who became an admin does not decide on their own work', async () => {
  const rep = await addRep(server);
  const path = await handOver(
    rep,
    dayOf(rep, await server.today(), [rep.outlets.doctor]),
  );
  await admin.patch(`/admin/users/${rep.id}`, { active: true, role: 'admin' });
  await rep.signInAgain();
  assert.equal(
    (await rep.request('POST', path, { decision: 'accepted' })).status,
    403,
  );
});

test('work that a restore brings back can be accepted, though the restore made its sender a rep again', async () => {
  const rep = await addRep(server);
  const file = await backupOf(server);
  const date = await server.today();
  await admin.patch(`/admin/users/${rep.id}`, { role: 'manager' });
  const claim = { id: randomUUID(), kind: 'other', date, amount: 60 };
  await send(rep.session.deviceKey, { expenses: [claim] });
  const all = await admin.get('/admin/unsent-work');
  const path = `/admin/unsent-work/${all.find(work => work.repId === rep.id).id}`;
  await decide(path, 'accepted');

  await restoreTo(server, file);
  assert.deepEqual(await linesOf(rep), []);
  assert.equal((await decide(path, 'accepted')).status, 200);
  assert.deepEqual(await linesOf(rep), [[date, 'other', 60]]);
});
