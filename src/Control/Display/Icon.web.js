// The library's component would add 60 kB to the first load, most of what is left of its 500 kB.
import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { inkOf, useTheme } from '../../Themes/theme';
import { element } from '../Layout/bare';
import stylesBy from '../Layout/stylesBy';

const look = stylesBy((color, size) => ({
  color,
  width: size,
  flexShrink: 0,
  display: 'inline',
  fontFamily: 'MaterialDesignIcons',
  fontSize: size,
  fontWeight: '400',
  lineHeight: size,
}));

export default function Icon({ name, size = 22, tone = 'muted', style }) {
  return element([look(inkOf(useTheme(), tone), size), style], {
    'aria-hidden': true,
    'data-glyph': glyphs[name] ? String.fromCodePoint(glyphs[name]) : '?',
  });
}
