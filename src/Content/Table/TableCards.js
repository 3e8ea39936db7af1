import partition from 'lodash/partition.js';
import { View } from 'react-native';
import Icon from '../../Control/Display/Icon';
import IconButton from '../../Control/Button/IconButton';
import { Grid, Row, Stack } from '../../Control/Layout/Layout';
import Select from '../../Control/Form/Select';
import Text from '../../Control/Display/Text';
import Touch from '../../Control/Button/Touch';
import { makeStyles } from '../../Themes/theme';
import Cell from './Cell';

function SortBar({ sortable, sort, onSort }) {
  const styles = useStyles();
  const sortBy = key => onSort(sortable.find(column => column.key === key));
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

function Entry({ columns: [first, ...rest], row, total, ruled, onPress }) {
  const styles = useStyles();
  const Head = onPress ? Touch : View;
  const [long, short] = partition(rest, 'long');
  const facts = columns =>
    columns
      .filter(column => !total || row[column.key] != null)
      .map(column => (
        <Stack key={column.key} gap={0}>
          <Text variant="caption">{column.label}</Text>
          <Cell column={column} row={row} total={total} align={undefined} />
        </Stack>
      ));
  return (
    <Head
      {...(onPress && {
        role: 'none',
        tabIndex: -1,
        accessible: false,
        onPress,
      })}
      style={[styles.entry, ruled && styles.ruled, total && styles.total]}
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
      <Grid columns={short.length === 4 || short.length === 2 ? 2 : 3} gap="sm">
        {facts(short)}
      </Grid>
      {facts(long)}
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
  const sortable = columns.filter(
    column => column.sortable !== false && column.label,
  );
  const sorts = sortable.length > 0 && rows.length > 1;
  return (
    <View role="group" aria-label={label}>
      {sorts && <SortBar {...{ sortable, sort, onSort }} />}
      {rows.map((row, index) => (
        <Entry
          key={keyOf(row, index)}
          columns={columns}
          row={row}
          ruled={sorts || index > 0}
          onPress={onRowPress && (() => onRowPress(row))}
        />
      ))}
      {totals ? <Entry total ruled columns={columns} row={totals} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, space, hairline }) => ({
  sort: { padding: space.sm, paddingLeft: space.md },
  entry: {
    gap: 6,
    padding: space.md,
  },
  ruled: { borderTopWidth: hairline, borderColor: colors.border },
  head: { flexDirection: 'row', alignItems: 'center' },
  total: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.band,
  },
}));
