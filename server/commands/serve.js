import { firstAdmin } from '../../domain/accounts/accounts.js';
import { describeFault } from '../../domain/values/fields.js';
import {
  createFirstAdmin,
  issueSetupToken,
  needsSetup,
} from '../auth/setup.js';
import { doChores } from '../chores.js';
import { Problem } from '../errors.js';
import { listen } from '../listen.js';
import { openForCommand } from './open.js';

function readAdmin({ email, password }) {
  const { data, error } = firstAdmin.safeParse({
    name: 'Admin',
    email,
    password,
  });
  if (error)
    throw new Problem(
      `Check ADMIN_EMAIL and ADMIN_PASSWORD. ${describeFault(error)}.`,
    );
  return data;
}

export default async function serve(config) {
  const { email, password } = config.admin;
  if (Boolean(email) !== Boolean(password))
    throw new Problem('Set both ADMIN_EMAIL and ADMIN_PASSWORD, or neither.');
  const database = await openForCommand(config.database);
  if (email && (await database.asSystem(needsSetup)))
    await createFirstAdmin(database, readAdmin(config.admin));
  const { address, stopping } = await listen(database, config);
  // Only now, so that a start that fails leaves the last link working.
  const token = await issueSetupToken(database);
  console.log(`Pharma CRM is running at ${address}`);
  if (token)
    console.log(
      `Make the first admin with this one-time link:\n  ${address}setup?token=${token}`,
    );
  doChores(database, stopping);
}
