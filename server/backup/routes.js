import fs from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import { audit } from '../audit.js';
import { notFound } from '../errors.js';
import { lastFailure, listBackups } from './automatic.js';

const backupsOf = ({ backupDir }) => (backupDir ? listBackups(backupDir) : []);

export default [
  {
    method: 'GET',
    url: '/admin/backups',
    summary: 'The backups that the server took by itself, newest first',
    roles: ['admin'],
    manual: true,
    handler: async ({ database }) => ({
      automatic: Boolean(database.backupDir),
      backups: await backupsOf(database),
      failure: lastFailure(database),
    }),
  },
  {
    method: 'GET',
    url: '/admin/backups/:name',
    summary: 'Download one of those backups',
    roles: ['admin'],
    manual: true,
    params: z.object({ name: z.string() }),
    async handler({ database, transact, params, reply }) {
      const backups = await backupsOf(database);
      const { name, size } =
        backups.find(backup => backup.name === params.name) ?? {};
      if (!name) throw notFound('This backup is no longer kept');
      await transact(tx => audit(tx, 'backup.download', { name }));
      reply.type('application/gzip').headers({
        'content-length': size,
        'content-disposition': `attachment; filename="${name}"`,
      });
      return fs.createReadStream(path.join(database.backupDir, name));
    },
  },
];
