import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import xor from 'lodash/xor.js';
import { templateId } from '../../domain/records/ids.js';
import { planCalls } from '../../domain/plans/monthPlan.js';
import { likelyDay, standardDay } from '../../domain/plans/planning.js';
import { emptyDates, isWork } from '../../domain/plans/plans.js';
import { selectDayOf } from '../Redux/daySelectors.js';
import {
  selectDaysToCome,
  selectTerritoryIn,
} from '../Redux/monthPlanSelectors.js';
import {
  selectPlanVersions,
  selectStandardWeek,
} from '../Redux/planSelectors.js';
import { selectCalendar, selectUser } from '../Redux/selectors.js';
import { readClock } from './ClockController.js';
import { saveRecord, saveRecords, withdrawRecord } from './RecordController.js';

const currentPlan = (state, month) =>
  selectPlanVersions(state, month).current ?? { month, days: [] };

// An approved plan never changes: writing over it starts a revision, under a new id.
const writePlan =
  (month, changeFor) =>
  async (dispatch, getState, { device }) => {
    const plan = currentPlan(getState(), month);
    const isNew = !plan.id || plan.state === 'approved';
    await dispatch(
      saveRecord('tourPlans', {
        id: isNew ? device.newId() : plan.id,
        month,
        days: plan.days,
        state: 'draft',
        editedAt: dispatch(readClock()).now,
        decidedAt: null,
        ...changeFor(plan, selectCalendar(getState())),
      }),
    );
  };

const putDays = (month, days) =>
  writePlan(month, plan => ({
    days: sortBy(unionBy(days, plan.days, 'date'), 'date'),
  }));

export const planDay = (month, { date, workType, routeAreaIds, outletIds }) =>
  putDays(month, [
    {
      date,
      workType,
      routeAreaIds: isWork(workType) ? routeAreaIds : [],
      ...(outletIds && { outletIds: workType === 'field' ? outletIds : [] }),
    },
  ]);

// Fills the empty days only, and resolves to how many it filled.
export const copyStandardPlan = month => async (dispatch, getState) => {
  const week = selectStandardWeek(getState());
  const days = emptyDates(currentPlan(getState(), month))
    .map(date => standardDay(date, week))
    .filter(Boolean);
  if (days.length) await dispatch(putDays(month, days));
  return days.length;
};

// Fills the empty days, and names the calls of the field days to come. What the rep has planned stays,
// unless `afresh` lets the planner choose those days' areas and calls anew.
export const planMonth =
  (month, { afresh } = {}) =>
  async (dispatch, getState) => {
    const state = getState();
    const plan = currentPlan(state, month);
    const week = selectStandardWeek(state);
    const filled = emptyDates(plan).map(date =>
      likelyDay(selectDayOf(state)(date), week),
    );
    const days = selectDaysToCome(state)([...plan.days, ...filled]);
    const named = planCalls(
      afresh
        ? days.map(day => ({ ...day, routeAreaIds: [], outletIds: [] }))
        : days,
      selectTerritoryIn(state, month),
    );
    await dispatch(putDays(month, [...named, ...filled]));
  };

// Takes back a submitted plan, or starts the revision of an approved one. Changes that arrived
// too late for the approval become that revision.
export const reopenPlan = month => async (dispatch, getState) => {
  const { id, state } = currentPlan(getState(), month);
  const unsent = getState().records.outbox.tourPlans?.[id];
  const tooLate = state === 'approved' && unsent?.status === 'conflict';
  await dispatch(
    writePlan(month, plan => ({ days: (tooLate ? unsent.data : plan).days })),
  );
  if (tooLate) await dispatch(withdrawRecord('tourPlans', id));
};

export const submitPlan = month =>
  writePlan(month, (plan, { leaves }) => {
    if (emptyDates(plan, leaves).length)
      throw new Error('Every day needs a work type');
    return { state: 'submitted', comment: null };
  });

export const discardPlan = id => saveRecord('tourPlans', { id, deleted: true });

// `week` holds the area ids of each weekday, Monday first.
export const saveStandardPlan = week => async (dispatch, getState) => {
  const { templates } = selectStandardWeek(getState());
  const repId = selectUser(getState()).id;
  const changes = week.flatMap((routeAreaIds, index) => {
    const weekday = index + 1;
    const before = templates.find(template => template.weekday === weekday);
    const changed =
      xor(before?.routeAreaIds, routeAreaIds).length ||
      before?.syncState === 'error';
    const id = templateId(repId, weekday);
    return changed ? [['dayTemplates', { id, weekday, routeAreaIds }]] : [];
  });
  if (changes.length) await dispatch(saveRecords(changes));
};
