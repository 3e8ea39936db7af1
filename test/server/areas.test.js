import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { templateId } from '../../domain/records/ids.js';
import { addRep, openOf, outletIn, planFor } from '../support/company.js';
import { startServer } from '../support/server.js';
import { uploader } from '../support/uploads.js';

const server = await startServer({ now: '2027-03-10T12:00:00+05:30' });
after(server.stop);
const { admin } = server;
const namesOf = areas => areas.map(area => area.name);

// A rep whose territory has a fourth area, which nothing uses.
async function withSpareArea() {
  const rep = await addRep(server);
  const path = `/admin/territories/${rep.territory.id}`;
  const save = change =>
    admin.put(path, { name: rep.territory.name, ...change });
  const {
    routeAreas: [spare],
  } = await save({ routeAreas: [{ name: 'Kamp' }] });
  const unused = () => admin.get(`${path}/unused-areas`);
  return { rep, spare, save, unused };
}

const USES = {
  'an outlet': (rep, area) => ({ outlets: [outletIn(area)] }),
  'a moved outlet': (rep, area) => ({
    outlets: [{ id: rep.outlets.doctor.id, rev: 2, routeAreaId: area.id }],
  }),
  'a plan': (rep, area) => {
    const plan = planFor(rep, '2027-04');
    plan.days[0] = {
      ...plan.days[0],
      workType: 'field',
      routeAreaIds: [area.id],
    };
    return { tourPlans: [plan] };
  },
  'a standard day': (rep, area) => ({
    dayTemplates: [
      { id: templateId(rep.user.id, 1), weekday: 1, routeAreaIds: [area.id] },
    ],
  }),
  'a day': (rep, area) => ({
    dcrs: [{ ...openOf(rep, '2027-03-10'), areaIds: [area.id] }],
  }),
};

test('an unused area is removed from the lists, the uploads and the phone', async () => {
  const { rep, spare, save, unused } = await withSpareArea();
  const since = (await rep.get('/sync/pull')).cursor;
  assert.deepEqual(await unused(), [spare.id]);
  const saved = await save({ removedAreaIds: [spare.id] });
  const left = ['Town Centre', 'Riverside', 'Hill Station'];
  assert.deepEqual(namesOf(saved.routeAreas), left);
  const summary = await admin.get(`/outlets/summary?territoryId=${saved.id}`);
  assert.deepEqual(namesOf(summary.areas), left);

  const { changes } = await rep.get(
    `/sync/pull?since=${encodeURIComponent(since)}`,
  );
  assert.equal(
    changes.routeAreas.find(area => area.id === spare.id).deleted,
    true,
  );
  assert.equal((await rep.get('/sync/pull')).changes.routeAreas.length, 3);
  const { errors } = await uploader(server).preview(
    'doctors',
    'name,area',
    'Dr. A,Kamp',
  );
  assert.match(errors[0].message, /Unknown area/);
});

for (const [what, use] of Object.entries(USES)) {
  test(`${what} sent later brings a removed area back, to stay`, async () => {
    const { rep, spare, save, unused } = await withSpareArea();
    await save({ removedAreaIds: [spare.id] });
    await rep.pushOk(use(rep, spare));
    assert.equal((await save({})).routeAreas.at(-1).name, 'Kamp');
    assert.deepEqual(await unused(), []);
    await assert.rejects(
      save({ removedAreaIds: [spare.id] }),
      /Kamp cannot be removed/,
    );
  });
}

test('an area that comes back is told apart from one that took its name', async () => {
  const { rep, spare, save } = await withSpareArea();
  await save({ removedAreaIds: [spare.id], routeAreas: [{ name: 'kamp' }] });
  await rep.pushOk(USES['an outlet'](rep, spare));
  const names = namesOf((await save({})).routeAreas);
  assert.deepEqual(
    [names[0], names.at(-1)],
    ['kamp', `Kamp (${spare.id.slice(0, 4)})`],
  );
});

test('a territory can be removed until it has had a rep or an outlet', async () => {
  const add = name => admin.post('/admin/territories', { name });
  const remove = ({ id }) =>
    admin.request('DELETE', `/admin/territories/${id}`);
  const mistake = await add('Mistake');
  assert.equal(mistake.removable, true);
  assert.ok((await remove(mistake)).status < 300);
  assert.equal((await remove(mistake)).status, 404);

  const [stocked, held] = [await add('Mistake'), await add('Held')];
  await admin.post('/admin/outlets', outletIn(stocked.routeAreas[0]));
  const { id } = await addRep(server);
  for (const territoryIds of [[held.id], []])
    await admin.patch(`/admin/users/${id}`, { territoryIds });
  for (const territory of [stocked, held]) {
    const { status, body } = await remove(territory);
    assert.equal(status, 409);
    assert.match(body.message, /has had a rep or an outlet/);
  }
});

test('two areas can swap names, but not share one', async () => {
  const { rep, save } = await withSpareArea();
  const [one, other] = rep.territory.routeAreas;
  const { routeAreas } = await save({
    routeAreas: [
      { ...one, name: other.name },
      { ...other, name: one.name },
    ],
  });
  assert.deepEqual(
    routeAreas.slice(0, 2).map(({ id, name }) => [id, name]),
    [
      [one.id, other.name],
      [other.id, one.name],
    ],
  );
  await assert.rejects(save({ routeAreas: [one] }), /409: Two areas/);
});
