import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import _ from 'lodash';
import Papa from 'papaparse';
import { saleId } from '../../domain/records/ids.js';
import { csvStream } from '../../server/csv.js';
import { REPORTS } from '../../server/reports/catalogue.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  openOf,
  outletIn,
  setUpCompany,
} from '../support/company.js';
import { reportPath, runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';

const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const server = await startServer({ now: '2027-03-01T20:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const outsider = await addRep(server, { name: '=Outsider()' });

// Listed: A1 and A2, B1 and C1. In 4 days A1 is met 4 times, A2 once and B1 twice; C1 is tried.
const { doctor: a1, exDoctor: b1, outDoctor: c1, chemist } = rep.outlets;
const a2 = outletIn(rep.areas.hq, { name: 'Dr. Dev Nair', visitClass: 'A' });
await rep.pushOk({ outlets: [a2] });
const audit = (ownQty, ...rivals) => ({
  rcpa: rivals.map((competitorQty, index) => ({
    doctorId: a1.id,
    ownProductId: products[0].id,
    ownQty,
    competitorName: `Rival ${index}`,
    competitorQty,
  })),
});
const DAYS = {
  '2027-03-01': [[a1], [a1, { at: '15:00' }], [a2], [chemist, audit(99, 1)]],
  '2027-03-02': [
    [a1, { samples: [{ productId: products[0].id, qty: 3 }] }],
    [b1],
  ],
  '2027-03-03': [[a1], [b1], [chemist, audit(10, 20, 10)]],
  '2027-03-04': [[a1], [c1, { outcome: 'notMet', reason: 'Away' }]],
};
for (const [date, calls] of Object.entries(DAYS)) {
  server.clock.set(`${date}T20:00:00+05:30`);
  await rep.pushOk({
    dcrs: [closeOf(rep, date)],
    calls: calls.map(call => callOn(rep, date, ...call)),
  });
}
await outsider.pushOk({
  dcrs: [openOf(outsider, '2027-03-04')],
  calls: [
    callOn(outsider, '2027-03-04', outsider.outlets.chemist, {
      orders: [{ productId: products[1].id, qty: 2 }],
      samples: [{ productId: products[1].id, qty: 1 }],
    }),
  ],
});

const hasFields = (actual, expected) =>
  assert.deepEqual(_.pick(actual, Object.keys(expected)), expected);

test('the worked example', async () => {
  const [row] = (await runAs(manager, 'rep-scorecard', MARCH)).rows;
  hasFields(row, {
    repId: rep.id,
    fieldDays: 4,
    doctorCalls: 7,
    callAverage: 1.75,
    coveragePct: 75,
    attainmentPct: 66.7,
    compliancePct: 50,
  });
  hasFields((await runAs(manager, 'prescription-audit', MARCH)).rows[0], {
    product: 'Cardiol 10',
    ownQty: 10,
    competitorQty: 30,
    sharePct: 25,
  });
  const brands = await runAs(manager, 'prescription-audit', {
    ...MARCH,
    by: 'competitor',
  });
  assert.deepEqual(
    brands.rows.map(({ competitor, marketPct }) => [competitor, marketPct]),
    [
      ['Rival 0', 50],
      ['Our products', 25],
      ['Rival 1', 25],
    ],
  );
  const coverage = await runAs(manager, 'speciality-coverage', MARCH);
  assert.deepEqual(
    coverage.rows.map(({ speciality, listed, visited }) => [
      speciality,
      listed,
      visited,
    ]),
    [
      ['ENT', 2, 1],
      ['Cardiology', 1, 1],
      ['Unspecified', 1, 1],
    ],
  );
  const missed = await runAs(manager, 'visit-frequency', {
    ...MARCH,
    by: 'doctor',
    standing: 'unseen',
  });
  assert.deepEqual(_.map(missed.rows, 'doctor'), [c1.name]);
});

test('a zero denominator is null, and no sales differ from zero sales', async () => {
  const row = async () =>
    (await runAs(manager, 'target-achievement', { ...MARCH, by: 'rep' }))
      .rows[0];
  hasFields(await row(), {
    repId: rep.id,
    targetValue: 0,
    achievementPct: null,
    gap: null,
    salesEntries: 0,
  });
  await admin.put('/admin/targets', [
    { repId: rep.id, productId: products[0].id, month: '2027-03', qty: 10 },
  ]);
  const sale = {
    kind: 'secondary',
    month: '2027-03',
    productId: products[0].id,
    fromOutletId: rep.outlets.stockist.id,
    qty: 0,
  };
  await rep.pushOk({ sales: [{ ...sale, id: saleId(rep.id, sale) }] });
  hasFields(await row(), {
    targetValue: 50,
    achievementPct: 0,
    gap: 50,
    salesEntries: 1,
  });
  const idle = await runAs(manager, 'rep-scorecard', {
    from: '2027-03-10',
    to: '2027-03-11',
  });
  hasFields(idle.rows[0], { fieldDays: 0, callAverage: null, coveragePct: 0 });
});

test('rows are paged and sorted, and the totals cover them all', async () => {
  const query = { ...MARCH, sort: 'doctorCalls', descending: true };
  const all = await runAs(admin, 'daily-activity', query);
  const page = await runAs(admin, 'daily-activity', {
    ...query,
    limit: 2,
    offset: 2,
  });
  assert.deepEqual(_.map(all.rows, 'doctorCalls'), [2, 2, 2, 1, 0]);
  assert.deepEqual(page.rows, all.rows.slice(2, 4));
  assert.deepEqual([page.count, page.totals], [5, all.totals]);
  assert.deepEqual(
    Object.keys(page.totals).sort(),
    Object.keys(page.rows[0]).sort(),
  );
});

test('a bad filter is refused with its cause', async () => {
  const refusals = [
    [{ from: '2027-03-02', to: '2027-03-01' }, /From is after To/],
    [{ from: '2024-03-01', to: '2027-03-01' }, /at most 3 years/],
    [{ from: '2027-02-30' }, /From must be a real date/],
    [{ repId: randomUUID() }, /no such rep/],
    [{ repId: 'ravi' }, /Rep is not a valid id/],
    [{ territoryId: randomUUID() }, /no such territory/],
    [{ territoryId: 'north' }, /Territory is not a valid id/],
    [{ by: 'colour' }, /can be grouped by product, brand, rep/],
    [{ sort: 'colour' }, /no column colour/],
    [{ sort: 'colour', format: 'csv' }, /no column colour/],
    [{ sort: 'colour', format: 'xlsx' }, /no column colour/],
    [{ visitClass: 'A' }, /cannot be filtered by visitClass/],
    [{ limit: -1 }, /Limit must be between/],
    [{ format: 'pdf' }, /Format must be one of/],
  ];
  for (const [query, cause] of refusals) {
    const { status, body } = await manager.request(
      'GET',
      reportPath('order-booking', query),
    );
    assert.equal(status, 400, JSON.stringify(query));
    assert.match(body.message, cause);
  }
  assert.equal((await admin.request('GET', reportPath('gossip'))).status, 404);
  assert.equal(
    (await rep.request('GET', reportPath('order-booking'))).status,
    403,
  );
});

test('every view runs for the longest range and with blank filters', async () => {
  for (const { name, groupings } of REPORTS)
    for (const by of groupings) {
      const report = await runAs(admin, name, {
        from: '2024-03-16',
        to: '2027-03-15',
        repId: '',
        territoryId: '',
        by,
      });
      assert.ok(
        report.headline.length && report.definition,
        `${name} by ${by}`,
      );
    }
});

test('every shortcut lists only the rows with its outcome', async () => {
  for (const { name, shortcuts = [] } of REPORTS) {
    let found = 0;
    for (const { label, params } of shortcuts) {
      const report = await runAs(admin, name, { ...MARCH, ...params });
      const [{ param, value }] = report.narrowings;
      for (const row of report.rows) assert.equal(row[param], value, label);
      found += report.rows.length;
    }
    assert.equal(found > 0, shortcuts.length > 0, name);
  }
});

test('a rep or territory outside the team yields nothing', async () => {
  for (const { name, groupings } of REPORTS)
    for (const by of groupings)
      for (const filter of [
        { repId: outsider.id },
        { territoryId: outsider.territory.id },
      ])
        assert.deepEqual(
          (await runAs(manager, name, { ...MARCH, ...filter, by })).rows,
          [],
          `${name} by ${by}`,
        );
  assert.equal(
    (await runAs(admin, 'order-booking', { ...MARCH, repId: outsider.id }))
      .totals.value,
    25,
  );
});

test('a senior manager sees the teams under them', async () => {
  const senior = await addUser(server, { role: 'manager' });
  await admin.patch(`/admin/users/${manager.id}`, { managerId: senior.id });
  const { rows } = await runAs(senior, 'rep-scorecard', {
    ...MARCH,
    by: 'team',
  });
  assert.deepEqual(
    rows.map(({ team, doctorCalls }) => [team, doctorCalls]),
    [['Meera Manager', 7]],
  );
});

test('an export has every row, keeps formulas as text and negatives as numbers', async () => {
  const { body, headers } = await admin.request(
    'GET',
    reportPath('sample-dispatch', { ...MARCH, format: 'csv', limit: 1 }),
  );
  assert.match(
    headers.get('content-disposition'),
    /sample-dispatch-2027-03-01-to-2027-03-31\.csv/,
  );
  const rows = Papa.parse(body, { header: true, skipEmptyLines: true }).data;
  assert.deepEqual(
    rows.map(row => [row.Rep, row.Product, row.Balance]).sort(),
    [
      ["'=Outsider()", 'Tussin Syrup', '-1'],
      ['Ravi Rep', 'Cardiol 10', '-3'],
    ],
  );
  const bytes = await csvStream(
    [{ key: 'a', label: 'Naïve' }],
    [{ a: 'x\ny' }],
  ).toArray();
  assert.equal(Buffer.concat(bytes).toString(), '\uFEFFNaïve\r\n"x\ny"\r\n');
});

test('an export that nobody is reading holds up no other request', async () => {
  await server.sql`insert into outlets (type, name, route_area_id, territory_id)
     select 'doctor', repeat('Dr. Many ', 22) || n, ${outsider.areas.hq.id}, ${outsider.territory.id}
       from generate_series(1, 4100) n`;
  const download = await fetch(
    server.url +
      reportPath('visit-frequency', { ...MARCH, by: 'doctor', format: 'csv' }),
    {
      headers: {
        authorization: `Bearer ${admin.session.token}`,
        'accept-encoding': 'identity',
      },
    },
  );
  const { count } = await runAs(admin, 'visit-frequency', {
    ...MARCH,
    by: 'doctor',
    limit: 0,
  });
  assert.equal((await download.text()).trim().split('\r\n').length, count + 1);
  assert.equal(count, 4107);
});

test('the home names who has not reported, and what needs attention', async () => {
  server.clock.set('2027-03-08T20:00:00+05:30');
  await rep.pushOk({
    leaves: [
      {
        id: randomUUID(),
        from: '2027-03-20',
        to: '2027-03-20',
        reason: 'Wedding',
      },
    ],
  });
  const { reps, days, attention } = await manager.get('/admin/overview/today');
  assert.equal(reps, 1);
  hasFields(days[0], {
    date: '2027-03-08',
    silent: 1,
    silentReps: [{ repId: rep.id, rep: 'Ravi Rep' }],
  });
  hasFields(days[1], { date: '2027-03-07', silent: 0, away: 1 });
  hasFields(attention, {
    missedDays: 2,
    unseenClassA: 0,
    approvals: 1,
    unlocks: 0,
  });
});

test('a rep who has left owes no later day, and keeps their past', async () => {
  await admin.patch(`/admin/users/${outsider.id}`, { active: false });
  const status = await runAs(admin, 'reporting-status', MARCH);
  hasFields(_.find(status.rows, { repId: outsider.id }), {
    missed: 5,
    open: 1,
  });
  assert.ok(
    _.some((await runAs(admin, 'rep-scorecard', MARCH)).rows, {
      repId: outsider.id,
      fieldDays: 1,
    }),
  );
  const april = await runAs(admin, 'rep-scorecard', {
    from: '2027-04-01',
    to: '2027-04-30',
  });
  assert.deepEqual(_.map(april.rows, 'repId'), [rep.id]);
});
