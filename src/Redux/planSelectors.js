import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import { planVersions } from '../../domain/plans/planning.js';
import {
  selectById,
  selectCalendar,
  selectDirectory,
  selectList,
} from './selectors.js';

// A submission that the server refused is a draft again, for the rep to fix.
const asItStands = plan =>
  plan.syncState === 'error' ? { ...plan, state: 'draft' } : plan;

// `selectPlanVersions(state, month, older)`. `older` is the server's answer for a month that the phone no longer holds.
export const selectPlanVersions = createSelector(
  [
    selectList('tourPlans'),
    (state, month) => month,
    (state, month, older) => older,
  ],
  (plans, month, older) =>
    planVersions(older?.tourPlans ?? plans.map(asItStands), month),
);

export const selectAreaOptions = createSelector(
  [selectList('routeAreas')],
  areas =>
    sortBy(areas, 'territoryId', 'sequence').map(area => ({
      value: area.id,
      label: area.name,
      tag: area.category,
    })),
);

// The company's holidays and weekly off days, for any role.
export const selectCompanyCalendar = createSelector(
  [selectCalendar, selectDirectory],
  ({ holidays, weeklyOff }, directory) => ({
    holidays: directory?.holidays ?? holidays,
    weeklyOff,
  }),
);

// The facts that standardDay takes. Areas that are no longer the rep's are left out of the templates.
export const selectStandardWeek = createSelector(
  [selectList('dayTemplates'), selectById('routeAreas'), selectCalendar],
  (templates, areasById, calendar) => ({
    ...calendar,
    areasById,
    templates: templates.map(template => ({
      ...template,
      routeAreaIds: template.routeAreaIds.filter(id => areasById[id]),
    })),
  }),
);
