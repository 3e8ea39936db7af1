// What admins have said of a file's columns and values, kept for the next file.
import merge from 'lodash/merge.js';
import { sql } from '../db/sql.js';

const MOST_REMEMBERED = 200;

// Columns are remembered for files with the same headings, and values for every file of the upload.
export async function loadMappings(tx, entity) {
  const newestFirst = await tx.rows(
    sql`select headings, columns, answers from upload_mappings
      where entity = ${entity} order by used_at desc limit ${MOST_REMEMBERED}`,
  );
  return {
    columns: new Map(newestFirst.map(one => [one.headings, one.columns])),
    answers: merge({}, ...newestFirst.map(one => one.answers).reverse()),
  };
}

export function saveMapping(tx, entity, { headings, columns, answers }) {
  if (!Object.keys({ ...columns, ...answers }).length) return;
  tx.send(
    sql`insert into upload_mappings (entity, headings, columns, answers)
      values (${entity}, ${headings}, ${JSON.stringify(columns)}, ${JSON.stringify(answers)})
      on conflict (entity, headings) do update
        set columns = excluded.columns, answers = excluded.answers, used_at = excluded.used_at`,
  );
}
