// Detailing assets live in the database in chunks. Each chunk moves in a transaction of its own, so
// that neither memory nor the embedded database's one connection is held for a whole file.
import { randomUUID } from 'node:crypto';
import { fileTypeFromBuffer } from 'file-type';
import {
  ASSET_FORMATS,
  ASSET_TOO_LARGE,
  ASSET_TYPES,
} from '../../domain/company/assets.js';
import { LIMITS } from '../../domain/values/limits.js';
import { audit } from '../audit.js';
import { sql } from '../db/sql.js';
import { assets } from '../db/tables.js';
import { invalid, notFound, tooLarge } from '../errors.js';
import { productLabeller } from '../products/products.js';

const CHUNK_BYTES = 512 * 1024;
const CHUNKS_PER_DELETE = 20;

const gone = () => notFound('This detailing asset was removed');

async function* chunksOf(source) {
  let parts = [];
  let held = 0;
  for await (const part of source) {
    parts.push(part);
    held += part.length;
    if (held < CHUNK_BYTES) continue;
    yield Buffer.concat(parts);
    [parts, held] = [[], 0];
  }
  if (held) yield Buffer.concat(parts);
}

async function formatOf(firstBytes) {
  const { mime, ext } = (await fileTypeFromBuffer(firstBytes)) ?? {};
  if (!ASSET_TYPES[mime]) {
    const found = ext
      ? `This is a .${ext} file`
      : 'This file was not recognised';
    throw invalid(`${found}. Use ${ASSET_FORMATS}.`);
  }
  return { kind: ASSET_TYPES[mime].kind, contentType: mime };
}

// Drops the bytes of one asset, and any that an upload cut short by a crash left behind.
async function dropBytes(transact, id) {
  const dropSome = tx =>
    tx.rows(
      sql`delete from asset_chunks where (asset_id, position) in (
         select asset_id, position from asset_chunks where asset_id in (
           select id from assets where deleted and (id = ${id} or created_at < app_now() - interval '1 day'))
         limit ${CHUNKS_PER_DELETE})
       returning position`,
    );
  let dropped;
  do dropped = await transact(dropSome);
  while (dropped.length);
}

async function productNamed(tx, id) {
  const product = await tx.row(sql`select id from products where id = ${id}`);
  if (!product) throw notFound('There is no such product');
  return (await productLabeller(tx))(id);
}

export const listAssets = async (tx, productId) => ({
  productName: await productNamed(tx, productId),
  assets: await tx.rows(
    sql`select ${assets.shown} from assets where product_id = ${productId} and not deleted order by created_at, name`,
  ),
});

export async function findAsset(tx, id) {
  const asset = await tx.row(
    sql`select ${assets.shown} from assets where id = ${id} and not deleted`,
  );
  if (!asset) throw gone();
  return asset;
}

// `source` yields the file's bytes. The asset counts as deleted until the last of them is stored.
export async function addAsset(transact, { productId, name }, source) {
  await transact(tx => productNamed(tx, productId));
  const id = randomUUID();
  let size = 0;
  let position = 0;
  try {
    for await (const bytes of chunksOf(source)) {
      size += bytes.length;
      if (size > LIMITS.assetBytes) throw tooLarge(ASSET_TOO_LARGE);
      const format = position === 0 && (await formatOf(bytes));
      await transact(tx => {
        if (format) {
          tx.send(
            sql`insert into assets (id, product_id, name, kind, content_type, size, deleted)
             values (${id}, ${productId}, ${name}, ${format.kind}, ${format.contentType}, 0, true)`,
          );
        }
        tx.send(
          sql`insert into asset_chunks values (${id}, ${position++}, ${bytes})`,
        );
      });
    }
    if (!size) throw invalid('This file is empty');
  } catch (error) {
    await dropBytes(transact, id);
    throw error;
  }
  return transact(tx => {
    tx.send(
      sql`update assets set size = ${size}, deleted = false where id = ${id}`,
    );
    audit(tx, 'asset.add', { id, productId, name, size });
    return findAsset(tx, id);
  });
}

// The row stays, since past calls name it.
export async function removeAsset(transact, id) {
  await transact(async tx => {
    const { productId, name } = await findAsset(tx, id);
    tx.send(sql`update assets set deleted = true where id = ${id}`);
    audit(tx, 'asset.remove', { id, productId, name });
  });
  await dropBytes(transact, id);
}

export async function* bytesOf(transact, { id, size }) {
  for (let position = 0, sent = 0; sent < size; position++) {
    const chunk = await transact(tx =>
      tx.row(
        sql`select bytes from asset_chunks where asset_id = ${id} and position = ${position}`,
      ),
    );
    if (!chunk) throw gone();
    sent += chunk.bytes.length;
    yield chunk.bytes;
  }
}
