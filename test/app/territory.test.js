import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import {
  addOutlet,
  changeOutlet,
} from '../../src/Controller/OutletController.js';
import { saveRecords } from '../../src/Controller/RecordController.js';
import { selectOutletRows } from '../../src/Redux/territorySelectors.js';
import { selectVisitsOf } from '../../src/Redux/visitSelectors.js';
import { addRep, callOn, openOf, setUpCompany } from '../support/company.js';
import { phoneOf } from '../support/phone.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin, today, products } = await setUpCompany(server);

async function newRep(user) {
  const rep = await addRep(server, user);
  const phone = await phoneOf(server, rep);
  const logCall = (outlet, fields) =>
    phone.dispatch(
      saveRecords([
        ['dcrs', openOf(rep, today)],
        [
          'calls',
          callOn(rep, today, outlet, {
            date: today,
            outcome: 'met',
            ...fields,
          }),
        ],
      ]),
    );
  return { rep, phone, logCall };
}
const onServer = async id => (await admin.get(`/outlets/${id}`)).outlet;
const rowOn = (phone, id) =>
  phone.select(selectOutletRows).find(row => row.id === id);
const onDisk = phone =>
  [...phone.disk.stores.values()].flatMap(store => [...store.values()]).join();
const doctorIn = (area, name) => ({
  type: 'doctor',
  name,
  routeAreaId: area.id,
});

test('a territory moves to another rep while the first has unsent work there', async () => {
  const { rep, phone, logCall } = await newRep({ name: 'First Rep' });
  const { rep: successor, phone: next } = await newRep();
  const { doctor, chemist } = rep.outlets;
  const added = { id: randomUUID() };
  await phone.dispatch(
    addOutlet(added.id, doctorIn(rep.areas.ex, 'Dr. Late Addition')),
  );
  await phone.dispatch(changeOutlet(chemist.id, { notes: 'Pays on Fridays' }));
  await logCall(added);
  await logCall(doctor, { nextObjective: 'Bring the study' });
  await logCall(chemist, { orders: [{ productId: products[0].id, qty: 10 }] });

  server.clock.advance({ minutes: 5 });
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [] });
  await admin.patch(`/admin/users/${successor.id}`, {
    territoryIds: [rep.territory.id],
  });
  await next.sync();
  await phone.sync();
  await next.sync();
  await Promise.all([phone.restart(), next.restart()]);

  assert.deepEqual(phone.outbox(), []);
  assert.deepEqual(
    phone.list('calls').map(call => call.syncState),
    Array(3).fill('synced'),
  );
  for (const entity of ['outlets', 'routeAreas', 'territories', 'recalls'])
    assert.deepEqual(phone.list(entity), [], entity);
  assert.doesNotMatch(onDisk(phone), /Pays on Fridays|Delta Distributors/);

  assert.deepEqual(
    next
      .list('outlets')
      .map(outlet => outlet.id)
      .sort(),
    [added, ...Object.values(rep.outlets)].map(outlet => outlet.id).sort(),
  );
  assert.ok(!onDisk(next).includes(successor.outlets.doctor.id));
  assert.equal(next.find('outlets', chemist.id).notes, 'Pays on Fridays');
  assert.deepEqual(next.list('calls'), []);
  const visitsOf = next.select(selectVisitsOf);
  assert.deepEqual(
    visitsOf(doctor.id).map(call => [call.repName, call.nextObjective]),
    [['First Rep', 'Bring the study']],
  );
  assert.equal(visitsOf(chemist.id)[0].orderValue, 50);
  const { done, lastVisit } = rowOn(next, added.id).progress;
  assert.deepEqual([done, lastVisit], [1, today]);
});

test('an outlet moved out leaves with its unsent call accepted, and comes back with its visits', async () => {
  const { rep, phone, logCall } = await newRep();
  const { rep: neighbour, phone: other } = await newRep();
  const { doctor } = rep.outlets;
  const moveTo = async area => {
    server.clock.advance({ minutes: 5 });
    await admin.patch('/admin/outlets', {
      ids: [doctor.id],
      routeAreaId: area.id,
    });
    await phone.sync();
    await other.sync();
  };

  await logCall(doctor);
  await moveTo(neighbour.areas.ex);
  assert.deepEqual(phone.outbox(), []);
  assert.equal(rowOn(phone, doctor.id), undefined);
  assert.equal(rowOn(other, doctor.id).progress.lastVisit, today);

  await moveTo(rep.areas.out);
  assert.equal(rowOn(other, doctor.id), undefined);
  assert.deepEqual(other.list('recalls'), []);
  const { areaName, progress } = rowOn(phone, doctor.id);
  assert.deepEqual([areaName, progress.done], ['Hill Station', 1]);
});

test('a rep’s edit does not undo an admin’s correction of another field', async () => {
  const { rep, phone } = await newRep();
  const { id } = rep.outlets.doctor;
  await phone.dispatch(changeOutlet(id, { phone: '555 0100' }));
  await admin.patch(`/admin/outlets/${id}`, { name: 'Dr. Anil K. Mehta' });
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  for (const outlet of [phone.find('outlets', id), await onServer(id)])
    assert.deepEqual(
      [outlet.name, outlet.phone],
      ['Dr. Anil K. Mehta', '555 0100'],
    );
});

test('a rep’s change of class and retirement count from next month, before and after the sync', async () => {
  const { rep, phone } = await newRep();
  const { id } = rep.outlets.doctor;
  const retirement = () => {
    const { progress, listedTo, retiredReason } = rowOn(phone, id);
    return [progress.required, listedTo, retiredReason];
  };
  await phone.dispatch(
    changeOutlet(id, {
      visitClass: 'C',
      retired: true,
      retiredReason: 'Moved away',
    }),
  );
  assert.deepEqual(retirement(), [0, '2027-03-31', 'Moved away']);
  await phone.sync();
  assert.deepEqual(retirement(), [0, '2027-03-31', 'Moved away']);
  await phone.dispatch(changeOutlet(id, { retired: false }));
  await phone.sync();
  assert.deepEqual(retirement(), [3, null, null]);
});

test('a refused outlet stays on the list, and goes through with its call once fixed', async () => {
  const { rep, phone, logCall } = await newRep();
  const given = await admin.post('/admin/territories', {
    name: 'Given instead',
  });
  await admin.patch(`/admin/users/${rep.id}`, { territoryIds: [given.id] });
  server.clock.advance({ minutes: 5 });
  const id = randomUUID();
  await phone.dispatch(addOutlet(id, doctorIn(rep.areas.hq, 'Dr. Misplaced')));
  await logCall({ id });
  await phone.sync();
  const refused = rowOn(phone, id);
  assert.deepEqual(
    [refused.syncState, refused.syncMessage],
    ['error', 'The area is not in your territory'],
  );

  await phone.dispatch(
    changeOutlet(id, { routeAreaId: given.routeAreas[0].id }),
  );
  await phone.sync();
  assert.deepEqual(phone.outbox(), []);
  const { name, progress } = await onServer(id);
  assert.deepEqual([name, progress.done], ['Dr. Misplaced', 1]);
});

test('a faulty outlet is refused on the phone, and nothing is saved', async () => {
  const { rep, phone } = await newRep();
  const add = fields => phone.dispatch(addOutlet(randomUUID(), fields));
  await assert.rejects(add(doctorIn(rep.areas.hq, ' ')), /Name is required/);
  await assert.rejects(
    add(doctorIn({ id: randomUUID() }, 'Dr. Far')),
    /not in your territory/,
  );
  assert.deepEqual(phone.outbox(), []);
});
