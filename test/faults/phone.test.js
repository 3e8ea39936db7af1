// Faults of the line, the storage and the input, one by one, on the app's real controllers.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { statementId } from '../../domain/records/ids.js';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import { saveRecord } from '../../src/Controller/RecordController.js';
import { signOut } from '../../src/Controller/SessionController.js';
import {
  addRep,
  callOn,
  closeOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { phoneOf, startPhone } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { deliverDelayed, faultyLine } from './simulation/network.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { products, today } = await setUpCompany(server);

async function newRep() {
  const rep = await addRep(server);
  const delayed = [];
  const line = faultyLine(delayed);
  const phone = await phoneOf(server, rep, { adapter: line.adapter });
  return {
    rep,
    phone,
    line,
    delayed,
    logCall: fields =>
      phone.dispatch(saveCall({ outletId: rep.outlets.doctor.id, ...fields })),
    storedCalls: () =>
      server.sql`select * from calls where rep_id = ${rep.id} and not deleted`,
  };
}
const failing = kind => operation => {
  if (operation === kind) throw new Error('Disk trouble');
};

test('an edit during a push stays pending', async () => {
  const { phone, line, logCall, storedCalls } = await newRep();
  const id = await logCall({ notes: 'first' });
  line.beforeReply = () => logCall({ id, notes: 'second' });
  await phone.sync();
  const { notes, syncState } = phone.find('calls', id);
  assert.deepEqual(
    [notes, syncState, (await storedCalls())[0].notes],
    ['second', 'pending', 'first'],
  );
  await phone.sync();
  assert.deepEqual(
    [(await storedCalls())[0].notes, phone.outbox()],
    ['second', []],
  );
});

for (const [fault, message] of [
  ['timeout', /took too long/],
  ['portal', /other than the company’s server/],
  [200, /other than the company’s server/],
  ['lostReply', /could not be reached/],
  [409, /409/],
  [503, /503/],
]) {
  test(`a push that meets ${fault} is no success, and goes once next time`, async () => {
    const { phone, logCall, storedCalls } = await newRep();
    const id = await logCall();
    phone.device.deadlineMs = fault === 'timeout' ? 300 : undefined;
    server.fail('/sync/push', fault);
    assert.equal(await phone.trySync(), false);
    assert.match(phone.state().sync.error, message);
    assert.deepEqual(
      [phone.find('calls', id).syncState, phone.state().session.expired],
      ['pending', false],
    );

    phone.device.deadlineMs = undefined;
    await phone.sync();
    assert.deepEqual([(await storedCalls()).length, phone.outbox()], [1, []]);
  });
}

test('a portal’s page in place of a pull or a refresh wipes nothing and signs nobody out', async () => {
  const { phone } = await newRep();
  for (const path of ['/sync/pull', '/auth/refresh']) {
    await phone.restart();
    server.fail(path, 'portal');
    assert.equal(await phone.trySync(), false);
    assert.deepEqual(
      [phone.list('outlets').length, phone.state().session.expired],
      [5, false],
    );
  }
});

test('NUL, a lone surrogate or a huge number refuses only its own record', async () => {
  const { rep, phone, logCall } = await newRep();
  const line = qty => [{ productId: products[0].id, qty }];
  const call = fields => [
    'calls',
    callOn(rep, today, rep.outlets.doctor, { date: today, ...fields }),
  ];
  const bad = [
    call({ notes: 'a\0b' }),
    call({ nextObjective: 'half \ud83d' }),
    call({ orders: line(1e308) }),
    call({ samples: line(2 ** 31) }),
    call({ time: '9999-12-31T23:59:59-23:59' }),
    call({ time: '0000-01-01T00:00:00Z' }),
    ['outlets', outletIn(rep.areas.hq, { name: '\udc00' })],
    ['outlets', outletIn(rep.areas.hq, { id: 'id\0' })],
    [
      'expenses',
      { id: randomUUID(), date: today, kind: 'other', amount: 1e21 },
    ],
  ];
  for (const record of bad) await phone.dispatch(saveRecord(...record));
  const good = await logCall({
    notes: 'Whole pairs stay: 💊',
    orders: line(100_000),
  });
  await phone.sync();
  assert.deepEqual(
    phone.outbox().map(entry => entry.status),
    bad.map(() => 'error'),
  );
  assert.equal(phone.find('calls', good).notes, 'Whole pairs stay: 💊');
});

test('a deleted call does not come back, from a late request or from another phone', async () => {
  const { rep, phone, line, delayed, logCall, storedCalls } = await newRep();
  const second = await phoneOf(server, rep);
  const seen = await logCall();
  await phone.sync();
  await second.sync();
  const overtaken = await logCall();
  line.faults = ['delay'];
  await phone.trySync();
  for (const id of [seen, overtaken]) await phone.dispatch(deleteCall(id));
  await phone.sync();

  await deliverDelayed(delayed);
  await second.dispatch(
    saveCall({ id: seen, outletId: rep.outlets.doctor.id, notes: 'stale' }),
  );
  for (const each of [second, phone]) {
    await each.sync();
    await each.restart();
    assert.deepEqual(each.list('calls'), []);
  }
  assert.deepEqual(await storedCalls(), []);
});

test('nor does one whose deletion found nothing to delete', async () => {
  const { rep, phone, line, delayed, logCall, storedCalls } = await newRep();
  const id = await logCall();
  line.faults = ['delay'];
  await phone.trySync();
  await phone.dispatch(deleteCall(id));
  const other = callOn(rep, today, rep.outlets.chemist);
  await rep.pushOk({ calls: [other], dcrs: [closeOf(rep, today)] });
  await phone.sync();

  await server.admin.post('/admin/dcr-unlocks', {
    repId: rep.id,
    date: today,
    reason: 'To fix it',
  });
  await deliverDelayed(delayed);
  await phone.sync();
  assert.equal(phone.find('calls', id), undefined);
  await phone.sync();
  assert.deepEqual(
    (await storedCalls()).map(call => call.id),
    [other.id],
  );
});

test('a statement waits behind a refusal in an earlier batch', async () => {
  const { rep, phone, logCall } = await newRep();
  await phone.dispatch(
    saveRecord(
      'calls',
      callOn(rep, today, outletIn(rep.areas.hq), { date: today }),
    ),
  );
  const month = today.slice(0, 7);
  const id = statementId(rep.id, month);
  // Enough of one day to fill a batch.
  for (let count = 0; count < 45; count++)
    await logCall({ notes: 'n'.repeat(2_000) });
  await phone.dispatch(
    saveRecord('statements', { id, month, state: 'submitted' }),
  );
  await phone.sync();
  assert.match(
    phone.find('statements', id).syncMessage,
    /of this month was refused/,
  );
  assert.deepEqual(
    await server.sql`select from statements where id = ${id}`,
    [],
  );
});

test('a full storage is reported, shows nothing as saved and loses nothing', async () => {
  const { phone, logCall, storedCalls } = await newRep();
  const id = await logCall();
  phone.disk.before = failing('write');
  await assert.rejects(logCall(), /could not be saved on the device/);
  assert.equal(await phone.trySync(), false);
  assert.match(phone.state().sync.error, /could not be saved on the device/);
  await phone.restart();
  assert.deepEqual(
    phone.list('calls').map(call => [call.id, call.syncState]),
    [[id, 'pending']],
  );

  phone.disk.before = () => {};
  await phone.sync();
  assert.deepEqual([(await storedCalls()).length, phone.outbox()], [1, []]);
});

test('storage that is unreadable, damaged or from a newer app is reported and left untouched', async () => {
  const { phone, logCall } = await newRep();
  const id = await logCall();
  const { disk } = phone;
  const [vault, records] = disk.stores.values();
  const newer = text => JSON.stringify({ ...JSON.parse(text), format: 2 });
  async function assertBlocked(message) {
    const before = structuredClone(disk.stores);
    await phone.restart();
    assert.equal(phone.state().session.status, 'blocked');
    assert.match(phone.state().session.problem, message);
    assert.equal(await phone.trySync(), false);
    assert.deepEqual(disk.stores, before);
  }

  for (const [store, key, spoil, message] of [
    [
      records,
      `unsent:calls:${id}`,
      text => text.slice(0, 40),
      /could not be read/,
    ],
    [records, `unsent:calls:${id}`, () => null, /Nothing came back/],
    [records, 'progress', newer, /newer version/],
    [vault, 'session', newer, /newer version/],
  ]) {
    const text = store.get(key);
    store.set(key, spoil(text));
    await assertBlocked(message);
    store.set(key, text);
  }
  disk.before = failing('read');
  await assertBlocked(/Disk trouble/);
  disk.before = () => {};
  await phone.restart();
  assert.equal(phone.find('calls', id).syncState, 'pending');
});

test('two users share a phone, even when one leaves in the middle of a sync', async () => {
  const { rep, phone, line, logCall, storedCalls } = await newRep();
  const other = await addRep(server);
  await logCall();
  line.beforeReply = async () => {
    await logCall();
    await phone.dispatch(signOut());
    await phone.signIn(other.user.email);
  };
  await phone.trySync();
  await phone.sync();
  assert.deepEqual([phone.list('calls'), phone.outbox()], [[], []]);
  assert.deepEqual(
    [...new Set(phone.list('outlets').map(outlet => outlet.territoryId))],
    [other.territory.id],
  );
  assert.equal((await storedCalls()).length, 1);

  await phone.dispatch(signOut());
  await phone.signIn(rep.user.email);
  await phone.sync();
  assert.deepEqual([(await storedCalls()).length, phone.outbox()], [2, []]);
});

test('a second tab is turned away without writing, and takes over once the first is closed', async () => {
  const { phone, logCall } = await newRep();
  const id = await logCall();
  let firstIsOpen = true;
  const before = structuredClone(phone.disk.stores);
  const tab = await startPhone(server, {
    disk: phone.disk,
    claimStorage: async () => !firstIsOpen,
  });
  assert.match(tab.state().session.problem, /another tab/);
  assert.deepEqual(phone.disk.stores, before);
  firstIsOpen = false;
  await tab.restart();
  assert.equal(tab.find('calls', id).syncState, 'pending');
});

test('30 days without signal clear in batches of whole days, and every day is paid', async () => {
  const { rep, phone, line, logCall, storedCalls } = await newRep();
  for (let day = 0; day < 30; day++) {
    for (let call = 0; call < 12; call++)
      await logCall({ orders: [{ productId: products[0].id, qty: 2 }] });
    await phone.dispatch(closeDay(await server.today(), { km: 10 }));
    server.clock.advance({ days: 1 });
  }
  // The expired token, its renewal and one batch get through.
  line.faults = [null, null, null, 'dropReply'];
  assert.equal(await phone.trySync(), false);
  const left = phone.outbox().length;
  assert.ok(
    left > 0 && left < 30 * 13 && left % 13 === 0,
    `${left} records are left`,
  );

  await phone.sync();
  assert.deepEqual([(await storedCalls()).length, phone.outbox()], [360, []]);
  assert.deepEqual(
    await server.sql`select count(*), sum(amount) from expenses where rep_id = ${rep.id}`,
    [{ count: 60, sum: 30 * (200 + 15) }],
  );
});
