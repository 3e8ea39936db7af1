import { makeStyles, useTheme } from '../../Themes/theme';
import Button from '../Button/Button';
import Icon from './Icon';
import { Row, Stack } from '../Layout/Layout';
import Text from './Text';
import toneIcons from './toneIcons';

export default function Notice({
  tone = 'info',
  icon = toneIcons[tone],
  title,
  message,
  action,
  slim,
  children,
}) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[
        styles.notice,
        !slim && styles.boxed,
        { backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} tone={tone} size={slim ? 16 : 20} />
      <Stack grow gap={2} style={slim ? styles.slimWords : styles.words}>
        {title ? (
          <Text bold tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'detail' : 'label'} tone={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </Stack>
      {action ? (
        <Button
          variant="text"
          tone={tone}
          title={action.label}
          busy={action.busy}
          onPress={action.onPress}
          style={styles.action}
        />
      ) : null}
    </Row>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  notice: { paddingHorizontal: space.md },
  boxed: { borderRadius: radius.tile },
  words: { paddingVertical: space.md },
  slimWords: { paddingVertical: 6 },
  action: { maxWidth: '42%' },
}));
