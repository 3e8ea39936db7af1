// Every decision made on a request: the one that stands on its row, and those in past_decisions.

// Rows shaped like the request's own table, one for each decision. `replaced` marks those that no longer stand.
export const decisionsOn = ({ name }) => `(
  select *, false as replaced from ${name} where state in ('approved', 'rejected')
  union all
  select was.*, true from past_decisions past, jsonb_populate_record(null::${name}, past.request) was
  where past.table_name = '${name}' and past.rep_id = was.rep_id
)`;

// The comment on the last decision about the same month or dates as the row `request`, if that rejected it.
// `samePeriod` compares the two rows, `request` and `earlier`.
export const lastRejection = ({ table, samePeriod }) => `(
  select case when state = 'rejected' then json_build_object('comment', comment, 'decidedAt', iso(decided_at)) end
  from ${decisionsOn(table)} earlier
  where request.state = 'submitted' and earlier.rep_id = request.rep_id and ${samePeriod}
  order by decided_at desc nulls last limit 1)`;
