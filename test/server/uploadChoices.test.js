import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRep } from '../support/company.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';
import { workbookOf } from '../support/workbooks.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;
const upload = uploader(server);
const { preview, commit, tryCommit } = upload;
const mapped = mapping => upload.with({ mapping });
const answering = answers => mapped({ answers });
const rep = await addRep(server);

async function routeOf(territory) {
  const all = await admin.get('/admin/territories');
  return all
    .find(({ name }) => name === territory)
    .routeAreas.map(
      one => `${one.sequence} ${one.name} ${one.category} ${one.distanceKm}`,
    );
}
const asked = ({ questions }) =>
  questions.flatMap(({ topic, items }) =>
    items.map(({ subject, rows, answer }) => [topic, subject, rows, answer]),
  );

test('towns listed as territories of an HQ become its areas, numbered from 1', async () => {
  await commit(
    'territories',
    'Sr No,HQ,Territory,Territory Type,Kms',
    '8,Kota,Dam Road,HQ,0',
    '9,Kota,Bundi,EX,38',
    '10,Agra,Fort,OS,120',
  );
  assert.deepEqual(await routeOf('Kota'), ['1 Dam Road HQ 0', '2 Bundi EX 38']);
  assert.deepEqual(await routeOf('Agra'), ['1 Fort OUT 120']);
});

test('a default that decides pay is not taken beside an unread column', async () => {
  const file = ['Territory,Area,Allowance,How far', 'Gaya,Bodh,EX,15'];
  assert.match(
    (await commit('territories', ...file)).errors[0].message,
    /Category, which decides pay. Not read: “Allowance”, “How far”/,
  );
  const accepted = await answering({
    defaults: { category: 'accept' },
  }).preview('territories', ...file);
  assert.equal(accepted.rows[0].category, 'HQ');
  const columns = { Allowance: 'category' };
  assert.deepEqual(
    asked(await mapped({ columns }).preview('territories', ...file)),
    [['defaults', 'distanceKm', 1, null]],
  );
  await mapped({ columns: { ...columns, 'How far': 'distanceKm' } }).commit(
    'territories',
    ...file,
  );
  assert.deepEqual(await routeOf('Gaya'), ['1 Bodh EX 15']);
});

test('what was said of one file does not decide pay in the next', async () => {
  const header = 'Territory,Area,,Note';
  await mapped({ columns: { 'Column C': 'distanceKm', Note: null } }).commit(
    'territories',
    header,
    'Puri,Beach,4,busy',
  );
  const next = [header, 'Puri,Konark,752,EX'];
  assert.deepEqual(asked(await preview('territories', ...next)), [
    ['defaults', 'category', 1, null],
  ]);
  await answering({ defaults: { category: 'accept' } }).commit(
    'territories',
    ...next,
  );
  assert.deepEqual(await routeOf('Puri'), ['1 Beach HQ 4', '2 Konark HQ 0']);
});

test('every listed question can be answered by itself', async () => {
  const names = Array.from({ length: 200 }, (_, at) => `गांधी नगर ${at}`);
  const areas = Object.fromEntries(names.map(name => [`${name}, Kota`, 'HQ']));
  const report = await answering({ areas }).preview(
    'chemists',
    'Name,Territory,Area',
    ...names.map((name, at) => `Chemist ${at},Kota,${name}`),
  );
  assert.deepEqual(outcome(report), [200, 0, 0, []]);
});

test('a file of another kind is refused until the admin insists', async () => {
  for (const header of [
    'Name,Area',
    'Name,Area,Speciality',
    'Doctor Name,Territory,Area',
  ]) {
    const { status, body } = await tryCommit('territories', header, 'A,B,C');
    assert.deepEqual([status, body.source.looksLike.entity], [400, 'doctors']);
    const insisting = mapped({
      confirmed: true,
      columns: { Name: 'territory' },
      answers: { defaults: { category: 'accept' } },
    });
    assert.equal(
      (await insisting.preview('territories', header, 'A,B')).created,
      1,
    );
  }
});

