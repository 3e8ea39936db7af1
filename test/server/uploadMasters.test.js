import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import times from 'lodash/times.js';
import { LIMITS } from '../../domain/values/limits.js';
import { addRep, addUser, outletIn } from '../support/company.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;
const { preview, commit } = uploader(server);
await commit(
  'territories',
  'Territory,Area',
  'Surat,Adajan',
  'Surat,Market',
  'Rajkot,Market',
);

const outlets = name =>
  server.sql`select *, tx::text from outlets where name like ${name} order by name, code`;

async function areasOf(name) {
  const all = await admin.get('/admin/territories');
  return all
    .find(territory => territory.name === name)
    .routeAreas.map(area => [area.name, area.category, area.distanceKm]);
}

test('territories get their areas, and blank cells erase nothing', async () => {
  const header = 'Territory,HQ,Beat,Area Type,Distance (km)';
  const first = await commit(
    'territories',
    header,
    'Indore,Indore City,Palasia,Local,',
    'Indore,,Mhow,Ex-station,23.5',
    'indore,,PALASIA,OS,',
    'Indore,Dewas,Rau,,',
    'Bhopal,Arera,,,',
  );
  assert.deepEqual(outcome(first), [3, 0, 0, [4, 5]]);
  assert.deepEqual(await areasOf('Bhopal'), [['Arera', 'HQ', 0]]);

  const second = await commit(
    'territories',
    header,
    'INDORE,,mhow,,30',
    'Indore,,Palasia,,',
    'Indore,,Rau,,',
  );
  assert.deepEqual(outcome(second), [1, 1, 1, []]);
  assert.deepEqual(await areasOf('Indore'), [
    ['Palasia', 'HQ', 0],
    ['Mhow', 'EX', 30],
    ['Rau', 'HQ', 0],
  ]);
});

test('a preview stores nothing, and a commit only the valid rows', async () => {
  const file = [
    'Doctors of the west',
    'Dr Name,Patch,Territory,Specialty,Category',
    'Dr. Valid One,adajan,,Nephrology,a',
    'Dr. Valid Two,Market,Rajkot,NEPHROLOGY,',
    ',Adajan,,,',
    'Dr. Valid Three,Market,,,',
    'Dr. Valid Four,Nowhere,,,',
    'dr.valid  one,Adajan,,,',
    'Dr. Valid Five,Adajan,,,A+',
  ];
  const seen = await preview('doctors', ...file);
  assert.deepEqual(outcome(seen), [2, 0, 0, [5, 6, 7, 8, 9]]);
  [
    /Name is missing/,
    /2 territories/,
    /Unknown area/,
    /Repeats row 3/,
    /one of A, B, C/,
  ].forEach((cause, at) => assert.match(seen.errors[at].message, cause));
  assert.deepEqual(await outlets('Dr. Valid%'), []);

  assert.deepEqual(
    { ...(await commit('doctors', ...file)), changes: [] },
    seen,
  );
  const stored = await outlets('Dr. Valid%');
  assert.deepEqual(
    stored.map(one => one.speciality),
    ['Nephrology', 'Nephrology'],
  );
  assert.deepEqual(outcome(await commit('doctors', ...file)), [
    0,
    0,
    2,
    [5, 6, 7, 8, 9],
  ]);
  assert.deepEqual(await outlets('Dr. Valid%'), stored);

  const audited =
    await server.sql`select details from audit_log where details ->> 'entity' = 'doctors'`;
  assert.deepEqual(
    audited.map(({ details }) => details.created).sort(),
    [0, 2],
  );
});

test('a phone pulls only the changed outlet, at the same revision', async () => {
  const rep = await addRep(server, { territoryName: 'Vapi' });
  const { cursor } = await rep.pull();
  await commit(
    'doctors',
    'name,area,territory,phone,speciality',
    'DR. ANIL MEHTA,Town Centre,Vapi,0260123,',
    'Dr. Bina Rao,Riverside,Vapi,,ent',
  );
  const { changes } = await rep.pull({ since: cursor });
  assert.deepEqual(
    changes.outlets.map(one => [one.name, one.phone, one.speciality, one.rev]),
    [['Dr. Anil Mehta', '0260123', 'Cardiology', 1]],
  );
});

test('codes tell namesakes apart, and rename and move outlets', async () => {
  const header = 'name,area,territory,code';
  await commit('chemists', header, 'Twin Drugs,Adajan,,');
  const twins = [
    header,
    'Twin Drugs,Adajan,,T1',
    'Twin Drugs,Adajan,,T2',
    'Twin Other,Adajan,,t1',
  ];
  assert.deepEqual(outcome(await commit('chemists', ...twins)), [1, 1, 0, [4]]);
  assert.deepEqual(outcome(await commit('chemists', ...twins)), [0, 0, 2, [4]]);
  const unclear = await commit('chemists', header, 'Twin Drugs,Adajan,,');
  assert.match(unclear.errors[0].message, /Could mean 2/);

  const [, before] = await outlets('Twin%');
  await commit('chemists', header, 'Twin Moved,Market,Rajkot,t2');
  const [, moved] = await outlets('Twin%');
  assert.deepEqual(
    [moved.id, moved.name, moved.code],
    [before.id, 'Twin Moved', 'T2'],
  );
  assert.notEqual(moved.territoryId, before.territoryId);
});

