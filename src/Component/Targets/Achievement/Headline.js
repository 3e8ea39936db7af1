import StatTile from '../../../Content/StatTile';
import Card from '../../../Control/Display/Card';
import { Grid, Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Ring from '../../../Control/Chart/Ring';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { describeGone, describePace } from '../pace';

export default function Headline({ totals, gone, period }) {
  const format = useFormat();
  const wide = useWide();
  const {
    targetValue,
    targetQty,
    achievedValue,
    achievedQty,
    achievementPct,
    gap,
    salesEntries,
  } = totals;
  const hasTarget = achievementPct !== null;
  const measured = hasTarget && salesEntries > 0;
  const pace = describePace(achievementPct, gone);
  const due = (targetValue * gone) / 100;
  const paceLabel = achievedValue >= due ? 'Ahead of pace' : 'Behind pace';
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
                {gone === 100
                  ? 'The period is over'
                  : describeGone(gone, period)}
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
              measured ? Math.abs(achievedValue - due) : null,
            )}
            note={measured && `${format.wholeMoney(due)} at an even pace`}
          />
        </Grid>
      </Stack>
    </Frame>
  );
}
