// A large export's rows wait in a temporary file, so that writing and downloading it holds neither a
// database connection nor the rows in memory.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { finished } from 'node:stream';
import { raw, sql } from '../db/sql.js';

const BATCH = 2000;
// FETCH takes no bound values.
const FETCH_BATCH = raw(`fetch ${BATCH} from export`);

async function temporaryFile(reply) {
  const name = path.join(os.tmpdir(), `pharma-crm-export-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  finished(reply.raw, () => file.close());
  // An unlinked file is removed when it is closed, even if the process crashes.
  await fs.unlink(name);
  return file;
}

async function* readBack(file, sizes) {
  let position = 0;
  for (const size of sizes) {
    const { buffer } = await file.read(Buffer.alloc(size), { position });
    position += size;
    yield* JSON.parse(buffer);
  }
}

// Resolves to the query's rows as an async iterable, which lasts until `reply` has ended.
// `check(rows)` sees each batch first, and may throw to refuse the export.
export async function spoolRows(tx, query, { reply, check }) {
  const file = await temporaryFile(reply);
  // Plans for nearly every row. Below 1, a row's look-ups are done as it is fetched, not all before the sort.
  tx.send(sql`set local cursor_tuple_fraction = 0.99`);
  await tx.rows(sql`declare export no scroll cursor for ${query}`);
  const sizes = [];
  let rows;
  do {
    rows = await tx.rows(FETCH_BATCH);
    // The download was given up, which closed the file.
    if (file.fd === -1) return [];
    check?.(rows);
    const bytes = Buffer.from(JSON.stringify(rows));
    await file.appendFile(bytes);
    sizes.push(bytes.length);
  } while (rows.length === BATCH);
  return readBack(file, sizes);
}
