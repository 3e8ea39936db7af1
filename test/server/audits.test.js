import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addRep, callOn, setUpCompany } from '../support/company.js';
import { runAs } from '../support/reports/run.js';
import { startServer } from '../support/server.js';

const server = await startServer({ now: '2027-03-10T18:00:00+05:30' });
after(() => server.stop());
const { admin, today, products } = await setUpCompany(server);

const auditAt = (rep, at, ownQty, rivals) =>
  callOn(rep, today, rep.outlets.chemist, {
    at,
    rcpa: Object.entries(rivals).map(([competitorName, competitorQty]) => ({
      doctorId: rep.outlets.doctor.id,
      ownProductId: products[0].id,
      ownQty,
      competitorName,
      competitorQty,
    })),
  });
const report = (rep, query) =>
  runAs(admin, 'prescription-audit', {
    from: today,
    to: today,
    repId: rep.id,
    ...query,
  });

test('an audit with no quantity is dropped, and a stored one never counts', async () => {
  const rep = await addRep(server);
  const empty = auditAt(rep, '11:00', 0, { Foo: 0 });
  await rep.pushOk({ calls: [auditAt(rep, '10:00', 10, { Foo: 30 }), empty] });
  assert.deepEqual((await admin.get(`/calls/${empty.id}`)).rcpa, []);

  await server.sql`update calls set rcpa = ${JSON.stringify(empty.rcpa)} where id = ${empty.id}`;
  const { totals } = await report(rep);
  assert.deepEqual(
    [totals.audits, totals.ownQty, totals.sharePct],
    [1, 10, 25],
  );
});

test('Foo and foo are one competitor in the report and its filter', async () => {
  const rep = await addRep(server);
  await rep.pushOk({
    calls: [auditAt(rep, '10:00', 1, { Foo: 5, foo: 3, Évo: 4, évo: 2 })],
  });
  const { rows } = await report(rep, { by: 'competitor' });
  assert.deepEqual(
    rows.map(row => row.qty),
    [8, 6, 1],
  );
  assert.equal((await report(rep, { competitorKey: 'FOO' })).totals.qty, 8);
});
