import { randomUUID } from 'node:crypto';
import omit from 'lodash/omit.js';
import { LIMITS } from '../../../domain/values/limits.js';
import { sql } from '../../db/sql.js';
import { products } from '../../db/tables.js';
import {
  changeOf,
  codeOrNameMatcher,
  indexBy,
  preferring,
  spelling,
} from '../matching.js';
import * as cell from '../reader/cells.js';
import { fold } from '../reader/text.js';
import {
  packSizeColumn,
  PRODUCT_CODE_NAMES,
  PRODUCT_NAMES,
} from '../references.js';
import { lockTables, saveTo } from '../writing.js';

const columns = {
  name: {
    label: 'Name',
    required: true,
    names: [PRODUCT_NAMES[0], 'name', 'product', ...PRODUCT_NAMES.slice(1)],
    cell: cell.text,
    help: 'As reps will see it.',
  },
  price: {
    label: 'Price',
    required: true,
    mayBeBlank: true,
    pickOne: true,
    names: ['price', 'rate, unit price, price per unit', 'ptr, pts, mrp'],
    cell: cell.decimal(0, LIMITS.amount),
    help: 'Of one unit. A new price applies from now on.',
  },
  packSize: { ...packSizeColumn, help: 'Such as 10 tablets.' },
  code: {
    label: 'Code',
    names: ['code', ...PRODUCT_CODE_NAMES, 'erp code, unique code'],
    cell: cell.digits(),
    help: 'Lets a row rename its product.',
  },
  brand: {
    label: 'Brand',
    names: ['brand', 'brand name, brand group, mother brand'],
    cell: cell.text,
    help: 'Targets and reports are added up by it.',
  },
  isNew: {
    label: 'New',
    names: ['is new, new, new product, new launch'],
    cell: cell.choice([
      [true, 'Yes, Y, True, 1, New'],
      [false, 'No, N, False, 0, Existing, Old'],
    ]),
    help: 'Yes for a launch.',
  },
  kind: {
    label: 'Kind',
    names: ['kind, product kind, item kind'],
    cell: cell.choice([
      ['product', 'Product, Medicine, Sample'],
      ['gift', 'Gift, Brand reminder'],
      ['literature', 'Literature, Leaflet, LBL'],
    ]),
    help: 'Product, Gift or Literature. Only a product can be ordered.',
  },
  sampleLimit: {
    label: 'Yearly limit',
    names: ['yearly limit, sample limit'],
    cell: cell.whole(0, LIMITS.callQty),
    help: 'What one doctor may get in a year, if not the company’s limit.',
  },
};

// In a file with no other name for its products, Brand is their name.
const reinterpret = found =>
  found.name?.includes(found.brand?.[0]) ? omit(found, 'brand') : found;

function planner(stored, rows) {
  const named = indexBy(stored, product => fold(product.name));
  const match = codeOrNameMatcher({
    stored,
    rows,
    what: 'product',
    nameIs: 'name and pack size',
  });
  const changes = [];

  function place(values, row) {
    const { name, code, packSize, price, isNew, kind, sampleLimit } = values;
    const pack = fold(packSize ?? '');
    const hasPack = product => fold(product.packSize) === pack;
    const all = named(fold(name));
    const namesakes = pack ? all.filter(hasPack) : preferring(all, hasPack);
    const before = match({
      row,
      code,
      nameKey: `${fold(name)}\n${pack}`,
      namesakes,
      unfitForNew: price === undefined && 'Price is missing',
    });

    const change = changeOf(
      before,
      {
        name: spelling(before?.name, name),
        code: spelling(before?.code, code),
        packSize: spelling(before?.packSize, packSize),
        brand: spelling(before?.brand, values.brand),
        price,
        isNew,
        kind,
        sampleLimit,
      },
      {
        id: randomUUID(),
        packSize: '',
        isNew: false,
        kind: 'product',
        active: true,
      },
    );
    changes.push(change);
    return { changes: [change], show: () => change.after };
  }

  return { place, writes: () => [[saveTo(products), changes]] };
}

export default {
  label: 'Products',
  summary:
    'A row with the code of a stored product, or with its name and pack size, updates it.',
  columns,
  reinterpret,
  lock: lockTables('products'),
  load: tx => tx.rows(sql`select ${products.stored} from products`),
  planner,
};
