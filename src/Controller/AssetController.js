// Keeps a rep's detailing assets on the device. A failed download is kept in the store, never thrown.
import { ASSET_TYPES } from '../../domain/company/assets.js';
import { downloadChanged, selectDownloads } from '../Redux/downloadsSlice.js';
import { selectList } from '../Redux/selectors.js';

const fileOf = ({ id, contentType }, { scope }) => ({
  scope,
  id,
  extension: ASSET_TYPES[contentType].extension,
});

const isSettled = download => download?.uri || download?.progress !== undefined;

const tracked = (asset, work) => async (dispatch, getState, services) => {
  const { workspace } = services;
  if (!workspace || isSettled(selectDownloads(getState())[asset.id])) return;
  const report = download =>
    services.workspace === workspace &&
    dispatch(downloadChanged({ id: asset.id, ...download }));
  try {
    await work({ ...services, file: fileOf(asset, workspace), report });
  } catch (error) {
    report({ error: error.message });
  }
};

// Finds out whether the device already has the asset.
export const locateAsset = asset => (dispatch, getState) =>
  dispatch(
    tracked(asset, async ({ device, file, report }) => {
      const uri = await device.files.assetUri(file);
      if (uri || !selectDownloads(getState())[asset.id]) report({ uri });
    }),
  );

export const downloadAsset = asset =>
  tracked(asset, async ({ api, device: { files }, file, report }) => {
    report({ progress: 0 });
    if (!(await files.assetUri(file))) {
      await api.authorized(headers =>
        files.downloadAsset({
          ...file,
          url: api.urlOf(asset.url),
          headers,
          onProgress: progress => report({ progress }),
        }),
      );
    }
    report({ uri: await files.assetUri(file) });
  });

// One at a time, for as long as `goOn(state)` holds.
export const downloadAssets =
  (assets, goOn = state => state.sync.online) =>
  async (dispatch, getState) => {
    for (const asset of assets)
      if (goOn(getState())) await dispatch(downloadAsset(asset));
  };

// After a sync on Wi-Fi: drops the assets that were removed, and fetches those that are missing.
export const refreshAssets = () => async (dispatch, getState, services) => {
  const { workspace, device } = services;
  const onWifi = state => state.sync.wifi && services.workspace === workspace;
  if (!workspace || workspace.refreshingAssets || !onWifi(getState())) return;
  workspace.refreshingAssets = true;
  const assets = selectList('assets')(getState());
  // Tidying is tried again after the next sync, and must not hold up the downloads.
  await Promise.allSettled([
    device.files.removeAssetsExcept(
      workspace.scope,
      assets.map(asset => asset.id),
    ),
  ]);
  await dispatch(downloadAssets(assets, onWifi));
  workspace.refreshingAssets = false;
};
