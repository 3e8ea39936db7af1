import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Card from '../../../Control/Display/Card';
import { useFormat } from '../../../Hooks/useFormat';
import { selectSampleBalances } from '../../../Redux/callSelectors';
import Catalogue from './Catalogue';

// `saved` are the samples of the call being edited, which are already deducted from the balances.
export default function Samples({ products, saved = [] }) {
  const balances = useSelector(selectSampleBalances);
  const detailed = useWatch({ name: 'productsDetailed' });
  const format = useFormat();

  const describe = ({ id }, qty) => {
    const returned = saved.find(line => line.productId === id)?.qty ?? 0;
    const inHand = Math.max(0, (balances[id] ?? 0) + returned);
    if (qty > inHand) {
      return {
        tone: 'warning',
        detail: `More than your balance of ${format.number(inHand)}`,
      };
    }
    return {
      detail: `${format.number(inHand - qty)} ${qty ? 'left after this' : 'in hand'}`,
    };
  };

  return (
    <Card title="Samples given">
      <Catalogue
        name="samples"
        noun="samples"
        first={3}
        pinned={detailed}
        {...{ products, describe }}
      />
    </Card>
  );
}
