import { isTimeZone } from '../domain/dates.js';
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
  const timeZone =
    env.TIME_ZONE || Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (!isTimeZone(timeZone))
    throw new Problem(
      `TIME_ZONE must be a name such as Asia/Kolkata, not "${timeZone}".`,
    );
  return {
    port,
    host: env.HOST || '127.0.0.1',
    admin: { email: env.ADMIN_EMAIL, password: env.ADMIN_PASSWORD },
    database: {
      url: readDatabaseUrl(env, 'DATABASE_URL'),
      replicaUrl: env.DATABASE_URL && readDatabaseUrl(env, 'REPLICA_URL'),
      dataDir: env.DATA_DIR || './data',
      timeZone,
    },
  };
}
