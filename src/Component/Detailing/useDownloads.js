import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { locateAsset } from '../../Controller/AssetController';
import { selectDownloads } from '../../Redux/downloadsSlice';

// The downloads by asset id. An asset has none until the device has been asked for it.
export default function useDownloads(assets) {
  const dispatch = useDispatch();
  useEffect(() => {
    assets.forEach(asset => dispatch(locateAsset(asset)));
  }, [assets, dispatch]);
  return useSelector(selectDownloads);
}
