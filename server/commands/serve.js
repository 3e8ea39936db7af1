import { firstAdmin } from '../../domain/accounts.js';
import { describeFault } from '../../domain/fields.js';
import { createFirstAdmin, issueSetupToken } from '../auth/setup.js';
import { openDatabase } from '../db/database.js';
import { Problem } from '../errors.js';
import { listen } from '../listen.js';

function readAdmin({ email, password }) {
  if (!email && !password) return null;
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
  const admin = readAdmin(config.admin);
  const database = await openDatabase(config.database);
  if (admin) await createFirstAdmin(database, admin);
  const token = await issueSetupToken(database);
  const address = await listen(database, config);
  console.log(`Pharma CRM is running at ${address}`);
  if (token)
    console.log(
      `Make the first admin with this one-time link:\n  ${address}setup?token=${token}`,
    );
}
