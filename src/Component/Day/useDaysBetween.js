import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { addDays, dateRange } from '../../../domain/dates/dates.js';
import { daysIn } from '../../../domain/days/dayReport.js';
import { heldFrom } from '../../../domain/days/days.js';
import * as DayAPI from '../../API/DayAPI.js';
import { useToday, useUser } from '../../Hooks/useRecords.js';
import { useQuery } from '../../Hooks/useServer.js';
import { selectDayOf } from '../../Redux/daySelectors.js';

// The rep's days, as useQuery gives them. Only those older than the phone holds need the server.
export function useDaysBetween(from, to) {
  const today = useToday();
  const user = useUser();
  const dayOf = useSelector(selectDayOf);
  const lastOlder = addDays(heldFrom(today), -1);
  const reachesBack = from <= lastOlder;
  const older = useQuery(
    DayAPI.fetchDays,
    [user.id, from, to < lastOlder ? to : lastOlder],
    { skip: !reachesBack },
  );
  const data = useMemo(() => {
    if (reachesBack && !older.data) return undefined;
    const olderDay = reachesBack && daysIn(older.data, today);
    return dateRange(from, to).map(date =>
      date > lastOlder || dayOf(date).dcr ? dayOf(date) : olderDay(date),
    );
  }, [from, to, today, dayOf, lastOlder, reachesBack, older.data]);
  return { ...older, data };
}
