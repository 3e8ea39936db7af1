import { WORK_TYPES } from '../../../domain/plans/plans.js';
import { joined, revisionName, WORK_TYPES as DAY_NAMES } from '../Day/words';

export const WORK_TYPE_NAMES = { ...DAY_NAMES, field: 'Field' };

export const WORK_TYPE_OPTIONS = WORK_TYPES.map(value => ({
  value,
  label: WORK_TYPE_NAMES[value],
}));

export const areaNamesOf = (day, areasById) =>
  day.routeAreaIds.map(id => areasById[id]?.name ?? 'Former area');

export const describeDay = (day, areasById) =>
  [WORK_TYPE_NAMES[day.workType], areaNamesOf(day, areasById).join(', ')]
    .filter(Boolean)
    .join(': ');

// For a day as usePlanDays gives it.
export function describeShownDay(day, areasById) {
  if (day.onLeave) return 'Approved leave';
  const { revision } = day;
  return joined([
    describeDay(day, areasById),
    revision?.half && revisionName(revision),
    revision?.state === 'submitted' && 'awaits approval',
  ]);
}
