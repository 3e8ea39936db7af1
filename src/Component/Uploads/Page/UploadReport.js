import DataTable from '../../../Content/DataTable';
import Section from '../../../Content/Section';
import StatTile from '../../../Content/StatTile';
import { Grid } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import { useFormat } from '../../../Hooks/useFormat.js';
import RowErrors from './RowErrors';

const ACTIONS = {
  created: { label: 'New', tone: 'success' },
  updated: { label: 'Changed', tone: 'info' },
  unchanged: { label: 'Unchanged', tone: 'neutral' },
};
const NAMED_AT_MOST = 12;

const listOf = items =>
  items.slice(0, NAMED_AT_MOST).join(', ') +
  (items.length > NAMED_AT_MOST
    ? ` and ${items.length - NAMED_AT_MOST} more`
    : '');

const inWords = value => (value ? 'Yes' : 'No');

function tableColumns({ columns, rows }) {
  const filled = columns.filter(({ key }) =>
    rows.some(row => row[key] !== null && row[key] !== ''),
  );
  const labelOf = key => columns.find(column => column.key === key).label;
  const changedIn = {
    key: 'altered',
    label: 'Changed in',
    sortable: false,
    format: keys => keys.map(labelOf).join(', '),
  };
  return [
    { key: 'row', label: 'Row', width: 64, format: row => `Row ${row}` },
    {
      key: 'action',
      label: 'Result',
      width: 104,
      render: row => <Pill {...ACTIONS[row.action]} />,
    },
    ...(rows.some(row => row.altered.length) ? [changedIn] : []),
    ...filled.map(column => ({
      ...column,
      // An e-mail address has no space to break at.
      ...(column.key === 'rep' && { width: 200, long: true }),
      format: value => (typeof value === 'boolean' ? inWords(value) : value),
    })),
  ];
}

export default function UploadReport({ report, committed }) {
  const format = useFormat();
  const { errors, rows, ignored, passedOver } = report;
  const valid = report.created + report.updated + report.unchanged;
  const unread = [
    ignored.length > 0 && `Columns not read: ${listOf(ignored)}.`,
    passedOver.length > 0 &&
      `Rows skipped as totals or headings: ${listOf(passedOver)}.`,
  ].filter(Boolean);

  return (
    <>
      <Grid min={150}>
        {Object.entries(ACTIONS).map(([action, { label }]) => (
          <StatTile
            key={action}
            label={label}
            value={format.number(report[action])}
          />
        ))}
        <StatTile
          label="With errors"
          value={format.number(errors.length)}
          tone={errors.length ? 'danger' : undefined}
        />
      </Grid>
      {unread.length > 0 && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={unread.join(' ')}
        />
      )}
      {errors.length > 0 && <RowErrors errors={errors} />}
      {rows.length > 0 && (
        <Section
          title={committed ? 'Rows as stored' : 'Rows as understood'}
          detail={
            valid > rows.length
              ? `First ${rows.length} of ${format.number(valid)}`
              : format.number(valid)
          }
        >
          <DataTable
            label="Rows of the file"
            columns={tableColumns(report)}
            rows={rows}
            keyOf={row => row.row}
            pageSize={20}
          />
        </Section>
      )}
    </>
  );
}
