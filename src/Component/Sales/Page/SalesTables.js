import groupBy from 'lodash/groupBy.js';
import { totalOf } from '../../../../domain/sales/sales.js';
import DataTable from '../../../Content/DataTable';
import Section from '../../../Content/Section';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useProductLabel } from '../../../Hooks/useRecords.js';

export function ByProduct({ sales }) {
  const format = useFormat();
  const labelOf = useProductLabel();
  const rows = Object.entries(groupBy(sales, 'productId')).map(
    ([id, lines]) => ({
      product: labelOf(id),
      ...totalOf(lines),
    }),
  );
  return (
    rows.length > 0 && (
      <Section title="By product">
        <DataTable
          keepGrid
          label="Sales by product"
          rows={rows}
          totals={totalOf(sales)}
          initialSort={{ key: 'value', descending: true }}
          columns={[
            { key: 'product', label: 'Product' },
            {
              key: 'qty',
              label: 'Units',
              numeric: true,
              width: 80,
              format: format.number,
            },
            {
              key: 'value',
              label: 'Value',
              numeric: true,
              width: 120,
              format: format.exactMoney,
            },
          ]}
        />
      </Section>
    )
  );
}

export function ByMonth({ sales, months, onMonth }) {
  const format = useFormat();
  const valuesOf = matches => {
    const { primary, secondary } = groupBy(sales.filter(matches), 'kind');
    return {
      primary: primary && totalOf(primary).value,
      secondary: secondary && totalOf(secondary).value,
    };
  };
  const figure = { numeric: true, width: 116, format: format.wholeMoney };
  return (
    <Section title="By month">
      <DataTable
        keepGrid
        label="Sales by month"
        rows={months.map(month => ({
          month,
          ...valuesOf(sale => sale.month === month),
        }))}
        totals={valuesOf(sale => months.includes(sale.month))}
        onRowPress={row => onMonth(row.month)}
        columns={[
          {
            key: 'month',
            label: 'Month',
            width: 100,
            // "Feb 27" would read as a date.
            format: month => format.shortMonth(month).replace(' ', ' ’'),
          },
          { key: 'primary', label: 'Primary', ...figure },
          { key: 'secondary', label: 'Secondary', ...figure },
        ]}
      />
    </Section>
  );
}
