// Applies one list of a push by its kind's rules, which are in records/ under the kind's name.
// A kind without a file is stored as it was sent. Each rule is optional:
//   load(records, batch)           resolves to facts for the other rules; its `related` rows join `stored`
//   build(record, before, facts)   the row to store; throws to refuse the record
//   remove(before, record, facts)  throws to refuse a deletion
//   after(changedRows, facts)      runs once the rows are written
//   apply(batch)                   replaces all of this
// `facts` also has `batch`, `user`, `entries` and `stored` (rows by id).
import fs from 'node:fs';
import { ENTITIES } from '../../domain/records/index.js';
import { sql } from '../db/sql.js';
import { RECORD_TABLES } from '../db/tables.js';
import { byId, idsOf, wholeRecords } from './batch.js';

const RULES = {};
for (const entity of ENTITIES) {
  const file = new URL(`records/${entity}.js`, import.meta.url);
  RULES[entity] = fs.existsSync(file) ? (await import(file)).default : {};
}

export async function applyKind(batch, { entity, schema }) {
  const {
    apply,
    load,
    build = record => record,
    remove,
    after,
  } = RULES[entity];
  if (apply) return apply(batch);

  const { tx, user } = batch;
  const table = RECORD_TABLES[entity];
  const entries = batch.read(entity, schema);
  const [rows, { related = [], ...loaded } = {}] = await Promise.all([
    tx.rows(sql`select ${table.stored} from ${table.identifier}
          where rep_id = ${user.id} and id = any (${idsOf(entries)})`),
    load?.(wholeRecords(entries), batch),
  ]);
  const stored = byId([...related, ...rows]);
  const facts = { ...loaded, batch, user, stored, entries };
  const changed = await batch.revise(entries, {
    table,
    stored,
    build: (record, before) => build(record, before, facts),
    remove: (before, record) => remove?.(before, record, facts),
  });
  table.save(tx, changed);
  await after?.(changed, facts);
}
