// One rep edits the same record on two phones.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { deleteCall, saveCall } from '../../src/Controller/CallController.js';
import { saveExpense } from '../../src/Controller/ExpenseController.js';
import { changeOutlet } from '../../src/Controller/OutletController.js';
import { planDay } from '../../src/Controller/PlanController.js';
import {
  resendRecord,
  withdrawRecord,
} from '../../src/Controller/RecordController.js';
import { saveSales } from '../../src/Controller/SalesController.js';
import { deliverDelayed, faultyLine } from '../faults/simulation/network.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { addRep, callOn, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { today, products } = await setUpCompany(server);

const statuses = phone => phone.outbox().map(entry => entry.status);
const syncAll = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

// Both phones hold one call, which `write` gives new notes.
async function twoPhones() {
  const rep = await addRep(server);
  const delayed = [];
  const line = faultyLine(delayed);
  const first = await phoneOf(server, rep, { adapter: line.adapter });
  const second = await phoneOf(server, rep);
  const id = randomUUID();
  const write = (phone, notes, more) =>
    phone.dispatch(
      saveCall({ id, outletId: rep.outlets.doctor.id, notes, ...more }),
    );
  await write(first, 'original');
  await syncAll(first, second);
  const stored = async () =>
    (await server.sql`select notes from calls where id = ${id}`)[0].notes;
  return { rep, first, second, line, delayed, id, write, stored };
}

test('the higher revision does not win: the rep is asked, for every kind of record', async () => {
  const { rep, first, second, id, write } = await twoPhones();
  const { doctor, stockist } = rep.outlets;
  const claim = { id: randomUUID() };
  const sheet = { kind: 'secondary', month: '2027-03' };
  async function editAll(phone, number) {
    await write(phone, `Note ${number}`);
    for (const action of [
      changeOutlet(doctor.id, { notes: `Note ${number}` }),
      saveExpense(claim, { date: today, amount: number }),
      planDay('2027-04', {
        date: `2027-04-0${number}`,
        workType: 'meeting',
        routeAreaIds: [],
      }),
      saveSales(
        { ...sheet, fromOutletId: stockist.id },
        { [products[0].id]: { qty: `${number}` } },
      ),
    ])
      await phone.dispatch(action);
  }
  await editAll(first, 1);
  await syncAll(first, second);

  await editAll(first, 2);
  await editAll(second, 3);
  await editAll(second, 4);
  await syncAll(first, second);
  assert.deepEqual(statuses(second), Array(5).fill('conflict'));
  assert.equal(second.find('calls', id).notes, 'Note 2');

  await second.dispatch(withdrawRecord('expenses', claim.id));
  for (const entry of second.outbox())
    await second.dispatch(resendRecord(entry.entity, entry.id));
  await syncAll(second, first);
  assert.deepEqual(
    [
      statuses(second),
      first.find('calls', id).notes,
      first.list('sales')[0].qty,
      first.find('expenses', claim.id).amount,
    ],
    [[], 'Note 4', 4, 2],
  );
});

test('an edit does not undo a deletion unasked, and two deletions agree', async () => {
  const { first, second, id, write } = await twoPhones();
  await first.dispatch(deleteCall(id));
  await write(second, 'one');
  await write(second, 'two');
  await syncAll(first, second);
  assert.deepEqual(
    [statuses(second), second.list('calls')],
    [['conflict'], []],
  );

  await second.dispatch(resendRecord('calls', id));
  await syncAll(second, first);
  await write(second, 'three');
  for (const phone of [first, second]) await phone.dispatch(deleteCall(id));
  await syncAll(first, second);
  assert.deepEqual([statuses(first), statuses(second)], [[], []]);
});

test('a form that was opened before the other phone’s edit arrived conflicts too', async () => {
  const { first, second, id, write, stored } = await twoPhones();
  const baseRev = second.find('calls', id).rev;
  await write(first, 'theirs');
  await syncAll(first, second);
  await write(second, 'stale', { baseRev });
  await second.sync();
  assert.deepEqual(
    [statuses(second), await stored()],
    [['conflict'], 'theirs'],
  );
});

test('lost replies, repeats, delays and edits during a sync are no conflict', async () => {
  const { first, line, delayed, write, stored } = await twoPhones();
  for (const fault of ['dropReply', 'delay', 'dropReply', 'repeat']) {
    await write(first, fault);
    line.faults = [fault];
    line.beforeReply = () => write(first, 'meanwhile');
    await first.trySync();
    await first.restart();
  }
  await write(first, 'last');
  await first.sync();
  await deliverDelayed(delayed);
  assert.deepEqual([statuses(first), await stored()], [[], 'last']);
});

test('nor is an edit after withdrawing one that had arrived unanswered', async () => {
  const { first, line, id, write, stored } = await twoPhones();
  await write(first, 'withdrawn');
  line.faults = ['dropReply'];
  await first.trySync();
  await first.dispatch(withdrawRecord('calls', id));
  await write(first, 'last');
  await first.sync();
  assert.deepEqual([statuses(first), await stored()], [[], 'last']);
});

test('a lost reply does not hide the other phone’s edit that followed it', async () => {
  const { first, second, line, write, stored } = await twoPhones();
  await write(first, 'unanswered');
  line.faults = ['dropReply'];
  await first.trySync();
  await second.sync();
  await write(second, 'theirs');
  await second.sync();
  for (const notes of ['one', 'two']) await write(first, notes);
  await first.sync();
  assert.deepEqual([statuses(first), await stored()], [['conflict'], 'theirs']);
});

test('without baseRev the higher revision wins, as it always has', async () => {
  const { rep, id, stored } = await twoPhones();
  const call = callOn(rep, today, rep.outlets.doctor, { id });
  await rep.pushOk({ calls: [{ ...call, rev: 5, notes: 'old app' }] });
  assert.equal(await stored(), 'old app');
});

// The first phone's edits are lost with the restore, and the second phone syncs first.
for (const [lost, since, heard, expected] of [
  [['one', 'two'], ['since'], false, ['conflict']],
  [['one'], ['more', 'since'], false, ['conflict']],
  [['one'], ['more', 'since'], true, []],
]) {
  test(`after a restore, ${lost.length} lost and ${since.length} later edits ${heard ? 'that went on from them agree' : 'made apart conflict'}`, async () => {
    const { rep, first, second, write, stored } = await twoPhones();
    const file = await backupOf(server);
    for (const notes of lost) await write(first, notes);
    await first.sync();
    if (heard) await second.sync();
    await restoreTo(server, file);
    for (const phone of [first, second]) await phone.signIn(rep.user.email);
    for (const notes of since) await write(second, notes);
    await syncAll(second, first);
    assert.deepEqual([statuses(first), await stored()], [expected, 'since']);
  });
}
