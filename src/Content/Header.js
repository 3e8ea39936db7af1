import {
  DrawerActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { memo, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../Control/Layout/bare';
import IconButton from '../Control/Button/IconButton';
import { Row, Stack } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';
import { useSettings } from '../Hooks/useRecords.js';
import { makeStyles, useWide } from '../Themes/theme';
import Shell from './Shell';
import SyncButton from './SyncButton';

function Leading({ onBack }) {
  const { role, menu, goBack } = useContext(Shell);
  const navigation = useNavigation();
  const { name } = useRoute();
  const wide = useWide();
  const first = name === 'Home' || name === 'SignIn';
  if (first && role !== 'guest' && !wide) {
    return (
      <IconButton
        icon="menu"
        label="Open menu"
        tone="onBrand"
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    );
  }
  if (first || (wide && !onBack && menu.some(entry => entry.name === name))) {
    return null;
  }
  return (
    <IconButton
      icon="chevron-left"
      label="Back"
      tone="onBrand"
      onPress={onBack ?? goBack}
    />
  );
}

function Header({ title, subtitle, action, onBack }) {
  const { role } = useContext(Shell);
  const { name } = useRoute();
  const { companyName } = useSettings();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Box
      dataSet={{
        surface: 'brand',
        print: 'title',
        company: title === companyName ? '' : companyName,
      }}
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <Row gap="xs" style={styles.bar}>
        <Box dataSet={{ print: 'hide' }} style={styles.side}>
          <Leading onBack={onBack} />
        </Box>
        <Stack grow gap={0}>
          <Text
            heading
            aria-level={1}
            variant="title"
            tone="onBrand"
            align="center"
            lines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" tone="onBrandMuted" align="center" lines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <Box dataSet={{ print: 'hide' }} style={styles.side}>
          {action ? (
            <IconButton tone="onBrand" {...action} />
          ) : (
            role === 'rep' && name !== 'Sync' && <SyncButton />
          )}
        </Box>
      </Row>
    </Box>
  );
}

export default memo(Header);

const useStyles = makeStyles(({ colors, space, touch }) => ({
  header: { backgroundColor: colors.brand },
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  side: { width: touch },
}));
