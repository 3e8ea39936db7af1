import { StyleSheet, View } from 'react-native';
import { Row } from '../Layout/Layout';
import Icon from '../Display/Icon';
import Text from '../Display/Text';

export function Swatch({ color }) {
  return <View style={[styles.swatch, { backgroundColor: color }]} />;
}

export default function Legend({ items }) {
  return (
    <Row wrap gap="md">
      {items.map(({ label, color, icon }) => (
        <Row key={label} gap={6}>
          {icon ? <Icon name={icon} size={14} /> : <Swatch color={color} />}
          <Text variant="detail">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
