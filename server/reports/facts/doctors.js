// The doctors who were listed in a period, and how often each was met.
import { monthEnd, monthStart } from '../../../domain/dates/dates.js';
import { normsFor } from '../../../domain/outlets/outlets.js';
import { and, empty, fence, identifier, join, sql } from '../../db/sql.js';
import { roster } from '../people.js';
import { lastListed } from './listings.js';

// For each month of the period: the name of its column of visits, the condition that a `date` lies in
// it, and the visits that a `visit_class` requires in it.
const monthsOf = scope =>
  scope.months.map((month, index) => {
    const { classA, classB, classC, unclassed } = normsFor(scope.norms, month);
    return {
      visits: identifier(`visits${index}`),
      hasDate: sql`date between ${monthStart(month)} and ${monthEnd(month)}`,
      required: sql`case visit_class when 'A' then ${classA}::int when 'B' then ${classB}::int
        when 'C' then ${classC}::int else ${unclassed}::int end`,
    };
  });

const MET = sql`not deleted and outcome = 'met' and outlet_type = 'doctor'`;

// A doctor who changed territory counts in the one they were in at the period's end, with all their visits.
function visitsIn(scope) {
  const { territoryId } = scope.filters;
  const inPeriod = scope.inPeriod(sql`date`);
  // Follows the index calls_on_doctors. `is true` stops the planner from choosing the index on dates.
  if (scope.wholeCompany && !territoryId && scope.months.length === 1)
    return sql`select distinct outlet_id, rep_id, date from calls where ${MET} and (${inPeriod}) is true
      and month_start = ${monthStart(scope.months[0])}`;
  const chosen = and(
    scope.ofReps(sql`rep_id`),
    territoryId &&
      sql`outlet_id = any (array(select outlet_id from listings where ${scope.inTerritory(sql`territory_id`)}))`,
  );
  return sql`select distinct date, rep_id, outlet_id from calls where ${MET} and ${inPeriod} and ${chosen}`;
}

// Reps who had left or not yet joined have no doctor list, unless they made a call.
const workingReps = scope => sql`
  ${roster(scope)} union
  select id from users u where ${scope.ofReps(sql`id`)}
    and (select true from dcrs where rep_id = u.id and ${scope.inPeriod(sql`date`)} and call_count > 0 limit 1)`;

const holdingsAtEnd = ({ to, ofReps }) => sql`
  select distinct rep_id, territory_id from holdings
  where from_date <= ${to} and ${to} < to_date and ${ofReps(sql`rep_id`)}`;

const isListed = ({ from, to, inTerritory }) => sql`
  l.type = 'doctor' and l.from_date <= ${to} and ${to} < l.to_date
  and l.listed_from <= ${to} and (l.listed_to is null or l.listed_to >= ${from})
  and ${inTerritory(sql`l.territory_id`)}`;

function listedDoctors(scope) {
  const isHeld =
    !scope.wholeCompany &&
    sql`l.territory_id = any (array(select territory_id from (${holdingsAtEnd(scope)}) h))`;
  return sql`select * from listings l where ${and(isListed(scope), isHeld)}`;
}

function listedDoctorsPerRep(scope) {
  const held = sql`select * from (${holdingsAtEnd(scope)}) h where rep_id in (${workingReps(scope)})`;
  const listedThere = sql`select * from listings l where l.territory_id = h.territory_id and ${isListed(scope)}`;
  return sql`select h.rep_id, l.* from ${fence(held)} h, lateral ${fence(listedThere)} l`;
}

// A column of the listing `l`, or a look-up for a doctor who was met, `m`, but is on no list in scope.
function listingColumn(scope, name) {
  const column = identifier(name);
  return sql`case when l.outlet_id is not null then l.${column}
    else ${lastListed(scope, sql`m.outlet_id`, sql`v.${column}`)} end as ${column}`;
}

const LISTING_COLUMNS = ['name', 'territory_id', 'speciality', 'visit_class'];

