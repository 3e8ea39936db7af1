// What a phone does once the server no longer takes its user.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { saveCall } from '../../src/Controller/CallController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import { saveExpense } from '../../src/Controller/ExpenseController.js';
import { saveDraft } from '../../src/Controller/RecordController.js';
import {
  changePassword,
  signOut,
} from '../../src/Controller/SessionController.js';
import { followSessionStatus } from '../../src/Controller/SessionStatusController.js';
import { NO_RECORDS } from '../../src/Redux/recordsSlice.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { phoneOf, startPhone } from '../support/phone.js';
import { PASSWORD, startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = await setUpCompany(server);
const NEW_PASSWORD = 'a new password';

const change = (user, fields) => admin.patch(`/admin/users/${user.id}`, fields);
const reconnect = phone => phone.dispatch(followSessionStatus());
const sessionOf = phone => {
  const { status, revoked } = phone.state().session;
  return [status, revoked];
};
const storedKeys = ({ disk }, rep, prefix) =>
  [...disk.stores]
    .filter(([name]) => name.includes(rep.id))
    .flatMap(([, values]) => [...values])
    .filter(([key, value]) => key.startsWith(prefix) && value)
    .map(([key]) => key);
const handedOver = async rep =>
  (await admin.get('/admin/unsent-work')).filter(work => work.repId === rep.id);
const decide = async (rep, decision) =>
  admin.post(`/admin/unsent-work/${(await handedOver(rep))[0].id}`, {
    decision,
  });
const payOf = async rep =>
  (
    await server.sql`select coalesce(sum(amount), 0) as pay from expenses where rep_id = ${rep.id} and not deleted`
  )[0].pay;

function signInOffline(phone, { user }, password) {
  server.fail('/auth/login', 503);
  return phone.signIn(user.email, password);
}

// One closed EX day of 40 km and a claim of 45: three records, which pay 425.
async function workDay(phone, rep) {
  const date = await server.today();
  await phone.dispatch(saveCall({ outletId: rep.outlets.exDoctor.id }));
  await phone.dispatch(saveExpense({ id: randomUUID() }, { date, amount: 45 }));
  await phone.dispatch(closeDay(date, { km: 40 }));
}

async function repWithUnsentDay(options) {
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep, options);
  await workDay(phone, rep);
  return { rep, phone };
}

// As version 1 left it, with no key.
async function forgetKey(phone) {
  const vault = phone.disk.stores.get('session');
  const { deviceKey, signInId, formerReps, ...old } = JSON.parse(
    vault.get('session'),
  );
  vault.set('session', JSON.stringify(old));
  await phone.restart();
}

test('a deactivated rep’s phone says why, erases what it synced, and hands over the rest once', async () => {
  const emptied = [];
  const { rep, phone } = await repWithUnsentDay({
    files: { removeAssetsExcept: async (...given) => emptied.push(given) },
  });
  await phone.dispatch(saveDraft('note', { text: 'Half typed' }));
  await change(rep, { active: false });
  server.clock.advance({ days: 5 });
  assert.equal(await phone.trySync(), false);

  for (const again of [phone.restart, () => reconnect(phone)]) {
    assert.deepEqual(sessionOf(phone), ['signedOut', 'deactivated']);
    assert.deepEqual(phone.state().session.unsent, {
      count: 3,
      handedOver: true,
    });
    assert.deepEqual(phone.state().records, NO_RECORDS);
    assert.deepEqual(storedKeys(phone, rep, 'rows'), []);
    assert.equal(storedKeys(phone, rep, 'unsent').length, 3);
    await again();
  }
  assert.deepEqual(
    emptied.map(([, kept]) => kept),
    [[]],
  );
  await assert.rejects(signInOffline(phone, rep), /needs a connection/);
  await assert.rejects(phone.signIn(rep.user.email), /has been deactivated/);
  assert.deepEqual([(await handedOver(rep)).length, await payOf(rep)], [1, 0]);

  await decide(rep, 'accepted');
  assert.equal(await payOf(rep), 425);
  await reconnect(phone);
  assert.deepEqual(storedKeys(phone, rep, 'unsent'), []);
  assert.deepEqual(storedKeys(phone, rep, 'draft'), ['draft:note']);
});

