import formatFigure from '../Control/Chart/formatFigure';
import IconButton from '../Control/Button/IconButton';
import { Row } from '../Control/Layout/Layout';
import Text from '../Control/Display/Text';

export default function Pager({ page, pageSize, count, onPage }) {
  if (count <= pageSize && page === 0) {
    return null;
  }
  const last = Math.min(count, (page + 1) * pageSize);
  return (
    <Row justify="flex-end" gap="xs">
      <Text variant="detail" aria-live="polite">
        {`${formatFigure(page * pageSize + 1)}–${formatFigure(last)} of ${formatFigure(count)}`}
      </Text>
      <Row gap={0} dataSet={{ print: 'hide' }}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          disabled={page === 0}
          onPress={() => onPage(page - 1)}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          disabled={last >= count}
          onPress={() => onPage(page + 1)}
        />
      </Row>
    </Row>
  );
}
