import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo, useState } from 'react';
import { totalOf } from '../../../../domain/sales/sales.js';
import DataTable from '../../../Content/DataTable';
import Notice from '../../../Control/Display/Notice';
import Tabs from '../../../Control/Tabs/Tabs';
import { useFormat } from '../../../Hooks/useFormat.js';
import { cellColumns } from '../choices';

const GROUPINGS = [
  { value: 'productId', label: 'Products' },
  { value: 'month', label: 'Months' },
  { value: 'cell', label: 'Cells' },
];

function figuresOf(cells) {
  const [before, after] = ['before', 'after'].map(side => {
    const set = cells.map(cell => cell[side]).filter(Boolean);
    return set.length ? totalOf(set) : {};
  });
  return {
    oldQty: before.qty,
    newQty: after.qty,
    oldValue: before.value,
    newValue: after.value,
  };
}

export default function Preview({
  cells,
  changed,
  choices,
  owners,
  firstGrouping,
}) {
  const format = useFormat();
  const [grouping, setGrouping] = useState(firstGrouping);
  const replaced = changed.filter(cell => cell.before).length;
  const past = changed.filter(cell => cell.month < choices.thisMonth).length;
  const rows = useMemo(() => {
    const sorted = sortBy(
      cells.map(cell => ({ ...cell, ownerId: cell.repId ?? cell.territoryId })),
      cell => owners.nameOf(cell.ownerId),
      cell => choices.productById[cell.productId]?.name,
      'month',
    );
    const groups =
      grouping === 'cell'
        ? sorted.map(cell => [cell])
        : Object.values(groupBy(sorted, grouping));
    const lines = groups.map(group => ({ ...group[0], ...figuresOf(group) }));
    return grouping === 'month' ? sortBy(lines, 'month') : lines;
  }, [cells, choices, owners, grouping]);
  const totals = useMemo(() => figuresOf(cells), [cells]);
  const figure = (key, label, shown) => ({
    key,
    label,
    numeric: true,
    format: shown,
    width: 120,
  });

  return (
    <>
      <Notice
        tone={replaced ? 'warning' : 'info'}
        title={changed.length ? undefined : 'Nothing would change'}
        message={[
          `${format.number(changed.length - replaced)} new`,
          `${format.number(replaced)} replaced`,
          `${format.number(cells.length - changed.length)} left as they are`,
        ].join(', ')}
      />
      {past > 0 && (
        <Notice
          tone="warning"
          message={`This changes ${format.count(past, 'target')} in months that are over, and with that their achievement.`}
        />
      )}
      <Tabs
        label="Show by"
        options={[{ value: 'ownerId', label: owners.many }, ...GROUPINGS]}
        value={grouping}
        onChange={setGrouping}
      />
      <DataTable
        key={grouping}
        label="Preview"
        pageSize={12}
        {...{ rows, totals }}
        columns={[
          ...[
            {
              key: 'ownerId',
              label: owners.one,
              format: owners.nameOf,
              sortable: false,
            },
            ...cellColumns(choices, format).slice(-2),
          ].filter(({ key }) => [key, 'cell'].includes(grouping)),
          figure('oldQty', 'Qty now', format.number),
          figure('newQty', 'Qty after', format.number),
          figure('oldValue', 'Value now', format.wholeMoney),
          figure('newValue', 'Value after', format.wholeMoney),
        ]}
      />
    </>
  );
}
