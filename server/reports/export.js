import { sql } from '../db/sql.js';
import { requireRowsFit } from '../exports/download.js';
import { spoolRows } from '../exports/spool.js';
import { GROUPINGS } from './dimensions.js';
import { rowsInParts } from './exportParts.js';
import { nullIfNone } from './none.js';
import { withGrouped } from './queries/grouped.js';
import { rowsQuery } from './queries/rows.js';
import { dateName, describeFilters, noteOf } from './words.js';

// The lines above a workbook's header.
async function aboutLines(tx, view) {
  const { report, scope, by } = view;
  const { repId, territoryId } = scope.filters;
  const names = await tx.row(sql`
    select company_name as company, (select name from users where id = ${repId ?? null}) as rep,
      (select name from territories where id = ${nullIfNone(territoryId) ?? null}) as territory
    from settings`);
  const filters = [
    { label: 'Rep', value: repId, name: names.rep },
    { label: 'Territory', value: territoryId, name: names.territory },
    ...(await describeFilters(tx, view)),
  ]
    .filter(({ value }) => value)
    .map(({ label, value, name }) => `${label}: ${name ?? value}`);
  const period = report.undated
    ? `As of ${dateName(scope.today)}`
    : `${dateName(scope.from)} to ${dateName(scope.to)}`;
  return [
    `${report.title} by ${GROUPINGS[by].label.toLowerCase()} · ${names.company}`,
    [period, ...filters, noteOf(view)].filter(Boolean).join(' · '),
    report.definition,
  ];
}

async function everyRow(tx, view, { sort, format, reply, read }) {
  const inParts = await rowsInParts(tx, view, { sort, read });
  if (inParts) {
    requireRowsFit(format, inParts.count);
    return inParts.rows;
  }
  const counted = sql`select *, (select count(*) from grouped) as row_count from (${rowsQuery(view, sort)}) sorted`;
  return spoolRows(tx, withGrouped(view, counted), {
    reply,
    check: ([row]) => requireRowsFit(format, row?.rowCount ?? 0),
  });
}

// Every row of a view, as `sendExport` takes it once the transaction has ended.
// `request` is {sort, format, reply, read}, where `read(work)` opens another transaction.
export async function readExport(tx, view, request) {
  const { report, scope, columns } = view;
  const { format } = request;
  return {
    format,
    name: `${report.name}-${scope.from}-to-${scope.to}`,
    title: report.title,
    timeZone: scope.timeZone,
    about: await aboutLines(tx, view),
    columns: columns.filter(({ type, hidden }) => type !== 'days' && !hidden),
    rows: await everyRow(tx, view, request),
  };
}
