import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { datesOfMonth } from '../../domain/dates/dates.js';
import TourPlanScreen from '../../src/Component/Plan/TourPlanScreen';
import { followDate } from '../../src/Controller/ClockController.js';
import { openWorkspace } from '../../src/Controller/Sync/workspace.js';
import device from '../../src/Core/device';
import { selectList } from '../../src/Redux/selectors.js';
import { signedIn } from '../../src/Redux/sessionSlice.js';
import { createStore } from '../../src/Redux/store.js';

const Stack = createStackNavigator();
const USER = {
  id: '7b0f5a52-6f0c-4c55-9f53-0d6f1b1c2a01',
  name: 'Ravi Rep',
  role: 'rep',
};
const AREA = { id: 'area', name: 'Riverside', category: 'EX', sequence: 1 };
const EMPTY = ['2027-04-09', '2027-04-20'];
const PLAN = {
  id: 'plan',
  month: '2027-04',
  state: 'draft',
  days: datesOfMonth('2027-04')
    .filter(date => !EMPTY.includes(date))
    .map(date => ({ date, workType: 'meeting', routeAreaIds: [] })),
};

const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

test('empty days block the submission, and confirming one moves to the next', async () => {
  const store = createStore({
    ...device,
    manualSync: true,
    now: () => Date.parse('2027-04-12T12:00:00Z'),
  });
  await store.dispatch(async (dispatch, getState, services) => {
    dispatch(signedIn({ user: USER }));
    services.workspace = await openWorkspace({
      device,
      server: 'test',
      userId: USER.id,
      dispatch,
    });
    await services.workspace.commit(() => ({
      rows: { routeAreas: { area: AREA }, tourPlans: { plan: PLAN } },
    }));
    dispatch(followDate());
  });
  await renderAsync(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="TourPlan" component={TourPlanScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );

  await press('Submit');
  expect(screen.getByText('Still empty: 9 Apr, 20 Apr')).toBeTruthy();

  await press(/^9 April 2027, Empty/);
  await press(/Riverside/, 'checkbox');
  await press('Confirm day');
  await screen.findByText('Tuesday, 20 April');
  await press('Holiday', 'radio');
  await press('Confirm day');
  await press('Submit');

  expect(await screen.findByText('Submitted')).toBeTruthy();
  const [{ days }] = selectList('tourPlans')(store.getState());
  expect(days.filter(day => EMPTY.includes(day.date))).toEqual([
    { date: EMPTY[0], workType: 'field', routeAreaIds: [AREA.id] },
    { date: EMPTY[1], workType: 'holiday', routeAreaIds: [] },
  ]);
});
