import { useState } from 'react';
import { ASSET_FORMATS, ASSET_LIMIT } from '../../../domain/company/assets';
import * as AssetAPI from '../../API/AssetAPI';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Bar from '../../Control/Chart/Bar';
import Button from '../../Control/Button/Button';
import Card from '../../Control/Display/Card';
import Empty from '../../Control/Display/Empty';
import IconButton from '../../Control/Button/IconButton';
import ListRow from '../../Control/List/ListRow';
import Notice from '../../Control/Display/Notice';
import { confirm } from '../../Control/Overlay/questions';
import Text from '../../Control/Display/Text';
import { toast } from '../../Control/Overlay/toast';
import { useFormat } from '../../Hooks/useFormat';
import { useMutation, useQuery } from '../../Hooks/useServer.js';
import { useServices } from '../../Hooks/useServices';
import { assetDetail, KINDS } from './words';

const ADVICE = `Add ${ASSET_FORMATS}, up to ${ASSET_LIMIT}. Reps see them in the order added.`;

export default function ProductAssetsScreen({ route }) {
  const { productId } = route.params;
  const { device } = useServices();
  const addAsset = useMutation(AssetAPI.addAsset, { awaitRefetch: true });
  const removeAsset = useMutation(AssetAPI.removeAsset);
  const query = useQuery(AssetAPI.listAssets, [productId]);
  const format = useFormat();
  const [upload, setUpload] = useState(null);
  const [failure, setFailure] = useState(null);

  const attempt = async work => {
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(error.message);
    }
    setUpload(null);
  };

  const add = () =>
    attempt(async () => {
      const file = await device.files.pickFile({ kinds: Object.keys(KINDS) });
      if (!file) return;
      const show = progress => setUpload({ name: file.name, progress });
      show(0);
      await addAsset(productId, file, show);
      toast('Added. Reps get it at their next sync.');
    });

  const remove = async asset => {
    const agreed = await confirm({
      title: `Remove ${asset.name}?`,
      message:
        'Reps can no longer show it. Past calls keep their viewing times.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (agreed) attempt(() => removeAsset(asset.id));
  };

  return (
    <Screen
      width="form"
      title="Detailing assets"
      subtitle={query.data?.productName}
      footer={
        query.data && (
          <Button
            grow
            icon="upload"
            title="Add a file"
            busy={Boolean(upload)}
            onPress={add}
          />
        )
      }
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {upload ? (
        <Card title={`Sending ${upload.name}`}>
          <Bar tone="brand" label="Upload" percent={upload.progress * 100} />
        </Card>
      ) : null}
      <Loadable {...query}>
        {({ assets }) =>
          assets.length ? (
            <>
              {assets.map(asset => (
                <ListRow
                  key={asset.id}
                  icon={KINDS[asset.kind].icon}
                  title={asset.name}
                  detail={`${assetDetail(asset)} · ${format.instant(asset.createdAt)}`}
                  trailing={
                    <IconButton
                      icon="trash-can-outline"
                      tone="danger"
                      label={`Remove ${asset.name}`}
                      disabled={Boolean(upload)}
                      onPress={() => remove(asset)}
                    />
                  }
                />
              ))}
              <Text variant="detail">{ADVICE}</Text>
            </>
          ) : (
            <Empty
              icon="presentation-play"
              title="Nothing to show doctors yet"
              message={ADVICE}
            />
          )
        }
      </Loadable>
    </Screen>
  );
}
