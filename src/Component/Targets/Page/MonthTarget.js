import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Ring from '../../../Control/Chart/Ring';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import useMonthTarget from '../useMonthTarget';

// A rep's sales against the month's target.
export default function MonthTarget({ month, title }) {
  const { targetValue, achievedValue, achievementPct, pace, headline, note } =
    useMonthTarget(month);
  const format = useFormat();
  if (!pace) {
    return (
      <Card title={title}>
        <Text variant="figure">{headline}</Text>
        <Text variant="detail">{note}</Text>
      </Card>
    );
  }
  return (
    <Card title={title}>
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
    </Card>
  );
}
