import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRep, addUser, setUpCompany } from '../support/company.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-01-12T10:00:00+05:30' });
after(server.stop);
const { admin, manager, products } = await setUpCompany(server);
const inTeam = (name, territoryName) =>
  addRep(server, { name, territoryName, managerId: manager.id });
const asha = await inTeam('Asha', 'Pune');
const bala = await inTeam('Bala', 'Nashik');
const stranger = await addUser(server, { role: 'manager' });
const [pune, nashik] = [asha.territory.id, bala.territory.id];
const productId = products[0].id;
const upload = uploader(server);
const YEAR = 'from=2027-01&to=2027-12';

const change = ({ id }, fields) => admin.patch(`/admin/users/${id}`, fields);
const put = (...cells) =>
  admin.request(
    'PUT',
    '/admin/targets',
    cells.map(cell => ({ productId, ...cell })),
  );
const report = (month, query, client = admin) =>
  runAs(client, 'target-achievement', {
    from: `${month}-01`,
    to: `${month}-28`,
    by: 'rep',
    ...query,
  });
// Each row with a target, as {name: [target, sold]} in units.
const units = async (...asked) =>
  Object.fromEntries(
    (await report(...asked)).rows
      .filter(row => row.targetQty)
      .map(row => [
        row.rep ?? row.person ?? row.team ?? row.product,
        [row.targetQty, row.achievedQty],
      ]),
  );

test('a sheet by headquarters sets the holder’s targets, in place of their own', async () => {
  await put({ repId: asha.id, month: '2027-01', qty: 7 });
  const sheet = [
    'HQ,Product,Jan-27,Feb-27,Mar-27,Apr-27',
    'pune,P1,100,200,300,400',
  ];
  assert.deepEqual(
    outcome(
      await upload.commit('targets', ...sheet, 'Goa,P1,1,1,1,1', sheet[1]),
    ),
    [0, 1, 0, [3, 4]],
  );
  assert.deepEqual(await units('2027-01'), { Asha: [100, 0] });

  const mixed = await upload.commit(
    'targets',
    'Rep,HQ,Product,Feb-27,Mar-27,Apr-27',
    'Bala,Nashik,P1,20,30,40',
    'Vacant,Nashik,P1,1,1,1',
  );
  assert.deepEqual(outcome(mixed), [1, 0, 0, [3]]);
  assert.deepEqual(
    await admin.get(
      `/admin/targets?from=2027-02&to=2027-02&territoryId=${nashik}`,
    ),
    [{ territoryId: nashik, productId, month: '2027-02', qty: 20, value: 100 }],
  );

  for (const by of ['rep', 'territory'])
    for (const [layout, rows] of [
      ['long', 7],
      ['across', 6],
    ]) {
      const file = await admin.get(
        `/admin/targets/export?${YEAR}&by=${by}&layout=${layout}`,
      );
      assert.deepEqual(outcome(await upload.commit('targets', file)), [
        0,
        0,
        rows,
        [],
      ]);
    }
});

test('a cell needs one owner, is given once, and is not overwritten unseen', async () => {
  const cell = { month: '2027-02', qty: 1 };
  const refusals = [
    await put(cell),
    await put({ ...cell, repId: asha.id, territoryId: pune }),
    await put({ ...cell, territoryId: asha.id }),
    await put({ ...cell, repId: asha.id }, { ...cell, territoryId: pune }),
  ];
  assert.deepEqual(
    refusals.map(({ status }) => status),
    [400, 400, 400, 400],
  );
  const clash = await put({ ...cell, territoryId: pune, expected: null });
  assert.equal(clash.status, 409);
  assert.match(clash.body.message, /Pune, Cardiol 10, 2027-02/);
});

const SALES = [
  'Kind,Month,Product,Qty,From',
  'Secondary,2027-02,P1,50,Pune Pharma',
  'Secondary,2027-03,P1,60,Pune Pharma',
];

