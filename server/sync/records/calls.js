// The rules of one call. days.js runs them, since calls and their day are judged together.
import { withoutEmptyAudits } from '../../../domain/calls/audit.js';
import { outletAtCall, priceOrders } from '../../../domain/calls/calls.js';
import { callLock } from '../../../domain/days/days.js';
import { isStockist } from '../../../domain/outlets/outlets.js';
import { isDeviation, plannedDay } from '../../../domain/plans/plans.js';
import { invalid } from '../../errors.js';
import { datedAhead } from '../devices.js';

export const outletIdsOf = call =>
  [
    call.outletId,
    call.stockistId,
    ...call.rcpa.map(line => line.doctorId),
  ].filter(Boolean);

export const productIdsOf = call => [
  ...call.productsDetailed,
  ...call.samples.map(line => line.productId),
  ...call.orders.map(line => line.productId),
  ...call.rcpa.map(line => line.ownProductId),
];

// The window is judged when the change was made, so days without signal lose nothing.
export function requireUnlocked(date, recordedAt, { batch, dayOn }) {
  const enteredOn = batch.dateOf(recordedAt);
  if (date > enteredOn) throw invalid(datedAhead('call'));
  const lock = callLock(date, dayOn(date), enteredOn);
  if (lock) throw invalid(lock);
}

function auditLines(record, before, when, { findOutlet }) {
  return withoutEmptyAudits(record.rcpa).map(line => {
    const known = before?.rcpa.find(other => other.doctorId === line.doctorId);
    if (known) return { ...line, doctorName: known.doctorName };
    const doctor = findOutlet(line.doctorId, when, 'A doctor in the audit');
    if (doctor.type !== 'doctor')
      throw invalid(`${doctor.name} is in the audit but is not a doctor`);
    return { ...line, doctorName: doctor.name };
  });
}

export function buildCall(record, before, facts) {
  const { batch, dayOn, findOutlet, areasById, productsById, assetIds } = facts;
  const date = batch.dateOf(record.time);
  if (record.dcrId !== dayOn(date).id)
    throw invalid(
      `The call’s time falls on ${date}, which is not its report’s date, or dcrId is not that day’s id`,
    );
  if (before && before.date !== date)
    throw invalid('A call cannot move to another day');
  const { recordedAt } = record;
  requireUnlocked(date, recordedAt, facts);

  if (!productIdsOf(record).every(id => productsById[id]))
    throw invalid('A product on this call does not exist');
  if (!record.detailViews.every(view => assetIds.includes(view.assetId))) {
    throw invalid('A detailing asset on this call does not exist');
  }

  const when = { recordedAt, time: record.time };
  let place = before;
  if (record.outletId !== before?.outletId) {
    const outlet = findOutlet(record.outletId, { ...when, date });
    place = outletAtCall(outlet, areasById[outlet.routeAreaId]);
    place.deviation = isDeviation(plannedDay(date, facts), outlet.routeAreaId);
  }
  if (record.rcpa.length && place.outletType !== 'chemist')
    throw invalid('Only a call on a chemist can have an audit');
  if (record.stockistId && record.stockistId !== before?.stockistId) {
    const supplier = findOutlet(
      record.stockistId,
      when,
      'The supplying stockist',
    );
    if (!isStockist(supplier.type))
      throw invalid(`${supplier.name} is not a stockist`);
  }

  // Spreading these into one literal took a tenth of a push.
  return Object.assign({}, place, record, priceOrders(record, productsById), {
    rcpa: auditLines(record, before, when, facts),
    date,
  });
}
