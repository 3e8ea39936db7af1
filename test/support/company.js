// A small company made through the API, and the records that its reps push.
import { randomUUID } from 'node:crypto';
import { datesOfMonth, instantAt } from '../../domain/dates/dates.js';
import { dayId } from '../../domain/records/ids.js';
import { PASSWORD, TIME_ZONE } from './server.js';

export const RATES = [
  { category: 'HQ', dailyAmount: 200, ratePerKm: 1.5 },
  { category: 'EX', dailyAmount: 300, ratePerKm: 2 },
  { category: 'OUT', dailyAmount: 600, ratePerKm: 2.75 },
];

let people = 0;

// Resolves to a signed-in client. Its e-mail is `client.user.email` and its password PASSWORD.
export async function addUser(server, user) {
  const given = {
    email: `user${++people}@example.com`,
    name: `User ${people}`,
    role: 'rep',
    ...user,
  };
  await server.admin.post('/admin/users', { ...given, password: PASSWORD });
  return server.signIn(given.email);
}

// A rep in a new territory, with `areas` {hq, ex, out} and `outlets` {doctor, exDoctor, outDoctor, chemist, stockist}.
export async function addRep(
  server,
  { territoryName = `Territory ${++people}`, ...user } = {},
) {
  const territory = await server.admin.post('/admin/territories', {
    name: territoryName,
    routeAreas: [
      { name: 'Town Centre', category: 'HQ', distanceKm: 5 },
      { name: 'Riverside', category: 'EX', distanceKm: 20 },
      { name: 'Hill Station', category: 'OUT', distanceKm: 90 },
    ],
  });
  const [hq, ex, out] = territory.routeAreas;
  const rep = await addUser(server, { ...user, territoryIds: [territory.id] });
  const outlets = {
    doctor: outletIn(hq, {
      name: 'Dr. Anil Mehta',
      speciality: 'Cardiology',
      visitClass: 'A',
    }),
    exDoctor: outletIn(ex, {
      name: 'Dr. Bina Rao',
      speciality: 'ENT',
      visitClass: 'B',
    }),
    outDoctor: outletIn(out, {
      name: 'Dr. Chetan Shah',
      speciality: 'ENT',
      visitClass: 'C',
    }),
    chemist: outletIn(hq, { type: 'chemist', name: 'City Chemist' }),
    stockist: outletIn(hq, { type: 'stockist', name: 'Delta Distributors' }),
  };
  await rep.pushOk({ outlets: Object.values(outlets) });
  return Object.assign(rep, { territory, areas: { hq, ex, out }, outlets });
}

// Rates, two products priced 5 and 12.5, a manager and one of their reps.
export async function setUpCompany(server) {
  const { admin } = server;
  await admin.put('/admin/allowances', RATES);
  const products = [
    await admin.post('/admin/products', {
      name: 'Cardiol 10',
      code: 'P1',
      packSize: '10 tablets',
      price: 5,
    }),
    await admin.post('/admin/products', {
      name: 'Tussin Syrup',
      code: 'P2',
      packSize: '100 ml',
      price: 12.5,
      isNew: true,
    }),
  ];
  const manager = await addUser(server, {
    role: 'manager',
    name: 'Meera Manager',
  });
  const rep = await addRep(server, { managerId: manager.id, name: 'Ravi Rep' });
  return { admin, manager, rep, products, today: await server.today() };
}

export const outletIn = (area, fields) => ({
  id: randomUUID(),
  type: 'doctor',
  name: 'Dr. Test',
  routeAreaId: area.id,
  ...fields,
});

export const callOn = (
  rep,
  date,
  outlet,
  { at = '10:00', ...fields } = {},
) => ({
  id: randomUUID(),
  dcrId: dayId(rep.id, date),
  outletId: outlet.id,
  time: instantAt(date, at, TIME_ZONE),
  ...fields,
});

export const openOf = (rep, date) => ({
  id: dayId(rep.id, date),
  date,
  state: 'open',
});
export const closeOf = (rep, date, fields) => ({
  ...openOf(rep, date),
  state: 'closed',
  km: 40,
  ...fields,
});

// A submitted plan of field days in the HQ area, but for the days given by date.
export const planFor = (rep, month, days = {}, fields) => ({
  id: randomUUID(),
  month,
  state: 'submitted',
  days: datesOfMonth(month).map(date => ({
    date,
    workType: 'field',
    routeAreaIds: [rep.areas.hq.id],
    ...days[date],
  })),
  ...fields,
});
