import { isQuantity, readQuantity } from '../../../../domain/calls/callEntry';
import { readNumber } from '../../../../domain/values/fields';
import { LIMITS } from '../../../../domain/values/limits';
import Stepper from '../../../Control/Form/Stepper';

// Short enough to fit under the stepper.
const faultOf = text =>
  readNumber(text) > LIMITS.callQty
    ? `At most ${LIMITS.callQty}`
    : 'Whole numbers only';

export default function Quantity({ label, value, onChange }) {
  return (
    <Stepper
      {...{ label, value, onChange }}
      read={readQuantity}
      max={LIMITS.callQty}
      error={isQuantity(value) ? undefined : faultOf(value)}
    />
  );
}
