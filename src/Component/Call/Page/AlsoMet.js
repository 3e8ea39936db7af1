import { useCallback, useState } from 'react';
import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { isMet } from '../../../../domain/days/dayReport';
import Card from '../../../Control/Display/Card';
import Button from '../../../Control/Button/Button';
import Text from '../../../Control/Display/Text';
import PickerSheet from '../../../Control/Form/PickerSheet';
import { selectOutletLabels } from '../../../Redux/territorySelectors';
import { selectCallsByDate } from '../../../Redux/visitSelectors';
import useOutletOptions from '../useOutletOptions';

const TITLE = 'Met together with';

// Other doctors who were at the same meeting, and each get a copy of this call.
export default function AlsoMet({ outlet, date }) {
  const { field } = useController({ name: 'alsoMet' });
  const [picking, setPicking] = useState(false);
  const labels = useSelector(selectOutletLabels);
  const pick = () => setPicking(true);
  return (
    <>
      {field.value.length ? (
        <Card
          title={TITLE}
          action={
            <Button
              variant="text"
              title="Change"
              label="Change the doctors met together"
              onPress={pick}
            />
          }
        >
          <Text variant="strong">
            {field.value.map(id => labels.get(id)).join(', ')}
          </Text>
          <Text variant="detail">
            Each gets a call with the same products, samples and notes.
          </Text>
        </Card>
      ) : (
        <Button
          variant="secondary"
          icon="account-multiple-plus-outline"
          title="Add doctors met together"
          onPress={pick}
        />
      )}
      {picking && (
        <Doctors
          {...{ outlet, date, field }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function Doctors({ outlet, date, field, onClose }) {
  const calls = useSelector(selectCallsByDate).get(date);
  const isUnmet = useCallback(
    ({ id, type }) =>
      type === 'doctor' &&
      id !== outlet.id &&
      !calls?.some(call => call.outletId === id && isMet(call)),
    [calls, outlet.id],
  );
  const options = useOutletOptions(isUnmet, outlet.routeAreaId);
  const value = field.value.filter(id =>
    options.some(option => option.value === id),
  );
  return (
    <PickerSheet
      multiple
      title={TITLE}
      {...{ options, value, onClose }}
      onChange={field.onChange}
    />
  );
}
