import {
  LINE_KINDS,
  totalOfLines,
} from '../../../../domain/expenses/statements.js';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';

const LABELS = {
  DA: 'Allowances',
  travel: 'Distance',
  other: 'Claims',
  adjustment: 'Adjustments',
};

export default function StatementTotals({ lines }) {
  const format = useFormat();
  const parts = LINE_KINDS.map(kind => [
    kind,
    lines.filter(line => line.kind === kind),
  ]).filter(([kind, ofKind]) => kind !== 'adjustment' || ofKind.length);
  return (
    <>
      <Stack gap={0}>
        <Text variant="caption">Total</Text>
        <Text variant="hero">{format.money(totalOfLines(lines))}</Text>
      </Stack>
      <Row wrap gap="xl">
        {parts.map(([kind, ofKind]) => (
          <Stack key={kind} gap={0}>
            <Text variant="caption">{LABELS[kind]}</Text>
            <Text variant="strong">{format.money(totalOfLines(ofKind))}</Text>
          </Stack>
        ))}
      </Row>
    </>
  );
}
