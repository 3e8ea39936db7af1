import { useState } from 'react';
import Card from '../../../Control/Display/Card';
import TrendChart from '../../../Control/Chart/TrendChart';
import Empty from '../../../Control/Display/Empty';
import Segmented from '../../../Control/Tabs/Segmented';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';

const MOST_COLUMNS = 45;

export default function Trends({ days, months }) {
  const format = useFormat();
  const wide = useWide();
  const [shown, setShown] = useState('Calls');
  const daily = days.map(day => ({
    ...day,
    label: format.shortDate(day.date),
  }));
  const charts = {
    Calls: {
      label: 'Calls each day',
      none: 'Calls show here as reps sync them.',
      data: daily,
      kind: daily.length > MOST_COLUMNS ? 'line' : 'columns',
      series: [
        { key: 'doctorCalls', label: 'Doctors' },
        { key: 'chemistCalls', label: 'Chemists' },
      ],
    },
    Coverage: {
      label: 'Coverage so far',
      none: 'No doctor has been met in this period.',
      data: daily,
      kind: 'line',
      format: format.percent,
      series: [
        { key: 'coveragePct', label: 'Coverage' },
        { key: 'attainmentPct', label: 'Attainment' },
      ],
    },
    Sales: {
      label: 'Sales against target',
      none: 'No targets were set and no sales were entered.',
      data: months.map(month => ({
        ...month,
        label: format.shortMonth(month.month),
      })),
      format: format.wholeMoney,
      series: [
        { key: 'achievedValue', label: 'Sold' },
        { key: 'targetValue', label: 'Target', tone: 'neutral' },
      ],
    },
  };
  const { none, ...chart } = charts[shown];
  const hasFigures = chart.data.some(point =>
    chart.series.some(({ key }) => point[key]),
  );
  const chooser = (
    <Segmented
      hideLabel
      label="Chart"
      options={Object.keys(charts).map(name => ({ value: name, label: name }))}
      value={shown}
      onChange={setShown}
    />
  );
  return (
    <Card title={chart.label} action={wide && chooser}>
      {!wide && chooser}
      {hasFigures ? (
        <TrendChart key={shown} height={wide ? 220 : 180} {...chart} />
      ) : (
        <Empty icon="chart-bar" title="Nothing to chart yet" message={none} />
      )}
    </Card>
  );
}
