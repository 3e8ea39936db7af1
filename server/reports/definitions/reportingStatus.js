import { daysBetween } from '../../../domain/dates/dates.js';
import { empty, fence, sql } from '../../db/sql.js';
import { OFF_DUTY } from '../../users/postings.js';
import { leaveDays, REVISED_PLAN, revisedDays } from '../facts/days.js';
import { count, progress, quietIn } from '../measures.js';
import { roster } from '../people.js';

const GRID_DAYS = 62;

// Leave or a holiday in an approved plan. It is looked up only for the few days with no other status.
const PLANNED_REST = sql`(
  select jsonb_path_query_first(days, '$[*] ? (@.date == $date).workType ? (@ == "leave" || @ == "holiday")',
    jsonb_build_object('date', calendar.date)) #>> '{}'
  from plans_in_force p
  where p.rep_id = r.rep_id and p.month = to_char(calendar.date, 'YYYY-MM') and p.state = 'approved')`;

// The same rule as dayStatus in domain/days/days.js.
const dayStatus = scope => sql`case
  when d.call_count > 0 or d.category is not null then
    case when d.state = 'closed' and d.late then 'late' else d.state end
  when calendar.date <@ r.off_duty and d.state is distinct from 'closed' then 'none'
  when calendar.rest is not null then calendar.rest
  when l.rep_id is not null or ${REVISED_PLAN} = 'leave' then 'leave'
  else coalesce(case when ${REVISED_PLAN} is null then ${PLANNED_REST} end, case
    when d.state = 'closed' then coalesce(d.closed_as, 'closed')
    when calendar.date > ${scope.today} or calendar.date < r.joined_on then 'none'
    when calendar.date < ${scope.today}::date - 1 then 'missed'
    else 'open' end)
  end`;

const repsOf = scope => sql`
  select id as rep_id, joined_on,
    (select range_agg(daterange(since, until)) from (${OFF_DUTY}) spans where user_id = u.id) as off_duty
  from users u
  where id in (${roster(scope, scope.ofAnyHolders)} union
    select rep_id from dcrs where ${scope.inPeriod(sql`date`)} and ${scope.ofAnyHolders(sql`rep_id`)})`;

const calendarOf = ({ from, to }) => sql`
  select date, case
    when exists (select from holidays h where h.date = days.date and not h.deleted) then 'holiday'
    when date_part('isodow', date)::int = any ((select weekly_off from settings)::int[]) then 'off' end as rest
  from (select ${from}::date + generate_series(0, ${to}::date - ${from}::date) as date) days`;

export const repDays = scope => sql`
  select r.rep_id, calendar.date, case when held then d.call_count end as calls,
    case when d.category is not null then d.closed_as end as paid_as, v.revised_as, v.half, v.decision,
    case when held then ${dayStatus(scope)} else 'none' end as status
  from ${fence(repsOf(scope))} r
  cross join ${fence(calendarOf(scope))} calendar
  cross join lateral (select ${scope.ofHolders(sql`r.rep_id`, sql`calendar.date`)} as held) holding
  left join dcrs d on (d.rep_id, d.date) = (r.rep_id, calendar.date) and ${scope.inPeriod(sql`d.date`)}
  left join (${revisedDays(scope)}) v on (v.rep_id, v.date) = (r.rep_id, calendar.date)
  left join (${leaveDays(scope)}) l on (l.rep_id, l.date) = (r.rep_id, calendar.date)`;

const facts = scope => sql`
  select *, (status = 'closed')::int as closed, (status = 'late')::int as late, (status = 'missed')::int as missed,
    (status in ('open', 'unlocked'))::int as open, (status = 'leave')::int as leave
  from ${fence(repDays(scope))} days
  ${scope.by === 'repDay' ? sql`where status <> 'none'` : empty}`;

const dayCount = (key, label) => quietIn('repDay', count(key, label));

export default {
  name: 'reporting-status',
  title: 'Reporting status',
  section: 'Field work',
  summary: 'Who closed each day, who was late and who missed it',
  definition:
    'A day is missed when it and the next have passed with no call and no close, unless it is an off day, a holiday, approved leave, or leave or a holiday in an approved plan. It is late when it was closed or arrived after that. On time is closed days ÷ closed, late and missed days.',
  whenEmpty: 'No rep has a day like this in the period.',
  groupings: ['rep', 'repDay', 'day', 'team'],
  outcomeFilters: ['status'],
  drill: ['repDay'],
  facts,
  details: {
    rep: [
      {
        key: 'days',
        label: 'Days',
        type: 'days',
        expression: sql`array_agg(status order by date)`,
        applies: scope =>
          !scope.uses('status') &&
          daysBetween(scope.from, scope.to) < GRID_DAYS,
      },
    ],
    repDay: [
      {
        key: 'status',
        label: 'Status',
        type: 'state',
        expression: sql`min(status)`,
      },
    ],
  },
  measures: [
    dayCount('closed', 'Closed'),
    dayCount('late', 'Late'),
    dayCount('missed', 'Missed'),
    dayCount('open', 'Open'),
    dayCount('leave', 'Leave'),
    count('calls', 'Calls'),
    quietIn(
      'repDay',
      progress('onTimePct', 'On time', 'closed', ['closed', 'late', 'missed']),
    ),
  ],
  rankedBy: 'missed',
  headline: ['onTimePct', 'missed', 'late', 'open'],
  chart: ({ uses }) =>
    uses('day')
      ? {
          value: 'closed',
          tone: 'success',
          beside: 'missed',
          besideTone: 'danger',
        }
      : { value: 'missed', tone: 'danger' },
  mix: {
    title: 'Days',
    parts: [
      { key: 'closed', tone: 'success' },
      { key: 'late', tone: 'warning' },
      { key: 'missed', tone: 'danger' },
      { key: 'open', tone: 'brand' },
      { key: 'leave', tone: 'neutral' },
    ],
  },
  shortcuts: [
    { label: 'Missed days', params: { by: 'repDay', status: 'missed' } },
    { label: 'Late days', params: { by: 'repDay', status: 'late' } },
  ],
};
