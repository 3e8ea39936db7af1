import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  auditLines,
  auditShare,
  auditsOf,
  countedAudits,
} from '../../domain/calls/audit.js';
import { openObjective, rankProducts } from '../../domain/calls/callEntry.js';

const line = (ownQty, competitorName, competitorQty, doctorId = 'd') => ({
  doctorId,
  ownProductId: 'p',
  ownQty,
  competitorName,
  competitorQty,
});
const visit = fields => ({
  outcome: 'met',
  productsDetailed: [],
  samples: [],
  orders: [],
  ...fields,
});

test('an own quantity counts once against all its competitors', () => {
  assert.deepEqual(
    auditShare(auditsOf([line(10, 'A', 20), line(10, 'B', 10)])),
    { ownQty: 10, competitorQty: 30, sharePct: 25 },
  );
});

test('an audit with no quantity never replaces the month’s real one', () => {
  const call = (date, rcpa) => ({ outletId: 'c', date, time: date, rcpa });
  const counted = countedAudits([
    call('2027-03-02', [line(10, 'A', 30)]),
    call('2027-03-09', [line(0, 'A', 0)]),
  ]);
  assert.equal(auditShare(counted).sharePct, 25);
});

test('Foo and foo are one competitor', () => {
  const [audit] = auditsOf([line(1, 'Foo', 5), line(1, 'foo', 3)]);
  assert.deepEqual(audit.competitors, [{ name: 'Foo', qty: 8 }]);
});

test('audit lines come back unchanged from the form’s shape', () => {
  const lines = [line(10, 'A', 20), line(10, 'B', 10), line(4, '', 0, 'e')];
  assert.deepEqual(auditLines(auditsOf(lines)), lines);
});

test('only a month’s latest audit of a chemist, doctor and product counts', () => {
  const call = (date, outletId, ownQty) => ({
    outletId,
    date,
    time: `${date}T05:00:00.000Z`,
    rcpa: [line(ownQty, 'A', 1)],
  });
  const counted = countedAudits([
    call('2027-03-09', 'c', 1),
    call('2027-03-02', 'c', 10),
    call('2027-02-27', 'c', 100),
    call('2027-03-02', 'other', 1000),
  ]);
  assert.equal(auditShare(counted).ownQty, 1101);
});

test('usual products lead in the order of the last visit, then new ones', () => {
  const products = [...'abcde'].map(id => ({ id, isNew: id === 'b' }));
  const visits = [
    visit({ productsDetailed: ['e', 'c', 'd'] }),
    visit({ orders: [{ productId: 'd', qty: 1 }] }),
  ];
  assert.deepEqual(
    rankProducts(products, visits).map(product => product.id),
    [...'decba'],
  );
});

test('an objective outlasts a wasted trip, but not a meeting', () => {
  const set = visit({ nextObjective: 'Bring the chart' });
  assert.equal(
    openObjective([visit({ outcome: 'notMet' }), set]),
    'Bring the chart',
  );
  assert.equal(openObjective([visit(), set]), undefined);
});
