import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { sortByName } from '../../../domain/values/search.js';
import { isSold } from '../../../domain/calls/samples.js';
import { productLabel } from '../../../domain/values/labels.js';
import { hasTypedValue, pricesOfMonth } from '../../../domain/sales/sales.js';
import { readSaleLine } from '../../Controller/SalesController.js';
import { useList, useSettings } from '../../Hooks/useRecords.js';

// A value that was not typed is left blank, so that it follows the units.
const asTyped = (sale, product) => ({
  qty: String(Math.abs(sale.qty)),
  value: hasTypedValue(sale, product) ? String(Math.abs(sale.value)) : '',
  returned: sale.qty < 0 || sale.value < 0,
});

// The catalogue, each product with what is saved for these parties and month, and `typed` over it.
export default function useSalesLines(
  { kind, month, fromOutletId, toOutletId },
  typed,
) {
  const sales = useList('sales');
  const products = useList('products');
  const { timeZone } = useSettings();
  const saved = useMemo(() => {
    const priceOf = pricesOfMonth(month, timeZone);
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
    return sortByName(sortBy(products, 'packSize'))
      .filter(product => (product.active && isSold(product)) || own[product.id])
      .map(product => ({
        product,
        label: productLabel(products, product.id),
        price: priceOf(product),
        sale: own[product.id],
        uploaded: product.id in uploaded,
      }));
  }, [sales, products, kind, month, fromOutletId, toOutletId, timeZone]);

  return saved.map(row => {
    const { product, sale, price } = row;
    const line = typed[product.id];
    return {
      ...row,
      id: product.id,
      line: line ?? (sale ? asTyped(sale, product) : {}),
      read: line ? readSaleLine(line, price) : sale,
    };
  });
}
