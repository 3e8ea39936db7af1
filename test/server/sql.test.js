import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDatabase } from '../../server/db/database.js';
import {
  and,
  fence,
  identifier,
  join,
  jsonList,
  prepared,
  sql,
} from '../../server/db/sql.js';

const database = await openDatabase({ asItIs: true });
after(() => database.close());
const rows = statement => database.asOwner(tx => tx.rows(statement));

test('values and identifiers stay text at any depth of fragments', async () => {
  const name = `D'Souza "$1" :from`;
  const inner = sql`select ${name}::text as ${identifier(name)}`;
  assert.deepEqual(
    await rows(
      sql`select ${1}::int as one, ${jsonList(sql`select * from ${fence(inner)} f`)} as list`,
    ),
    [{ one: 1, list: [{ [name]: name }] }],
  );
});

test('an undefined value is refused, and null is bound', async () => {
  assert.throws(() => sql`where id = ${undefined}`, /after "where id = "/);
  assert.deepEqual(await rows(sql`select ${null}::int as n`), [{ n: null }]);
});

test('a statement that is plain text is refused', () =>
  assert.rejects(rows('select 1'), /Write the statement as sql/));

test('conditions keep their own precedence, and lists may be empty', async () => {
  const where = async condition =>
    (
      await rows(sql`select n from generate_series(1, 3) n where ${condition}`)
    ).map(row => row.n);
  assert.deepEqual(await where(and(sql`n = 1 or n = 2`, sql`n > 1`)), [2]);
  assert.deepEqual(await where(and(null, false)), [1, 2, 3]);
  assert.deepEqual(await where(sql`n = any (${[1, 3]}) ${join([])}`), [1, 3]);
  assert.deepEqual(await where(sql`n = any (${[]})`), []);
});

test('a prepared statement is parsed once, whatever its values', async () => {
  const keep = prepared(n => sql`select ${n}::int as kept`);
  assert.throws(() => keep(undefined), /value 1 is undefined/);
  assert.throws(
    () => prepared(n => sql`select ${n}, ${2}`),
    /only its arguments/,
  );
  for (const n of [1, 2]) assert.deepEqual(await rows(keep(n)), [{ kept: n }]);
  assert.deepEqual(
    await rows(sql`select statement from pg_prepared_statements`),
    [{ statement: 'select $1::int as kept' }],
  );
});
