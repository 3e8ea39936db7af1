import { makeStyles } from '../../Themes/theme';
import { BarePressable } from '../Layout/bare';
import tapHandlers from './tapHandlers';

export default function Touch({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <BarePressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={[style, disabled && styles.disabled]}
      {...tapHandlers(onPress)}
      {...rest}
    />
  );
}

const useStyles = makeStyles(() => ({ disabled: { opacity: 0.45 } }));
