// A company with three levels of managers, a transfer, a leaver, a promotion and a successor.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import _ from 'lodash';
import { sumMoney } from '../../domain/values/money.js';
import { REPORTS } from '../../server/reports/catalogue.js';
import { addUser } from '../support/company.js';
import {
  assertReckoned,
  HISTORICAL,
  summedKeys,
} from '../support/reports/compare.js';
import {
  changeDoctors,
  startRandomCompany,
} from '../support/reports/randomCompany.js';
import { reckon } from '../support/reports/reckon.js';
import { lastingPartOf, runAs } from '../support/reports/run.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const { server, random, reps, managers, moves, facts, mastersAt } =
  await startRandomCompany(Number(process.env.SEED ?? 13), { withMoves: true });
after(server.stop);
const { admin } = server;
const { head, zone, managersAt } = moves;

// The person, then their manager on the date, and so on to the top.
const lineOf = (id, date) =>
  id ? [id, ...lineOf(managersAt[date][id], date)] : [];
const repsUnder = (id, date) =>
  _.map(mastersAt[date].users, 'id').filter(repId =>
    lineOf(repId, date).includes(id),
  );

test('every figure equals a plain computation, for a team at each level and for former reps', async () => {
  for (const period of [
    { ...MARCH, from: '2027-02-01' },
    { from: '2027-03-23', to: '2027-03-30' },
  ]) {
    const team = ({ id }) => [{ teamId: id }, repsUnder(id, period.to)];
    const alone = ({ id }) => [{ repId: id }, [id]];
    for (const [filters, asked] of [
      [{}],
      team(zone),
      team(managers[1]),
      alone(reps[2]),
      alone(reps[3]),
    ])
      await assertReckoned(
        admin,
        { ...period, ...filters },
        reckon(facts, mastersAt[period.to], {
          ...period,
          reps: asked,
          alone: 'repId' in filters,
        }),
      );
  }
});

test('the hierarchy opens level by level, and each row is the sum of the reps beneath it', async () => {
  for (const { name, groupings } of REPORTS)
    assert.equal(
      groupings.includes('hierarchy'),
      groupings.includes('team'),
      name,
    );

  for (const { name } of HISTORICAL.filter(({ groupings }) =>
    groupings.includes('team'),
  )) {
    const byRep = await runAs(admin, name, { ...MARCH, by: 'rep' });
    const reached = [];
    async function open(query) {
      const level = await runAs(admin, name, query);
      for (const row of level.rows) {
        const { personId, teamId, link } = row;
        if (personId !== query.teamId)
          assert.equal(managersAt[MARCH.to][personId], query.teamId);
        const ids = teamId ? repsUnder(teamId, MARCH.to) : [personId];
        const beneath = byRep.rows.filter(({ repId }) => ids.includes(repId));
        for (const key of summedKeys(level))
          assert.equal(
            row[key],
            sumMoney(_.map(beneath, key)),
            `${key} of ${name}`,
          );
        if (teamId) await open(_.omit(link.params, 'name'));
        else reached.push(personId);
      }
    }
    await open({ ...MARCH, by: 'hierarchy' });
    assert.deepEqual(reached.sort(), _.map(byRep.rows, 'repId').sort(), name);
  }

  const { rows } = await runAs(head, 'rep-scorecard', {
    ...MARCH,
    by: 'hierarchy',
  });
  assert.deepEqual(
    _.map(rows, 'personId').sort(),
    [zone.id, managers[1].id].sort(),
  );
});

test('after any later hire, move, promotion or resignation, every report of a finished month is unchanged', async () => {
  const territoryIds = _.map(await admin.get('/admin/territories'), 'id');
  const leaders = [head, zone, ...managers];
  const readers = [
    [head, {}],
    ...leaders.map(({ id }) => [admin, { teamId: id }]),
    ...reps.map(({ id }) => [admin, { repId: id }]),
    ...territoryIds.map(territoryId => [admin, { territoryId }]),
  ];
  const views = HISTORICAL.flatMap(({ name, groupings }) =>
    groupings.flatMap(by =>
      [[admin, {}], random.pick(readers)].map(([client, filters]) => [
        client,
        name,
        { ...MARCH, ...filters, by },
      ]),
    ),
  );
  const readAll = () => Promise.all(views.map(view => lastingPartOf(...view)));

  const place = () => ({
    managerId: random.pick(leaders).id,
    territoryIds: random.some(territoryIds, random.between(1, 2)),
  });
  async function changeRep(active, fields) {
    const rep = random.pick(
      _.filter(await admin.get('/admin/users'), { role: 'rep', active }),
    );
    if (rep) await admin.patch(`/admin/users/${rep.id}`, fields);
  }
  const events = [
    () => addUser(server, place()),
    () => changeRep(true, place()),
    () => changeRep(true, { role: 'manager' }),
    () => changeRep(true, { active: false }),
    () => changeRep(false, { territoryIds: [] }),
    () => changeRep(false, { active: true, ...place() }),
    () =>
      admin.patch(`/admin/users/${random.pick(managers).id}`, {
        managerId: random.pick([head, zone]).id,
      }),
    () => changeDoctors(server, random),
  ];

  const earlier = await readAll();
  for (const event of random.some([...events, ...events], Infinity)) {
    await event();
    server.clock.advance({ days: random.between(0, 1) });
  }
  (await readAll()).forEach((report, index) =>
    assert.deepEqual(report, earlier[index]),
  );
});