test('names are whole, and unknown values are asked once and remembered', async () => {
  const file = [
    'Name,Surname,Area,Category',
    'Asha,Rao,Bundi,Super Core',
    'Dr Vijay Sen,Sen,Bundi,SUPER CORE',
    'Mira,Das,Bundi,A+',
  ];
  assert.deepEqual(asked(await preview('doctors', ...file)), [
    ['visitClass', 'Super Core', 2, null],
    ['visitClass', 'A+', 1, null],
  ]);
  const { rows } = await answering({
    visitClass: { 'Super Core': 'A', 'A+': '' },
  }).commit('doctors', ...file);
  assert.deepEqual(
    rows.map(one => [one.name, one.visitClass]),
    [
      ['Asha Rao', 'A'],
      ['Dr Vijay Sen', 'A'],
      ['Mira Das', null],
    ],
  );

  const next = ['Doctor,Area,Class', 'Dr Next,Bundi,super core'];
  assert.equal((await preview('doctors', ...next)).rows[0].visitClass, 'A');
  await answering({ visitClass: { 'Super core': 'B' } }).commit(
    'doctors',
    ...next,
  );
  assert.equal((await preview('doctors', ...file)).rows[0].visitClass, 'B');
  assert.deepEqual(
    outcome(
      await answering({ visitClass: { 'super core': 'Z' } }).preview(
        'doctors',
        ...next,
      ),
    ),
    [0, 0, 0, [2]],
  );
});

test('a price list asks which price, remembers it, and shows what changes', async () => {
  const list = ptr =>
    workbookOf({
      Prices: [
        ['Item', 'MRP', 'PTR'],
        ['Zincol', 120, ptr],
      ],
    });
  const { body } = await tryCommit('products', list(85));
  assert.deepEqual(body.source.missing, [
    { key: 'price', candidates: ['MRP', 'PTR'] },
  ]);
  await upload
    .with({ fileName: 'April.xlsx', mapping: { columns: { PTR: 'price' } } })
    .commit('products', list(85));
  const [{ details }] = (await admin.get('/admin/audit-log')).rows;
  assert.deepEqual([details.fileName, details.sheet], ['April.xlsx', 'Prices']);
  assert.deepEqual((await preview('products', list(90))).changes, [
    {
      row: 2,
      record: 'Zincol',
      differences: [{ key: 'price', before: 85, after: 90 }],
    },
  ]);
  for (const mapping of [
    { columns: { PTR: 'cost' } },
    { values: { isNew: 'Perhaps' } },
    { colums: {} },
    5,
  ])
    assert.equal(
      (await mapped(mapping).tryCommit('products', 'Name,Price')).status,
      400,
    );
});

test('unknown areas are created, or taken for stored ones', async () => {
  const file = [
    'Name,Area',
    'Om Agency,Baran',
    'Sai Agency,baran',
    'Jai Agency,Bundee',
  ];
  const values = { territory: 'Kota' };
  const seen = await mapped({ values }).preview('stockists', ...file);
  assert.deepEqual(asked(seen), [
    ['areas', 'Baran, Kota', 2, null],
    ['areas', 'Bundee, Kota', 1, null],
  ]);
  const bundi = seen.questions[0].items[1].options.find(
    ({ label }) => label === 'Same as Bundi',
  );
  const areas = { '*': 'EX', 'Bundee, Kota': bundi.value };
  const withDistance = km =>
    mapped({ values, answers: { areas, distances: { 'Baran, Kota': km } } });
  for (const km of ['', 'far', '-5']) {
    const report = await withDistance(km).preview('stockists', ...file);
    assert.deepEqual(outcome(report), [1, 0, 0, [2, 3]]);
    assert.equal(Boolean(report.questions[1].items[0].error), Boolean(km));
  }
  const answered = withDistance('72,5');
  assert.deepEqual(
    (await answered.commit('stockists', ...file)).rows.map(one => one.area),
    ['Baran', 'Baran', 'Bundi'],
  );
  assert.deepEqual(outcome(await answered.commit('stockists', ...file)), [
    0,
    0,
    3,
    [],
  ]);
  assert.deepEqual((await routeOf('Kota')).slice(2), ['3 Baran EX 72.5']);
});

