import Card from '../../../Control/Display/Card';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { progressTone } from '../../../Themes/theme';

function needLine({ targetValue, remainingValue, daysLeft, perDay }, format) {
  if (!targetValue || daysLeft === null) return null;
  const left = format.wholeMoney(remainingValue);
  if (!remainingValue)
    return {
      label: 'Still to sell',
      detail: 'The target is met',
      value: left,
      tone: 'success',
    };
  if (!daysLeft)
    return {
      label: 'Still to sell',
      detail: 'No working day is left',
      value: left,
    };
  return {
    label: 'Needed each working day',
    detail: `${left} to go in ${format.count(daysLeft, 'day')}`,
    value: format.wholeMoney(perDay),
  };
}

const projectionLine = (
  { projectedValue, projectedPct, targetValue },
  format,
) =>
  projectedValue !== null && {
    label: 'At this pace it ends at',
    detail: `${format.percent(projectedPct)} of ${format.wholeMoney(targetValue)}`,
    value: format.wholeMoney(projectedValue),
    tone: progressTone(projectedPct),
  };

function growthLine(
  { growthPct, lastYearValue, comparedMonths, from, to },
  format,
) {
  if (growthPct === null) return null;
  const when =
    from === to
      ? 'for the same days'
      : `over ${format.count(comparedMonths, 'month')} with sales in both years`;
  return {
    label: 'Growth over last year',
    detail: `Against ${format.wholeMoney(lastYearValue)} ${when}`,
    value: `${growthPct < 0 ? '−' : '+'}${format.percent(Math.abs(growthPct))}`,
    tone: growthPct < 0 ? 'danger' : 'success',
  };
}

// What it takes, for the `month` and the `year` of an outlook.
export default function Outlook({ month, year }) {
  const format = useFormat();
  const cardOf = (span, name) => ({
    title: span.daysLeft === null ? name : `What it takes: ${name}`,
    lines: [needLine, projectionLine, growthLine]
      .map(line => line(span, format))
      .filter(Boolean),
  });
  const cards = [
    cardOf(month, format.month(month.from)),
    year && cardOf(year, `Year to ${format.month(year.to)}`),
  ].filter(card => card?.lines.length);
  if (!cards.length) return null;
  return (
    <Grid min={340}>
      {cards.map(({ title, lines }) => (
        <Card fill key={title} title={title}>
          {lines.map(({ label, detail, value, tone }) => (
            <Row key={label}>
              <Stack grow gap={0}>
                <Text>{label}</Text>
                <Text variant="detail">{detail}</Text>
              </Stack>
              <Text variant="strong" tone={tone}>
                {value}
              </Text>
            </Row>
          ))}
        </Card>
      ))}
    </Grid>
  );
}
