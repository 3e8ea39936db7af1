import * as z from 'zod';
import { monthOf } from '../dates/dates.js';
import { WORK_TYPES } from '../plans/plans.js';
import * as field from '../values/fields.js';
import {
  areaIds,
  column,
  DECISION,
  describeRecord,
  idList,
  STAGES,
  submittedAgain,
} from './describe.js';

const planDay = () =>
  z.object({
    date: field.date(),
    workType: field.oneOf('Work type', WORK_TYPES),
    routeAreaIds: field.orElse(areaIds(), []),
    outletIds: idList('Planned calls', 500).nullish(),
  });
const whenValid = error => ({ error, when: ({ issues }) => !issues.length });

export default describeRecord({
  entity: 'tourPlans',
  stage: STAGES.plans,
  deletable: true,

  fields: () => ({
    month: column('text', field.month()),
    state: column('text', field.oneOf('State', ['draft', 'submitted'])),
    days: column('jsonb', field.list('Days', planDay(), 31), {
      lineKey: ['date'],
    }),
  }),
  serverColumns: { editedAt: 'timestamptz', ...DECISION },

  refine: schema =>
    schema
      .refine(
        plan => plan.days.every(day => monthOf(day.date) === plan.month),
        whenValid('A day lies outside the plan’s month'),
      )
      .refine(
        plan =>
          new Set(plan.days.map(day => day.date)).size === plan.days.length,
        whenValid('A day is planned twice'),
      ),

  // The server deletes a plan that a later one replaces, and keeps its revision.
  resend: (row, { restored, differs }) =>
    (row.deleted ? restored?.rev < row.rev : differs) && submittedAgain(row),
});
