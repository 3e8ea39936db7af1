import Icon from '../../../Control/Display/Icon';
import { Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { makeStyles } from '../../../Themes/theme';

// In place of an asset, on the player's black background.
export default function StageMessage({ icon, title, message, children }) {
  const styles = useStyles();
  return (
    <Stack role="status" align="center" style={styles.message}>
      <Icon name={icon} size={48} tone="onBrandMuted" />
      <Text variant="title" tone="onBrand" align="center">
        {title}
      </Text>
      <Text tone="onBrandMuted" align="center">
        {message}
      </Text>
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  message: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    padding: space.xl,
  },
}));
