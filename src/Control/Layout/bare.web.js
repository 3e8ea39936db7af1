// react-native-web gives every View and Text a dozen hooks and a paint layer, which was most of the cost
// of a screen. These are plain elements, unless a prop needs the library. Without them, opening or saving a call
// takes about a third more processor time, for which its 100 ms have no room.
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { makeStyles } from '../../Themes/theme';
import stylesBy from './stylesBy';

const ATTRIBUTE = /^(aria-|(role|tabIndex|ref|children|dataSet|onTouchStart)$)/;
const PRESS_KEYS = ['Enter', ' '];
const arePlain = props =>
  Object.keys(props).every(name => ATTRIBUTE.test(name));

function attributesOf({ dataSet, ...attributes }) {
  for (const name in dataSet) attributes[`data-${name}`] = dataSet[name];
  return attributes;
}

export function element(styleList, props, Tag = 'div') {
  const [className, style] = StyleSheet(styleList);
  return <Tag className={className} style={style} {...props} />;
}

export function Box({ style, ...rest }) {
  return arePlain(rest) ? (
    element([styles.box$raw, style], attributesOf(rest))
  ) : (
    <View style={style} {...rest} />
  );
}

// The browser tracks hovering and pressing by itself, and app.css draws both.
export function BarePressable({ disabled, onPress, style, ...props }) {
  const { pressable$raw, shades } = usePressStyles();
  const rest = { ...props, dataSet: { ...props.dataSet, touch: !disabled } };
  if (!arePlain(rest))
    return (
      <Pressable {...{ disabled, onPress }} style={[shades, style]} {...rest} />
    );

  const isButton = rest.role === 'button';
  const press = event => {
    event.stopPropagation();
    if (!disabled) onPress(event);
  };
  const pressOnKey = event => {
    if (event.target !== event.currentTarget || !PRESS_KEYS.includes(event.key))
      return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  return element(
    [styles.box$raw, pressable$raw, shades, style],
    {
      // The `disabled` attribute would take the keyboard's focus away from a button that is busy or spent.
      'aria-disabled': disabled || undefined,
      tabIndex: disabled ? -1 : 0,
      onClick: press,
      ...(isButton ? { type: 'button' } : { onKeyDown: pressOnKey }),
      ...attributesOf(rest),
    },
    isButton ? 'button' : 'div',
  );
}

export function BareText({ style, numberOfLines, ...rest }) {
  return arePlain(rest) ? (
    element([styles.text$raw, numberOfLines && clamp(numberOfLines), style], {
      dir: 'auto',
      ...attributesOf(rest),
    })
  ) : (
    <Text {...{ style, numberOfLines }} {...rest} />
  );
}

const clamp = stylesBy(lines => ({
  maxWidth: '100%',
  textOverflow: 'ellipsis',
  ...(lines === 1
    ? { overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' }
    : {
        overflow: 'clip',
        display: '-webkit-box',
        WebkitBoxOrient: 'vertical',
        WebkitLineClamp: lines,
      }),
}));

// The library makes one class of a $raw style, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    boxSizing: 'border-box',
    border: '0 solid black',
    minHeight: 0,
    minWidth: 0,
  },
  text$raw: {
    display: 'inline',
    boxSizing: 'border-box',
    border: '0 solid black',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
});

const usePressStyles = makeStyles(({ colors }) => ({
  pressable$raw: {
    padding: 0,
    margin: 0,
    backgroundColor: 'transparent',
    touchAction: 'manipulation',
  },
  shades: { '--hovered': colors.hover, '--pressed': colors.pressed },
}));