test('a hand-over that fails, or whose reply is lost, is made again', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await change(rep, { active: false });
  server.fail('/auth/unsent-work', 'portal');
  await phone.trySync();
  assert.deepEqual(phone.state().session.unsent, { count: 3 });
  assert.deepEqual(storedKeys(phone, rep, 'rows'), []);

  server.fail('/auth/unsent-work', 'lostReply');
  await reconnect(phone);
  await decide(rep, 'accepted');
  await phone.restart();
  await reconnect(phone);
  assert.deepEqual(
    [
      (await handedOver(rep)).length,
      await payOf(rep),
      storedKeys(phone, rep, 'unsent'),
    ],
    [1, 425, []],
  );
});

test('a phone hears of it however its session stood', async () => {
  const tryPassword = (phone, rep) =>
    assert.rejects(phone.signIn(rep.user.email), /has been deactivated/);
  const leave = phone => phone.dispatch(signOut());
  const stands = {
    signedOut: [leave, reconnect],
    expired: [
      async (phone, rep) => {
        await server.sql`delete from tokens where user_id = ${rep.id}`;
        await phone.trySync();
      },
      reconnect,
    ],
    passwordResetFirst: [
      async (phone, rep) => {
        await change(rep, { password: NEW_PASSWORD });
        await phone.trySync();
      },
      reconnect,
    ],
    signedInOffline: [
      (phone, rep) => leave(phone).then(() => signInOffline(phone, rep)),
      phone => phone.trySync(),
    ],
    version1: [forgetKey, phone => phone.trySync()],
    version1SignedOut: [
      phone => leave(phone).then(() => forgetKey(phone)),
      tryPassword,
    ],
  };
  for (const [name, [prepare, hear]] of Object.entries(stands)) {
    const { rep, phone } = await repWithUnsentDay();
    await prepare(phone, rep);
    await change(rep, { active: false });
    await hear(phone, rep);
    assert.deepEqual(
      [
        sessionOf(phone),
        storedKeys(phone, rep, 'rows'),
        (await handedOver(rep)).length,
      ],
      [['signedOut', 'deactivated'], [], 1],
      name,
    );
  }
});

test('a rep who is taken back sends their work themselves, unless it was discarded', async () => {
  for (const [decision, state, pay] of [
    [null, 'returned', 425],
    ['accepted', 'accepted', 425],
    ['discarded', 'discarded', 0],
  ]) {
    const { rep, phone } = await repWithUnsentDay();
    await change(rep, { active: false });
    await phone.trySync();
    if (decision) await decide(rep, decision);
    await change(rep, { active: true });
    await phone.signIn(rep.user.email);
    await phone.sync();
    assert.deepEqual(
      [
        (await handedOver(rep))[0].state,
        await payOf(rep),
        phone.outbox(),
        phone.list('outlets').length,
      ],
      [state, pay, [], 5],
    );
  }
});

test('a promoted rep’s phone erases their territory and hands over too', async () => {
  for (const hearsFirst of [true, false]) {
    const { rep, phone } = await repWithUnsentDay();
    await change(rep, { role: 'manager' });
    if (hearsFirst) {
      await phone.trySync();
      assert.deepEqual(sessionOf(phone), ['signedOut', 'roleChanged']);
    }
    await phone.signIn(rep.user.email);
    await reconnect(phone);
    await decide(rep, 'accepted');
    assert.deepEqual(
      [storedKeys(phone, rep, 'rows'), await payOf(rep)],
      [[], 425],
    );
  }
});

test('another user’s sign-in erases what the last rep synced, and their work is handed over if they leave', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await phone.dispatch(signOut());
  const successor = await addRep(server);
  await phone.signIn(successor.user.email);
  await phone.sync();
  await reconnect(phone);
  assert.deepEqual(
    [
      storedKeys(phone, rep, 'rows'),
      storedKeys(phone, rep, 'unsent').length,
      await handedOver(rep),
    ],
    [[], 3, []],
  );

  await change(rep, { active: false });
  await reconnect(phone);
  await decide(rep, 'accepted');
  assert.equal(await payOf(rep), 425);
  assert.deepEqual(
    [sessionOf(phone), phone.list('outlets').length],
    [['signedIn', null], 5],
  );
});

test('storage that another tab has open is left alone until that tab is closed', async () => {
  const { rep, phone } = await repWithUnsentDay();
  let firstIsOpen = true;
  const tab = await startPhone(server, {
    disk: phone.disk,
    claimStorage: async () => !firstIsOpen,
  });
  await tab.signIn((await addUser(server, { role: 'manager' })).user.email);
  await reconnect(tab);
  assert.notDeepEqual(storedKeys(phone, rep, 'rows'), []);
  firstIsOpen = false;
  await reconnect(tab);
  assert.deepEqual(storedKeys(phone, rep, 'rows'), []);
});

