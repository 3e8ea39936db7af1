import { useSelector } from 'react-redux';
import PickerSheet from '../../../Control/Form/PickerSheet';
import { useFormat } from '../../../Hooks/useFormat.js';
import { selectOutletOptions } from '../../Plan/outletOptions';
import { joined } from '../../Territory/words';
import { reasonText } from '../plannedWords';

// Picks an outlet to plan: first those who are also due, then the rest of the territory.
export default function SwapSheet({ title, worklist, onPick, onClose }) {
  const format = useFormat();
  const options = useSelector(selectOutletOptions);
  const byId = new Map(options.map(option => [option.value, option]));
  const due = worklist
    .filter(row => !row.planned && byId.has(row.outlet.id))
    .map(row => {
      const option = byId.get(row.outlet.id);
      return {
        ...option,
        detail: joined([option.detail, reasonText(row, format)]),
      };
    });
  const listed = new Set(worklist.map(row => row.outlet.id));
  return (
    <PickerSheet
      visible
      title={title}
      options={[...due, ...options.filter(({ value }) => !listed.has(value))]}
      onChange={onPick}
      onClose={onClose}
    />
  );
}
