import { WORK_TYPES } from '../../../domain/plans/plans.js';

export const WORK_TYPE_NAMES = {
  field: 'Field',
  meeting: 'Meeting',
  leave: 'Leave',
  holiday: 'Holiday',
};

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
