import countBy from 'lodash/countBy.js';
import keyBy from 'lodash/keyBy.js';
import { datesOfMonth } from '../../../../domain/dates/dates.js';
import {
  emptyDates,
  isWork,
  WORK_TYPES,
} from '../../../../domain/plans/plans.js';
import { REQUEST_STATES } from '../../../Content/RequestState';
import Calendar from '../../../Control/Calendar/Calendar';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { usePlanDays } from '../usePlanDays';
import {
  areaNamesOf,
  describeShownDay,
  WORK_TYPE_NAMES,
  WORK_TYPE_OPTIONS,
} from '../workTypes';

const EMPTY = { description: 'not planned' };
const FLAGGED = { tone: 'danger', label: 'Empty', dot: 'danger' };
const ON_LEAVE = {
  tone: 'neutral',
  label: 'Leave',
  description: 'approved leave',
};

function marksOf(day, plan, areasById) {
  const { revision } = day;
  const { state } = revision ?? plan;
  const [area, ...more] =
    day.workType === 'field' ? areaNamesOf(day, areasById) : [];
  // Red is kept for the empty days that block a submission.
  const { tone } = REQUEST_STATES[state === 'rejected' ? 'draft' : state];
  const [label, ...rest] = (area ?? WORK_TYPE_NAMES[day.workType]).split(' ');
  return {
    tone: isWork(day.workType) ? tone : 'neutral',
    label,
    subLabel: more.length ? `+${more.length} more` : rest.join(' '),
    description: describeShownDay(day, areasById),
    ...(revision?.half && {
      label: '½ day',
      subLabel: WORK_TYPE_NAMES[revision.workType],
    }),
    ...(revision && { tone: state === 'approved' ? 'info' : tone }),
  };
}

function Counter({ label, count, tone }) {
  return (
    <Stack grow gap={0} align="center">
      <Text variant="title" tone={tone}>
        {count}
      </Text>
      <Text variant="caption">{label}</Text>
    </Stack>
  );
}

// `flagEmpty` highlights the days without a work type. The rest of the props are the Calendar's.
export default function PlanCalendar({ shown, flagEmpty, ...calendar }) {
  const { plan, areasById, leaves } = shown;
  const days = usePlanDays(shown);
  const byDate = keyBy(days, 'date');
  const counts = countBy(days, 'workType');
  const other = days.filter(day => !WORK_TYPES.includes(day.workType)).length;
  const empty = emptyDates(plan, leaves);
  const markFor = date => {
    const day = byDate[date];
    if (!day) return flagEmpty && empty.includes(date) ? FLAGGED : EMPTY;
    return day.onLeave ? ON_LEAVE : marksOf(day, plan, areasById);
  };
  return (
    <>
      <Row gap={0}>
        {WORK_TYPE_OPTIONS.map(({ value, label }) => (
          <Counter key={value} label={label} count={counts[value] ?? 0} />
        ))}
        {other > 0 && <Counter label="Other" count={other} />}
        {empty.length > 0 && (
          <Counter
            label="To plan"
            count={empty.length}
            tone={flagEmpty ? 'danger' : 'accent'}
          />
        )}
      </Row>
      <Calendar
        month={plan.month}
        days={Object.fromEntries(
          datesOfMonth(plan.month).map(date => [
            date,
            { subLabel: '', ...markFor(date) },
          ]),
        )}
        {...calendar}
      />
    </>
  );
}
