// How the states of a day are named and coloured.
import { isNotWorked } from '../../../domain/days/days.js';
import { OTHER_WORK } from '../../../domain/plans/plans.js';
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

export const WORK_TYPES = {
  field: 'Field work',
  meeting: 'Meeting',
  training: 'Training',
  camp: 'Camp',
  transit: 'Transit',
  leave: 'Leave',
  holiday: 'Holiday',
};

export const revisionName = ({ workType, half }) =>
  half ? `Half-day ${workType}` : WORK_TYPES[workType];

export const planName = ({ plan }) => WORK_TYPES[plan?.workType] ?? 'No plan';

// What the day was reported as, where neither its plan nor its status says so.
export function reportedName(day) {
  if (isNotWorked(day)) return 'Not worked';
  const { closed, dcr, plan, revision, calls, status } = day;
  if (revision) {
    const half = revision.half || calls.length > 0;
    const said = [plan?.workType, status].includes(revision.workType);
    return half || !said ? revisionName({ ...revision, half }) : null;
  }
  return closed && dcr.closedAs === 'meeting' && plan?.workType !== 'meeting'
    ? WORK_TYPES.meeting
    : null;
}

export const productsOf = (ids, productsById) =>
  ids.map(id => productLabel(productsById, id)).join(', ');

export const namesOf = (ids, byId) =>
  ids
    .map(id => byId[id]?.name)
    .filter(Boolean)
    .join(', ');

export function planLine(day, areasById) {
  const { plan, holiday, areaIds } = day;
  const ids = OTHER_WORK.includes(plan?.workType) ? plan.routeAreaIds : areaIds;
  return joined([holiday?.name, planName(day), namesOf(ids, areasById)]);
}
