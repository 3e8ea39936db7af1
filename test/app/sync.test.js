import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  resendRecord,
  saveDraft,
  saveRecord,
  saveRecords,
  withdrawRecord,
} from '../../src/Controller/RecordController.js';
import { signOut } from '../../src/Controller/SessionController.js';
import {
  addRep,
  callOn,
  closeOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { today } = await setUpCompany(server);

async function newRep() {
  const rep = await addRep(server);
  const call = (outlet, fields) =>
    callOn(rep, today, outlet, { date: today, ...fields });
  return { rep, call, phone: await phoneOf(server, rep) };
}

test('unsent work and drafts outlive a restart, and sync clears the work', async () => {
  const { rep, call, phone } = await newRep();
  const outlet = outletIn(rep.areas.ex);
  await phone.dispatch(
    saveRecords([
      ['outlets', outlet],
      ['calls', call(outlet)],
      ['dcrs', closeOf(rep, today)],
    ]),
  );
  await phone.dispatch(saveDraft('note:1', { text: 'half' }));
  await phone.restart();
  assert.equal(phone.find('outlets', outlet.id).syncState, 'pending');

  await phone.sync();
  await phone.restart();
  assert.deepEqual(phone.outbox(), []);
  assert.equal(phone.find('outlets', outlet.id).syncState, 'synced');
  assert.deepEqual(
    phone
      .list('expenses')
      .map(line => line.amount)
      .sort(),
    [300, 80],
  );
  assert.deepEqual(phone.state().records.drafts, {
    'note:1': { text: 'half' },
  });
});

test('a refused close leaves the day open until the rep closes it again', async () => {
  const { rep, call, phone } = await newRep();
  const bad = call(outletIn(rep.areas.hq));
  const close = closeOf(rep, today);
  await phone.dispatch(
    saveRecords([
      ['calls', bad],
      ['calls', call(rep.outlets.doctor)],
      ['dcrs', close],
    ]),
  );
  await phone.sync();
  assert.equal(phone.find('calls', bad.id).syncState, 'error');
  assert.equal(phone.find('dcrs', close.id).state, 'open');

  await phone.dispatch(withdrawRecord('calls', bad.id));
  await phone.sync();
  assert.equal(phone.find('dcrs', close.id).state, 'open');
  await phone.dispatch(saveRecord('dcrs', close));
  await phone.sync();
  assert.deepEqual(
    [phone.find('dcrs', close.id).state, phone.outbox()],
    ['closed', []],
  );
});

test('in a conflict the server’s copy shows, and the rep’s can be sent again', async () => {
  const { rep, phone } = await newRep();
  const { id } = rep.outlets.doctor;
  await rep.pushOk({
    outlets: [{ id, rev: 2, phone: '111', notes: 'theirs' }],
  });
  await phone.dispatch(saveRecord('outlets', { id, phone: '222' }));
  await phone.sync();
  assert.deepEqual(
    [phone.find('outlets', id).phone, phone.outbox()[0].status],
    ['111', 'conflict'],
  );

  await phone.dispatch(resendRecord('outlets', id));
  await phone.sync();
  assert.deepEqual(
    [phone.find('outlets', id).phone, phone.find('outlets', id).notes],
    ['222', 'theirs'],
  );
});

test('the last user signs in offline with the right password only, and then syncs', async () => {
  const { rep, call, phone } = await newRep();
  await phone.dispatch(saveRecord('calls', call(rep.outlets.doctor)));
  await phone.dispatch(signOut());
  server.fail('/auth/login', 503, 3);
  await assert.rejects(
    phone.signIn(rep.user.email, 'wrong'),
    /Incorrect e-mail or password/,
  );
  await assert.rejects(phone.signIn('other@example.com'), /only the last user/);
  await phone.signIn(rep.user.email);

  assert.equal(phone.outbox().length, 1);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
});

test('an ended session keeps unsent work and asks for a sign-in', async () => {
  const { rep, call, phone } = await newRep();
  await phone.dispatch(saveRecord('calls', call(rep.outlets.doctor)));
  await server.sql`delete from tokens where user_id = ${rep.id}`;
  assert.equal(await phone.trySync(), false);
  assert.deepEqual(
    [phone.state().session.expired, phone.outbox().length],
    [true, 1],
  );

  await phone.signIn(rep.user.email);
  await phone.sync();
  assert.deepEqual(
    [phone.state().session.expired, phone.outbox()],
    [false, []],
  );
});
