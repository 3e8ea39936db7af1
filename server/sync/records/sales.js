import { isSold } from '../../../domain/calls/samples.js';
import { monthOf } from '../../../domain/dates/dates.js';
import { saleId } from '../../../domain/records/ids.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { lineValue } from '../../../domain/values/money.js';
import { saleFault } from '../../../domain/sales/saleParties.js';
import { pricesOfMonth } from '../../../domain/sales/sales.js';
import { jsonList, sql } from '../../db/sql.js';
import { invalid } from '../../errors.js';
import { HOLDINGS, listingsOf, outletFinder } from '../references.js';

function requireOwnEntry(sale) {
  if (sale?.source === 'upload')
    throw invalid('Sales that the office uploaded cannot be changed');
}

export default {
  remove: requireOwnEntry,

  async load(records, { tx }) {
    const outletIds = records.flatMap(sale => [
      sale.fromOutletId,
      sale.toOutletId,
    ]);
    const facts = await tx.row(
      sql`select ${HOLDINGS} as holdings, ${listingsOf(outletIds)} as listings,
         ${jsonList(sql`select id, kind, prices from products
           where id = any (${records.map(sale => sale.productId)})`)} as products`,
    );
    return {
      findOutlet: outletFinder(facts),
      products: new Map(facts.products.map(product => [product.id, product])),
    };
  },

  build(record, before, { user, findOutlet, products }) {
    requireOwnEntry(before);
    if (record.id !== saleId(user.id, record))
      throw invalid('The id is not that of this sale');
    if (record.month > monthOf(user.today))
      throw invalid('Sales cannot be entered for a month that has not begun');
    const product = products.get(record.productId);
    if (!product) throw invalid('The product does not exist');
    if (!before && !isSold(product))
      throw invalid('Gifts and literature are not sold');

    const when = { recordedAt: record.recordedAt, orShared: true };
    const seller =
      record.fromOutletId &&
      findOutlet(record.fromOutletId, when, 'The seller');
    const buyer =
      record.toOutletId && findOutlet(record.toOutletId, when, 'The buyer');
    const fault =
      seller || buyer
        ? saleFault(record.kind, seller, buyer)
        : 'Choose the stockist';
    if (fault) throw invalid(fault);
    const value =
      record.value ??
      lineValue(
        record.qty,
        pricesOfMonth(record.month, user.timeZone)(product),
      );
    if (Math.abs(value) > LIMITS.bulkValue)
      throw invalid('The value is too large');

    const { territoryId } = buyer ?? seller;
    return {
      ...record,
      value,
      source: 'rep',
      fromName: seller?.name,
      toName: buyer?.name,
      territoryId,
    };
  },
};
