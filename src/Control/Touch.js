import { Pressable } from 'react-native';
import { makeStyles } from '../Themes/theme';

export default function Touch({
  label,
  role = 'button',
  disabled,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pressed: { boxShadow: `inset 0 0 0 400px ${colors.pressed}` },
  disabled: { opacity: 0.45 },
}));
