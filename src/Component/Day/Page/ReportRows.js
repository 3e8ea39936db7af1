import { useNavigation } from '@react-navigation/native';
import DataTable from '../../../Content/DataTable';
import { Stack } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useWide } from '../../../Themes/theme';
import { joined } from '../../Territory/words';
import Capped from './Capped';

const PHONE_ROWS = 31;

const figurePills = (row, format) => [
  row.samples > 0 && { label: format.count(row.samples, 'sample') },
  row.orderValue > 0 && {
    label: `Order ${format.money(row.orderValue)}`,
    tone: 'success',
  },
];

const refusalPill = row =>
  row.refused && {
    label: row.samples === null ? 'Refused' : 'Change refused',
    tone: 'danger',
  };

const RENDERERS = {
  outletName: row =>
    row.refused ? (
      <Stack gap={2} align="flex-start">
        <Text>{row.outletName}</Text>
        <Pill {...refusalPill(row)} />
      </Stack>
    ) : (
      row.outletName
    ),
};

const PHONE_ROW = {
  days: (row, format) => ({
    title: format.day(row.date),
    detail: joined([
      row.km !== null && !row.fieldDays && row.planned,
      row.doctorCalls && format.count(row.doctorCalls, 'doctor'),
      row.chemistCalls && format.count(row.chemistCalls, 'chemist'),
      row.stockistCalls && format.count(row.stockistCalls, 'stockist'),
      row.notMet && `${row.notMet} not met`,
    ]),
    pills: [
      { label: row.status, tone: row.tone },
      ...figurePills(row, format),
      row.km > 0 && { label: `${format.number(row.km)} km` },
      row.refused > 0 && { label: `${row.refused} refused`, tone: 'danger' },
    ],
  }),
  calls: (row, format) => ({
    title: row.outletName,
    detail: joined([`${format.day(row.date)}, ${row.time}`, row.detailed]),
    pills: [
      refusalPill(row),
      row.reason && { label: row.outcome, tone: 'warning' },
      ...figurePills(row, format),
      row.deviation && { label: 'Deviation', tone: 'warning' },
    ],
  }),
};

// A table on a desktop, and rows with the newest first on a phone. `kind` is days or calls.
export default function ReportRows({ kind, table: { columns, rows, totals } }) {
  const navigation = useNavigation();
  const format = useFormat();
  const wide = useWide();
  const formats = {
    date: date => (date ? format.day(date) : 'Total'),
    orderValue: format.exactMoney,
  };
  const open = ({ id }) =>
    kind === 'days'
      ? navigation.navigate('Day', { date: id })
      : navigation.navigate('CallDetail', { callId: id });

  return wide ? (
    <DataTable
      label={`The period’s ${kind}`}
      columns={columns
        .filter(column => !column.fileOnly)
        .map(column => ({
          ...column,
          format: formats[column.key],
          render: RENDERERS[column.key],
        }))}
      {...{ rows, totals }}
      keyOf={row => row.id}
      onRowPress={open}
    />
  ) : (
    <Capped items={[...rows].reverse()} first={PHONE_ROWS}>
      {row => (
        <ListRow
          key={row.id}
          {...PHONE_ROW[kind](row, format)}
          onPress={() => open(row)}
        />
      )}
    </Capped>
  );
}
