import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useQuery } from '../../Hooks/useServer.js';

// What only the server has of an outlet, as {data, loading, retry}. What has loaded stays when the signal goes.
export default function useServerHistory(endpoint, outletId, isWanted) {
  const online = useSelector(state => state.sync.online);
  const [loaded, setLoaded] = useState(false);
  const { data, loading, reload } = useQuery(endpoint, [outletId], {
    skip: !loaded && !(isWanted && online),
  });
  if (loaded !== Boolean(data)) setLoaded(!loaded);
  return { data, loading, retry: online && reload };
}
