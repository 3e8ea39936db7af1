import sumBy from 'lodash/sumBy.js';
import { useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Screen from '../../Content/Screen';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import List from '../../Control/List/List';
import ListRow from '../../Control/List/ListRow';
import Notice from '../../Control/Display/Notice';
import Pill from '../../Control/Display/Pill';
import { downloadAssets } from '../../Controller/AssetController';
import { useFormat } from '../../Hooks/useFormat';
import {
  selectAssetsByProduct,
  selectProductsByName,
} from '../../Redux/callSelectors';
import Player from './Page/Player';
import useDownloads from './useDownloads';
import { assetDetail, fileSize, KINDS } from './words';

function pillOf(download) {
  if (!download) return null;
  if (download.uri) return { tone: 'success', label: 'Downloaded' };
  if (download.progress !== undefined)
    return {
      tone: 'info',
      label: `Downloading ${Math.round(download.progress * 100)}%`,
    };
  return download.error
    ? { tone: 'danger', label: 'Download failed' }
    : { tone: 'warning', label: 'Not downloaded' };
}

export default function DetailingScreen() {
  const dispatch = useDispatch();
  const format = useFormat();
  const online = useSelector(state => state.sync.online);
  const catalogue = useSelector(selectProductsByName);
  const assetsOf = useSelector(selectAssetsByProduct);
  const [open, setOpen] = useState(null);
  const { products, assets } = useMemo(() => {
    const offered = catalogue.filter(item => item.active && assetsOf[item.id]);
    return {
      products: offered,
      assets: offered.flatMap(item => assetsOf[item.id]),
    };
  }, [catalogue, assetsOf]);
  const downloads = useDownloads(assets);
  const missing = assets.filter(
    ({ id }) => downloads[id] && !downloads[id].uri,
  );
  const playing = products.find(product => product.id === open?.productId);

  const notice = missing.length > 0 && (
    <Notice
      icon="download-outline"
      title={`${format.count(missing.length, 'file')} to download, ${fileSize(sumBy(missing, 'size'))}`}
      message={
        online
          ? 'Once downloaded, they open with no signal.'
          : 'Connect to download them.'
      }
      action={
        online && {
          label: 'Download all',
          busy: missing.some(({ id }) => downloads[id].progress !== undefined),
          onPress: () => dispatch(downloadAssets(missing)),
        }
      }
    />
  );

  return (
    <Screen title="Detailing" width="form" scroll={false}>
      <List
        data={products}
        extraData={downloads}
        header={notice}
        empty={
          <Empty
            icon="presentation-play"
            title="Nothing to show yet"
            message="Images, videos and PDFs that your admin attaches to products appear here."
          />
        }
        renderItem={product => (
          <Card
            flush
            title={product.name}
            subtitle={product.packSize}
            action={product.isNew && <Pill tone="success" label="New" />}
          >
            {assetsOf[product.id].map(asset => (
              <ListRow
                plain
                key={asset.id}
                icon={KINDS[asset.kind].icon}
                title={asset.name}
                detail={assetDetail(asset)}
                pills={[pillOf(downloads[asset.id])]}
                onPress={() => setOpen(asset)}
              />
            ))}
          </Card>
        )}
      />
      {playing && (
        <Player
          product={playing}
          assets={assetsOf[playing.id]}
          firstId={open.id}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
