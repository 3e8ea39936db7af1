import { memo, useCallback, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { isQuantity, withQty } from '../../../../domain/calls/callEntry';
import { createSearch } from '../../../../domain/values/search';
import Button from '../../../Control/Button/Button';
import Chip from '../../../Control/Button/Chip';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Search from '../../../Control/Form/Search';
import Text from '../../../Control/Display/Text';
import { useProductLabel } from '../../../Hooks/useRecords';
import { makeStyles } from '../../../Themes/theme';
import Quantity from '../Items/Quantity';

const PAGE = 20;

function ProductLine({ id, label, noun, qty, detail, tone, onQty }) {
  const styles = useStyles();
  return (
    <Row style={styles.line}>
      <Stack grow gap={0}>
        <Text variant="strong" lines={2}>
          {label}
        </Text>
        <Text variant="detail" tone={tone}>
          {detail}
        </Text>
      </Stack>
      <Quantity
        label={`${label} ${noun}`}
        value={qty}
        onChange={next => onQty(id, next)}
      />
    </Row>
  );
}
const Line = memo(ProductLine);

function emptyText(searching, onlyEntered) {
  if (searching) return 'No product matches. Try fewer letters.';
  return onlyEntered
    ? 'Nothing is entered yet.'
    : 'Your admin has not added any products yet.';
}

// Quantities for the form's field `name`, typed or stepped down the products. The `first` few show, with
// those entered or `pinned`, and the rest by search. `describe(product, qty)` gives {detail, tone}.
export default function Catalogue({
  name,
  noun,
  products,
  first,
  pinned = [],
  searchable,
  describe,
}) {
  const { getValues, setValue } = useFormContext();
  const lines = useWatch({ name });
  const labelOf = useProductLabel();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const [count, setCount] = useState(first);
  const [onlyEntered, setOnlyEntered] = useState(false);
  // A line stays in place while its figure is cleared to type another.
  const [touched, setTouched] = useState({});
  const searching = query !== '';
  const find = useMemo(
    () =>
      searching &&
      createSearch(products, item => [item.name, item.code, item.packSize]),
    [products, searching],
  );

  const onQty = useCallback(
    (id, qty) => {
      setTouched(before => ({ ...before, [id]: true }));
      setValue(name, withQty(getValues(name), id, qty));
    },
    [name, getValues, setValue],
  );
  const toggleFilter = () => {
    setTouched({});
    setOnlyEntered(!onlyEntered);
  };

  const quantities = new Map(lines.map(line => [line.productId, line.qty]));
  const entered = ({ id }) => quantities.has(id) || touched[id];
  const matches = (searching ? find(query) : products).filter(
    product => entered(product) || (product.active && !onlyEntered),
  );
  const room = searching ? Math.max(count, PAGE) : count;
  const shown = matches.filter(
    (product, index) =>
      index < room || entered(product) || pinned.includes(product.id),
  );
  const hidden = matches.length - shown.length;

  return (
    <Stack gap={0}>
      {products.length > first && (searchable || count > first) && (
        <Row gap="xs" style={styles.tools}>
          <Search
            value={query}
            onChange={setQuery}
            label={`Search products for the ${noun}`}
            placeholder="Search"
            style={styles.search}
          />
          <Chip
            label="Entered"
            count={lines.length}
            selected={onlyEntered}
            onPress={toggleFilter}
          />
        </Row>
      )}
      {shown.map(product => {
        const qty = quantities.get(product.id) ?? 0;
        return (
          <Line
            key={product.id}
            id={product.id}
            label={labelOf(product.id)}
            {...{ noun, qty, onQty }}
            {...describe(product, isQuantity(qty) ? qty : 0)}
          />
        );
      })}
      {shown.length === 0 && (
        <Text variant="detail">{emptyText(searching, onlyEntered)}</Text>
      )}
      {hidden > 0 && (
        <Button
          variant="text"
          icon="chevron-down"
          title={`${hidden} more`}
          label={`${hidden} more for the ${noun}`}
          onPress={() => setCount(room + PAGE)}
          style={styles.more}
        />
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, hairline }) => ({
  tools: { paddingBottom: space.md },
  search: { flex: 1 },
  line: {
    paddingVertical: 6,
    borderTopWidth: hairline,
    borderColor: colors.border,
  },
  more: { marginBottom: -space.md },
}));
