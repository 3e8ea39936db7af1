import { storedSchema } from '../db/migrate.js';
import { identifier, join, raw, sql } from '../db/sql.js';
import { Problem } from '../errors.js';
import { listTables } from './catalogue.js';
import { writeBackupFile } from './file.js';

const ROWS_A_LINE = 500;
const FILE_CHUNKS_A_LINE = 2;

async function* contents(client, tables, counted) {
  for (const { name, types } of tables) {
    const columns = Object.keys(types);
    const count = Object.values(types).includes('bytea')
      ? FILE_CHUNKS_A_LINE
      : ROWS_A_LINE;
    const texts = columns.map(column => sql`${identifier(column)}::text`);
    yield { table: name, columns };
    await client.query(sql`declare dumped no scroll cursor for
      select to_json(array[${join(texts)}])::text as row from ${identifier(name)}`);
    for (;;) {
      const { rows } = await client.query(
        sql`fetch ${raw(String(count))} from dumped`,
      );
      if (!rows.length) break;
      counted(rows.length);
      yield `[${rows.map(({ row }) => row)}]`;
    }
    await client.query(sql`close dumped`);
  }
}

// Writes what the owner's transaction sees. Resolves to the number of rows.
export async function dump(client, file, takenAt) {
  const schema = await storedSchema(client);
  if (!schema) throw new Problem('The database is empty: nothing to back up.');
  const tables = await listTables(client);
  await client.query(
    sql`set local role crm_system; set local datestyle = 'ISO'`,
  );
  let rows = 0;
  await writeBackupFile(
    file,
    { schema, takenAt },
    contents(client, tables, count => (rows += count)),
  );
  await client.query(sql`set local role none`);
  return rows;
}

export const backUp = (database, { file, signal }) =>
  database.maintain(
    async client => ({ rows: await dump(client, file, database.instant()) }),
    { readOnly: true, signal },
  );
