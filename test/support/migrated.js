// An empty embedded database with every migration applied.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { applyMigrations } from '../../server/db/migrate.js';

// Making a database takes seconds and loading one does not, so a migrated one is kept between runs.
export async function migratedImage() {
  const folder = new URL('../../server/db/migrations/', import.meta.url);
  const hash = createHash('sha1').update(
    import.meta.resolve('@electric-sql/pglite'),
  );
  fs.readdirSync(folder).forEach(name =>
    hash.update(name).update(fs.readFileSync(new URL(name, folder))),
  );
  const file = path.join(
    os.tmpdir(),
    `pharma-crm-test-${hash.digest('hex')}.tar`,
  );
  if (!fs.existsSync(file)) {
    const database = await PGlite.create();
    await applyMigrations({
      query: async sql => (await database.exec(sql)).at(-1),
    });
    await database.exec('checkpoint');
    const image = await database.dumpDataDir('none');
    await database.close();
    fs.writeFileSync(
      `${file}.${process.pid}`,
      Buffer.from(await image.arrayBuffer()),
    );
    fs.renameSync(`${file}.${process.pid}`, file);
  }
  return fs.readFileSync(file);
}

export async function withMigrated(work) {
  const database = await PGlite.create({
    loadDataDir: new Blob([await migratedImage()]),
  });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
