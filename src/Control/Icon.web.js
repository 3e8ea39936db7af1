import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { StyleSheet, Text } from 'react-native';
import { inkOf, useTheme } from '../Themes/theme';

export default function Icon({ name, size = 22, tone = 'muted', style }) {
  const color = inkOf(useTheme(), tone);
  return (
    <Text
      aria-hidden
      dataSet={{
        glyph: glyphs[name] ? String.fromCodePoint(glyphs[name]) : '?',
      }}
      style={[
        styles.icon,
        { color, fontSize: size, lineHeight: size, width: size },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'MaterialDesignIcons', fontWeight: '400', flexShrink: 0 },
});
