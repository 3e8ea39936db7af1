import { Readable } from 'node:stream';
import * as z from 'zod';
import {
  ASSET_FORMATS,
  ASSET_LIMIT,
  ASSET_TOO_LARGE,
} from '../../domain/company/assets.js';
import * as field from '../../domain/values/fields.js';
import { LIMITS } from '../../domain/values/limits.js';
import { invalid, tooLarge } from '../errors.js';
import {
  addAsset,
  bytesOf,
  findAsset,
  listAssets,
  removeAsset,
} from './assets.js';

const params = z.object({ id: field.id() });

export default [
  {
    method: 'GET',
    url: '/admin/products/:id/assets',
    summary: 'List a product’s detailing assets',
    roles: ['admin'],
    params,
    handler: ({ tx, params: { id } }) => listAssets(tx, id),
  },
  {
    method: 'POST',
    url: '/admin/products/:id/assets',
    summary: `Attach ${ASSET_FORMATS} of up to ${ASSET_LIMIT}; the body is the file’s bytes`,
    roles: ['admin'],
    manual: true,
    streamed: true,
    params,
    query: z.object({ name: field.name() }),
    async handler({ transact, params: { id }, query, request: { raw } }) {
      if (raw.headers['content-length'] > LIMITS.assetBytes)
        throw tooLarge(ASSET_TOO_LARGE);
      try {
        return await addAsset(
          transact,
          { productId: id, name: query.name },
          raw.iterator({ destroyOnReturn: false }),
        );
      } catch (error) {
        if (raw.readableAborted) throw invalid('The upload was cut short');
        // A browser reads a refusal only once it has sent everything.
        raw.resume();
        throw error;
      }
    },
  },
  {
    method: 'DELETE',
    url: '/admin/assets/:id',
    summary: 'Remove a detailing asset; past calls keep their viewing times',
    roles: ['admin'],
    manual: true,
    params,
    handler: ({ transact, params: { id } }) => removeAsset(transact, id),
  },
  {
    method: 'GET',
    url: '/assets/:id',
    summary: 'Download a detailing asset',
    roles: ['rep', 'manager', 'admin'],
    manual: true,
    params,
    async handler({ transact, params: { id }, reply }) {
      const asset = await transact(tx => findAsset(tx, id));
      reply.type(asset.contentType).header('content-length', asset.size);
      return Readable.from(bytesOf(transact, asset), { objectMode: false });
    },
  },
];
