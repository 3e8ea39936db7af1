import { View } from 'react-native';
import Icon from '../../Control/Icon';
import IconButton from '../../Control/IconButton';
import { Grid, Row, Stack } from '../../Control/Layout';
import Select from '../../Control/Select';
import Text from '../../Control/Text';
import Touch from '../../Control/Touch';
import { makeStyles } from '../../Themes/theme';
import Cell from './Cell';

function SortBar({ columns, sort, onSort }) {
  const styles = useStyles();
  const sortable = columns.filter(
    column => column.sortable !== false && column.label,
  );
  if (!sortable.length) return null;
  const sortBy = key => onSort(columns.find(column => column.key === key));
  return (
    <Row style={styles.sort}>
      <Text variant="label" tone="muted">
        Sort by
      </Text>
      <Select
        grow
        hideLabel
        label="Sort by"
        placeholder="Default order"
        value={sort?.key}
        onChange={key => key && sortBy(key)}
        options={sortable.map(({ key, label }) => ({ value: key, label }))}
      />
      <IconButton
        icon={sort?.descending ? 'arrow-down' : 'arrow-up'}
        label="Reverse order"
        disabled={!sort}
        onPress={() => sortBy(sort.key)}
      />
    </Row>
  );
}

function Entry({ columns: [first, ...rest], row, total, onPress }) {
  const styles = useStyles();
  const Head = onPress ? Touch : View;
  const shown = rest.filter(column => !total || row[column.key] != null);
  return (
    <Head
      {...(onPress && {
        role: 'none',
        tabIndex: -1,
        accessible: false,
        onPress,
      })}
      style={[styles.entry, total && styles.total]}
    >
      <Head onPress={onPress} style={styles.head}>
        <Stack grow>
          <Cell
            first
            column={first}
            row={row}
            total={total}
            variant="strong"
            align={undefined}
          />
        </Stack>
        {onPress && <Icon name="chevron-right" size={20} />}
      </Head>
      <Grid columns={rest.length === 4 || rest.length === 2 ? 2 : 3} gap="sm">
        {shown.map(column => (
          <Stack key={column.key} gap={0}>
            <Text variant="caption">{column.label}</Text>
            <Cell column={column} row={row} total={total} align={undefined} />
          </Stack>
        ))}
      </Grid>
    </Head>
  );
}

// A table too wide for a phone, as one block per row.
export default function TableCards({
  columns,
  rows,
  keyOf,
  totals,
  sort,
  onSort,
  onRowPress,
  label,
}) {
  return (
    <View role="group" aria-label={label}>
      <SortBar {...{ columns, sort, onSort }} />
      {rows.map((row, index) => (
        <Entry
          key={keyOf(row, index)}
          columns={columns}
          row={row}
          onPress={onRowPress && (() => onRowPress(row))}
        />
      ))}
      {totals ? <Entry total columns={columns} row={totals} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, hairline }) => ({
  sort: { padding: space.sm, paddingLeft: space.md },
  entry: {
    gap: 6,
    padding: space.md,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
  head: { flexDirection: 'row', alignItems: 'center' },
  total: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.band,
  },
}));
