import { useTheme } from '../../Themes/theme';
import { Box } from '../Layout/bare';
import Icon from './Icon';
import stylesBy from '../Layout/stylesBy';

const tile = stylesBy((size, borderRadius, backgroundColor) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius,
  backgroundColor,
}));

export default function IconTile({ icon, tone = 'brand', size = 44, round }) {
  const { tones, radius } = useTheme();
  return (
    <Box style={tile(size, round ? size / 2 : radius.tile, tones[tone].tint)}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </Box>
  );
}
