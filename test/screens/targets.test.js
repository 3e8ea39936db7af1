import { configureStore } from '@reduxjs/toolkit';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { createStore } from '../../src/Redux/store.js';

// A role of its own keeps the other screens out of this test.
jest.mock('../../src/Component/Home/routes', () => [
  {
    name: 'Home',
    path: '',
    title: 'Targets',
    roles: ['tester'],
    load: () => import('../../src/Component/Targets/TargetsScreen'),
  },
]);

const admin = { id: 'admin', name: 'Test Admin', role: 'admin', active: true };
const cell = { repId: 'rep', productId: 'syrup', month: '2027-05' };
const empty = createStore(device).getState();
const directory = {
  today: '2027-05-12',
  settings: { currency: 'INR', timeZone: 'Asia/Kolkata', yearStartMonth: 4 },
  users: [admin, { id: 'rep', name: 'Test Rep', role: 'rep', active: true }],
  products: [
    {
      id: 'syrup',
      name: 'Syrup',
      packSize: '100 ml',
      price: 12.5,
      active: true,
    },
  ],
};

test('on a phone an admin edits one month as a list, and a bad figure blocks the save', async () => {
  const api = {
    get: async url =>
      url === '/directory' ? directory : [{ ...cell, qty: 10, value: 125 }],
    put: jest.fn().mockResolvedValue({}),
  };
  const state = {
    ...empty,
    session: { ...empty.session, user: admin, directory },
    sync: { ...empty.sync, today: directory.today },
  };
  const store = configureStore({
    reducer: () => state,
    middleware: standard =>
      standard({ thunk: { extraArgument: { api, device } } }),
  });
  await renderAsync(
    <Provider store={store}>
      <RoleNavigator role="tester" />
    </Provider>,
  );
  const field = await screen.findByLabelText('Syrup, May 27');
  const save = () => screen.getByRole('button', { name: 'Save' });
  expect(field).toHaveDisplayValue('10');

  await fireEventAsync.changeText(field, '-4');
  expect(screen.getByText('A target cannot be negative')).toBeTruthy();
  expect(save()).toBeDisabled();

  await fireEventAsync.changeText(field, '40');
  expect(screen.getByText('Was 10 (₹125)')).toBeTruthy();
  await fireEventAsync.press(save());
  expect(api.put.mock.lastCall[1]).toEqual([
    { ...cell, qty: 40, value: 500, expected: { qty: 10, value: 125 } },
  ]);
});
