import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import { monthsFrom } from '../../domain/targets/targets.js';
import * as topDown from '../../domain/targets/topDown.js';
import { toMinor } from '../../domain/values/money.js';

const check = (...parts) =>
  fc.assert(fc.property(...parts), { seed: 2027, numRuns: 200 });
const figure = fc.oneof(fc.nat(30), fc.integer({ min: 0, max: 1e12 }));
const weight = fc.oneof(fc.constant(0), fc.nat(1e9));
const basis = fc.constantFrom('sales', 'potential', 'even');
const productIds = ['a', 'b', 'c'];
const owners = fc
  .array(
    fc.record({
      managerId: fc.nat(6).map(place => `m${place}`),
      potential: weight,
      sales: fc.record({ a: weight, b: weight }),
      figure,
    }),
    { minLength: 1, maxLength: 12 },
  )
  .map(list =>
    list.map((owner, place) => ({
      ...owner,
      id: `t${place}`,
      by: 'territory',
    })),
  );
const managers = fc.array(fc.nat(), { maxLength: 6 }).map(picks =>
  picks.map((pick, place) => ({
    id: `m${place}`,
    managerId: `m${(pick % (place + 1)) - 1}`,
  })),
);

test('at every level the parts and what is left add up, whatever is fixed', () =>
  check(
    fc.record({ owners, managers, basis, total: figure }),
    fc.dictionary(fc.constantFrom('m0', 'm1', 'm2', 't0', 't1', 't2'), figure),
    (given, fixed) => {
      const weights = topDown.weighed(
        topDown.hierarchyOf(topDown.COMPANY, given.managers, given.owners),
        { basis: given.basis, productIds },
      );
      const nodes = topDown.nodesOf(
        topDown.shareDown(weights, given.total, fixed),
      );
      const leaves = nodes.filter(node => !node.children);
      assert.equal(leaves.length, given.owners.length);
      assert.equal(sumBy(leaves, 'figure') + sumBy(nodes, 'left'), given.total);
      for (const node of nodes) {
        assert.ok(Number.isInteger(node.figure) && node.figure >= 0);
        if (node.id in fixed) assert.equal(node.figure, fixed[node.id]);
        if (!node.children) continue;
        assert.equal(sumBy(node.children, 'figure') + node.left, node.figure);
        if (node.left > 0)
          assert.ok(node.children.every(({ id }) => id in fixed));
        if (node.left < 0)
          assert.ok(
            node.children.every(child => child.id in fixed || !child.figure),
          );
      }
    },
  ));

test('each territory’s products and months add up to its figure', () =>
  check(
    fc.record({
      owners,
      basis,
      seasonal: fc.boolean(),
      measure: fc.constantFrom('qty', 'value'),
      months: fc
        .integer({ min: 1, max: 12 })
        .map(count => monthsFrom('2027-04', count)),
      products: fc
        .array(fc.nat(500_000), { minLength: 1, maxLength: 3 })
        .map(prices =>
          prices.map((price, place) => ({
            id: productIds[place],
            price: price / 100,
          })),
        ),
      unitsSold: fc.record({
        a: fc.array(fc.nat(1e6), { minLength: 12, maxLength: 12 }),
      }),
    }),
    request => {
      const cells = topDown.topDownCells(request).filter(cell => cell.after);
      assert.ok(
        cells.every(
          ({ after }) =>
            Number.isInteger(after.qty) && after.qty >= 0 && after.value >= 0,
        ),
      );
      for (const owner of request.owners) {
        const own = cells.filter(cell => cell.territoryId === owner.id);
        assert.equal(
          sumBy(own, cell => toMinor(cell.after[request.measure])),
          toMinor(owner.figure),
        );
      }
    },
  ));

test('small targets together follow the season, and a part year of sales is no season', () => {
  const months = monthsFrom('2027-04', 12);
  const monthly = sold => {
    const cells = topDown.topDownCells({
      owners: Array.from({ length: 120 }, (_, id) => ({
        id,
        by: 'territory',
        figure: 7,
        sales: {},
      })),
      products: [{ id: 'a', price: 5 }],
      months,
      unitsSold: { a: sold },
      measure: 'qty',
      seasonal: true,
    });
    return months.map(month =>
      sumBy(cells, cell => (cell.month === month && cell.after?.qty) || 0),
    );
  };
  assert.deepEqual(monthly([3, ...Array(11).fill(1)]), [
    ...Array(9).fill(60),
    180,
    60,
    60,
  ]);
  assert.deepEqual(monthly([5, 5, ...Array(10).fill(0)]), Array(12).fill(70));
});
