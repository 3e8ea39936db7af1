// The browser tracks hovering and pressing by itself, which Pressable does with state and listeners.
// app.css draws both.
import { makeStyles } from '../Themes/theme';
import { attributesOf, BOX, element } from './bare';

const PRESS_KEYS = ['Enter', ' '];

export default function Touch({
  label,
  role = 'button',
  disabled,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  const isButton = role === 'button';
  const press = event => {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  };
  const pressOnKey = event => {
    if (event.target !== event.currentTarget || !PRESS_KEYS.includes(event.key))
      return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  return element(
    [BOX, styles.touch$raw, style, disabled && styles.disabled],
    {
      role,
      'aria-label': label,
      // The `disabled` attribute would take the keyboard's focus away from a button that is busy or spent.
      'aria-disabled': disabled || undefined,
      'data-touch': !disabled,
      tabIndex: disabled ? -1 : 0,
      onClick: press,
      ...(isButton ? { type: 'button' } : { onKeyDown: pressOnKey }),
      ...attributesOf(rest),
    },
    isButton ? 'button' : 'div',
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touch$raw: {
    position: 'relative',
    padding: 0,
    margin: 0,
    backgroundColor: 'transparent',
    touchAction: 'manipulation',
    '--hovered': colors.hover,
    '--pressed': colors.pressed,
  },
  disabled: { opacity: 0.45 },
}));
