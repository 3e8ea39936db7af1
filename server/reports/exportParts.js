// A long list of calls is exported in parts, each read in a transaction of its own as the download goes on.
// The embedded database has one connection, so one long query would keep every phone waiting.
import sumBy from 'lodash/sumBy.js';
import { LIMITS } from '../../domain/values/limits.js';
import { and, sql } from '../db/sql.js';
import { withGrouped } from './queries/grouped.js';
import { rowsQuery } from './queries/rows.js';
import { sortColumn, sortValue } from './queries/sorting.js';
import { PLANNER_SETTINGS } from './scope.js';
import { createView } from './view.js';

const countByDay = (tx, { report, scope }, { descending }) =>
  tx.rows(sql`
    select days.* from (
      select date, rep_id, sum(${report.rowsPerCall(scope)}) as count from calls c where ${scope.calls}
      group by date, rep_id
    ) days join users on id = rep_id
    where count > 0
    order by date ${descending ? sql`desc` : sql`asc`}, ${sortValue({ key: 'name', type: 'text' })}, rep_id`);

// A rep's day is never split.
function* partsOf(days) {
  let [part, count] = [[], 0];
  for (const day of days) {
    part.push(day);
    count += day.count;
    if (count >= LIMITS.exportPartRows || day === days.at(-1)) {
      yield part;
      [part, count] = [[], 0];
    }
  }
}

function viewOfPart({ report, scope, by }, part) {
  const dates = part.map(day => day.date);
  const repIds = part.map(day => day.repId);
  const calls = and(
    scope.calls,
    sql`c.date = any (${dates}) and c.rep_id = any (${repIds})`,
    sql`(c.date, c.rep_id) in (select * from unnest(${dates}::date[], ${repIds}::uuid[]))`,
  );
  return createView(report, { ...scope, calls }, by);
}

async function* readParts(read, view, days, sort) {
  for (const part of partsOf(days)) {
    const partView = viewOfPart(view, part);
    yield* await read(tx => {
      tx.send(PLANNER_SETTINGS);
      return tx.rows(withGrouped(partView, rowsQuery(partView, sort)));
    });
  }
}

// Resolves to {count, rows}, in order of date, or to null if the view is to be read at once.
export async function rowsInParts(tx, view, { sort, read }) {
  const { report, dimensions, activeFilters } = view;
  const listsCalls =
    report.rowsPerCall &&
    dimensions.includes('call') &&
    activeFilters.every(({ picksReps }) => picksReps);
  if (!listsCalls) return null;
  const isByDate = sortColumn(view, sort).key === 'date';
  const byDate = isByDate ? sort : { key: 'date', descending: true };
  const days = await countByDay(tx, view, byDate);
  const count = sumBy(days, 'count');
  return count > (isByDate ? LIMITS.exportPartRows : LIMITS.sortedExportRows)
    ? { count, rows: readParts(read, view, days, byDate) }
    : null;
}
