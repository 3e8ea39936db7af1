import { isValidElement } from 'react';
import formatFigure from '../../Control/Chart/formatFigure';
import Text from '../../Control/Display/Text';

export default function Cell({ column, row, total, first, ...text }) {
  const value = row[column.key];
  if (total && first) {
    return <Text variant="strong">Total</Text>;
  }
  if (total && value == null) {
    return null;
  }
  const formatted = () =>
    column.format && value != null ? column.format(value, row) : value;
  const content = column.render && !total ? column.render(row) : formatted();
  if (isValidElement(content)) {
    return content;
  }
  return (
    <Text bold={total} align={column.numeric ? 'right' : undefined} {...text}>
      {formatFigure(content)}
    </Text>
  );
}
