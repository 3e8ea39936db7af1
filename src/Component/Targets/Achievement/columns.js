import { StyleSheet } from 'react-native';
import Bar from '../../../Control/Chart/Bar';
import { Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { describePace } from '../pace';

export const GROUPINGS = [
  { value: 'hierarchy', label: 'Teams', heading: 'Team' },
  { value: 'rep', label: 'Reps', heading: 'Rep' },
  { value: 'product', label: 'Products', heading: 'Product' },
  { value: 'brand', label: 'Brands', heading: 'Brand' },
  { value: 'month', label: 'Months', heading: 'Month' },
];

export default function achievementColumns(by, format, wide) {
  const isMeasured = row => row.achievementPct !== null && row.salesEntries > 0;
  const paceFor = row => describePace(row.achievementPct, row.duePct);
  const money = (key, label, isKnown) => ({
    key,
    label,
    numeric: true,
    width: 120,
    format: (value, row) => format.wholeMoney(isKnown(row) ? value : null),
  });
  const names = {
    hierarchy: row => (row.teamId ? `${row.person}’s team` : row.person),
    rep: row => row.rep,
    product: row => [row.product, row.packSize].filter(Boolean).join(', '),
    brand: row => row.brand,
    month: row => format.month(row.month),
  };
  return [
    {
      key: by === 'hierarchy' ? 'person' : by,
      label: GROUPINGS.find(({ value }) => value === by).heading,
      width: 180,
      render: names[by],
    },
    money('targetValue', 'Target', row => row.targetValue),
    money('achievedValue', 'Achieved', row => row.salesEntries),
    money('gap', 'Gap', row => row.targetValue),
    {
      key: 'achievementPct',
      label: 'Achievement',
      numeric: true,
      width: 130,
      format: (value, row) => format.percent(isMeasured(row) ? value : null),
      render: row =>
        isMeasured(row) ? (
          <Stack gap="xs" style={styles.bar}>
            <Text bold align={wide ? 'right' : undefined}>
              {format.percent(row.achievementPct)}
            </Text>
            <Bar
              label="Achievement"
              percent={row.achievementPct}
              tone={paceFor(row).tone}
              marker={row.duePct < 100 ? row.duePct : null}
            />
          </Stack>
        ) : null,
    },
    {
      key: 'pace',
      label: 'Pace',
      width: 150,
      sortable: false,
      render: row =>
        row.targetValue && !row.salesEntries ? (
          <Pill label="No sales entered" />
        ) : (
          <Pill {...paceFor(row)} />
        ),
    },
  ];
}

const styles = StyleSheet.create({ bar: { minWidth: 92 } });
