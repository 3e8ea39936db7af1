// Everything that the rules of days and calls look at, loaded in one statement.
import keyBy from 'lodash/keyBy.js';
import { monthOf } from '../../../domain/dates/dates.js';
import { jsonList } from '../../db/table.js';
import { calls, dcrs, expenses } from '../../db/tables.js';
import { prepared } from '../../db/transaction.js';
import { ALLOWANCES } from '../../expenses/pay.js';
import { AREAS, HOLDINGS, listingsOf, outletFinder } from '../references.js';
import { outletIdsOf, productIdsOf } from './calls.js';

// The dates are sorted. Without the range, the index scan would cover the rep's whole history.
const ON_THE_DATES = `rep_id = $1 and date = any ($2::date[])
  and date between ($2::date[])[1] and ($2::date[])[cardinality($2)]`;

// A call that names a stored id under another date is found by the second half of the union.
const LOAD = prepared(`select
  ${jsonList(`select ${dcrs.stored} from dcrs where ${ON_THE_DATES}`)} as dcrs,
  ${jsonList(`select ${calls.stored} from calls where ${ON_THE_DATES}
    union all select ${calls.stored} from calls where id = any ($3::uuid[]) and date <> all ($2)`)} as calls,
  ${jsonList(`select id, month, state, iso(decided_at) as "decidedAt", iso(edited_at) as "editedAt",
      jsonb_path_query_array(days, '$[*] ? (@.date == $dates[*])', jsonb_build_object('dates', $2)) as days
    from tour_plans where rep_id = $1 and month = any ($4::text[]) and not deleted`)} as plans,
  ${jsonList(`select from_date as "from", to_date as "to", state from leaves
    where rep_id = $1 and not deleted and to_date >= any ($2)`)} as leaves,
  ${jsonList('select month, state from statements where rep_id = $1')} as statements,
  ${jsonList(`select ${expenses.stored} from expenses where ${ON_THE_DATES} and kind <> 'other'`)} as lines,
  ${jsonList('select id, prices from products where id = any ($5::uuid[])')} as products,
  ${listingsOf('$6')} as listings,
  ${HOLDINGS} as holdings,
  ${AREAS} as areas,
  ${ALLOWANCES} as allowances,
  array(select id from assets where id = any ($7::uuid[])) as asset_ids`);

// The ids were checked, so they need none of the escaping that the driver would spend time on.
const uuidArray = ids => `{${ids}}`;

export async function loadDayFacts({ tx, user }, { dates, callIds, records }) {
  const distinct = read => {
    const ids = new Set();
    records.forEach(record => read(record).forEach(id => ids.add(id)));
    return uuidArray([...ids]);
  };
  const facts = await tx.row(LOAD, [
    user.id,
    dates.toSorted(),
    uuidArray(callIds),
    [...new Set(dates.map(monthOf))],
    distinct(productIdsOf),
    distinct(outletIdsOf),
    distinct(call => call.detailViews.map(view => view.assetId)),
  ]);
  return {
    ...facts,
    productsById: keyBy(facts.products, 'id'),
    areasById: keyBy(facts.areas, 'id'),
    findOutlet: outletFinder(facts),
  };
}
