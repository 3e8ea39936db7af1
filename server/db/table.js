import snakeCase from 'lodash/snakeCase.js';
import { prepared } from './transaction.js';

const COLUMNS = { from: 'from_date', to: 'to_date' };
const SERVER_ONLY = ['digests', 'editKey'];
const column = field => COLUMNS[field] ?? snakeCase(field);

// Describes a table by its JSON fields and their SQL types, and derives its statements.
// `derived` fields are SQL expressions that are read and never written.
export function describeTable(name, fields, { key = 'id', derived = {} } = {}) {
  const names = Object.keys(fields);
  const read = field =>
    fields[field] === 'timestamptz' ? `iso(${column(field)})` : column(field);
  const select = shown =>
    [
      ...shown.map(field => `${read(field)} as "${field}"`),
      ...Object.entries(derived).map(([field, sql]) => `${sql} as "${field}"`),
    ].join(', ');

  const insert = prepared(`
    insert into ${name} (${names.map(column)})
    select * from json_to_recordset($1) as given (${names.map(field => `"${field}" ${fields[field]}`)})`);
  const upsert = prepared(`${insert.text}
    on conflict (${key}) do update
    set (${names.map(column)}) = row(${names.map(field => `excluded.${column(field)}`)})`);

  return {
    name,
    // What clients get, and what the server itself works with.
    shown: select(names.filter(field => !SERVER_ONLY.includes(field))),
    stored: select(names),
    // A caller that has read the rows as they were passes them, which spares new ones the search for a conflict.
    save(tx, rows, earlier) {
      if (!rows.length) return;
      const ids = new Set(earlier?.map(row => row.id));
      const allNew = earlier && !rows.some(row => ids.has(row.id));
      tx.send(allNew ? insert : upsert, [JSON.stringify(rows)]);
    },
  };
}

// A query's rows as one JSON value, so that a single statement can load several lists.
export const jsonList = query =>
  `(select coalesce(json_agg(r), '[]') from (${query}) r)`;
