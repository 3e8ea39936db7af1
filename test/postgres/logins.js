import pg from 'pg';
import { startPostgres } from '../support/postgres.js';

export async function query(url, sql, values) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

// The address of a login such as a hosted PostgreSQL gives: no superuser.
export async function plainOwnerOn(cluster) {
  await query(cluster.url, 'create role company login createdb createrole');
  return Object.assign(new URL(cluster.url), { username: 'company' }).href;
}

// Test servers started from now on run on PostgreSQL under such an owner.
export async function usePlainOwner() {
  process.env.TEST_DATABASE_URL = await plainOwnerOn(await startPostgres());
}
