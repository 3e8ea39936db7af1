import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { inkOf, useTheme } from '../../Themes/theme';

export default function Icon({ name, size = 22, tone = 'muted', style }) {
  const color = inkOf(useTheme(), tone);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={style}
    />
  );
}