test('namesakes that a rep added are not guessed between', async () => {
  const rep = await addRep(server, { territoryName: 'Daman' });
  await rep.pushOk({
    outlets: [outletIn(rep.areas.hq, { name: 'Dr. Anil Mehta' })],
  });
  const report = await commit(
    'doctors',
    'name,area,territory,code',
    'Dr. Anil Mehta,Town Centre,Daman,X1',
  );
  assert.match(report.errors[0].message, /Could mean 2/);
});

test('a stockist keeps its type when the cell is blank', async () => {
  const header = 'Stockist Name,Town,Type';
  await commit(
    'stockists',
    header,
    'Stock A,Adajan,Super Stockist',
    'Stock B,Adajan,',
  );
  assert.deepEqual(
    outcome(await commit('stockists', header, 'Stock A,Adajan,')),
    [0, 0, 1, []],
  );
  assert.deepEqual(
    (await outlets('Stock %')).map(one => one.type),
    ['superStockist', 'stockist'],
  );
  const misplaced = await preview(
    'doctors',
    'name,area,type',
    'Stock C,Adajan,Chemist',
  );
  assert.match(misplaced.errors[0].message, /is a chemist/);
});

test('products go by code, else by name and pack, and keep their prices', async () => {
  const header = 'name,price,pack,code,new';
  await commit(
    'products',
    header,
    'Zyrol,10,10 tabs,Z1,yes',
    'Zyrol,18,20 tabs,,',
  );
  const report = await commit(
    'products',
    header,
    'Zyrol Forte,12,,z1,',
    'zyrol,,20 TABS,,',
    'Nuvo,,,,',
  );
  assert.deepEqual(outcome(report), [0, 1, 1, [4]]);
  const forte = (await admin.get('/admin/products')).find(
    one => one.code === 'Z1',
  );
  assert.deepEqual(
    [
      forte.name,
      forte.packSize,
      forte.isNew,
      forte.prices.map(one => one.price),
    ],
    ['Zyrol Forte', '10 tabs', true, [10, 12]],
  );
});

test('the same large file, committed twice at once, is stored once', async () => {
  const file = ['name,area', ...times(2_500, at => `Dr. Crowd ${at},Adajan`)];
  const reports = await Promise.all(times(2, () => commit('doctors', ...file)));
  assert.deepEqual(reports.map(report => report.created).sort(), [0, 2_500]);
  assert.equal(reports[0].rows.length, 200);
  assert.equal((await outlets('Dr. Crowd%')).length, 2_500);
});

test('every template is a file that its upload reads whole', async () => {
  const uploads = await admin.get('/admin/master');
  assert.equal(uploads.length, 9);
  for (const { entity } of uploads) {
    const report = await preview(
      entity,
      await admin.get(`/admin/master/${entity}/template`),
    );
    assert.deepEqual([outcome(report), report.ignored], [[0, 0, 0, []], []]);
  }
});

test('oversize, unreadable and unauthorised uploads are refused', async () => {
  const status = async (client, entity, body) =>
    (await client.request('POST', `/admin/master/${entity}/commit`, body))
      .status;
  const tooLong = `name,area\n${'A,B\n'.repeat(LIMITS.uploadRows + 1)}`;
  assert.equal(await status(admin, 'doctors', tooLong), 413);
  assert.equal(await status(admin, 'doctors', ''), 400);
  assert.equal(await status(admin, 'doctors', { name: 'A' }), 400);
  assert.equal(await status(admin, 'constructor', 'name'), 404);
  const manager = await addUser(server, { role: 'manager' });
  assert.equal(await status(manager, 'doctors', 'name,area'), 403);
});

test('a speciality does not split on accents or punctuation', async () => {
  const { rows } = await commit(
    'doctors',
    'name,area,speciality',
    'Dr. Ear 1,Adajan,ENT',
    'Dr. Ear 2,Adajan,E.N.T.',
    'Dr. Ear 3,Adajan,Ént',
  );
  assert.deepEqual(
    rows.map(row => row.speciality),
    ['ENT', 'ENT', 'ENT'],
  );
});

test('a preview names the columns in which a row alters its record', async () => {
  const header = 'code,name,area,territory,class,phone';
  await commit('doctors', header, 'AL1,Dr. Alter,Adajan,,A,555');
  const { rows } = await preview(
    'doctors',
    header,
    'AL1,dr. alter,Market,Surat,B,555',
    'AL2,Dr. Other,Adajan,,A,',
  );
  assert.deepEqual(
    rows.map(row => row.altered),
    [['area', 'visitClass'], []],
  );
});