test('an invoice register loads as sales', async () => {
  const values = { kind: 'Primary', month: 'Feb-27', rep: rep.user.email };
  await mapped({ values }).commit(
    'sales',
    'Bill No,Party Name,Item,Qty,Amount',
    '1,Om Agency,Zincol,10,800',
    '2,Om Agency,Zincol,5,400',
  );
  assert.deepEqual(
    await server.sql`select kind, month, to_name, qty, value from sales`,
    [
      {
        kind: 'primary',
        month: '2027-02',
        toName: 'Om Agency',
        qty: 15,
        value: 1200,
      },
    ],
  );
  const { changes } = await mapped({ values }).preview(
    'sales',
    'Party,Item,Qty,Amount',
    'Om Agency,Zincol,10,800',
    'Om Agency,Zincol,6,400',
  );
  assert.deepEqual(
    changes.map(change => change.differences),
    [[{ key: 'qty', before: 15, after: 16 }]],
  );
});

test('another spelling makes no new outlet, and one that has moved is asked about', async () => {
  await commit('doctors', 'Name,Area,Code', 'Dr. José D’Sa,Bundi,J1');
  const file = ['Name,Area', 'JOSE DSA,Bundi'];
  assert.deepEqual(outcome(await commit('doctors', ...file)), [0, 0, 1, []]);

  for (const area of ['Dam Road', 'Fort']) {
    const move = ['Name,Area,Code', `Dr. José D’Sa,${area},J1`];
    assert.equal(
      (await preview('doctors', ...move)).changes[0].differences[0].after,
      area,
    );
    await commit('doctors', ...move);
    assert.match(
      (await commit('doctors', ...file)).errors[0].message,
      new RegExp(`may be “Dr. José D’Sa” of ${area}`),
    );
  }
  const deciding = answer =>
    answering({ duplicates: { '*': answer } }).commit('doctors', ...file);
  assert.deepEqual(outcome(await deciding('skip')), [0, 0, 1, []]);
  assert.deepEqual(outcome(await deciding('add')), [1, 0, 0, []]);
  assert.deepEqual(outcome(await commit('doctors', ...file)), [0, 0, 1, []]);

  await commit('doctors', 'Name,Area,Phone', 'Dr Jain,Bundi,9800000001');
  assert.deepEqual(
    outcome(
      await preview(
        'doctors',
        'Name,Area,Phone',
        'Dr Jain,Dam Road,9800000002',
        'Dr Jain,Fort,+91 98000 00001',
      ),
    ),
    [1, 0, 0, [3]],
  );
});

test('a dispatch without a reference is replaced only when the admin says so', async () => {
  const file = qty => [
    'Rep,Product,Date,Qty',
    `${rep.user.email},Zincol,2027-03-01,${qty}`,
  ];
  const stored = () => server.sql`select qty from dispatches`;
  await commit('dispatches', ...file(100));
  assert.deepEqual(outcome(await commit('dispatches', ...file(100))), [
    0,
    0,
    1,
    [],
  ]);
  assert.deepEqual(outcome(await commit('dispatches', ...file(30))), [
    0,
    0,
    0,
    [2],
  ]);
  await answering({ replace: { '*': 'skip' } }).commit(
    'dispatches',
    ...file(30),
  );
  assert.deepEqual(await stored(), [{ qty: 100 }]);
  await answering({ replace: { '*': 'replace' } }).commit(
    'dispatches',
    ...file(30),
  );
  assert.deepEqual(await stored(), [{ qty: 30 }]);
});

test('targets come back from their export whatever a product’s code', async () => {
  const codes = [
    'NA',
    'nil',
    '-',
    'N/A',
    '1E+5',
    '1234567.0',
    'Total',
    'Zincol',
  ];
  for (const [at, code] of codes.entries())
    await admin.post('/admin/products', { name: `Odd ${at}`, code, price: 5 });
  await commit(
    'targets',
    'Rep,Product,Month,Qty',
    ...codes.map((_, at) => `${rep.user.email},Odd ${at},2027-04,${at + 1}`),
  );
  for (const layout of ['long', 'across']) {
    const file = await admin.get(
      `/admin/targets/export?from=2027-04&to=2027-04&layout=${layout}`,
    );
    const { created, updated, unchanged, errors } = await preview(
      'targets',
      file,
    );
    assert.deepEqual([created, updated, errors], [0, 0, []]);
    assert.ok(unchanged >= codes.length);
  }
});
