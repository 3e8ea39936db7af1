import { createApi } from '@reduxjs/toolkit/query/react';
import uniqueId from 'lodash/uniqueId.js';

// Nearly every write changes some report or list, so one tag covers all server data. The directory is large and
// seldom changes, so it has its own.
const DATA = 'Data';
export const DIRECTORY = 'Directory';

export const serverApi = createApi({
  reducerPath: 'server',
  async baseQuery(thunk, { dispatch }) {
    try {
      return { data: await dispatch(thunk) };
    } catch (error) {
      return { error };
    }
  },
  tagTypes: [DATA, DIRECTORY],
  // Reps sync all day, so a response is kept only while a screen shows it.
  keepUnusedDataFor: 0,
  refetchOnMountOrArgChange: true,
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

function addEndpoint(type, createThunk, tags) {
  const name = uniqueId(type);
  return serverApi.injectEndpoints({
    endpoints: build => ({
      [name]: build[type]({ query: args => createThunk(...args), ...tags }),
    }),
  }).endpoints[name];
}

const withClient =
  request =>
  (...args) =>
  (dispatch, getState, { api }) =>
    request(api, ...args);

export const thunkQuery = (createThunk, tag) =>
  addEndpoint('query', createThunk, { providesTags: [tag] });

// An endpoint for useQuery. `request(api, ...args)` resolves to the data.
export const query = request => thunkQuery(withClient(request), DATA);

// An endpoint for useMutation. A 409 invalidates too, since it may mean that the screen is out of date.
export const mutation = (request, alsoInvalidates = []) =>
  addEndpoint('mutation', withClient(request), {
    invalidatesTags: (result, error) =>
      !error || error.status === 409 ? [DATA, ...alsoInvalidates] : [],
  });
