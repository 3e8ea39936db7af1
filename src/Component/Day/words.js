// How the states of a day are named and coloured.
import { isNotWorked } from '../../../domain/days/days.js';
import { productLabel } from '../../../domain/values/labels.js';
import { SYNC_PILLS } from '../../Content/RequestState';
import { joined } from '../Territory/words.js';

export { joined };

export const STATUSES = {
  open: { label: 'Open', tone: 'brand' },
  closed: { label: 'Closed', tone: 'success' },
  late: { label: 'Late', description: 'Closed late', tone: 'warning' },
  unlocked: { label: 'Unlocked', tone: 'info' },
  missed: { label: 'Missed', tone: 'danger' },
  leave: { label: 'Leave', tone: 'neutral' },
  holiday: { label: 'Holiday', tone: 'neutral' },
  off: { label: 'Off', description: 'Weekly off' },
  none: {},
};

export const statusName = status =>
  STATUSES[status].description ?? STATUSES[status].label;

export const SYNC_STATES = {
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-check-outline' },
  ...SYNC_PILLS,
};

const WORK_TYPES = {
  field: 'Field work',
  meeting: 'Meeting',
  leave: 'Leave',
  holiday: 'Holiday',
};

export const planName = ({ plan }) => WORK_TYPES[plan?.workType] ?? 'No plan';

// What the day was reported as, where neither its plan nor its status says so.
export function reportedName(day) {
  if (isNotWorked(day)) return 'Not worked';
  const { closed, dcr, plan } = day;
  return closed && dcr.closedAs === 'meeting' && plan?.workType !== 'meeting'
    ? WORK_TYPES.meeting
    : null;
}

export const productsOf = (ids, productsById) =>
  ids.map(id => productLabel(productsById, id)).join(', ');

const namesOf = (ids, byId) =>
  ids
    .map(id => byId[id]?.name)
    .filter(Boolean)
    .join(', ');

export function planLine(day, areasById) {
  const { plan, holiday, areaIds } = day;
  const ids = plan?.workType === 'meeting' ? plan.routeAreaIds : areaIds;
  return joined([holiday?.name, planName(day), namesOf(ids, areasById)]);
}
