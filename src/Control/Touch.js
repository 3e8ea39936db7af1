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
  // react-native-web presses only buttons on Space.
  const pressOnSpace = event => {
    const own = event.target === event.currentTarget;
    if (own && event.key === ' ' && role !== 'button' && !disabled) {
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
      onKeyDown={pressOnSpace}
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
