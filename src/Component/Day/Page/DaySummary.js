import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import {
  planLine,
  reportedName,
  STATUSES,
  statusName,
  SYNC_STATES,
} from '../words';

export default function DaySummary({ day, areasById, action, children }) {
  const format = useFormat();
  const { totals, status, syncState } = day;
  const figures = {
    Doctors: totals.doctorCalls,
    Chemists: totals.chemistCalls,
    Stockists: totals.stockistCalls,
    Samples: format.number(totals.samples),
    Orders: format.money(totals.orderValue),
  };
  const reported = reportedName(day);
  const pills = [
    status !== 'none' && {
      label: statusName(status),
      tone: STATUSES[status].tone,
    },
    day.dcr?.state === 'unlocked' && status !== 'unlocked' && STATUSES.unlocked,
    reported && { label: reported },
    SYNC_STATES[syncState],
    totals.notMet > 0 && { label: `${totals.notMet} not met` },
    totals.deviations > 0 && {
      label: format.count(totals.deviations, 'deviation'),
      tone: 'warning',
    },
  ].filter(Boolean);
  return (
    <Card
      title={format.longDay(day.date)}
      subtitle={planLine(day, areasById)}
      action={action}
    >
      {pills.length > 0 && (
        <Row wrap gap="xs">
          {pills.map(pill => (
            <Pill key={pill.label} {...pill} />
          ))}
        </Row>
      )}
      {day.calls.length > 0 && (
        <Row wrap justify="space-between">
          {Object.entries(figures).map(([label, value]) => (
            <Stack key={label} gap={0} align="center">
              <Text variant="title">{value}</Text>
              <Text variant="caption">{label}</Text>
            </Stack>
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}
