import { LIMITS } from '../values/limits.js';

// The formats that Android, iOS and browsers all show, by content type.
export const ASSET_TYPES = {
  'image/jpeg': { kind: 'image', extension: 'jpg' },
  'image/png': { kind: 'image', extension: 'png' },
  'image/webp': { kind: 'image', extension: 'webp' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'application/pdf': { kind: 'pdf', extension: 'pdf' },
};

export const ASSET_FORMATS = 'a JPEG, PNG or WebP image, an MP4 video or a PDF';
export const ASSET_LIMIT = `${LIMITS.assetBytes / 1024 / 1024} MB`;
export const ASSET_TOO_LARGE = `This file is larger than the limit of ${ASSET_LIMIT}`;
