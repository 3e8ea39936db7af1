import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { planProgress } from '../../domain/calls/worklist.js';
import { selectDayOf } from '../Redux/daySelectors.js';
import { selectWorklist } from '../Redux/worklistSelectors.js';

// The rep's own day, with its `worklist` and the `progress` through its planned calls.
export function useDay(date) {
  const day = useSelector(selectDayOf)(date);
  const worklist = useSelector(state =>
    selectWorklist(state, selectDayOf(state)(date)),
  );
  return useMemo(
    () => ({ ...day, worklist, progress: planProgress(worklist) }),
    [day, worklist],
  );
}
