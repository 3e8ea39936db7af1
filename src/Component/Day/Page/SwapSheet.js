import sortBy from 'lodash/sortBy.js';
import { useSelector } from 'react-redux';
import { isInAreas } from '../../../../domain/plans/callRules.js';
import PickerSheet from '../../../Control/Form/PickerSheet';
import { useFormat } from '../../../Hooks/useFormat.js';
import { selectOutletOptions } from '../../Plan/outletOptions';
import { joined } from '../../Territory/words';
import { reasonText } from '../plannedWords';

// Picks an outlet to plan: first those who are also due, then the day's areas, then the rest.
export default function SwapSheet({ title, day, onPick, onClose }) {
  const { worklist, areaIds } = day;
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
  const others = sortBy(
    options.filter(({ value }) => !listed.has(value)),
    ({ outlet }) => !isInAreas(outlet, areaIds),
  );
  return (
    <PickerSheet
      visible
      title={title}
      options={[...due, ...others]}
      onChange={onPick}
      onClose={onClose}
    />
  );
}
