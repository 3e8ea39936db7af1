// The rules of one call. dcrs.js runs them, since calls and their day are judged together.
import { buildCall } from '../../../domain/calls/buildCall.js';
import { enteredAt } from '../../../domain/calls/enteredAt.js';
import { callLock } from '../../../domain/days/days.js';
import { isStockist } from '../../../domain/outlets/outlets.js';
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

// The editing window is checked as of when the change was made, so offline work is not refused for arriving late.
export function requireUnlocked(date, recordedAt, { batch, dayOn }) {
  const enteredOn = batch.dateOf(recordedAt);
  if (date > enteredOn) throw invalid(datedAhead('call'));
  const lock = callLock(date, dayOn(date), enteredOn);
  if (lock) throw invalid(lock);
}

export function callRow(record, before, facts) {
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
  const call = buildCall(record, before, {
    date,
    calendar: facts,
    areasById,
    pickedAreaIds: dayOn(date).areaIds,
    productsById,
    refusal: invalid,
    findDoctor(id) {
      const doctor = findOutlet(id, when, 'A doctor in the audit');
      if (doctor.type !== 'doctor')
        throw invalid(`${doctor.name} is in the audit but is not a doctor`);
      return doctor;
    },
    findPlace(id) {
      const outlet = findOutlet(id, { ...when, date });
      return { outlet, area: areasById[outlet.routeAreaId] };
    },
  });
  if (call.stockistId && call.stockistId !== before?.stockistId) {
    const supplier = findOutlet(
      call.stockistId,
      { ...when, orShared: true },
      'The supplying stockist',
    );
    if (!isStockist(supplier.type))
      throw invalid(`${supplier.name} is not a stockist`);
  }
  if (before) call.firstRecordedAt = enteredAt(before);
  return call;
}
