const KB = 1024;

export const KINDS = {
  image: { label: 'Image', icon: 'image-outline' },
  video: { label: 'Video', icon: 'video-outline' },
  pdf: { label: 'PDF', icon: 'file-document-outline' },
};

export const assetName = asset => asset?.name ?? 'Removed asset';

export const duration = seconds =>
  seconds < 60
    ? `${seconds} s`
    : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;

export const fileSize = bytes =>
  bytes < KB * KB
    ? `${Math.ceil(bytes / KB)} kB`
    : `${(bytes / KB / KB).toFixed(1)} MB`;

export const assetDetail = ({ kind, size }) =>
  `${KINDS[kind].label} · ${fileSize(size)}`;
