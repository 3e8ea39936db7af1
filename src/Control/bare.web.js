// react-native-web gives every View and Text a dozen hooks and a paint layer, which was most of the cost
// of a screen. Given only a style, these are plain elements; given any other prop, they are the library's.
// A plain Box is not positioned, so an absolute child needs a View.
import { StyleSheet, Text, View } from 'react-native';
import stylesBy from './stylesBy';

const isEmpty = props => Object.keys(props).length === 0;

export function element(styleList, props) {
  const [className, style] = StyleSheet(styleList);
  return <div className={className} style={style} {...props} />;
}

export function Box({ style, children, ...rest }) {
  return isEmpty(rest) ? (
    element([styles.box$raw, style], { children })
  ) : (
    <View {...{ style, children }} {...rest} />
  );
}

export function BareText({ style, children, numberOfLines, ...rest }) {
  return isEmpty(rest) ? (
    element([styles.text$raw, numberOfLines && clamp(numberOfLines), style], {
      dir: 'auto',
      children,
    })
  ) : (
    <Text {...{ style, children, numberOfLines }} {...rest} />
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
