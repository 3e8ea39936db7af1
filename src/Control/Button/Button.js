import { memo } from 'react';
import { ActivityIndicator } from 'react-native';
import { inkOf, makeStyles, useTheme } from '../../Themes/theme';
import Icon from '../Display/Icon';
import Text from '../Display/Text';
import Touch from './Touch';

const INK = {
  primary: 'onBrand',
  secondary: 'accent',
  text: 'accent',
  danger: 'onBrand',
};

function Button({
  title,
  variant = 'primary',
  tone,
  icon,
  busy,
  disabled,
  grow,
  style,
  ...rest
}) {
  const theme = useTheme();
  const styles = useStyles();
  const ink = tone ?? INK[variant];
  return (
    <Touch
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        tone === 'danger' && styles.dangerEdge,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={inkOf(theme, ink)} />
      ) : (
        icon && <Icon name={icon} size={19} tone={ink} />
      )}
      <Text bold tone={ink} align="center" style={styles.title}>
        {title}
      </Text>
    </Touch>
  );
}

export default memo(Button);

const useStyles = makeStyles(({ colors, tones, radius, space, touch }) => ({
  button: {
    minHeight: touch,
    minWidth: touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  primary: { backgroundColor: colors.brand },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  text: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerFill },
  dangerEdge: { borderColor: tones.danger.text },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
}));
