import StatTile from '../../../Content/StatTile';
import Card from '../../../Control/Display/Card';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Ring from '../../../Control/Chart/Ring';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { describeDue, describePace } from '../pace';

export default function Headline({ totals, today, period }) {
  const format = useFormat();
  const wide = useWide();
  const {
    targetValue,
    targetQty,
    achievedValue,
    achievedQty,
    achievementPct,
    gap,
    dueValue,
    duePct,
    salesEntries,
  } = totals;
  const hasTarget = achievementPct !== null;
  const measured = hasTarget && salesEntries > 0;
  const pace = describePace(achievementPct, duePct);
  const paceLabel = achievedValue >= dueValue ? 'Ahead of pace' : 'Behind pace';
  const Frame = wide ? Row : Stack;

  return (
    <Frame gap="md" align="stretch">
      <Stack grow={wide}>
        <Card fill>
          <Row gap="lg" grow={wide}>
            <Ring
              label="Achievement"
              size={124}
              percent={measured ? achievementPct : null}
              text={measured ? format.percent(achievementPct) : undefined}
              tone={pace.tone}
            />
            <Stack grow gap="xs" align="flex-start">
              <Text variant="title">
                {measured
                  ? 'of target achieved'
                  : hasTarget
                    ? 'No sales entered'
                    : 'No target set'}
              </Text>
              <Text tone="muted">
                {period.to < today
                  ? 'The period is over'
                  : hasTarget && describeDue(duePct, period)}
              </Text>
              {measured && <Pill {...pace} />}
            </Stack>
          </Row>
        </Card>
      </Stack>
      <Stack grow={wide}>
        <Grid columns={2}>
          <StatTile
            label="Target"
            value={format.wholeMoney(hasTarget ? targetValue : null)}
            note={hasTarget && format.count(targetQty, 'unit')}
          />
          <StatTile
            label="Achieved"
            value={format.wholeMoney(salesEntries ? achievedValue : null)}
            note={salesEntries > 0 && format.count(achievedQty, 'unit')}
          />
          <StatTile
            label={gap < 0 ? 'Over target' : 'Gap'}
            value={format.wholeMoney(hasTarget ? Math.abs(gap) : null)}
          />
          <StatTile
            label={measured ? paceLabel : 'Pace'}
            value={format.wholeMoney(
              measured ? Math.abs(achievedValue - dueValue) : null,
            )}
            note={
              measured &&
              `${format.wholeMoney(dueValue)} due ${period.to < today ? 'in all' : 'by today'}`
            }
          />
        </Grid>
      </Stack>
    </Frame>
  );
}
