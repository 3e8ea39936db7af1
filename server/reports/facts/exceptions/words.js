import { sql } from '../../../db/sql.js';

const NAMES_SHOWN = sql`5`;

export const counted = (number, noun) =>
  sql`(${number} || ' ' || ${noun} || case ${number} when 1 then '' else 's' end)`;

// An aggregate: the first few of a group's names, and how many more there are.
export const namesOf = name => sql`concat(
  array_to_string((array_agg(${name} order by ${name}))[:${NAMES_SHOWN}], ', '),
  case when count(*) > ${NAMES_SHOWN} then format(' and %s more', count(*) - ${NAMES_SHOWN}) end)`;
