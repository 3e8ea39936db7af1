import chunk from 'lodash/chunk.js';
import keyBy from 'lodash/keyBy.js';
import {
  dateRange,
  monthOf,
  monthRange,
} from '../../../../domain/dates/dates.js';
import { percent } from '../../../../domain/values/money.js';
import Card from '../../../Control/Display/Card';
import BarChart from '../../../Control/Chart/BarChart';
import Donut from '../../../Control/Chart/Donut';
import TrendChart from '../../../Control/Chart/TrendChart';
import { Grid, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import Columns from '../Items/Columns';
import { useOpenLink } from '../useOpenLink';
import { briefFormat, goalTone } from '../words';
import StatusGrid from './StatusGrid';

const MOST_COLUMNS = 45;
const BARS = { wide: 10, narrow: 5 };

function Trend({ report: { chart, from, to }, columnsByKey, title }) {
  const format = useFormat();
  const daily = chart.axis === 'day';
  const pointAt = keyBy(chart.points, chart.labelKey);
  const steps = daily
    ? dateRange(from, to)
    : monthRange(monthOf(from), monthOf(to));
  const series = [
    { key: chart.value, tone: chart.tone },
    chart.beside && { key: chart.beside, tone: chart.besideTone },
    chart.goal && { key: chart.goal, tone: 'neutral' },
  ].filter(Boolean);
  const value = columnsByKey[chart.value];
  const gap = value.type === 'percent' ? null : 0;
  return (
    <TrendChart
      label={title}
      height={200}
      kind={steps.length > MOST_COLUMNS ? 'line' : 'columns'}
      format={briefFormat(value, format)}
      series={series.map(lane => ({
        ...lane,
        label: columnsByKey[lane.key].label,
      }))}
      data={steps.map(step => ({
        ...Object.fromEntries(
          series.map(({ key }) => [key, pointAt[step]?.[key] ?? gap]),
        ),
        label: (daily ? format.shortDate : format.shortMonth)(step),
      }))}
    />
  );
}

function Leaders({ report: { chart, gonePct }, points, columnsByKey, title }) {
  const format = useFormat();
  const open = useOpenLink();
  const wide = useWide();
  const column = columnsByKey[chart.value];
  function toneOf(point) {
    const value = point[chart.value];
    const duePct = point.duePct ?? gonePct;
    if (column.progress) return goalTone(value, column.paced, duePct);
    return chart.goal
      ? goalTone(percent(value, point[chart.goal]), chart.paced, duePct)
      : chart.tone;
  }
  const bars = points.map(point => ({
    label: point.label,
    value: point[chart.value],
    target: point[chart.goal] || undefined,
    tone: toneOf(point),
    link: point.link,
  }));
  const longest = Math.max(
    column.type === 'percent' ? 100 : 0,
    ...bars.flatMap(({ value, target }) => [value ?? 0, target ?? 0]),
  );
  const halves =
    wide && bars.length > 4 ? chunk(bars, Math.ceil(bars.length / 2)) : [bars];
  return (
    <Grid columns={halves.length} gap="xl">
      {halves.map((half, index) => (
        <BarChart
          key={index}
          label={title}
          data={half}
          max={longest}
          format={briefFormat(column, format)}
          onPress={
            bars.every(bar => bar.link) ? bar => open(bar.link) : undefined
          }
        />
      ))}
    </Grid>
  );
}

function Mix({ report: { mix, totals }, columnsByKey }) {
  const format = useFormat();
  return (
    <Card fill title={mix.title}>
      <Stack grow={useWide()} justify="center">
        <Donut
          label={mix.title}
          format={briefFormat(columnsByKey[mix.parts[0].key], format)}
          data={mix.parts.map(({ key, tone }) => ({
            label: columnsByKey[key].label,
            value: totals[key],
            tone,
          }))}
        />
      </Stack>
    </Card>
  );
}

export default function ReportCharts({ report }) {
  const wide = useWide();
  const { chart, columns, mix } = report;
  if (columns.some(column => column.type === 'days'))
    return <StatusGrid report={report} />;

  const columnsByKey = keyBy(columns, 'key');
  const labelOf = key => columnsByKey[key].label;
  const overTime = chart.axis === 'day' || chart.axis === 'month';
  // Empty bars are left out.
  const leaders = chart.points.filter(
    point => point[chart.value] || point[chart.goal],
  );
  const points = leaders.slice(0, wide ? BARS.wide : BARS.narrow);
  const after = (word, key) =>
    key ? ` ${word} ${labelOf(key).toLowerCase()}` : '';
  const title =
    labelOf(chart.value) +
    after('and', overTime && chart.beside) +
    (after('against', chart.goal) || ` by ${chart.axis}`);
  const leading =
    !overTime && leaders.length > points.length
      ? `The top ${points.length}${after('by', chart.rankedBy)}`
      : undefined;
  const Chart = overTime ? Trend : Leaders;
  return (
    <Columns
      main={
        <Card fill title={title} subtitle={leading}>
          {overTime || points.length ? (
            <Chart {...{ report, points, columnsByKey, title }} />
          ) : (
            <Text tone="muted">None for these filters.</Text>
          )}
        </Card>
      }
      side={mix && <Mix {...{ report, columnsByKey }} />}
    />
  );
}
