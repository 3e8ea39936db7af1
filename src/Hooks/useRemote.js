import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from './useServices.js';

// Loads `request(api, ...args)` whenever the screen comes into view or the arguments change, which are
// compared as JSON. A null request loads nothing. Gives {data, error, loading, reload}; `data` stays
// while it is reloaded, and `previous` holds the last answer while other arguments load.
export function useRemote(request, ...args) {
  const services = useServices();
  const key = JSON.stringify(args);
  const [answer, setAnswer] = useState({ loading: true });
  const latest = useRef(0);

  const reload = useCallback(async () => {
    const turn = ++latest.current;
    if (!request) return;
    setAnswer(before => ({ ...before, error: null, loading: true }));
    const outcome = await request(
      services.api,
      ...JSON.parse(key).map(arg => arg ?? undefined),
    ).then(
      data => ({ data }),
      error => ({ error }),
    );
    if (turn === latest.current)
      setAnswer({ request, key, ...outcome, loading: false });
  }, [request, key, services]);

  useFocusEffect(
    useCallback(() => {
      reload();
    }, [reload]),
  );

  const isCurrent = answer.request === request && answer.key === key;
  return {
    data: isCurrent ? answer.data : undefined,
    previous: answer.data,
    error: isCurrent ? answer.error : null,
    loading: Boolean(request) && (answer.loading || !isCurrent),
    reload,
  };
}
