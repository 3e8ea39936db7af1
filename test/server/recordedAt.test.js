// How far a phone is believed about when its records were made.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { addDays } from '../../domain/dates/dates.js';
import { saleId } from '../../domain/records/ids.js';
import {
  addRep,
  callOn,
  closeOf,
  outletIn,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { startServer } from '../support/server.js';

const FIRST = '2027-03-10';
const day = days => addDays(FIRST, days);
const at = (days, time = '12:00') =>
  new Date(`${day(days)}T${time}:00+05:30`).toISOString();

const server = await startServer({ now: at(0) });
after(server.stop);
const { admin, products } = await setUpCompany(server);
const goTo = (...when) => server.clock.set(at(...when));
beforeEach(() => goTo(0));

const outcomes = async (client, lists) =>
  (await client.push(lists)).map(({ status, message }) => message ?? status);
const callOf = (rep, days, fields) =>
  callOn(rep, day(days), rep.outlets.doctor, {
    recordedAt: at(days, '12:30'),
    ...fields,
  });
const cleanPull = async client =>
  client.pull({ since: (await client.pull()).cursor });
const TOO_OLD = /Only today and yesterday/;
async function assertRefused(client, lists, message) {
  for (const outcome of await outcomes(client, lists))
    assert.match(outcome, message);
}

// The rep keeps their own territory, and on day 1 loses the successor's, which they held too.
async function transferredRep() {
  const [rep, successor] = [await addRep(server), await addRep(server)];
  const hold = (...holders) =>
    admin.patch(`/admin/users/${rep.id}`, {
      territoryIds: holders.map(holder => holder.territory.id),
    });
  await hold(rep, successor);
  const { cursor } = await rep.pull();
  goTo(1);
  await hold(rep);
  return { rep, successor, cursor };
}

function oldWork(rep, { outlets, areas }) {
  const recordedAt = at(0, '13:00');
  const sale = {
    kind: 'secondary',
    month: '2027-03',
    productId: products[0].id,
    fromOutletId: outlets.stockist.id,
    qty: 5,
  };
  return {
    outlets: [
      { id: outlets.doctor.id, rev: 2, name: 'Dr. Renamed', recordedAt },
      { id: outlets.exDoctor.id, rev: 2, retired: true, recordedAt },
      outletIn(areas.hq, { recordedAt }),
    ],
    calls: [callOn(rep, day(0), outlets.chemist, { recordedAt })],
    sales: [{ ...sale, id: saleId(rep.id, sale), recordedAt }],
  };
}
const NOT_THEIRS = /not in your territory|Only today and yesterday/;

test('a lost territory is out of reach of a new device, and of one that has synced since', async () => {
  const { rep, successor, cursor } = await transferredRep();
  await rep.pull({ since: cursor });
  goTo(60);
  for (const client of [rep, await server.signIn(rep.user.email)])
    await assertRefused(client, oldWork(rep, successor), NOT_THEIRS);
});

test('claiming unsent work at every pull does not keep it in reach', async () => {
  const { rep, successor, cursor } = await transferredRep();
  for (const days of [2, 4]) {
    goTo(days);
    await rep.pull({ since: cursor, unsent: true });
  }
  await assertRefused(rep, oldWork(rep, successor), NOT_THEIRS);
});

test('a phone that has been offline since delivers its work, but takes no outlet along and logs no later call', async () => {
  const { rep, successor } = await transferredRep();
  const { outDoctor } = successor.outlets;
  const recordedAt = at(0, '13:00');
  goTo(60);
  await successor.pushOk({
    calls: [callOn(successor, day(60), outDoctor, { notes: 'Private' })],
  });
  await rep.pushOk(oldWork(rep, successor));

  const move = { id: outDoctor.id, rev: 2, routeAreaId: rep.areas.hq.id };
  await assertRefused(
    rep,
    {
      outlets: [{ ...move, recordedAt }],
      calls: [callOn(rep, day(60), outDoctor, { recordedAt })],
    },
    /no longer in your territory|not in your territory/,
  );
  assert.doesNotMatch(JSON.stringify(await rep.pull()), /Private/);
});

test('an old call cannot be edited or deleted, nor anything else backdated, once the phone has caught up', async () => {
  const rep = await addRep(server);
  const [edited, deleted] = [callOf(rep, 0), callOf(rep, 0)];
  await rep.pushOk({ calls: [edited, deleted] });
  goTo(5);
  await cleanPull(rep);
  const { recordedAt } = edited;
  await assertRefused(
    rep,
    {
      calls: [
        { ...edited, rev: 2, notes: 'Improved' },
        { id: deleted.id, rev: 2, deleted: true, recordedAt },
      ],
    },
    TOO_OLD,
  );

  const outlet = outletIn(rep.areas.hq, { recordedAt });
  await rep.pushOk({
    outlets: [outlet],
    tourPlans: [planFor(rep, '2027-03', {}, { recordedAt })],
    dcrs: [closeOf(rep, day(0), { closedAt: recordedAt })],
  });
  const { outlets, tourPlans, dcrs } = (await rep.pull()).changes;
  assert.deepEqual(
    [
      outlets.find(({ id }) => id === outlet.id).listedFrom,
      tourPlans[0].editedAt.slice(0, 10),
      dcrs[0].closedAt.slice(0, 10),
    ],
    [day(5), day(5), day(5)],
  );
});

test('a refused call keeps its time while it waits, and lends it to no other', async () => {
  const rep = await addRep(server);
  const outlet = outletIn(rep.areas.hq);
  const waiting = callOf(rep, 0, { outletId: outlet.id });
  for (const days of [0, 3, 6]) {
    goTo(days, '13:00');
    await assertRefused(rep, { calls: [waiting] }, /has not reached/);
    await rep.pull({ unsent: true });
  }
  await assertRefused(rep, { calls: [callOf(rep, 0)] }, TOO_OLD);
  await rep.pushOk({
    calls: [{ ...waiting, rev: 2, outletId: rep.outlets.doctor.id }],
  });
});

test('a call or a claim that arrived before its date is not accepted by waiting', async () => {
  const rep = await addRep(server);
  const call = callOf(rep, 1);
  const claim = {
    id: randomUUID(),
    kind: 'other',
    date: day(1),
    amount: 40,
    recordedAt: call.recordedAt,
  };
  for (const days of [0, 1]) {
    goTo(days, '13:00');
    await assertRefused(
      rep,
      { calls: [call], expenses: [claim] },
      /had not come yet/,
    );
  }
  await rep.pushOk({
    calls: [{ ...call, rev: 2 }],
    expenses: [{ ...claim, rev: 2 }],
  });
});

test('syncs under a server clock that was 30 days ahead cost no call', async () => {
  const rep = await addRep(server);
  goTo(30);
  const newcomer = await server.signIn(rep.user.email);
  for (const time of ['12:00', '12:05']) {
    goTo(30, time);
    for (const client of [rep, newcomer]) await cleanPull(client);
  }
  goTo(3, '13:00');
  for (const client of [rep, newcomer]) {
    await client.pushOk({ calls: [callOf(rep, 0), callOf(rep, 3)] });
    await cleanPull(client);
    await assertRefused(client, { calls: [callOf(rep, 0)] }, TOO_OLD);
  }
  assert.deepEqual(
    await server.sql`select distinct last_sync_at::date::text as date from devices where rep_id = ${rep.id}`,
    [{ date: day(3) }],
  );
});
