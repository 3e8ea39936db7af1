import { useMemo } from 'react';
import Card from '../../../Control/Display/Card';
import FormField from '../../../Control/Form/FormField';
import Notice from '../../../Control/Display/Notice';
import PickerField from '../../../Control/Form/PickerField';
import useOutletOptions from '../useOutletOptions';

// A stockist of another territory has none of the rep's areas.
const takesCalls = outlet => Boolean(outlet.routeAreaId);

// The cause may be the outlet itself, so a refused call can be given another.
export default function Refusal({ call }) {
  const kept = useMemo(
    () => [{ value: call.outletId, label: call.outletName }],
    [call.outletId, call.outletName],
  );
  const options = useOutletOptions(
    takesCalls,
    { routeAreaId: call.routeAreaId },
    kept,
  );
  return (
    <Card>
      <Notice
        tone="danger"
        title="The server refused this call"
        message={call.syncMessage}
      />
      <FormField
        name="outletId"
        as={PickerField}
        label="Outlet"
        options={options}
      />
    </Card>
  );
}
