import { StyleSheet } from 'react-native';
import Card from '../../../Control/Display/Card';
import Chip from '../../../Control/Button/Chip';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import TextField from '../../../Control/Form/TextField';
import useFault from '../../../Control/Form/useFault';
import { useFormat } from '../../../Hooks/useFormat.js';

// `line` is what is typed, and `read` what it comes to. A number pad has no minus, hence the chip.
export default function SaleLine({
  product,
  label,
  price,
  line,
  read,
  uploaded,
  onChange,
}) {
  const format = useFormat();
  const view = useFault(read?.error);
  return (
    <Card ref={view} style={styles.card}>
      <Row>
        <Stack grow gap={0}>
          <Text variant="strong">{product.name}</Text>
          <Text variant="detail">
            {[product.packSize, format.money(price)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </Stack>
        <TextField
          hideLabel
          selectTextOnFocus
          label={`Units of ${label}`}
          placeholder="Units"
          keypad="number"
          value={line.qty}
          onChange={qty => onChange({ ...line, qty })}
          style={styles.figure}
        />
      </Row>
      {read && (
        <Row>
          <Chip
            label="Returns"
            aria-label={`Returns of ${label}`}
            selected={Boolean(line.returned)}
            onPress={() => onChange({ ...line, returned: !line.returned })}
          />
          <Text variant="detail" align="right" grow>
            Value
          </Text>
          <TextField
            hideLabel
            label={`Value of ${label}`}
            placeholder={read.error ? '' : format.number(Math.abs(read.value))}
            keypad="decimal"
            value={line.value}
            onChange={value => onChange({ ...line, value })}
            style={styles.figure}
          />
        </Row>
      )}
      {read?.error ? (
        <Text role="alert" variant="label" tone="danger">
          {read.error}
        </Text>
      ) : null}
      {uploaded && (
        <Text variant="detail" tone="warning">
          The office’s upload counts in place of what you enter.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, gap: 8 },
  figure: { width: 120 },
});
