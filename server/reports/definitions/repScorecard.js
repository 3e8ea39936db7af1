import { empty, identifier, sql } from '../../db/sql.js';
import { FIELD_SHARE, revisedDays } from '../facts/days.js';
import { doctorFacts } from '../facts/doctors.js';
import {
  average,
  count,
  money,
  monthProgress,
  quiet,
  ratio,
} from '../measures.js';
import { roster } from '../people.js';

// Joins a column `name`: the number of distinct `keys` among each rep's calls that satisfy `condition`.
const countDistinct = (scope, name, keys, condition) => sql`
  full join (
    select rep_id, count(*) as ${identifier(name)}
    from (select distinct ${keys} from calls c where ${condition} and ${scope.calls}) found
    group by rep_id
  ) ${identifier(name)} using (rep_id)`;

const DAYS = sql`date, rep_id`;
const VISITS = sql`date, rep_id, outlet_id`;
const ORDERED = sql`orders <> '[]'`;
const MET = sql`outcome = 'met'`;

const fieldDays = (scope, days) => sql`
  full join (
    select rep_id, sum(${FIELD_SHARE}) as field_days
    from (${days}) days left join (${revisedDays(scope)}) revised using (rep_id, date) group by rep_id
  ) field_days using (rep_id)`;

// Without a territory filter, doctor calls come from the doctor facts and field days from `dcrs`, which
// saves two scans of the calls.
const doctorWork = scope =>
  scope.filters.territoryId
    ? sql`${fieldDays(scope, sql`select distinct ${DAYS} from calls c where ${scope.calls}`)}
        ${countDistinct(scope, 'doctor_calls', VISITS, sql`outlet_type = 'doctor' and ${MET}`)}`
    : fieldDays(
        scope,
        sql`select ${DAYS} from dcrs
          where call_count > 0 and ${scope.inPeriod(sql`date`)} and ${scope.ofReps(sql`rep_id`)}`,
      );

const facts = scope => sql`
  select * from (${roster(scope)}) roster
  full join (
    select rep_id, sum(listed) as listed, sum(visited) as visited, sum(required) as required,
      sum(attained) as attained, sum(compliant) as compliant
      ${scope.filters.territoryId ? empty : sql`, sum(visits) as doctor_calls`}
    from (${doctorFacts(scope, { perRep: true })}) doctors group by rep_id
  ) lists using (rep_id)
  ${doctorWork(scope)}
  ${countDistinct(scope, 'joint_days', DAYS, sql`joint_with_manager`)}
  ${countDistinct(scope, 'trade_calls', VISITS, sql`outlet_type <> 'doctor' and ${MET}`)}
  ${countDistinct(scope, 'productive_calls', VISITS, sql`outlet_type <> 'doctor' and ${ORDERED}`)}
  full join (
    select rep_id, sum(order_value) as order_value from calls c where ${ORDERED} and ${scope.calls} group by rep_id
  ) orders using (rep_id)`;

export default {
  name: 'rep-scorecard',
  title: 'Rep scorecard',
  section: 'Field work',
  summary: 'Call average, coverage, attainment and orders for each rep',
  definition:
    'Call average is doctor calls ÷ field days. Coverage is doctors met ÷ listed, attainment is visits made within the norm ÷ required, and compliance is doctors who got all their visits ÷ listed. Productive calls are chemist and stockist calls with an order.',
  whenEmpty: 'Reps appear here once an admin has created them.',
  monthly: 'Visits required',
  groupings: ['rep', 'team'],
  drill: ['rep'],
  continuesIn: () => ({ name: 'daily-activity', by: 'repDay' }),
  facts,
  measures: [
    count('fieldDays', 'Field days'),
    count('doctorCalls', 'Doctor calls'),
    average('callAverage', 'Call average', 'doctor_calls', 'field_days'),
    quiet(count('listed', 'Doctors listed')),
    quiet(count('visited', 'Doctors visited')),
    monthProgress('coveragePct', 'Coverage', 'visited', 'listed'),
    quiet(count('required', 'Visits required')),
    quiet(count('attained', 'Visits counted')),
    monthProgress('attainmentPct', 'Attainment', 'attained', 'required'),
    ratio('compliancePct', 'Compliance', 'compliant', 'listed'),
    quiet(count('tradeCalls', 'Chemist and stockist calls')),
    quiet(count('productiveCalls', 'Calls with an order')),
    ratio(
      'productivePct',
      'Productive calls',
      'productive_calls',
      'trade_calls',
    ),
    count('jointDays', 'Joint work days'),
    money('orderValue', 'Order value'),
  ],
  rankedBy: 'attainmentPct',
  headline: ['callAverage', 'coveragePct', 'attainmentPct', 'productivePct'],
  chart: () => ({ value: 'attainmentPct' }),
};
