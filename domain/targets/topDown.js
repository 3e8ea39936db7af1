// Sharing one figure down the hierarchy, and then over products and months. Figures are whole numbers.
// An owner is a territory, or a rep who shares one: {id, by, name, managerId, potential, sales}, where
// `sales` maps a product's id to the value sold.
import groupBy from 'lodash/groupBy.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import * as z from 'zod';
import { addMonths } from '../dates/dates.js';
import * as field from '../values/fields.js';
import { fromMinor, lineValue, toMinor } from '../values/money.js';
import { apportion } from './targetTools.js';

export const COMPANY = { id: 'all', name: 'Company' };
const LARGEST = 1e12;

export const typedFigure = field.typedWhole('The figure', 0, LARGEST);

export const topDownPeriod = more =>
  z
    .object({ from: field.month('From'), to: field.month('To'), ...more })
    .refine(({ from, to }) => from <= to && to < addMonths(from, 12), {
      error: 'The period must be 1 to 12 months',
      when: ({ issues }) => !issues.length,
    });

export const topDownRequest = topDownPeriod({
  productIds: field
    .list('Products', field.id('Product'), 10_000)
    .min(1, 'Choose at least one product'),
  shares: field
    .list(
      'Shares',
      z.object({ id: field.id(), figure: field.whole('Figure', 0, LARGEST) }),
      10_000,
    )
    .min(1, 'Give at least one share'),
  measure: field.oneOf('Measure', ['value', 'qty']).default('value'),
  basis: field.oneOf('Basis', ['sales', 'potential', 'even']).default('sales'),
  seasonal: field.flag('Seasonal').default(true),
}).refine(
  ({ measure, productIds }) => measure === 'value' || productIds.length === 1,
  {
    error: 'A quantity is for one product',
    when: ({ issues }) => !issues.length,
  },
);

// The tree beneath `head`, as {id, name, children?, owners}. A manager with no territory beneath them is left out.
export function hierarchyOf(head, managers, owners) {
  const known = new Set(managers.map(({ id }) => id));
  const parentOf = ({ managerId }) =>
    known.has(managerId) ? managerId : COMPANY.id;
  const [managersUnder, ownersUnder] = [managers, owners].map(list =>
    groupBy(list, parentOf),
  );
  function branch({ id, name }) {
    const children = [
      ...(managersUnder[id] ?? [])
        .map(branch)
        .filter(node => node.owners.length),
      ...(ownersUnder[id] ?? []).map(owner => ({ ...owner, owners: [owner] })),
    ];
    return {
      id,
      name,
      children,
      owners: children.flatMap(node => node.owners),
    };
  }
  return branch(head);
}

const salesOf = (owners, productId) =>
  sumBy(owners, ({ sales }) => sales[productId] ?? 0);

export function weightOf(owners, { basis, productIds }) {
  if (basis === 'sales') return sumBy(productIds, id => salesOf(owners, id));
  return basis === 'potential' ? sumBy(owners, 'potential') : owners.length;
}

// The tree with each node's `weight`.
export function weighed(node, by) {
  if (!node.children) return { ...node, weight: weightOf(node.owners, by) };
  const children = node.children.map(child => weighed(child, by));
  return { ...node, children, weight: sumBy(children, 'weight') };
}

// The weighed tree with each node's `figure`. Those in `fixed` keep theirs, and the rest of a level share what
// remains. `left` is what a node could not hand down: negative if more is fixed beneath it than it has.
export function shareDown(node, figure, fixed) {
  if (!node.children) return { ...node, figure, left: 0 };
  const free = node.children.filter(({ id }) => fixed[id] === undefined);
  const rest = figure - sumBy(node.children, ({ id }) => fixed[id] ?? 0);
  const parts = apportion(
    Math.max(rest, 0),
    free.map(({ weight }) => weight),
  );
  const left = rest - sum(parts);
  const children = node.children.map(child =>
    shareDown(child, fixed[child.id] ?? parts.shift(), fixed),
  );
  return { ...node, figure, left, children };
}

export const nodesOf = node => [
  node,
  ...(node.children ?? []).flatMap(nodesOf),
];

// The products that get a share: those that sold, or all if none did.
export function sharingProducts(owners, productIds) {
  const sold = productIds.filter(id => salesOf(owners, id));
  return sold.length ? sold : productIds;
}

// A product's weights for January to December, given the units sold in each. A year with a month missing is
// more often short of data than seasonal, so the products' joint season stands in. Null if that has a gap too.
export function seasonFinder(products, unitsSold) {
  const whole = weights => (weights?.every(Boolean) ? weights : null);
  const joint = Array.from({ length: 12 }, (_, month) =>
    sumBy(products, ({ id, price }) =>
      Math.ceil((unitsSold[id]?.[month] ?? 0) * price),
    ),
  );
  return id => whole(unitsSold[id]) ?? whole(joint);
}

// Each total over the months. Every row takes from what the earlier ones left, so that the odd units of
// many small targets do not all fall in the same months.
function overMonths(totals, season) {
  let remaining = apportion(sum(totals), season);
  return totals.map(total => {
    const row = apportion(total, remaining);
    remaining = remaining.map((units, month) => units - row[month]);
    return row;
  });
}

// The target of each owner, product and month, as cells with `after`. Owners have their `figure`.
export function topDownCells({
  owners,
  products,
  months,
  unitsSold,
  measure,
  basis,
  seasonal,
}) {
  const jointMix = products.map(({ id }) => salesOf(owners, id));
  const byProduct = owners.map(owner => {
    const ownMix = products.map(({ id }) => salesOf([owner], id));
    return apportion(
      owner.figure,
      basis === 'sales' && ownMix.some(Boolean) ? ownMix : jointMix,
    );
  });
  const seasonOf = seasonFinder(products, seasonal ? unitsSold : {});

  return products.flatMap(({ id: productId, price }, column) => {
    const figures = byProduct.map(row => row[column]);
    const unitsIn = figure =>
      measure === 'qty' ? figure : price && Math.round(figure / price);
    const season = months.map(
      month => seasonOf(productId)?.[month.slice(5) - 1] ?? 1,
    );
    return overMonths(figures.map(unitsIn), season).flatMap(
      (quantities, row) => {
        const values =
          measure === 'qty'
            ? quantities.map(qty => lineValue(qty, price))
            : apportion(
                toMinor(figures[row]),
                quantities.some(Boolean) ? quantities : season,
              ).map(fromMinor);
        return quantities.map((qty, index) => ({
          [`${owners[row].by}Id`]: owners[row].id,
          productId,
          month: months[index],
          after: qty || values[index] ? { qty, value: values[index] } : null,
        }));
      },
    );
  });
}
