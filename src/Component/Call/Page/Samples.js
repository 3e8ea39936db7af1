import maxBy from 'lodash/maxBy.js';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { readableLines } from '../../../../domain/calls/callEntry';
import {
  isSold,
  linesOverLimit,
  PRODUCT_KINDS,
} from '../../../../domain/calls/samples';
import { LIMITS } from '../../../../domain/values/limits';
import Card from '../../../Control/Display/Card';
import FormField from '../../../Control/Form/FormField';
import { useFormat } from '../../../Hooks/useFormat';
import { useById } from '../../../Hooks/useRecords';
import {
  selectSampleBalances,
  selectSampleUsage,
} from '../../../Redux/callSelectors';
import { joined } from '../../Territory/words';
import Catalogue from './Catalogue';

function OverLimit({ doctorIds }) {
  const outlets = useById('outlets');
  const reason = useWatch({ name: 'overLimitReason' });
  return (
    <FormField
      name="overLimitReason"
      value={reason ?? ''}
      label="Reason for passing the yearly limit"
      hint={`For ${doctorIds.map(id => outlets[id].name).join(', ')}. It goes in the sample register.`}
      maxLength={LIMITS.noteLength}
    />
  );
}

// `saved` are the samples of the call being edited, which are already deducted from the balances.
export default function Samples({ products, date, saved = [] }) {
  const balances = useSelector(selectSampleBalances);
  const usageFor = useSelector(selectSampleUsage);
  const [callId, outletId, alsoMet, detailed, samples] = useWatch({
    name: ['id', 'outletId', 'alsoMet', 'productsDetailed', 'samples'],
  });
  const format = useFormat();
  const met = [outletId, ...alsoMet].map(id => ({
    id,
    usageOf: usageFor({ id: callId, outletId: id, date }),
  }));
  const overLimit = met.filter(
    ({ usageOf }) => linesOverLimit(readableLines(samples), usageOf).length,
  );

  const describe = (product, qty) => {
    const { id } = product;
    const returned = saved.find(line => line.productId === id)?.qty ?? 0;
    const inHand = Math.max(0, (balances[id] ?? 0) + returned);
    const left = inHand - qty * met.length;
    const usage = maxBy(
      met.map(({ usageOf }) => usageOf(id)),
      'given',
    );
    const isOver = qty > 0 && usage && usage.given + qty > usage.limit;
    const stock =
      left < 0
        ? `More than your balance of ${format.number(inHand)}`
        : `${format.number(left)} ${qty ? 'left after this' : 'in hand'}`;
    return {
      tone: left < 0 || isOver ? 'warning' : undefined,
      detail:
        joined([!isSold(product) && PRODUCT_KINDS[product.kind], stock]) +
        (usage
          ? `\n${format.number(usage.given + qty)} of ${format.number(usage.limit)} this year`
          : ''),
    };
  };

  return (
    <Card
      title="Samples given"
      subtitle={alsoMet.length > 0 && `To each of ${met.length} doctors`}
    >
      <Catalogue
        name="samples"
        noun="samples"
        first={3}
        pinned={detailed}
        {...{ products, describe }}
      />
      {overLimit.length > 0 && (
        <OverLimit doctorIds={overLimit.map(({ id }) => id)} />
      )}
    </Card>
  );
}
