import { sql } from '../../db/sql.js';
import { callDays, FIELD_SHARE, revisedDays } from '../facts/days.js';
import { average, count, money, only, quietIn } from '../measures.js';

export default {
  name: 'daily-activity',
  title: 'Daily activity',
  section: 'Field work',
  summary: 'Calls, orders and distance for each rep and day',
  definition:
    'Every synced call counts, whether or not its day is closed. A doctor, chemist or stockist who was met counts once per rep and day, and a deviation is a call outside the day’s planned areas. A day that was partly something else is half a field day.',
  whenEmpty: 'Days appear here once reps have synced their calls.',
  territoryNote:
    'Kilometres belong to a rep’s day and have no territory, so they are left out.',
  groupings: ['repDay', 'rep', 'day', 'team', 'month'],
  drill: ['repDay'],
  facts: scope => sql`
    select *, to_char(date::timestamp, 'YYYY-MM') as month,
      (doctor_calls is not null)::int * ${FIELD_SHARE} as field_days
    from (
      select rep_id, date, state, late, case when state = 'closed' or category is not null then closed_as end as closed_as,
        case when state = 'closed' or category is not null then km end as km from dcrs
      where ${scope.inPeriod(sql`date`)} and ${scope.ofReps(sql`rep_id`)}
    ) days left join (${callDays(scope)}) calls using (rep_id, date)
    left join (${revisedDays(scope)}) revised using (rep_id, date)
    where doctor_calls is not null or ${scope.ofHolders(sql`rep_id`, sql`date`)}`,
  details: {
    repDay: [
      {
        key: 'state',
        label: 'State',
        type: 'state',
        expression: sql`min(state)`,
      },
      {
        key: 'reportedAs',
        label: 'Reported as',
        type: 'state',
        expression: sql`min(case when doctor_calls is null then closed_as
          else coalesce('half' || initcap(revised_as), 'field') end)`,
      },
    ],
  },
  measures: [
    only(scope => scope.by !== 'repDay', count('fieldDays', 'Field days')),
    count('doctorCalls', 'Doctor calls'),
    quietIn(
      'repDay',
      average('callAverage', 'Call average', 'doctor_calls', 'field_days'),
    ),
    count('chemistCalls', 'Chemist calls'),
    count('stockistCalls', 'Stockist calls'),
    count('notMet', 'Not met'),
    count('deviations', 'Deviations'),
    money('orderValue', 'Order value'),
    only(scope => !scope.filters.territoryId, count('km', 'Km')),
  ],
  rankedBy: 'doctorCalls',
  headline: ['doctorCalls', 'callAverage', 'orderValue', 'deviations'],
  chart: () => ({ value: 'doctorCalls', beside: 'chemistCalls' }),
  mix: {
    title: 'Calls by kind',
    parts: [
      { key: 'doctorCalls' },
      { key: 'chemistCalls' },
      { key: 'stockistCalls' },
      { key: 'notMet', tone: 'neutral' },
    ],
  },
};
