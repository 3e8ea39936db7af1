import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { identifier, raw } from '../../server/db/sql.js';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, manager, products } = await setUpCompany(server);
const { commit } = uploader(server);

const storedFor = (rep, table, columns) =>
  server.sql`select ${raw(columns)} from ${identifier(table)}
      where rep_id = ${rep.id} and not deleted order by ${raw(columns)}`.then(
    rows => rows.map(Object.values),
  );

// A rep whose stockist and chemist have the codes S and C with the territory's name after them.
async function repWithTrade(territoryName) {
  const rep = await addRep(server, { territoryName });
  const file = (name, letter) => [
    'name,area,territory,code',
    `${name},Town Centre,${territoryName},${letter}${territoryName}`,
  ];
  await commit('stockists', ...file('Delta Distributors', 'S'));
  await commit('chemists', ...file('City Chemist', 'C'));
  return rep;
}

test('targets come in a row per month, or with months across', async () => {
  const rep = await addRep(server);
  const { email } = rep.user;
  const long = await commit(
    'targets',
    'rep,product,month,Target Qty,Target Value',
    `${email},P1,Apr-27,100,450`,
    `${email.toUpperCase()},tussin syrup,2027-04,10,`,
    `${email},Cardiol 10,2027-04,1,`,
    `${manager.user.email},P1,2027-04,1,`,
    `${email},P9,2027-04,1,`,
  );
  assert.deepEqual(outcome(long), [2, 0, 0, [4, 5, 6]]);

  const across = await commit(
    'targets',
    'rep,product,Apr-27,May-27',
    `${email},P1,100,"1,200"`,
    `${email},P2,,-`,
  );
  assert.deepEqual(outcome(across), [0, 1, 1, []]);
  assert.deepEqual(await storedFor(rep, 'targets', 'month, qty, value'), [
    ['2027-04', 10, 125],
    ['2027-04', 100, 450],
    ['2027-05', 1200, 6000],
  ]);
});

test('both exports of targets upload again with nothing changed', async () => {
  const rep = await addRep(server);
  const targets = [];
  for (const packSize of ['', '+5 free', '30 g']) {
    const product = await admin.post('/admin/products', {
      name: '=Gel, "new"',
      packSize,
      price: 3,
    });
    targets.push({
      repId: rep.id,
      productId: product.id,
      month: '2028-01',
      qty: 1200,
      value: 99.5,
    });
  }
  await admin.put('/admin/targets', targets);
  for (const layout of ['long', 'across']) {
    const file = await admin.get(
      `/admin/targets/export?from=2028-01&to=2028-12&layout=${layout}`,
    );
    const { created, updated, unchanged, errors } = await commit(
      'targets',
      file,
    );
    assert.deepEqual([created, updated, errors], [0, 0, []]);
    assert.ok(unchanged >= targets.length);
  }
});

test('sales are netted, credited to the buyer’s rep and replaced', async () => {
  const [rep, neighbour] = [
    await repWithTrade('Agra'),
    await repWithTrade('Mathura'),
  ];
  const header = 'kind,month,product,qty,value,from,to';
  const file = [
    header,
    'secondary,2027-02,P1,30,,SMathura,CAgra',
    'Secondary,Feb-27,P1,(4),,SMathura,CAgra',
    'primary,2027-02,P1,100,480,,SAgra',
    'secondary,2027-02,P1,1,,SAgra,City Chemist',
    'primary,2027-02,P1,1,,,CAgra',
    'primary,2027-02,P1,1,,SAgra,SMathura',
    'secondary,2027-02,P1,-1,5,SAgra,',
    'secondary,2027-02,P1,1,,,',
  ];
  const report = await commit('sales', ...file);
  assert.deepEqual(outcome(report), [3, 0, 0, [5, 6, 7, 8, 9]]);
  [
    /could mean \d+ outlets/,
    /goes to a stockist/,
    /has no seller/,
    /opposite signs/,
    /Give the rep/,
  ].forEach((cause, at) => assert.match(report.errors[at].message, cause));
  assert.deepEqual(
    await storedFor(
      rep,
      'sales',
      'kind, qty, value, source, from_name, to_name, territory_id',
    ),
    [
      [
        'primary',
        100,
        480,
        'upload',
        null,
        'Delta Distributors',
        rep.territory.id,
      ],
      [
        'secondary',
        26,
        130,
        'upload',
        'Delta Distributors',
        'City Chemist',
        rep.territory.id,
      ],
    ],
  );
  assert.deepEqual(await storedFor(neighbour, 'sales', 'qty'), []);

  assert.equal((await commit('sales', ...file)).unchanged, 3);
  await commit('sales', header, 'secondary,2027-02,P1,7,,SMathura,CAgra');
  assert.deepEqual(await storedFor(rep, 'sales', 'qty, value'), [
    [7, 35],
    [100, 480],
  ]);
});

