import { fence, sql } from '../../db/sql.js';
import { OFF_DUTY } from '../../users/postings.js';
import { leaveDays, REVISED_PLAN, revisedDays } from '../facts/days.js';
import { count, progress, quietIn } from '../measures.js';

const plannedDays = scope => sql`
  select rep_id, (day ->> 'date')::date as date, day ->> 'workType' as work_type
  from (
    select rep_id, jsonb_array_elements(days) as day from plans_in_force
    where ${scope.inMonths(sql`month`)} and ${scope.ofAnyHolders(sql`rep_id`)}
  ) days`;

const workedDays = scope => sql`
  select d.rep_id, d.date, cardinality(d.planned_outlet_ids) as planned_calls, made.*
  from dcrs d, lateral (
    select count(*)::int as calls, count(*) filter (where deviation)::int as deviations,
      count(distinct outlet_id) filter (where outcome = 'met' and outlet_id = any (d.planned_outlet_ids))::int as planned_met
    from calls c where c.rep_id = d.rep_id and c.date = d.date and not c.deleted
  ) made
  where ${scope.inPeriod(sql`d.date`)} and ${scope.ofAnyHolders(sql`d.rep_id`)}`;

const facts = scope => sql`
  select rep_id, date, coalesce(plan, 'noPlan') as plan,
    coalesce(plan = 'field', false)::int as planned_days,
    coalesce(plan = 'field' and calls > deviations, false)::int as kept_days,
    planned_calls, planned_met, calls, deviations
  from (
    select *, case when on_leave then 'leave' else coalesce(${REVISED_PLAN}, work_type) end as plan
    from (${plannedDays(scope)}) plans
    full join ${fence(workedDays(scope))} work using (rep_id, date)
    left join (select *, true as on_leave from (${leaveDays(scope)}) l) leaves using (rep_id, date)
    left join (${revisedDays(scope)}) revised using (rep_id, date)
  ) days
  where date between ${scope.from} and least(${scope.to}, ${scope.today}::date) and (plan = 'field' or calls > 0)
    and not exists (select from (${OFF_DUTY}) spans
      where user_id = rep_id and since <= date and date < until and coalesce(calls, 0) = 0)
    and ${scope.ofHolders(sql`rep_id`, sql`date`)}`;

export default {
  name: 'plan-adherence',
  title: 'Plan against actual',
  section: 'Field work',
  summary: 'Planned days and calls beside what was done',
  definition:
    'Up to today, a planned field day is kept when it has a call in one of its planned areas. Planned calls are the outlets on the rep’s list at the day’s first call, and a deviation is a call outside the planned areas.',
  whenEmpty: 'Nothing was planned or reported in this period.',
  groupings: ['rep', 'repDay', 'day', 'team'],
  drill: ['repDay'],
  facts,
  details: {
    repDay: [
      { key: 'plan', label: 'Plan', type: 'state', expression: sql`min(plan)` },
    ],
  },
  measures: [
    quietIn('repDay', count('plannedDays', 'Field days planned')),
    quietIn('repDay', count('keptDays', 'Days kept')),
    quietIn(
      'repDay',
      progress('adherencePct', 'Plan kept', 'kept_days', 'planned_days'),
    ),
    count('plannedCalls', 'Planned calls'),
    count('plannedMet', 'Planned calls met'),
    progress(
      'plannedMetPct',
      'Planned calls done',
      'planned_met',
      'planned_calls',
    ),
    count('calls', 'All calls'),
    count('deviations', 'Deviations'),
  ],
  rankedBy: 'plannedMetPct',
  headline: ['adherencePct', 'plannedMetPct', 'plannedDays', 'deviations'],
  chart: () => ({ value: 'plannedMet', goal: 'plannedCalls' }),
};
