import { audit } from '../audit.js';
import { hashPassword, storePassword } from '../auth/passwords.js';
import { newToken } from '../auth/tokens.js';
import { openDatabase } from '../db/database.js';
import { Problem } from '../errors.js';

export default async function resetPassword(config, email) {
  const password = newToken().slice(0, 16);
  const passwordHash = await hashPassword(password);
  const database = await openDatabase(config.database);
  try {
    await database.asSystem(async tx => {
      const user = await tx.row('select id from users where email = $1', [
        email.trim().toLowerCase(),
      ]);
      if (!user) throw new Problem(`No user has the e-mail ${email}.`);
      storePassword(tx, user.id, passwordHash);
      audit(tx, 'user.change', { id: user.id, passwordReset: true });
    });
  } finally {
    await database.close();
  }
  console.log(`New password for ${email}: ${password}`);
}
