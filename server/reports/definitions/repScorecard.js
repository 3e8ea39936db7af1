import { doctorFacts } from '../facts/doctors.js';
import {
  average,
  count,
  money,
  monthProgress,
  quiet,
  ratio,
} from '../measures.js';

// How many different `things` each rep's calls that satisfy `condition` have.
const tally = (scope, name, things, condition) => `
  full join (
    select rep_id, count(*) as ${name}
    from (select distinct ${things} from calls c where ${condition} and ${scope.calls}) things
    group by rep_id
  ) ${name} using (rep_id)`;

const DAYS = 'date, rep_id';
const VISITS = 'date, rep_id, outlet_id';
const ORDERED = `orders <> '[]'`;
const MET = `outcome = 'met'`;

// Without a territory, doctor calls are the lists' visits and field days are known from the days' own
// rows. That spares two passes over the calls.
const doctorWork = scope =>
  scope.filters.territoryId
    ? tally(scope, 'field_days', DAYS, 'true') +
      tally(scope, 'doctor_calls', VISITS, `outlet_type = 'doctor' and ${MET}`)
    : `full join (
        select rep_id, count(*) as field_days from dcrs
        where call_count > 0 and date between :from and :to and ${scope.ofReps('rep_id')} group by rep_id
      ) field_days using (rep_id)`;

const facts = scope => `
  select * from (${scope.roster()}) roster
  full join (
    select rep_id, sum(listed) as listed, sum(visited) as visited, sum(required) as required,
      sum(attained) as attained, sum(compliant) as compliant
      ${scope.filters.territoryId ? '' : ', sum(visits) as doctor_calls'}
    from (${doctorFacts(scope, true)}) doctors group by rep_id
  ) lists using (rep_id)
  ${doctorWork(scope)}
  ${tally(scope, 'joint_days', DAYS, 'joint_with_manager')}
  ${tally(scope, 'trade_calls', VISITS, `outlet_type <> 'doctor' and ${MET}`)}
  ${tally(scope, 'productive_calls', VISITS, `outlet_type <> 'doctor' and ${ORDERED}`)}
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
