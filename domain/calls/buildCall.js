// A call as it is stored, built alike by the phone and the server.
import differenceBy from 'lodash/differenceBy.js';
import intersection from 'lodash/intersection.js';
import pickBy from 'lodash/pickBy.js';
import { areaIdsOf } from '../outlets/sittings.js';
import { isDeviation, plannedDay } from '../plans/plans.js';
import calls from '../records/calls.js';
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
  const added = differenceBy(record.orders, before?.orders ?? [], 'productId');
  if (!added.every(line => isSold(productsById[line.productId])))
    throw refusal('Gifts and literature cannot be ordered');

  // Object.assign is much faster here than spreading into one literal.
  return Object.assign(
    {},
    place,
    record,
    priceOrders(record, productsById),
    { rcpa: auditLines(record, before, facts), date },
    record.outcome === 'notMet' ? blanksIfNotMet() : null,
  );
}
