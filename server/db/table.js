import snakeCase from 'lodash/snakeCase.js';
import { identifier, join, prepared, raw, sql } from './sql.js';

const COLUMNS = { from: 'from_date', to: 'to_date' };
const SERVER_ONLY = ['digests', 'editKey'];
const column = field => identifier(COLUMNS[field] ?? snakeCase(field));

// Describes a table by its JSON fields and their SQL types, and derives its statements.
// `derived` fields are SQL expressions that are read and never written.
export function describeTable(name, fields, { key = 'id', derived = {} } = {}) {
  const names = Object.keys(fields);
  const table = identifier(name);
  const read = field =>
    fields[field] === 'timestamptz'
      ? sql`iso(${column(field)})`
      : column(field);
  const select = shown =>
    join([
      ...shown.map(field => sql`${read(field)} as ${identifier(field)}`),
      ...Object.entries(derived).map(
        ([field, expression]) =>
          sql`${raw(expression)} as ${identifier(field)}`,
      ),
    ]);

  const columns = join(names.map(column));
  const insertRows = json => sql`
    insert into ${table} (${columns})
    select * from json_to_recordset(${json})
      as given (${join(names.map(field => sql`${identifier(field)} ${raw(fields[field])}`))})`;
  const insert = prepared(insertRows);
  const upsert = prepared(
    json => sql`${insertRows(json)}
      on conflict (${raw(key)}) do update
      set (${columns}) = row(${join(names.map(field => sql`excluded.${column(field)}`))})`,
  );

  return {
    name,
    identifier: table,
    // What clients get, and what the server itself works with.
    shown: select(names.filter(field => !SERVER_ONLY.includes(field))),
    stored: select(names),
    // A plain insert is faster than an upsert, so use it when every row is known to be new.
    save(tx, rows, earlier) {
      if (!rows.length) return;
      const ids = new Set(earlier?.map(row => row.id));
      const allNew = earlier && !rows.some(row => ids.has(row.id));
      const write = allNew ? insert : upsert;
      tx.send(write(JSON.stringify(rows)));
    },
  };
}
