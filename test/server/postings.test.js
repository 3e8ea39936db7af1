import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import _ from 'lodash';
import { dayStatus } from '../../domain/days/days.js';
import { dropEverything } from '../../server/backup/catalogue.js';
import { applyMigrations } from '../../server/db/migrate.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  setUpCompany,
} from '../support/company.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const server = await startServer({ now: '2026-12-01T20:00:00+05:30' });
after(server.stop);
const { admin, manager, rep: mover, products } = await setUpCompany(server);
const leaver = await addRep(server, { managerId: manager.id });
const promoted = await addRep(server, { managerId: manager.id });
const other = await addUser(server, { role: 'manager' });

const work = (rep, date, doctor = rep.outlets.doctor) =>
  rep.pushOk({
    dcrs: [closeOf(rep, date)],
    calls: [
      callOn(rep, date, doctor, {
        samples: [{ productId: products[0].id, qty: 2 }],
      }),
    ],
  });
for (const date of ['2026-12-01', '2027-01-06']) {
  server.clock.set(`${date}T20:00:00+05:30`);
  await server.signInAgain();
  for (const rep of [mover, leaver, promoted]) await work(rep, date);
}

const change = ({ id }, fields) => admin.patch(`/admin/users/${id}`, fields);
const refusal = async ({ id }, fields) =>
  (await admin.request('PATCH', `/admin/users/${id}`, fields)).body.message;
const totals = async (name, query, client = admin) =>
  (await runAs(client, name, query)).totals;
const asLists = rows => rows.map(Object.values);
const holdingsOf = ({ id }) =>
  server.sql`select from_date, to_date from holdings where rep_id = ${id} order by from_date`.then(
    asLists,
  );
const spellsOf = ({ id }) =>
  server.sql`select from_date, to_date, manager_id from rep_spells where rep_id = ${id} order by from_date`.then(
    asLists,
  );

test('a leaver’s December stays, and their coverage is as when they left', async () => {
  const figures = async () => [
    (await totals('reporting-status', { ...DECEMBER, repId: leaver.id }))
      .missed,
    (await totals('rep-scorecard', { repId: leaver.id })).coveragePct,
    (await totals('speciality-coverage', { ...JANUARY, repId: leaver.id }))
      .coveragePct,
  ];
  assert.deepEqual(await figures(), [26, 33.3, 33.3]);
  assert.equal((await change(leaver, { active: false })).leftOn, '2027-01-06');
  await admin.post('/admin/outlets', {
    type: 'doctor',
    name: 'Dr. Later',
    routeAreaId: leaver.areas.hq.id,
  });
  assert.deepEqual(await figures(), [26, 33.3, 33.3]);
  await change(leaver, { territoryIds: [] });
  assert.deepEqual(await figures(), [26, 33.3, 33.3]);
});

test('a successor holds from their joining, and both dates can be corrected', async () => {
  const successor = await addUser(server, {
    territoryIds: [leaver.territory.id],
  });
  assert.deepEqual(await holdingsOf(successor), [['2027-01-06', 'infinity']]);
  await change(successor, { joinedOn: '2027-01-01', leftOn: '2027-01-02' });
  await change(successor, { leftOn: '2027-01-03' });
  assert.deepEqual(await holdingsOf(successor), [['2027-01-01', '2027-01-04']]);

  const back = [
    ['2027-01-01', '2027-01-04'],
    ['2027-01-06', 'infinity'],
  ];
  assert.equal((await change(successor, { active: true })).leftOn, null);
  // Deactivated by mistake.
  await change(successor, { active: false });
  await change(successor, { active: true });
  assert.deepEqual(await holdingsOf(successor), back);
  await change(successor, { managerId: other.id });
  assert.deepEqual(
    await spellsOf(successor),
    back.map(days => [...days, other.id]),
  );
});

test('a transfer leaves past months with the old team, while access goes by today', async () => {
  await change(mover, { managerId: other.id, effectiveOn: '2027-01-01' });
  const calls = async (...query) =>
    (await totals('rep-scorecard', ...query)).doctorCalls;
  assert.equal(await calls({ ...DECEMBER, teamId: manager.id }), 3);
  assert.equal(await calls({ ...DECEMBER, teamId: other.id }), 0);
  assert.equal(await calls({ ...JANUARY, teamId: other.id }), 1);
  assert.equal(await calls({ ...DECEMBER, teamId: manager.id }, manager), 2);
  const seen = async by =>
    (await runAs(other, 'rep-scorecard', { ...DECEMBER, by })).rows;
  assert.deepEqual(_.map(await seen('team'), 'team'), ['Another team']);
  assert.deepEqual(_.map(await seen('hierarchy'), 'personId'), [mover.id]);
});

