import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import _ from 'lodash';
import { saveSales } from '../../src/Controller/SalesController.js';
import { selectOutlook } from '../../src/Redux/outlookSelectors.js';
import { selectAchievement } from '../../src/Redux/salesSelectors.js';
import { setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';

// Wednesday 6 January, in a year from April with Sundays off. A unit sells at 5.
const month = '2027-01';
const YEAR = { from: '2026-04-01', to: '2027-01-31', by: 'rep' };
let server, admin, manager, rep, product, phone;

const setTargets = units =>
  admin.put(
    '/admin/targets',
    _.map(units, (qty, each) => ({
      repId: rep.id,
      productId: product.id,
      month: each,
      qty,
    })),
  );
const upload = (kind, units) =>
  admin.post(
    '/admin/master/sales/commit',
    [
      'kind,month,product,qty,rep',
      ..._.map(units, (qty, each) => [
        kind,
        each,
        product.name,
        qty,
        rep.user.email,
      ]),
    ].join('\n'),
  );

async function outlook(of = month) {
  await phone.sync();
  const served = await manager.get(
    `/admin/overview/outlook?month=${of}&repId=${rep.id}`,
  );
  assert.deepEqual(phone.select(selectOutlook, of), served);
  return served;
}
const assertHas = (actual, expected) =>
  assert.deepEqual(_.pick(actual, _.keys(expected)), expected);

before(async () => {
  server = await startServer({ now: '2027-01-06T06:00:00Z' });
  ({
    admin,
    manager,
    rep,
    products: [product],
  } = await setUpCompany(server));
  await admin.put('/admin/holidays/2027-01-26', { name: 'Republic Day' });
  await setTargets({ [month]: 310 });
  phone = await phoneOf(server, rep);
});
after(() => server.stop());

test('a rep with only a January target is as much on pace for the year as for the month', async () => {
  await phone.dispatch(
    saveSales(
      { kind: 'secondary', month, fromOutletId: rep.outlets.stockist.id },
      { [product.id]: { qty: '60' } },
    ),
  );
  const unsent = phone.select(selectOutlook, month);
  assert.deepEqual(await outlook(), unsent);
  assertHas(unsent.month, {
    remainingValue: 1250,
    daysLeft: 21,
    perDay: 59.52,
    projectedValue: 1550,
    growthPct: null,
  });
  const { totals, rows } = await runAs(manager, 'target-achievement', YEAR);
  for (const figures of [totals, rows[0]])
    assertHas(figures, {
      achievedValue: 300,
      dueValue: 300,
      achievementPct: 19.4,
      duePct: 19.4,
    });
});

test('sales in a month with no target count in the year, but set no pace', async () => {
  await upload('secondary', { '2026-05': 90 });
  assertHas((await outlook()).year, {
    achievedValue: 750,
    projectedValue: 2000,
  });
});

test('the year weighs each month’s target, also those that the phone no longer holds', async () => {
  await setTargets({ '2026-05': 240, '2027-03': 450 });
  assertHas((await outlook()).year, {
    targetValue: 5000,
    daysLeft: 72,
    perDay: 59.03,
    projectedValue: 2500,
    projectedPct: 50,
  });
  assertHas((await runAs(admin, 'target-achievement', YEAR)).totals, {
    dueValue: 1500,
    duePct: 54.5,
  });
});

test('growth compares the same days, in months with sales in both years', async () => {
  await upload('secondary', {
    '2025-05': 120,
    '2025-06': 999,
    '2025-12': 40,
    '2026-01': 248,
    '2026-12': 50,
  });
  const now = await outlook();
  assertHas(now.month, { lastYearValue: 240, growthPct: 25 });
  assertHas(now.year, {
    lastYearValue: 1040,
    comparedMonths: 3,
    growthPct: -3.8,
  });
  assert.deepEqual(
    (await phoneOf(server, rep)).select(selectOutlook, month),
    now,
  );
  assertHas((await outlook('2026-12')).year, {
    to: '2026-12',
    perDay: null,
    projectedValue: null,
    growthPct: -12.5,
  });
});

test('primary sales are measured on request, or everywhere as the company’s default', async () => {
  const achieved = async query =>
    (await runAs(manager, 'target-achievement', query)).totals.achievedValue;
  await upload('primary', { '2026-05': 10, [month]: 400 });
  assert.deepEqual(
    [await achieved(), await achieved({ basis: 'primary' })],
    [300, 2000],
  );
  await admin.patch('/admin/settings', { targetBasis: 'primary' });
  assert.deepEqual(
    [await achieved(), await achieved({ basis: 'secondary' })],
    [2000, 300],
  );
  const shown = await outlook();
  assert.deepEqual([shown.month.perDay, shown.year.achievedValue], [0, 2050]);
  await phone.restart();
  for (const figures of [
    phone.select(selectAchievement, month),
    (await manager.get('/admin/overview/period')).current,
    (await manager.get('/admin/overview/review')).figures,
  ])
    assert.equal(figures.achievedValue, 2000);
});
