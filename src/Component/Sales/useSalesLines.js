import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { lineValue } from '../../../domain/money.js';
import { readSaleLine } from '../../Controller/SalesController.js';
import { useList } from '../../Hooks/useRecords.js';

// A value that is just the price times the units is left blank, so that it follows the units.
const asTyped = ({ qty, value }, price) => ({
  qty: String(Math.abs(qty)),
  value: value === lineValue(qty, price) ? '' : String(Math.abs(value)),
  returned: qty < 0 || value < 0,
});

// The catalogue, each product with what is saved for these parties and month, and `typed` over it.
export default function useSalesLines(
  { kind, month, fromOutletId, toOutletId },
  typed,
) {
  const sales = useList('sales');
  const products = useList('products');
  const saved = useMemo(() => {
    const inMonth = sales.filter(
      sale => sale.kind === kind && sale.month === month,
    );
    const uploaded = keyBy(
      inMonth.filter(sale => sale.source === 'upload'),
      'productId',
    );
    const own = keyBy(
      inMonth.filter(
        sale =>
          sale.source === 'rep' &&
          (sale.fromOutletId ?? undefined) === fromOutletId &&
          (sale.toOutletId ?? undefined) === toOutletId,
      ),
      'productId',
    );
    return sortBy(products, 'name')
      .filter(product => product.active || own[product.id])
      .map(product => ({
        product,
        sale: own[product.id],
        uploaded: product.id in uploaded,
      }));
  }, [sales, products, kind, month, fromOutletId, toOutletId]);

  return saved.map(({ product, sale, uploaded }) => {
    const line =
      typed[product.id] ?? (sale ? asTyped(sale, product.price) : {});
    return {
      id: product.id,
      product,
      sale,
      uploaded,
      line,
      read: readSaleLine(line, product.price),
    };
  });
}