test('a territory has the samples given in it, and neither stock nor kilometres', async () => {
  await change(mover, {
    territoryIds: [mover.territory.id, leaver.territory.id],
  });
  server.clock.advance({ days: 1 });
  await work(mover, '2027-01-07', leaver.outlets.doctor);
  const query = { ...JANUARY, territoryId: leaver.territory.id };
  const samples = await runAs(admin, 'sample-dispatch', query);
  assert.deepEqual(
    [samples.totals.given, samples.totals.balance],
    [4, undefined],
  );
  assert.match(samples.note, /Stock .* has no territory/);
  const days = await runAs(admin, 'daily-activity', query);
  assert.equal(days.totals.km, undefined);
  assert.match(days.note, /Kilometres .* have no territory/);
});

test('visits are due only in the months that a doctor was listed', async () => {
  const required = async from =>
    (
      await totals('visit-frequency', {
        ...JANUARY,
        from,
        territoryId: mover.territory.id,
      })
    ).required;
  assert.equal(
    await required('2026-04-01'),
    2 * (await required(JANUARY.from)),
  );
});

test('Home takes a team, compares like with like and lists a rep with a target and no sales', async () => {
  await admin.put('/admin/targets', [
    { repId: mover.id, productId: products[0].id, month: '2027-01', qty: 10 },
  ]);
  const home = query =>
    admin.get(`/admin/overview/period?${new URLSearchParams(query)}`);
  const { previous, current, reps } = await home({
    teamId: other.id,
    span: 'quarter',
  });
  assert.deepEqual(
    [previous.from, previous.to, current.doctorCalls],
    ['2026-10-01', '2026-10-07', 2],
  );
  assert.ok(
    _.some(reps, { repId: mover.id, targetValue: 50, achievementPct: null }),
  );
  assert.equal((await home({ from: '2026-04-01' })).previous.to, '2026-01-07');
  assert.equal(
    (await admin.get(`/admin/overview/today?teamId=${manager.id}`)).reps,
    1,
  );
});

test('a promoted rep owes nothing more, and their history opens', async () => {
  await change(promoted, { role: 'manager' });
  server.clock.advance({ days: 7 });
  assert.equal(
    (await totals('reporting-status', { repId: promoted.id })).missed,
    4,
  );
  const { users } = await manager.get('/directory');
  assert.ok(_.some(users, { id: promoted.id, wasRep: true }));
  const { calls, calendar } = await manager.get(
    `/reps/${promoted.id}/days?${new URLSearchParams(JANUARY)}`,
  );
  assert.equal(calls.length, 1);
  assert.deepEqual(
    ['2027-01-05', '2027-01-07'].map(date =>
      dayStatus(date, calendar, '2027-01-14'),
    ),
    ['missed', 'none'],
  );
});

test('impossible dates, a repeated employee code and a bad mobile are refused', async () => {
  const details = { employeeCode: 'E-01', mobile: '+91 98765 43210' };
  assert.ok(_.isMatch(await change(mover, details), details));
  await change(other, { managerId: manager.id });
  await change(other, { managerId: null });
  for (const [fields, message] of [
    [{ employeeCode: ' e-01' }, /already has this employee code/],
    [{ mobile: '9.19E+11' }, /one phone number/],
    [{ leftOn: '2026-11-30' }, /before the joining date/],
    [{ leftOn: '2027-02-01' }, /after today/],
    [{ leftOn: '2027-01-02', active: true }, /An active user/],
    [{ effectiveOn: '2027-02-01' }, /after today/],
    [{ managerId: other.id, effectiveOn: '2027-01-01' }, /until 2027-01-14/],
  ])
    assert.match(await refusal(manager, fields), message);
  assert.equal(await refusal(manager, { managerId: other.id }), undefined);
});

