// An export is written to a temporary file and downloaded from there, so a slow download holds neither a
// database connection nor the rows in memory.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { csvStream } from '../csv.js';
import { raw, sql } from '../db/sql.js';
import { withGrouped } from './queries/grouped.js';
import { rowsQuery } from './queries/rows.js';

const BATCH = 2000;
// FETCH takes no bound values.
const FETCH_BATCH = raw(`fetch ${BATCH} from export`);

async function* everyRow(tx, view, sort) {
  tx.send(sql`set local cursor_tuple_fraction = 1`);
  await tx.rows(
    sql`declare export no scroll cursor for ${withGrouped(view, rowsQuery(view, sort))}`,
  );
  let rows;
  do {
    rows = await tx.rows(FETCH_BATCH);
    yield* rows;
  } while (rows.length === BATCH);
}

// Calls `write(tx, view, sort)` in `work`, then resolves to a stream of what it wrote.
export async function spooled(work) {
  const name = path.join(os.tmpdir(), `pharma-crm-export-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  try {
    // An unlinked file is removed when it is closed, even if the process crashes.
    await fs.unlink(name);
    await work((tx, view, sort) =>
      file.writeFile(
        csvStream(
          view.columns.filter(({ type }) => type !== 'days'),
          everyRow(tx, view, sort),
        ),
      ),
    );
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}
