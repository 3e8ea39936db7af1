// Who counts as a rep, on which days, and in whose team. Reports read a user's role, manager and active
// state only here.
import { and, sql } from '../db/sql.js';
import { nullIfNone } from './none.js';

export const TEAM_MEMBERS = sql`select id as rep_id, manager_id as team_id from users`;

export const ACTIVE_REPS = sql`select id as rep_id, joined_on from users where role = 'rep' and active`;

// The days on which each person owes a report. A deactivated rep owes none after their last one.
export const EMPLOYMENT = sql`
  select id as rep_id, joined_on,
    case when active then 'infinity' else coalesce((select max(date) from dcrs where rep_id = u.id), '-infinity') end as left_on
  from users u`;

export const managerOn = (repId, date) => sql`(
  select manager_id from postings where user_id = ${repId} and from_date <= ${date} and ${date} < to_date)`;

// The ids that the rep and team filters pick, or null when neither is given.
export async function chosenRepIds(tx, { repId, teamId }) {
  if (!repId && !teamId) return null;
  const chosen = and(
    repId && sql`rep_id = ${repId}`,
    teamId && sql`team_id is not distinct from ${nullIfNone(teamId)}`,
  );
  const rows = await tx.rows(
    sql`select rep_id from (${TEAM_MEMBERS}) members where ${chosen}`,
  );
  return rows.map(row => row.repId);
}

// The reps who get a row even with nothing to show. `holders` is one of the scope's conditions on a rep.
export function roster(scope, holders = scope.ofHolders) {
  const included = and(
    holders(sql`id`),
    !scope.filters.repId && sql`active and joined_on <= ${scope.to}`,
  );
  return sql`select id as rep_id from users where role = 'rep' and ${included}`;
}
