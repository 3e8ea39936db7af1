import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  addRep,
  callOn,
  closeOf,
  openOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { products, today } = await setUpCompany(server);
const statuses = results => results.map(result => result.status);

test('a day goes from a push to priced calls and pay lines', async () => {
  const rep = await addRep(server);
  const orders = [{ productId: products[0].id, qty: 10, value: 999 }];
  await rep.pushOk({
    dcrs: [closeOf(rep, today)],
    calls: [callOn(rep, today, rep.outlets.exDoctor, { orders })],
  });

  const { changes, reset, resetReason } = await rep.pull();
  assert.deepEqual([reset, resetReason], [true, 'first']);
  assert.equal(changes.calls[0].orders[0].value, 50);
  assert.equal(changes.dcrs[0].state, 'closed');
  assert.deepEqual(
    Object.fromEntries(changes.expenses.map(line => [line.kind, line.amount])),
    { DA: 300, travel: 80 },
  );
});

test('repeating a push changes nothing', async () => {
  const rep = await addRep(server);
  const outlet = outletIn(rep.areas.hq);
  const lists = {
    outlets: [outlet],
    dcrs: [closeOf(rep, today)],
    calls: [callOn(rep, today, outlet)],
  };
  await rep.pushOk(lists);
  const { cursor } = await rep.pull();
  await rep.pushOk(lists);
  assert.deepEqual((await rep.pull({ since: cursor })).changes, {});
});

test('a lower revision never overwrites a higher, and an equal one with other content is a conflict', async () => {
  const rep = await addRep(server);
  const call = callOn(rep, today, rep.outlets.doctor, { notes: 'first' });
  await rep.pushOk({ calls: [call] });
  await rep.pushOk({ calls: [{ ...call, rev: 2, notes: 'second' }] });

  const results = await rep.push({
    calls: [call, { ...call, rev: 2, notes: 'other' }],
  });
  assert.deepEqual(statuses(results), ['ok', 'conflict']);
  assert.deepEqual(
    results.map(result => result.record.notes),
    ['second', 'second'],
  );
});

test('a bad record refuses only itself and the close that depends on it', async () => {
  const rep = await addRep(server);
  const outlet = outletIn(rep.areas.hq, { name: ' ' });
  const results = await rep.push({
    outlets: [outlet],
    dcrs: [closeOf(rep, today)],
    calls: [
      callOn(rep, today, outlet),
      callOn(rep, today, rep.outlets.doctor),
      null,
    ],
  });
  assert.deepEqual(statuses(results), [
    'error',
    'error',
    'error',
    'ok',
    'error',
  ]);
  assert.equal(results[0].message, 'Name is required');
  assert.equal((await rep.pull()).changes.dcrs[0].state, 'open');
});

test('a record cannot take the id of another rep’s, or name their outlet', async () => {
  const [rep, other] = [await addRep(server), await addRep(server)];
  const theirs = callOn(other, today, other.outlets.doctor);
  await other.pushOk({ calls: [theirs] });

  const results = await rep.push({
    outlets: [
      { id: other.outlets.doctor.id, rev: 1, name: 'Mine' },
      { id: other.outlets.chemist.id, rev: 2, name: 'Mine' },
    ],
    dcrs: [openOf(other, today)],
    calls: [
      callOn(rep, today, rep.outlets.doctor, { id: theirs.id }),
      callOn(rep, today, other.outlets.doctor),
      callOn(rep, today, rep.outlets.doctor),
    ],
  });
  assert.deepEqual(statuses(results), [
    'error',
    'error',
    'error',
    'error',
    'error',
    'ok',
  ]);
  assert.ok(results.every(result => !result.record));
});

test('a deletion that overtakes its call keeps the call from arriving later', async () => {
  const rep = await addRep(server);
  const call = callOn(rep, today, rep.outlets.doctor);
  await rep.pushOk({
    calls: [
      { ...call, rev: 2, deleted: true },
      { id: randomUUID(), deleted: true },
    ],
  });
  assert.equal((await rep.push({ calls: [call] }))[0].record.deleted, true);
  assert.equal((await rep.pull()).changes.calls, undefined);
});

test('an edit of an outlet changes only the fields sent, and a class counts from next month', async () => {
  const rep = await addRep(server);
  const { id } = rep.outlets.doctor;
  await server.sql`update outlets set name = 'Dr. Corrected' where id = ${id}`;
  await rep.pushOk({ outlets: [{ id, rev: 2, visitClass: 'C' }] });

  const listings =
    await server.sql`select name, visit_class, from_date from listings
    where outlet_id = ${id} order by from_at`;
  assert.deepEqual(listings, [
    { name: 'Dr. Anil Mehta', visitClass: 'A', fromDate: '-infinity' },
    { name: 'Dr. Corrected', visitClass: 'A', fromDate: today },
    { name: 'Dr. Corrected', visitClass: 'C', fromDate: '2027-04-01' },
  ]);
});

test('work recorded before a territory was lost is accepted, and later work is not', async () => {
  const rep = await addRep(server);
  const recordedAt = new Date(server.clock.now()).toISOString();
  const { cursor } = await rep.pull();
  server.clock.advance({ minutes: 1 });
  await server.admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });

  const outlet = outletIn(rep.areas.hq, { recordedAt });
  const results = await rep.push({
    outlets: [outlet],
    calls: [
      callOn(rep, today, outlet, { recordedAt }),
      callOn(rep, today, rep.outlets.doctor),
    ],
  });
  assert.deepEqual(statuses(results), ['ok', 'ok', 'error']);
  const { resetReason, changes } = await rep.pull({ since: cursor });
  assert.deepEqual(
    [resetReason, changes.outlets, changes.calls.length],
    ['scope', undefined, 1],
  );
});

test('a large pull comes in pages, each row once', async () => {
  const rep = await addRep(server);
  await server.sql`insert into outlets (type, name, route_area_id, territory_id) select 'chemist', 'Shop ' || n, ${rep.areas.hq.id}, ${rep.territory.id} from generate_series(1, 4200) n`;
  const pages = [await rep.pull()];
  while (pages.at(-1).more)
    pages.push(await rep.pull({ since: pages.at(-1).cursor }));

  assert.deepEqual(
    pages.map(page => page.reset),
    [true, false, false],
  );
  const ids = pages.flatMap(page =>
    page.changes.outlets.map(outlet => outlet.id),
  );
  assert.deepEqual([ids.length, new Set(ids).size], [4205, 4205]);
  assert.deepEqual(
    (await rep.pull({ since: pages.at(-1).cursor })).changes,
    {},
  );
});

test('since may be a plain time, and anything else is refused', async () => {
  const rep = await addRep(server);
  server.clock.advance({ minutes: 1 });
  const since = new Date(server.clock.now()).toISOString();
  await rep.pushOk({ outlets: [outletIn(rep.areas.hq)] });
  assert.equal((await rep.pull({ since })).changes.outlets.length, 1);
  assert.equal(
    (await rep.request('GET', '/sync/pull?since=yesterday')).status,
    400,
  );
});
