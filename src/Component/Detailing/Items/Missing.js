import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Bar from '../../../Control/Chart/Bar';
import Button from '../../../Control/Button/Button';
import { downloadAsset } from '../../../Controller/AssetController';
import { assetDetail } from '../words';
import StageMessage from './StageMessage';

// Opening a file is a request for it, but a large one may be on mobile data, so it asks first.
const UNASKED_BYTES = 10_000_000;

export default function Missing({ asset, download: { progress, error } }) {
  const dispatch = useDispatch();
  const online = useSelector(state => state.sync.online);
  useEffect(() => {
    if (online && asset.size <= UNASKED_BYTES) dispatch(downloadAsset(asset));
  }, [asset, online, dispatch]);

  if (progress !== undefined) {
    return (
      <StageMessage
        icon="download-outline"
        title="Downloading"
        message={assetDetail(asset)}
      >
        <Bar tone="brand" label="Download" percent={progress * 100} />
      </StageMessage>
    );
  }
  return (
    <StageMessage
      icon="cloud-off-outline"
      title="Not downloaded"
      message={
        online
          ? (error ?? assetDetail(asset))
          : 'You are offline. Download it when you have a connection.'
      }
    >
      {online && (
        <Button
          icon="download-outline"
          title="Download"
          onPress={() => dispatch(downloadAsset(asset))}
        />
      )}
    </StageMessage>
  );
}
