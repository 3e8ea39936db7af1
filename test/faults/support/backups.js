import { randomUUID } from 'node:crypto';
import path from 'node:path';
import omit from 'lodash/omit.js';
import { backUp } from '../../../server/backup/backUp.js';
import { readBackupFile } from '../../../server/backup/file.js';
import { restore } from '../../../server/backup/restore.js';
import { scratchFolder } from './command.js';

const folder = scratchFolder();
export const newFile = () => path.join(folder, `${randomUUID()}.backup`);

export async function backupOf({ database }) {
  const file = newFile();
  await backUp(database, { file });
  return file;
}

// The server's HTTP clients then sign in again. Phones have to do so themselves.
export async function restoreTo(server, file, safetyFile = newFile()) {
  const outcome = await restore(server.database, { file, safetyFile });
  await server.signInAgain();
  return outcome;
}

// Each table's rows in a fixed order, but for those that note a restore or a sign-in.
export async function contentsOf(file) {
  const tables = {};
  let rows;
  for await (const part of readBackupFile(file)) {
    if (part.table) rows = tables[part.table] = [];
    else if (rows)
      rows.push(...JSON.parse(part).map(row => JSON.stringify(row)));
  }
  Object.values(tables).forEach(list => list.sort());
  return omit(
    tables,
    'installation',
    'audit_log',
    'tokens',
    'sign_ins',
    'devices',
  );
}

// A PDF of several chunks, holding every byte value.
export const ASSET = Buffer.concat([
  Buffer.from('%PDF-1.4\n'),
  Buffer.alloc(
    2_500_000,
    Buffer.from(Array.from({ length: 256 }, (_, byte) => byte)),
  ),
]);

export const attachAsset = (admin, product, bytes = ASSET) =>
  admin.post(`/admin/products/${product.id}/assets?name=Leaflet.pdf`, bytes, {
    'content-type': 'application/octet-stream',
  });

export async function download(server, client, asset) {
  const headers = { authorization: `Bearer ${client.session.token}` };
  const response = await fetch(`${server.url}/assets/${asset.id}`, { headers });
  return Buffer.from(await response.arrayBuffer());
}
