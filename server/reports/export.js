// An export goes to a file at the database's pace and from there at the reader's, so a slow download
// holds neither a connection nor the rows.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { csvStream } from '../csv.js';
import { bind } from './scope.js';

const BATCH = 2000;

async function* everyRow(tx, view, sort) {
  tx.send('set local cursor_tuple_fraction = 1');
  await tx.rows(
    ...bind(
      `declare export no scroll cursor for with grouped as materialized (${view.grouped}) ${view.rows(sort)}`,
      view.scope.values,
    ),
  );
  let rows;
  do {
    rows = await tx.rows(`fetch ${BATCH} from export`);
    yield* rows;
  } while (rows.length === BATCH);
}

// Calls `write(tx, view, sort)` in `work`, then resolves to a stream of what it wrote.
export async function spooled(work) {
  const name = path.join(os.tmpdir(), `pharma-crm-export-${randomUUID()}`);
  const file = await fs.open(name, 'wx+', 0o600);
  try {
    // Without a name, it goes when it is closed, however the process ends.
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
