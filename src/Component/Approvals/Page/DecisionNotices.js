import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { useFormat } from '../../../Hooks/useFormat.js';
import { decisionOf } from '../../Leave/describeLeave';

// `item` is the entry that was opened, waiting or decided, and `request` what has become of it.
export default function DecisionNotices({ item, request }) {
  const format = useFormat();
  if (item.state === 'submitted') {
    const { comment, decidedAt } = request.lastRejection ?? {};
    return request.lastRejection ? (
      <Notice
        tone="warning"
        icon="comment-text-outline"
        title={`Sent back before: ${format.instant(decidedAt)}`}
        message={comment}
      />
    ) : null;
  }
  const { tone, icon, label } = decisionOf(item);
  return (
    <>
      <Notice {...{ tone, icon }} title={label} message={item.comment} />
      {request.decidedAt !== item.decidedAt && (
        <Text variant="detail">
          {`It has changed since, and is shown as it is now: ${decisionOf(request).label.toLowerCase()}.`}
        </Text>
      )}
    </>
  );
}
