import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, useTheme } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Button from '../Button/Button';
import createTopmost from './createTopmost';
import Icon from '../Display/Icon';
import Text from '../Display/Text';
import toneIcons from '../Display/toneIcons';

const ABOVE_FOOTER = 88;
// No slide-in: its moving button could catch a tap meant for the footer, or miss its own.
const IN_PLACE = { type: 'timing', duration: 0 };
const config = {
  stripe: ({ isVisible, props }) => isVisible && <Stripe {...props} />,
};

// Kept here, so that a toast moves along as sheets open and close.
let latest = null;

function showLatest() {
  const visibilityTime = latest ? latest.until - Date.now() : 0;
  if (visibilityTime > 0) Toast.show({ props: latest, visibilityTime });
}

function forget() {
  latest = null;
}

function hide() {
  forget();
  Toast.hide();
}

export function toast(message, { tone = 'success', action } = {}) {
  const until = Date.now() + (action || tone === 'danger' ? 7000 : 3000);
  latest = { message, tone, action, until };
  showLatest();
}

export function hideToast(message) {
  if (latest?.message === message) hide();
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

const useIsTopmost = createTopmost();

// A sheet's host shows toasts at the `top`, clear of the sheet's buttons and of the keyboard.
export function ToastHost({ position = 'bottom' }) {
  const insets = useSafeAreaInsets();
  const { space } = useTheme();
  const topmost = useIsTopmost();
  useEffect(() => {
    if (topmost) showLatest();
  }, [topmost]);
  return (
    topmost && (
      <Toast
        config={config}
        type="stripe"
        position={position}
        topOffset={insets.top + space.sm}
        bottomOffset={insets.bottom + ABOVE_FOOTER}
        onHide={forget}
        swipeable={false}
        animationConfig={IN_PLACE}
      />
    )
  );
}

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
