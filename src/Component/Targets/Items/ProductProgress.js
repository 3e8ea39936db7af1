import Bar from '../../../Control/Chart/Bar';
import Card from '../../../Control/Display/Card';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Pill from '../../../Control/Display/Pill';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { describePace } from '../pace';

function Amount({ label, qty, value, align }) {
  const format = useFormat();
  return (
    <Stack grow gap={0}>
      <Text variant="caption" align={align}>
        {label}
      </Text>
      <Text variant="strong" align={align}>
        {format.number(qty)}
      </Text>
      <Text variant="detail" align={align}>
        {format.wholeMoney(value)}
      </Text>
    </Stack>
  );
}

export default function ProductProgress({ product, row, gone, monthHasSales }) {
  const format = useFormat();
  const hasTarget = row.achievementPct !== null;
  const { tone } = describePace(row.achievementPct, gone);
  const name = product?.name ?? 'Product';
  return (
    <Card>
      <Row>
        <Stack grow gap={0}>
          <Text variant="strong">{name}</Text>
          {product?.packSize ? (
            <Text variant="detail">{product.packSize}</Text>
          ) : null}
        </Stack>
        {!hasTarget && <Pill label="No target set" />}
        {hasTarget && monthHasSales && (
          <Pill tone={tone} label={format.percent(row.achievementPct)} />
        )}
      </Row>
      {hasTarget && monthHasSales && (
        <Bar
          label={name}
          percent={row.achievementPct}
          tone={tone}
          marker={gone < 100 ? gone : null}
        />
      )}
      <Row>
        <Amount
          label="Target"
          {...(hasTarget && { qty: row.targetQty, value: row.targetValue })}
        />
        <Amount
          label="Achieved"
          align="center"
          {...(monthHasSales && {
            qty: row.achievedQty,
            value: row.achievedValue,
          })}
        />
        <Amount
          label="Remaining"
          align="right"
          {...(hasTarget && {
            qty: row.remainingQty,
            value: row.remainingValue,
          })}
        />
      </Row>
    </Card>
  );
}
