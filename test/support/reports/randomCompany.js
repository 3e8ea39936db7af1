// A generated company that then lives through the rest of March: awkward calls through the API, and
// changes to its doctors and reps. Its masters are copied at checkpoints, for a test to reckon with.
import { randomUUID } from 'node:crypto';
import { addDays, dateRange, instantAt } from '../../../domain/dates/dates.js';
import * as tables from '../../../server/db/tables.js';
import { createRandom } from '../../../server/demo/random.js';
import { callOn, closeOf, openOf } from '../company.js';
import { startDemoServer } from '../demo.js';
import { TIME_ZONE } from '../server.js';
import { planMoves } from './moves.js';

const SIZE = {
  reps: 4,
  teamSize: 2,
  outletsPerRep: 36,
  products: 4,
  months: 1,
  callsPerDay: 4,
};
const READ = [
  'calls',
  'dcrs',
  'dayRevisions',
  'tourPlans',
  'leaves',
  'holidays',
  'visitNorms',
  'targets',
  'sales',
  'dispatches',
  'expenses',
  'statements',
  'assets',
  'products',
];
const RIVALS = ['Rivex', 'RIVEX', 'Zorin'];

const read = (server, name) =>
  server.sql`select ${tables[name].shown} from ${tables[name].identifier}`;
const readMasters = async (server, ends = {}) => ({
  outlets: await read(server, 'outlets'),
  users: (await server.sql`select * from users`)
    .filter(({ id, role }) => role === 'rep' || ends[id])
    .map(user => ({ ...user, ...ends[user.id] })),
});

function randomCall(random, rep, date, { outlets, products, asset }) {
  const outlet = random.pick(outlets);
  const at = `${random.between(10, 17)}:${random.between(10, 59)}`;
  if (random.chance(0.15))
    return callOn(rep, date, outlet, { at, outcome: 'notMet', reason: 'Away' });
  const lines = () =>
    random
      .some(products, random.between(0, 2))
      .map(({ id }) => ({ productId: id, qty: random.between(1, 9) }));
  const doctor = outlets.find(({ type }) => type === 'doctor');
  const own = {
    doctorId: doctor?.id,
    ownProductId: random.pick(products.slice(0, 2)).id,
    ownQty: random.between(0, 20),
  };
  return callOn(rep, date, outlet, {
    at,
    jointWithManager: random.chance(0.2),
    productsDetailed: lines().map(line => line.productId),
    detailViews: random.chance(0.3)
      ? [{ assetId: asset.id, seconds: random.between(1, 90) }]
      : [],
    samples: lines(),
    orders: lines(),
    rcpa:
      outlet.type === 'chemist' && doctor
        ? random.some(RIVALS, 2).map(competitorName => ({
            ...own,
            competitorName,
            competitorQty: random.between(0, 20),
          }))
        : [],
  });
}

async function workDay(random, rep, date, world) {
  const calls = Array.from({ length: random.between(2, 6) }, () =>
    randomCall(random, rep, date, world),
  );
  await rep.pushOk({ dcrs: [openOf(rep, date)], calls });
  await rep.pushOk({
    calls: [
      { id: calls[0].id, rev: 2, deleted: true },
      { ...randomCall(random, rep, date, world), id: calls[1].id, rev: 2 },
    ],
    dcrs: random.chance(0.7)
      ? [closeOf(rep, date, { km: random.between(0, 9000) / 100 })]
      : [],
  });
}

// A doctor each is added, retired, reclassed and moved to another territory.
export async function changeDoctors(server, random) {
  const areas = await read(server, 'routeAreas');
  const doctors = (await read(server, 'outlets')).filter(
    ({ type, retired }) => type === 'doctor' && !retired,
  );
  const [retired, reclassed, moved] = random.some(doctors, 3);
  const change = ({ id }, fields) =>
    server.admin.patch(`/admin/outlets/${id}`, fields);
  await server.admin.post('/admin/outlets', {
    type: 'doctor',
    name: `Dr. New ${random.next()}`,
    routeAreaId: random.pick(areas).id,
  });
  await change(retired, { retired: true, retiredReason: 'Left town' });
  await change(reclassed, {
    visitClass: reclassed.visitClass === 'A' ? 'C' : 'A',
    speciality: 'Oncology',
  });
  await change(moved, {
    routeAreaId: random.pick(
      areas.filter(area => area.territoryId !== moved.territoryId),
    ).id,
  });
}

