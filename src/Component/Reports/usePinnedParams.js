import { useNavigation, useRoute } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty.js';
import pickBy from 'lodash/pickBy.js';
import { useEffect } from 'react';

// The route's params with `defaults` filled in. Those are written to the address too, so that it shows
// the same to someone else and on a later day.
export function usePinnedParams(defaults) {
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const missing = pickBy(defaults, (value, key) => value && !params[key]);
  useEffect(() => {
    if (!isEmpty(missing)) navigation.setParams(missing);
  });
  return { ...params, ...missing };
}
