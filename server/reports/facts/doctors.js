// The doctors who were listed in a period, and how often each was met.
import { monthEnd, monthStart } from '../../../domain/dates/dates.js';
import { normsFor } from '../../../domain/outlets/outlets.js';
import { and, empty, fence, identifier, join, sql } from '../../db/sql.js';
import { listedDoctors, listedDoctorsPerRep } from './doctorLists.js';
import { lastListed } from './listings.js';

// For each month of the period: the names of its columns of visits, the condition that a `date` lies in
// it, the condition that a doctor was on the list in it, and the visits that a listing requires in it.
const monthsOf = scope =>
  scope.months.map((month, index) => {
    const { classA, classB, classC, unclassed } = normsFor(scope.norms, month);
    return {
      visits: identifier(`visits${index}`),
      inherited: identifier(`inherited${index}`),
      hasDate: sql`date between ${monthStart(month)} and ${monthEnd(month)}`,
      wasListed: sql`due_from <= ${monthEnd(month)} and ${monthStart(month)} <= due_to`,
      required: sql`coalesce(visits_per_month, case visit_class when 'A' then ${classA}::int when 'B' then ${classB}::int
        when 'C' then ${classC}::int else ${unclassed}::int end)`,
    };
  });

const MET = sql`not deleted and outcome = 'met' and outlet_type = 'doctor'`;

// A doctor who changed territory counts in the one they were in at the period's end, with all their visits.
export function visitsIn(scope) {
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

// A column of the listing `l`, or a look-up for a doctor who was met, `m`, but is on no list in scope.
function listingColumn(scope, name) {
  const column = identifier(name);
  return sql`case when l.outlet_id is not null then l.${column}
    else ${lastListed(scope, sql`m.outlet_id`, sql`v.${column}`)} end as ${column}`;
}

const LISTING_COLUMNS = [
  'name',
  'territory_id',
  'speciality',
  'visit_class',
  'visits_per_month',
];

// A row per doctor, or with `perRep` per rep and doctor, so that a shared doctor is on both lists.
export function doctorFacts(scope, { perRep }) {
  const months = monthsOf(scope);
  const perMonth = write => join(months.map(write));
  const total = write => join(months.map(write), ' + ');
  const key = perRep ? sql`outlet_id, rep_id` : sql`outlet_id`;
  const listed = perRep ? listedDoctorsPerRep(scope) : listedDoctors(scope);
  // A rep who takes a territory over owes what was left of that month's visits.
  const owed = ({ required, inherited }) =>
    perRep
      ? sql`greatest(${required} - coalesce(${inherited}, 0), 0)`
      : required;
  // Nothing is due in a month in which the doctor was neither listed nor met.
  const due = month =>
    months.length === 1
      ? owed(month)
      : sql`case when ${month.visits} > 0 or ${month.wasListed} then ${owed(month)} else 0 end`;

  const countedAs = (name, visits) => sql`
    select ${key}, ${perMonth(month => sql`count(*) filter (where ${month.hasDate})::int as ${month[name]}`)}
    from ${visits} v group by ${key}`;
  const met = countedAs('visits', sql`(${visitsIn(scope)})`);
  const inherited = countedAs(
    'inherited',
    sql`inherited_visits(${monthStart(scope.months[0])}, ${scope.to})`,
  );
  const listedOrMet = sql`
    select ${key}, ${join(LISTING_COLUMNS.map(name => listingColumn(scope, name)))}, due_from, due_to,
      ${perMonth(({ visits }) => sql`coalesce(${visits}, 0) as ${visits}`)}
    from (${listed}) l full join (${met}) m using (${key})`;
  const doctors = sql`
    select ${perRep ? sql`rep_id, i.rep_id is not null as taken_over,` : empty}
      outlet_id as doctor_id, name as doctor_name, territory_id, visit_class,
      coalesce(speciality, 'Unspecified') as speciality,
      ${total(({ visits }) => visits)} as visits,
      ${total(due)} as required,
      ${total(month => sql`least(${month.visits}, ${due(month)})`)} as attained
    from ${fence(listedOrMet)} joined ${perRep ? sql`left join (${inherited}) i using (${key})` : empty}
    where ${scope.inTerritory(sql`territory_id`)}`;
  // A doctor who had all their visits before the handover is not one that the successor missed.
  const isOwed = sql`not taken_over or visits > 0 or required > 0`;
  return sql`
    select *, 1 as listed, (visits > 0)::int as visited, (visits = 0)::int as unseen,
      (visits > 0 and attained < required)::int as short, (attained = required)::int as compliant,
      (visits > 0 and attained = required)::int as complete,
      case when visits = 0 then 'unseen' when attained < required then 'short' else 'complete' end as visit_status
    from ${fence(doctors)} doctors where ${and(perRep && isOwed)}`;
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
    doctorFacts(scope, {
      perRep:
        Boolean(scope.filters.repId) ||
        ['rep', 'team', 'hierarchy'].includes(scope.by),
    }),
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
      select date, month, ${listingColumn(scope, 'visit_class')}, ${listingColumn(scope, 'visits_per_month')},
        row_number() over (partition by m.outlet_id order by month, date) as nth,
        row_number() over (partition by m.outlet_id, month order by date) as nth_in_month
      from (
        select *, case ${cases(({ hasDate }, index) => sql`when ${hasDate} then ${index}::int`)} end as month
        from (${visitsIn(scope)}) v
      ) m left join (${listedDoctors(scope)}) l using (outlet_id)
    ) visits
    group by date`;
}
