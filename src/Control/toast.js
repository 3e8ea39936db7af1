import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles, useTheme } from '../Themes/theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';
import toneIcons from './toneIcons';

const ABOVE_FOOTER = 88;
// Sliding in, its button would cross the footer's and take a tap meant for that, or dodge its own.
const IN_PLACE = { type: 'timing', duration: 0 };

let showing = null;

export function toast(message, { tone = 'success', action } = {}) {
  showing = message;
  Toast.show({
    type: 'stripe',
    text1: message,
    visibilityTime: action || tone === 'danger' ? 7000 : 3000,
    props: { tone, action },
    onHide: () => (showing = null),
  });
}

export function hideToast(message) {
  if (showing === message) Toast.hide();
}

export const toastFailure = error => toast(error.message, { tone: 'danger' });

function Stripe({ message, tone, action }) {
  const { tones } = useTheme();
  const styles = useStyles();
  const act = () => {
    Toast.hide();
    action.onPress();
  };
  return (
    <View
      role="alert"
      dataSet={{ print: 'hide' }}
      style={[
        styles.toast,
        !action && styles.passive,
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
    </View>
  );
}

const config = {
  stripe: ({ isVisible, text1, props }) =>
    isVisible && <Stripe message={text1} {...props} />,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      type="stripe"
      position="bottom"
      bottomOffset={bottom + ABOVE_FOOTER}
      swipeable={false}
      animationConfig={IN_PLACE}
    />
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
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: space.sm, fontWeight: '600' },
}));
