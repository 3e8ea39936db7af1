import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ApiError } from '../../src/API/client.js';
import { mutation, query } from '../../src/API/endpoints.js';
import { useMutation, useQuery } from '../../src/Hooks/useServer.js';
import { signedOut } from '../../src/Redux/sessionSlice.js';
import { renderOffice } from './office';

jest.mock('../../src/Component/Home/routes', () =>
  ['Home', 'Other'].map(name => ({
    name,
    path: name === 'Home' ? '' : 'other',
    title: name,
    roles: ['tester'],
    load: async () => ({ default: MockScreen }),
  })),
);

const readTotal = query((api, name) => api.get(name));
const saveTotal = mutation((api, total) => api.put('/total', total));
const screens = {};

function MockScreen({ navigation, route: { name } }) {
  const { data } = useQuery(readTotal, [name]);
  const save = useMutation(saveTotal, { awaitRefetch: true });
  screens[name] = { navigation, save };
  return <Text>{`${name}: ${data?.total ?? 'loading'}`}</Text>;
}

test('server data follows saves, the screen on top and the user', async () => {
  let total = 1;
  const api = {
    get: jest.fn(async () => ({ total })),
    put: jest.fn(async (url, next) => ({ total: (total = next) })),
  };
  const fetched = () => api.get.mock.calls.splice(0).flat();
  const store = await renderOffice(api);
  await screen.findByText('Home: 1');
  await act(async () => screens.Home.navigation.navigate('Other'));
  await screen.findByText('Other: 1');
  expect(fetched()).toEqual(['Home', 'Other']);

  await act(() => screens.Other.save(2));
  expect(screen.getByText('Other: 2')).toBeTruthy();
  expect(fetched()).toEqual(['Other']);

  // Refetching after a lost connection would fail too, and take the open form away.
  for (const [status, refetched] of [
    [undefined, []],
    [409, ['Other']],
  ]) {
    const error = new ApiError('Not saved', { status });
    api.put.mockRejectedValueOnce(error);
    await act(() => expect(screens.Other.save(3)).rejects.toBe(error));
    expect(fetched()).toEqual(refetched);
  }

  await act(async () => screens.Other.navigation.goBack());
  await screen.findByText('Home: 2');

  api.get.mockReturnValue(new Promise(() => {}));
  expect(JSON.stringify(store.getState().server)).toContain('total');
  await act(async () => store.dispatch(signedOut()));
  expect(JSON.stringify(store.getState().server)).not.toContain('total');
});
