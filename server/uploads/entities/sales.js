import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { isSold } from '../../../domain/calls/samples.js';
import { productLabel } from '../../../domain/values/labels.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { sumMoney } from '../../../domain/values/money.js';
import { sql } from '../../db/sql.js';
import { sales } from '../../db/tables.js';
import { redirector } from '../../merges/redirector.js';
import { reject } from '../faults.js';
import { changeOf, distinct, indexBy } from '../matching.js';
import * as cell from '../reader/cells.js';
import {
  loadReferences,
  productColumns,
  productFinder,
  qtyColumn,
  repColumn,
  repIdsNamed,
  valueAtPrice,
  valueColumn,
} from '../references.js';
import { loadParties, partyFinder } from '../saleParties.js';
import { lockUploads, saveTo } from '../writing.js';

const KINDS = ['sale', 'sales', 'net', 'sold'];

const columns = {
  kind: {
    label: 'Kind',
    required: true,
    names: ['kind, sale kind, sale type, sales type', 'type'],
    cell: cell.choice([
      ['primary', 'Primary, Primary sale, Primary sales, Pri, P'],
      ['secondary', 'Secondary, Secondary sale, Secondary sales, Sec, S'],
    ]),
    help: 'Primary (company to stockist) or Secondary (stockist to chemist).',
  },
  month: {
    label: 'Month',
    required: true,
    names: [
      'month, sale month, sales month, month year, year month, period',
      'date, invoice date, bill date',
    ],
    cell: cell.month,
    help: 'Such as 2027-04 or Apr-27.',
  },
  ...productColumns,
  qty: qtyColumn(KINDS, -LIMITS.bulkQty, 'Whole units. Returns are negative.'),
  value: valueColumn(KINDS, -LIMITS.bulkValue),
  from: {
    label: 'From',
    names: [
      'from, seller, seller code, from code',
      'seller name, from name, sold by',
      'stockist code, distributor code',
      'stockist, stockist name, distributor, distributor name, super stockist',
    ],
    cell: cell.digits(),
    help: 'The code or name of the stockist that sold. Blank for a primary sale.',
  },
  to: {
    label: 'To',
    names: [
      'to, buyer, buyer code, to code',
      'buyer name, to name, sold to',
      'chemist code, retailer code, customer code',
      'chemist, chemist name, pharmacy name, retailer, retailer name, customer, customer name',
      'party code',
      'party, party name',
    ],
    cell: cell.digits(),
    help: 'The code or name of the buyer.',
  },
  rep: {
    ...repColumn,
    required: false,
    help: 'The rep’s e-mail. If blank, the one rep of the buyer’s territory, else of the seller’s.',
  },
};

const keyOf = (sale, { idOf }) =>
  [
    sale.repId,
    sale.month,
    sale.kind,
    sale.productId,
    idOf(sale.fromOutletId),
    idOf(sale.toOutletId),
  ].join();

const load = async (tx, rows) => ({
  ...(await loadReferences(tx)),
  ...(await loadParties(tx, rows)),
  merges: await tx.rows(
    sql`select id, json_build_object('id', merged_into) as survivor from outlets where merged_into is not null`,
  ),
  sales: await tx.rows(
    sql`select ${sales.stored} from sales
      where source = 'upload' and not deleted and month = any (${distinct(rows, values => values.month)})`,
  ),
});

// Gives `find(sale, namesRep)`, which lists what a row replaces. A file that is sent again after a
// handover finds its sales where they were first credited, so that they do not count twice.
function storedFinder(stored, rows, redirect) {
  const storedUnder = indexBy(stored.sales, sale => keyOf(sale, redirect));
  const named = new Set(repIdsNamed(stored, rows));
  const holdingsOf = indexBy(
    stored.holdings.filter(({ repId }) => !named.has(repId)),
    holding => holding.territoryId,
  );
  const takenBy = new Map();
  return (sale, namesRep) => {
    const holders = namesRep ? [] : holdingsOf(sale.territoryId);
    for (const { repId } of [sale, { repId: null }, ...holders]) {
      const found = storedUnder(keyOf({ ...sale, repId }, redirect));
      if (found.length && !takenBy.has(found)) takenBy.set(found, sale.repId);
      if (takenBy.get(found) === sale.repId) return found;
    }
    return [];
  };
}

// A month that was partly uploaded before a handover goes to the successor, with its target, once its figure
// changes. The first row is marked deleted, which is how the earlier rep's phone learns of it.
function withNewRep(net) {
  const { action, before, after, repId } = net;
  if (action !== 'updated' || after.repId === repId) return [net];
  return [
    { ...net, after: { ...before, deleted: true } },
    { ...net, after: { ...after, id: randomUUID(), repId } },
  ];
}

function planner(stored, rows) {
  const findProduct = productFinder(stored);
  const findParties = partyFinder(stored);
  const redirect = redirector(stored.merges);
  const findStored = storedFinder(stored, rows, redirect);
  const nets = new Map();

  function place(values) {
    const { kind, month, qty } = values;
    const product = findProduct(values);
    if (!isSold(product))
      reject(`${product.name} is a gift or literature, which is not sold`);
    const { seller, buyer, rep, territoryId } = findParties(values);
    if (qty * values.value < 0)
      reject(
        'Quantity and value have opposite signs. For a return, both are negative.',
      );
    const value = values.value ?? valueAtPrice(qty, product);
    const sale = {
      repId: rep.id,
      kind,
      month,
      productId: product.id,
      fromOutletId: seller?.id,
      toOutletId: buyer?.id,
      fromName: seller?.name,
      toName: buyer?.name,
      territoryId,
    };

    const key = keyOf(sale, redirect);
    const net = nets.get(key) ?? { qty: 0, value: 0 };
    const sum = { qty: net.qty + qty, value: sumMoney([net.value, value]) };
    if (
      Math.abs(sum.qty) > LIMITS.bulkQty ||
      Math.abs(sum.value) > LIMITS.bulkValue
    )
      reject('With the earlier rows for this sale, the total is too large');
    const valued = net.valued || values.value !== undefined;
    // Sales that were stored under two outlets before their merge stay, and the first makes up the total.
    const [before, ...others] = findStored(sale, Boolean(values.rep));
    const own = {
      qty: sum.qty - sumBy(others, 'qty'),
      value: sumMoney([sum.value, ...others.map(other => -other.value)]),
    };
    // Sending a file again after a price has changed must not value its sales anew.
    const change = changeOf(
      before,
      {
        ...((valued || before?.qty !== own.qty) && own),
        repId: before?.repId ?? rep.id,
      },
      {
        ...sale,
        id: randomUUID(),
        source: 'upload',
        deleted: false,
        rev: 1,
        digests: [],
      },
    );
    // The rows of one sale share this object, so each counts as what their net does.
    nets.set(key, Object.assign(net, sum, change, { valued, repId: rep.id }));
    return {
      changes: [net],
      show: () => ({
        kind,
        month,
        qty,
        value,
        product: productLabel(stored.products, product.id),
        from: seller?.name,
        to: buyer?.name,
        rep: rep.email ?? 'Vacant',
      }),
    };
  }

  return {
    place,
    writes: () => [[saveTo(sales), [...nets.values()].flatMap(withNewRep)]],
  };
}

export default {
  label: 'Sales',
  summary:
    'Rows for the same rep, kind, seller, buyer, product and month are added up, and replace what an earlier upload stored for them.',
  columns,
  lock: lockUploads('sales'),
  load,
  planner,
};
