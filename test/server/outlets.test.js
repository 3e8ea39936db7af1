import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { outletKey } from '../../domain/values/search.js';
import {
  addRep,
  addUser,
  callOn,
  openOf,
  outletIn,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-02-20T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const stranger = await addRep(server);
const territoryId = rep.territory.id;
const { doctor, exDoctor, outDoctor, chemist, stockist } = rep.outlets;

async function visit(date, outlet, fields) {
  server.clock.set(`${date}T12:00:00+05:30`);
  await rep.pushOk({
    dcrs: [openOf(rep, date)],
    calls: [callOn(rep, date, outlet, fields)],
  });
}
await visit('2027-02-20', exDoctor);
await visit('2027-03-09', doctor);
await visit('2027-03-10', doctor);
await visit('2027-03-10', outDoctor, { outcome: 'notMet', reason: 'Away' });
await visit('2027-03-10', chemist, {
  rcpa: [
    {
      doctorId: doctor.id,
      ownProductId: products[0].id,
      ownQty: 10,
      competitorName: 'Rival',
      competitorQty: 30,
    },
  ],
});

const list = (client, query) =>
  client.get(`/outlets?${new URLSearchParams(query)}`);
const found = async (client, query) =>
  (await list(client, query)).rows.map(row => row.name);
const refusal = async (...request) => {
  const { status, body } = await admin.request(...request);
  return `${status} ${body.message}`;
};

test('a manager pages, filters and sorts a territory by its visits', async () => {
  const doctors = query =>
    found(manager, { territoryId, tab: 'doctors', ...query });
  const page = await list(manager, { territoryId, tab: 'doctors', limit: 2 });
  assert.equal(page.count, 3);
  assert.deepEqual(
    page.rows.map(({ name, areaName, progress }) => [
      name,
      areaName,
      progress.done,
      progress.required,
      progress.lastVisit,
    ]),
    [
      [doctor.name, 'Town Centre', 2, 3, '2027-03-10'],
      [exDoctor.name, 'Riverside', 0, 2, '2027-02-20'],
    ],
  );
  assert.deepEqual(await doctors({ limit: 2, offset: 2 }), [outDoctor.name]);
  assert.deepEqual(await doctors({ status: 'never' }), [outDoctor.name]);
  assert.deepEqual(await doctors({ status: 'notSeen', visitClass: 'B' }), [
    exDoctor.name,
  ]);
  assert.deepEqual(
    await doctors({ speciality: 'ENT', areaId: rep.areas.out.id }),
    [outDoctor.name],
  );
  assert.deepEqual(await doctors({ sort: 'overdue' }), [
    outDoctor.name,
    exDoctor.name,
    doctor.name,
  ]);
  assert.match(
    await refusal('GET', '/outlets?sort=overdue'),
    /^400 Choose a territory/,
  );
});

test('the route has counts, coverage and the next planned date', async () => {
  await rep.pushOk({
    tourPlans: [
      planFor(rep, '2027-03', {
        '2027-03-15': { routeAreaIds: [rep.areas.ex.id] },
      }),
    ],
  });
  const summary = await manager.get(
    `/outlets/summary?territoryId=${territoryId}`,
  );
  assert.deepEqual(summary.counts, { doctors: 3, chemists: 1, stockists: 1 });
  assert.deepEqual(summary.reps, ['Ravi Rep']);
  assert.deepEqual(
    summary.areas.map(area => [area.name, area.coveragePct, area.nextPlanned]),
    [
      ['Town Centre', 100, '2027-03-10'],
      ['Riverside', 0, '2027-03-15'],
      ['Hill Station', 0, null],
    ],
  );
});

test('an outlet comes with its visits, audits and sales', async () => {
  await server.sql`insert into sales (rep_id, source, kind, month, product_id, from_outlet_id, qty, value)
     select ${rep.id}, source, 'secondary', '2027-03', ${products[0].id}, ${stockist.id}, qty, qty
       from (values ('rep', 1), ('upload', 7)) s (source, qty)`;
  const { visits, audits } = await manager.get(`/outlets/${doctor.id}`);
  assert.deepEqual(
    visits.map(call => [call.date, call.repName, call.recalled]),
    [
      ['2027-03-10', 'Ravi Rep', undefined],
      ['2027-03-09', 'Ravi Rep', undefined],
    ],
  );
  assert.deepEqual(
    audits.map(call => call.outletName),
    [chemist.name],
  );
  const { sales } = await manager.get(`/outlets/${stockist.id}`);
  assert.deepEqual(
    sales.map(sale => sale.qty),
    [7],
  );

  for (const [period, counts] of [
    ['from=2027-02-01&to=2027-02-28', [0, 0]],
    ['from=2027-03-01&to=2027-03-31', [1, 1]],
    ['from=2027-03-20&to=2027-03-31', [0, 1]],
  ]) {
    const within = ({ id }) => manager.get(`/outlets/${id}?${period}`);
    assert.deepEqual(
      [
        (await within(doctor)).audits.length,
        (await within(stockist)).sales.length,
      ],
      counts,
    );
  }
});

test('a manager sees only the team’s outlets and changes none; a rep uses none of these routes', async () => {
  assert.equal((await list(admin, { q: 'mehta' })).count, 2);
  assert.equal((await list(manager, { q: 'mehta' })).count, 1);
  assert.equal(
    (await list(manager, { territoryId: stranger.territory.id })).count,
    0,
  );
  assert.deepEqual(
    (await manager.get(`/outlets/summary?territoryId=${stranger.territory.id}`))
      .areas,
    [],
  );
  assert.equal((await manager.get('/outlets/summary')).counts.doctors, 3);
  assert.equal(
    (await manager.request('GET', `/outlets/${stranger.outlets.doctor.id}`))
      .status,
    404,
  );
  assert.equal(
    (
      await manager.request('PATCH', `/admin/outlets/${doctor.id}`, {
        name: 'X',
      })
    ).status,
    403,
  );
  assert.equal((await rep.request('GET', '/outlets')).status, 403);
});

test('the server searches as the phone does, and follows a renamed area', async () => {
  const other = await addRep(server);
  const given = [
    'Dr. José  D’Souza',
    "Doctor O'Neil-Ng (Sr.)",
    'डॉ. शर्मा',
    '100% Care_Clinic',
    'ÅSA Müller',
  ];
  for (const [index, name] of given.entries()) {
    const added = await admin.post(
      '/admin/outlets',
      outletIn(other.areas.ex, {
        name,
        code: `K-${index}`,
        phone: `+91 555-010${index}`,
      }),
    );
    const { outlet } = await admin.get(`/outlets/${added.id}`);
    assert.equal(outlet.searchKey, outletKey(outlet, 'Riverside'));
  }
  const search = q => found(admin, { q, territoryId: other.territory.id });
  assert.deepEqual(await search('SOUZA dr. jose'), [given[0]]);
  assert.deepEqual(await search('5550102'), [given[2]]);
  assert.deepEqual(await search("c%e' or 1=1 --"), []);

  const routeAreas = [{ ...other.areas.ex, name: 'Lakeshore' }, other.areas.hq];
  const saved = await admin.put(`/admin/territories/${other.territory.id}`, {
    name: other.territory.name,
    routeAreas,
  });
  assert.deepEqual(
    saved.routeAreas.map(area => area.name),
    ['Lakeshore', 'Town Centre', 'Hill Station'],
  );
  assert.deepEqual(await search('lakeshore muller'), [given[4]]);
});

test('an admin’s edit changes only the fields given, and leaves rev to the phones', async () => {
  const { outlets } = await addRep(server);
  const path = `/admin/outlets/${outlets.doctor.id}`;
  const edited = await admin.patch(path, { phone: '555 0100' });
  assert.deepEqual(
    [edited.phone, edited.speciality, edited.rev],
    ['555 0100', 'Cardiology', 1],
  );
  const retyped = await admin.patch(path, { type: 'chemist' });
  assert.deepEqual(
    [retyped.speciality, retyped.visitClass, retyped.rev],
    [null, null, 1],
  );
  const logged =
    await server.sql`select from audit_log where details #>> '{changes,0,id}' = ${outlets.doctor.id}`;
  assert.equal(logged.length, 2);
});

test('several outlets are moved, retired and restored together, or not at all', async () => {
  const { outlets, areas, territory } = await addRep(server);
  const ids = [outlets.doctor.id, outlets.chemist.id];
  const count = async query =>
    (await list(admin, { territoryId: territory.id, ...query })).count;
  const move = { ids, routeAreaId: areas.out.id };

  assert.match(
    await refusal('PATCH', '/admin/outlets', {
      ...move,
      ids: [...ids, randomUUID()],
    }),
    /^404/,
  );
  assert.equal(await count({ areaId: areas.out.id }), 1);
  await admin.patch('/admin/outlets', move);
  assert.equal(await count({ areaId: areas.out.id }), 3);

  assert.match(
    await refusal('PATCH', '/admin/outlets', { ids, retired: true }),
    /^400 Reason is required/,
  );
  await admin.patch('/admin/outlets', {
    ids,
    retired: true,
    retiredReason: 'Closed',
  });
  assert.deepEqual(
    [await count({}), await count({ status: 'retired' })],
    [3, 2],
  );
  await admin.patch('/admin/outlets', { ids, retired: false });
  const { outlet } = await admin.get(`/outlets/${ids[0]}`);
  assert.deepEqual(
    [outlet.retired, outlet.retiredReason, outlet.listedTo],
    [false, null, null],
  );
});

test('adding is harmless to repeat, shows duplicates and names bad input', async () => {
  const { areas, outlets } = await addRep(server);
  const given = outletIn(areas.hq, { name: 'A. Metha', code: 'Z9' });
  const similar = await admin.post('/admin/outlets/duplicates', given);
  assert.deepEqual(
    similar.map(outlet => outlet.id),
    [outlets.doctor.id],
  );
  await admin.post('/admin/outlets', given);
  await admin.post('/admin/outlets', given);
  assert.equal((await list(admin, { q: 'z9' })).count, 1);

  const add = fields =>
    refusal('POST', '/admin/outlets', outletIn(areas.hq, fields));
  assert.equal(await add({ name: ' ' }), '400 Name is required');
  assert.equal(
    await add({ routeAreaId: randomUUID() }),
    '400 There is no such area',
  );
  assert.equal(
    await add({ code: 'z9' }),
    '409 A. Metha already has the code z9',
  );
});

test('the successor’s manager sees the earlier visits, which count towards those owed', async () => {
  const newManager = await addUser(server, { role: 'manager' });
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });
  await addUser(server, {
    managerId: newManager.id,
    territoryIds: [territoryId],
  });
  const { outlet, visits } = await newManager.get(`/outlets/${doctor.id}`);
  assert.deepEqual(
    [outlet.progress.done, outlet.progress.lastVisit],
    [2, '2027-03-10'],
  );
  assert.deepEqual(
    visits.map(call => call.recalled),
    [true, true],
  );
  assert.equal(
    (await manager.request('GET', `/outlets/${doctor.id}`)).status,
    404,
  );
});
