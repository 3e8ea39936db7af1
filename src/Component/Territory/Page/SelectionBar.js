import unionBy from 'lodash/unionBy.js';
import { useState } from 'react';
import { updateOutlets } from '../../../API/OutletAPI.js';
import { fetchTerritories } from '../../../API/TerritoryAPI.js';
import Button from '../../../Control/Button/Button';
import IconButton from '../../../Control/Button/IconButton';
import { Row } from '../../../Control/Layout/Layout';
import ListRow from '../../../Control/List/ListRow';
import Sheet from '../../../Control/Overlay/Sheet';
import PickerSheet from '../../../Control/Form/PickerSheet';
import { confirm } from '../../../Control/Overlay/questions';
import { toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useFetch, useMutation } from '../../../Hooks/useServer.js';
import { areaOptions } from '../areaOptions';
import { attempt, restore, retire } from '../retire';
import { joined } from '../words';
import MergeSheet from './MergeSheet';

// What an admin can do with the ticked outlets.
export default function SelectionBar({
  selected,
  pageRows,
  territoryId,
  onSelect,
  onChanged,
}) {
  const update = useMutation(updateOutlets);
  const loadTerritories = useFetch(fetchTerritories);
  const format = useFormat();
  const [areas, setAreas] = useState(null);
  const [sheet, setSheet] = useState(null);
  const ids = selected.map(outlet => outlet.id);
  const retired = selected.every(outlet => outlet.retired);
  const canMerge =
    selected.length === 2 && selected[0].type === selected[1].type && !retired;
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
        <Button
          variant="text"
          title={`${ids.length} selected`}
          onPress={() => setSheet('selected')}
        />
        <Button
          variant="text"
          title="Select page"
          onPress={() => onSelect(unionBy(selected, pageRows, 'id'))}
        />
      </Row>
      <Row>
        {canMerge && (
          <Button
            variant="secondary"
            title="Merge"
            onPress={() => setSheet('merge')}
          />
        )}
        <Button
          variant="secondary"
          title={retired ? 'Restore' : 'Retire'}
          onPress={() => (retired ? restore : retire)(what, apply)}
        />
        <Button title="Move to area" onPress={chooseArea} />
      </Row>
      {sheet === 'merge' && (
        <MergeSheet
          outlets={selected}
          onMerged={onChanged}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'selected' && (
        <Sheet title={`${what} selected`} onClose={() => setSheet(null)}>
          {selected.map(outlet => (
            <ListRow
              plain
              key={outlet.id}
              title={outlet.name}
              detail={joined([outlet.areaName, outlet.territoryName])}
              trailing={
                <IconButton
                  icon="close"
                  label={`Unselect ${outlet.name}`}
                  onPress={() =>
                    onSelect(selected.filter(other => other !== outlet))
                  }
                />
              }
            />
          ))}
        </Sheet>
      )}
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
