import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
// Loaded here, so that compiling it does not count against a wait.
import '../../src/Component/Call/CallScreen';
import Button from '../../src/Control/Button/Button';
import { openWorkspace } from '../../src/Controller/Sync/workspace.js';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { selectList } from '../../src/Redux/selectors.js';
import { signedIn } from '../../src/Redux/sessionSlice.js';
import { createStore } from '../../src/Redux/store.js';
import { syncChanged } from '../../src/Redux/syncSlice.js';

const [REP, AREA, DOCTOR, PRODUCT, FILM] = [1, 2, 3, 4, 5].map(
  number => `6f1c1f0e-58b6-4d0c-9a51-0c6f3c1b7a1${number}`,
);

const mockHome = ({ navigation }) => (
  <Button
    title="Start call"
    onPress={() => navigation.navigate('Call', { outletId: DOCTOR })}
  />
);
jest.mock('../../src/Component/Home/routes', () => [
  {
    name: 'Home',
    path: '',
    title: 'Home',
    roles: ['rep'],
    load: async () => ({ default: mockHome }),
  },
]);

const one = (id, fields) => ({ [id]: { id, syncState: 'synced', ...fields } });
const rows = {
  settings: one('company', { timeZone: 'UTC', currency: 'INR', weeklyOff: [] }),
  territories: one('north', { name: 'North' }),
  routeAreas: one(AREA, {
    name: 'Riverside',
    territoryId: 'north',
    category: 'HQ',
    distanceKm: 5,
  }),
  outlets: one(DOCTOR, {
    type: 'doctor',
    name: 'Dr. Bina Rao',
    routeAreaId: AREA,
    territoryId: 'north',
    listedFrom: '2027-01-01',
  }),
  products: one(PRODUCT, {
    name: 'Cardiol 10',
    active: true,
    prices: [{ from: '2027-01-01T00:00:00Z', price: 5 }],
  }),
  openingBalances: one(PRODUCT, { qty: 1 }),
  assets: one(FILM, {
    productId: PRODUCT,
    name: 'Film',
    kind: 'video',
    contentType: 'video/mp4',
  }),
};

async function repStore() {
  const store = createStore({
    ...device,
    manualSync: true,
    now: () => Date.parse('2027-03-10T12:00:00Z'),
    files: { assetUri: async () => 'file:///film.mp4' },
  });
  await store.dispatch(async (dispatch, getState, services) => {
    dispatch(signedIn({ user: { id: REP, name: 'Test Rep', role: 'rep' } }));
    const owner = { device, server: 'test', userId: REP, dispatch };
    services.workspace = await openWorkspace(owner);
    await services.workspace.commit(() => ({ rows }));
    dispatch(syncChanged({ today: '2027-03-10' }));
  });
  return store;
}

const SLOW = { timeout: 20_000 };
const press = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }, SLOW));

test('a rep shows a film, gives samples and saves the call', async () => {
  AppState.currentState = 'active';
  const store = await repStore();
  await renderAsync(
    <Provider store={store}>
      <RoleNavigator role="rep" />
    </Provider>,
  );
  await press('Start call');

  await press('Show Cardiol 10');
  const video = await screen.findByTestId('video');
  for (const currentTime of [1, 2, 30, 31])
    await act(async () => video.props.onProgress({ currentTime }));
  await press('Close the player');
  await press('Increase Cardiol 10 samples');
  expect(screen.getByText('0 left after this')).toBeTruthy();
  await press('Increase Cardiol 10 samples');
  expect(screen.getByText('More than your balance of 1')).toBeTruthy();
  await press('Save call');

  expect(selectList('calls')(store.getState())).toMatchObject([
    {
      outletId: DOCTOR,
      productsDetailed: [PRODUCT],
      samples: [{ productId: PRODUCT, qty: 2 }],
      detailViews: [{ assetId: FILM, seconds: 3 }],
    },
  ]);
  expect(store.getState().records.drafts).toEqual({});
});
