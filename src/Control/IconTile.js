import { StyleSheet, View } from 'react-native';
import { useTheme } from '../Themes/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'brand', size = 44, round }) {
  const { tones, radius } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: round ? size / 2 : radius.tile,
  };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
