import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  describeSchema,
  readSchemaDocs,
} from '../../scripts/lib/schemaDocs.js';
import { withMigrated } from '../support/migrated.js';

test('docs/schema describes the database that the migrations make', async () => {
  const current = await withMigrated(describeSchema);
  assert.match(
    current['calls.sql'],
    /CREATE TABLE calls .*CREATE INDEX .*CREATE POLICY /s,
  );

  const written = readSchemaDocs();
  const stale = Object.keys({ ...current, ...written }).filter(
    name => current[name] !== written[name],
  );
  assert.deepEqual(
    stale,
    [],
    `docs/schema is out of date (${stale.join(', ')}). Run: npm run schema`,
  );
});
