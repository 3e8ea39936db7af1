import { memo, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { isSold } from '../../../../domain/calls/samples';
import { LIMITS } from '../../../../domain/values/limits';
import Card from '../../../Control/Display/Card';
import FormField from '../../../Control/Form/FormField';
import Later from '../../../Control/Layout/Later';
import AlsoMet from './AlsoMet';
import Audits from './Audits';
import Folded from './Folded';
import Order from './Order';
import Presenting from './Presenting';
import Products from './Products';
import Samples from './Samples';

// A doctor's call leads with detailing, a trade call with the order. The other part is one tap away.
function CallBody({ outlet, date, call, visits, products: all }) {
  // Gifts and literature are offered only among the samples, but a saved line of one stays in view.
  const products = useMemo(
    () => all.map(each => (isSold(each) ? each : { ...each, active: false })),
    [all],
  );
  const met = useWatch({ name: 'outcome' }) === 'met';
  const doctor = outlet.type === 'doctor';
  const detailed = (
    <Products products={products} focusIds={outlet.focusProductIds} />
  );
  const given = (
    <>
      <Samples products={all} date={date} saved={call?.samples} />
      <Presenting products={products} />
    </>
  );
  const order = <Order {...{ outlet, date, products }} />;
  return (
    <>
      {met && (doctor ? detailed : order)}
      <Later>
        {met && doctor && (
          <>
            {given}
            {!call && <AlsoMet {...{ outlet, date }} />}
            <Folded title="Add an order" fields={['orders']}>
              {order}
            </Folded>
          </>
        )}
        {met && outlet.type === 'chemist' && (
          <Audits {...{ outlet, visits, products }} />
        )}
        {met && !doctor && (
          <Folded
            title="Add products detailed or samples"
            fields={['productsDetailed', 'samples', 'detailViews']}
          >
            {detailed}
            {given}
          </Folded>
        )}
        <Card>
          <FormField
            name="notes"
            label="Notes"
            multiline
            maxLength={LIMITS.noteLength}
          />
          <FormField
            name="nextObjective"
            label="Next objective"
            hint="Shown at the top of your next call here."
            maxLength={LIMITS.noteLength}
          />
        </Card>
      </Later>
    </>
  );
}

export default memo(CallBody);