// A row per doctor, or with `perRep` per rep and doctor, so that a shared doctor is on both lists.
export function doctorFacts(scope, { perRep }) {
  const months = monthsOf(scope);
  const perMonth = write => join(months.map(write));
  const total = write => join(months.map(write), ' + ');
  const key = perRep ? sql`outlet_id, rep_id` : sql`outlet_id`;
  const listed = perRep ? listedDoctorsPerRep(scope) : listedDoctors(scope);

  const met = sql`
    select ${key}, ${perMonth(({ hasDate, visits }) => sql`count(*) filter (where ${hasDate})::int as ${visits}`)}
    from (${visitsIn(scope)}) v group by ${key}`;
  const listedOrMet = sql`
    select ${key}, ${join(LISTING_COLUMNS.map(name => listingColumn(scope, name)))},
      ${perMonth(({ visits }) => sql`coalesce(${visits}, 0) as ${visits}`)}
    from (${listed}) l full join (${met}) m using (${key})`;
  const doctors = sql`
    select ${perRep ? sql`rep_id,` : empty} outlet_id as doctor_id, name as doctor_name, territory_id, visit_class,
      coalesce(speciality, 'Unspecified') as speciality,
      ${total(({ visits }) => visits)} as visits,
      ${total(({ required }) => required)} as required,
      ${total(({ visits, required }) => sql`least(${visits}, ${required})`)} as attained
    from ${fence(listedOrMet)} joined
    where ${scope.inTerritory(sql`territory_id`)}`;
  return sql`
    select *, 1 as listed, (visits > 0)::int as visited, (visits = 0)::int as unseen,
      (visits > 0 and attained < required)::int as short, (attained = required)::int as compliant,
      (visits > 0 and attained = required)::int as complete,
      case when visits = 0 then 'unseen' when attained < required then 'short' else 'complete' end as visit_status
    from ${fence(doctors)} doctors`;
}

const detail = (key, label, expression, more) => ({
  key,
  label,
  type: 'text',
  expression,
  ...more,
});
const DOCTOR_DETAILS = [
  detail('speciality', 'Speciality', sql`speciality`, { under: 'doctor' }),
  detail('territory', 'Territory', sql`territory_id`, {
    join: sql`left join territories territory on territory.id = g.territory`,
    display: sql`territory.name`,
  }),
  detail('class', 'Class', sql`visit_class`),
  detail('standing', 'Standing', sql`visit_status`, { type: 'state' }),
];

// What the reports that count listed doctors have in common.
export const ON_LISTED_DOCTORS = {
  whenEmpty:
    'No doctors were listed in this period. Reps add them, or an admin uploads them.',
  outcomeFilters: ['visitStatus'],
  drill: ['territory', 'doctor'],
  endsAt: 'doctor',
  facts: scope =>
    doctorFacts(scope, { perRep: scope.uses('rep') || scope.by === 'team' }),
  oneFactPer: () => 'doctor',
  details: { doctor: DOCTOR_DETAILS },
};

// For each date, the doctors who were first met on it and the visits that fell within their norm.
export function progressByDay(scope) {
  const months = monthsOf(scope);
  const cases = write => join(months.map(write), ' ');
  return sql`
    select date, count(*) filter (where nth = 1) as visited,
      count(*) filter (where nth_in_month <=
        case month ${cases(({ required }, index) => sql`when ${index}::int then ${required}`)} end) as attained
    from (
      select date, month, ${listingColumn(scope, 'visit_class')},
        row_number() over (partition by m.outlet_id order by month, date) as nth,
        row_number() over (partition by m.outlet_id, month order by date) as nth_in_month
      from (
        select *, case ${cases(({ hasDate }, index) => sql`when ${hasDate} then ${index}::int`)} end as month
        from (${visitsIn(scope)}) v
      ) m left join (${listedDoctors(scope)}) l using (outlet_id)
    ) visits
    group by date`;
}
