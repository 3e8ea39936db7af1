// Each sign-in gives its device a key, which outlasts the session and reads nothing of the company.
// With it the device can ask why its session ended. All of this needs the system role.
import { hashToken, newToken } from './tokens.js';

// Returns the key. It replaces those of the device's ended sessions.
export function noteSignIn(tx, { sessionId, user, deviceId, refreshToken }) {
  const key = newToken();
  tx.send(
    `delete from sign_ins s where user_id = $1 and device_id = $2
       and not exists (select from tokens t where t.user_id = $1 and t.session_id = s.session_id)`,
    [user.id, deviceId],
  );
  tx.send(
    `insert into sign_ins (session_id, user_id, device_id, key_hash, refresh_hash, role)
     values ($1, $2, $3, $4, $5, $6)`,
    [
      sessionId,
      user.id,
      deviceId,
      hashToken(key),
      refreshToken && hashToken(refreshToken),
      user.role,
    ],
  );
  return key;
}

// `revoked` is why the device may no longer open the account: deactivated, roleChanged or passwordChanged.
// It is null for a session that goes on, or merely ended.
export const findSignIn = (tx, key) =>
  tx.row(
    `select user_id, device_id, case
       when not active then 'deactivated'
       when u.role <> s.role then 'roleChanged'
       when password_replaced then 'passwordChanged' end as revoked
     from sign_ins s join users u on u.id = user_id where $1 in (key_hash, refresh_hash)`,
    [hashToken(key)],
  );
