import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createSearch } from '../../../domain/values/search.js';
import { fetchTerritories } from '../../API/TerritoryAPI.js';
import DataTable from '../../Content/DataTable';
import Loadable from '../../Content/Loadable';
import Screen from '../../Content/Screen';
import Button from '../../Control/Button/Button';
import Empty from '../../Control/Display/Empty';
import { Row, Stack } from '../../Control/Layout/Layout';
import Pill from '../../Control/Display/Pill';
import Search from '../../Control/Form/Search';
import Text from '../../Control/Display/Text';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useQuery } from '../../Hooks/useServer.js';
import TerritoryForm from './Page/TerritoryForm';

function describe(territories = [], users = []) {
  const repsOf = {};
  for (const user of users.filter(({ active }) => active)) {
    for (const id of user.territoryIds) (repsOf[id] ??= []).push(user.name);
  }
  return territories.map(territory => ({
    ...territory,
    reps: repsOf[territory.id]?.join(', '),
    areaCount: territory.routeAreas.length,
    route: territory.routeAreas.map(area => area.name).join(', '),
  }));
}

const COLUMNS = [
  { key: 'name', label: 'Territory' },
  { key: 'headquarters', label: 'Headquarters' },
  {
    key: 'reps',
    label: 'Reps',
    render: ({ reps }) => reps ?? <Pill label="Vacant" tone="warning" />,
  },
  { key: 'areaCount', label: 'Areas', numeric: true, width: 70 },
  {
    key: 'route',
    label: 'Route',
    width: 260,
    long: true,
    render: ({ route }) => <Text lines={2}>{route}</Text>,
  },
];

export default function TerritoriesScreen({ navigation }) {
  const territories = useQuery(fetchTerritories);
  const directory = useDirectory();
  const [query, setQuery] = useState('');
  const [editing, setEditing] = useState(null);
  const users = directory.data?.users;
  const find = useMemo(
    () =>
      createSearch(describe(territories.data, users), row => [
        row.name,
        row.headquarters,
        row.reps,
        row.route,
      ]),
    [territories.data, users],
  );

  const outletsLink = ({ id, name }) => (
    <Button
      variant="text"
      title="Outlets"
      label={`Outlets of ${name}`}
      style={styles.link}
      onPress={() => navigation.navigate('Territory', { territoryId: id })}
    />
  );

  return (
    <Screen title="Territories">
      <Row>
        <Stack grow>
          <Search
            label="Search territories"
            placeholder="Search"
            value={query}
            onChange={setQuery}
          />
        </Stack>
        <Button
          title="Add territory"
          icon="plus"
          onPress={() => setEditing({})}
        />
      </Row>
      <Loadable {...territories}>
        <DataTable
          label="Territories"
          columns={[
            ...COLUMNS,
            {
              key: 'outlets',
              label: 'List',
              sortable: false,
              width: 90,
              render: outletsLink,
            },
          ]}
          rows={find(query)}
          keyOf={row => row.id}
          onRowPress={setEditing}
          empty={
            query ? (
              <Empty
                icon="magnify"
                title="No match"
                message="Try part of a territory, an area or a rep’s name."
              />
            ) : (
              <Empty
                icon="map-marker-radius-outline"
                title="Add your first territory"
                message="A territory is a rep’s patch: a route of areas, each with its outlets."
                action={{
                  label: 'Upload a list',
                  onPress: () =>
                    navigation.navigate('Upload', { entity: 'territories' }),
                }}
              />
            )
          }
        />
      </Loadable>
      {editing && (
        <TerritoryForm territory={editing} onClose={() => setEditing(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', margin: -8 },
});
