// Each sign-in gives its device a key, which outlasts the session and gives no access to company data.
// With it the device can ask why its session ended. All of this needs the system role.
import { sql } from '../db/sql.js';
import { hashToken, newToken } from './tokens.js';

// Returns the key. It replaces those of the device's ended sessions.
export function noteSignIn(tx, { sessionId, user, deviceId, refreshToken }) {
  const key = newToken();
  const refreshHash = refreshToken ? hashToken(refreshToken) : null;
  tx.send(
    sql`delete from sign_ins s where user_id = ${user.id} and device_id = ${deviceId}
       and not exists (select from tokens t where t.user_id = ${user.id} and t.session_id = s.session_id)`,
  );
  tx.send(
    sql`insert into sign_ins (session_id, user_id, device_id, key_hash, refresh_hash, role)
     values (${sessionId}, ${user.id}, ${deviceId}, ${hashToken(key)}, ${refreshHash}, ${user.role})`,
  );
  return key;
}

// `revoked` is why the device may no longer open the account: deactivated, roleChanged or passwordChanged.
// It is null for a session that goes on, or merely ended.
// `unsentWork` is the state of what the device handed over. Until then it is 'wanted' of a former rep, else null.
export const findSignIn = (tx, key) =>
  tx.row(
    sql`select user_id, s.device_id,
       case when not active then 'deactivated'
         when u.role <> s.role then 'roleChanged'
         when password_replaced then 'passwordChanged' end as revoked,
       coalesce(w.state, case when u.role = 'rep' and active then null
         when s.role = 'rep' or exists (select from holdings h where h.rep_id = u.id) then 'wanted' end) as unsent_work
     from sign_ins s join users u on u.id = user_id
       left join unsent_work w on (w.rep_id, w.device_id) = (u.id, s.device_id) and not superseded
     where ${hashToken(key)} in (key_hash, refresh_hash)`,
  );

export async function readSessionStatus(tx, key) {
  const {
    userId,
    revoked = null,
    unsentWork = null,
  } = (await findSignIn(tx, key)) ?? {};
  // A phone that will not pull again learns here of work that a restore lost.
  const restore =
    userId &&
    (await tx.row(
      sql`select iso(restored_at) as at, iso(restored_to) as to from installation where restored_at is not null`,
    ));
  return { revoked, unsentWork, restore: restore ?? null };
}
