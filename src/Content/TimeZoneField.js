import { useMemo } from 'react';
import { zoneOptions } from '../../domain/dates/timeZones.js';
import PickerField from '../Control/Form/PickerField';

export default function TimeZoneField(props) {
  const options = useMemo(() => zoneOptions(props.value), [props.value]);
  return (
    <PickerField
      options={options}
      hint="It decides when a day begins, on every phone. Search by city or country."
      {...props}
    />
  );
}
