import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { dayId } from '../../domain/records/ids.js';
import { callOn, closeOf } from '../support/company.js';
import { march, startCompany, TODAY } from '../support/days.js';

const { server, admin, manager, newRep, goTo, unlock, stored } =
  await startCompany();

const logOf = (rep, query = '') =>
  admin.get(`/admin/dcr-unlocks?repId=${rep.id}${query}`);
const refusalOf = async (user, path, given) => {
  const { status, body } = await user.request('POST', path, given);
  return `${status} ${body.message}`;
};

async function ask(rep, date) {
  const request = { id: randomUUID(), date, reason: 'No signal' };
  await rep.pushOk({ unlockRequests: [request] });
  return `/admin/unlock-requests/${request.id}`;
}

test('an unlock creates a missed day, raises its count and is logged', async () => {
  const rep = await newRep();
  const first = await unlock(rep, march(8));
  assert.deepEqual(
    [first.id, first.state, first.unlockCount],
    [dayId(rep.id, march(8)), 'unlocked', 1],
  );
  assert.equal((await unlock(rep, march(8))).unlockCount, 2);
  const { rows, count } = await logOf(rep, '&limit=1');
  assert.deepEqual([count, rows.length], [2, 1]);
  const { date, reason, adminName, decision } = rows[0];
  assert.deepEqual(
    [date, reason, adminName, decision],
    [march(8), 'To correct it', 'Asha Admin', 'unlocked'],
  );
});

test('only an admin unlocks, with a reason, a rep’s date that has come', async () => {
  const rep = await newRep();
  const path = '/admin/dcr-unlocks';
  const given = { repId: rep.id, date: march(8), reason: 'Why not' };
  const request = await ask(rep, march(8));
  for (const user of [rep, manager]) {
    assert.match(await refusalOf(user, path, given), /^403/);
    assert.match(
      await refusalOf(user, request, { decision: 'granted' }),
      /^403/,
    );
  }
  assert.match(
    await refusalOf(admin, path, { ...given, reason: ' ' }),
    /^400 Reason is required/,
  );
  assert.match(
    await refusalOf(admin, path, { ...given, date: march(11) }),
    /^400 .*not come yet/,
  );
  assert.match(
    await refusalOf(admin, path, { ...given, repId: manager.id }),
    /^400 There is no such rep/,
  );
  assert.equal((await logOf(rep)).count, 0);
});

test('a run unlocks closed and missed days, and leaves out days of rest and open ones', async () => {
  const rep = await newRep();
  await rep.pushOk({
    calls: [callOn(rep, TODAY, rep.outlets.doctor)],
    dcrs: [closeOf(rep, TODAY)],
  });
  await server.sql`insert into holidays (date, name) values (${march(12)}, 'Festival')`;
  goTo(march(16));
  const path = '/admin/dcr-unlocks/run';
  const run = {
    repId: rep.id,
    from: TODAY,
    to: march(15),
    reason: 'Phone lost',
  };
  assert.deepEqual(await admin.post(path, run), {
    unlocked: [10, 11, 13].map(march),
    skipped: [12, 14, 15].map(march),
  });
  assert.match(await refusalOf(admin, path, run), /^400 Each of these days/);
  assert.equal((await stored(rep)).unlockCount, 1);

  const sunday = { ...run, from: march(14), to: march(14) };
  assert.deepEqual((await admin.post(path, sunday)).unlocked, [march(14)]);
  assert.match(
    await refusalOf(admin, path, { ...run, to: march(9) }),
    /before the first/,
  );
  assert.match(
    await refusalOf(admin, path, { ...run, from: '2026-03-01' }),
    /At most 62 days/,
  );
});

test('a request waits until it is granted or declined, once, and the phone hears the answer', async () => {
  const rep = await newRep();
  const granted = await ask(rep, march(5));
  const declined = await ask(rep, march(6));
  const { cursor } = await rep.pull();
  const waiting = async () =>
    (await admin.get('/admin/unlock-requests'))
      .filter(request => request.repId === rep.id)
      .map(request => request.date);
  assert.deepEqual(await waiting(), [march(5), march(6)]);

  assert.match(
    await refusalOf(admin, declined, { decision: 'declined' }),
    /^400 Say why/,
  );
  await admin.post(granted, { decision: 'granted' });
  await admin.post(declined, { decision: 'declined', comment: 'Too old' });
  assert.match(
    await refusalOf(admin, declined, { decision: 'granted' }),
    /^409 .*already declined/,
  );
  assert.deepEqual(await waiting(), []);

  const { dcrs, unlockRequests } = (await rep.pull({ since: cursor })).changes;
  assert.deepEqual(
    dcrs.map(day => [day.date, day.state]),
    [[march(5), 'unlocked']],
  );
  assert.deepEqual(
    unlockRequests.map(({ state, comment }) => [state, comment]).sort(),
    [
      ['declined', 'Too old'],
      ['granted', null],
    ],
  );
  assert.deepEqual(
    (await logOf(rep)).rows.map(row => row.decision),
    ['declined', 'unlocked'],
  );
});
