import { StyleSheet } from 'react-native';
import {
  listedLabels,
  OUTLET_COLUMNS,
  outletsInRows,
} from '../../../../domain/values/labels.js';
import DataTable from '../../../Content/DataTable';
import Bar from '../../../Control/Chart/Bar';
import { Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { joined } from '../../Territory/words';
import { useOpenLink } from '../useOpenLink';
import { blankText, cellFormat, goalTone, isFigure, STATES } from '../words';
import { columnWidth } from './columnWidth';

function Progress({ text, ...bar }) {
  const wide = useWide();
  return (
    <Stack gap={3} style={styles.progress}>
      <Text align={wide ? 'right' : undefined}>{text}</Text>
      <Bar {...bar} />
    </Stack>
  );
}

function cellOf(column, row, { write, labels, below, leads, gonePct }) {
  const value = row[column.key];
  const blank = blankText(column, row);
  if (blank) return <Text variant="detail">{blank}</Text>;
  if (value === null) return null;
  if (column.type === 'state') return <Pill {...STATES[value]} />;
  const text = labels?.get(row) ?? (write ? write(value) : value);
  if (column.progress)
    return (
      <Progress
        label={column.label}
        percent={value}
        text={text}
        tone={goalTone(value, column.paced, row.duePct ?? gonePct)}
      />
    );
  if (
    (column.warnsBelowZero && value < 0) ||
    (column.warnsAboveZero && value > 0)
  )
    return (
      <Text bold tone="danger">
        {text}
      </Text>
    );
  const caption = joined(below.map(({ key }) => row[key]));
  if (!caption) return text;
  return (
    <Stack gap={0}>
      <Text bold={leads} tone={leads && row.link ? 'accent' : undefined}>
        {text}
      </Text>
      <Text variant="caption">{caption}</Text>
    </Stack>
  );
}

export default function ReportTable({ report, ...paging }) {
  const format = useFormat();
  const open = useOpenLink();
  const { title, columns, rows, totals, count, sort, gonePct } = report;
  const shown = columns.filter(
    ({ quiet, under, type }) => !quiet && !under && type !== 'days',
  );
  return (
    <DataTable
      {...{ rows, count, sort, ...paging }}
      totals={shown.some(isFigure) ? totals : undefined}
      label={title}
      onRowPress={
        rows.some(row => row.link) ? row => open(row.link) : undefined
      }
      columns={shown.map((column, index) => {
        const write = cellFormat(column, format);
        const below = columns.filter(other => other.under === column.key);
        const labels = OUTLET_COLUMNS.includes(column.key)
          ? listedLabels(outletsInRows(rows, column.key))
          : null;
        const texts = [...rows, totals].flatMap(row =>
          [
            write && row[column.key] !== null
              ? write(row[column.key])
              : row[column.key],
            ...below.map(({ key }) => row[key]),
          ].map(text => String(text ?? '')),
        );
        return {
          key: column.key,
          label: column.label,
          numeric: isFigure(column),
          long: column.long,
          width: index
            ? columnWidth(column, texts, sort.key === column.key)
            : undefined,
          format: write,
          render: row =>
            cellOf(column, row, {
              write,
              labels,
              below,
              leads: index === 0,
              gonePct,
            }),
        };
      })}
    />
  );
}

const styles = StyleSheet.create({ progress: { width: 72 } });