test('an old sales file is harmless after a handover and a new price', async () => {
  const rep = await repWithTrade('Kota');
  await commit('products', 'name,price', 'Balm,10');
  const file = [
    'kind,month,product,qty,from',
    'secondary,2027-01,Balm,3,SKota',
  ];
  await commit('sales', ...file);

  await commit('products', 'name,price', 'Balm,20');
  server.clock.advance({ days: 1 });
  await addUser(server, { territoryIds: [rep.territory.id] });
  const shared = await commit(
    'sales',
    file[0],
    'secondary,2027-03,Balm,3,SKota',
  );
  assert.match(shared.errors[0].message, /has 2 reps/);
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });
  assert.deepEqual(outcome(await commit('sales', ...file)), [0, 0, 1, []]);
  assert.deepEqual(await storedFor(rep, 'sales', 'qty, value'), [[3, 30]]);
});

test('a rep who left or was promoted keeps the sales of their last month', async () => {
  for (const [town, change] of Object.entries({
    Ajmer: { active: false },
    Alwar: { role: 'manager' },
  })) {
    const rep = await repWithTrade(town);
    const file = [
      'kind,month,product,qty,from',
      `secondary,2027-03,P1,3,S${town}`,
    ];
    await commit('sales', ...file);
    await admin.patch(`/admin/users/${rep.id}`, change);
    server.clock.advance({ days: 1 });
    assert.deepEqual(outcome(await commit('sales', ...file)), [0, 0, 1, []]);
  }
});

test('dispatches go by rep, product, date and reference', async () => {
  const rep = await addRep(server);
  const row = rest => `${rep.user.email},P1,5-Mar-27,${rest}`;
  const header = 'rep,product,date,qty,Challan No';
  const first = await commit(
    'dispatches',
    header,
    row('10,DC-1'),
    row('20,'),
    row('30,dc-1'),
  );
  assert.deepEqual(outcome(first), [2, 0, 0, [4]]);

  const { rows } = await admin.get(
    `/admin/dispatches?month=2027-03&repId=${rep.id}`,
  );
  await admin.delete(
    `/admin/dispatches/${rows.find(one => !one.reference).id}`,
  );
  const second = await commit('dispatches', header, row('15,dc-1'), row('20,'));
  assert.deepEqual(outcome(second), [1, 1, 0, []]);
  assert.deepEqual(await storedFor(rep, 'dispatches', 'qty, reference'), [
    [15, 'DC-1'],
    [20, ''],
  ]);
});

test('an admin enters, corrects and removes a dispatch, and phones follow', async () => {
  const [rep, other] = [await addRep(server), await addRep(server)];
  const given = {
    repId: rep.id,
    productId: products[0].id,
    date: '2027-02-08',
    qty: 40,
  };
  const path = '/admin/dispatches';
  const status = async (client, ...request) =>
    (await client.request(...request)).status;
  const { id } = await admin.post(path, given);
  assert.equal(await status(admin, 'POST', path, given), 409);
  assert.equal(await status(admin, 'POST', path, { ...given, qty: 0 }), 400);
  assert.equal(
    await status(admin, 'POST', path, { ...given, repId: manager.id }),
    400,
  );
  assert.equal(await status(manager, 'POST', path, given), 403);
  assert.equal(
    (await admin.put(`${path}/${id}`, { ...given, qty: 45 })).id,
    id,
  );

  await admin.post(path, { ...given, reference: 'B' });
  assert.equal(
    await status(admin, 'PUT', `${path}/${id}`, { ...given, reference: 'b' }),
    409,
  );
  const list = await admin.get(`${path}?month=2027-02&limit=1`);
  assert.deepEqual([list.count, list.qty, list.rows.length], [2, 85, 1]);

  const { cursor } = await rep.pull();
  const moved = await admin.put(`${path}/${id}`, { ...given, repId: other.id });
  const { changes } = await rep.pull({ since: cursor });
  assert.deepEqual(
    changes.dispatches.map(one => [one.id, one.deleted]),
    [[id, true]],
  );
  await admin.delete(`${path}/${moved.id}`);
  assert.deepEqual(await storedFor(other, 'dispatches', 'qty'), []);
  assert.equal(await status(admin, 'DELETE', `${path}/${moved.id}`), 404);
});
