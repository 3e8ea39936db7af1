// The period, rep, team and territory filters as SQL conditions. Columns are passed as fragments.
import { and, sql } from '../db/sql.js';
import { NONE } from './none.js';

const END_OF_MONTH = sql`((month || '-01')::date + interval '1 month - 1 day')::date`;

// The last month of a rep who left or was promoted stays with the territory that they then held.
const HELD_UNTIL = sql`case
  when to_date <> 'infinity' and from_date < to_date and exists (
    select from postings p where (p.user_id, p.from_date) = (h.rep_id, h.to_date) and not (p.active and p.role = 'rep'))
  then (date_trunc('month', (to_date - 1)::timestamp) + interval '1 month')::date else to_date end`;

export function conditionsFor({ from, to, months, repIds, territoryId }) {
  const inPeriod = date => sql`${date} between ${from} and ${to}`;
  const ofReps = rep => (repIds ? sql`${rep} = any (${repIds})` : sql`true`);

  function inTerritory(territory) {
    if (!territoryId) return sql`true`;
    return territoryId === NONE
      ? sql`${territory} is null`
      : sql`${territory} = ${territoryId}`;
  }

  // Days, plans, targets and expenses have no territory, so that filter picks the reps who held it.
  // The holdings' columns are renamed so that they cannot shadow the caller's.
  const heldBetween = (rep, first, last) =>
    and(
      ofReps(rep),
      territoryId &&
        sql`exists (
          select from (select rep_id as holder, from_date as since, ${HELD_UNTIL} as until from holdings h
            where ${inTerritory(sql`territory_id`)}) held
          where holder = ${rep} and since <= ${last} and ${first} < until)`,
    );
  const ofHolders = (rep, date = to) => heldBetween(rep, date, date);

  return {
    inPeriod,
    // Every month that the period touches.
    inMonths: month => sql`${month} between ${months[0]} and ${months.at(-1)}`,
    ofReps,
    inTerritory,
    // The chosen reps who held the territory: on a date, at the end of the row's `month`, or at any time.
    ofHolders,
    ofMonthHolders: rep => ofHolders(rep, END_OF_MONTH),
    // Rows of targets or sales that `ofRep` picks, or that a chosen vacant territory has.
    orVacant: ofRep => sql`(${ofRep} or (rep_id is null
      and ${ofReps(sql`territory_id`)} and ${inTerritory(sql`territory_id`)}))`,
    ofAnyHolders: rep => heldBetween(rep, from, to),
    // All the filters together, on `calls c`.
    calls: sql`not c.deleted and ${inPeriod(sql`c.date`)}
      and ${ofReps(sql`c.rep_id`)} and ${inTerritory(sql`c.territory_id`)}`,
  };
}
