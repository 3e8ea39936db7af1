import memoize from 'lodash/memoize.js';
import { amountsOf, cellKey } from '../../../domain/targets/targets.js';
import { productLabel } from '../../../domain/values/labels.js';
import { sql } from '../../db/sql.js';
import { targets } from '../../db/tables.js';
import { loadCells, newTargetFault } from '../../targets/cells.js';
import { lockTargets } from '../../targets/targets.js';
import { quoted, reject } from '../faults.js';
import { changeOf, Claims, distinct, indexBy } from '../matching.js';
import { HEADQUARTERS_NAMES, TERRITORY_NAMES } from '../places.js';
import * as cell from '../reader/cells.js';
import { fold } from '../reader/text.js';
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

const KINDS = ['target', 'tgt'];
// What offices write in place of a rep's name.
const VACANT = /^\(?vacan(t|cy)\)?$/i;

const qty = qtyColumn(KINDS, 0, 'Whole units.');
const columns = {
  rep: { ...repColumn, or: 'territory' },
  territory: {
    label: 'Territory',
    names: [...TERRITORY_NAMES, ...HEADQUARTERS_NAMES],
    cell: cell.text,
    help: 'Its name or headquarters, in place of a rep. The target goes to whoever holds it.',
  },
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

const isForTerritory = ({ rep, territory }) =>
  territory && (!rep || VACANT.test(rep));

async function load(tx, rows) {
  const months = new Set(distinct(rows, values => values.month));
  for (const { values } of rows)
    Object.keys(values.months ?? {}).forEach(month => months.add(month));
  const references = await loadReferences(tx);
  const territories = await tx.rows(
    sql`select id, name, headquarters from territories`,
  );
  const stored = await loadCells(tx, {
    months: [...months],
    repIds: repIdsNamed(references, rows),
    territoryIds: rows.some(({ values }) => isForTerritory(values))
      ? territories.map(({ id }) => id)
      : [],
  });
  return { ...references, territories, stored };
}

function territoryFinder({ territories }) {
  const named = indexBy(territories, one => fold(one.name));
  const basedAt = indexBy(territories, one => fold(one.headquarters));
  return memoize(text => {
    const key = fold(text);
    const found = named(key).length ? named(key) : basedAt(key);
    if (found.length > 1)
      reject(
        `${quoted(text)} could mean ${found.length} territories. Give the territory’s name.`,
      );
    return found[0] ?? reject(`Unknown territory ${quoted(text)}`);
  });
}

function planner({ stored, ...references }) {
  const findRep = repFinder(references);
  const findTerritory = territoryFinder(references);
  const findProduct = productFinder(references);
  const repClaims = new Claims('rep, product and month');
  const territoryClaims = new Claims('territory, product and month');
  const holderClaims = new Claims(
    'product and month, for this rep’s territory',
  );
  const all = [];

  // Refuses a cell that an earlier row has set, and gives what to claim for this one.
  function claimsFor(target) {
    const key = cellKey(target);
    if (target.repId) {
      repClaims.check(key);
      holderClaims.check(key);
      return [[repClaims, key]];
    }
    const repKey = stored.repKeyOf(target);
    territoryClaims.check(key);
    repClaims.check(repKey);
    return [
      [territoryClaims, key],
      [holderClaims, repKey],
    ];
  }

  function place(values, row) {
    const territory = isForTerritory(values)
      ? findTerritory(values.territory)
      : undefined;
    const rep = territory ? undefined : findRep(values.rep);
    const product = findProduct(values);
    const figures = values.months ?? { [values.month]: values.qty };
    const claimed = [];
    const changes = Object.entries(figures).map(([month, units]) => {
      const fresh = {
        repId: rep?.id,
        territoryId: territory?.id,
        productId: product.id,
        month,
      };
      claimed.push(...claimsFor(fresh));
      const amounts = stored.amountsOf(fresh);
      const before = amounts && { ...fresh, ...amounts };
      const fault = !before && newTargetFault({ rep, product, month });
      if (fault) reject(fault);
      // A value that was set by hand stays for as long as its quantity does.
      const value =
        values.value ??
        (before?.qty === units ? before.value : valueAtPrice(units, product));
      return changeOf(before, { qty: units, value }, fresh);
    });
    claimed.forEach(([claims, key]) => claims.add(key, row));
    all.push(...changes);
    return {
      changes,
      showBefore: () =>
        Object.fromEntries(
          changes.map(({ before, after }) => [after.month, before?.qty]),
        ),
      show: () => ({
        ...(values.months ?? changes[0].after),
        rep: rep?.email,
        territory: territory?.name,
        product: productLabel(references.products, product.id),
      }),
    };
  }

  const save = (tx, changes) =>
    targets.save(
      tx,
      changes.flatMap(({ after }) =>
        stored.rowsToSave(after, amountsOf(after)),
      ),
    );
  return { place, writes: () => [[save, all]] };
}

export default {
  label: 'Targets',
  summary:
    'A row for each rep or territory, product and month. Or leave out Month, Quantity and Value, and give a column of quantities for each month, headed Apr-27, May-27 and so on.',
  columns,
  monthsAcross: { replaces: ['month', 'qty', 'value'], cell: qty.cell },
  lock: lockTargets,
  load,
  planner,
};
