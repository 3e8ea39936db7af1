import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import _ from 'lodash';
import { dateRange } from '../../domain/dates/dates.js';
import { callTotals } from '../../domain/days/dayReport.js';
import { sumMoney } from '../../domain/values/money.js';
import { isListed } from '../../domain/outlets/outlets.js';
import { selectSampleBalances } from '../../src/Redux/callSelectors.js';
import { selectDayOf } from '../../src/Redux/daySelectors.js';
import { selectStatement } from '../../src/Redux/expenseSelectors.js';
import { selectAchievement } from '../../src/Redux/salesSelectors.js';
import { selectProgressOf } from '../../src/Redux/visitSelectors.js';
import { phoneOf } from '../support/phone.js';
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

const SEEDS = process.env.SEED ? [Number(process.env.SEED)] : [11, 12];
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const PERIODS = [
  MARCH,
  { from: '2027-02-10', to: '2027-03-25' },
  { from: '2027-03-23', to: '2027-03-29' },
];

// Follows rows down to a day, an outlet or a call, and gives the screens where it ended.
async function drill(client, report, random) {
  const ends = [];
  for (const row of random.some(report.rows, 2)) {
    if (row.link?.screen !== 'Report') {
      ends.push(row.link?.screen);
      continue;
    }
    const { name, ...query } = row.link.params;
    const below = await runAs(client, name, query);
    const shared = _.intersection(summedKeys(report), summedKeys(below));
    const trail = `${report.name} by ${report.by}, then ${JSON.stringify(row.link.params)}`;
    if (name === report.name) assert.notEqual(shared.length, 0, trail);
    for (const key of shared)
      assert.equal(
        sumMoney(_.map(below.rows, key)),
        row[key],
        `${key} of ${trail}`,
      );
    if (below.totals.secondaryValue !== undefined && name !== report.name)
      assert.equal(below.totals.secondaryValue, row.achievedValue, trail);
    ends.push(
      ...(await drill(
        client,
        { ...below, rows: random.some(below.rows, 1) },
        random,
      )),
    );
  }
  return ends;
}

