import { configureStore } from '@reduxjs/toolkit';
import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { createStore } from '../../src/Redux/store.js';

const admin = { id: 'admin', name: 'Test Admin', role: 'admin', active: true };
const empty = createStore(device).getState();
export const directory = {
  today: '2027-05-12',
  settings: { currency: 'INR', timeZone: 'Asia/Kolkata', yearStartMonth: 4 },
  users: [admin, { id: 'rep', name: 'Test Rep', role: 'rep', active: true }],
  territories: [],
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

// The screens of the role 'tester', for an admin whose requests `api` answers.
export async function renderOffice(api) {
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
}
