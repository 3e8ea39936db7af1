import orderBy from 'lodash/orderBy.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { addDays } from '../../../domain/dates/dates.js';
import {
  ConflictNotices,
  REQUEST_STATES,
  SYNC_PILLS,
} from '../../Content/RequestState';
import Screen from '../../Content/Screen';
import Empty from '../../Control/Display/Empty';
import ListRow from '../../Control/List/ListRow';
import Text from '../../Control/Display/Text';
import { useFormat } from '../../Hooks/useFormat.js';
import { useList, useToday } from '../../Hooks/useRecords.js';
import { useServices } from '../../Hooks/useServices.js';
import { selectCompanyCalendar } from '../../Redux/planSelectors.js';
import { decisionOf, leaveDates, leaveLength } from './describeLeave';
import LeaveSheet from './Page/LeaveSheet';

export default function LeaveScreen({ route }) {
  const leaves = orderBy(useList('leaves'), 'from', 'desc');
  const tomorrow = addDays(useToday(), 1);
  const format = useFormat();
  const calendar = useSelector(selectCompanyCalendar);
  const { device } = useServices();
  const [editing, setEditing] = useState(() =>
    leaves.find(
      ({ id, syncState }) =>
        id === route.params?.leaveId && syncState === 'error',
    ),
  );

  const request = () =>
    setEditing({ id: device.newId(), from: tomorrow, to: tomorrow });

  return (
    <Screen
      title="Leave"
      width="form"
      floating={{ label: 'Request leave', icon: 'plus', onPress: request }}
    >
      <ConflictNotices entities={['leaves']} />
      {leaves.length === 0 && (
        <Empty
          icon="beach"
          title="No leave requested"
          message="Request leave with its dates and a reason. Once approved, it overrides your tour plan on those days."
        />
      )}
      {leaves.map(leave => (
        <ListRow
          key={leave.id}
          icon="beach"
          tone={REQUEST_STATES[leave.state].tone}
          title={leaveDates(leave, format)}
          detail={`${leaveLength(leave, format, calendar)} · ${leave.reason}`}
          pills={[
            leave.syncState !== 'error' && decisionOf(leave),
            SYNC_PILLS[leave.syncState],
          ]}
          onPress={
            leave.state === 'submitted' ? () => setEditing(leave) : undefined
          }
        >
          {leave.comment ? (
            <Text>{`Approver’s comment: ${leave.comment}`}</Text>
          ) : null}
          {leave.syncState === 'error' && (
            <Text tone="danger">{leave.syncMessage}</Text>
          )}
        </ListRow>
      ))}
      {editing ? (
        <LeaveSheet leave={editing} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
}
