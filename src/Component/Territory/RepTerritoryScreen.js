import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import {
  countOutlets,
  describeRoute,
  filterOutlets,
  sortOutlets,
  specialitiesOf,
} from '../../../domain/outlets/territory.js';
import IconButton from '../../Control/Button/IconButton';
import { useList, useToday } from '../../Hooks/useRecords.js';
import { selectCalendar } from '../../Redux/selectors.js';
import {
  selectAreas,
  selectOutletRows,
  selectTerritories,
} from '../../Redux/territorySelectors.js';
import TerritoryView from './Page/TerritoryView';
import useView from './useView';

export default function RepTerritoryScreen({ navigation }) {
  const territories = useSelector(selectTerritories);
  const allAreas = useSelector(selectAreas);
  const allRows = useSelector(selectOutletRows);
  const shared = useList('sharedStockists');
  const calendar = useSelector(selectCalendar);
  const hasSynced = useSelector(state => Boolean(state.sync.cursor));
  const today = useToday();
  const view = useView(territories, { allByDefault: true });
  // With no switch, unsent outlets of a lost territory show too.
  const chosenId = territories.length > 1 ? view.territory?.id : undefined;

  const [rows, summary] = useMemo(() => {
    const inView = list =>
      chosenId ? list.filter(item => item.territoryId === chosenId) : list;
    const held = inView(allRows);
    return [
      held,
      {
        counts: countOutlets(held),
        specialities: specialitiesOf(held),
        sharedStockists: shared.filter(
          ({ id, territoryIds }) =>
            (!chosenId || territoryIds.includes(chosenId)) &&
            !held.some(row => row.id === id),
        ),
        areas: describeRoute(inView(allAreas), held, {
          calendars: [calendar],
          today,
        }),
      },
    ];
  }, [allRows, allAreas, shared, chosenId, calendar, today]);
  const sorted = useMemo(() => sortOutlets(rows, view.sort), [rows, view.sort]);
  const found = view.query ? filterOutlets(sorted, view.query) : [];

  const startCall = outlet =>
    outlet.retired ? null : (
      <IconButton
        tinted
        icon="clipboard-plus-outline"
        label={`Start call: ${outlet.name}`}
        onPress={() => navigation.navigate('Call', { outletId: outlet.id })}
      />
    );

  return (
    <TerritoryView
      view={view}
      territories={territories}
      summary={{ data: summary }}
      list={{ data: { rows: found, count: found.length } }}
      canAdd
      actionOf={startCall}
      noTerritory={
        hasSynced
          ? {
              title: 'You have no territory yet',
              message: 'Ask your admin to give you one, then sync.',
            }
          : {
              title: 'Your territory is not on this device yet',
              message: 'It comes with the first sync.',
              action: {
                label: 'Open Sync',
                onPress: () => navigation.navigate('Sync'),
              },
            }
      }
    />
  );
}
