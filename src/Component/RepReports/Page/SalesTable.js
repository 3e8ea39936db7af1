import groupBy from 'lodash/groupBy.js';
import { totalOf } from '../../../../domain/sales/sales.js';
import DataTable from '../../../Content/DataTable';
import Section from '../../../Content/Section';
import Empty from '../../../Control/Display/Empty';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useProductLabel } from '../../../Hooks/useRecords.js';

export default function SalesTable({ title, sales }) {
  const format = useFormat();
  const labelOf = useProductLabel();
  const rows = Object.entries(groupBy(sales, 'productId')).map(
    ([id, lines]) => ({ id, product: labelOf(id), ...totalOf(lines) }),
  );
  const columns = [
    { key: 'product', label: 'Product', width: 120 },
    {
      key: 'qty',
      label: 'Units',
      numeric: true,
      width: 70,
      format: format.number,
    },
    {
      key: 'value',
      label: 'Value',
      numeric: true,
      width: 120,
      format: format.exactMoney,
    },
  ];
  return (
    <Section title={title}>
      <DataTable
        keepGrid
        label={title}
        columns={columns}
        rows={rows}
        keyOf={row => row.id}
        totals={{ product: 'Total', ...totalOf(sales) }}
        initialSort={{ key: 'value', descending: true }}
        empty={
          <Empty
            icon="chart-line"
            title={`No ${title.toLowerCase()} in this month`}
          />
        }
      />
    </Section>
  );
}
