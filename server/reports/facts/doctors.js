// The doctors who were listed in a period, and how often each was met.
import { monthEnd, monthStart } from '../../../domain/dates/dates.js';
import { normsFor } from '../../../domain/outlets/outlets.js';
import { lastListed } from './listings.js';

const eachMonth = (scope, write, separator = ', ') =>
  scope.months.map((_, index) => write(index)).join(separator);

function inMonth(scope, index) {
  scope.values[`start${index}`] = monthStart(scope.months[index]);
  scope.values[`end${index}`] = monthEnd(scope.months[index]);
  return `date between :start${index} and :end${index}`;
}

function requiredIn(scope, index) {
  const { classA, classB, classC, unclassed } = normsFor(
    scope.norms,
    scope.months[index],
  );
  const norms = [classA, classB, classC, unclassed];
  norms.forEach(
    (norm, place) => (scope.values[`norm${index}x${place}`] = norm),
  );
  const [a, b, c, none] = norms.map(
    (_, place) => `:norm${index}x${place}::int`,
  );
  return `case visit_class when 'A' then ${a} when 'B' then ${b} when 'C' then ${c} else ${none} end`;
}

const MET = `not deleted and outcome = 'met' and outlet_type = 'doctor'`;
const IN_PERIOD = 'date between :from and :to';

// A doctor who changed territory counts in the one they were in at the period's end, with all their visits.
function visitsIn(scope) {
  const { territoryId } = scope.filters;
  // In the order of calls_on_doctors. `is true` keeps the planner from the index of dates.
  if (scope.wholeCompany && !territoryId && scope.months.length === 1)
    return `select distinct outlet_id, rep_id, date from calls where ${MET} and (${IN_PERIOD}) is true
      and month_start = date_trunc('month', :from::date::timestamp)::date`;
  const everThere = `select outlet_id from listings where ${scope.inTerritory('territory_id')}`;
  return `
    select distinct date, rep_id, outlet_id from calls where ${MET} and ${IN_PERIOD} and ${scope.ofReps('rep_id')}
      ${territoryId ? `and outlet_id = any (array(${everThere}))` : ''}`;
}

// Reps who had left or not yet joined keep no list, unless they called on someone.
const workingReps = scope => `
  ${scope.roster()} union
  select id from users u where ${scope.ofReps('id')}
    and (select true from dcrs where rep_id = u.id and date between :from and :to and call_count > 0 limit 1)`;

function listOf(scope, perRep) {
  const listed = `l.type = 'doctor' and l.from_date <= :to and :to < l.to_date
    and l.listed_from <= :to and (l.listed_to is null or l.listed_to >= :from)
    and ${scope.inTerritory('l.territory_id')}`;
  if (perRep)
    return `select h.rep_id, l.* from (select * from (${scope.holdings}) h where rep_id in (${workingReps(scope)}) offset 0) h,
      lateral (select * from listings l where l.territory_id = h.territory_id and ${listed} offset 0) l`;
  const held = scope.wholeCompany
    ? 'true'
    : `l.territory_id = any (array(select territory_id from (${scope.holdings}) h))`;
  return `select * from listings l where ${listed} and ${held}`;
}

// A doctor who was met but is on no list in scope is looked up.
const known = (scope, column) =>
  `case when l.outlet_id is not null then l.${column} else ${lastListed(scope, 'm.outlet_id', `v.${column}`)} end as ${column}`;

// A row per doctor, or with `perRep` per rep and doctor, so that a shared doctor is on both lists.
// Each `offset 0` has its columns worked out once, not again wherever they are used.
export function doctorFacts(scope, perRep) {
  const key = perRep ? 'outlet_id, rep_id' : 'outlet_id';
  const visits = `
    select ${key}, ${eachMonth(scope, index => `count(*) filter (where ${inMonth(scope, index)})::int as visits${index}`)}
    from (${visitsIn(scope)}) v group by ${key}`;
  const total = write => eachMonth(scope, write, ' + ');
  return `
    select *, 1 as listed, (visits > 0)::int as visited, (visits = 0)::int as unseen,
      (visits > 0 and attained < required)::int as short, (attained = required)::int as compliant,
      (visits > 0 and attained = required)::int as complete,
      case when visits = 0 then 'unseen' when attained < required then 'short' else 'complete' end as standing
    from (
      select ${perRep ? 'rep_id,' : ''} outlet_id as doctor_id, name as doctor_name, territory_id, visit_class,
        coalesce(speciality, 'Unspecified') as speciality,
        ${total(index => `visits${index}`)} as visits,
        ${total(index => requiredIn(scope, index))} as required,
        ${total(index => `least(visits${index}, ${requiredIn(scope, index)})`)} as attained
      from (
        select ${key}, ${['name', 'territory_id', 'speciality', 'visit_class'].map(column => known(scope, column))},
          ${eachMonth(scope, index => `coalesce(visits${index}, 0) as visits${index}`)}
        from (${listOf(scope, perRep)}) l full join (${visits}) m using (${key})
        offset 0
      ) joined
      where ${scope.inTerritory('territory_id')}
      offset 0
    ) doctors`;
}

const coverageFacts = scope =>
  doctorFacts(scope, scope.uses('rep') || scope.by === 'team');

const detail = (key, label, column, more) => ({
  key,
  label,
  type: 'text',
  sql: column,
  ...more,
});
const DOCTOR_DETAILS = [
  detail('speciality', 'Speciality', 'speciality', { under: 'doctor' }),
  detail('territory', 'Territory', 'territory_id', {
    join: 'left join territories territory on territory.id = g.territory',
    shown: 'territory.name',
  }),
  detail('class', 'Class', 'visit_class'),
  detail('standing', 'Standing', 'standing', { type: 'state' }),
];

// What the reports that count listed doctors have in common.
export const ON_LISTED_DOCTORS = {
  whenEmpty:
    'No doctors were listed in this period. Reps add them, or an admin uploads them.',
  narrowedBy: ['standing'],
  drill: ['territory', 'doctor'],
  endsAt: 'doctor',
  facts: coverageFacts,
  oneFactPer: () => 'doctor',
  details: { doctor: DOCTOR_DETAILS },
};

// For each date, the doctors who were first met on it and the visits that fell within their norm.
export const progressByDay = scope => `
  select date, count(*) filter (where nth = 1) as visited,
    count(*) filter (where nth_in_month <= case month ${eachMonth(
      scope,
      index => `when ${index} then ${requiredIn(scope, index)}`,
      ' ',
    )} end) as attained
  from (
    select date, month, ${known(scope, 'visit_class')},
      row_number() over (partition by m.outlet_id order by month, date) as nth,
      row_number() over (partition by m.outlet_id, month order by date) as nth_in_month
    from (
      select *, case ${eachMonth(scope, index => `when ${inMonth(scope, index)} then ${index}`, ' ')} end as month
      from (${visitsIn(scope)}) v
    ) m left join (${listOf(scope, false)}) l using (outlet_id)
  ) visits
  group by date`;
