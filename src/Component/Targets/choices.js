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

export function yearLabel(first) {
  const year = first.slice(0, 4);
  return first.endsWith('-01')
    ? year
    : `${year}–${addMonths(first, 11).slice(2, 4)}`;
}

export const choicesOf = memoize(({ users, products, settings, today }) => {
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
      repIds: activeReps.filter(rep => leads(manager, rep)).map(rep => rep.id),
    }))
    .filter(team => team.repIds.length);

  const option = ({ id, name, active }, detail) => ({
    value: id,
    label: name,
    active,
    detail: [detail, !active && 'Inactive'].filter(Boolean).join(' · '),
  });
  return {
    userById,
    productById,
    thisMonth,
    yearOf,
    months,
    years: months
      .filter(month => month === yearOf(month))
      .map(value => ({ value, label: yearLabel(value) })),
    reps: reps.map(rep => option(rep, rep.email)),
    products: products.map(({ id, packSize }) =>
      option(productById[id], packSize),
    ),
    teams: [
      {
        value: 'all',
        label: 'All reps',
        repIds: activeReps.map(rep => rep.id),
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

export const describeCell = (
  { repId, productId, month },
  { userById, productById },
  format,
) =>
  `${userById[repId].name}, ${productById[productId].name}, ${format.shortMonth(month)}`;

// The columns that name a target in a table.
export const cellColumns = ({ userById, productById }, format) =>
  [
    { key: 'repId', label: 'Rep', format: id => userById[id]?.name },
    { key: 'productId', label: 'Product', format: id => productById[id]?.name },
    { key: 'month', label: 'Month', width: 120, format: format.month },
  ].map(column => ({ ...column, sortable: false }));
