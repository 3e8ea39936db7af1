// The rules of a user's history. Triggers on `users` write it to `postings` and `holdings`.
import { sql } from '../db/sql.js';
import { invalid } from '../errors.js';

// A condition on `users`: is a rep, or has been one.
export const WAS_REP = sql`exists (select from postings where user_id = users.id and postings.role = 'rep')`;

// A condition on `users u`: is a rep beneath this manager today.
export const repsUnder = managerId => sql`u.role = 'rep' and u.id in (
  with recursive team as (
    select id from users where manager_id = ${managerId}
    union select below.id from users below join team on below.manager_id = team.id
  ) select id from team)`;

// The days from `since` up to, not including, `until` on which a user owes no report, being no rep or having left.
// That takes in the last working day, on which they lose their access.
export const OFF_DUTY = sql`
  select user_id, from_date - (not active)::int as since, to_date as until from postings
  where not (active and role = 'rep')`;

export async function checkDates(tx, next, before, change) {
  const { today } = await tx.row(sql`select app_today() as today`);
  if (change.effectiveOn > today)
    throw invalid('The date of the change cannot be after today');
  if (change.leftOn && change.active && before.active)
    throw invalid('An active user cannot have a last working day');
  if (!next.leftOn) return;
  if (next.leftOn !== before.leftOn && next.leftOn > today)
    throw invalid(
      'The last working day cannot be after today. Deactivate the user when it comes.',
    );
  const isRedated =
    next.leftOn !== before.leftOn || next.joinedOn !== before.joinedOn;
  if (isRedated && next.leftOn < next.joinedOn)
    throw invalid('The last working day cannot be before the joining date');
}

// A change that is dated back can form a loop which today's managers do not show.
export async function checkPastManagers(tx, id) {
  const { until } = await tx.row(
    sql`select under_until(${id}, ${id}) as until`,
  );
  if (until)
    throw invalid(
      `This manager was under the user until ${until}. Date the change on or after that day.`,
    );
}
