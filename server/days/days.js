// A rep's days as the phone would hold them, for managers, admins and the rep's own older months.
import { jsonList } from '../db/table.js';
import * as tables from '../db/tables.js';
import { notFound } from '../errors.js';
import { ALLOWANCES } from '../expenses/pay.js';

const REP = `from users where id = $1 and role = 'rep'`;
const IN_RANGE = 'rep_id = $1 and date between $2 and $3';
const rowsOf = (table, where) =>
  jsonList(`select ${table.shown} from ${table.name} where ${where}`);

// Policies hide a rep whom the user may not see.
async function readOfRep(tx, columns, values) {
  const found = await tx.row(`select ${columns} ${REP}`, values);
  if (!found) throw notFound('There is no such rep among those you may see');
  return found;
}

// The facts that domain/days/dayReport.js describes a day from.
export const readCalendar = (tx, repId, { from, to }) =>
  readOfRep(
    tx,
    `name as rep_name,
    ${rowsOf(tables.dcrs, `${IN_RANGE} order by date`)} as dcrs,
    json_build_object(
      'joinedOn', joined_on,
      'weeklyOff', (select weekly_off from settings),
      'holidays', ${rowsOf(tables.holidays, 'not deleted and date between $2 and $3')},
      'leaves', ${rowsOf(tables.leaves, 'rep_id = $1 and not deleted and from_date <= $3 and to_date >= $2')},
      'plans', ${rowsOf(
        tables.tourPlans,
        `rep_id = $1 and not deleted
         and month between to_char($2::date, 'YYYY-MM') and to_char($3::date, 'YYYY-MM')`,
      )}
    ) as calendar`,
    [repId, from, to],
  );

export async function readDays(tx, repId, range) {
  const facts = await readCalendar(tx, repId, range);
  const calls = await tx.rows(
    `select ${tables.calls.shown} from calls where ${IN_RANGE} and not deleted order by calls.time`,
    [repId, range.from, range.to],
  );
  return { ...facts, calls };
}

// What one day's page shows besides its calls.
export const readDayDetail = (tx, repId, date) =>
  readOfRep(
    tx,
    `${rowsOf(
      tables.outlets,
      `id in (select unnest(planned_outlet_ids) from dcrs where rep_id = $1 and date = $2) order by name`,
    )} as planned_outlets,
    ${rowsOf(tables.routeAreas, 'territory_id in (select territory_id from holdings where rep_id = $1)')} as areas,
    ${jsonList('select id, name, pack_size as "packSize", code from products')} as products,
    ${ALLOWANCES} as allowances,
    ${jsonList('select id, reason, locked, iso(at) as at from unlocks where rep_id = $1 and date = $2 order by unlocks.at')} as unlocks,
    ${rowsOf(tables.unlockRequests, `rep_id = $1 and date = $2 and state = 'requested'`)} as requests`,
    [repId, date],
  );
