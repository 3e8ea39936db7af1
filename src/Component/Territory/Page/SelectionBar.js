import union from 'lodash/union.js';
import { useState } from 'react';
import { updateOutlets } from '../../../API/OutletAPI.js';
import { fetchTerritories } from '../../../API/TerritoryAPI.js';
import Button from '../../../Control/Button/Button';
import IconButton from '../../../Control/Button/IconButton';
import { Row } from '../../../Control/Layout/Layout';
import PickerSheet from '../../../Control/Form/PickerSheet';
import { confirm } from '../../../Control/Overlay/questions';
import Text from '../../../Control/Display/Text';
import { toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useFetch, useMutation } from '../../../Hooks/useServer.js';
import { areaOptions } from '../areaOptions';
import { attempt, restore, retire } from '../retire';

// What an admin can do with the ticked outlets.
export default function SelectionBar({
  ids,
  pageIds,
  territoryId,
  retired,
  onSelect,
  onChanged,
}) {
  const update = useMutation(updateOutlets);
  const loadTerritories = useFetch(fetchTerritories);
  const format = useFormat();
  const [areas, setAreas] = useState(null);
  const what = format.count(ids.length, 'outlet');
  const apply = change => update(ids, change).then(onChanged);

  const chooseArea = () =>
    loadTerritories().then(
      territories => setAreas(areaOptions(territories, territoryId)),
      toastFailure,
    );

  async function move(routeAreaId) {
    const { label } = areas.find(({ value }) => value === routeAreaId);
    const agreed = await confirm({
      title: `Move ${what} to ${label}?`,
      message:
        'Phones follow at their next sync. Past visits stay where they were made.',
      confirmLabel: 'Move',
    });
    if (agreed)
      await attempt(apply, { routeAreaId }, `Moved ${what} to ${label}`);
  }

  return (
    <Row grow wrap justify="space-between">
      <Row gap="xs">
        <IconButton
          icon="close"
          label="Clear selection"
          onPress={() => onSelect([])}
        />
        <Text
          variant="strong"
          aria-live="polite"
        >{`${ids.length} selected`}</Text>
        <Button
          variant="text"
          title="Select page"
          onPress={() => onSelect(union(ids, pageIds))}
        />
      </Row>
      <Row>
        <Button
          variant="secondary"
          title={retired ? 'Restore' : 'Retire'}
          onPress={() => (retired ? restore : retire)(what, apply)}
        />
        <Button title="Move to area" onPress={chooseArea} />
      </Row>
      <PickerSheet
        visible={Boolean(areas)}
        title={`Move ${what} to`}
        options={areas ?? []}
        onChange={move}
        onClose={() => setAreas(null)}
      />
    </Row>
  );
}
