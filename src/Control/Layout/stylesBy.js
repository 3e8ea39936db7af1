import memoize from 'lodash/memoize.js';
import { StyleSheet } from 'react-native';

// A style for each of a few values, made once. On the web an inline style is compiled anew at every render.
export default function stylesBy(factory) {
  return memoize(
    (...values) => StyleSheet.create({ style: factory(...values) }).style,
    (...values) => values.join(),
  );
}
