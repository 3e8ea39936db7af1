import { useNavigation } from '@react-navigation/native';
import { callTotals } from '../../../../domain/days/dayReport.js';
import { callLabeller } from '../../../../domain/values/labels.js';
import Card from '../../../Control/Display/Card';
import Empty from '../../../Control/Display/Empty';
import TimelineEntry from '../Items/TimelineEntry';

// With `onDelete(call)`, the calls can be changed. `showsEntry` adds the time at which each was entered.
export default function Timeline({
  day,
  productsById,
  areasById,
  outletsById,
  showsEntry,
  onDelete,
}) {
  const navigation = useNavigation();
  const { date, entered: calls = day.calls } = day;
  if (!calls.length) {
    return (
      <Card flush>
        <Empty
          icon="timeline-clock-outline"
          title={day.lock ? 'No calls' : 'No calls yet'}
          message={onDelete && 'Tap an outlet on the worklist, or Add call.'}
        />
      </Card>
    );
  }
  const labelOf = callLabeller(calls, areasById, outletsById);
  function totalsUpTo({ id }) {
    const index = day.calls.findIndex(call => call.id === id);
    return index < 0 ? null : callTotals(day.calls.slice(0, index + 1));
  }
  const edit = ({ id: callId, outletId }) =>
    navigation.navigate('Call', { outletId, date, callId });
  return calls.map(call => (
    <TimelineEntry
      key={call.id}
      call={call}
      showsEntry={showsEntry}
      title={labelOf(call)}
      soFar={totalsUpTo(call)}
      productsById={productsById}
      onOpen={() => navigation.navigate('CallDetail', { callId: call.id })}
      onEdit={onDelete && (() => edit(call))}
      onDelete={() => onDelete(call)}
    />
  ));
}
