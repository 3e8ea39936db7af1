import sum from 'lodash/sum.js';
import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Card from '../Control/Display/Card';
import Empty from '../Control/Display/Empty';
import Text from '../Control/Display/Text';
import { showStart } from '../Control/Form/focus';
import { Stack, useWidth } from '../Control/Layout/Layout';
import Pager from './Pager';
import sortRows from './Table/sortRows';
import TableCards from './Table/TableCards';
import TableGrid, { widthOf } from './Table/TableGrid';

const CARDS_BELOW = 640;
const ROW_INSET = 10;

export default function DataTable({
  columns,
  rows,
  totals,
  label,
  keyOf = (row, index) => index,
  onRowPress,
  initialSort,
  sort: givenSort,
  onSort,
  pageSize = 50,
  page: givenPage,
  count,
  onPage,
  keepGrid,
  empty = <Empty title="Nothing to show" />,
}) {
  const [ownSort, setOwnSort] = useState(initialSort);
  const [ownPage, setOwnPage] = useState(0);
  const [measured, onLayout] = useWidth();
  const windowWidth = useWindowDimensions().width;

  const sort = onSort ? givenSort : ownSort;
  const sorted = useMemo(() => {
    const column = !onSort && columns.find(({ key }) => key === sort?.key);
    return column ? sortRows(rows, column, sort.descending) : rows;
  }, [columns, rows, sort, onSort]);
  const page = onPage
    ? givenPage
    : Math.min(ownPage, Math.max(0, Math.ceil(rows.length / pageSize) - 1));

  const sortBy = column => {
    const descending =
      sort?.key === column.key ? !sort.descending : Boolean(column.numeric);
    (onSort ?? setOwnSort)({ key: column.key, descending });
    setOwnPage(0);
  };

  const table = useRef(null);
  const turnTo = next => {
    (onPage ?? setOwnPage)(next);
    showStart(table.current);
  };

  const width = measured || windowWidth;
  const overflowing = sum(columns.map(widthOf)) + ROW_INSET > width;
  const Body =
    overflowing && width < CARDS_BELOW && !keepGrid ? TableCards : TableGrid;
  return (
    <Stack ref={table} gap="xs" onLayout={onLayout}>
      {overflowing &&
        Body === TableGrid &&
        !keepGrid &&
        measured > 0 &&
        rows.length > 0 && (
          <Text variant="caption" align="right" dataSet={{ print: 'hide' }}>
            Scroll sideways for more columns
          </Text>
        )}
      <Card flush>
        {rows.length === 0 ? (
          empty
        ) : (
          <Body
            {...{ columns, label, keyOf, sort, onRowPress, overflowing }}
            rows={
              onPage
                ? sorted
                : sorted.slice(page * pageSize, (page + 1) * pageSize)
            }
            totals={totals}
            onSort={sortBy}
          />
        )}
      </Card>
      <Pager
        page={page}
        pageSize={pageSize}
        count={count ?? rows.length}
        onPage={turnTo}
      />
    </Stack>
  );
}
