import fs from 'node:fs';

const MEDIA = new URL('../../server/demo/media/', import.meta.url);
export const BYTES = { 'content-type': 'application/octet-stream' };

// card.png, launch.mp4 (40 seconds) or leaflet.pdf.
export const demoFile = name => fs.readFileSync(new URL(name, MEDIA));

export const assetsPath = (product, name) =>
  `/admin/products/${product.id}/assets?${new URLSearchParams({ name })}`;

export const attach = (admin, product, name, bytes) =>
  admin.post(assetsPath(product, name), bytes, BYTES);
