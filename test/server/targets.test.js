import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { saleId } from '../../domain/records/ids.js';
import { asChange, monthsFrom } from '../../domain/targets/targets.js';
import { sql } from '../../server/db/sql.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { startServer } from '../support/server.js';

let server, admin, manager, rep, other, second, cardiol, tussin;

before(async () => {
  server = await startServer({ now: '2027-05-12T06:00:00Z' });
  const company = await setUpCompany(server);
  ({ admin, manager, rep } = company);
  [cardiol, tussin] = company.products;
  other = await addRep(server, { name: 'Omar Other' });
  second = await addUser(server, { role: 'admin', name: 'Bala Admin' });
});
after(() => server.stop());

const cell = (month, fields) => ({
  repId: rep.id,
  productId: cardiol.id,
  month,
  ...fields,
});
const put = (changes, client = admin) =>
  client.request('PUT', '/admin/targets', changes);
const stored = async month =>
  (
    await admin.get(
      `/admin/targets?from=${month}&to=${month}&repId=${rep.id}&productId=${cardiol.id}`,
    )
  ).map(({ qty, value }) => [qty, value])[0];
const preview = async (tool, request) =>
  (await admin.post(`/admin/targets/${tool}/preview`, request)).cells;

test('a save touches only the cells given, and prices those without a value', async () => {
  await put([
    cell('2030-01', { qty: 10 }),
    cell('2030-02', { qty: 20, value: 77.5 }),
  ]);
  assert.deepEqual((await put([cell('2030-01', { qty: 11 })])).body, {
    changed: 1,
    unchanged: 0,
  });
  assert.deepEqual(await stored('2030-01'), [11, 55]);
  assert.deepEqual(await stored('2030-02'), [20, 77.5]);
});

test('a removed target leaves the phone too', async () => {
  await put([cell('2030-03', { qty: 10 })]);
  const { cursor } = await rep.pull();
  await put([cell('2030-03', { qty: null })]);
  assert.equal(await stored('2030-03'), undefined);
  const { changes } = await rep.pull({ since: cursor });
  assert.deepEqual(
    changes.targets.map(target => [target.month, target.deleted]),
    [['2030-03', true]],
  );
});

test('bad input names its cause and saves nothing', async () => {
  for (const [fields, cause] of [
    [{ qty: -1 }, /Quantity must be between 0/],
    [{ qty: 'ten' }, /Quantity must be a number/],
    [{ qty: 1.5 }, /whole number/],
    [{}, /Quantity is required/],
    [{ qty: null, value: 5 }, /a value but no quantity/],
    [{ qty: 1, value: -5 }, /Value must be between 0/],
    [{ qty: 1, month: '2030-13' }, /Month must be a month/],
    [{ qty: 1, repId: manager.id }, /No rep has the id/],
    [{ qty: 1, productId: randomUUID() }, /No product has the id/],
    [
      { qty: 1, month: '2030-04' },
      /Ravi Rep, Cardiol 10, 2030-04 is given twice/,
    ],
  ]) {
    const { status, body } = await put([
      cell('2030-04', { qty: 1 }),
      cell('2030-05', fields),
    ]);
    assert.equal(status, 400);
    assert.match(body.message, cause);
  }
  assert.equal(await stored('2030-04'), undefined);
  assert.match(
    (await put(Array(100_001).fill({}))).body.message,
    /at most 100,000/,
  );
  for (const query of [
    'from=2030-02&to=2030-01',
    'from=2020-01&to=2030-01',
    'from=soon&to=2030-01',
  ])
    assert.equal(
      (await admin.request('GET', `/admin/targets?${query}`)).status,
      400,
    );
});

test('of two admins who save one cell at once, one wins and the other is told', async () => {
  const answers = await Promise.all(
    [admin, second].map((client, index) =>
      put(
        [
          cell('2030-06', { qty: index + 1, expected: null }),
          cell(`2030-0${7 + index}`, { qty: 9 }),
        ],
        client,
      ),
    ),
  );
  assert.deepEqual(answers.map(answer => answer.status).sort(), [200, 409]);
  const winner = answers.findIndex(answer => answer.status === 200);
  const { message, cells } = answers[1 - winner].body;
  assert.match(message, /Ravi Rep, Cardiol 10, 2030-06/);
  assert.deepEqual(
    cells.map(({ month, current, changedBy }) => [
      month,
      current.qty,
      changedBy,
    ]),
    [['2030-06', winner + 1, ['Asha Admin', 'Bala Admin'][winner]]],
  );
  assert.equal(await stored(`2030-0${8 - winner}`), undefined);
  const repeat = await put([
    cell('2030-06', { qty: winner + 1, expected: null }),
  ]);
  assert.deepEqual(repeat.body, { changed: 0, unchanged: 1 });
});

test('the history has each change once, with who made it and what it replaced', async () => {
  const mine = qty => [
    { repId: other.id, productId: tussin.id, month: '2031-01', qty },
  ];
  for (const [qty, client] of [[2], [2], [4, second], [null], [6]]) {
    server.clock.advance({ minutes: 1 });
    await put(mine(qty), client);
  }
  const { rows, count } = await admin.get(
    `/admin/targets/history?repId=${other.id}&productId=${tussin.id}`,
  );
  assert.equal(count, 4);
  assert.deepEqual(
    rows.map(row => [row.userId, row.oldQty, row.newQty, row.newValue]),
    [
      [admin.id, null, 6, 75],
      [admin.id, 4, null, null],
      [second.id, 2, 4, 50],
      [admin.id, null, 2, 25],
    ],
  );
  await assert.rejects(
    server.database.asUser(admin.id, tx =>
      tx.rows(sql`delete from target_changes`),
    ),
    /permission denied/,
  );
});

