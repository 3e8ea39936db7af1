// A phone whose clock is wrong, or is changed.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { saveCall } from '../../src/Controller/CallController.js';
import { confirmDate } from '../../src/Controller/ClockController.js';
import { closeDay } from '../../src/Controller/DayController.js';
import { moveCalls } from '../../src/Controller/MoveController.js';
import { selectOpenDates } from '../../src/Redux/moveSelectors.js';
import { addRep, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const [YESTERDAY, TODAY, TOMORROW] = ['2027-03-09', '2027-03-10', '2027-03-11'];
const NOON = `${TODAY}T12:00:00+05:30`;
const HOUR = 3_600_000;
const server = await startServer({ now: NOON });
after(server.stop);
await setUpCompany(server);
beforeEach(() => server.clock.set(NOON));

async function newRep(options) {
  const rep = await addRep(server);
  const phone = await phoneOf(server, rep, options);
  return {
    phone,
    logCall: () =>
      phone.dispatch(saveCall({ outletId: rep.outlets.doctor.id })),
    inDoubt: () => phone.select(state => state.sync.dateInDoubt),
    async storedDates() {
      await phone.sync();
      const calls =
        await server.sql`select date from calls where rep_id = ${rep.id}`;
      return calls.map(call => call.date);
    },
  };
}

test('a clock that was wrong at the last sync is corrected by its offset', async () => {
  for (const hours of [24, -24, 24 * 400]) {
    server.clock.set(NOON);
    const { phone, logCall, storedDates } = await newRep();
    phone.clockError = hours * HOUR;
    await phone.sync();
    await phone.restart();
    server.clock.advance({ days: 1 });
    await logCall();
    assert.deepEqual([await storedDates(), phone.outbox()], [[TOMORROW], []]);
  }
});

test('after a jump nothing is saved until the rep gives the date, which outlasts a restart', async () => {
  const { phone, logCall, storedDates } = await newRep();
  phone.clockError = 24 * HOUR;
  await assert.rejects(logCall(), /Confirm today’s date/);
  await assert.rejects(
    phone.dispatch(confirmDate(YESTERDAY, '12:00')),
    /before this device’s last sync/,
  );
  await phone.dispatch(confirmDate(TODAY, '12:00'));
  await phone.restart();
  await logCall();
  assert.deepEqual([await storedDates(), phone.outbox()], [[TODAY], []]);
});

test('putting a wrong clock right is a jump too, and a sync settles it', async () => {
  const { phone, inDoubt } = await newRep();
  for (const hours of [24, -3]) {
    phone.clockError = hours * HOUR;
    await phone.sync();
    assert.equal(inDoubt(), false);
    phone.clockError = 0;
    assert.equal(inDoubt(), true);
    await phone.sync();
    assert.equal(inDoubt(), false);
  }
});

test('nights asleep without signal raise no question, and a whole day unaccounted for does', async () => {
  const { logCall, inDoubt } = await newRep({ uptime: () => 0 });
  for (const hours of [16, 8, 16, 8]) {
    server.clock.advance({ hours });
    await logCall();
  }
  server.clock.advance({ hours: 24 });
  assert.equal(inDoubt(), true);
});

test('calls dated a day ahead stay refused, and are moved to their day', async () => {
  const { phone, logCall, storedDates } = await newRep();
  phone.clockError = 24 * HOUR;
  await phone.dispatch(confirmDate(TOMORROW, '12:00'));
  const ids = [await logCall(), await logCall()];
  await phone.dispatch(closeDay(TOMORROW, { km: 10 }));
  assert.deepEqual(await storedDates(), []);
  server.clock.advance({ days: 1 });
  assert.deepEqual(await storedDates(), []);

  assert.deepEqual(phone.select(selectOpenDates), [TOMORROW, TODAY]);
  await assert.rejects(phone.dispatch(moveCalls(ids, YESTERDAY)), /unlock/);
  await phone.dispatch(moveCalls(ids, TODAY));
  await phone.dispatch(closeDay(TODAY, { km: 10 }));
  assert.deepEqual([await storedDates(), phone.outbox()], [[TODAY, TODAY], []]);
  assert.deepEqual(
    phone
      .list('expenses')
      .map(line => [line.date, line.amount])
      .sort(),
    [
      [TODAY, 15],
      [TODAY, 200],
    ],
  );
  await assert.rejects(phone.dispatch(moveCalls(ids, TOMORROW)), /refused/);
});

test('a phone follows the server’s clock back after it ran 30 days ahead', async () => {
  const { phone, logCall, storedDates } = await newRep({ uptime: () => 0 });
  server.clock.advance({ days: 30 });
  phone.clockError = -30 * 24 * HOUR;
  await phone.sync();
  await phone.sync();
  server.clock.advance({ days: -30 });
  phone.clockError = 0;
  const early = await logCall();
  assert.deepEqual(await storedDates(), []);

  await logCall();
  await phone.dispatch(moveCalls([early], TODAY));
  assert.deepEqual([await storedDates(), phone.outbox()], [[TODAY, TODAY], []]);
});
