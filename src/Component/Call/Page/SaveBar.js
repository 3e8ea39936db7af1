import { useFormState, useWatch } from 'react-hook-form';
import { hasQuantity } from '../../../../domain/calls/audit';
import { isQuantity, readableLines } from '../../../../domain/calls/callEntry';
import { unitsOf } from '../../../../domain/days/dayReport';
import { productLabel } from '../../../../domain/values/labels';
import Button from '../../../Control/Button/Button';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat';
import { useById } from '../../../Hooks/useRecords';
import usePricedOrder from '../usePricedOrder';

// What Save will store, in view of the thumb, so that a repeated visit can be checked without scrolling.
export default function SaveBar({ date, failure, onSave }) {
  const [outcome, reason, detailed, given, ordered, audits] = useWatch({
    name: [
      'outcome',
      'reason',
      'productsDetailed',
      'samples',
      'orders',
      'audits',
    ],
  });
  const alsoMet = useWatch({ name: 'alsoMet' });
  const noted = useWatch({
    name: ['notes', 'nextObjective'],
    compute: texts => texts.some(Boolean),
  });
  const { errors, isSubmitted } = useFormState({ name: 'audits' });
  const products = useById('products');
  const { orders, orderValue } = usePricedOrder(date);
  const format = useFormat();
  const met = outcome === 'met';
  const samples = readableLines(given);
  const audited = audits.filter(hasQuantity);
  const contents = [
    detailed.length && format.count(detailed.length, 'product'),
    samples.length && format.count(unitsOf(samples), 'sample'),
    orders.length && `Order ${format.money(orderValue)}`,
    audited.length && format.count(audited.length, 'audit'),
  ].filter(Boolean);
  const faulty =
    isSubmitted && [...given, ...ordered].find(line => !isQuantity(line.qty));
  const fault = faulty
    ? `Correct the quantity of ${productLabel(products, faulty.productId)}.`
    : errors.audits && 'Complete the prescription audit, or remove it.';
  const problem = failure ?? (met && fault);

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
        <Button
          grow
          icon="check"
          title={
            met && alsoMet.length
              ? `Save ${alsoMet.length + 1} calls`
              : 'Save call'
          }
          onPress={onSave}
        />
      </Row>
    </Stack>
  );
}
