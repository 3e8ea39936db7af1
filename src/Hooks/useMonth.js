import { useNavigation, useRoute } from '@react-navigation/native';
import { isMonth, monthOf } from '../../domain/dates/dates.js';
import { heldFrom } from '../../domain/days/days.js';
import * as HistoryAPI from '../API/HistoryAPI.js';
import { useToday } from './useRecords.js';
import { useQuery } from './useServer.js';

// The month in a rep's route, by default this one. For one older than the phone holds, `older` is the
// server's answer. `query` goes to a Loadable, which shows its children at once for the other months.
export function useMonth() {
  const navigation = useNavigation();
  const given = useRoute().params?.month;
  const today = useToday();
  const thisMonth = monthOf(today);
  const month = isMonth(given) ? given : thisMonth;
  const isOlder = month < monthOf(heldFrom(today));
  const remote = useQuery(HistoryAPI.readMonth, [month], { skip: !isOlder });
  return {
    month,
    thisMonth,
    setMonth: next => navigation.setParams({ month: next }),
    isOlder,
    older: remote.data,
    query: isOlder ? remote : { data: month },
  };
}
