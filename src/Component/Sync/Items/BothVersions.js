import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useById } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/theme';
import { differences } from '../versions';

// The rep's version of a record beside the server's, where they differ.
export default function BothVersions({ entry }) {
  const styles = useStyles();
  const row = useSelector(
    state => state.records.rows[entry.entity]?.[entry.id],
  );
  const lines = differences(entry, row, {
    format: useFormat(),
    products: useById('products'),
    outlets: useById('outlets'),
    areas: useById('routeAreas'),
  });
  if (!lines.length) return null;

  const cell = (role, text, props) => (
    <View role={role} style={styles.cell}>
      <Text {...props}>{text}</Text>
    </View>
  );
  const heading = { variant: 'label', bold: true };
  return (
    <View role="table" aria-label="Both versions" style={styles.table}>
      <View role="row" style={[styles.row, styles.head]}>
        {cell('columnheader', 'Differs in', { variant: 'detail' })}
        {cell('columnheader', 'Mine', heading)}
        {cell('columnheader', 'The server’s', heading)}
      </View>
      {lines.map(({ label, mine, theirs }) => (
        <View key={label} role="row" style={[styles.row, styles.ruled]}>
          {cell('rowheader', label, { variant: 'detail' })}
          {cell('cell', mine, { selectable: true })}
          {cell('cell', theirs, { selectable: true })}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, hairline }) => ({
  table: {
    borderWidth: hairline,
    borderColor: colors.border,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', gap: space.sm, padding: space.sm },
  head: { backgroundColor: colors.band },
  ruled: { borderTopWidth: hairline, borderColor: colors.border },
  cell: { flex: 1 },
}));
