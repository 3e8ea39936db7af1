import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  createOutletSearch,
  sortByName,
} from '../../../../domain/values/search.js';
import { callsByOutlet } from '../../../../domain/calls/worklist.js';
import Button from '../../../Control/Button/Button';
import Empty from '../../../Control/Display/Empty';
import List from '../../../Control/List/List';
import Search from '../../../Control/Form/Search';
import Sheet from '../../../Control/Overlay/Sheet';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useById, useList } from '../../../Hooks/useRecords.js';
import { useWide } from '../../../Themes/theme';
import WorklistRow from '../Items/WorklistRow';

// Starts a call on any outlet. What is left of the worklist comes first.
export default function OutletFinder({ day, onClose }) {
  const navigation = useNavigation();
  const format = useFormat();
  const wide = useWide();
  const outlets = useList('outlets');
  const areasById = useById('routeAreas');
  const { date, worklist } = day;
  const [query, setQuery] = useState('');
  const calls = callsByOutlet(day.calls);
  const find = useMemo(() => {
    const owed = worklist.filter(row => !row.call).map(row => row.outlet);
    const listed = outlets.filter(outlet => !outlet.retired);
    return createOutletSearch(
      [...new Set([...owed, ...sortByName(listed)])],
      outlet => areasById[outlet.routeAreaId]?.name,
    );
  }, [worklist, outlets, areasById]);
  const name = query.trim();

  function go(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }

  const addOutlet = () =>
    go('OutletForm', {
      callDate: date,
      ...(name && { name }),
      ...(day.areaIds.length === 1 && { areaId: day.areaIds[0] }),
    });

  return (
    <Sheet
      title="Add call"
      subtitle={format.longDay(date)}
      scroll={false}
      onClose={onClose}
      footer={
        <Button
          grow
          variant="secondary"
          icon="account-plus-outline"
          title={name ? `Add “${name}”` : 'Add a new outlet'}
          onPress={addOutlet}
        />
      }
    >
      <Search
        label="Search outlets"
        placeholder="Name, speciality or area"
        value={query}
        onChange={setQuery}
        autoFocus={wide}
      />
      <List
        gap={0}
        data={find(query)}
        empty={
          <Empty
            icon="magnify"
            title={name ? 'No outlet matches' : 'No outlets yet'}
            message="Add it below, and the call opens straight away."
          />
        }
        renderItem={outlet => (
          <WorklistRow
            plain
            outlet={outlet}
            call={calls.get(outlet.id)}
            {...{ date, areasById }}
            onOpen={() => go('Call', { outletId: outlet.id, date })}
          />
        )}
      />
    </Sheet>
  );
}
