import { openDatabase } from '../db/database.js';
import { Problem } from '../errors.js';

// The driver's own messages do not say which setting is at fault.
export async function openForCommand(options) {
  let database;
  try {
    database = await openDatabase(options);
    // Opening a database as it is makes no connection.
    await database.asOwner(() => {});
    return database;
  } catch (error) {
    await database?.close();
    if (!options.url || error instanceof Problem) throw error;
    throw new Problem(
      `Cannot use the database at DATABASE_URL: ${error.message || error.code}. Check the address, that PostgreSQL is running, and that the login owns the database and may create roles.`,
    );
  }
}
