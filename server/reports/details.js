// Columns of text that registers add to their rows.
import { identifier, sql } from '../db/sql.js';

// `expression` reads the facts. `show(column)` looks its value up, which is then done only for the rows sent.
export const detail = (key, label, expression, { show, ...more } = {}) => ({
  key,
  label,
  type: 'text',
  expression,
  display: show?.(sql`g.${identifier(key)}`),
  ...more,
});

export const nameIn = table => id =>
  sql`(select name from ${identifier(table)} where id = ${id})`;

// A manager cannot read an outlet that has left the team's territories, but its old calls keep their code.
export const outletCode = (key, label, outletId) =>
  detail(key, label, outletId, {
    quiet: true,
    show: id =>
      sql`nullif(coalesce((select coalesce(code, '') from outlets where id = ${id}), former_outlet_code(${id})), '')`,
  });

export const DOCTOR_CODE = outletCode(
  'doctorCode',
  'Doctor code',
  sql`doctor_id`,
);

export const PRODUCT_CODE = detail(
  'productCode',
  'Product code',
  sql`product_id`,
  {
    quiet: true,
    show: id => sql`(select code from products where id = ${id})`,
  },
);