test('a successor owes what was left of the month, whichever team the predecessor is in', async () => {
  const before = await addRep(server, {});
  const { doctor, exDoctor, outDoctor } = before.outlets;
  await before.pushOk({
    dcrs: [closeOf(before, '2027-01-14')],
    calls: [doctor, outDoctor].map(met =>
      callOn(before, '2027-01-14', met, { at: '00:00' }),
    ),
  });
  server.clock.set('2027-01-15T20:00:00+05:30');
  await change(before, { leftOn: '2027-01-14', territoryIds: [] });
  const successor = await addUser(server, {
    managerId: manager.id,
    territoryIds: [before.territory.id],
  });
  await work(successor, '2027-01-15', doctor);

  // Of 3, 2 and 1 visits, 2, 2 and 0 were left.
  const query = { ...JANUARY, repId: successor.id };
  await manager.signInAgain();
  for (const client of [admin, manager]) {
    const { rows } = await runAs(client, 'visit-frequency', {
      ...query,
      by: 'doctor',
    });
    assert.deepEqual(
      rows.map(row => _.at(row, 'doctorId', 'visits', 'required')),
      [
        [doctor.id, 1, 2],
        [exDoctor.id, 0, 2],
      ],
    );
    const card = await totals('rep-scorecard', query, client);
    assert.deepEqual(_.at(card, 'coveragePct', 'attainmentPct'), [50, 25]);
  }
  const territory = await totals('visit-frequency', {
    ...JANUARY,
    territoryId: before.territory.id,
  });
  assert.deepEqual(_.at(territory, 'attained', 'required'), [3, 6]);
});

test('a manager’s own past months keep their team of the time, through managers who have gone', async () => {
  const head = await addUser(server, { role: 'manager' });
  const [gone, next] = [
    await addUser(server, { role: 'manager', managerId: head.id }),
    await addUser(server, { role: 'manager', managerId: head.id }),
  ];
  const stayer = await addUser(server, {
    managerId: gone.id,
    joinedOn: '2026-12-01',
  });
  await change(stayer, { managerId: next.id });
  await change(mover, { managerId: next.id });
  await change(gone, { managerId: other.id });

  const seen = async (client, query) => {
    const { rows } = await runAs(client, 'rep-scorecard', {
      ...DECEMBER,
      by: 'hierarchy',
      teamId: client.id,
      ...query,
    });
    return _.map(rows, 'personId').sort();
  };
  assert.deepEqual(await seen(head), [stayer.id]);
  assert.deepEqual(await seen(head, { repId: mover.id }), [mover.id]);
  assert.deepEqual(await seen(head, { teamId: gone.id }), []);
  // Whoever led no rep at the time gets their present ones.
  assert.deepEqual(await seen(next), [stayer.id, mover.id].sort());
});

test('the upgrade dates people from the audit log, or else from their last report', async () => {
  const [first, second, logged, unlogged] = [manager, other, mover, leaver].map(
    ({ id }) => id,
  );
  const log = (day, action, details) =>
    `('2026-${day} 12:00Z', 'user.${action}', '${JSON.stringify({ id: logged, ...details })}')`;
  await server.database.maintain(async client => {
    await dropEverything(client);
    await applyMigrations(client, 12);
    await client.query(`set local role crm_system;
      insert into users (id, email, name, role, manager_id, active, joined_on) values
        ('${first}', 'a', 'A', 'manager', null, true, '2026-01-01'),
        ('${second}', 'b', 'B', 'manager', null, true, '2026-01-01'),
        ('${logged}', 'c', 'C', 'rep', '${second}', false, '2026-01-01'),
        ('${unlogged}', 'd', 'D', 'rep', null, false, '2026-01-01');
      insert into dcrs (id, rep_id, date, state) values ('${unlogged}', '${unlogged}', '2026-02-10', 'open');
      insert into audit_log (at, action, details) values
        ${log('01-01', 'create', { role: 'rep', managerId: null, active: true })},
        ${log('01-09', 'change', { managerId: first })},
        ${log('03-05', 'change', { managerId: second, role: 'rep', active: true })},
        ${log('06-20', 'change', { active: false })},
        ${log('07-01', 'change', { active: false, name: 'C' })};
      set local role none`);
  });
  await server.database.migrate();
  assert.deepEqual(await spellsOf({ id: logged }), [
    ['2026-01-01', '2026-03-05', first],
    ['2026-03-05', '2026-06-21', second],
  ]);
  assert.deepEqual(
    _.map(await server.sql`select left_on from users order by email`, 'leftOn'),
    [null, null, '2026-06-20', '2026-02-10'],
  );
});
