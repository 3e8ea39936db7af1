import http from 'node:http';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import {
  act,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { WRONG_CREDENTIALS } from '../../domain/accounts/accountMessages.js';
import SignInScreen from '../../src/Component/Auth/SignInScreen';
import { startApp, stopApp } from '../../src/Controller/AppController.js';
import { signOut } from '../../src/Controller/SessionController.js';
import device from '../../src/Core/device';
import { createStore } from '../../src/Redux/store.js';

const Stack = createStackNavigator();
const PASSWORD = 'correct horse battery';
const USER = {
  id: '7b0f5a52-6f0c-4c55-9f53-0d6f1b1c2a01',
  name: 'Ravi Rep',
  email: 'ravi@example.com',
  role: 'rep',
};

// Jest cannot load the real server, so this answers its sign-in route.
const requests = [];
const server = http.createServer(async (request, response) => {
  const body = JSON.parse(Buffer.concat(await request.toArray()));
  requests.push({ url: request.url, ...body });
  const [status, reply] =
    body.password === PASSWORD
      ? [200, { token: 'access', refreshToken: 'refresh', user: USER }]
      : [401, { code: 'wrongCredentials', message: WRONG_CREDENTIALS }];
  response.writeHead(status, {
    'content-type': 'application/json',
    connection: 'close',
  });
  response.end(JSON.stringify(reply));
});
const stores = [];

beforeAll(() => new Promise(done => server.listen(0, '127.0.0.1', done)));
afterAll(() => {
  stores.forEach(store => store.dispatch(stopApp()));
  return new Promise(done => server.close(done));
});

async function launch() {
  const store = createStore({
    ...device,
    manualSync: true,
    hashCost: { N: 2, r: 1, p: 1, dkLen: 32 },
  });
  stores.push(store);
  await store.dispatch(startApp());
  await renderAsync(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return store;
}

async function signInWith(fields) {
  for (const [label, text] of Object.entries(fields))
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  // The press resolves once the server has answered.
  await act(() =>
    fireEventAsync.press(screen.getByRole('button', { name: 'Sign in' })),
  );
}

test('a phone asks for its server’s address, signs in there and remembers it', async () => {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const store = await launch();

  await signInWith({ 'E-mail': 'Ravi@example.com', Password: 'a wrong one' });
  await screen.findByText('Server address is required');
  await signInWith({ 'Server address': 'our crm' });
  await screen.findByText('Server address must look like crm.example.com');
  expect(requests).toEqual([]);

  await signInWith({ 'Server address': `${origin}/app/sign-in` });
  await screen.findByText('Incorrect e-mail or password');
  await signInWith({ Password: PASSWORD });
  expect(store.getState().session).toMatchObject({
    server: origin,
    user: USER,
  });
  expect(requests[1]).toMatchObject({ url: '/auth/login', email: USER.email });

  await screen.unmountAsync();
  await store.dispatch(signOut());
  await launch();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(origin);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(USER.email);
});
