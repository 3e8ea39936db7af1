import { daysBetween } from '../../../domain/dates/dates.js';
import { leaveDays } from '../facts/days.js';
import { count, progress, quietIn } from '../measures.js';

const GRID_DAYS = 62;

// Looked up only for the few days that nothing else accounts for.
const PLANNED_REST = `(
  select jsonb_path_query_first(days, '$[*] ? (@.date == $date).workType ? (@ == "leave" || @ == "holiday")',
    jsonb_build_object('date', calendar.date)) #>> '{}'
  from plans_in_force p
  where p.rep_id = r.rep_id and p.month = to_char(calendar.date, 'YYYY-MM') and p.state = 'approved')`;

// The same rule as dayStatus in domain/days/days.js. A deactivated rep owes no day after their last report.
const STATUS = `case
  when d.call_count > 0 or d.category is not null then
    case when d.state = 'closed' and d.late then 'late' else d.state end
  when calendar.rest is not null then calendar.rest
  when l.rep_id is not null then 'leave'
  else coalesce(${PLANNED_REST}, case
    when d.state = 'closed' then coalesce(d.closed_as, 'closed')
    when calendar.date > :today or calendar.date not between r.joined_on and r.left_on then 'none'
    when calendar.date < :today::date - 1 then 'missed'
    else 'open' end)
  end`;

const facts = scope => `
  select *, (status = 'closed')::int as closed, (status = 'late')::int as late, (status = 'missed')::int as missed,
    (status in ('open', 'unlocked'))::int as open, (status = 'leave')::int as leave
  from (
    select r.rep_id, calendar.date, case when held then d.call_count end as calls,
      case when held then ${STATUS} else 'none' end as status
    from (
      select id as rep_id, joined_on,
        case when active then 'infinity' else coalesce((select max(date) from dcrs where rep_id = u.id), '-infinity') end as left_on
      from users u
      where id in (${scope.roster(scope.ofAnyHolders)} union
        select rep_id from dcrs where date between :from and :to and ${scope.ofAnyHolders('rep_id')})
      offset 0
    ) r
    cross join (
      select date, case
        when exists (select from holidays h where h.date = days.date and not h.deleted) then 'holiday'
        when date_part('isodow', date)::int = any ((select weekly_off from settings)::int[]) then 'off' end as rest
      from (select :from::date + generate_series(0, :to::date - :from::date) as date) days
      offset 0
    ) calendar
    cross join lateral (select ${scope.ofHolders('r.rep_id', 'calendar.date')} as held) holding
    left join dcrs d on (d.rep_id, d.date) = (r.rep_id, calendar.date) and d.date between :from and :to
    left join (${leaveDays(scope)}) l on (l.rep_id, l.date) = (r.rep_id, calendar.date)
    offset 0
  ) days
  ${scope.by === 'repDay' ? `where status <> 'none'` : ''}`;

const tally = (key, label) => quietIn('repDay', count(key, label));

export default {
  name: 'reporting-status',
  title: 'Reporting status',
  section: 'Field work',
  summary: 'Who closed each day, who was late and who missed it',
  definition:
    'A day is missed when it and the next have passed with no call and no close, unless it is an off day, a holiday, approved leave, or leave or a holiday in an approved plan. It is late when it was closed or arrived after that. On time is closed days ÷ closed, late and missed days.',
  whenEmpty: 'No rep has a day like this in the period.',
  groupings: ['rep', 'repDay', 'day', 'team'],
  narrowedBy: ['status'],
  drill: ['repDay'],
  facts,
  details: {
    rep: [
      {
        key: 'days',
        label: 'Days',
        type: 'days',
        sql: 'array_agg(status order by date)',
        applies: scope =>
          !scope.uses('status') &&
          daysBetween(scope.from, scope.to) < GRID_DAYS,
      },
    ],
    repDay: [
      { key: 'status', label: 'Status', type: 'state', sql: 'min(status)' },
    ],
  },
  measures: [
    tally('closed', 'Closed'),
    tally('late', 'Late'),
    tally('missed', 'Missed'),
    tally('open', 'Open'),
    tally('leave', 'Leave'),
    count('calls', 'Calls'),
    quietIn(
      'repDay',
      progress('onTimePct', 'On time', 'closed', 'closed + late + missed'),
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
