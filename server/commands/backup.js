import path from 'node:path';
import { requireDatabase, runTask } from './tasks.js';

// It does not migrate, so a backup taken before an upgrade still suits the old release.
export default async function backup(config, name) {
  const file = path.resolve(name);
  requireDatabase(config.database);
  const { rows } = await runTask(
    { ...config.database, asItIs: true },
    'backUp',
    { file },
  );
  console.log(`Wrote ${rows} rows to ${file}`);
}
