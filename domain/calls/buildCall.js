// A call as it is stored, built alike by the phone and the server.
import pickBy from 'lodash/pickBy.js';
import { isStockist } from '../outlets/outlets.js';
import { isDeviation, plannedDay } from '../plans/plans.js';
import calls from '../records/calls.js';
import { withoutEmptyAudits } from './audit.js';
import { outletAtCall, priceOrders } from './calls.js';

export const blanksIfNotMet = () =>
  pickBy(calls.formValues(), (_, name) => calls.fields[name].onlyIfMet);

function placeOf(outletId, { date, findPlace, calendar }) {
  const { outlet, area } = findPlace(outletId);
  const place = outletAtCall(outlet, area);
  place.deviation = isDeviation(plannedDay(date, calendar), outlet.routeAreaId);
  return place;
}

const auditLines = (record, before, { findOutlet, refusal }) =>
  withoutEmptyAudits(record.rcpa).map(line => {
    const known = before?.rcpa.find(other => other.doctorId === line.doctorId);
    if (known) return { ...line, doctorName: known.doctorName };
    const doctor = findOutlet(line.doctorId, 'A doctor in the audit');
    if (doctor && doctor.type !== 'doctor')
      throw refusal(`${doctor.name} is in the audit but is not a doctor`);
    return { ...line, doctorName: doctor?.name };
  });

// `record` is a parsed call, and `before` its stored version if it has one. `facts` are:
//   date, calendar, productsById
//   findPlace(outletId)      the called {outlet, area}; throws if the rep may not call there
//   findOutlet(id, label)    another outlet that the call names. A phone may not hold it, and leaves it to the server
//   refusal(message)         the error to throw
export function buildCall(record, before, facts) {
  const { date, findOutlet, productsById, refusal } = facts;
  const place =
    record.outletId === before?.outletId
      ? before
      : placeOf(record.outletId, facts);
  if (record.rcpa.length && place.outletType !== 'chemist')
    throw refusal('Only a call on a chemist can have an audit');
  if (record.stockistId && record.stockistId !== before?.stockistId) {
    const supplier = findOutlet(record.stockistId, 'The supplying stockist');
    if (supplier && !isStockist(supplier.type))
      throw refusal(`${supplier.name} is not a stockist`);
  }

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
