import DataTable from '../../../Content/DataTable';
import Section from '../../../Content/Section';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import { useFormat } from '../../../Hooks/useFormat.js';
import { ACTIONS, cellInWords } from '../words.js';
import Changes from './Changes';
import RowErrors from './RowErrors';

const SKIPPED = { label: 'Skipped', tone: 'neutral' };
const NAMED_AT_MOST = 12;

const listOf = items =>
  items.slice(0, NAMED_AT_MOST).join(', ') +
  (items.length > NAMED_AT_MOST
    ? ` and ${items.length - NAMED_AT_MOST} more`
    : '');

function tableColumns({ columns, rows }) {
  const filled = columns.filter(({ key }) =>
    rows.some(row => row[key] !== null && row[key] !== ''),
  );
  return [
    { key: 'row', label: 'Row', width: 64, format: row => `Row ${row}` },
    {
      key: 'action',
      label: 'Result',
      width: 104,
      render: row => (
        <Pill {...(row.skipped ? SKIPPED : ACTIONS[row.action])} />
      ),
    },
    ...filled.map(column => ({
      ...column,
      // An e-mail address has no space to break at.
      ...(column.key === 'rep' && { width: 200, long: true }),
      format: cellInWords,
    })),
  ];
}

export default function UploadReport({ report, committed }) {
  const format = useFormat();
  const { rows, changes = [], passedOver } = report;
  // Before the commit, a row that waits for an answer is shown by its question.
  const errors = report.errors.filter(error => committed || !error.asked);
  const valid = report.created + report.updated + report.unchanged;

  return (
    <>
      {passedOver.length > 0 && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={`Rows skipped as totals or headings: ${listOf(passedOver)}.`}
        />
      )}
      {errors.length > 0 && <RowErrors errors={errors} />}
      {changes.length > 0 && (
        <Changes changes={changes} columns={report.columns} />
      )}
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
