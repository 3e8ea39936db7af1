export { assetUri, downloadAsset, removeAssetsExcept } from './assets';
export { pickFile, saveDownload, saveText } from './documents';
