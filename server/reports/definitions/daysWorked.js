import upperFirst from 'lodash/upperFirst.js';
import { REVISION_TYPES } from '../../../domain/plans/plans.js';
import { empty, fence, identifier, join, literal, sql } from '../../db/sql.js';
import { count, ratio } from '../measures.js';
import { repDays } from './reportingStatus.js';

const KINDS = ['field', ...REVISION_TYPES];
const columnOf = kind => `${kind}_days`;

// Each half of a day is counted by itself.
const halves = scope => sql`
  select rep_id, date, main as first_half, decision,
    coalesce(case when half or calls > 0 then revised_as end, main) as second_half
  from ${fence(repDays(scope))} days, lateral (
    select case when calls > 0 then 'field' when status = 'leave' then 'leave' else paid_as end as main) kinds
  where status <> 'none'`;

const daysOf = kind => sql`
  0.5 * cardinality(array_positions(array[first_half, second_half], ${literal(kind)})) as ${identifier(columnOf(kind))}`;

export default {
  name: 'days-worked',
  title: 'Days worked',
  section: 'Field work',
  summary:
    'Days in the field, in meetings, training, camps and transit, and on leave',
  definition:
    'A day with calls is field work, and any other counts as what it was closed as. A day that was partly something else counts half for each. A changed day counts until it is rejected, and is listed under To approve until it is decided.',
  whenEmpty: 'Days appear here once reps have synced them.',
  groupings: ['rep', 'repDay', 'day', 'team'],
  drill: ['repDay'],
  facts: scope => sql`
    select rep_id, date, ${join(KINDS.map(daysOf))}, (decision = 'submitted')::int as to_approve
    from (${halves(scope)}) days
    ${scope.by === 'repDay' ? sql`where coalesce(first_half, decision) is not null` : empty}`,
  measures: [
    count('fieldDays', 'Field days'),
    ...REVISION_TYPES.map(kind => count(`${kind}Days`, upperFirst(kind))),
    ratio('fieldPct', 'In the field', 'field_days', KINDS.map(columnOf)),
    count('toApprove', 'To approve'),
  ],
  rankedBy: 'fieldDays',
  headline: ['fieldDays', 'fieldPct', 'leaveDays', 'toApprove'],
  chart: () => ({ value: 'fieldDays' }),
  mix: {
    title: 'Days by kind',
    parts: KINDS.map(kind => ({ key: `${kind}Days` })),
  },
};
