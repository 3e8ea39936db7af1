import { StyleSheet } from 'react-native';
import ListRow from '../../../Control/List/ListRow';
import Text from '../../../Control/Display/Text';
import TextField from '../../../Control/Form/TextField';

export default function TargetRow({
  row,
  cell,
  name,
  measure,
  yearTotal,
  onChange,
}) {
  return (
    <ListRow
      title={row.label}
      detail={[row.detail, `Year: ${yearTotal}`].filter(Boolean).join(' · ')}
      pills={[
        cell.changed && !cell.error && { label: cell.note, tone: 'warning' },
      ]}
      trailing={
        <TextField
          hideLabel
          selectTextOnFocus
          label={name}
          keypad={measure === 'qty' ? 'number' : 'decimal'}
          aria-invalid={Boolean(cell.error)}
          textAlign="right"
          value={cell.text}
          onChange={onChange}
          style={styles.field}
        />
      }
    >
      {cell.error ? (
        <Text role="alert" variant="label" tone="danger">
          {cell.error}
        </Text>
      ) : null}
    </ListRow>
  );
}

const styles = StyleSheet.create({ field: { width: 116 } });
