import { useFormState, useWatch } from 'react-hook-form';
import { unitsOf } from '../../../../domain/dayReport';
import Button from '../../../Control/Button';
import { Row, Stack } from '../../../Control/Layout';
import Notice from '../../../Control/Notice';
import Text from '../../../Control/Text';
import { useFormat } from '../../../Hooks/useFormat';
import usePricedOrder from '../usePricedOrder';

// What Save will store, in view of the thumb, so that a repeated visit can be checked without scrolling.
export default function SaveBar({ date, failure, onSave }) {
  const [outcome, reason, detailed, samples, audits] = useWatch({
    name: ['outcome', 'reason', 'productsDetailed', 'samples', 'audits'],
  });
  const noted = useWatch({
    name: ['notes', 'nextObjective'],
    compute: texts => texts.some(Boolean),
  });
  const { errors } = useFormState({ name: 'audits' });
  const { orders, orderValue } = usePricedOrder(date);
  const format = useFormat();
  const met = outcome === 'met';
  const contents = [
    detailed.length && format.count(detailed.length, 'product'),
    samples.length && format.count(unitsOf(samples), 'sample'),
    orders.length && `Order ${format.money(orderValue)}`,
    audits.length && format.count(audits.length, 'audit'),
  ].filter(Boolean);
  const problem =
    failure ??
    (met && errors.audits && 'Complete the prescription audit, or remove it.');

  return (
    <Stack grow gap="sm">
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <Row gap="md">
        <Stack grow gap={0}>
          <Text variant="strong">{met ? 'Met' : 'Not met'}</Text>
          <Text variant="detail" lines={2}>
            {met
              ? contents.join(' · ') ||
                (noted ? 'Notes only' : 'Nothing entered yet')
              : (reason ?? 'No reason yet')}
          </Text>
        </Stack>
        <Button grow icon="check" title="Save call" onPress={onSave} />
      </Row>
    </Stack>
  );
}
