// A call as it is stored, built alike by the phone and the server.
import differenceBy from 'lodash/differenceBy.js';
import intersection from 'lodash/intersection.js';
import pickBy from 'lodash/pickBy.js';
import truncate from 'lodash/truncate.js';
import { areaIdsOf } from '../outlets/sittings.js';
import { isDeviation, plannedDay } from '../plans/plans.js';
import calls from '../records/calls.js';
import { LIMITS } from '../values/limits.js';
import { withoutEmptyAudits } from './audit.js';
import { outletAtCall, priceOrders } from './calls.js';
import { isSold } from './samples.js';

export const blanksIfNotMet = () =>
  pickBy(calls.formValues(), (_, name) => calls.fields[name].onlyIfMet);

// A doctor who sits in several areas is met, and paid for, in the one where the rep is working that day.
function placeOf(outletId, facts) {
  const { date, findPlace, calendar, areasById, pickedAreaIds } = facts;
  const { outlet, area: home } = findPlace(outletId);
  const planned = plannedDay(date, calendar);
  const working = planned?.routeAreaIds.length
    ? planned.routeAreaIds
    : pickedAreaIds;
  const area =
    intersection(areaIdsOf(outlet), working)
      .map(id => areasById[id])
      .find(each => each?.territoryId === home.territoryId) ?? home;
  const place = outletAtCall(outlet, area);
  place.deviation = isDeviation(planned, area.id);
  return place;
}

const auditLines = (record, before, { findDoctor }) =>
  withoutEmptyAudits(record.rcpa).map(line => {
    const known = before?.rcpa.find(other => other.doctorId === line.doctorId);
    const doctorName = known
      ? known.doctorName
      : findDoctor(line.doctorId)?.name;
    return { ...line, doctorName };
  });

// A phone may not know that a product is a gift or literature. Its call stands, and the line moves
// from the order to the notes, as far as they have room.
function withoutOrderedGifts(record, before, productsById) {
  const gifts = differenceBy(
    record.orders,
    before?.orders ?? [],
    'productId',
  ).filter(line => !isSold(productsById[line.productId]));
  if (!gifts.length) return record;
  const orders = record.orders.filter(line => !gifts.includes(line));
  const asked = gifts.map(
    ({ productId, qty }) => `${productsById[productId].name} × ${qty}`,
  );
  const note = `Left out of the order, as not for sale: ${asked.join(', ')}`;
  return {
    ...record,
    orders,
    stockistId: orders.length ? record.stockistId : null,
    notes: truncate([record.notes, note].filter(Boolean).join('\n'), {
      length: LIMITS.noteLength,
      omission: '',
    }),
  };
}

// `record` is a parsed call, and `before` its stored version if it has one. `facts` are:
//   date, calendar, productsById, areasById
//   pickedAreaIds        the areas that the rep picked for a day with no plan
//   findPlace(outletId)  the called {outlet, area}; throws if the rep may not call there
//   findDoctor(id)       a doctor in the audit. A phone may no longer hold them
//   refusal(message)     the error to throw
export function buildCall(record, before, facts) {
  const { date, productsById, refusal } = facts;
  const place =
    record.outletId === before?.outletId
      ? before
      : placeOf(record.outletId, facts);
  if (record.rcpa.length && place.outletType !== 'chemist')
    throw refusal('Only a call on a chemist can have an audit');
  const entered = withoutOrderedGifts(record, before, productsById);

  // Object.assign is much faster here than spreading into one literal.
  return Object.assign(
    {},
    place,
    entered,
    priceOrders(entered, productsById),
    { rcpa: auditLines(record, before, facts), date },
    record.outcome === 'notMet' ? blanksIfNotMet() : null,
  );
}
