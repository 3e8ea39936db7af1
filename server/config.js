import path from 'node:path';
import { localZone } from '../domain/dates/timeZones.js';
import { Problem } from './errors.js';

// The value is never quoted back, since it holds a password.
function readDatabaseUrl(env, name) {
  const url = env[name];
  if (url && !/^postgres(ql)?:\/\//.test(url))
    throw new Problem(
      `${name} must look like postgres://user:password@host/database.`,
    );
  return url;
}

export function readConfig(env) {
  const port = Number(env.PORT || 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Problem(
      `PORT must be a number from 0 to 65535, not "${env.PORT}".`,
    );
  }
  if (!['on', 'off'].includes(env.ACCESS_LOG || 'on'))
    throw new Problem(`ACCESS_LOG must be on or off, not "${env.ACCESS_LOG}".`);
  const dataDir = env.DATA_DIR || './data';
  return {
    port,
    host: env.HOST || '127.0.0.1',
    accessLog: env.ACCESS_LOG !== 'off',
    admin: { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD },
    database: {
      url: readDatabaseUrl(env, 'DATABASE_URL'),
      replicaUrl: env.DATABASE_URL && readDatabaseUrl(env, 'REPLICA_URL'),
      dataDir,
      backupDir: path.resolve(env.BACKUP_DIR || path.join(dataDir, 'backups')),
      timeZone: env.TIME_ZONE || localZone(),
    },
  };
}
