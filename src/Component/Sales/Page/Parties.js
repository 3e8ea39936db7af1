import { useSelector } from 'react-redux';
import {
  isStockist,
  OUTLET_TYPE_LABELS,
} from '../../../../domain/outlets/outlets.js';
import { sortByName } from '../../../../domain/values/search.js';
import { Row } from '../../../Control/Layout/Layout';
import PickerField from '../../../Control/Form/PickerField';
import { selectOutletLabels } from '../../../Redux/territorySelectors.js';

export const stockistsOf = outlets =>
  outlets.filter(outlet => isStockist(outlet.type) && !outlet.retired);

// A primary sale has only a stockist. A secondary one may also name the chemist who bought.
export default function Parties({
  kind,
  outlets,
  areas,
  parties,
  error,
  onChange,
}) {
  const labels = useSelector(selectOutletLabels);
  const optionsOf = list =>
    sortByName(list).map(({ id, type, routeAreaId, territoryName }) => ({
      value: id,
      label: labels.get(id),
      detail: [
        OUTLET_TYPE_LABELS[type],
        areas[routeAreaId]?.name ?? territoryName,
      ]
        .filter(Boolean)
        .join(' · '),
    }));
  const chemists = outlets.filter(
    outlet => outlet.type === 'chemist' && !outlet.retired,
  );
  const side = kind === 'primary' ? 'toOutletId' : 'fromOutletId';
  return (
    <Row align="flex-start">
      <PickerField
        grow
        label="Stockist"
        error={error}
        options={optionsOf(stockistsOf(outlets))}
        value={parties[side]}
        onChange={id => onChange({ ...parties, [side]: id })}
      />
      {kind === 'secondary' && (
        <PickerField
          grow
          label="Sold to"
          options={[
            { value: '', label: 'All chemists' },
            ...optionsOf(chemists),
          ]}
          value={parties.toOutletId ?? ''}
          onChange={id => onChange({ ...parties, toOutletId: id || undefined })}
        />
      )}
    </Row>
  );
}
