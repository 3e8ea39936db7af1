import { addMonths, monthEnd, monthOf, monthStart } from '../dates/dates.js';

export const OUTLET_TYPES = ['doctor', 'chemist', 'stockist', 'superStockist'];
export const VISIT_CLASSES = ['A', 'B', 'C'];
export const OUTLET_TYPE_LABELS = {
  doctor: 'Doctor',
  chemist: 'Chemist',
  stockist: 'Stockist',
  superStockist: 'Super stockist',
};

export const DEFAULT_NORMS = {
  classA: 3,
  classB: 2,
  classC: 1,
  unclassed: 1,
  callsPerDay: 10,
};

export const isStockist = type =>
  type === 'stockist' || type === 'superStockist';

export const normsFor = (visitNorms, month) =>
  visitNorms.reduce(
    (found, norms) =>
      norms.fromMonth <= month && norms.fromMonth > (found.fromMonth ?? '')
        ? norms
        : found,
    DEFAULT_NORMS,
  );

export const requiredVisits = (norms, visitClass) =>
  visitClass ? norms[`class${visitClass}`] : norms.unclassed;

// The class that counts on a date, since a rep's own change only counts from the next month.
export const countedClass = (outlet, date) =>
  (outlet.classFrom && date < outlet.classFrom
    ? outlet.earlierClass
    : outlet.visitClass) ?? null;

// The outlet's own visits a month, dated as its class is. Null where the class decides.
export const countedVisits = (outlet, date) =>
  (outlet.visitsFrom && date < outlet.visitsFrom
    ? outlet.earlierVisitsPerMonth
    : outlet.visitsPerMonth) ?? null;

export const visitsRequired = (norms, outlet, date) =>
  outlet.retired
    ? 0
    : (countedVisits(outlet, date) ??
      requiredVisits(norms, countedClass(outlet, date)));

export const isListed = (outlet, from, to) =>
  outlet.listedFrom <= to && !(outlet.listedTo && outlet.listedTo < from);

// The dates that the database will give a rep's change, for the phone to show until it has synced.
export function datesOfRepChange(outlet, change, today) {
  const month = monthOf(today);
  const nextMonth = monthStart(addMonths(month, 1));
  return {
    ...('visitClass' in change && {
      earlierClass: countedClass(outlet, today),
      classFrom: nextMonth,
    }),
    ...('visitsPerMonth' in change && {
      earlierVisitsPerMonth: countedVisits(outlet, today),
      visitsFrom: nextMonth,
    }),
    ...('retired' in change && {
      listedTo: change.retired ? monthEnd(month) : null,
    }),
  };
}
