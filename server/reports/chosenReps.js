import omit from 'lodash/omit.js';
import { sql } from '../db/sql.js';
import { NONE, nullIfNone } from './none.js';
import { chosenRepIds } from './teams.js';

// The ids that the rep and team filters pick for this user, or null for everyone whom they may see.
export async function repIdsFor(tx, user, filters, date) {
  const { repId, teamId, direct } = filters;
  const isOwnTeam = user.role === 'manager' && teamId === user.id && !direct;
  const inAnyTeam = () => chosenRepIds(tx, omit(filters, 'teamId'), date);
  if (!teamId || (isOwnTeam && repId)) return inAnyTeam();

  // The line may have run through a manager whom the user no longer sees. Policies still limit the facts.
  const ids = await tx.asSystem(() => chosenRepIds(tx, filters, date));
  const seen = await tx.row(sql`
    select exists (select from users where id = ${nullIfNone(teamId)}) as manager,
      exists (select from rep_spells
        where rep_id = any (${ids}) and rep_id <> ${user.id} and from_date <= ${date}) as reps`);
  if (teamId !== NONE && !seen.manager) return [];
  // A new manager reads the months before they came by their present reps.
  return isOwnTeam && !seen.reps ? inAnyTeam() : ids;
}
