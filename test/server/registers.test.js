import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import _ from 'lodash';
import { LIMITS } from '../../domain/values/limits.js';
import { REPORTS } from '../../server/reports/catalogue.js';
import { addRep, callOn, closeOf, setUpCompany } from '../support/company.js';
import { reportPath, runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';
import { readWorkbook } from '../support/workbook.js';

const PERIOD = { from: '2027-02-01', to: '2027-03-31' };
const server = await startServer({ now: '2027-02-09T08:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const [cardiol, tussin] = products;
const { doctor, chemist, stockist, exDoctor } = rep.outlets;
const of = ({ id }, qty) => [{ productId: id, qty }];

async function work(date, ...calls) {
  server.clock.set(`${date}T20:00:00+05:30`);
  await rep.pushOk({
    dcrs: [closeOf(rep, date)],
    calls: calls.map(call => callOn(rep, date, ...call)),
  });
}
await admin.patch(`/admin/users/${rep.id}`, { employeeCode: '007' });
await admin.patch(`/admin/users/${manager.id}`, { employeeCode: 'M1' });
await admin.patch(`/admin/outlets/${doctor.id}`, { code: '=D1' });
await admin.patch(`/admin/outlets/${stockist.id}`, { code: 'S1' });
// Cardiol costs 5 on the first day and 8 afterwards.
await work(
  '2027-02-09',
  [
    doctor,
    {
      at: '10:00',
      samples: of(cardiol, 2),
      productsDetailed: [tussin.id, cardiol.id],
    },
  ],
  [
    chemist,
    {
      at: '11:00',
      samples: of(cardiol, 1),
      orders: of(tussin, 4),
      stockistId: stockist.id,
    },
  ],
  [exDoctor, { at: '12:00', outcome: 'notMet', reason: 'Away' }],
);
await admin.patch(`/admin/products/${cardiol.id}`, { price: 8 });
await work(
  '2027-02-10',
  [doctor, { samples: of(cardiol, 3) }],
  [doctor, { at: '15:00' }],
);
await work('2027-03-02', [doctor]);
await manager.signInAgain();

async function workbookOf(name, query) {
  const reply = await fetch(
    server.url + reportPath(name, { ...query, format: 'xlsx' }),
    {
      headers: { authorization: `Bearer ${manager.session.token}` },
    },
  );
  assert.match(reply.headers.get('content-disposition'), /\.xlsx"$/);
  return readWorkbook(await reply.arrayBuffer());
}
const cells = (rows, ...keys) => rows.map(row => _.at(row, keys));

test('the call register has a row for each line, with its codes', async () => {
  const { rows, totals } = await runAs(manager, 'call-register', {
    ...PERIOD,
    by: 'line',
  });
  assert.deepEqual(
    cells(
      rows,
      'outletCode',
      'lineKind',
      'productCode',
      'sampleQty',
      'orderQty',
      'value',
      'stockistCode',
    ),
    [
      ['=D1', 'Sample', cardiol.code, 3, 0, 0, null],
      ['=D1', 'Detailed', cardiol.code, 0, 0, 0, null],
      ['=D1', 'Detailed', tussin.code, 0, 0, 0, null],
      ['=D1', 'Sample', cardiol.code, 2, 0, 0, null],
      [null, 'Order', tussin.code, 0, 4, 50, 'S1'],
      [null, 'Sample', cardiol.code, 1, 0, 0, null],
    ],
  );
  const calls = await runAs(manager, 'call-register', PERIOD);
  assert.deepEqual(
    cells([totals, calls.totals], 'sampleQty', 'orderQty', 'value'),
    [
      [6, 4, 50],
      [6, 4, 50],
    ],
  );
  assert.deepEqual(_.at(calls.totals, 'calls', 'met'), [6, 5]);
});

test('samples are valued at the price of their day, and the grid has each day once', async () => {
  const samples = await runAs(manager, 'sample-register', PERIOD);
  assert.deepEqual(cells(samples.rows, 'doctorCode', 'qty', 'value'), [
    ['=D1', 5, 34],
  ]);
  const { rows } = await runAs(manager, 'visit-register', PERIOD);
  assert.deepEqual(cells(rows, 'days202702', 'days202703', 'visits'), [
    ['9, 10', '2', 3],
    [null, null, 0],
    [null, null, 0],
  ]);
});

test('every view’s workbook has its rows, figures and employee codes', async () => {
  for (const { name, groupings } of REPORTS)
    for (const by of groupings) {
      const query = { ...PERIOD, by };
      const report = await runAs(manager, name, query);
      const { values } = await workbookOf(name, query);
      const [, , [definition], , header, ...rows] = values;
      const columns = report.columns.filter(
        ({ type, hidden }) => type !== 'days' && !hidden,
      );
      assert.equal(definition, report.definition);
      assert.deepEqual(header, _.map(columns, 'label'));
      columns.forEach(({ key, type }, index) => {
        if (['text', 'number', 'money', 'average'].includes(type))
          assert.deepEqual(
            rows.map(row => row[index] ?? ''),
            report.rows.map(row => row[key] ?? ''),
            `${key} of ${name} by ${by}`,
          );
      });
      for (const { repId, teamId, employeeCode } of report.rows)
        if (repId || teamId) assert.equal(employeeCode, repId ? '007' : 'M1');
    }
});

test('a workbook names its filters, and says when figures cover more than its dates', async () => {
  const part = { from: '2027-02-05', to: '2027-03-02' };
  const { values } = await workbookOf('expenses', {
    ...part,
    repId: rep.id,
    teamId: manager.id,
  });
  assert.deepEqual(values[1], [
    '5 Feb 2027 to 2 Mar 2027 · Rep: Ravi Rep · Team: Meera Manager · Expenses are monthly, so they cover the whole of Feb 2027 to Mar 2027.',
  ]);
  assert.equal((await runAs(manager, 'expenses', PERIOD)).note, undefined);
});

test('an export or a register past its limit is refused with what to do', async t => {
  const limits = { ...LIMITS };
  t.after(() => Object.assign(LIMITS, limits));
  const ask = format =>
    manager.request('GET', reportPath('call-register', { ...PERIOD, format }));

  Object.assign(LIMITS, { workbookRows: 5, registerCalls: 6 });
  const refused = await ask('xlsx');
  assert.equal(refused.status, 400);
  assert.match(refused.body.message, /at most 5 rows.*CSV/);
  assert.equal((await ask('csv')).status, 200);
  LIMITS.registerCalls = 5;
  assert.match((await ask('json')).body.message, /at most 5 calls/);
});

test('a long list of calls is exported in parts, with the same rows', async t => {
  const limits = { ...LIMITS };
  t.after(() => Object.assign(LIMITS, limits));
  const transactions = t.mock.method(server.database, 'asUser').mock;
  const views = [
    ['call-register', { by: 'call' }],
    ['call-register', { by: 'line', sort: 'date' }],
    ['sample-register', { by: 'call' }],
  ];
  const read = async ([name, query]) =>
    (await workbookOf(name, { ...PERIOD, ...query })).values;
  const whole = await Promise.all(views.map(read));
  const byValue = ['call-register', { sort: 'value', descending: true }];
  const sorted = await read(byValue);

  LIMITS.exportPartRows = 1;
  transactions.resetCalls();
  assert.deepEqual(await Promise.all(views.map(read)), whole);
  // One to begin each, and one for each day with a row.
  assert.equal(transactions.callCount(), 3 + 3 + 2 + 2);
  assert.deepEqual(await read(byValue), sorted);
  LIMITS.sortedExportRows = 1;
  assert.deepEqual(await read(byValue), whole[0]);

  LIMITS.workbookRows = 5;
  const refused = await manager.request(
    'GET',
    reportPath('call-register', { ...PERIOD, by: 'line', format: 'xlsx' }),
  );
  assert.match(refused.body.message, /at most 5 rows/);
});

test('each register applies a drill-down filter or refuses it in words', async () => {
  const filters = { productId: cardiol.id, doctorId: doctor.id };
  for (const { name, groupings } of _.filter(REPORTS, { section: 'Registers' }))
    for (const by of groupings)
      for (const [param, id] of Object.entries(filters)) {
        const { status, body } = await manager.request(
          'GET',
          reportPath(name, { ...PERIOD, by, [param]: id }),
        );
        if (status === 400) assert.match(body.message, /be filtered by/);
        else assert.ok(body.count > 0, `${name} by ${by} with ${param}`);
      }
});

test('a doctor who has left the team keeps their code in its registers', async () => {
  const other = await addRep(server);
  server.clock.set('2027-04-02T12:00:00+05:30');
  await admin.patch(`/admin/outlets/${doctor.id}`, {
    routeAreaId: other.areas.hq.id,
  });
  const { rows } = await runAs(manager, 'sample-register', PERIOD);
  assert.deepEqual(_.map(rows, 'doctorCode'), ['=D1']);
});

test('names with accents or apostrophes sort among the others', async () => {
  const names = [
    'Dr. Ida',
    'Dr. Inês',
    'Dr. Ira',
    'Dr. Obi',
    'Dr. O’Hara',
    "Dr. O'Neil",
  ];
  for (const name of names)
    await admin.post('/admin/outlets', {
      type: 'doctor',
      name,
      speciality: 'Urology',
      routeAreaId: rep.areas.hq.id,
    });
  const { rows } = await runAs(manager, 'visit-frequency', {
    by: 'doctor',
    speciality: 'Urology',
    sort: 'doctor',
  });
  assert.deepEqual(_.map(rows, 'doctor'), names);
});
