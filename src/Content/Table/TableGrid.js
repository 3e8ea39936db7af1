import { View } from 'react-native';
import Icon from '../../Control/Display/Icon';
import SideScroller from '../../Control/Layout/SideScroller';
import sticky from '../../Control/Layout/sticky';
import Text from '../../Control/Display/Text';
import Touch from '../../Control/Button/Touch';
import { makeStyles } from '../../Themes/theme';
import Cell from './Cell';

const FIGURE = { figure: true };

export const widthOf = (column, index) =>
  column.width ?? (index === 0 ? 140 : column.numeric ? 92 : 120);

function Heading({ column, sort, onSort, style }) {
  const styles = useStyles();
  const active = sort?.key === column.key;
  const sortable = onSort && column.sortable !== false && column.label;
  const Inner = sortable ? Touch : View;
  if (column.control) {
    return (
      <View role="columnheader" aria-label={column.label} style={style}>
        {column.control}
      </View>
    );
  }
  return (
    <View
      role="columnheader"
      dataSet={column.numeric ? FIGURE : undefined}
      aria-sort={
        active ? (sort.descending ? 'descending' : 'ascending') : undefined
      }
      style={style}
    >
      <Inner
        onPress={() => onSort(column)}
        style={[styles.heading, column.numeric && styles.headingRight]}
      >
        <Text
          variant="label"
          tone={active ? 'brand' : 'muted'}
          align={column.numeric ? 'right' : undefined}
          style={styles.shrink}
        >
          {column.label}
        </Text>
        {active && (
          <Icon
            name={sort.descending ? 'arrow-down' : 'arrow-up'}
            size={14}
            tone="brand"
          />
        )}
      </Inner>
    </View>
  );
}

export default function TableGrid({
  columns,
  rows,
  keyOf,
  totals,
  sort,
  onSort,
  onRowPress,
  overflowing,
  label,
}) {
  const styles = useStyles();
  const sizes = columns.map((column, index) => {
    const width = widthOf(column, index);
    return {
      flexBasis: width,
      width,
      flexGrow: column.control ? 0 : column.numeric ? width / 2 : width,
    };
  });
  const pinned = (index, ground) =>
    overflowing && index === 0 && [sticky.left, ground];
  const first = columns.findIndex(column => !column.control);
  const cells = (row, total) =>
    columns.map((column, index) => {
      const opens = onRowPress && !total && index === first;
      const cell = (
        <Cell
          column={column}
          row={row}
          total={total}
          first={index === first}
          {...(opens && { tone: 'accent', bold: true })}
        />
      );
      return (
        <View
          key={column.key}
          role="cell"
          dataSet={column.numeric ? FIGURE : undefined}
          style={[
            !column.control && styles.cell,
            column.numeric && styles.right,
            sizes[index],
            pinned(index, total ? styles.band : styles.card),
          ]}
        >
          {opens ? (
            <Touch onPress={() => onRowPress(row)} style={styles.opener}>
              {cell}
            </Touch>
          ) : (
            cell
          )}
        </View>
      );
    });
  const Line = onRowPress ? Touch : View;

  const table = (
    <View role="table" aria-label={label} style={styles.table}>
      <View
        role="row"
        style={[styles.row, styles.band, styles.head, sticky.top]}
      >
        {columns.map((column, index) => (
          <Heading
            key={column.key}
            {...{ column, sort, onSort }}
            style={[sizes[index], pinned(index, styles.band)]}
          />
        ))}
      </View>
      {rows.map((row, index) => (
        // The first cell holds the button that keyboards and screen readers use.
        <Line
          key={keyOf(row, index)}
          role="row"
          {...(onRowPress && {
            tabIndex: -1,
            accessible: false,
            onPress: () => onRowPress(row),
          })}
          style={[styles.row, styles.ruled]}
        >
          {cells(row)}
        </Line>
      ))}
      {totals ? (
        <View
          role="row"
          style={[styles.row, styles.ruled, styles.band, styles.foot]}
        >
          {cells(totals, true)}
        </View>
      ) : null}
    </View>
  );
  return overflowing ? (
    <SideScroller tabIndex={0} style={styles.scroller}>
      {table}
    </SideScroller>
  ) : (
    table
  );
}

const useStyles = makeStyles(({ colors, radius, space, touch, hairline }) => ({
  table: { flexGrow: 1 },
  scroller: { borderRadius: radius.card },
  row: { flexDirection: 'row', paddingHorizontal: space.xs },
  head: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  ruled: { borderTopWidth: hairline, borderColor: colors.border },
  band: { backgroundColor: colors.band },
  card: { backgroundColor: colors.card },
  heading: {
    flexGrow: 1,
    minHeight: touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.field,
  },
  headingRight: { flexDirection: 'row-reverse' },
  shrink: { flexShrink: 1 },
  cell: {
    minHeight: touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
  right: { alignItems: 'flex-end' },
  opener: {
    minHeight: touch,
    marginVertical: -space.xs,
    justifyContent: 'center',
  },
}));
