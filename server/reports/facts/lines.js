const MONTH = `to_char(c.date::timestamp, 'YYYY-MM') as month`;

// What every fact drawn from a call, `c`, can be grouped by.
export const OF_CALL = `c.id as call_id, c.rep_id, c.date, c.time, ${MONTH}, c.territory_id,
  c.outlet_id, c.outlet_name, coalesce(c.speciality, 'Unspecified') as speciality`;

// A row for each `line` in one of the lists on the calls that satisfy `condition`.
// Partial indexes need the default test for `hasLines`; without one, a length is quicker.
export const linesOf = (list, condition, hasLines = `c.${list} <> '[]'`) =>
  `select ${OF_CALL}, jsonb_array_elements(c.${list}) as line
   from calls c where ${hasLines} and ${condition}`;

export const LINE_PRODUCT = `(line ->> 'productId')::uuid`;
export const LINE_QTY = `(line -> 'qty')::int`;
