import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { dateIn } from '../../domain/dates/dates.js';
import { namesOfZone, zoneOptions } from '../../domain/dates/timeZones.js';
import { readBackupFile, writeBackupFile } from '../../server/backup/file.js';
import { BACKUP } from '../faults/fixtures/version1.js';
import { newFile, restoreTo } from '../faults/support/backups.js';
import { addRep } from '../support/company.js';
import { PASSWORD, startServer } from '../support/server.js';

// Half past midnight in India, and still the 10th in Israel and Ireland.
const server = await startServer({ now: '2027-03-10T19:00:00Z' });
after(server.stop);
const { admin, database } = server;

const change = body => admin.request('PATCH', '/admin/settings', body);
const storedZone = async () =>
  (await server.sql`select time_zone from settings`)[0].timeZone;

test('an abbreviation, an offset or an invented zone is refused', async () => {
  for (const timeZone of [
    ...['CAT', 'IST', 'est', 'CET', 'EST5EDT', '+05:30', 'UTC+5'],
    ...['Middle/Earth', 'SystemV/AST4', ''],
  ]) {
    const { status, body } = await change({ timeZone });
    assert.equal(status, 400, timeZone);
    assert.match(body.message, /^Time zone/);
  }
  assert.equal(await storedZone(), 'Asia/Kolkata');
  await assert.rejects(startServer({ timeZone: 'IST' }), /TIME_ZONE must be/);
});

test('a zone is stored by its present name, and gives one date everywhere', async () => {
  const rep = await addRep(server);
  for (const [given, name, today] of [
    ['US/Eastern', 'America/New_York', '2027-03-10'],
    ['Pacific/Kiritimati', 'Pacific/Kiritimati', '2027-03-11'],
    ['Etc/GMT-5', 'Etc/GMT-5', '2027-03-11'],
    ['utc', 'UTC', '2027-03-10'],
    ['Asia/Calcutta', 'Asia/Kolkata', '2027-03-11'],
  ]) {
    assert.equal((await change({ timeZone: given })).body.timeZone, name);
    assert.deepEqual(
      [
        dateIn(server.clock.now(), name),
        await server.today(),
        (await admin.get('/directory')).today,
        await database.asUser(rep.id, (tx, user) => user.today),
      ],
      Array(4).fill(today),
    );
  }
});

test('the embedded database knows every zone that is offered', async t => {
  if (!database.embedded) return t.skip('PostgreSQL has its system’s zones');
  const known = await server.sql`select name from pg_timezone_names`;
  const names = new Set(known.map(zone => zone.name));
  const offered = zoneOptions('UTC').map(option => option.value);
  assert.ok(offered.length > 400);
  assert.deepEqual(
    offered.filter(zone => !namesOfZone(zone).some(name => names.has(name))),
    [],
  );
});

test('a stored abbreviation becomes, at the start, what the phones took it for', async () => {
  for (const [stored, name] of [
    ['CAT', 'Africa/Maputo'],
    ['IST', 'Asia/Kolkata'],
  ]) {
    await server.sql`update settings set time_zone = ${stored}`;
    await database.migrate();
    assert.equal(await storedZone(), name);
    const logged =
      await server.sql`select from audit_log where user_id is null and details = ${{ timeZone: name }}`;
    assert.equal(logged.length, 1);
  }
});

test('a currency must exist, and an e-mail address be well formed', async () => {
  for (const currency of ['RUP', 'Rs', '₹'])
    assert.match((await change({ currency })).body.message, /^Currency must/);
  assert.equal((await change({ currency: 'kes' })).body.currency, 'KES');

  const add = async email => {
    const user = { email, name: 'New', role: 'rep', password: PASSWORD };
    return (await admin.request('POST', '/admin/users', user)).status;
  };
  for (const email of ['a@b,c', 'a@gmail', 'a@b..in', 'a@b.in;', '<a@b.in>'])
    assert.equal(await add(email), 400, email);
  for (const email of ["o'neil+crm@sales.example.co.in", 'R&D@Example.com'])
    assert.equal(await add(email), 200, email);
});

test('a version 1 backup that holds an abbreviation restores', async () => {
  const parts = readBackupFile(BACKUP);
  const { value: header } = await parts.next();
  async function* withAbbreviation() {
    for await (const part of parts)
      yield part.table ? part : part.replace('"Asia/Kolkata"', '"CAT"');
  }
  const file = newFile();
  await writeBackupFile(file, header, withAbbreviation());
  await restoreTo(server, file);
  assert.equal(await storedZone(), 'Africa/Maputo');
});
