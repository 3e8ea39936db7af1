import { randomUUID } from 'node:crypto';
import { productLabel } from '../../domain/values/labels.js';
import { product as productRules } from '../../domain/company/masters.js';
import { audit } from '../audit.js';
import { alphabetical, sql } from '../db/sql.js';
import { products } from '../db/tables.js';
import { notFound } from '../errors.js';

export const listProducts = tx =>
  tx.rows(
    sql`select ${products.shown} from products order by ${alphabetical(sql`name`)}, pack_size`,
  );

// Resolves to `id` → the product's label.
export async function productLabeller(tx) {
  const catalogue = await tx.rows(
    sql`select id, name, pack_size, code from products`,
  );
  return id => productLabel(catalogue, id);
}

const findProduct = (tx, id) =>
  tx.row(sql`select ${products.shown} from products where id = ${id}`);

export async function saveProduct(tx, id, given) {
  const before = id && (await findProduct(tx, id));
  if (id && !before) throw notFound('There is no such product');
  const { kind = 'product', brand, sampleLimit } = { ...before, ...given };
  const product = {
    ...given,
    kind,
    brand,
    sampleLimit,
    id: id ?? randomUUID(),
  };
  products.save(tx, [product]);
  audit(tx, 'product.save', {
    ...product,
    ...(before &&
      before.price !== product.price && { earlierPrice: before.price }),
  });
  return findProduct(tx, product.id);
}

export async function changeProduct(tx, id, change) {
  tx.send(sql`select from products where id = ${id} for no key update`);
  const before = await findProduct(tx, id);
  return saveProduct(
    tx,
    id,
    before && productRules.parse({ ...before, ...change }),
  );
}
