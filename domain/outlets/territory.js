// The territory view's lists and route, worked out alike on the phone and on the server.
// A row is an outlet with its `searchKey`, its area's `areaOrder`, and its `progress` (see visitProgress).
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import {
  addMonths,
  dateRange,
  monthEnd,
  monthOf,
  monthStart,
} from '../dates/dates.js';
import { percent } from '../values/money.js';
import { isListed, OUTLET_TYPES } from './outlets.js';
import { areaIdsOf } from './sittings.js';
import { plannedDay } from '../plans/plans.js';
import { holdsAll, queryWords, sortByName } from '../values/search.js';

export const TAB_TYPES = {
  route: OUTLET_TYPES,
  doctors: ['doctor'],
  chemists: ['chemist'],
  stockists: ['stockist', 'superStockist'],
};
export const PAGE_SIZE = 50;
// As a filter's value: the doctors with no class, or with no speciality.
export const UNSPECIFIED = '-';

export const VISIT_FILTERS = {
  due: progress => progress.due,
  notSeen: progress => progress.done === 0,
  never: progress => progress.lastVisit === null,
};

const byName = (a, b) =>
  a.searchKey === b.searchKey ? 0 : a.searchKey < b.searchKey ? -1 : 1;
const byRoute = (a, b) => a.areaOrder - b.areaOrder || byName(a, b);
export const SORTS = {
  name: byName,
  route: byRoute,
  overdue: (a, b) => b.progress.overdue - a.progress.overdue || byRoute(a, b),
  visits: (a, b) => a.progress.done - b.progress.done || byName(a, b),
  lastVisit: (a, b) =>
    (a.progress.lastVisit ?? '').localeCompare(b.progress.lastVisit ?? '') ||
    byName(a, b),
};
// The sorts that the database does, which therefore work across all territories.
export const COLUMN_SORTS = [
  'name',
  'speciality',
  'visitClass',
  'area',
  'territory',
  'code',
];

export const sortOutlets = (rows, sort) => [...rows].sort(SORTS[sort]);

// Keeps the order. `status` is a key of VISIT_FILTERS, or `retired`; otherwise retired outlets are left out.
export function filterOutlets(
  rows,
  { tab, q = '', areaId, visitClass, speciality, status },
) {
  const types = TAB_TYPES[tab];
  const words = queryWords(q);
  const retired = status === 'retired';
  const visited = VISIT_FILTERS[status];
  return rows.filter(
    row =>
      holdsAll(row.searchKey, words) &&
      row.retired === retired &&
      !row.mergedInto &&
      types.indexOf(row.type) >= 0 &&
      (!areaId || areaIdsOf(row).includes(areaId)) &&
      (!visitClass || (row.visitClass ?? UNSPECIFIED) === visitClass) &&
      (!speciality || (row.speciality ?? UNSPECIFIED) === speciality) &&
      (!visited || visited(row.progress)),
  );
}

// {doctors, chemists, stockists} from the numbers of each type.
export const tabCounts = ({
  doctor = 0,
  chemist = 0,
  stockist = 0,
  superStockist = 0,
}) => ({
  doctors: doctor,
  chemists: chemist,
  stockists: stockist + superStockist,
});

export const countOutlets = rows =>
  tabCounts(
    countBy(
      rows.filter(row => !row.retired),
      'type',
    ),
  );

// A doctor's usual chemists, or the doctors whose usual chemist this is.
export const linkedOutlets = (outlet, others) =>
  sortByName(
    others.filter(
      other =>
        !other.retired &&
        (other.type === 'chemist'
          ? outlet.chemistIds?.includes(other.id)
          : outlet.type === 'chemist' && other.chemistIds?.includes(outlet.id)),
    ),
  );

// The most used first.
export const specialitiesOf = rows =>
  Object.entries(
    groupBy(
      rows.filter(row => row.speciality),
      'speciality',
    ),
  )
    .sort(([a, ofA], [b, ofB]) => ofB.length - ofA.length || (a < b ? -1 : 1))
    .map(([speciality]) => speciality);

// Each area's first planned date from today to the end of next month, over the reps' `{plans, leaves}`.
function nextPlannedDates(calendars, today) {
  const next = {};
  for (const date of dateRange(today, monthEnd(addMonths(monthOf(today), 1)))) {
    for (const calendar of calendars) {
      for (const id of plannedDay(date, calendar)?.routeAreaIds ?? []) {
        next[id] ??= date;
      }
    }
  }
  return next;
}

// The areas, each with its outlets counted, this month's doctor coverage and its next planned date.
export function describeRoute(areas, rows, { calendars, today }) {
  const month = monthOf(today);
  const [from, to] = [monthStart(month), monthEnd(month)];
  const rowsOf = groupBy(rows, 'routeAreaId');
  const next = nextPlannedDates(calendars, today);
  return areas.map(area => {
    const outlets = rowsOf[area.id] ?? [];
    const listed = outlets.filter(
      row =>
        row.type === 'doctor' &&
        (row.progress.done > 0 || isListed(row, from, to)),
    );
    const met = listed.filter(row => row.progress.done > 0).length;
    return {
      ...area,
      counts: countOutlets(outlets),
      listed: listed.length,
      met,
      coveragePct: percent(met, listed.length),
      nextPlanned: next[area.id] ?? null,
    };
  });
}
