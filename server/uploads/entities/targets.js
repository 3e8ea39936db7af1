import { productLabel } from '../../../domain/values/labels.js';
import { sql } from '../../db/sql.js';
import { targets } from '../../db/tables.js';
import { lockTargets } from '../../targets/targets.js';
import { changeOf, Claims, distinct } from '../matching.js';
import * as cell from '../reader/cells.js';
import {
  loadReferences,
  productColumns,
  productFinder,
  qtyColumn,
  repColumn,
  repFinder,
  repIdsNamed,
  valueAtPrice,
  valueColumn,
} from '../references.js';
import { saveTo } from '../writing.js';

const KINDS = ['target', 'tgt'];

const qty = qtyColumn(KINDS, 0, 'Whole units.');
const columns = {
  rep: repColumn,
  ...productColumns,
  month: {
    label: 'Month',
    required: true,
    names: ['month, target month, month year, year month, period'],
    cell: cell.month,
    help: 'Such as 2027-04 or Apr-27.',
  },
  qty,
  value: valueColumn(KINDS, 0),
};

const keyOf = ({ repId, month, productId }) => repId + month + productId;

async function load(tx, rows) {
  const months = new Set(distinct(rows, values => values.month));
  for (const { values } of rows)
    Object.keys(values.months ?? {}).forEach(month => months.add(month));
  const references = await loadReferences(tx);
  return {
    ...references,
    stored: await tx.rows(
      sql`select ${targets.stored} from targets
        where month = any (${[...months]}) and rep_id = any (${repIdsNamed(references, rows)}) and not deleted`,
    ),
  };
}

function planner({ stored, ...references }) {
  const findRep = repFinder(references);
  const findProduct = productFinder(references);
  const byKey = new Map(stored.map(target => [keyOf(target), target]));
  const claims = new Claims('rep, product and month');
  const all = [];

  function place(values, row) {
    const rep = findRep(values.rep);
    const product = findProduct(values);
    const figures = values.months ?? { [values.month]: values.qty };
    const keys = [];
    const changes = Object.entries(figures).map(([month, units]) => {
      const fresh = {
        repId: rep.id,
        productId: product.id,
        month,
        deleted: false,
      };
      const key = keyOf(fresh);
      claims.check(key);
      keys.push(key);
      const before = byKey.get(key);
      // A value that was set by hand stays for as long as its quantity does.
      const value =
        values.value ??
        (before?.qty === units ? before.value : valueAtPrice(units, product));
      return changeOf(before, { qty: units, value }, fresh);
    });
    keys.forEach(key => claims.add(key, row));
    all.push(...changes);
    return {
      changes,
      showBefore: () =>
        Object.fromEntries(
          changes.map(({ before, after }) => [after.month, before?.qty]),
        ),
      show: () => ({
        ...(values.months ?? changes[0].after),
        rep: rep.email,
        product: productLabel(references.products, product.id),
      }),
    };
  }

  return { place, writes: () => [[saveTo(targets), all]] };
}

export default {
  label: 'Targets',
  summary:
    'A row for each rep, product and month. Or leave out Month, Quantity and Value, and give a column of quantities for each month, headed Apr-27, May-27 and so on.',
  columns,
  monthsAcross: { replaces: ['month', 'qty', 'value'], cell: qty.cell },
  lock: lockTargets,
  load,
  planner,
};
