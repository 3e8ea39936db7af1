import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPostgres } from '../support/postgres.js';
import { query } from './logins.js';

test('the test cluster is really down when stopped or killed, and keeps its commits', async t => {
  const cluster = await startPostgres({ durable: true });
  t.after(cluster.stop);
  await query(cluster.url, 'create table kept as select 1 as n');

  for (const end of [cluster.kill, cluster.stop]) {
    await end();
    await assert.rejects(query(cluster.url, 'select'), /ECONNREFUSED/);
    await cluster.start();
    assert.deepEqual(await query(cluster.url, 'table kept'), [{ n: 1 }]);
  }
});
