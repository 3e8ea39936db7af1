import { test } from 'node:test';
import { surviveKills } from '../faults/support/crashes.js';
import { startPostgres } from '../support/postgres.js';

test('20 kills of the server and PostgreSQL during pushes lose no acknowledged record', async t => {
  const cluster = await startPostgres({ durable: true });
  t.after(cluster.stop);
  await surviveKills({ DATABASE_URL: cluster.url }, cluster);
});
