import { useSelector } from 'react-redux';
import { timeGone } from '../../../../domain/sales.js';
import SummaryCard from '../../../Content/SummaryCard';
import { Row, Stack } from '../../../Control/Layout';
import Pill from '../../../Control/Pill';
import Ring from '../../../Control/Ring';
import Text from '../../../Control/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useToday } from '../../../Hooks/useRecords.js';
import { selectAchievement } from '../../../Redux/salesSelectors.js';
import { describePace } from '../pace';

// A rep's secondary sales against the month's target.
export default function MonthTarget({ month, title, onPress }) {
  const { targetValue, achievedValue, achievementPct, hasSales } = useSelector(
    state => selectAchievement(state, month),
  );
  const format = useFormat();
  const gone = timeGone(month, month, useToday());
  const card = { title, onPress, icon: 'bullseye-arrow' };
  const noSales = `No sales entered for ${format.month(month)}`;

  if (achievementPct === null) {
    return (
      <SummaryCard
        {...card}
        note={
          hasSales
            ? `${format.wholeMoney(achievedValue)} sold in ${format.month(month)}`
            : noSales
        }
      >
        <Text variant="figure">No target set</Text>
      </SummaryCard>
    );
  }
  if (!hasSales) {
    return (
      <SummaryCard
        {...card}
        figures={[{ label: 'Target', value: format.wholeMoney(targetValue) }]}
        note={gone ? noSales : `${format.month(month)} has not begun`}
      />
    );
  }
  const pace = describePace(achievementPct, gone);
  return (
    <SummaryCard {...card}>
      <Row gap="lg">
        <Ring
          label="Achievement"
          size={92}
          percent={achievementPct}
          text={format.percent(achievementPct)}
          tone={pace.tone}
        />
        <Stack grow gap="xs" align="flex-start">
          <Text variant="figure">{format.wholeMoney(achievedValue)}</Text>
          <Text variant="detail">
            of {format.wholeMoney(targetValue)} target
          </Text>
          <Pill {...pace} />
        </Stack>
      </Row>
    </SummaryCard>
  );
}
