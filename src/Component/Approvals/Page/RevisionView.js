import { LIMITS } from '../../../../domain/values/limits.js';
import * as ApprovalAPI from '../../../API/ApprovalAPI.js';
import Facts from '../../../Content/Facts';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import Notice from '../../../Control/Display/Notice';
import Text from '../../../Control/Display/Text';
import { prompt } from '../../../Control/Overlay/questions';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { revisionName } from '../../Day/words';

export default function RevisionView({ request }) {
  const format = useFormat();
  const { areas, day, pay, reason, state } = request;
  return (
    <>
      <Facts
        rows={[
          { label: 'Reported as', value: revisionName(request) },
          areas.length > 0 && {
            label: 'Where',
            value: areas
              .map(area => `${area.name} (${area.category})`)
              .join(', '),
          },
          { label: 'Calls', value: format.number(day?.callCount ?? 0) },
          day?.category && {
            label: 'Travelled',
            value: `${format.number(day.km)} km`,
          },
          {
            label: 'DA and travel',
            value:
              day?.state === 'closed' || pay ? format.money(pay) : 'Not closed',
          },
        ]}
      />
      {reason ? (
        <Card title="Note">
          <Text>{reason}</Text>
        </Card>
      ) : null}
      {state === 'submitted' && (
        <Text variant="detail">
          {day?.callCount
            ? 'If you reject it, this is a whole field day, at the rates of its calls’ areas. The kilometres stay as claimed.'
            : 'If you reject it, the day goes back to its plan. A field day with no call earns nothing.'}
        </Text>
      )}
    </>
  );
}

export function CancelRevision({ request, onCancelled }) {
  const send = useMutation(ApprovalAPI.cancelRevision);
  async function cancel() {
    const comment = await prompt({
      title: 'Cancel this approval?',
      message:
        'The day and its pay go back to the plan. The rep will see your comment.',
      maxLength: LIMITS.noteLength,
      confirmLabel: 'Cancel approval',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (comment === null) return;
    await send(request.id, comment);
    onCancelled();
    toast('Approval cancelled');
  }
  return (
    <Button
      grow
      variant="secondary"
      title="Cancel approval"
      onPress={() => cancel().catch(toastFailure)}
    />
  );
}

// For a statement, whose total includes days that may yet be rejected.
export function UndecidedDays({ revisions }) {
  const format = useFormat();
  const waiting = revisions.filter(({ state }) => state === 'submitted');
  const list = waiting.map(
    each => `${revisionName(each)} on ${format.shortDate(each.date)}`,
  );
  return (
    waiting.length > 0 && (
      <Notice
        tone="warning"
        title={`${format.count(waiting.length, 'day')} of this month still to decide`}
        message={`${list.join(', ')}. If you approve this statement and reject a day, its pay is taken back in the next one.`}
      />
    )
  );
}
