import { monthEnd, monthOf } from '../../../../domain/dates/dates.js';
import { isWholeMonths } from '../../../../domain/dates/periods.js';
import { percent } from '../../../../domain/values/money.js';
import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import Skeleton from '../Items/Skeleton';
import { reportLink, useOpenLink } from '../useOpenLink';
import { periodName } from '../words';

const TILE_HEIGHT = 176;
const MONTHLY = '. Visits due, targets and sales are for whole months.';
const TILES = [
  {
    key: 'callAverage',
    label: 'Call average',
    icon: 'account-voice',
    report: 'rep-scorecard',
    write: 'average',
    basis: ({ doctorCalls, fieldDays, callNorm }, { number, count }) =>
      `${number(doctorCalls)} in ${count(fieldDays, 'field day')}${callNorm ? `, norm ${callNorm}` : ''}`,
  },
  {
    key: 'coveragePct',
    label: 'Coverage',
    icon: 'stethoscope',
    report: 'speciality-coverage',
    write: 'percent',
    basis: ({ unseen, listed }, { number, count }) =>
      `${number(listed - unseen)} of ${count(listed, 'doctor')}`,
  },
  {
    key: 'attainmentPct',
    label: 'Attainment',
    icon: 'repeat-variant',
    report: 'visit-frequency',
    write: 'percent',
    basis: ({ attained, required }, { number, count }) =>
      `${number(attained)} of ${count(required, 'visit')} due`,
  },
  {
    key: 'orderValue',
    label: 'Order value',
    icon: 'cart-outline',
    report: 'order-booking',
    write: 'wholeMoney',
    basis: () => 'Booked on calls',
  },
];

// A percentage moves in points, and any other figure by a share of what it was.
function changeOf(now, before, inPoints) {
  if (now === null || before === null) return {};
  if (!inPoints) return { delta: percent(now - before, before) };
  const delta = Math.round((now - before) * 10) / 10;
  return { delta, deltaText: `${delta > 0 ? '+' : '−'}${Math.abs(delta)} pts` };
}

// As many across as fit, or on a phone two by two with sales below.
function Frame({ tiles, sales, caption }) {
  const wide = useWide();
  return (
    <>
      <Grid min={170} columns={wide ? undefined : 2}>
        {tiles}
        {wide && sales}
      </Grid>
      {!wide && sales}
      <Text variant="caption">{caption}</Text>
    </>
  );
}

export function FiguresSkeleton() {
  return (
    <Frame
      tiles={TILES.map(({ key }) => (
        <Skeleton key={key} height={TILE_HEIGHT} />
      ))}
      sales={<Skeleton height={TILE_HEIGHT} />}
      caption="Working out the figures"
    />
  );
}

function describeSales(
  { targetValue, achievedValue, achievementPct, salesEntries },
  { wholeMoney, percent: asPercent },
) {
  if (!targetValue) {
    return {
      value: 'No target set',
      detail: salesEntries ? `${wholeMoney(achievedValue)} sold` : undefined,
    };
  }
  return salesEntries
    ? {
        value: asPercent(achievementPct),
        detail: `${wholeMoney(achievedValue)} sold`,
      }
    : {
        value: 'No sales entered',
        detail: `Target ${wholeMoney(targetValue)}`,
      };
}

export default function Figures({ current, previous, days, months }) {
  const format = useFormat();
  const open = useOpenLink();
  const period = { from: current.from, to: current.to };
  const before = (words, key, write) =>
    previous[key] === null
      ? undefined
      : `${words} ${format[write](previous[key])}`;
  // A period in which nobody worked, as before a company's first month, is nothing to compare with.
  const compares = previous.fieldDays > 0;
  // Sales are monthly, so a month under way is not marked down against a whole one.
  const isWhole = current.to === monthEnd(monthOf(current.to));

  return (
    <Frame
      tiles={TILES.map(({ key, report, write, basis, ...tile }) => (
        <StatTile
          key={key}
          {...tile}
          {...(compares &&
            changeOf(current[key], previous[key], write === 'percent'))}
          value={format[write](current[key])}
          detail={basis(current, format)}
          note={compares && before('was', key, write)}
          trend={days.map(day => day[key])}
          onPress={() => open(reportLink(report, period))}
        />
      ))}
      sales={
        <StatTile
          label="Sales against target"
          icon="bullseye-arrow"
          {...describeSales(current, format)}
          {...(isWhole &&
            changeOf(current.achievementPct, previous.achievementPct, true))}
          note={before(
            isWhole ? 'was' : 'Last period closed at',
            'achievementPct',
            'percent',
          )}
          trend={months
            .filter(({ month }) => monthEnd(month) <= current.to)
            .map(month => month.achievementPct)}
          onPress={() =>
            open(reportLink('target-achievement', { ...period, by: 'rep' }))
          }
        />
      }
      caption={`${periodName(current, format)}, against ${periodName(previous, format)}${isWholeMonths(current) ? '' : MONTHLY}`}
    />
  );
}
