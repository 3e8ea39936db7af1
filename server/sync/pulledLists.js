// What a phone holds, as one query per list: for a full pull, and for the changes since a cursor.
import { mapKinds } from '../../domain/records/index.js';
import { and, sql } from '../db/sql.js';
import * as tables from '../db/tables.js';
import {
  changedStockists,
  sharedStockists,
} from '../outlets/sharedStockists.js';

const MINE = sql`rep_id = (select my_id())`;
const MY_TERRITORIES = sql`(select my_territories())::uuid[]`;
const IN_MY_TERRITORIES = sql`territory_id = any (${MY_TERRITORIES})`;
const LIVE = sql`not deleted`;
const OWN_TERRITORIES = {
  ...tables.territories,
  shown: sql`${tables.territories.shown}, others_held_until(id) as "othersHeldUntil"`,
};

// `scope` says whose rows they are, `held` which of them a full pull has, and `changed` which a later pull has.
function list(table, { scope, held, changed }) {
  const where = condition =>
    sql`select ${table.shown} from ${table.identifier} where ${and(scope, condition)}`;
  return { full: where(held), changes: where(changed) };
}

function masterLists({ changed }) {
  const all = (table, scope) => list(table, { scope, changed });
  const live = (table, scope) => list(table, { scope, held: LIVE, changed });
  return {
    settings: all(tables.settings),
    holidays: live(tables.holidays),
    allowances: live(tables.allowances),
    visitNorms: live(tables.visitNorms),
    territories: all(OWN_TERRITORIES, sql`id = any (${MY_TERRITORIES})`),
    routeAreas: live(tables.routeAreas, IN_MY_TERRITORIES),
    // Calls made before a transfer still name these.
    pastAreas: live(
      tables.routeAreas,
      sql`territory_id = any ((select my_past_territories())::uuid[]) and not ${IN_MY_TERRITORIES}`,
    ),
    outlets: all(tables.outlets, IN_MY_TERRITORIES),
    sharedStockists: {
      full: sharedStockists(MY_TERRITORIES),
      changes: changedStockists(MY_TERRITORIES, changed),
    },
    products: all(tables.products),
    assets: live(tables.assets),
  };
}

// The first day bounds the index scan, which the list of days alone would not.
// `+ 0` keeps the planner from finding it by walking the days in date order.
function onDays(condition) {
  const days = sql`from dcrs where ${MINE} and ${condition}`;
  return sql`date = any (array(select date ${days})) and date >= (select min(date + 0) ${days})`;
}

// One row for a product and month: the sum of the rep's own target and their territories'.
function targets(held, changed) {
  const sums = condition => sql`
    select month || ':' || product_id as id, rep_id as "repId", month, product_id as "productId",
      coalesce(sum(qty) filter (where ${LIVE}), 0) as qty, coalesce(sum(value) filter (where ${LIVE}), 0) as value,
      bool_and(deleted) as deleted
    from targets where ${and(MINE, condition)} group by rep_id, month, product_id`;
  return {
    full: sums(and(held, LIVE)),
    changes: sums(
      sql`(month, product_id) in (select month, product_id from targets where ${MINE} and ${changed})`,
    ),
  };
}

function ownLists({ changed, heldFrom }) {
  const own = (table, ...held) =>
    list(table, { scope: MINE, held: and(...held), changed });
  // The first of these fields that a kind has limits its rows to the months that a phone holds.
  const heldBy = {
    month: sql`month >= to_char(${heldFrom}, 'YYYY-MM')`,
    to: sql`to_date >= ${heldFrom}`,
    date: sql`date >= ${heldFrom}`,
  };
  function usualList({ entity, fields, deletable }) {
    const period = Object.keys(heldBy).find(name => name in fields);
    return own(tables.RECORD_TABLES[entity], heldBy[period], deletable && LIVE);
  }
  // An older day comes too while there is still work to do on it.
  const heldDay = sql`(${heldBy.date} or state = 'unlocked' or (state = 'open' and call_count > 0))`;

  return {
    // Every pushed kind, unless a later list has its name.
    ...mapKinds(usualList),
    dcrs: own(tables.dcrs, heldDay),
    calls: list(tables.calls, {
      scope: MINE,
      held: and(onDays(heldDay), LIVE),
      // A day that an unlock brings back needs all its calls.
      changed: and(onDays(changed), sql`date < ${heldFrom} or ${changed}`),
    }),
    unlockRequests: own(
      tables.unlockRequests,
      sql`${heldBy.date} or state = 'requested'`,
    ),
    statements: own(tables.statements),
    targets: targets(heldBy.month, changed),
    // Deleted entries come too: entering one again continues its revisions.
    sales: own(tables.sales, heldBy.month),
    dayRevisions: list(tables.dayRevisions, {
      scope: MINE,
      held: sql`${heldBy.date} or ${onDays(heldDay)}`,
      changed: sql`${changed} or (date < ${heldFrom} and ${onDays(changed)})`,
    }),
    dispatches: own(tables.dispatches, heldBy.date, LIVE),
  };
}

