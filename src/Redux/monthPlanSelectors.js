import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy.js';
import { monthOf } from '../../domain/dates/dates.js';
import { normsFor } from '../../domain/outlets/outlets.js';
import {
  coverageOf,
  daysToCome,
  plannedFrom,
} from '../../domain/plans/monthPlan.js';
import { selectDayOf } from './daySelectors.js';
import { selectPlanVersions } from './planSelectors.js';
import { selectCalendar, selectList, selectToday } from './selectors.js';
import { selectProgressOf } from './visitSelectors.js';

// `selectTerritoryIn(state, month)` is what domain/plans/monthPlan.js plans from.
export const selectTerritoryIn = createSelector(
  [
    selectList('outlets'),
    selectList('routeAreas'),
    selectList('visitNorms'),
    selectProgressOf,
    (state, month) => plannedFrom(month, selectToday(state)),
  ],
  (outlets, areas, visitNorms, progressOf, from) => ({
    outlets,
    areas: sortBy(areas, 'territoryId', 'sequence'),
    norms: normsFor(visitNorms, monthOf(from)),
    from,
    progressOf: outlet => progressOf(outlet, { date: from }),
  }),
);

// `days` → those of them on which calls can still be planned.
export const selectDaysToCome = createSelector(
  [selectDayOf, selectToday, selectCalendar],
  (dayOf, today, { leaves }) => {
    const { calls, revision } = dayOf(today);
    const begun = calls.length > 0 || (revision && !revision.half);
    return days => daysToCome(days, { today, leaves, begun });
  },
);

// `selectCoverage(state, month)` is null for a month that has no plan or is over.
export const selectCoverage = createSelector(
  [
    (state, month) => selectPlanVersions(state, month).current,
    selectTerritoryIn,
    selectDaysToCome,
  ],
  (plan, territory, toCome) =>
    plan?.month === monthOf(territory.from)
      ? coverageOf(toCome(plan.days), territory)
      : null,
);
