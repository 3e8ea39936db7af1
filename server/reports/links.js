// Where a row leads: to the same facts split further, and in the end to a day, an outlet or a call.
import camelCase from 'lodash/camelCase.js';
import pickBy from 'lodash/pickBy.js';
import { monthEnd, monthOf, monthStart } from '../../domain/dates/dates.js';
import { DIMENSIONS, GROUPINGS } from './dimensions.js';
import { NONE } from './none.js';

// A subtotal opens on what it adds up.
const MEMBERS = { team: 'rep', brand: 'product' };

function filtersFor(row, name, { from, to }, report) {
  if (name === 'day') return { from: row.date, to: row.date };
  if (name === 'month') {
    const [first, last] = [monthStart(row.month), monthEnd(row.month)];
    return { from: first > from ? first : from, to: last < to ? last : to };
  }
  if (row.vacantId && ['rep', 'hierarchy'].includes(name))
    return { vacantId: row.vacantId };
  if (name === 'team') return { teamId: row.teamId ?? NONE, direct: 'true' };
  if (name === 'hierarchy')
    return row.teamId
      ? { teamId: row.teamId, name: report.name, by: 'hierarchy' }
      : { repId: row.personId };
  const { param, keys } = DIMENSIONS[name];
  return { [param]: row[camelCase(keys[0])] ?? NONE };
}

// An outlet opens on the report's period, unless that is this month so far, which it shows anyway.
function outletLink(row, { filters, from, to, today }) {
  const isCurrent = from === monthStart(monthOf(today)) && to === today;
  const outletId =
    row.outletId ?? row.doctorId ?? row.sellerId ?? filters.sellerId;
  return outletId && outletId !== NONE
    ? {
        screen: 'Outlet',
        params: { outletId, ...(!isCurrent && { from, to }) },
      }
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

  // A row of the hierarchy opens the next level or, for a rep, what their own row would.
  const fixed = names.map(name => (name === 'hierarchy' ? 'rep' : name));
  const isFixed = name =>
    fixed.includes(name) ||
    (name === 'rep' && scope.filters.vacantId) ||
    scope.filters[DIMENSIONS[name].param];
  const ends = report.endsAt && names.includes(report.endsAt);
  const steps = [
    ...names.flatMap(name => MEMBERS[name] ?? []),
    ...report.drill,
  ];
  const next = ends
    ? null
    : steps.find(step => !GROUPINGS[step].dimensions.every(isFixed));
  const onward = next
    ? { name: report.name, by: next }
    : report.continuesIn?.(scope);

  const kept = {
    ...pickBy(scope.filters),
    from: scope.from,
    to: scope.to,
    ...onward,
  };
  return row =>
    onward || (names.includes('hierarchy') && row.teamId)
      ? {
          screen: 'Report',
          params: Object.assign(
            {},
            kept,
            ...names.map(name => filtersFor(row, name, scope, report)),
          ),
        }
      : outletLink(row, scope);
}
