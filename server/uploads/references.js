// The rep, product, quantity and value columns that targets, sales and dispatches share.
import memoize from 'lodash/memoize.js';
import { LIMITS } from '../../domain/values/limits.js';
import { lineValue } from '../../domain/values/money.js';
import { sql } from '../db/sql.js';
import { WAS_REP } from '../users/postings.js';
import { quoted, reject } from './faults.js';
import { codeKey, distinct, indexBy, preferring } from './matching.js';
import * as cell from './reader/cells.js';
import { fold, isBlank } from './reader/text.js';

export const PRODUCT_NAMES = [
  'product name, name of product, name of the product',
  'item name, item, sku name',
  'brand name, brand',
];
export const PRODUCT_CODE_NAMES = [
  'product code',
  'item code, sku code, sku, material code',
];
export const packSizeColumn = {
  label: 'Pack size',
  names: ['pack size, pack, packing, packaging'],
  cell: cell.text,
};

export const repColumn = {
  label: 'Rep',
  required: true,
  names: [
    'rep email, employee email, mr email, user email, rep email id, employee email id',
    'email, email id, email address, mail id',
    'rep, representative, employee, mr',
    'rep name, employee name, mr name',
  ],
  cell: cell.text,
  help: 'The rep’s e-mail.',
};

export const productColumns = {
  product: {
    label: 'Product',
    required: true,
    or: 'productCode',
    names: ['product', ...PRODUCT_NAMES],
    cell: cell.reference,
    help: 'Its name or its code.',
  },
  productCode: {
    label: 'Product code',
    names: [...PRODUCT_CODE_NAMES, 'code'],
    cell: cell.reference,
  },
  packSize: { ...packSizeColumn, cell: cell.reference },
  description: { label: 'Description', cell: cell.reference },
};

// `kinds` are the words that offices put before Qty or Value in this upload's headings.
const headings = (kinds, nouns) =>
  nouns
    .flatMap(noun => [noun, ...kinds.map(kind => `${kind} ${noun}`)])
    .join(', ');

export const qtyColumn = (kinds, min, help) => ({
  label: 'Quantity',
  required: true,
  names: [headings(kinds, ['qty', 'quantity', 'units'])],
  cell: cell.whole(min, LIMITS.bulkQty),
  help,
});

export const valueColumn = (kinds, min) => ({
  label: 'Value',
  names: [headings(kinds, ['value', 'amount', 'amt'])],
  cell: cell.decimal(min, LIMITS.bulkValue),
  help: 'Quantity × the current price if blank.',
});

export function valueAtPrice(qty, { price }) {
  const value = lineValue(qty, price);
  return Math.abs(value) > LIMITS.bulkValue
    ? reject('Quantity × price is too large a value')
    : value;
}

export const loadReferences = async tx => ({
  users: await tx.rows(
    sql`select id, email, name, role, active, joined_on, territory_ids, ${WAS_REP} as was_rep from users`,
  ),
  products: await tx.rows(
    sql`select id, name, code, pack_size, price, kind from products`,
  ),
});

export function repIdsNamed({ users }, rows) {
  const named = new Set(distinct(rows, values => values.rep).map(fold));
  return users
    .filter(user => named.has(fold(user.email)) || named.has(fold(user.name)))
    .map(user => user.id);
}

export function repFinder({ users }, isRep = ({ role }) => role === 'rep') {
  const withEmail = indexBy(users, user => fold(user.email));
  const reps = users.filter(isRep);
  const named = indexBy(reps, user => fold(user.name));
  return memoize(text => {
    const found = (text.includes('@') ? withEmail : named)(fold(text));
    if (!found.length) reject(`Unknown rep ${quoted(text)}`);
    if (found.length > 1)
      reject(
        `${found.length} reps are called ${quoted(text)}. Give the e-mail.`,
      );
    return isRep(found[0]) ? found[0] : reject(`${quoted(text)} is not a rep`);
  });
}

export function productFinder({ products }) {
  const withCode = indexBy(products, codeKey);
  const unbracketed = text => fold(text).replace(/[(),·]/g, '');
  const named = indexBy(products, one => fold(one.name));
  const namedWithPack = indexBy(products, one =>
    unbracketed(one.name + one.packSize),
  );

  function byName(text, packSize) {
    const found = [...new Set([...withCode(fold(text)), ...named(fold(text))])];
    const hasPack = one => fold(one.packSize) === fold(packSize ?? '');
    const possible = (
      found.length ? found : namedWithPack(unbracketed(text))
    ).filter(one => !packSize || !one.packSize || hasPack(one));
    return preferring(possible, hasPack);
  }

  // NA or a dash means nothing, unless a product really has it.
  const packs = new Set(products.map(one => fold(one.packSize)));
  const unlessBlank = (text, isStored) =>
    text && isBlank(text) && !isStored(fold(text)) ? undefined : text;

  function find(values) {
    const isCode = key => withCode(key).length;
    const productCode = unlessBlank(values.productCode, isCode);
    const product = unlessBlank(
      values.product,
      key => isCode(key) || named(key).length,
    );
    const packSize = unlessBlank(values.packSize, key => packs.has(key));
    if (!product && !productCode) reject('Product is missing');
    // An export gives the name beside a code, which may be another product's name.
    const ofName = preferring(
      product ? byName(product, packSize) : [],
      one => fold(one.name) === fold(values.description ?? ''),
    );
    const found = productCode ? withCode(fold(productCode)) : ofName;
    const subject = quoted(productCode ?? product);
    if (!found.length)
      reject(
        `Unknown product ${subject}${packSize && !productCode ? ` in the pack ${quoted(packSize)}` : ''}`,
      );
    if (found.length > 1)
      reject(
        `${subject} could mean ${found.length} products. Give its code or its pack size.`,
      );
    if (ofName.length && !ofName.includes(found[0]))
      reject(
        `The code ${subject} belongs to ${found[0].name}, not to ${quoted(product)}`,
      );
    return found[0];
  }

  return memoize(
    find,
    one =>
      `${one.product}\n${one.productCode}\n${one.packSize}\n${one.description}`,
  );
}
