// Rebuilds the schema as the backup knew it, loads the rows and migrates on, all in one transaction.
import { correctOldDays } from '../days/review.js';
import {
  applyMigrations,
  clusterOf,
  LOCK_SCHEMA,
  storedSchema,
} from '../db/migrate.js';
import { shareRoles } from '../db/roles.js';
import { identifier, join, raw, sql } from '../db/sql.js';
import { Problem } from '../errors.js';
import { dump } from './backUp.js';
import { carryOver, readCarried } from './carryOver.js';
import { dropEverything, listForeignKeys, listTables } from './catalogue.js';
import { readBackupFile } from './file.js';

const namesOf = tables => tables.map(table => identifier(table.name));

// The tables are locked first, so that the copy holds all that was ever acknowledged.
// Resolves to what is carried over, or null if there was nothing to replace.
async function clearAway(client, safetyFile, now) {
  const tables = await listTables(client);
  if (!(await storedSchema(client))) {
    if (!tables.length) return null;
    throw new Problem(
      'The database holds tables that are not Pharma CRM’s. Nothing was changed.',
    );
  }
  await client.query(sql`lock table ${join(namesOf(tables))}`);
  await dump(client, safetyFile, now);
  const carried = await readCarried(client);
  await dropEverything(client);
  return carried;
}

function insertInto(tables, { table, columns }) {
  const { types } = tables.find(({ name }) => name === table) ?? {};
  if (!types || !columns.every(column => Object.hasOwn(types, column))) {
    throw new Problem(
      `The backup’s table ${table} does not match this release. Nothing was changed.`,
    );
  }
  const cells = columns.map((column, index) =>
    raw(`(r ->> ${index})::${types[column]}`),
  );
  return json => sql`insert into ${identifier(table)} (${join(columns.map(identifier))})
    select ${join(cells)} from jsonb_array_elements(${json}) r`;
}

// Policies, triggers and foreign keys are disabled in ways that need the tables' owner but no superuser.
async function load(client, parts) {
  const tables = await listTables(client);
  const keys = await listForeignKeys(client);
  const runAll = statements => client.query(join(statements, ';'));
  const alterAll = change =>
    namesOf(tables).map(name => sql`alter table ${name} ${change}`);
  await runAll([
    ...keys.map(key => raw(key.drop)),
    ...alterAll(sql`no force row level security, disable trigger user`),
    sql`truncate ${join(namesOf(tables))}`,
  ]);
  let insert;
  let rows = 0;
  for await (const part of parts) {
    if (part.table) insert = insertInto(tables, part);
    else rows += (await client.query(insert(part))).rowCount;
  }
  await runAll([
    ...keys.map(key => raw(key.add)),
    sql`analyze ${join(namesOf(tables))}`,
    ...alterAll(sql`force row level security, enable trigger user`),
  ]);
  return rows;
}

// A new epoch makes phones resend what they hold.
async function beginEpoch(client, takenAt, now) {
  const cluster = await clusterOf(client);
  await client.query(sql`select act_as_system(${now})`);
  await client.query(
    sql`update installation
     set epoch = gen_random_uuid(), system_identifier = ${cluster}, restored_at = app_now(), restored_to = ${takenAt}`,
  );
  await client.query(
    sql`insert into audit_log (action, details) values ('backup.restore', ${{ takenAt }})`,
  );
}

// Resolves to {takenAt, rows, replaced}. What was `replaced` is kept in `safetyFile`.
export async function restore(database, { file, safetyFile, signal }) {
  const now = database.instant();
  const parts = readBackupFile(file);
  try {
    const { schema, takenAt } = (await parts.next()).value;
    const outcome = await database.maintain(
      async client => {
        await client.query(LOCK_SCHEMA);
        const carried = await clearAway(client, safetyFile, now);
        const replaced = Boolean(carried);
        await shareRoles(client, { isNew: !replaced });
        await applyMigrations(client, schema);
        const rows = await load(client, parts);
        await applyMigrations(client);
        await beginEpoch(client, takenAt, now);
        await carryOver(client, carried);
        return { takenAt, rows, replaced };
      },
      { signal },
    );
    await database.reconnect();
    await database.asSystem(correctOldDays);
    return outcome;
  } finally {
    await parts.return();
  }
}
