// What an outlet's calls and sales add up to.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import { auditShare, countedAudits } from '../calls/audit.js';
import { callLabeller } from '../values/labels.js';
import { totalOf } from '../sales/sales.js';

// Per product: the quantity given over `visits`, newest first, and when it was last given.
export function samplesGiven(visits) {
  const lines = visits.flatMap(({ samples, date }) =>
    samples.map(line => ({ ...line, date })),
  );
  return orderBy(
    Object.values(groupBy(lines, 'productId')).map(given => ({
      productId: given[0].productId,
      qty: sumBy(given, 'qty'),
      lastGiven: given[0].date,
    })),
    'qty',
    'desc',
  );
}

// A doctor's share in the audits among `calls`: in all, by product and by chemist. Null with no audit.
export function auditSummary(doctorIds, calls, areasById) {
  const audits = orderBy(
    countedAudits(calls).filter(audit => doctorIds.includes(audit.doctorId)),
    'time',
    'desc',
  );
  if (!audits.length) return null;
  const counted = new Set(audits.map(audit => audit.callId));
  const taken = calls.filter(call => counted.has(call.id));
  const labelOf = callLabeller(taken, areasById);
  const callsById = keyBy(taken, 'id');
  const by = key =>
    Object.values(groupBy(audits, key)).map(group => {
      const call = callsById[group[0].callId];
      return {
        id: group[0][key],
        chemistName: labelOf(call),
        // Another team's or rep's call cannot be opened.
        callId: call.recalled ? undefined : call.id,
        date: call.date,
        ...auditShare(group),
      };
    });
  return {
    ...auditShare(audits),
    products: by('ownProductId'),
    chemists: by('outletId'),
  };
}

// What a trade outlet bought and sold, as a row per month and direction, newest first. `sales` are counted ones.
export function salesSummary(outletIds, sales) {
  const own = sales
    .filter(
      sale =>
        outletIds.includes(sale.fromOutletId) ||
        outletIds.includes(sale.toOutletId),
    )
    .map(sale => ({ ...sale, sold: outletIds.includes(sale.fromOutletId) }));
  return orderBy(
    Object.values(groupBy(own, sale => `${sale.month} ${sale.sold}`)).map(
      lines => ({
        month: lines[0].month,
        sold: lines[0].sold,
        ...totalOf(lines),
        products: orderBy(
          Object.entries(groupBy(lines, 'productId')).map(
            ([productId, ofProduct]) => ({
              productId,
              ...totalOf(ofProduct),
            }),
          ),
          'value',
          'desc',
        ),
      }),
    ),
    ['month', 'sold'],
    ['desc', 'desc'],
  );
}
