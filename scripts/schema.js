// Writes docs/schema/ from the migrations.
import { main } from './lib/run.js';
import { describeSchema, writeSchemaDocs } from './lib/schemaDocs.js';
import { ensurePackages } from './lib/setUp.js';

await main(async () => {
  await ensurePackages();
  const { withMigrated } = await import('../test/support/migrated.js');
  writeSchemaDocs(await withMigrated(describeSchema));
  console.log('Wrote docs/schema/');
});
