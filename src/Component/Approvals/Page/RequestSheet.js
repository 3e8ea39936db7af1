import { useState } from 'react';
import { LIMITS } from '../../../../domain/values/limits.js';
import * as ApprovalAPI from '../../../API/ApprovalAPI.js';
import Loadable from '../../../Content/Loadable';
import Button from '../../../Control/Button/Button';
import { Row, Stack } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import { confirm, prompt } from '../../../Control/Overlay/questions';
import Sheet from '../../../Control/Overlay/Sheet';
import TextField from '../../../Control/Form/TextField';
import { toast } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation, useQuery } from '../../../Hooks/useServer.js';
import useLeaveGuard from '../../../Content/useLeaveGuard';
import AmendLeaveSheet from '../../Leave/Page/AmendLeaveSheet';
import { KINDS } from '../kinds';
import DecisionNotices from './DecisionNotices';
import { CancelRevision } from './RevisionView';

const DISCARDING = {
  title: 'Discard your comment?',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

export default function RequestSheet({ item, onClose }) {
  const sendDecision = useMutation(ApprovalAPI.decide);
  const format = useFormat();
  const query = useQuery(ApprovalAPI.readRequest, [item.kind, item.id]);
  const [comment, setComment] = useState('');
  const [amending, setAmending] = useState(false);
  const [failure, setFailure] = useState(null);
  const { run, busy } = useAction(setFailure);
  const { name, period, View } = KINDS[item.kind];
  const request = query.data;
  const waiting = request?.state === 'submitted' && !request.deleted;
  const disabled = !waiting || busy || query.loading;
  useLeaveGuard(Boolean(comment.trim()), 'Your comment has not been sent.');

  async function decide(decision, text) {
    setFailure(null);
    if (await run(() => sendDecision(request, decision, text))) {
      onClose();
      toast(`${name} of ${item.repName} ${decision}`);
    }
  }

  async function reject() {
    const text = await prompt({
      title: `Reject this ${name.toLowerCase()}?`,
      message: `${item.repName} will see your comment.`,
      label: 'Reason for rejecting',
      initial: comment,
      maxLength: LIMITS.noteLength,
      confirmLabel: 'Reject',
      danger: true,
    });
    if (text === null) return;
    setComment(text);
    await decide('rejected', text);
  }

  async function close() {
    if (!comment.trim() || (await confirm(DISCARDING))) onClose();
  }

  if (amending) {
    return (
      <AmendLeaveSheet
        leave={request}
        onAmended={onClose}
        onClose={() => setAmending(false)}
      />
    );
  }

  return (
    <Sheet
      visible
      width={640}
      title={`${name} of ${item.repName}`}
      subtitle={period(request ?? item, format)}
      onClose={close}
      footer={
        item.state === 'submitted' ? (
          <Stack grow>
            {failure ? (
              <Notice tone="danger" message={failure.message} />
            ) : null}
            {request && !waiting && !failure ? (
              <Notice message="This no longer awaits a decision." />
            ) : null}
            <TextField
              hideLabel
              label="Comment"
              placeholder="Comment (optional)"
              maxLength={LIMITS.noteLength}
              value={comment}
              onChange={setComment}
            />
            <Row>
              <Button
                grow
                variant="secondary"
                tone="danger"
                title="Reject"
                disabled={disabled}
                onPress={reject}
              />
              <Button
                grow
                title={
                  request?.beforeRestore?.approvedAt
                    ? 'Confirm approval'
                    : 'Approve'
                }
                disabled={disabled}
                onPress={() => decide('approved', comment)}
              />
            </Row>
          </Stack>
        ) : item.kind === 'dayRevision' ? (
          request?.state === 'approved' && (
            <CancelRevision request={request} onCancelled={onClose} />
          )
        ) : (
          item.kind === 'leave' &&
          request?.state === 'approved' && (
            <Button
              grow
              variant="secondary"
              title="Shorten or cancel"
              onPress={() => setAmending(true)}
            />
          )
        )
      }
    >
      <Loadable {...query}>
        {data => (
          <>
            <DecisionNotices item={item} request={data} />
            <View request={data} />
          </>
        )}
      </Loadable>
    </Sheet>
  );
}