async function addHeadOfficeFacts(server, random, reps, products) {
  const { admin } = server;
  const asset = { id: randomUUID() };
  await server.sql`insert into assets (id, product_id, kind, name, content_type, size)
    values (${asset.id}, ${products[0].id}, 'image', 'Slide', 'image/png', 1)`;
  await admin.put('/admin/holidays/2027-03-24', { name: 'Festival' });
  await admin.put('/admin/norms/2027-03', {
    classA: random.between(2, 4),
    classB: 2,
    classC: random.between(0, 1),
    unclassed: 1,
    callsPerDay: 10,
  });
  await admin.post(
    '/admin/master/sales/commit',
    `kind,month,product,qty,rep\nsecondary,2027-03,${products[0].code},${random.between(1, 99)},${reps[0].user.email}\nsecondary,2027-03,${products[1].code},-4,${reps[2].user.email}`,
  );
  await admin.post(
    '/admin/master/dispatches/commit',
    `rep,product,date,qty\n${reps[0].user.email},${products[0].code},2027-03-19,25`,
  );
  return asset;
}

export async function startRandomCompany(seed, { withMoves } = {}) {
  const random = createRandom(seed);
  const server = await startDemoServer({
    now: '2027-03-20T00:30:00+05:30',
    seed,
    ...SIZE,
  });
  const reps = await Promise.all(
    [1, 2, 3, 4].map(n => server.signIn(`rep${n}@example.com`)),
  );
  const products = await read(server, 'products');
  const asset = await addHeadOfficeFacts(server, random, reps, products);
  const managers = await Promise.all(
    [1, 2].map(n => server.signIn(`manager${n}@example.com`)),
  );
  const moves = withMoves ? await planMoves(server, reps, managers) : null;
  const mastersAt = {};
  const takeovers = [];

  for (const date of dateRange('2027-03-21', '2027-03-31')) {
    server.clock.set(instantAt(date, '20:00', TIME_ZONE));
    const working = (await moves?.step(date, mastersAt)) ?? reps;
    if (date === '2027-03-23') {
      const shared = [reps[1], reps[0]].flatMap(rep => rep.user.territoryIds);
      await server.admin.patch(`/admin/users/${reps[1].id}`, {
        territoryIds: shared,
      });
    }
    if (date === '2027-03-22' || date === '2027-03-28')
      await changeDoctors(server, random);
    const { outlets, users } = await readMasters(server, moves?.ends);
    for (const rep of working.filter(() => random.chance(0.75))) {
      const held = users.find(user => user.id === rep.id).territoryIds;
      const open = outlets.filter(
        outlet => held.includes(outlet.territoryId) && !outlet.retired,
      );
      // So few that visits and audits repeat.
      const few = type =>
        open
          .filter(outlet => outlet.type === type)
          .sort((a, b) => (a.name + a.code < b.name + b.code ? -1 : 1))
          .slice(0, 2);
      await workDay(random, rep, date, {
        outlets: ['doctor', 'chemist', 'superStockist'].flatMap(few),
        products,
        asset,
      });
    }
    const yesterday = mastersAt[addDays(date, -1)]?.users ?? users;
    for (const { id, territoryIds } of users) {
      const held = yesterday.find(user => user.id === id)?.territoryIds ?? [];
      for (const territoryId of territoryIds)
        if (!held.includes(territoryId))
          takeovers.push({ repId: id, territoryId, date });
    }
    mastersAt[date] = { outlets, users };
  }

  server.clock.set(instantAt(addDays('2027-03-31', 2), '12:00', TIME_ZONE));
  const facts = Object.fromEntries(
    await Promise.all(
      READ.map(async name => [
        name,
        (await read(server, name)).filter(row => !row.deleted),
      ]),
    ),
  );
  return {
    server,
    random,
    reps,
    managers,
    moves,
    mastersAt,
    facts: {
      ...facts,
      takeovers,
      managersAt: moves?.managersAt,
      today: await server.today(),
    },
  };
}
