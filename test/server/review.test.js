import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import _ from 'lodash';
import { average, percent, sumMoney } from '../../domain/values/money.js';
import { addUser } from '../support/company.js';
import { startRandomCompany } from '../support/reports/randomCompany.js';
import { reckon } from '../support/reports/reckon.js';
import { reckonExceptions } from '../support/reports/reckonExceptions.js';
import { runAs } from '../support/reports/run.js';

const { server, reps, managers, facts, mastersAt } =
  await startRandomCompany(13);
after(server.stop);
const { admin } = server;
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const masters = mastersAt[MARCH.to];
const team = _.map(
  _.filter(masters.users, { managerId: managers[0].id }),
  'id',
);

const pathOf = query =>
  `/admin/overview/review?${new URLSearchParams({ month: '2027-03', ...query })}`;
const hasFigures = (actual, expected) =>
  assert.deepEqual(_.pick(actual, _.keys(expected)), expected);

// Nothing on the lists changes until 22 March.
function reckonFor(repIds, period = MARCH) {
  const lists = period === MARCH ? masters : mastersAt['2027-03-21'];
  const reports = reckon(facts, lists, {
    ...period,
    reps: repIds,
    alone: repIds.length === 1,
  });
  const sum = (name, key) => sumMoney(_.map(reports[name], key));
  const work = key => sum('rep-scorecard', key);
  const sales = key => sum('target-achievement', key);
  const doctors = key => sum('speciality-coverage', key);
  const days = key => sum('reporting-status', key);
  return {
    reports,
    sum,
    sums: {
      fieldDays: work('fieldDays'),
      jointDays: work('jointDays'),
      orderValue: work('orderValue'),
      achievedValue: sales('achievedValue'),
      expenses: sum('expenses', 'total'),
    },
    ratios: {
      callAverage: average(work('doctorCalls'), work('fieldDays')),
      coveragePct: percent(doctors('visited'), doctors('listed')),
      achievementPct: percent(sales('achievedValue'), sales('targetValue')),
      onTimePct: percent(
        days('closed'),
        days('closed') + days('late') + days('missed'),
      ),
    },
  };
}

function assertReckoned(review, repIds) {
  const { reports, sum, sums, ratios } = reckonFor(repIds);
  hasFigures(review.figures, { ...sums, ...ratios });

  const before = reckonFor(repIds, FEBRUARY);
  assert.deepEqual(_.map(review.months, 'month'), ['2027-02']);
  hasFigures(review.months[0], { ...before.sums, ...before.ratios });

  assert.equal(review.classes.length, _.size(reports['visit-frequency']));
  for (const row of review.classes)
    hasFigures(row, reports['visit-frequency'][row.visitClass]);
  assert.equal(review.missedDoctors.count, reports['visit-frequency'].A.unseen);

  const totals = {
    targetValue: sum('target-achievement', 'targetValue'),
    achievedValue: sums.achievedValue,
    orderValue: sums.orderValue,
    given: sum('sample-dispatch', 'given'),
    balance: sum('sample-dispatch', 'balance'),
  };
  hasFigures(review.products.totals, totals);
  for (const [key, total] of Object.entries(totals))
    assert.equal(sumMoney(_.map(review.products.rows, key)), total, key);

  for (const key of ['allowance', 'travel', 'other'])
    assert.equal(review.expenses[key], sum('expenses', key), key);
  for (const key of ['closed', 'late', 'missed', 'leave'])
    assert.equal(review.reporting[key], sum('reporting-status', key), key);
  assert.equal(
    review.reporting.adherencePct,
    percent(
      sum('plan-adherence', 'keptDays'),
      sum('plan-adherence', 'plannedDays'),
    ),
  );
  assert.equal(review.exceptions.count, _.size(reports.exceptions));
}

function assertMembers({ members }, repIds) {
  assert.deepEqual(_.map(members, 'filters.repId').sort(), [...repIds].sort());
  for (const member of members) {
    const { reports, sums, ratios } = reckonFor([member.filters.repId]);
    hasFigures(member, {
      ...sums,
      ...ratios,
      exceptions: _.size(reports.exceptions),
    });
  }
}

test('a rep’s review equals a plain computation, and so does their team’s average', async () => {
  const review = await managers[0].get(pathOf({ repId: reps[1].id }));
  assertReckoned(review, [reps[1].id]);
  assert.equal(review.subject.manager, managers[0].user.name);
  assert.equal(review.callNorm, 10);
  const { sums, ratios } = reckonFor(team);
  hasFigures(review.peers.figures, {
    ...ratios,
    ..._.mapValues(sums, sum => average(sum, team.length)),
  });
});

test('a team’s review and each of its reps’ rows equal a plain computation', async () => {
  for (const review of [
    await managers[0].get(pathOf()),
    await admin.get(pathOf({ teamId: managers[0].id })),
  ]) {
    assertReckoned(review, team);
    assertMembers(review, team);
  }
});

test('a review is refused for another team, a future month and a rep', async () => {
  for (const [client, query, status] of [
    [managers[0], { repId: reps[3].id }, 404],
    [managers[0], { teamId: managers[1].id }, 404],
    [admin, { repId: managers[0].id }, 404],
    [admin, { repId: reps[0].id, teamId: managers[0].id }, 400],
    [admin, { month: '2027-05' }, 400],
    [reps[0], { repId: reps[0].id }, 403],
  ])
    assert.equal((await client.request('GET', pathOf(query))).status, status);
});

test('under strict limits too, the exceptions equal a plain search', async () => {
  const usual = await admin.get('/admin/exception-limits');
  const managerOf = id => _.find(masters.users, { id }).managerId;
  const kinds = new Set();
  for (const consecutiveDays of [2, 3]) {
    const limits = await admin.patch('/admin/exception-limits', {
      batchCalls: consecutiveDays,
      batchMinutes: 120,
      excessPct: 20,
      excessKm: 4,
      closeCalls: consecutiveDays - 1,
      closeMinutes: 100,
      clashMinutes: 200,
      consecutiveDays,
      identicalCalls: 2,
      identicalDays: 8,
    });
    const { rows } = await runAs(admin, 'exceptions', MARCH);
    const expected = reckonExceptions(facts, managerOf, limits).filter(
      ({ date }) => date >= MARCH.from,
    );
    const [found, wanted] = [rows, expected].map(list =>
      list.map(row => [row.repId, row.date, row.kind, row.extraKm]).sort(),
    );
    assert.deepEqual(found, wanted);
    rows.forEach(row => kinds.add(row.kind));
  }
  assert.equal(kinds.size, 6);
  await admin.patch('/admin/exception-limits', usual);
});

test('a manager who takes a team over can review the month before', async () => {
  const successor = await addUser(server, { role: 'manager' });
  for (const id of team)
    await admin.patch(`/admin/users/${id}`, { managerId: successor.id });
  const review = await successor.get(pathOf({ teamId: successor.id }));
  assertReckoned(review, team);
  assertMembers(review, team);
  const { peers } = await successor.get(pathOf({ repId: team[0] }));
  hasFigures(peers.figures, reckonFor(team).ratios);
});
