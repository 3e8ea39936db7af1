import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sumBy from 'lodash/sumBy.js';
import { selectVisitsOf } from '../../src/Redux/visitSelectors.js';
import { backupOf, restoreTo } from '../faults/support/backups.js';
import {
  addRep,
  addUser,
  callOn,
  closeOf,
  openOf,
  outletIn,
  planFor,
  setUpCompany,
} from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';
import { outcome, uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-02-20T12:00:00+05:30' });
after(server.stop);
const { admin, manager, rep, products } = await setUpCompany(server);
const { doctor, exDoctor, chemist, stockist } = rep.outlets;
const upload = uploader(server);

const setDate = date => server.clock.set(`${date}T12:00:00+05:30`);
const tryMerge = (outlet, into) =>
  admin.request('POST', `/admin/outlets/${outlet.id}/merge`, { into: into.id });
const merge = (outlet, into) =>
  admin.post(`/admin/outlets/${outlet.id}/merge`, { into: into.id });
const detail = outlet => admin.get(`/outlets/${outlet.id}`);
const held = async (list, { id }, who = rep) =>
  (await who.pull()).changes[list].find(row => row.id === id);
const auditOf = ({ id }) => ({
  doctorId: id,
  ownProductId: products[0].id,
  ownQty: 4,
});
const report = (name, period, who = admin) =>
  who
    .get(`/admin/reports/${name}?${period}`)
    .then(({ rows, totals }) => ({ rows, totals }));
const february = () =>
  Promise.all(
    [
      'visit-frequency',
      'speciality-coverage',
      'daily-activity',
      'prescription-audit',
      'plan-adherence',
      'expenses',
      'call-register',
    ].flatMap(name =>
      [admin, manager].map(who =>
        report(name, 'from=2027-02-01&to=2027-02-28', who),
      ),
    ),
  );
const pay = () => server.sql`select * from expenses order by id`;

const twin = outletIn(rep.areas.out, {
  name: 'Anil Mehta',
  visitClass: 'C',
  phone: '9800000001',
});
const third = outletIn(rep.areas.ex, { name: 'Dr. A. K. Mehta' });
await rep.pushOk({ outlets: [twin, third] });
await admin.patch(`/admin/outlets/${twin.id}`, { code: 'D-7' });

async function workDay(date) {
  const calls = [
    callOn(rep, date, doctor),
    callOn(rep, date, twin, { at: '10:30' }),
    callOn(rep, date, chemist, { rcpa: [auditOf(twin)] }),
  ];
  const plannedOutletIds = [twin.id, chemist.id, doctor.id];
  const day = { calls, dcrs: [closeOf(rep, date, { plannedOutletIds })] };
  await rep.pushOk(day);
  return day;
}
await workDay('2027-02-20');
setDate('2027-03-09');
const closedDay = await workDay('2027-03-09');
setDate('2027-03-10');
const planWith = (month, outletIds) =>
  planFor(rep, month, { [`${month}-01`]: { outletIds } });
const plan = planWith('2027-04', [twin.id, chemist.id, doctor.id]);
const openCall = callOn(rep, '2027-03-10', twin);
await rep.pushOk({ tourPlans: [plan], calls: [openCall] });

test('an admin lists likely duplicates, and can keep both', async () => {
  const other = await addRep(server);
  const { hq, ex } = other.areas;
  await other.pushOk({
    outlets: [
      outletIn(hq, { name: 'Dr Anil Metha' }),
      outletIn(hq, { name: 'Zoya Khan', phone: '+91 98000 00003' }),
      outletIn(ex, { name: 'Z Shaikh', phone: '9800000003' }),
      outletIn(hq, { name: 'Ira Sen', registrationNo: '1' }),
      outletIn(hq, { name: 'Ira Sen', registrationNo: '2' }),
      outletIn(ex, { name: 'Bina Rao', type: 'chemist' }),
    ],
  });
  const list = async (query = `territoryId=${other.territory.id}`) =>
    (await admin.get(`/admin/outlets/duplicates?${query}`)).pairs;
  const pairs = await list();
  assert.deepEqual(
    pairs.map(({ reason, outlets }) => [
      reason,
      ...outlets.map(one => one.name),
    ]),
    [
      ['samePhone', 'Z Shaikh', 'Zoya Khan'],
      ['similarName', 'Dr. Anil Mehta', 'Dr Anil Metha'],
    ],
  );
  assert.equal((await list('')).length, 3);

  const [[one, another], [kept, slip]] = pairs.map(pair => pair.outlets);
  await admin.post(`/admin/outlets/${another.id}/distinct`, { from: one.id });
  await merge(slip, kept);
  assert.deepEqual(await list(), []);
});

test('history and this month follow a merge, and finished months and pay stay still', async () => {
  const before = [await february(), await pay()];
  const { cursor } = await rep.pull();
  const kept = await merge(twin, doctor);
  assert.deepEqual([await february(), await pay()], before);

  assert.deepEqual(
    [kept.name, kept.visitClass, kept.phone, kept.code, kept.otherAreaIds],
    [doctor.name, 'A', twin.phone, null, [rep.areas.out.id]],
  );
  const { visits, audits } = await detail(doctor);
  assert.deepEqual([visits.length, audits.length], [5, 2]);
  const march = await report(
    'visit-frequency',
    'from=2027-03-01&to=2027-03-31&by=doctor',
  );
  const visitsOf = ({ id }) =>
    march.rows.find(row => row.doctorId === id)?.visits;
  assert.deepEqual([visitsOf(doctor), visitsOf(twin)], [2, undefined]);

  const { changes } = await rep.pull({ since: cursor });
  assert.equal(changes.calls.length, 3);
  assert.ok(!JSON.stringify(changes.calls).includes(twin.id));
  const planned = [doctor.id, chemist.id];
  assert.deepEqual(changes.tourPlans[0].days[0].outletIds, planned);
  assert.deepEqual(
    (await held('dcrs', closedDay.dcrs[0])).plannedOutletIds,
    planned,
  );

  assert.deepEqual(await merge(twin, doctor), kept);
  await rep.pushOk({ ...closedDay, outlets: [twin], tourPlans: [plan] });
  assert.deepEqual(await pay(), before[1]);
  assert.equal((await detail(doctor)).visits.length, 5);
});

test('a call, an edit and a plan from a phone that has not heard of the merges land on the survivor', async () => {
  await merge(doctor, third);
  await rep.pushOk({ calls: [{ ...openCall, rev: 2, notes: 'Edited' }] });
  setDate('2027-03-12');
  const call = callOn(rep, '2027-03-12', twin);
  const audited = callOn(rep, '2027-03-12', chemist, { rcpa: [auditOf(twin)] });
  const later = planWith('2027-05', [twin.id, doctor.id]);
  const day = closeOf(rep, '2027-03-12', { plannedOutletIds: [twin.id] });
  const unsent = {
    outlets: [
      { ...twin, rev: 2, notes: 'Mornings only', retired: false },
      { id: doctor.id, rev: 2, retired: true, retiredReason: 'Duplicate' },
    ],
    calls: [call, audited],
    dcrs: [day],
    tourPlans: [later],
  };
  await rep.pushOk(unsent);
  await rep.pushOk(unsent);

  for (const sent of [call, openCall]) {
    const { outletId, outletName, category } = await held('calls', sent);
    assert.deepEqual(
      [outletId, outletName, category],
      [third.id, third.name, 'OUT'],
    );
  }
  const { category, plannedOutletIds } = await held('dcrs', day);
  assert.deepEqual([category, plannedOutletIds], ['OUT', [third.id]]);
  assert.equal((await held('calls', audited)).rcpa[0].doctorId, third.id);
  assert.deepEqual((await held('tourPlans', later)).days[0].outletIds, [
    third.id,
  ]);

  const { outlet, visits } = await detail(third);
  assert.deepEqual(
    [outlet.name, outlet.notes, outlet.retired, visits.length],
    [third.name, 'Mornings only', false, 6],
  );
  const { retired, mergedInto } = await held('outlets', twin);
  assert.deepEqual([retired, mergedInto], [true, third.id]);
});

test('the last visit and the recalled calls may be a duplicate’s, from a finished month', async () => {
  const unseen = outletIn(rep.areas.hq, {
    type: 'chemist',
    name: 'City Medicals',
  });
  await rep.pushOk({
    outlets: [unseen, { id: exDoctor.id, rev: 2, chemistIds: [chemist.id] }],
  });
  setDate('2027-04-02');
  await merge(chemist, unseen);
  assert.equal((await detail(unseen)).outlet.progress.lastVisit, '2027-03-12');
  assert.deepEqual((await detail(exDoctor)).outlet.chemistIds, [unseen.id]);
  const successor = await addUser(server, { territoryIds: [rep.territory.id] });
  assert.equal((await held('recalls', unseen, successor)).calls.length, 3);

  const phone = await phoneOf(server, rep);
  assert.equal(phone.select(selectVisitsOf)(unseen.id).length, 3);
});

test('a merge into another team’s territory loses no call and shows the rep nothing of it', async () => {
  const [ours, theirs] = [await addRep(server), await addRep(server)];
  await admin.patch(`/admin/outlets/${theirs.outlets.doctor.id}`, {
    notes: 'Private',
  });
  await merge(ours.outlets.doctor, theirs.outlets.doctor);
  await ours.pushOk({
    outlets: [{ id: ours.outlets.doctor.id, rev: 2, notes: 'Ours' }],
    dcrs: [openOf(ours, '2027-04-02')],
    calls: [callOn(ours, '2027-04-02', ours.outlets.doctor)],
  });
  const { outlet, visits } = await detail(theirs.outlets.doctor);
  assert.deepEqual([outlet.notes, visits.length], ['Private', 1]);
  assert.doesNotMatch(JSON.stringify(await ours.pull()), /Private/);
});

test('an old file neither revives a duplicate nor counts its sales twice', async () => {
  assert.deepEqual(
    outcome(
      await upload.commit(
        'doctors',
        'Name,Area,Territory,Class',
        `Anil Mehta,Hill Station,${rep.territory.name},B`,
      ),
    ),
    [0, 0, 1, []],
  );

  const depot = await admin.post(
    '/admin/outlets',
    outletIn(rep.areas.hq, {
      type: 'stockist',
      name: 'Delta Depot',
      code: 'S-1',
    }),
  );
  const send = (...rows) =>
    upload.commit(
      'sales',
      'Kind,Month,Product,Rep,To,Quantity',
      ...rows.map(row => `Primary,2027-03,P1,${rep.user.email},${row}`),
    );
  const sold = async () => sumBy((await detail(stockist)).sales, 'qty');
  await send('S-1,10', 'Delta Distributors,5');
  await merge(depot, stockist);
  assert.equal(await sold(), 15);
  assert.deepEqual(outcome(await send('S-1,10', 'Delta Distributors,5')), [
    0,
    0,
    2,
    [],
  ]);
  await send('S-1,12', 'Delta Distributors,5');
  assert.equal(await sold(), 17);
});

test('a merge that makes no sense is refused, and a merged outlet cannot be changed', async () => {
  const { outDoctor } = rep.outlets;
  await admin.patch(`/admin/outlets/${outDoctor.id}`, {
    retired: true,
    retiredReason: 'Left',
  });
  const replies = [
    await tryMerge(third, third),
    await tryMerge(third, stockist),
    await tryMerge(third, outletIn(rep.areas.hq)),
    await tryMerge(third, twin),
    await tryMerge(twin, exDoctor),
    await tryMerge(third, outDoctor),
    await admin.request('PATCH', `/admin/outlets/${twin.id}`, {
      retired: false,
    }),
  ];
  assert.deepEqual(
    replies.map(reply => reply.status),
    [400, 400, 404, 409, 409, 409, 409],
  );
  assert.equal((await merge(twin, doctor)).id, third.id);
});

test('restoring a backup from before a merge undoes it, with no conflict on the phone and no work lost', async () => {
  const date = '2027-06-10';
  setDate(date);
  const own = await addRep(server, { managerId: manager.id });
  const { doctor: kept, chemist: shop } = own.outlets;
  const early = outletIn(own.areas.ex, { phone: '9800000009' });
  const late = outletIn(own.areas.hq, { name: 'Dr. Late' });
  const calls = [
    callOn(own, date, early),
    callOn(own, date, shop, { rcpa: [auditOf(early)] }),
  ];
  await own.pushOk({
    outlets: [early],
    calls,
    dcrs: [openOf(own, date)],
    tourPlans: [
      planFor(own, '2027-07', {
        '2027-07-01': { outletIds: [early.id, kept.id] },
      }),
    ],
  });
  const phone = await phoneOf(server, own);
  const file = await backupOf(server);
  const lateCall = callOn(own, date, shop, { at: '11:00' });
  await own.pushOk({ outlets: [late], calls: [lateCall] });
  for (const duplicate of [early, late]) await merge(duplicate, kept);
  await phone.sync();

  await restoreTo(server, file);
  await phone.signIn(own.user.email);
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    [early, late].map(
      ({ id }) => phone.list('outlets').find(one => one.id === id).retired,
    ),
    [false, false],
  );
  assert.equal((await held('calls', calls[0], own)).outletId, early.id);
  assert.equal((await held('calls', lateCall, own)).outletId, shop.id);
});
