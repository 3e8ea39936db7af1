// How a report's values are named, coloured and written.
import upperFirst from 'lodash/upperFirst.js';
import { monthEnd, monthOf, monthStart } from '../../../domain/dates/dates.js';
import { OTHER_WORK, REVISION_TYPES } from '../../../domain/plans/plans.js';
import { progressTone } from '../../Themes/theme';
import { revisionName, STATUSES, statusName, WORK_TYPES } from '../Day/words';
import { paceTone } from '../Targets/pace';

export const REPORT_ICONS = {
  'rep-scorecard': 'podium',
  'daily-activity': 'clipboard-text-clock-outline',
  'reporting-status': 'calendar-check-outline',
  'days-worked': 'calendar-edit',
  'plan-adherence': 'map-marker-path',
  exceptions: 'eye-outline',
  'speciality-coverage': 'stethoscope',
  'visit-frequency': 'repeat-variant',
  'product-detailing': 'presentation-play',
  'prescription-audit': 'prescription',
  'target-achievement': 'bullseye-arrow',
  'secondary-sales': 'warehouse',
  'order-booking': 'cart-outline',
  'sample-dispatch': 'package-variant-closed',
  expenses: 'wallet-outline',
  'phone-sync': 'cellphone-check',
  'call-register': 'format-list-bulleted',
  'sample-register': 'pill',
  'visit-register': 'calendar-month-outline',
};

export const STATES = {
  ...Object.fromEntries(
    Object.entries(STATUSES).map(([status, { tone }]) => [
      status,
      { label: statusName(status), tone },
    ]),
  ),
  unseen: { label: 'Not visited', tone: 'danger' },
  short: { label: 'Short of norm', tone: 'warning' },
  complete: { label: 'At norm', tone: 'success' },
  field: { label: 'Field work', tone: 'brand' },
  ...Object.fromEntries([
    ...OTHER_WORK.map(kind => [kind, { label: WORK_TYPES[kind] }]),
    ...REVISION_TYPES.map(workType => [
      `half${upperFirst(workType)}`,
      { label: revisionName({ workType, half: true }) },
    ]),
  ]),
  noPlan: { label: 'No plan', tone: 'warning' },
  draft: { label: 'Not submitted' },
  submitted: { label: 'Submitted', tone: 'warning' },
  approved: { label: 'Approved', tone: 'success' },
  awaitsConfirmation: { label: 'Confirm after restore', tone: 'warning' },
  approvedBeforeRestore: { label: 'Approved before restore', tone: 'info' },
  rejected: { label: 'Rejected', tone: 'danger' },
  recent: { label: 'In touch', tone: 'success' },
  silent: { label: 'Silent', tone: 'danger' },
  never: { label: 'Never synced', tone: 'warning' },
};

const FORMATS = {
  number: 'number',
  money: 'exactMoney',
  percent: 'percent',
  average: 'average',
  month: 'month',
  date: 'date',
  instant: 'instant',
};

export const isFigure = ({ type }) =>
  ['number', 'money', 'percent', 'average'].includes(type);

export const cellFormat = ({ type }, format) => format[FORMATS[type]];

// Tiles and charts show money in whole units.
export const briefFormat = (column, format) =>
  column.type === 'money' ? format.wholeMoney : cellFormat(column, format);

export function goalTone(percent, paced, gonePct) {
  if (paced) return paceTone(percent, gonePct);
  return percent === null ? undefined : progressTone(percent);
}

// The words that stand in for a figure that was never given, such as "No target set".
export const blankText = ({ blank }, row) =>
  blank && !row[blank.unless] ? blank.text : null;

export function periodName({ from, to }, format) {
  if (from === to) return format.date(from);
  const month = monthOf(from);
  if (from === monthStart(month) && to === monthEnd(month))
    return format.month(month);
  if (month === monthOf(to))
    return `${Number(from.slice(8))}–${format.date(to)}`;
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${(sameYear ? format.shortDate : format.date)(from)} – ${format.date(to)}`;
}
