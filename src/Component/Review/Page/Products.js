import DataTable from '../../../Content/DataTable';
import Empty from '../../../Control/Display/Empty';
import { useFormat } from '../../../Hooks/useFormat.js';
import { linkFrom, partOf } from '../figures';
import Figure from './Figure';
import Part from './Part';

const TITLE = 'Sales, orders and samples';

export default function Products({ review }) {
  const format = useFormat();
  const { products } = review;
  const column = (key, label, write) => ({
    key,
    label,
    numeric: true,
    width: 116,
    format: write,
  });
  return (
    <Part
      swipes
      title={TITLE}
      note={partOf(products, format)}
      link={linkFrom(review, 'target-achievement', { by: 'product' })}
    >
      <DataTable
        keepGrid
        label={TITLE}
        rows={products.rows}
        totals={products.totals}
        empty={<Empty title="No targets, sales, orders or samples" />}
        columns={[
          { key: 'product', label: 'Product', width: 120 },
          {
            ...column('achievementPct', 'Achievement', format.percent),
            render: figures => (
              <Figure name="achievementPct" {...{ figures, review }} />
            ),
          },
          column('achievedValue', 'Sales', format.wholeMoney),
          column('targetValue', 'Target', format.wholeMoney),
          column('orderValue', 'Orders', format.wholeMoney),
          column('given', 'Samples given', format.number),
          column('balance', 'Samples left', format.number),
        ]}
      />
    </Part>
  );
}