test('a vacant territory keeps its target and sales, in its team and the company', async () => {
  await server.sql`update outlets set name = 'Pune Pharma' where id = ${asha.outlets.stockist.id}`;
  server.clock.set('2027-03-10T10:00:00+05:30');
  await server.signInAgain();
  await change(asha, { leftOn: '2027-01-31', territoryIds: [] });
  assert.deepEqual(outcome(await upload.commit('sales', ...SALES)), [
    2,
    0,
    0,
    [],
  ]);

  const february = { Bala: [20, 0], 'Pune (vacant)': [200, 50] };
  assert.deepEqual(await units('2027-01'), { Asha: [100, 0] });
  assert.deepEqual(await units('2027-02'), february);
  assert.deepEqual(await units('2027-02', { teamId: manager.id }), february);
  assert.deepEqual(
    await units('2027-02', { by: 'hierarchy' }, manager),
    february,
  );
  for (const by of ['team', 'hierarchy'])
    assert.deepEqual(await units('2027-02', { by }), {
      'Meera Manager': [220, 50],
    });
  assert.deepEqual(await units('2027-02', { territoryId: pune }), {
    'Pune (vacant)': [200, 50],
  });
  assert.deepEqual(await units('2027-02', { repId: bala.id }), {
    Bala: [20, 0],
  });
  for (const query of [{}, { vacantId: pune }])
    assert.deepEqual(await units('2027-02', query, stranger), {});

  const { members } = await manager.get(
    `/admin/overview/review?month=2027-02&teamId=${manager.id}`,
  );
  assert.deepEqual(
    members.find(({ name }) => name === 'Pune (vacant)').filters,
    { vacantId: pune },
  );

  const vacant = (await report('2027-02')).rows.find(row => row.vacantId);
  assert.deepEqual([vacant.repId, vacant.vacantId], [null, pune]);
  const { name, ...query } = vacant.link.params;
  assert.equal(name, 'target-achievement');
  assert.deepEqual(await units('2027-02', query, manager), {
    'Cardiol 10': [200, 50],
  });
  const sales = await runAs(manager, 'secondary-sales', {
    ...query,
    by: 'rep',
  });
  assert.deepEqual(
    sales.rows.map(row => [row.rep, row.secondaryQty]),
    [['Pune (vacant)', 50]],
  );

  const again = await put({ repId: asha.id, month: '2027-02', qty: 200 });
  assert.match(again.body.message, /Asha left before 2027-02/);
});

test('a successor has them from the month of taking over, and a file sent again adds nothing', async () => {
  await addUser(server, {
    name: 'Chitra',
    managerId: manager.id,
    territoryIds: [pune],
  });
  assert.deepEqual(outcome(await upload.commit('sales', ...SALES)), [
    0,
    0,
    2,
    [],
  ]);
  assert.deepEqual(await units('2027-02'), {
    Bala: [20, 0],
    'Pune (vacant)': [200, 50],
  });
  assert.deepEqual(await units('2027-03'), {
    Bala: [30, 0],
    Chitra: [300, 60],
  });
});

test('targets that were set for a rep stay behind when they move', async () => {
  const { id } = await admin.post('/admin/territories', {
    name: 'Satara',
    routeAreas: [],
  });
  await put({ territoryId: id, month: '2027-04', qty: 5 });
  assert.equal(
    (await admin.request('DELETE', `/admin/territories/${id}`)).status,
    409,
  );

  await change(bala, { territoryIds: [id] });
  assert.deepEqual(await units('2027-03'), {
    Bala: [30, 0],
    Chitra: [300, 60],
  });
  assert.deepEqual(await units('2027-04'), {
    Bala: [5, 0],
    Chitra: [400, 0],
    'Nashik (vacant)': [40, 0],
  });

  await addUser(server, { name: 'Dev', territoryIds: [nashik] });
  assert.deepEqual((await units('2027-02')).Bala, [20, 0]);
  assert.deepEqual(await units('2027-03'), { Dev: [30, 0], Chitra: [300, 60] });
  await upload.commit('targets', 'Rep,Product,Apr-27', 'Dev,P1,45');
  assert.deepEqual(await units('2027-04'), {
    Bala: [5, 0],
    Chitra: [400, 0],
    Dev: [45, 0],
  });
});

test('a first rep has the earlier months too, unless the territory had targets before them', async () => {
  const add = name =>
    admin.post('/admin/territories', { name, routeAreas: [] });
  const [goa, latur] = [await add('Goa'), await add('Latur')];
  await addUser(server, { name: 'Esha', territoryIds: [goa.id] });
  for (const { id } of [goa, latur])
    await put(
      ...['2027-02', '2027-03'].map(month => ({
        territoryId: id,
        month,
        qty: 9,
      })),
    );
  await addUser(server, { name: 'Farid', territoryIds: [latur.id] });

  const holders = async month =>
    (await report(month)).rows
      .filter(row => row.targetQty === 9)
      .map(row => row.rep)
      .sort();
  assert.deepEqual(await holders('2027-02'), ['Esha', 'Latur (vacant)']);
  assert.deepEqual(await holders('2027-03'), ['Esha', 'Farid']);
});
