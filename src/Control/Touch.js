import { Pressable } from 'react-native';
import { makeStyles } from '../Themes/theme';

export default function Touch({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  // react-native-web presses only buttons on Space, and leaves Enter on a link to an href.
  const pressOnKey = event => {
    const own = event.target === event.currentTarget;
    const missed =
      event.key === ' '
        ? role !== 'button'
        : event.key === 'Enter' && role === 'link';
    if (own && missed && !disabled) {
      event.preventDefault();
      onPress(event);
    }
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={pressOnKey}
      style={({ hovered, pressed }) => [
        style,
        hovered && !disabled && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  hovered: { boxShadow: `inset 0 0 0 400px ${colors.hover}` },
  pressed: { boxShadow: `inset 0 0 0 400px ${colors.pressed}` },
  disabled: { opacity: 0.45 },
}));
