import sortBy from 'lodash/sortBy.js';
import { useDispatch } from 'react-redux';
import Card from '../../../Control/Display/Card';
import ChipGroup from '../../../Control/Button/ChipGroup';
import { toastFailure } from '../../../Control/Overlay/toast';
import { pickAreas } from '../dayActions';
import { useList } from '../../../Hooks/useRecords.js';

export default function AreaPicker({ day }) {
  const dispatch = useDispatch();
  const areas = sortBy(useList('routeAreas'), 'territoryId', 'sequence');
  return (
    <Card>
      <ChipGroup
        multiple
        label="Where are you working?"
        hint={
          day.areaIds.length
            ? undefined
            : 'Pick areas to list the outlets that are owed a visit.'
        }
        options={areas.map(({ id, name }) => ({ value: id, label: name }))}
        value={day.areaIds}
        onChange={ids => dispatch(pickAreas(day.date, ids)).catch(toastFailure)}
      />
    </Card>
  );
}
