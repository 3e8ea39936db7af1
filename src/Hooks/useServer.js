import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { serverApi } from '../API/endpoints.js';
import { attachCache } from '../Controller/CacheController.js';

function useStoreWithCache() {
  const store = useStore();
  attachCache(store);
  return store;
}

// Gives {data, error, loading, reload} for a Loadable. `previous` is the last response, whatever its arguments.
// Only the screen on top subscribes. A covered one keeps what it showed, and refetches when it is uncovered.
export function useQuery(endpoint, args = [], { skip = false } = {}) {
  useStoreWithCache();
  const subscribed = useIsFocused() && !skip;
  const { currentData, error, isFetching, refetch } = endpoint.useQuery(args, {
    skip: !subscribed,
  });

  const key = skip ? null : JSON.stringify(args);
  const [last, setLast] = useState({});
  const answered = subscribed && !isFetching;
  const shown = answered
    ? { key, data: error ? undefined : currentData }
    : last;
  if (shown.key !== last.key || shown.data !== last.data) setLast(shown);

  return {
    data: shown.key === key ? shown.data : undefined,
    previous: shown.data,
    error: answered ? error : undefined,
    loading: !skip && !answered,
    reload: async () => subscribed && refetch(),
  };
}

// Gives a function that fetches once, for a handler. It resolves to the data or rejects with an ApiError.
export function useFetch(endpoint) {
  const { dispatch } = useStoreWithCache();
  return (...args) =>
    dispatch(
      endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
    ).unwrap();
}

// Gives a function that resolves to the server's reply or rejects with an ApiError. The screen's queries are then
// refetched, and with `awaitRefetch` the function waits for them.
export function useMutation(endpoint, { awaitRefetch = false } = {}) {
  const { dispatch } = useStoreWithCache();
  const runningQueries = () =>
    Promise.all(dispatch(serverApi.util.getRunningQueriesThunk()));
  return async (...args) => {
    try {
      return await dispatch(endpoint.initiate(args, { track: false })).unwrap();
    } finally {
      // Twice, since a query that was already running is refetched only after it ends.
      if (awaitRefetch) await runningQueries().then(runningQueries);
    }
  };
}
