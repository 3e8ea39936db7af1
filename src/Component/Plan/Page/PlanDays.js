import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSameDay } from '../../../../domain/plans/planning.js';
import Facts from '../../../Content/Facts';
import Card from '../../../Control/Display/Card';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { joined } from '../../Territory/words';
import { usePlanDays } from '../usePlanDays';
import { describeDay, describeShownDay } from '../workTypes';

const callCount = ({ outletIds }, format) =>
  outletIds?.length > 0 && format.count(outletIds.length, 'call');

// The days of a revision that differ from the approved plan.
export function PlanChanges({ plan, approved, areasById }) {
  const format = useFormat();
  const rows = sortBy(plan.days, 'date').flatMap(day => {
    const before = approved.days.find(other => other.date === day.date);
    if (isSameDay(day, before)) return [];
    const now = describeDay(day, areasById);
    const was = before ? describeDay(before, areasById) : 'not planned';
    return {
      label: format.day(day.date),
      value: (
        <Stack gap={2} style={styles.value}>
          <Text bold align="right">
            {joined([now, callCount(day, format)])}
          </Text>
          <Text variant="detail" align="right">
            {was === now ? 'only its calls changed' : `was ${was}`}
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

// A day that names its calls unfolds to show them.
export function PlanDays({ shown, outletsById }) {
  const format = useFormat();
  const days = usePlanDays(shown);
  const [open, setOpen] = useState(null);

  function rowOf(day) {
    const label = format.day(day.date);
    const text = describeShownDay(day, shown.areasById);
    if (!day.outletIds?.length) return { label, value: text };
    const isOpen = open === day.date;
    const nameOf = id => outletsById[id]?.name ?? 'Former outlet';
    return {
      label,
      onPress: () => setOpen(isOpen ? null : day.date),
      value: (
        <Stack gap={2} style={styles.value}>
          <Text bold align="right">
            {text}
          </Text>
          <Text
            variant="detail"
            tone={isOpen ? 'muted' : 'accent'}
            align="right"
          >
            {isOpen
              ? day.outletIds.map(nameOf).join('\n')
              : callCount(day, format)}
          </Text>
        </Stack>
      ),
    };
  }

  return (
    <Card title="Day by day">
      <Facts rows={days.map(rowOf)} />
    </Card>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
