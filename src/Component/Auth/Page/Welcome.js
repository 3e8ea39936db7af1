import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Screen from '../../../Content/Screen';
import UpdateNotice from '../../../Content/UpdateNotice';
import Card from '../../../Control/Display/Card';
import Icon from '../../../Control/Display/Icon';
import Text from '../../../Control/Display/Text';
import { makeStyles, useWide } from '../../../Themes/theme';

const OVERLAP = 56;

// The frame of the screens that come before a session.
export default function Welcome({ title, subtitle, children }) {
  const { top } = useSafeAreaInsets();
  const headroom = top + (useWide() ? 120 : 48);
  const styles = useStyles();

  const banner = (
    <View style={[styles.banner, { paddingTop: headroom }]}>
      <View style={styles.mark}>
        <Icon name="stethoscope" size={36} tone="onBrand" />
      </View>
      <Text heading variant="hero" tone="onBrand">
        Pharma CRM
      </Text>
      <Text tone="onBrand" align="center">
        Plan, visit and report, with or without a signal
      </Text>
    </View>
  );

  return (
    <Screen header={false} title={title} banner={banner}>
      <View style={styles.card}>
        <Card>
          <UpdateNotice />
          <Text heading variant="title">
            {title}
          </Text>
          {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
          {children}
        </Card>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  banner: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: OVERLAP + space.xl,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    backgroundColor: colors.brand,
  },
  mark: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onBrandTint,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    marginTop: -OVERLAP,
  },
}));
