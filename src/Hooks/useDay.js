import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { planProgress } from '../../domain/worklist.js';
import { selectDayOf, selectWorklistOf } from '../Redux/daySelectors.js';

// The rep's own day, with its `worklist` and the `progress` through its planned calls.
export function useDay(date) {
  const dayOf = useSelector(selectDayOf);
  const worklistOf = useSelector(selectWorklistOf);
  return useMemo(() => {
    const day = dayOf(date);
    const worklist = worklistOf(day);
    return { ...day, worklist, progress: planProgress(worklist) };
  }, [date, dayOf, worklistOf]);
}
