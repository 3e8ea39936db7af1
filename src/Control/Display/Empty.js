import { makeStyles } from '../../Themes/theme';
import Button from '../Button/Button';
import IconTile from './IconTile';
import { Stack } from '../Layout/Layout';
import Text from './Text';

export default function Empty({
  icon = 'inbox-outline',
  tone,
  title,
  message,
  action,
}) {
  const styles = useStyles();
  return (
    <Stack align="center" justify="center" style={styles.empty}>
      <IconTile round icon={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.words}>
        <Text variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? (
        <Button
          title={action.label}
          icon={action.icon}
          onPress={action.onPress}
        />
      ) : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  empty: { paddingVertical: space.xxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 380 },
}));
