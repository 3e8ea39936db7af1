import path from 'node:path';
import { checkBackupFile } from '../backup/file.js';
import { runTask } from './tasks.js';

export default async function restore(config, name) {
  const file = path.resolve(name);
  await checkBackupFile(file);
  const stamp = new Date().toISOString().replace(/\D/g, '');
  const safetyFile = path.join(
    path.dirname(file),
    `before-restore-${stamp}.backup`,
  );
  const { takenAt, rows, replaced } = await runTask(
    { ...config.database, asItIs: true },
    'restore',
    { file, safetyFile },
  );
  console.log(`Restored ${rows} rows, as they were at ${takenAt}.`);
  if (replaced) console.log(`What the database held is kept in ${safetyFile}`);
  console.log(
    'Everyone must sign in again. Phones then resend their later work.',
  );
}
