import { useMemo } from 'react';
import DataTable from '../../../Content/DataTable';
import Section from '../../../Content/Section';
import { useFormat } from '../../../Hooks/useFormat.js';
import { cellInWords } from '../words.js';

const orBlank = value => cellInWords(value) || 'Blank';

const COLUMNS = [
  { key: 'record', label: 'Record', width: 240 },
  { key: 'row', label: 'Row', width: 64 },
  { key: 'column', label: 'Column' },
  { key: 'before', label: 'Before', format: orBlank, sortable: false },
  { key: 'after', label: 'After', format: orBlank, sortable: false },
];

export default function Changes({ changes, columns }) {
  const format = useFormat();
  const rows = useMemo(() => {
    const labels = new Map(columns.map(({ key, label }) => [key, label]));
    return changes.flatMap(({ row, record, differences }) =>
      differences.map(one => ({
        ...one,
        row,
        record,
        column: labels.get(one.key),
      })),
    );
  }, [changes, columns]);
  return (
    <Section title="What will change" detail={format.number(rows.length)}>
      <DataTable
        label="Changes to stored records"
        columns={COLUMNS}
        rows={rows}
        keyOf={({ row, key }) => `${row} ${key}`}
        pageSize={10}
      />
    </Section>
  );
}
