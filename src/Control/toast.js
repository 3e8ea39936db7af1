import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../Themes/theme';
import { Box } from './bare';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import { hide, show, ToastLayer } from './toastLayer';
import toneIcons from './toneIcons';

const ABOVE_FOOTER = 88;

let latest = null;

export function toast(message, { tone = 'success', action } = {}) {
  latest = message;
  show(
    <Stripe {...{ message, tone, action }} />,
    action || tone === 'danger' ? 7000 : 3000,
  );
}

export function hideToast(message) {
  if (latest === message) hide();
}

export const toastFailure = error => toast(error.message, { tone: 'danger' });

function Stripe({ message, tone, action }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <Box
      role="alert"
      dataSet={{ print: 'hide' }}
      style={[
        styles.toast,
        action ? styles.active : styles.passive,
        { borderColor: tones[tone].fill, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={toneIcons[tone]} tone={tone} size={20} />
      <Text grow style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          title={action.label}
          onPress={act}
          // The host claims any touch that moves 2 px, even with swiping off.
          cancelable={false}
        />
      )}
    </Box>
  );
}

export const ToastHost = () => (
  <ToastLayer bottom={useSafeAreaInsets().bottom + ABOVE_FOOTER} />
);

const useStyles = makeStyles(({ colors, radius, space }) => ({
  toast: {
    width: '92%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderLeftWidth: 5,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  active: { pointerEvents: 'auto' },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.sm, fontWeight: '600' },
}));
