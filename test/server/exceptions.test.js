import assert from 'node:assert/strict';
import { test } from 'node:test';
import _ from 'lodash';
import { addUser, callOn, closeOf, outletIn } from '../support/company.js';
import { at, march, startCompany, TODAY } from '../support/days.js';
import { runAs } from '../support/reports/run.js';

const { server, admin, manager, newRep, goTo } = await startCompany();
const LIMITS = '/admin/exception-limits';
const MARCH = { from: march(1), to: march(31) };

async function flagsOf(rep, filters, reader = manager) {
  const { rows } = await runAs(reader, 'exceptions', {
    ...MARCH,
    repId: rep.id,
    ...filters,
  });
  return rows.map(({ date, kind, detail }) => [date, kind, detail]).sort();
}

async function repWithOutlets(count, type = 'doctor') {
  const rep = await newRep();
  goTo(march(8), '09:01');
  const list = _.times(count, n =>
    outletIn(rep.areas.ex, { type, name: `Outlet ${n}` }),
  );
  await rep.pushOk({ outlets: list });
  goTo(TODAY, '21:00');
  return Object.assign(rep, { list });
}

// Entered on the spot.
const callAt = (rep, date, outlet, time, fields) =>
  callOn(rep, date, outlet, {
    at: time,
    recordedAt: at(date, time),
    ...fields,
  });
const round = (rep, date, times, fields) =>
  times.map((time, n) => callAt(rep, date, rep.list[n], time, fields));
const HOURLY = ['10:00', '11:00', '12:00', '13:00', '14:00'];

test('nine calls typed in 19 seconds, with 400 km, are flagged until the limits say otherwise', async () => {
  const rep = await repWithOutlets(9);
  const times = ['09:40', '09:50', '10:30', '11:30', ...HOURLY.slice(0, 4)];
  const calls = round(rep, TODAY, [...times, '13:55']).map((call, n) => ({
    ...call,
    recordedAt: new Date(Date.parse(at(TODAY, '20:15')) + 2375 * n),
  }));
  await rep.pushOk({ calls });
  // Editing them later, one by one, hides nothing.
  await rep.pushOk({
    calls: calls.map((call, n) => ({
      ...call,
      rev: 2,
      recordedAt: at(TODAY, `20:${20 + 4 * n}`),
    })),
    dcrs: [closeOf(rep, TODAY, { km: 400 })],
  });
  const batch = [
    TODAY,
    'batchEntry',
    '9 calls timed 09:40 to 13:55 were entered in 19 seconds, at 20:15',
  ];
  assert.deepEqual(await flagsOf(rep), [
    batch,
    [TODAY, 'excessKm', '400 km claimed, against 40 suggested'],
  ]);
  assert.deepEqual(await flagsOf(rep, { kind: 'batchEntry' }), [batch]);
  const { attention } = await manager.get('/admin/overview/today');
  assert.equal(attention.exceptions, 2);
  const stranger = await addUser(server, { role: 'manager' });
  assert.deepEqual(await flagsOf(rep, {}, stranger), []);

  const usual = await admin.get(LIMITS);
  await admin.patch(LIMITS, { batchCalls: 9, excessKm: 361 });
  assert.deepEqual(await flagsOf(rep), [batch]);
  await admin.patch(LIMITS, { off: ['batchEntry'] });
  assert.deepEqual(await flagsOf(rep), []);
  assert.deepEqual(await admin.patch(LIMITS, usual), usual);
});

test('only an admin sets limits, and only sound ones; phones never get them', async () => {
  const rep = await newRep();
  const refused = await admin.request('PATCH', LIMITS, { batchCalls: 1 });
  assert.equal(
    refused.body.message,
    'Calls entered later must be between 2 and 100',
  );
  assert.equal((await manager.request('PATCH', LIMITS, {})).status, 403);
  assert.equal((await rep.request('GET', LIMITS)).status, 403);
  assert.doesNotMatch(JSON.stringify(await rep.pull()), /batchCalls/);
});

test('a day entered offline as it went, and edited in the evening, is not flagged', async () => {
  const rep = await repWithOutlets(5);
  const calls = round(rep, TODAY, HOURLY);
  await rep.pushOk({ calls });
  for (const rev of [2, 3])
    await rep.pushOk({
      calls: calls.map(call => ({ ...call, rev, recordedAt: null })),
    });
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY, { km: 64 })] });
  assert.deepEqual(await flagsOf(rep), []);
});

