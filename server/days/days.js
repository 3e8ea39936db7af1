// A rep's days as the phone would hold them, for managers, admins and the rep's own older months.
import { alphabetical, jsonList, sql } from '../db/sql.js';
import * as tables from '../db/tables.js';
import { notFound } from '../errors.js';
import { ALLOWANCES } from '../expenses/pay.js';
import { OFF_DUTY, WAS_REP } from '../users/postings.js';

const inRange = (repId, { from, to }) =>
  sql`rep_id = ${repId} and date between ${from} and ${to}`;
const rowsOf = (table, where) =>
  jsonList(sql`select ${table.shown} from ${table.identifier} where ${where}`);

// Policies hide a rep whom the user may not see.
async function readOfRep(tx, repId, columns) {
  const found = await tx.row(
    sql`select ${columns} from users where id = ${repId} and ${WAS_REP}`,
  );
  if (!found) throw notFound('There is no such rep among those you may see');
  return found;
}

// The facts that domain/days/dayReport.js describes a day from.
export const readCalendar = (tx, repId, { from, to }) =>
  readOfRep(
    tx,
    repId,
    sql`name as rep_name,
    ${rowsOf(tables.dcrs, sql`${inRange(repId, { from, to })} order by date`)} as dcrs,
    json_build_object(
      'joinedOn', joined_on,
      'offDuty', ${jsonList(sql`select since, until from (${OFF_DUTY}) spans where user_id = ${repId}`)},
      'weeklyOff', (select weekly_off from settings),
      'holidays', ${rowsOf(tables.holidays, sql`not deleted and date between ${from} and ${to}`)},
      'leaves', ${rowsOf(
        tables.leaves,
        sql`rep_id = ${repId}
        and not deleted and from_date <= ${to} and to_date >= ${from}`,
      )},
      'revisions', ${rowsOf(tables.dayRevisions, sql`${inRange(repId, { from, to })} and not deleted`)},
      'plans', ${rowsOf(
        tables.tourPlans,
        sql`rep_id = ${repId} and not deleted
         and month between to_char(${from}::date, 'YYYY-MM') and to_char(${to}::date, 'YYYY-MM')`,
      )}
    ) as calendar`,
  );

export async function readDays(tx, repId, range) {
  const facts = await readCalendar(tx, repId, range);
  const calls = await tx.rows(
    sql`select ${tables.calls.shown} from calls where ${inRange(repId, range)} and not deleted order by calls.time`,
  );
  return { ...facts, calls };
}

// What one day's page shows besides its calls.
export const readDayDetail = (tx, repId, date) =>
  readOfRep(
    tx,
    repId,
    sql`${rowsOf(
      tables.outlets,
      sql`id in (select unnest(planned_outlet_ids) from dcrs where rep_id = ${repId} and date = ${date}) order by ${alphabetical(sql`name`)}`,
    )} as planned_outlets,
    ${rowsOf(
      tables.routeAreas,
      sql`territory_id in (select territory_id from holdings
      where rep_id = ${repId})`,
    )} as areas,
    ${jsonList(sql`select id, name, pack_size as "packSize", code from products`)} as products,
    ${ALLOWANCES} as allowances,
    ${jsonList(sql`select id, reason, locked, iso(at) as at from unlocks
      where rep_id = ${repId} and date = ${date} order by unlocks.at`)} as unlocks,
    ${rowsOf(tables.unlockRequests, sql`rep_id = ${repId} and date = ${date} and state = 'requested'`)} as requests`,
  );
