import sortBy from 'lodash/sortBy.js';
import { isSameDay } from '../../../../domain/plans/planning.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { usePlanDays } from '../usePlanDays';
import { describeDay } from '../workTypes';

// The days of a revision that differ from the approved plan.
export function PlanChanges({ plan, approved, areasById }) {
  const format = useFormat();
  const rows = sortBy(plan.days, 'date').flatMap(day => {
    const before = approved.days.find(other => other.date === day.date);
    if (isSameDay(day, before)) return [];
    return {
      label: format.day(day.date),
      value: (
        <Stack gap={2}>
          <Text bold align="right">
            {describeDay(day, areasById)}
          </Text>
          <Text variant="detail" align="right">
            {`was ${before ? describeDay(before, areasById) : 'not planned'}`}
          </Text>
        </Stack>
      ),
    };
  });
  return (
    <Card
      title="Changes to the approved plan"
      subtitle={rows.length ? undefined : 'No day differs.'}
    >
      {rows.length > 0 && <Facts rows={rows} />}
    </Card>
  );
}

export function PlanDays({ plan, areasById, leaves }) {
  const format = useFormat();
  const days = usePlanDays(plan, leaves);
  return (
    <Card title="Day by day">
      <Facts
        rows={days.map(day => ({
          label: format.day(day.date),
          value: day.onLeave ? 'Approved leave' : describeDay(day, areasById),
        }))}
      />
    </Card>
  );
}