for (const seed of SEEDS) {
  describe(`Random company ${seed}`, () => {
    let company, admin;
    before(async () => {
      company = await startRandomCompany(seed);
      admin = company.server.admin;
    });
    after(() => company.server.stop());

    test('every figure equals a plain computation, for admin, manager and one rep', async () => {
      const { facts, mastersAt, managers, reps } = company;
      const team = [reps[0].id, reps[1].id];
      const readers = [
        [admin, {}, {}],
        [managers[0], {}, { visible: team, reps: team }],
        [admin, { teamId: managers[0].id }, { reps: team }],
        [admin, { repId: reps[1].id }, { reps: [reps[1].id], alone: true }],
      ];
      for (const period of PERIODS) {
        for (const [client, filters, scope] of readers) {
          const reckoned = reckon(facts, mastersAt[period.to], {
            ...period,
            ...scope,
          });
          assert.deepEqual(
            Object.keys(reckoned).sort(),
            _.map(HISTORICAL, 'name').sort(),
          );
          await assertReckoned(client, { ...period, ...filters }, reckoned);
        }
      }
    });

    test('totals cover every row, and each drill-down sums to its row', async () => {
      const { managers, reps, random } = company;
      const ends = new Set();
      for (const { name, groupings } of HISTORICAL) {
        for (const by of groupings) {
          const [client, filters] = random.pick([
            [admin, {}],
            [managers[0], {}],
            [admin, { territoryId: reps[0].user.territoryIds[0] }],
          ]);
          const report = await runAs(client, name, {
            ...PERIODS[1],
            ...filters,
            by,
            limit: 10_000,
          });
          assert.equal(report.rows.length, report.count);
          for (const key of summedKeys(report))
            assert.equal(
              sumMoney(_.map(report.rows, key)),
              report.totals[key],
              `${key} of ${name} by ${by}`,
            );
          (await drill(client, report, random)).forEach(screen =>
            ends.add(screen),
          );
        }
      }
      assert.deepEqual(_.compact([...ends]).sort(), [
        'CallDetail',
        'Outlet',
        'RepDay',
      ]);
    });

    test('the territories add up to the company', async () => {
      const byPlace = {
        'order-booking': 'value',
        'daily-activity': 'doctorCalls',
        'rep-scorecard': 'doctorCalls',
        'speciality-coverage': 'listed',
        'visit-frequency': 'attained',
        'prescription-audit': 'competitorQty',
        'product-detailing': 'detailed',
      };
      const territories = await admin.get('/admin/territories');
      for (const [name, key] of Object.entries(byPlace)) {
        const total = async filters =>
          (await runAs(admin, name, { ...MARCH, ...filters })).totals[key];
        const parts = await Promise.all(
          territories.map(({ id }) => total({ territoryId: id })),
        );
        assert.equal(sumMoney(parts), await total(), name);
      }
    });

    test('the dashboard shows the reports’ figures, and its trends end on them', async () => {
      for (const client of [admin, company.managers[0]]) {
        const period = PERIODS[1];
        const { current, days } = await client.get(
          `/admin/overview/period?${new URLSearchParams(period)}`,
        );
        const opened = {
          callAverage: 'rep-scorecard',
          coveragePct: 'speciality-coverage',
          attainmentPct: 'visit-frequency',
          achievementPct: 'target-achievement',
          orderValue: 'daily-activity',
        };
        for (const [key, name] of Object.entries(opened)) {
          const { totals } = await runAs(client, name, period);
          const unmeasured = totals.salesEntries === 0;
          assert.equal(current[key], unmeasured ? null : totals[key], key);
        }
        const running = ['coveragePct', 'attainmentPct', 'orderValue'];
        assert.deepEqual(
          _.pick(days.at(-1), running),
          _.pick(current, running),
        );
      }
    });

    test('a rep’s phone shows the same figures', async () => {
      const rep = company.reps[0];
      const phone = await phoneOf(company.server, rep);
      const run = (name, query) =>
        runAs(admin, name, { ...MARCH, repId: rep.id, ...query });
      const same = (shown, reported, ...keys) =>
        assert.deepEqual(_.pick(shown, keys), _.pick(reported, keys));

      same(
        callTotals(
          phone.list('calls').filter(({ date }) => date.startsWith('2027-03')),
        ),
        (await run('daily-activity', { by: 'rep' })).totals,
        ...[
          'doctorCalls',
          'chemistCalls',
          'stockistCalls',
          'notMet',
          'deviations',
          'orderValue',
          'fieldDays',
          'callAverage',
        ],
      );
      same(
        phone.select(selectAchievement, '2027-03'),
        (await run('target-achievement')).totals,
        ...[
          'targetQty',
          'targetValue',
          'achievedQty',
          'achievedValue',
          'achievementPct',
        ],
      );
      assert.equal(
        phone.select(selectStatement, '2027-03').total,
        (await run('expenses')).totals.total,
      );
      assert.deepEqual(
        dateRange(MARCH.from, MARCH.to).map(
          date => phone.select(selectDayOf)(date).status,
        ),
        (await run('reporting-status')).rows[0].days,
      );
      const stock = await run('sample-dispatch', { to: company.facts.today });
      assert.deepEqual(
        phone.select(selectSampleBalances),
        _.mapValues(_.keyBy(stock.rows, 'productId'), 'balance'),
      );

      // In the current month a phone counts the days on which anyone met the doctor.
      const { clock } = company.server;
      const now = new Date(clock.now()).toISOString();
      clock.set(`${MARCH.to}T23:00:00+05:30`);
      const inMarch = await phoneOf(company.server, rep);
      clock.set(now);
      const reported = _.keyBy(
        (await runAs(admin, 'visit-frequency', { ...MARCH, by: 'doctor' }))
          .rows,
        'doctorId',
      );
      const doctors = phone
        .list('outlets')
        .filter(
          outlet =>
            outlet.type === 'doctor' && isListed(outlet, MARCH.from, MARCH.to),
        );
      assert.ok(doctors.length > 10);
      for (const doctor of doctors) {
        const { done, required } = inMarch.select(selectProgressOf)(doctor, {
          date: MARCH.to,
        });
        const met = company.facts.calls.filter(
          ({ outletId, outcome, deleted, date }) =>
            outletId === doctor.id &&
            outcome === 'met' &&
            !deleted &&
            date.startsWith('2027-03'),
        );
        // A retired doctor owes no more, but stays in that month's report.
        assert.deepEqual(
          [done, required],
          [
            _.uniqBy(met, 'date').length,
            doctor.retired ? 0 : reported[doctor.id].required,
          ],
        );
      }
    });

    test('last month stays put after doctors and territories change', async () => {
      const { server, managers, reps, random } = company;
      const views = HISTORICAL.flatMap(({ name, groupings }) =>
        _.intersection(groupings, [
          groupings[0],
          'rep',
          'territory',
          'doctor',
        ]).map(by => [name, { ...MARCH, by }]),
      );
      const readAll = () =>
        Promise.all(
          [admin, managers[0]].flatMap(client =>
            views.map(view => lastingPartOf(client, ...view)),
          ),
        );
      const earlier = await readAll();
      for (let round = 0; round < 6; round++)
        await changeDoctors(server, random);
      const [own] = reps[0].user.territoryIds;
      await admin.patch(`/admin/users/${reps[0].id}`, {
        territoryIds: reps[3].user.territoryIds,
      });
      await admin.patch(`/admin/users/${reps[1].id}`, {
        territoryIds: reps[1].user.territoryIds,
      });
      await admin.patch(`/admin/users/${reps[3].id}`, { territoryIds: [own] });
      await changeDoctors(server, random);
      (await readAll()).forEach((report, index) =>
        assert.deepEqual(report, earlier[index]),
      );
    });
  });
}
