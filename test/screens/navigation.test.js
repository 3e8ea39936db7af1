import { configureStore } from '@reduxjs/toolkit';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import Screen from '../../src/Content/Screen';
import Button from '../../src/Control/Button/Button';
import { QuestionHost } from '../../src/Control/Overlay/questions';
import Sheet from '../../src/Control/Overlay/Sheet';
import device from '../../src/Core/device';
import RoleNavigator from '../../src/Navigation/RoleNavigator';
import useLeaveGuard from '../../src/Content/useLeaveGuard';
import { createStore } from '../../src/Redux/store.js';

const mockScreens = {
  Home: ({ navigation }) => (
    <Screen title="Start">
      <Sheet title="Notes of the start" onClose={() => {}} />
      <Button title="Open form" onPress={() => navigation.navigate('Form')} />
      <Button
        title="Open missing"
        onPress={() => navigation.navigate('Missing')}
      />
    </Screen>
  ),
  Form: function Form() {
    useLeaveGuard(true);
    return <Screen title="Edited form" />;
  },
};

// A role of its own keeps the product's screens out of these tests.
jest.mock('../../src/Component/Home/routes', () =>
  ['Home', 'Form', 'Missing'].map(name => ({
    name,
    path: name.toLowerCase(),
    title: name,
    roles: ['tester'],
    load: async () => {
      if (!mockScreens[name]) {
        throw new Error('No connection');
      }
      return { default: mockScreens[name] };
    },
  })),
);

const press = async name =>
  fireEventAsync.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  const state = {
    ...createStore(device).getState(),
    session: { user: { name: 'Test User', role: 'tester' } },
  };
  await renderAsync(
    <Provider store={configureStore({ reducer: () => state })}>
      <RoleNavigator role="tester" />
      <QuestionHost />
    </Provider>,
  );
});

test('leaving unsaved changes asks first', async () => {
  await press('Open form');
  await screen.findByText('Edited form');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByText('Edited form')).toBeTruthy();
  await press('Back');
  await press('Discard');
  expect(await screen.findByRole('button', { name: 'Open form' })).toBeTruthy();
});

test('a sheet steps aside while its screen is covered', async () => {
  const sheet = () =>
    screen.queryByText('Notes of the start', { includeHiddenElements: true });
  await press('Open form');
  await screen.findByText('Edited form');
  expect(sheet()).toBeNull();
  await press('Back');
  await press('Discard');
  expect(sheet()).not.toBeNull();
});

test('a screen that fails to load says why and can be retried', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await press('Open missing');
  await screen.findByText(/No connection/);
  mockScreens.Missing = () => <Screen title="Found" />;
  await press('Try again');
  expect(await screen.findByText('Found')).toBeTruthy();
  logged.mockRestore();
});
