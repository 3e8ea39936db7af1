import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { createStore } from '../../src/Redux/store.js';

// The territory stands in for the home screen.
jest.mock('../../src/Component/Home/routes', () => [
  {
    name: 'Home',
    path: '',
    title: 'Territory',
    roles: ['rep'],
    load: () => import('../../src/Component/Territory/RepTerritoryScreen'),
  },
]);

const outlet = (id, name, fields) => ({
  id,
  name,
  type: 'doctor',
  routeAreaId: 'area',
  territoryId: 'north',
  listedFrom: '2027-01-01',
  syncState: 'synced',
  ...fields,
});

const rows = {
  territories: { north: { id: 'north', name: 'North' } },
  routeAreas: {
    area: {
      id: 'area',
      territoryId: 'north',
      name: 'Riverside',
      sequence: 1,
      category: 'EX',
      distanceKm: 20,
    },
  },
  outlets: {
    a: outlet('a', 'Dr. José Rao', { visitClass: 'A', phone: '555 0100' }),
    b: outlet('b', 'City Chemist', { type: 'chemist' }),
  },
};

test('a rep searches the territory, opens a doctor and dials', async () => {
  const store = createStore(device);
  const empty = store.getState();
  const state = {
    ...empty,
    session: {
      ...empty.session,
      user: {
        id: '6f1c1f0e-58b6-4d0c-9a51-0c6f3c1b7a10',
        name: 'Test Rep',
        role: 'rep',
      },
    },
    sync: { ...empty.sync, today: '2027-03-10' },
    records: { ...empty.records, rows },
  };
  const dialled = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderAsync(
    <Provider store={{ ...store, getState: () => state }}>
      <RoleNavigator role="rep" />
    </Provider>,
  );
  expect(
    await screen.findByText('1 doctor · 1 chemist', {}, { timeout: 20_000 }),
  ).toBeTruthy();

  await fireEventAsync(screen.getByTestId('pager'), 'swipe', 1);
  screen.getByRole('tab', { name: /^Doctors/, selected: true });
  expect(await screen.findByText('Dr. José Rao')).toBeTruthy();
  await fireEventAsync.press(screen.getByRole('tab', { name: /^Route/ }));

  await fireEventAsync.changeText(
    screen.getByLabelText('Search outlets'),
    'rao jose',
  );
  expect(screen.queryByText('City Chemist')).toBeNull();
  await fireEventAsync.press(await screen.findByText('Dr. José Rao'));
  expect(await screen.findByText('3 visits due this month')).toBeTruthy();
  await fireEventAsync.press(screen.getByText('555 0100'));
  expect(dialled).toHaveBeenCalledWith('tel:5550100');
});
