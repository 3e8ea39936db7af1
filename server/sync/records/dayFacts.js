// Everything that the rules of days and calls look at, loaded in one statement.
import keyBy from 'lodash/keyBy.js';
import { monthOf } from '../../../domain/dates/dates.js';
import { STAY_DAYS } from '../../../domain/days/nights.js';
import { fence, jsonList, literal, prepared, sql } from '../../db/sql.js';
import { calls, dayRevisions, dcrs, expenses } from '../../db/tables.js';
import { ALLOWANCES } from '../../expenses/pay.js';
import { AREAS, HOLDINGS, listingsOf, outletFinder } from '../references.js';
import { outletIdsOf, productIdsOf } from './calls.js';

// The dates are sorted. Without the range, the index scan would cover the rep's whole history.
const onDates = (repId, dates) => sql`
  rep_id = ${repId} and date = any (${dates}::date[])
  and date between (${dates}::date[])[1] and (${dates}::date[])[cardinality(${dates})]`;

// Fenced, or a query plan cached while the table was small could go through all of the rep's calls.
const callsWithIds = ids =>
  fence(sql`select * from calls where id = any (${ids}::uuid[])`);

// A call that names a stored id under another date is found by the second half of the union.
const LOAD = prepared(
  (repId, dates, callIds, months, productIds, outletIds, assetIds) => sql`select
  ${jsonList(sql`select ${dcrs.stored} from dcrs where ${onDates(repId, dates)}`)} as dcrs,
  ${jsonList(sql`select ${calls.stored} from calls where ${onDates(repId, dates)}
    union all select ${calls.stored} from ${callsWithIds(callIds)} calls
    where rep_id = ${repId} and date <> all (${dates})`)} as calls,
  ${jsonList(sql`select id, month, state, iso(decided_at) as "decidedAt", iso(edited_at) as "editedAt",
      jsonb_path_query_array(days, '$[*] ? (@.date == $dates[*])', jsonb_build_object('dates', ${dates})) as days
    from tour_plans where rep_id = ${repId} and month = any (${months}::text[]) and not deleted`)} as plans,
  ${jsonList(sql`select from_date as "from", to_date as "to", state from leaves
    where rep_id = ${repId} and not deleted and to_date >= any (${dates})`)} as leaves,
  ${jsonList(sql`select ${dayRevisions.shown} from day_revisions where ${onDates(repId, dates)}`)} as revisions,
  ${jsonList(sql`select date, closed_as as "closedAs", category, night_area_id as "nightAreaId" from dcrs
    where rep_id = ${repId} and date <> all (${dates})
      and date between (${dates}::date[])[1] - ${literal(STAY_DAYS)}::int and (${dates}::date[])[cardinality(${dates})]`)} as nearby_days,
  ${jsonList(sql`select month, state from statements where rep_id = ${repId}`)} as statements,
  ${jsonList(sql`select ${expenses.stored} from expenses where ${onDates(repId, dates)} and kind <> 'other'`)} as lines,
  ${jsonList(sql`select id, name, kind, prices from products where id = any (${productIds}::uuid[])`)} as products,
  ${listingsOf(outletIds)} as listings,
  ${HOLDINGS} as holdings,
  ${AREAS} as areas,
  ${ALLOWANCES} as allowances,
  array(select id from assets where id = any (${assetIds}::uuid[])) as asset_ids`,
);

// The ids were checked, so they need none of the escaping that the driver would spend time on.
const uuidArray = ids => `{${ids}}`;

export async function loadDayFacts(
  { tx, user, redirect },
  { dates, callIds, records },
) {
  const distinct = read => {
    const ids = new Set();
    records.forEach(record => read(record).forEach(id => ids.add(id)));
    return uuidArray([...ids]);
  };
  const facts = await tx.row(
    LOAD(
      user.id,
      dates.toSorted(),
      uuidArray(callIds),
      [...new Set(dates.map(monthOf))],
      distinct(productIdsOf),
      distinct(outletIdsOf),
      distinct(call => call.detailViews.map(view => view.assetId)),
    ),
  );
  // A merged duplicate is retired, but a phone that has yet to hear of the merge may still call on it.
  const listings = facts.listings.map(version =>
    redirect.isMerged(version.outletId)
      ? { ...version, listedTo: null }
      : version,
  );
  return {
    ...facts,
    productsById: keyBy(facts.products, 'id'),
    areasById: keyBy(facts.areas, 'id'),
    findOutlet: outletFinder({ ...facts, listings }),
  };
}
