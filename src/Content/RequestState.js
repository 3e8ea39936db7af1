// The approval and sync state of a plan, a leave or a statement.
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Row } from '../Control/Layout/Layout';
import Notice from '../Control/Display/Notice';
import Pill from '../Control/Display/Pill';
import { selectOutbox } from '../Redux/selectors.js';

export const REQUEST_STATES = {
  draft: { label: 'Draft', tone: 'info', icon: 'pencil-outline' },
  submitted: { label: 'Submitted', tone: 'warning', icon: 'clock-outline' },
  approved: { label: 'Approved', tone: 'success', icon: 'check' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close' },
};

export const SYNC_PILLS = {
  pending: {
    label: 'Pending sync',
    tone: 'warning',
    icon: 'cloud-upload-outline',
  },
  error: { label: 'Refused', tone: 'danger' },
};

export const statePills = ({ state, syncState }) =>
  [REQUEST_STATES[state], SYNC_PILLS[syncState]].filter(Boolean);

export function StatePills({ request }) {
  return (
    <Row wrap gap="xs">
      {statePills(request).map(pill => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Row>
  );
}

// The approver's comment, and the server's reason if it refused the request.
export function RequestNotices({ request }) {
  const { state, comment, syncState, syncMessage } = request;
  const approved = state === 'approved';
  return (
    <>
      {comment || state === 'rejected' ? (
        <Notice
          tone={approved ? 'success' : 'danger'}
          icon="comment-text-outline"
          title={approved ? 'Approver’s comment' : 'Sent back for changes'}
          message={comment}
        />
      ) : null}
      {syncState === 'error' && (
        <Notice
          tone="danger"
          title="The server refused this"
          message={syncMessage}
        />
      )}
    </>
  );
}

// The rep's changes that lost a conflict. The screen shows the server's copy in their place.
export function ConflictNotices({ entities, month }) {
  const navigation = useNavigation();
  return useSelector(selectOutbox)
    .filter(
      ({ entity, status, data }) =>
        status === 'conflict' &&
        entities.includes(entity) &&
        (!data.month || data.month === month),
    )
    .map(({ id, message }) => (
      <Notice
        key={id}
        tone="warning"
        title="Your change was not applied"
        message={message}
        action={{ label: 'Review', onPress: () => navigation.navigate('Sync') }}
      />
    ));
}
