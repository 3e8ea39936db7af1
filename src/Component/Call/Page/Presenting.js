import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { withViewing } from '../../../../domain/calls/callEntry';
import Card from '../../../Control/Display/Card';
import Chip from '../../../Control/Button/Chip';
import IconButton from '../../../Control/Button/IconButton';
import { Row } from '../../../Control/Layout/Layout';
import PickerSheet from '../../../Control/Form/PickerSheet';
import Text from '../../../Control/Display/Text';
import { useById, useProductLabel } from '../../../Hooks/useRecords';
import { selectAssetsByProduct } from '../../../Redux/callSelectors';
import Player from '../../Detailing/Page/Player';
import { assetName, duration } from '../../Detailing/words';

const CHIPS = 4;

// Opens the player over the call, and keeps what was really shown.
export default function Presenting({ products }) {
  const { getValues, setValue } = useFormContext();
  const views = useWatch({ name: 'detailViews' });
  const assetsOf = useSelector(selectAssetsByProduct);
  const assets = useById('assets');
  const labelOf = useProductLabel();
  const [productId, setProductId] = useState(null);
  const [browsing, setBrowsing] = useState(false);
  const offered = products.filter(item => item.active && assetsOf[item.id]);
  const playing = offered.find(product => product.id === productId);
  if (!offered.length && !views.length) return null;

  const record = (asset, seconds) => {
    const detailed = getValues('productsDetailed');
    if (!detailed.includes(asset.productId))
      setValue('productsDetailed', [...detailed, asset.productId]);
    setValue(
      'detailViews',
      withViewing(getValues('detailViews'), asset.id, seconds),
    );
  };
  const forget = view =>
    setValue(
      'detailViews',
      views.filter(other => other !== view),
    );

  return (
    <Card title="E-detailing">
      <Row wrap gap={0}>
        {offered.slice(0, CHIPS).map(product => (
          <Chip
            key={product.id}
            icon="play-circle-outline"
            label={labelOf(product.id)}
            aria-label={`Show ${labelOf(product.id)}`}
            onPress={() => setProductId(product.id)}
          />
        ))}
        {offered.length > CHIPS && (
          <Chip
            icon="magnify"
            label="Show another"
            onPress={() => setBrowsing(true)}
          />
        )}
      </Row>
      {views.map(view => (
        <Row key={view.assetId}>
          <Text grow>{assetName(assets[view.assetId])}</Text>
          <Text variant="strong">{duration(view.seconds)}</Text>
          <IconButton
            icon="close"
            tone="muted"
            label={`Remove ${assetName(assets[view.assetId])}`}
            onPress={() => forget(view)}
          />
        </Row>
      ))}
      {browsing && (
        <PickerSheet
          title="Show a product"
          options={offered.map(({ id }) => ({ value: id, label: labelOf(id) }))}
          onChange={setProductId}
          onClose={() => setBrowsing(false)}
        />
      )}
      {playing && (
        <Player
          product={{ ...playing, name: labelOf(playing.id) }}
          assets={assetsOf[playing.id]}
          onShown={record}
          onClose={() => setProductId(null)}
        />
      )}
    </Card>
  );
}
