import { sql } from '../../db/sql.js';
import { linesOf } from '../facts/lines.js';
import { count, only, ratio, shareOfAll, quietIn } from '../measures.js';

// Another rep's later audit replaces this rep's, so lines are filtered only after the latest is found.
function latestLines(scope) {
  const { repId, teamId, territoryId } = scope.filters;
  const chemists =
    repId || teamId || territoryId
      ? sql`c.outlet_id = any (array(select distinct outlet_id from calls c where c.rcpa <> '[]' and ${scope.calls}))`
      : sql`true`;
  const calls = sql`not c.deleted and ${scope.inPeriod(sql`c.date`)} and ${chemists}`;
  return sql`
    select * from (
      select *, first_value(call_id) over audit as latest, row_number() over audit as place
      from (
        select call_id, rep_id, date, time, month, territory_id, outlet_id, outlet_name,
          (line ->> 'doctorId')::uuid as doctor_id, line ->> 'doctorName' as doctor_name,
          (line ->> 'ownProductId')::uuid as product_id, (line -> 'ownQty')::int as own,
          line ->> 'competitorName' as rival, (line -> 'competitorQty')::int as rivals
        from (${linesOf('rcpa', calls)}) lines
      ) lines
      where own + rivals > 0
      window audit as (
        partition by outlet_id, doctor_id, product_id, month collate "C"
        order by time desc, call_id desc, own desc rows unbounded preceding)
    ) ranked
    where call_id = latest and ${scope.ofReps(sql`rep_id`)} and ${scope.inTerritory(sql`territory_id`)}`;
}

// By competitor, our own quantity is a row beside theirs.
const facts = scope =>
  scope.uses('competitor')
    ? sql`select *, lower(competitor_name) as competitor_key, own_qty + competitor_qty as qty
       from (${latestLines(scope)}) lines,
         lateral (values (null, own, 0), (rival, 0, rivals)) parts (competitor_name, own_qty, competitor_qty)
       where case when competitor_name is null then place = 1 else competitor_name <> '' end`
    : sql`select *, (place = 1)::int as audits, case when place = 1 then own else 0 end as own_qty,
         rivals as competitor_qty
       from (${latestLines(scope)}) lines`;

const perBrand = scope => scope.uses('competitor');
const ours = scope => !perBrand(scope);

export default {
  name: 'prescription-audit',
  title: 'Prescription audit',
  section: 'Doctors',
  summary: 'Our share of what doctors prescribe, as chemists tell it',
  definition:
    'Share is own quantity ÷ (own + all competitors). Only the latest audit with a quantity for each chemist, doctor, product and month counts, and its own quantity counts once.',
  whenEmpty: 'Audits appear here when reps record them on a call at a chemist.',
  groupings: [
    'product',
    'doctor',
    'competitor',
    'rep',
    'territory',
    'month',
    'call',
  ],
  drill: ['product', 'doctor', 'call'],
  facts,
  measures: [
    only(ours, count('audits', 'Audits')),
    only(
      scope => ours(scope) || scope.by === 'competitor',
      ...[count('ownQty', 'Own'), count('competitorQty', 'Competitors')].map(
        figure => quietIn('competitor', figure),
      ),
    ),
    only(
      ours,
      ratio('sharePct', 'Our share', 'own_qty', ['own_qty', 'competitor_qty']),
    ),
    only(
      perBrand,
      count('qty', 'Prescribed'),
      shareOfAll('marketPct', 'Share of all', 'qty'),
    ),
  ],
  rankedBy: ['qty', 'ownQty'],
  headline: ['sharePct', 'qty', 'ownQty', 'competitorQty', 'audits'],
  chart: scope =>
    perBrand(scope)
      ? { value: 'qty' }
      : { value: 'sharePct', rankedBy: 'ownQty' },
  mix: {
    title: 'Prescriptions',
    parts: [
      { key: 'ownQty', tone: 'brand' },
      { key: 'competitorQty', tone: 'warning' },
    ],
  },
};