function recalls({ changed, heldFrom, seen }) {
  const myOutlets = sql`select id from outlets where ${IN_MY_TERRITORIES}`;
  const none = sql`(calls is null and more_visits = 0)`;
  const of = ids =>
    sql`select id, coalesce(calls, '[]') as calls, more_visits as "moreVisits", more_orders as "moreOrders",
        ${none} as deleted
      from outlet_recalls(array(${ids}), ${heldFrom})`;
  return {
    full: sql`${of(myOutlets)} where not ${none}`,
    changes: of(
      sql`${myOutlets} and ${changed} union select outlets_called_since(${seen}, ${heldFrom})`,
    ),
  };
}

function sampleCounts({ changed, heldFrom, seen }) {
  const myOutlets = sql`select id from outlets where ${IN_MY_TERRITORIES}`;
  const of = ids =>
    sql`select id, years, years is null as deleted from samples_elsewhere(array(${ids}), ${heldFrom})`;
  const limitsChanged = sql`exists (select from settings where ${changed})
    or exists (select from products where sample_limit is not null and ${changed})`;
  return {
    full: sql`${of(myOutlets)} where years is not null`,
    changes: of(
      sql`${myOutlets} and (${changed} or ${limitsChanged}) union select outlets_called_since(${seen}, ${heldFrom})`,
    ),
  };
}

function openingBalances({ changed, heldFrom }) {
  const older = sql`${MINE} and date < ${heldFrom}`;
  const balances = sql`
    select id, coalesce(sum(qty), 0) as qty from products left join (
      select product_id as id, qty from dispatches where ${older} and ${LIVE}
      union all select product_id, -qty from sample_lines where ${older}
    ) moves using (id)`;
  return {
    full: sql`${balances} group by id`,
    changes: sql`${balances}
      where exists (select from dcrs where ${older} and ${changed})
        or exists (select from dispatches where ${older} and ${changed})
      group by id`,
  };
}

// The totals of the months before those held, as far back as the year before the oldest held month's.
function pastMonths({ changed, heldFrom }) {
  const monthBack = count =>
    sql`to_char(${heldFrom} - ${count} * interval '1 month', 'YYYY-MM')`;
  const older = sql`${MINE} and month between ${monthBack(sql`23`)} and ${monthBack(sql`1`)}`;
  const totals = sql`
    select id, coalesce(target, 0) as "targetValue", "primary", secondary
    from (select ${monthBack(sql`back`)} as id from generate_series(1, 23) back) months
      left join (select month::text as id, sum(value) as target from targets
        where ${older} and ${LIVE} group by 1) goals using (id)
      left join (select month::text as id, sum(value) filter (where kind = 'primary') as "primary",
          sum(value) filter (where kind = 'secondary') as secondary
        from counted_sales where ${older} group by 1) sold using (id)`;
  return {
    full: totals,
    changes: sql`${totals} where exists (select from targets where ${older} and ${changed})
      or exists (select from sales where ${older} and ${changed})`,
  };
}

// `snapshot` and `since` come from the cursor, and `firstDate` is the first that the phone holds.
export function pulledLists({ snapshot, since, firstDate }) {
  const seen = sql`${snapshot}::pg_snapshot`;
  const terms = {
    seen,
    heldFrom: sql`${firstDate}::date`,
    // Comparing transaction ids with a snapshot misses nothing that commits late, as times and sequences do.
    changed: sql`tx >= pg_snapshot_xmin(${seen}) and not pg_visible_in_snapshot(tx, ${seen})
      and updated_at >= ${since}::timestamptz`,
  };
  return {
    ...ownLists(terms),
    ...masterLists(terms),
    recalls: recalls(terms),
    sampleCounts: sampleCounts(terms),
    openingBalances: openingBalances(terms),
    pastMonths: pastMonths(terms),
  };
}
