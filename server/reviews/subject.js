// Whose month is under review.
import { sql } from '../db/sql.js';
import { invalid, notFound } from '../errors.js';
import { NONE } from '../reports/none.js';
import { managerOn } from '../reports/people.js';
import { WAS_REP } from '../users/postings.js';

// Policies leave out a manager or territory that the reader may not see.
const repIn = (repId, { from, to }) => sql`
  select true as is_rep, rep.name, rep.employee_code, manager.id as manager_id, manager.name as manager,
    array(
      select distinct t.name from holdings h join territories t on t.id = h.territory_id
      where h.rep_id = rep.id and h.from_date <= ${to} and ${from} < h.to_date order by 1) as territories
  from (select * from users where id = ${repId} and ${WAS_REP}) rep
  left join users manager on manager.id = ${managerOn(sql`rep.id`, to)}`;

export async function readSubject(tx, user, { repId, teamId, ...period }) {
  if (repId && teamId) throw invalid('Give a rep or a team, not both');
  if (teamId === NONE) return { title: 'reps with no manager' };
  if (!repId && !teamId && user.role === 'admin')
    return { title: 'the company' };

  const found = await tx.row(
    repId
      ? repIn(repId, period)
      : sql`select name from users where id = ${teamId ?? user.id}`,
  );
  if (!found)
    throw notFound(
      `There is no such ${repId ? 'rep' : 'team'} among those you may see`,
    );
  return { ...found, title: repId ? found.name : `${found.name}’s team` };
}
