import { memo } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';
import { makeStyles, useWide } from '../Themes/theme';
import Avatar from './Avatar';

function Banner({ greeting, name, detail, children }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <View dataSet={{ surface: 'brand', print: 'hide' }} style={styles.banner}>
      <View style={[styles.halo, styles.outer]} />
      <View style={[styles.halo, styles.inner]} />
      <Stack style={[styles.content, wide && styles.contentWide]}>
        <Row gap="md">
          <Avatar name={name} size={wide ? 52 : 44} />
          <Stack grow gap={2}>
            <Text variant={wide ? 'figure' : 'title'} tone="onBrand">
              {`${greeting}, ${name}`}
            </Text>
            {detail ? (
              <Text variant="detail" tone="onBrandMuted">
                {detail}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {children}
      </Stack>
    </View>
  );
}

export default memo(Banner);

const useStyles = makeStyles(({ colors, radius, space }) => ({
  banner: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
    backgroundColor: colors.brand,
  },
  content: {
    width: '100%',
    maxWidth: 1200,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    // The offline strip can lie between the header and this.
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  contentWide: { paddingHorizontal: space.xl },
  halo: {
    position: 'absolute',
    borderRadius: 120,
    opacity: 0.5,
    backgroundColor: colors.onBrandTint,
  },
  outer: { width: 160, height: 160, right: -40, bottom: -104 },
  inner: { width: 100, height: 100, right: -10, bottom: -70 },
}));
