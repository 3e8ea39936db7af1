// The first admin. There is no default password: it comes from the environment or a one-time link.
import { changeSettings } from '../company/company.js';
import { sql } from '../db/sql.js';
import { forbidden } from '../errors.js';
import { createUser } from '../users/users.js';
import { hashPassword } from './passwords.js';
import { hashToken, newToken } from './tokens.js';

export const needsSetup = async tx =>
  !(await tx.row(sql`select 1 from users where role = 'admin' limit 1`));

// Runs `work` unless there is an admin already, one server process at a time.
const whileUnset = (database, work) =>
  database.asSystem(async tx => {
    const installation = await tx.row(
      sql`select setup_token_hash from installation for update`,
    );
    return (await needsSetup(tx)) ? work(tx, installation) : null;
  });

export async function createFirstAdmin(
  database,
  { password, timeZone, ...admin },
  check,
) {
  const passwordHash = await hashPassword(password);
  return whileUnset(database, async (tx, installation) => {
    check?.(installation);
    if (timeZone) await changeSettings(tx, { timeZone });
    tx.send(sql`update installation set setup_token_hash = null`);
    return createUser(tx, { ...admin, role: 'admin', passwordHash });
  });
}

// Resolves to null once the company is set up.
export const issueSetupToken = database =>
  whileUnset(database, tx => {
    const token = newToken();
    tx.send(
      sql`update installation set setup_token_hash = ${hashToken(token)}`,
    );
    return token;
  });

export async function completeSetup(database, { token, ...admin }) {
  const user = await createFirstAdmin(database, admin, ({ setupTokenHash }) => {
    if (setupTokenHash !== hashToken(token)) {
      throw forbidden(
        'This set-up link is not valid. Use the one that the server printed when it last started.',
      );
    }
  });
  if (!user)
    throw forbidden('This company is already set up. Sign in instead.');
  return user;
}
