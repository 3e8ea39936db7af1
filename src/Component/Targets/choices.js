// What the targets screens let an admin choose from, and how they name it.
import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import { isSold } from '../../../domain/calls/samples.js';
import {
  addMonths,
  monthOf,
  monthRange,
  yearStartOf,
} from '../../../domain/dates/dates.js';
import { productLabel } from '../../../domain/values/labels.js';

const YEARS_BACK = 5;
const YEARS_AHEAD = 3;

// What a grid can be of, or have as its rows, and the list of choices for each.
export const SUBJECTS = {
  rep: { label: 'Rep', list: 'reps' },
  territory: { label: 'Territory', list: 'territories' },
  product: { label: 'Product', list: 'products' },
};
export const rowSubjectOf = ({ by, owner }) =>
  by === 'product' ? owner : 'product';

export function yearLabel(first) {
  const year = first.slice(0, 4);
  return first.endsWith('-01')
    ? year
    : `${year}–${addMonths(first, 11).slice(2, 4)}`;
}

export const choicesOf = memoize(directory => {
  const { users, territories, products, settings, today } = directory;
  const userById = keyBy(users, 'id');
  const productById = keyBy(
    products.map(product => ({
      ...product,
      name: productLabel(products, product.id),
      active: product.active && isSold(product),
    })),
    'id',
  );
  const reps = users.filter(user => user.role === 'rep');
  const thisMonth = monthOf(today);
  const yearOf = month => yearStartOf(month, settings.yearStartMonth);
  const months = monthRange(
    addMonths(yearOf(thisMonth), -12 * YEARS_BACK),
    addMonths(yearOf(thisMonth), 12 * YEARS_AHEAD - 1),
  );

  const leads = (manager, user) => {
    const seen = new Set();
    for (
      let above = user.managerId;
      above && !seen.has(above);
      above = userById[above]?.managerId
    ) {
      if (above === manager.id) return true;
      seen.add(above);
    }
    return false;
  };
  const activeReps = reps.filter(rep => rep.active);
  const teams = users
    .filter(user => user.role === 'manager')
    .map(manager => ({
      value: manager.id,
      label: `${manager.name}’s team`,
      ids: activeReps.filter(rep => leads(manager, rep)).map(rep => rep.id),
    }))
    .filter(team => team.ids.length);

  const holdersOf = id =>
    activeReps
      .filter(rep => rep.territoryIds.includes(id))
      .map(rep => rep.name)
      .join(', ');

  const option = ({ id, name, active }, detail) => ({
    value: id,
    label: name,
    active,
    detail: [detail, !active && 'Inactive'].filter(Boolean).join(' · '),
  });
  return {
    userById,
    territoryById: keyBy(territories, 'id'),
    productById,
    thisMonth,
    yearOf,
    months,
    years: months
      .filter(month => month === yearOf(month))
      .map(value => ({ value, label: yearLabel(value) })),
    reps: reps.map(rep => option(rep, rep.email)),
    territories: territories.map(({ id, name }) =>
      option({ id, name, active: true }, holdersOf(id) || 'Vacant'),
    ),
    products: products.map(({ id, packSize }) =>
      option(productById[id], packSize),
    ),
    teams: [
      {
        value: 'all',
        label: 'All reps',
        ids: activeReps.map(rep => rep.id),
      },
      ...teams,
    ],
  };
});
choicesOf.cache = new WeakMap();

export const activeOf = options => options.filter(option => option.active);
export const monthOptions = ({ months }, format) =>
  months.map(value => ({ value, label: format.month(value) }));

export const describeAmounts = (amounts, format) =>
  amounts
    ? `${format.number(amounts.qty)} (${format.money(amounts.value)})`
    : 'No target';

const ownerName = ({ repId, territoryId }, { userById, territoryById }) =>
  territoryId
    ? (territoryById[territoryId]?.name ?? 'A removed territory')
    : userById[repId]?.name;

export const describeCell = (cell, choices, format) =>
  `${ownerName(cell, choices)}, ${choices.productById[cell.productId].name}, ${format.shortMonth(cell.month)}`;

// The columns that name a target in a table.
export const cellColumns = (choices, format) =>
  [
    {
      key: 'repId',
      label: 'Rep or territory',
      render: cell => ownerName(cell, choices),
    },
    {
      key: 'productId',
      label: 'Product',
      format: id => choices.productById[id]?.name,
    },
    { key: 'month', label: 'Month', width: 120, format: format.month },
  ].map(column => ({ ...column, sortable: false }));
