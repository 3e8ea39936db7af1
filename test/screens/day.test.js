import {
  act,
  fireEvent,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { dayId } from '../../domain/records/ids.js';
import { QuestionHost } from '../../src/Control/Overlay/questions';
import { followDate } from '../../src/Controller/ClockController.js';
import { openWorkspace } from '../../src/Controller/Sync/workspace.js';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import { signedIn } from '../../src/Redux/sessionSlice.js';
import { createStore } from '../../src/Redux/store.js';
import { syncChanged } from '../../src/Redux/syncSlice.js';

const TODAY = '2027-03-10';
const NOON = `${TODAY}T12:00:00.000Z`;
const LOADED = { timeout: 20_000 };
const user = {
  id: '6f1c1f0e-58b6-4d0c-9a51-0c6f3c1b7a10',
  name: 'Test Rep',
  role: 'rep',
  joinedOn: TODAY,
};
const area = { category: 'EX', distanceKm: 20 };
const doctor = (id, name) => ({
  id,
  name,
  type: 'doctor',
  visitClass: 'A',
  routeAreaId: 'area',
  listedFrom: '2027-01-01',
});

const rows = {
  settings: {
    company: {
      id: 'company',
      timeZone: 'UTC',
      currency: 'INR',
      weeklyOff: [7],
    },
  },
  allowances: {
    ex: {
      id: 'ex',
      category: 'EX',
      from: '2027-01-01',
      dailyAmount: 300,
      ratePerKm: 2,
    },
  },
  routeAreas: { area: { id: 'area', name: 'Riverside', ...area } },
  outlets: { a: doctor('a', 'Dr. Rao'), b: doctor('b', 'Dr. Shah') },
  calls: {
    call: {
      ...area,
      id: 'call',
      repId: user.id,
      date: TODAY,
      time: NOON,
      outletId: 'a',
      outletType: 'doctor',
      outcome: 'met',
      outletName: 'Dr. Rao',
      productsDetailed: [],
      samples: [],
      orders: [],
      rcpa: [],
      orderValue: 0,
    },
  },
};

async function signedInStore(synced = true) {
  const store = createStore({
    ...device,
    manualSync: true,
    now: () => Date.parse(NOON),
  });
  await store.dispatch(async (dispatch, getState, services) => {
    services.workspace = await openWorkspace({
      device,
      server: 'none',
      userId: user.id,
      dispatch,
    });
    await services.workspace.commit(() => ({
      rows,
      progress: { lastSyncAt: synced ? NOON : null },
    }));
    dispatch(signedIn({ user }));
    dispatch(followDate());
  });
  return store;
}

const press = async (name, role = 'button') =>
  fireEventAsync.press(
    (await screen.findAllByRole(role, { name }, LOADED)).at(-1),
  );

test('before the first sync, Home and the day claim nothing about the rep’s work', async () => {
  const store = await signedInStore(false);
  await renderAsync(
    <Provider store={store}>
      <RoleNavigator role="rep" />
    </Provider>,
  );
  const claims = /still open|Missed|No plan|Create this month/;
  await screen.findByText('Fetching your territory', {}, LOADED);
  expect(screen.queryByText(claims)).toBeNull();
  await press('Daily report');
  await act(async () => store.dispatch(syncChanged({ online: false })));
  await screen.findByText('Your territory has not arrived yet');
  expect(screen.queryByText(claims)).toBeNull();
  await act(async () => store.dispatch(syncChanged({ lastSyncAt: NOON })));
  await screen.findByText('Where are you working?', {}, LOADED);
}, 60_000);

test('a rep picks an area, sees who is left, and closes the day after fixing the distance', async () => {
  const store = await signedInStore();
  await renderAsync(
    <Provider store={store}>
      <RoleNavigator role="rep" />
      <QuestionHost />
    </Provider>,
  );
  await press(/^Today’s calls/);
  await press('Riverside', 'checkbox');
  await screen.findByText('Done 12:00');
  await press('Close day');
  const km = await screen.findByLabelText('Kilometres travelled', {}, LOADED);
  expect(screen.getByText('Planned but not visited: Dr. Shah')).toBeTruthy();
  expect(screen.getByText('₹380')).toBeTruthy();

  await fireEventAsync.changeText(km, '1200');
  await press('Close day');
  await screen.findByText('Kilometres must be between 0 and 1,000');
  await fireEventAsync.changeText(km, '52,5');
  expect(screen.getByText('₹405')).toBeTruthy();
  // The press resolves only once its question is answered.
  fireEvent.press(screen.getByRole('button', { name: 'Close day' }));
  await press('Yes, close it');
  await screen.findByRole('button', { name: 'Request unlock' });
  expect(
    store.getState().records.outbox.dcrs[dayId(user.id, TODAY)].data,
  ).toMatchObject({
    state: 'closed',
    km: 52.5,
    plannedOutletIds: ['a', 'b'],
  });
}, 60_000);
