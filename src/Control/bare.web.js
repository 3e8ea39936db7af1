// react-native-web gives every View and Text a dozen hooks and a paint layer, which was most of the cost
// of a screen. These are plain elements, unless a prop needs the library.
// A plain Box is not positioned, so an absolute child needs `position: 'relative'` on it, or a View.
import { StyleSheet, Text, View } from 'react-native';
import stylesBy from './stylesBy';

const ATTRIBUTE = /^(aria-|(role|tabIndex|ref|children|dataSet)$)/;
const arePlain = props =>
  Object.keys(props).every(name => ATTRIBUTE.test(name));

// Leaves out the props that only a phone knows.
export function attributesOf({ dataSet, ...props }) {
  const attributes = {};
  for (const name in props)
    if (ATTRIBUTE.test(name)) attributes[name] = props[name];
  for (const name in dataSet) attributes[`data-${name}`] = dataSet[name];
  return attributes;
}

export function element(styleList, props, Tag = 'div') {
  const [className, style] = StyleSheet(styleList);
  return <Tag className={className} style={style} {...props} />;
}

export function Box({ style, ...rest }) {
  return arePlain(rest) ? (
    element([BOX, style], attributesOf(rest))
  ) : (
    <View style={style} {...rest} />
  );
}

// A browser makes room for the keyboard by itself.
export const AboveKeyboard = Box;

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
export const BOX = styles.box$raw;
