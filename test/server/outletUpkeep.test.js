// Reps' changes to their lists, the audit log of outlets and areas, and the export.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRep, outletIn, setUpCompany } from '../support/company.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-02-20T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const stranger = await addRep(server);
const { doctor, exDoctor, outDoctor, chemist, stockist } = rep.outlets;
const upload = uploader(server);
server.clock.set('2027-03-10T12:00:00+05:30');

const lastLogged = async () =>
  (await admin.get('/admin/audit-log')).rows[0].details.changes.map(
    ({ record, differences }) => [
      record,
      ...differences.map(one => `${one.key}: ${one.before} → ${one.after}`),
    ],
  );

test('a manager sees and undoes what their own reps added, reclassed and retired', async () => {
  const april =
    () => server.sql`select name, visit_class, visits_per_month from listings
      where territory_id = ${rep.territory.id} and from_date <= '2027-04-15' and to_date > '2027-04-15'
        and listed_to is null order by name`;
  const before = await april();
  await rep.pushOk({
    outlets: [
      outletIn(rep.areas.hq, { name: 'Dr. Easy' }),
      { id: doctor.id, rev: 2, visitClass: 'C', visitsPerMonth: 1 },
      { id: exDoctor.id, rev: 2, retired: true, retiredReason: 'Too far' },
    ],
  });
  const list = async (who, query = '') =>
    (await who.get(`/list-changes?${query}`)).rows;
  const all = await list(manager);
  assert.ok(all.every(row => row.repName === 'Ravi Rep'));
  const recent = all.filter(row => row.date === '2027-03-10');
  assert.deepEqual(
    recent.map(row => [
      row.name,
      row.kind,
      row.oldClass,
      row.reason,
      row.stands,
    ]),
    [
      [doctor.name, 'visits', 'A', null, true],
      [exDoctor.name, 'retirement', null, 'Too far', true],
      ['Dr. Easy', 'addition', null, null, true],
    ],
  );

  const undo = async change =>
    (await manager.request('POST', '/list-changes/undo', change)).status;
  for (const change of recent.toReversed())
    assert.equal(await undo(change), 200);
  assert.deepEqual(await april(), before);
  assert.deepEqual(await lastLogged(), [
    [
      'Dr. Anil Mehta · Town Centre',
      'visitClass: C → A',
      'visitsPerMonth: 1 → null',
    ],
  ]);
  assert.equal(await undo(recent[0]), 409);
  const [theirs] = await list(admin, `repId=${stranger.id}`);
  assert.equal(await undo(theirs), 404);
});

test('the audit log names outlets and areas, with before and after', async () => {
  await admin.patch('/admin/outlets', {
    ids: [outDoctor.id, exDoctor.id],
    routeAreaId: rep.areas.ex.id,
  });
  assert.deepEqual(await lastLogged(), [
    ['Dr. Chetan Shah · Riverside', 'routeAreaId: Hill Station → Riverside'],
  ]);

  await admin.patch(`/admin/territories/${rep.territory.id}`, {
    routeAreas: [{ id: rep.areas.out.id, category: 'EX', distanceKm: 45 }],
  });
  assert.deepEqual(await lastLogged(), [
    ['Hill Station', 'category: OUT → EX', 'distanceKm: 90 → 45'],
  ]);

  await upload.commit(
    'doctors',
    'Name,Area,Territory,Class',
    `Bina Rao,Riverside,${rep.territory.name},A`,
  );
  assert.deepEqual(await lastLogged(), [
    ['Dr. Bina Rao · Riverside', 'visitClass: B → A'],
  ]);
});

test('the list sorts by a column in either direction', async () => {
  const areas = async query =>
    (await admin.get(`/outlets?tab=doctors&sort=area&${query}`)).rows
      .map(row => row.areaName[0])
      .join('');
  assert.equal(await areas(''), 'HRRRTT');
  assert.equal(await areas('order=desc&limit=3&offset=1'), 'TRR');
  assert.equal(
    await areas(`order=desc&status=never&territoryId=${stranger.territory.id}`),
    'TRH',
  );
});

async function exported(who, query) {
  const response = await fetch(`${server.url}/outlets?${query}`, {
    headers: { authorization: `Bearer ${who.session.token}` },
  });
  assert.equal(response.status, 200);
  return Buffer.from(await response.arrayBuffer());
}

test('an export uploads again unchanged, namesakes included, and an edited row changes only its outlet', async () => {
  const { hq, ex } = rep.areas;
  const namesake = outletIn(hq, {
    name: doctor.name,
    phone: '+91 98000 00003',
    notes: '=Line one\n"two", three',
    address: '12, MG Road',
    registrationNo: '00123',
    birthday: '02-29',
    visitDays: [1, 2, 3, 6],
    visitHours: [{ from: '09:30', to: '13:00' }],
    visitsPerMonth: 0,
    focusProductIds: [products[1].id, products[0].id],
    otherAreaIds: [ex.id],
    chemistIds: [chemist.id],
  });
  await rep.pushOk({
    outlets: [
      namesake,
      outletIn(ex, { name: 'डॉ. शर्मा', phone: '0222555010' }),
      outletIn(hq, { name: '@Home  Pharmacy', type: 'chemist' }),
      outletIn(hq, { name: chemist.name, type: 'chemist' }),
      outletIn(hq, { name: stockist.name, type: 'superStockist' }),
    ],
  });
  await admin.patch(`/admin/outlets/${stockist.id}`, {
    code: '007',
    otherTerritoryIds: [stranger.territory.id],
  });

  for (const [tab, count] of Object.entries({
    doctors: 8,
    chemists: 4,
    stockists: 3,
  })) {
    for (const format of ['csv', 'xlsx']) {
      const result = await upload.commit(
        tab,
        await exported(admin, `tab=${tab}&format=${format}&limit=1`),
      );
      assert.deepEqual([result.errors, result.ignored], [[], []]);
      assert.deepEqual(outcome(result), [0, 0, count, []], `${tab}.${format}`);
    }
  }

  const misplaced = await upload.preview(
    'chemists',
    await exported(admin, 'tab=doctors&format=csv'),
  );
  assert.match(misplaced.errors[0].message, /is a doctor, which has its own/);
  const mixed = await exported(admin, 'format=xlsx');
  for (const entity of ['doctors', 'chemists', 'stockists'])
    assert.deepEqual(outcome(await upload.commit(entity, mixed)), [
      0,
      0,
      15,
      [],
    ]);
  assert.deepEqual(
    outcome(
      await upload.commit(
        'stockists',
        await exported(manager, 'tab=stockists&format=csv'),
      ),
    ),
    [0, 0, 2, []],
  );

  const file = String(
    await exported(admin, 'tab=doctors&format=csv&q=mg+road'),
  );
  assert.deepEqual(
    outcome(await upload.commit('doctors', file.replace('Anil', 'Sunil'))),
    [0, 1, 0, []],
  );
  assert.equal(
    (await admin.get(`/outlets/${namesake.id}`)).outlet.name,
    'Dr. Sunil Mehta',
  );
  const copied = await upload.preview(
    'doctors',
    file + file.slice(file.indexOf('\n') + 1),
  );
  assert.match(copied.errors[0].message, /Repeats row 2/);

  const teams = String(await exported(manager, 'format=csv'));
  assert.ok(
    teams.includes(chemist.id) && !teams.includes(stranger.outlets.chemist.id),
  );
});
