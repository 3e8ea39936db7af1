import {
  dayBits,
  daysIn,
  doctorFacts,
  eachMonth,
  workingReps,
} from '../facts/doctors.js';
import { average, count, money, progress, quiet, ratio } from '../measures.js';

const DAYS = {
  called: 'true',
  met: `outcome = 'met'`,
  ordered: `orders <> '[]'`,
  joint: 'joint_with_manager',
};
const TRADE = `outlet_type <> 'doctor'`;

// One pass over the calls gives the days of each kind for each rep and outlet, and the rest follows.
function facts(scope) {
  const total = write => eachMonth(scope, write, ' + ');
  const visits = (kind, condition) =>
    `sum(${total(index => daysIn(kind + index))}) filter (where ${condition})`;
  const days = kind => total(index => daysIn(`bit_or(${kind}${index})`));
  const doctorVisits = `
    select rep_id, outlet_id, ${eachMonth(scope, index => `${daysIn(`met${index}`)} as visits${index}`)}
    from outlets_called where outlet_type = 'doctor' and coalesce(${eachMonth(scope, index => `met${index}`)}) is not null`;
  return `
    with outlets_called as materialized (
      select rep_id, outlet_id, outlet_type, sum(order_value) filter (where order_value <> 0) as order_value,
        ${Object.entries(DAYS).map(([kind, condition]) =>
          eachMonth(
            scope,
            index => `${dayBits(scope, index, condition)} as ${kind}${index}`,
          ),
        )}
      from calls c where ${scope.calls} group by rep_id, outlet_id, outlet_type
    )
    select * from (
      select rep_id, ${days('called')} as field_days, ${days('joint')} as joint_days,
        ${visits('met', `outlet_type = 'doctor'`)} as doctor_calls,
        ${visits('met', TRADE)} as trade_calls, ${visits('ordered', TRADE)} as productive_calls,
        sum(order_value) as order_value
      from outlets_called group by rep_id
    ) work
    full join (
      select rep_id, sum(listed) as listed, sum(visited) as visited, sum(required) as required,
        sum(attained) as attained, sum(compliant) as compliant
      from (${doctorFacts(scope, true, scope.filters.territoryId ? undefined : doctorVisits)}) doctors
      group by rep_id
    ) lists using (rep_id)
    full join (${scope.roster}) roster using (rep_id)
    where rep_id in (${workingReps(scope)})`;
}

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
  continuesIn: { name: 'daily-activity', by: 'repDay' },
  facts,
  measures: [
    count('fieldDays', 'Field days'),
    count('doctorCalls', 'Doctor calls'),
    average('callAverage', 'Call average', 'doctor_calls', 'field_days'),
    quiet(count('listed', 'Doctors listed')),
    quiet(count('visited', 'Doctors visited')),
    progress('coveragePct', 'Coverage', 'visited', 'listed'),
    progress('attainmentPct', 'Attainment', 'attained', 'required'),
    progress('compliancePct', 'Compliance', 'compliant', 'listed'),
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
