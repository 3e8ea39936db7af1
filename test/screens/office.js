import { renderAsync } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { sessionChanged } from '../../src/Redux/sessionSlice.js';
import { createStore } from '../../src/Redux/store.js';
import { syncChanged } from '../../src/Redux/syncSlice.js';

const admin = { id: 'admin', name: 'Test Admin', role: 'admin', active: true };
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
  const store = createStore({
    ...device,
    now: () => Date.parse(`${directory.today}T06:00Z`),
  });
  store.dispatch((dispatch, getState, services) => {
    services.api = api;
  });
  store.dispatch(sessionChanged({ user: admin, directory }));
  store.dispatch(syncChanged({ today: directory.today }));
  await renderAsync(
    <Provider store={store}>
      <RoleNavigator role="tester" />
    </Provider>,
  );
  return store;
}