test('reps and managers cannot write targets or norms, by the API or in the database', async () => {
  for (const client of [rep, manager]) {
    assert.equal(
      (await put([cell('2030-01', { qty: 1 })], client)).status,
      403,
    );
    assert.equal(
      (await client.request('DELETE', '/admin/norms/2027-01')).status,
      403,
    );
    for (const statement of [
      sql`update targets set qty = 0`,
      sql`select from target_changes`,
    ])
      await assert.rejects(
        server.database.asUser(client.id, tx => tx.rows(statement)),
        /permission denied/,
      );
  }
});

test('a copy grows the year, previews without changing, and can spare filled cells', async () => {
  await put(monthsFrom('2032-04', 12).map(month => cell(month, { qty: 3 })));
  await put([cell('2033-04', { repId: other.id, qty: 99 })]);
  const request = {
    sourceRepId: rep.id,
    repIds: [other.id],
    sourceMonth: '2032-04',
    month: '2033-04',
    span: 12,
    growthPct: 10,
  };
  const cells = await preview('copy', request);
  assert.deepEqual(
    cells.map(({ month }) => month),
    monthsFrom('2033-04', 12),
  );
  assert.equal(sumBy(cells, 'after.qty'), 40);
  assert.deepEqual(await preview('copy', request), cells);
  assert.equal(
    (await preview('copy', { ...request, onlyBlanks: true }))[0].after.qty,
    99,
  );
  assert.equal((await put(cells.map(asChange))).body.changed, 12);
  const empty = await admin.request('POST', '/admin/targets/copy/preview', {
    ...request,
    sourceMonth: '2040-04',
  });
  assert.match(empty.body.message, /no targets to copy/);
});

test('a split and a spread follow past sales, and say when there are none', async () => {
  for (const [seller, month, qty] of [
    [rep, '2027-02', 10],
    [rep, '2027-03', 20],
    [other, '2027-03', 10],
  ]) {
    const sale = {
      kind: 'secondary',
      month,
      productId: tussin.id,
      fromOutletId: seller.outlets.stockist.id,
      qty,
    };
    await seller.pushOk({ sales: [{ ...sale, id: saleId(seller.id, sale) }] });
  }
  const request = {
    repIds: [rep.id, other.id],
    productId: tussin.id,
    month: '2028-01',
    qty: 101,
    basis: 'sales',
  };
  const quantities = cells => cells.map(({ after: { qty } }) => qty);
  assert.deepEqual(
    quantities(await preview('split', { ...request, span: 1 })),
    [76, 25],
  );
  assert.deepEqual(
    quantities(await preview('split', { ...request, span: 1, basis: 'even' })),
    [51, 50],
  );
  assert.deepEqual(
    quantities(await preview('spread', { ...request, repIds: [rep.id] })),
    [0, 34, 67, ...Array(9).fill(0)],
  );
  const none = await admin.request('POST', '/admin/targets/spread/preview', {
    ...request,
    productId: cardiol.id,
  });
  assert.match(none.body.message, /no past sales of Cardiol 10/);
});

test('norms reach the phone, and can be taken back', async () => {
  const norms = {
    classA: 4,
    classB: 2,
    classC: 1,
    unclassed: 0,
    callsPerDay: 12,
  };
  await admin.put('/admin/norms/2027-06', norms);
  assert.equal((await rep.pull()).changes.visitNorms[0].classA, 4);
  const refused = await admin.request('PUT', '/admin/norms/2027-06', {
    ...norms,
    classA: 32,
  });
  assert.match(refused.body.message, /Class A must be between 0 and 31/);
  await admin.delete('/admin/norms/2027-06');
  assert.deepEqual(await admin.get('/admin/norms'), []);
});

test('both exports come back unchanged, and an edited one changes only its edits', async () => {
  const add = product =>
    admin.post('/admin/products', { price: 3, ...product });
  const awkward = [
    await add({ name: 'Twin, "Forte"', packSize: '10 ml' }),
    await add({ name: 'Twin, "Forte"', packSize: '20 ml' }),
    await add({ name: '=Süper+', packSize: '1 kit' }),
    await add({ name: 'Numbered', code: '0042' }),
  ];
  await put([
    cell('2035-04', { qty: 1200, value: 999.99 }),
    cell('2035-06', { qty: 0 }),
    ...awkward.map(({ id }, index) =>
      cell('2035-05', { productId: id, qty: 7 + index }),
    ),
  ]);
  await server.sql`update products set active = false where id = ${awkward[3].id}`;
  const exported = layout =>
    admin.get(`/admin/targets/export?from=2035-04&to=2036-03&layout=${layout}`);
  const upload = file => admin.post('/admin/master/targets/commit', file);

  for (const layout of ['long', 'across']) {
    const { created, updated, errors } = await upload(await exported(layout));
    assert.deepEqual(
      { created, updated, errors },
      { created: 0, updated: 0, errors: [] },
      layout,
    );
  }
  await upload((await exported('across')).replace('1200,,0', '1200,50,0'));
  assert.deepEqual(
    [await stored('2035-04'), await stored('2035-05')],
    [
      [1200, 999.99],
      [50, 250],
    ],
  );
  const { rows } = await admin.get(
    `/admin/targets/history?productId=${cardiol.id}&limit=1`,
  );
  assert.deepEqual(
    [rows[0].month, rows[0].oldQty, rows[0].newQty],
    ['2035-05', null, 50],
  );
});
