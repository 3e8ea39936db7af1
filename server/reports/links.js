// Where a row leads: to the same facts split further, and in the end to a day, an outlet or a call.
import camelCase from 'lodash/camelCase.js';
import pickBy from 'lodash/pickBy.js';
import { monthEnd, monthStart } from '../../domain/dates/dates.js';
import { DIMENSIONS, GROUPINGS } from './dimensions.js';
import { NONE } from './none.js';

function filtersFor(row, name, { from, to }) {
  if (name === 'day') return { from: row.date, to: row.date };
  if (name === 'month') {
    const [first, last] = [monthStart(row.month), monthEnd(row.month)];
    return { from: first > from ? first : from, to: last < to ? last : to };
  }
  const { param, keys } = DIMENSIONS[name];
  return { [param]: row[camelCase(keys[0])] ?? NONE };
}

function outletLink(row, { filters }) {
  const outletId =
    row.outletId ?? row.doctorId ?? row.sellerId ?? filters.sellerId;
  return outletId && outletId !== NONE
    ? { screen: 'Outlet', params: { outletId } }
    : null;
}

// A function from a row grouped by the dimensions `names` to its {screen, params}, or null.
export function linker(
  { report, scope, by },
  names = GROUPINGS[by].dimensions,
) {
  if (names.includes('call'))
    return ({ callId }) => ({ screen: 'CallDetail', params: { callId } });
  if (names.includes('rep') && names.includes('day'))
    return ({ repId, date }) => ({ screen: 'RepDay', params: { repId, date } });

  const isFixed = name =>
    names.includes(name) || scope.filters[DIMENSIONS[name].param];
  const ends = report.endsAt && names.includes(report.endsAt);
  const steps = names.includes('team')
    ? ['rep', ...report.drill]
    : report.drill;
  const next = ends
    ? null
    : steps.find(step => !GROUPINGS[step].dimensions.every(isFixed));
  const onward = next
    ? { name: report.name, by: next }
    : report.continuesIn?.(scope);
  if (!onward) return row => outletLink(row, scope);

  const kept = {
    ...pickBy(scope.filters),
    from: scope.from,
    to: scope.to,
    ...onward,
  };
  return row => ({
    screen: 'Report',
    params: Object.assign(
      {},
      kept,
      ...names.map(name => filtersFor(row, name, scope)),
    ),
  });
}
