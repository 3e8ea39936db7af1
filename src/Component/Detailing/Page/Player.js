import { usePreventRemove } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Covered from '../../../Control/Layout/Covered';
import IconButton from '../../../Control/Button/IconButton';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { ToastHost } from '../../../Control/Overlay/toast';
import { makeStyles } from '../../../Themes/theme';
import Missing from '../Items/Missing';
import Slide from '../Items/Slide';
import useDownloads from '../useDownloads';

const ORIENTATIONS = ['portrait', 'landscape'];

// A product's assets, full screen. `onShown(asset, seconds)` is called for each whole second that one is shown.
export default function Player({ product, assets, firstId, onShown, onClose }) {
  const downloads = useDownloads(assets);
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const covered = useContext(Covered);
  const [id, setId] = useState(firstId);
  const uncounted = useRef({});
  const index = Math.max(
    0,
    assets.findIndex(other => other.id === id),
  );
  const asset = assets[index];
  const download = downloads[asset.id];

  // A browser's Back closes the player, as Android's does, and leaves the screen under it open.
  usePreventRemove(true, onClose);

  const count = seconds => {
    const total = (uncounted.current[asset.id] ?? 0) + seconds;
    uncounted.current[asset.id] = total % 1;
    if (total >= 1) onShown?.(asset, Math.floor(total));
  };
  const step = (by, icon, label) => (
    <IconButton
      {...{ icon, label }}
      tone="onBrand"
      disabled={!assets[index + by]}
      onPress={() => setId(assets[index + by].id)}
    />
  );

  return (
    <Modal
      visible={!covered}
      aria-label={product.name}
      statusBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <View
        dataSet={{ surface: 'brand' }}
        style={[
          styles.stage,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <View style={styles.slide}>
          {download?.uri ? (
            <Slide
              key={asset.id}
              asset={asset}
              uri={download.uri}
              onShown={count}
            />
          ) : (
            download && <Missing {...{ asset, download }} />
          )}
        </View>
        <Row gap="xs" style={styles.bar}>
          <IconButton
            icon="close"
            label="Close the player"
            tone="onBrand"
            onPress={onClose}
          />
          <Stack grow gap={0}>
            <Text variant="strong" tone="onBrand" lines={1}>
              {product.name}
            </Text>
            <Text variant="detail" tone="onBrandMuted" lines={1}>
              {index + 1} of {assets.length} · {asset.name}
            </Text>
          </Stack>
          {step(-1, 'chevron-left', 'Previous')}
          {step(1, 'chevron-right', 'Next')}
        </Row>
      </View>
      <ToastHost />
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  stage: { flex: 1, backgroundColor: colors.stage },
  slide: { flex: 1, justifyContent: 'center' },
  bar: { padding: space.sm },
}));
