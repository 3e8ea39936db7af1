import { ASSET_TOO_LARGE } from '../../domain/company/assets.js';
import { LIMITS } from '../../domain/values/limits.js';
import { mutation, query } from './endpoints.js';

const assetsOf = productId =>
  `/admin/products/${encodeURIComponent(productId)}/assets`;

export const listAssets = query((api, productId) =>
  api.get(assetsOf(productId)),
);

export const addAsset = mutation(async (api, productId, file, onProgress) => {
  // A browser sends the whole file before it reads a refusal.
  if (file.size > LIMITS.assetBytes) throw new Error(ASSET_TOO_LARGE);
  const name = file.name.replace(/(.)\.\w+$/, '$1').slice(0, LIMITS.nameLength);
  return api.upload(assetsOf(productId), file, {
    params: { name },
    onProgress,
  });
});

export const removeAsset = mutation((api, id) =>
  api.delete(`/admin/assets/${id}`),
);
