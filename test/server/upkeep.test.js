import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tidyChangedTables } from '../../server/db/upkeep.js';
import { startServer } from '../support/server.js';

test('a table that grew gets statistics, once', async t => {
  const server = await startServer();
  t.after(server.stop);
  await server.sql`insert into territories (name, headquarters) select n, n from generate_series(1, 500) n`;
  const pool = {
    query: sql =>
      server.database.maintain(client =>
        client
          .query(`commit; select pg_stat_force_next_flush()`)
          .then(() => client.query(sql)),
      ),
  };

  assert.deepEqual(await tidyChangedTables(pool), ['territories']);
  const [{ reltuples }] =
    await server.sql`select reltuples from pg_class where relname = 'territories'`;
  assert.equal(reltuples, 500);
  assert.deepEqual(await tidyChangedTables(pool), []);
});