test('calls close together count only when met and not deleted', async () => {
  const rep = await repWithOutlets(4);
  const times = ['10:00', '10:01', '10:03', '10:04'];
  const calls = round(rep, TODAY, times);
  const away = { outcome: 'notMet', reason: 'Away' };
  await rep.pushOk({ calls: [...round(rep, march(9), times, away), ...calls] });
  assert.deepEqual(await flagsOf(rep), [
    [
      TODAY,
      'closeCalls',
      '3 calls came less than 3 minutes after the one before, from 10:01',
    ],
  ]);
  await rep.pushOk({ calls: [{ id: calls[3].id, rev: 2, deleted: true }] });
  assert.deepEqual(await flagsOf(rep), []);
});

test('a manager in two places is flagged for both reps, also after one of them moves', async () => {
  const other = await addUser(server, { role: 'manager' });
  const first = await newRep({ name: 'Farah' });
  const second = await newRep({ name: 'Sunil' });
  const outsider = await newRep({ managerId: other.id });
  for (const [rep, time] of [
    [first, '10:00'],
    [second, '10:20'],
    [outsider, '10:05'],
  ]) {
    const joint = { jointWithManager: true };
    await rep.pushOk({
      calls: [callAt(rep, TODAY, rep.outlets.doctor, time, joint)],
    });
  }
  goTo(march(11));
  await admin.patch(`/admin/users/${second.id}`, { managerId: other.id });
  assert.deepEqual(await flagsOf(first, {}, admin), [
    [
      TODAY,
      'managerClash',
      'Joint call on Dr. Anil Mehta at 10:00, and Sunil has one in another area at 10:20',
    ],
  ]);
  assert.equal((await flagsOf(second, {}, admin)).length, 1);
  assert.deepEqual(await flagsOf(outsider, {}, admin), []);
  // The new manager may not see Farah's calls.
  assert.deepEqual(await flagsOf(second, {}, other), []);
});

test('repeats look back beyond the period’s first day', async () => {
  const rep = await repWithOutlets(4, 'chemist');
  rep.list.push(rep.outlets.doctor);
  await rep.pushOk({ calls: round(rep, march(9), HOURLY) });
  rep.list.reverse();
  await rep.pushOk({ calls: round(rep, TODAY, HOURLY) });
  const flags = [
    [TODAY, 'consecutiveDays', 'Met 2 days in a row: Dr. Anil Mehta'],
    [TODAY, 'identicalDay', 'The same 5 outlets as on 9 Mar'],
  ];
  assert.deepEqual(await flagsOf(rep), flags);
  assert.deepEqual(await flagsOf(rep, { from: TODAY }), flags);
  assert.deepEqual(await flagsOf(rep, { from: march(11) }), []);
});

test('a rep’s own downgrades and retirements are flagged, but not an admin’s, an upgrade or one undone', async () => {
  const rep = await repWithOutlets(1);
  const { doctor, exDoctor, outDoctor, chemist, stockist } = rep.outlets;
  let rev = 1;
  const edit = ({ id }, fields) =>
    rep.pushOk({ outlets: [{ id, rev: ++rev, ...fields }] });
  const retired = { retired: true, retiredReason: 'Closed down' };

  const added = outletIn(rep.areas.hq, { visitClass: 'A' });
  await rep.pushOk({ outlets: [added] });
  await edit(added, { visitClass: 'B' });
  await edit(doctor, { visitClass: 'B' });
  await edit(doctor, { visitClass: 'C' });
  await edit(exDoctor, { visitClass: 'C' });
  await edit(exDoctor, { visitClass: 'B' });
  await edit(outDoctor, { visitClass: 'A' });
  await edit(rep.list[0], { visitsPerMonth: 0 });
  await edit(chemist, retired);
  await edit(stockist, retired);
  await edit(stockist, { retired: false });
  await admin.patch(`/admin/outlets/${exDoctor.id}`, {
    visitClass: 'C',
    ...retired,
  });
  const flags = [
    [
      TODAY,
      'downgrade',
      'Dr. Anil Mehta (class A to C), Outlet 0 (1 to 0 visits a month)',
    ],
    [TODAY, 'retirement', 'City Chemist (Closed down)'],
  ];
  assert.deepEqual(await flagsOf(rep), flags);

  goTo('2027-04-02');
  await edit(doctor, { visitClass: 'A', name: 'Dr. A. Mehta' });
  await edit(chemist, { retired: false });
  assert.deepEqual(await flagsOf(rep, { to: '2027-04-02' }), flags);
});
