import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { callOn, closeOf, openOf } from '../support/company.js';
import {
  assertRefused,
  at,
  doctorCall,
  march,
  startCompany,
  TODAY,
} from '../support/days.js';

const { server, admin, manager, newRep, goTo, unlock, stored } =
  await startCompany();

test('a day has one id, so the calls of two phones merge until it is closed', async () => {
  const rep = await newRep();
  const other = await server.signIn(rep.user.email);
  await assertRefused(
    rep,
    { dcrs: [{ ...openOf(rep, TODAY), id: randomUUID() }] },
    /v5 uuid/,
  );
  for (const phone of [rep, other])
    await phone.pushOk({
      dcrs: [openOf(rep, TODAY)],
      calls: [doctorCall(rep, TODAY)],
    });
  await rep.pushOk({ dcrs: [closeOf(rep, TODAY)] });
  await assertRefused(other, { calls: [doctorCall(rep, TODAY)] }, /is closed/);
  const { record } = await assertRefused(
    other,
    { dcrs: [closeOf(rep, TODAY, { km: 99 })] },
    /^Report was changed by admin$/,
    'conflict',
  );
  assert.deepEqual([record.km, record.callCount], [40, 2]);
});

test('the window shuts at the company’s midnight, across a month end too', async () => {
  const rep = await newRep();
  goTo('2027-04-01', '23:58');
  const call = doctorCall(rep, march(31), { at: '23:59' });
  await rep.pushOk({ calls: [call] });
  await assertRefused(
    rep,
    { calls: [doctorCall(rep, '2027-04-02', { at: '00:00' })] },
    /not come yet/,
  );

  goTo('2027-04-02', '00:00');
  for (const change of [
    doctorCall(rep, march(31)),
    { ...call, rev: 2, notes: 'More' },
    { id: call.id, rev: 2, deleted: true },
  ])
    await assertRefused(rep, { calls: [change] }, /Only today and yesterday/);

  await rep.pushOk({ dcrs: [closeOf(rep, march(31))] });
  assert.equal((await stored(rep, march(31))).late, true);
  const { expenses } = (await rep.pull()).changes;
  assert.deepEqual(
    expenses.map(line => line.month),
    ['2027-03', '2027-03'],
  );
});

test('five days without signal lose nothing, and those past their window are late', async () => {
  const rep = await newRep();
  await rep.pull();
  const dates = [10, 11, 12, 13, 14].map(march);
  goTo(march(15));
  await rep.pushOk({
    calls: dates.map(date =>
      doctorCall(rep, date, { recordedAt: at(date, '10:05') }),
    ),
    dcrs: dates.map(date =>
      closeOf(rep, date, { closedAt: at(date, '19:00') }),
    ),
  });
  const days = await Promise.all(dates.map(date => stored(rep, date)));
  assert.deepEqual(
    days.map(day => day.late),
    [true, true, true, true, false],
  );
  assert.deepEqual(
    days.map(day => day.pay),
    Array(5).fill({ DA: 200, travel: 60 }),
  );
});

test('a backdated call is not believed after a clean pull, or from a new device', async () => {
  const rep = await newRep();
  const backdated = () => ({
    calls: [doctorCall(rep, TODAY, { recordedAt: at(TODAY, '10:05') })],
  });
  goTo(march(15));
  const { cursor } = await rep.pull();
  await rep.pull({ since: cursor, unsent: true });
  await rep.pushOk(backdated());
  await assertRefused(
    await server.signIn(rep.user.email),
    backdated(),
    /admin can unlock/,
  );
  await rep.pull({ since: cursor });
  await assertRefused(rep, backdated(), /admin can unlock/);
  await unlock(rep, TODAY);
  await rep.pushOk(backdated());
});

test('a refused close leaves the day open', async () => {
  const rep = await newRep();
  await assertRefused(
    rep,
    { dcrs: [closeOf(rep, TODAY)] },
    /at least one call/,
  );
  await rep.pushOk({ calls: [doctorCall(rep, TODAY)] });
  for (const km of [-1, 1_000.01])
    await assertRefused(
      rep,
      { dcrs: [closeOf(rep, TODAY, { km })] },
      /between 0 and 1,000/,
    );
  const { state, pay } = await stored(rep);
  assert.deepEqual([state, pay], ['open', {}]);
});

test('after an unlock the old close is harmless, a stale one conflicts, and a new one replaces the pay', async () => {
  const rep = await newRep();
  const close = closeOf(rep, TODAY, { closedAt: at(TODAY, '11:00') });
  await rep.pushOk({ calls: [doctorCall(rep, TODAY)], dcrs: [close] });
  goTo(march(15));
  await unlock(rep, TODAY);
  await rep.pushOk({ dcrs: [close] });
  assert.equal((await stored(rep)).state, 'unlocked');
  await assertRefused(
    rep,
    { dcrs: [{ ...close, km: 41 }] },
    /changed by admin/,
    'conflict',
  );

  await rep.pushOk({
    calls: [callOn(rep, TODAY, rep.outlets.exDoctor)],
    dcrs: [closeOf(rep, TODAY, { km: 55, unlockCount: 1 })],
  });
  const { state, late, pay } = await stored(rep);
  assert.deepEqual(
    [state, late, pay],
    ['closed', false, { DA: 300, travel: 110 }],
  );
});

test('a rep’s days are shown to the rep, their manager and admins, and to nobody else', async () => {
  const rep = await newRep();
  const stranger = await newRep({ managerId: null });
  const { doctor } = rep.outlets;
  await rep.pushOk({
    dcrs: [{ ...openOf(rep, TODAY), plannedOutletIds: [doctor.id] }],
    calls: [doctorCall(rep, TODAY)],
  });
  const range = `days?from=${march(1)}&to=${TODAY}`;
  for (const viewer of [rep, manager, admin]) {
    assert.equal(
      (await viewer.get(`/reps/${rep.id}/${range}`)).calls.length,
      1,
    );
    const { plannedOutlets } = await viewer.get(
      `/reps/${rep.id}/days/${TODAY}`,
    );
    assert.deepEqual(
      plannedOutlets.map(outlet => outlet.name),
      [doctor.name],
    );
  }
  for (const viewer of [rep, manager])
    for (const path of [range, `days/${TODAY}`])
      assert.equal(
        (await viewer.request('GET', `/reps/${stranger.id}/${path}`)).status,
        404,
      );
  const { status, body } = await admin.request(
    'GET',
    `/reps/${rep.id}/days?from=2020-01-01&to=${TODAY}`,
  );
  assert.deepEqual(
    [status, body.message],
    [400, 'A report can cover at most 3 years'],
  );
});
