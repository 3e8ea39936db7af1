// What a phone holds, as one query per list: for a full pull, and for the changes since a cursor.
// Policies limit each to the rep; the conditions here narrow it to what the phone needs.
import { mapKinds } from '../../domain/records/index.js';
import * as tables from '../db/tables.js';

const SEEN = '$1::pg_snapshot';
const SINCE = '$2::timestamptz';
const HELD_FROM = '$3::date';
const HELD_MONTH = `to_char(${HELD_FROM}, 'YYYY-MM')`;

// Comparing transaction ids with a snapshot misses nothing that commits late, as times and sequences do.
const CHANGED = `tx >= pg_snapshot_xmin(${SEEN}) and not pg_visible_in_snapshot(tx, ${SEEN}) and updated_at >= ${SINCE}`;
const MINE = 'rep_id = (select my_id())';
const inMyTerritories = column =>
  `${column} = any ((select my_territories())::uuid[])`;
const LIVE = 'not deleted';

function list(
  table,
  { scope = 'true', held = 'true', changed = CHANGED } = {},
) {
  const query = `select ${table.shown} from ${table.name} where ${scope}`;
  return { full: `${query} and ${held}`, changes: `${query} and ${changed}` };
}

const own = (table, held, changed) =>
  list(table, { scope: MINE, held, changed });
// The first day bounds the index scan, which the list of days alone would not.
// `+ 0` keeps the planner from finding it by walking the days in date order.
function onDays(condition) {
  const days = `from dcrs where ${MINE} and ${condition}`;
  return `date = any (array(select date ${days})) and date >= (select min(date + 0) ${days})`;
}

// An older day comes too while there is still work to do on it.
const HELD_DAY = `(date >= ${HELD_FROM} or state = 'unlocked' or (state = 'open' and call_count > 0))`;
const OLDER = `${MINE} and date < ${HELD_FROM}`;

const recalls = ids =>
  `select id, calls, calls is null as deleted from outlet_recalls(array(${ids}), ${HELD_FROM})`;

const OPENING_BALANCES = `
  select id, coalesce(sum(qty), 0) as qty from products left join (
    select product_id as id, qty from dispatches where ${OLDER} and ${LIVE}
    union all select product_id, -qty from sample_lines where ${OLDER}
  ) moves using (id)`;

// The first of these fields that a kind has limits its rows to the months that a phone holds.
const HELD_BY = {
  month: `month >= ${HELD_MONTH}`,
  to: `to_date >= ${HELD_FROM}`,
  date: `date >= ${HELD_FROM}`,
};

function usualList({ entity, fields, deletable }) {
  const period = Object.keys(HELD_BY).find(name => name in fields);
  const conditions = [HELD_BY[period] ?? 'true', ...(deletable ? [LIVE] : [])];
  return own(tables.RECORD_TABLES[entity], conditions.join(' and '));
}

export const PULLED_LISTS = {
  // Every pushed kind, unless it has a list of its own below.
  ...mapKinds(usualList),
  settings: list(tables.settings),
  holidays: list(tables.holidays, { held: LIVE }),
  allowances: list(tables.allowances, { held: LIVE }),
  visitNorms: list(tables.visitNorms, { held: LIVE }),
  territories: list(tables.territories, { scope: inMyTerritories('id') }),
  routeAreas: list(tables.routeAreas, {
    scope: inMyTerritories('territory_id'),
    held: LIVE,
  }),
  // Calls made before a transfer still name these.
  pastAreas: list(tables.routeAreas, {
    scope: `not ${inMyTerritories('territory_id')}`,
    held: LIVE,
  }),
  outlets: list(tables.outlets),
  products: list(tables.products),
  assets: list(tables.assets, { held: LIVE }),
  dcrs: own(tables.dcrs, HELD_DAY),
  // A day that an unlock brings back needs all its calls.
  calls: own(
    tables.calls,
    `${onDays(HELD_DAY)} and ${LIVE}`,
    `${onDays(CHANGED)} and (date < ${HELD_FROM} or ${CHANGED})`,
  ),
  unlockRequests: own(
    tables.unlockRequests,
    `(date >= ${HELD_FROM} or state = 'requested')`,
  ),
  statements: own(tables.statements),
  targets: own(tables.targets, `month >= ${HELD_MONTH} and ${LIVE}`),
  // Deleted entries come too: entering one again continues its revisions.
  sales: own(tables.sales, `month >= ${HELD_MONTH}`),
  dispatches: own(tables.dispatches, `date >= ${HELD_FROM} and ${LIVE}`),
  recalls: {
    full: `${recalls('select id from outlets')} where calls is not null`,
    changes: recalls(
      `select id from outlets where ${CHANGED} union select outlets_called_since(${SEEN}, ${HELD_FROM})`,
    ),
  },
  openingBalances: {
    full: `${OPENING_BALANCES} group by id`,
    changes: `${OPENING_BALANCES}
      where exists (select from dcrs where ${OLDER} and ${CHANGED})
        or exists (select from dispatches where ${OLDER} and ${CHANGED})
      group by id`,
  },
};
