// Who was in whose team on a date. Policies hide those whom the reader may not see today.
import { empty, sql } from '../db/sql.js';
import { NONE, nullIfNone } from './none.js';

// A vacant territory stands in its team as a rep would; see vacancies.js.
export const managersOn = date => sql`
  select user_id as rep_id, manager_id as team_id from postings where from_date <= ${date} and ${date} < to_date
  union all select id, team_id from vacancies(${date})`;

// Each person who satisfies `isHead`, and everyone beneath them, as (rep_id, person_id of the head).
const branches = (date, isHead) => sql`
  with recursive lines as materialized (${managersOn(date)}), branches as (
    select rep_id, rep_id as person_id from lines where ${isHead}
    union
    select lines.rep_id, person_id from branches join lines on lines.team_id = branches.rep_id
  )
  select * from branches`;

// A team includes its manager, who may have been a rep earlier in the period.
const membersOf = ({ teamId, direct }, date) =>
  direct || teamId === NONE
    ? sql`select rep_id from (${managersOn(date)}) lines where team_id is not distinct from ${nullIfNone(teamId)}`
    : branches(date, sql`rep_id = ${teamId}`);

// The ids that the rep and team filters pick, or null when neither is given.
export async function chosenRepIds(tx, filters, date) {
  const { teamId } = filters;
  const repId = filters.repId ?? filters.vacantId;
  if (!teamId) return repId ? [repId] : null;
  const rows = await tx.rows(
    sql`select rep_id from (${membersOf(filters, date)}) members ${repId ? sql`where rep_id = ${repId}` : empty}`,
  );
  return rows.map(row => row.repId);
}

// The row of the hierarchy that each rep counts in: `person_id`, and as `team_id` too if that person leads a team.
// Whoever was under a manager that the reader cannot see has a row of their own.
export function hierarchyRows({ to, filters, isAdmin, userId, ofReps }) {
  if (filters.direct || filters.teamId === NONE)
    return sql`select rep_id, rep_id as person_id, null::uuid as team_id from (${managersOn(to)}) lines`;
  const top = filters.teamId ?? (isAdmin ? null : userId);
  const isHead = sql`team_id = ${top} or (rep_id is distinct from ${top}
    and (team_id is null or team_id not in (select rep_id from lines))
    ${filters.teamId ? sql`and ${ofReps(sql`rep_id`)}` : empty})`;
  return sql`
    select *, case when count(*) over (partition by person_id) > 1 then person_id end as team_id
    from (${branches(to, isHead)}) members
    union all select id, id, null from users where id = ${top}`;
}
