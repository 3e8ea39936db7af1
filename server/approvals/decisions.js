// Every decision made on a request: the current one on its row, and those in past_decisions.
import { sql } from '../db/sql.js';

// Rows shaped like the request's own table, one for each decision. `replaced` marks the superseded ones.
export const decisionsOn = table => sql`(
  select *, false as replaced from ${table.identifier} where state in ('approved', 'rejected')
  union all
  select was.*, true from past_decisions past, jsonb_populate_record(null::${table.identifier}, past.request) was
  where past.table_name = ${table.name} and past.rep_id = was.rep_id
)`;

// The comment on the last decision about the same month or dates as the row `request`, if that rejected it.
// `samePeriod` compares the two rows, `request` and `earlier`.
export const lastRejection = ({ table, samePeriod }) => sql`(
  select case when state = 'rejected' then json_build_object('comment', comment, 'decidedAt', iso(decided_at)) end
  from ${decisionsOn(table)} earlier
  where request.state = 'submitted' and earlier.rep_id = request.rep_id and ${samePeriod}
  order by decided_at desc nulls last limit 1)`;
