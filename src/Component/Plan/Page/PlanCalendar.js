import countBy from 'lodash/countBy.js';
import keyBy from 'lodash/keyBy.js';
import { datesOfMonth } from '../../../../domain/dates.js';
import { takesAreas } from '../../../../domain/planning.js';
import { emptyDates, leaveOn } from '../../../../domain/plans.js';
import { REQUEST_STATES } from '../../../Content/RequestState';
import Calendar from '../../../Control/Calendar';
import { Row, Stack } from '../../../Control/Layout';
import Text from '../../../Control/Text';
import {
  areaNamesOf,
  describeDay,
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

function marksOf(day, state, areasById) {
  const [area, ...more] =
    day.workType === 'field' ? areaNamesOf(day, areasById) : [];
  // Red is kept for the empty days that block a submission.
  const { tone } = REQUEST_STATES[state === 'rejected' ? 'draft' : state];
  const [label, ...rest] = (area ?? WORK_TYPE_NAMES[day.workType]).split(' ');
  return {
    tone: takesAreas(day.workType) ? tone : 'neutral',
    label,
    subLabel: more.length ? `+${more.length} more` : rest.join(' '),
    description: describeDay(day, areasById),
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
export default function PlanCalendar({
  plan,
  areasById,
  leaves,
  flagEmpty,
  ...calendar
}) {
  const byDate = keyBy(plan.days, 'date');
  const counts = countBy(plan.days, day =>
    leaveOn(leaves, day.date, 'approved') ? 'leave' : day.workType,
  );
  const empty = emptyDates(plan).length;
  const markFor = date => {
    if (!byDate[date]) return flagEmpty ? FLAGGED : EMPTY;
    return leaveOn(leaves, date, 'approved')
      ? ON_LEAVE
      : marksOf(byDate[date], plan.state, areasById);
  };
  return (
    <>
      <Row gap={0}>
        {WORK_TYPE_OPTIONS.map(({ value, label }) => (
          <Counter key={value} label={label} count={counts[value] ?? 0} />
        ))}
        {empty > 0 && (
          <Counter
            label="To plan"
            count={empty}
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