test('a tab that hears late does not sign out whoever has signed in since', async () => {
  const [first, second] = [
    await addUser(server, { role: 'manager' }),
    await addUser(server, { role: 'manager' }),
  ];
  const tab = await startPhone(server);
  await tab.signIn(first.user.email);
  await tab.dispatch(signOut());
  const other = await startPhone(server, { disk: tab.disk });
  await other.signIn(second.user.email);
  await change(first, { active: false });
  await reconnect(tab);
  await other.restart();
  assert.deepEqual(sessionOf(tab), ['signedOut', 'deactivated']);
  assert.equal(other.state().session.user.id, second.id);
});

test('a replaced password stops working offline, and the new one finds everything', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await change(rep, { password: NEW_PASSWORD });
  await phone.trySync();
  await phone.restart();
  assert.deepEqual(sessionOf(phone), ['signedOut', 'passwordChanged']);
  assert.deepEqual(phone.state().records, NO_RECORDS);
  await assert.rejects(signInOffline(phone, rep), /needs a connection/);

  await phone.signIn(rep.user.email, NEW_PASSWORD);
  assert.deepEqual(
    [phone.list('outlets').length, phone.outbox().length],
    [5, 3],
  );
  await phone.sync();
  assert.deepEqual([await payOf(rep), await handedOver(rep)], [425, []]);
});

test('so does one that the server refuses without a reason, but a slip of the finger changes nothing', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await phone.dispatch(signOut());
  await assert.rejects(phone.signIn(rep.user.email, 'a slip'), /Incorrect/);
  await signInOffline(phone, rep);
  await phone.dispatch(signOut());

  await forgetKey(phone);
  await change(rep, { password: NEW_PASSWORD });
  await assert.rejects(phone.signIn(rep.user.email), /Incorrect/);
  await assert.rejects(signInOffline(phone, rep), /needs a connection/);
  assert.deepEqual(sessionOf(phone), ['signedOut', 'refused']);
});

test('changing one’s own password keeps the session, and only the new one works offline', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await phone.dispatch(
    changePassword({ currentPassword: PASSWORD, password: NEW_PASSWORD }),
  );
  await phone.sync();
  await phone.dispatch(signOut());
  await reconnect(phone);
  await assert.rejects(signInOffline(phone, rep), /Incorrect/);
  await signInOffline(phone, rep, NEW_PASSWORD);
});

test('a stranger’s guesses do not lock the rep’s own phone', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await phone.dispatch(signOut());
  const stranger = await startPhone(server);
  for (let tries = 0; tries < 10; tries++)
    await assert.rejects(
      stranger.signIn(rep.user.email, 'a guess'),
      /Incorrect/,
    );
  await assert.rejects(stranger.signIn(rep.user.email), /Too many/);
  await phone.signIn(rep.user.email);
  await phone.sync();
});

test('a session that merely expired goes on working offline', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await server.sql`delete from tokens where user_id = ${rep.id}`;
  await phone.trySync();
  await reconnect(phone);
  assert.ok(phone.state().session.expired);
  await phone.restart();
  await phone.dispatch(signOut());
  await signInOffline(phone, rep);
  assert.deepEqual(
    [phone.list('outlets').length, phone.outbox().length],
    [5, 3],
  );
});

test('work that a restore lost is handed over before it is erased, and so is a hand-over that it lost', async () => {
  const { rep, phone } = await repWithUnsentDay();
  await phone.sync();
  server.clock.advance({ days: 2 });
  const file = await backupOf(server);
  await workDay(phone, rep);
  await phone.sync();
  await change(rep, { active: false });
  const leftBy = server.clock.now();
  server.clock.advance({ minutes: 30 });
  await restoreTo(server, file);
  assert.equal(await payOf(rep), 425);

  await phone.trySync();
  assert.deepEqual(phone.state().session.unsent, {
    count: 3,
    handedOver: true,
  });
  assert.ok(Date.parse((await handedOver(rep))[0].leftAt) <= leftBy);
  await decide(rep, 'accepted');
  await reconnect(phone);
  assert.equal(await payOf(rep), 850);

  await restoreTo(server, file);
  assert.equal((await handedOver(rep))[0].state, 'waiting');
  await decide(rep, 'accepted');
  assert.equal(await payOf(rep), 850);
});
