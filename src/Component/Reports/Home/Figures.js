import { monthEnd, monthOf } from '../../../../domain/dates.js';
import { percent } from '../../../../domain/money.js';
import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout';
import Text from '../../../Control/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { reportLink, useOpenLink } from '../useOpenLink';
import { periodName } from '../words';

const TILES = [
  {
    key: 'callAverage',
    label: 'Call average',
    icon: 'account-voice',
    report: 'rep-scorecard',
    write: 'average',
  },
  {
    key: 'coveragePct',
    label: 'Coverage',
    icon: 'stethoscope',
    report: 'speciality-coverage',
    write: 'percent',
  },
  {
    key: 'attainmentPct',
    label: 'Attainment',
    icon: 'repeat-variant',
    report: 'visit-frequency',
    write: 'percent',
  },
  {
    key: 'orderValue',
    label: 'Order value',
    icon: 'cart-outline',
    report: 'order-booking',
    write: 'wholeMoney',
  },
];

// A percentage moves in points, and any other figure by a share of what it was.
function changeOf(now, before, inPoints) {
  if (now === null || !before) return {};
  if (!inPoints) return { delta: percent(now - before, before) };
  const delta = Math.round((now - before) * 10) / 10;
  return { delta, deltaText: `${delta > 0 ? '+' : '−'}${Math.abs(delta)} pts` };
}

export default function Figures({ current, previous, days, months }) {
  const format = useFormat();
  const open = useOpenLink();
  const wide = useWide();
  const period = { from: current.from, to: current.to };
  const was = (key, write) =>
    previous[key] ? `was ${format[write](previous[key])}` : undefined;

  const tiles = TILES.map(({ key, report, write, ...tile }) => (
    <StatTile
      key={key}
      {...tile}
      {...changeOf(current[key], previous[key], write === 'percent')}
      value={format[write](current[key])}
      note={was(key, write)}
      trend={days.map(day => day[key])}
      onPress={() => open(reportLink(report, period))}
    />
  ));
  // Sales are monthly, so a month under way is not marked down against a whole one.
  const sales = (
    <StatTile
      label="Sales against target"
      icon="bullseye-arrow"
      value={
        current.targetValue
          ? format.percent(current.achievementPct)
          : 'No target set'
      }
      {...(current.to === monthEnd(monthOf(current.to)) &&
        changeOf(current.achievementPct, previous.achievementPct, true))}
      note={
        current.salesEntries
          ? `${format.wholeMoney(current.achievedValue)} sold${previous.achievementPct ? `; last period closed at ${format.percent(previous.achievementPct)}` : ''}`
          : 'No sales entered'
      }
      trend={months.map(month => month.achievementPct)}
      onPress={() =>
        open(reportLink('target-achievement', { ...period, by: 'rep' }))
      }
    />
  );
  return (
    <>
      <Grid columns={wide ? 5 : 2}>
        {tiles}
        {wide && sales}
      </Grid>
      {!wide && sales}
      <Text variant="caption">{`${periodName(current, format)}, against ${periodName(previous, format)}`}</Text>
    </>
  );
}
