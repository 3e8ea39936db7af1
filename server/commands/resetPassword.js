import { hashPassword } from '../auth/passwords.js';
import { newToken } from '../auth/tokens.js';
import { requireDatabase, runTask } from './tasks.js';

export default async function resetPassword(config, email) {
  const password = newToken().slice(0, 16);
  requireDatabase(config.database);
  await runTask(config.database, 'resetPassword', {
    email: email.trim().toLowerCase(),
    passwordHash: await hashPassword(password),
  });
  console.log(`New password for ${email}: ${password}`);
}
