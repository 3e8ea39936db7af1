import { useNavigation, useRoute } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { useEffect } from 'react';
import { useDirectory } from '../../Hooks/useDirectory.js';
import { useOwnTeam } from './teams';

// The route's params with `defaults` filled in. Those and a manager's team are written to the address too,
// so that it can be shared.
export function usePinnedParams(defaults) {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const ownTeam = useOwnTeam();
  // Until the directory brings the company's time zone, today may be a day out.
  const isReady = Boolean(useDirectory().data);
  const missing = pickBy(
    { ...defaults, teamId: !params.repId && ownTeam },
    (value, key) => (isReady || key === 'teamId') && value && !params[key],
  );
  useEffect(() => {
    if (!isEmpty(missing)) navigation.setParams(missing);
  });
  return { ...params, ...missing };
}
