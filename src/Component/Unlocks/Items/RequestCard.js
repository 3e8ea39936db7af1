import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import * as UnlockAPI from '../../../API/UnlockAPI.js';
import Button from '../../../Control/Button/Button';
import Card from '../../../Control/Display/Card';
import { Row } from '../../../Control/Layout/Layout';
import Notice from '../../../Control/Display/Notice';
import Pill from '../../../Control/Display/Pill';
import { prompt } from '../../../Control/Overlay/questions';
import Text from '../../../Control/Display/Text';
import { toast } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';

const STATES = {
  closed: { label: 'Closed', tone: 'success' },
  unlocked: { label: 'Already unlocked', tone: 'warning' },
};

export default function RequestCard({ request }) {
  const navigation = useNavigation();
  const format = useFormat();
  const sendDecision = useMutation(UnlockAPI.decideRequest, {
    awaitRefetch: true,
  });
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState(null);
  const { id, repId, repName, date, callCount, unlockCount } = request;
  const subject = `${repName}, ${format.day(date)}`;

  async function decide(decision, comment) {
    setBusy(true);
    try {
      await sendDecision(id, decision, comment);
      toast(decision === 'granted' ? 'Day unlocked' : 'Request declined');
    } catch (error) {
      setFailed({ message: error.message, comment });
    }
    setBusy(false);
  }

  async function decline() {
    const comment = await prompt({
      title: 'Decline the request',
      message: `${repName} will see your reason.`,
      initial: failed?.comment,
      confirmLabel: 'Decline',
      danger: true,
    });
    if (comment !== null) await decide('declined', comment);
  }

  return (
    <Card
      fill
      title={repName}
      subtitle={`${format.longDay(date)} · asked: ${format.instant(request.requestedAt)}`}
      action={
        <Button
          variant="text"
          title="View day"
          onPress={() => navigation.navigate('RepDay', { repId, date })}
        />
      }
    >
      <Row wrap gap="xs">
        <Pill {...(STATES[request.dayState] ?? { label: 'Never closed' })} />
        <Pill label={format.count(callCount, 'call')} />
        {unlockCount > 0 && (
          <Pill
            tone="warning"
            label={format.count(unlockCount, 'earlier unlock')}
          />
        )}
      </Row>
      <Text>{request.reason}</Text>
      {failed && <Notice tone="danger" message={failed.message} />}
      <Row>
        <Button
          grow
          variant="secondary"
          title="Decline"
          label={`Decline: ${subject}`}
          disabled={busy}
          onPress={decline}
        />
        <Button
          grow
          title="Grant"
          label={`Grant: ${subject}`}
          busy={busy}
          onPress={() => decide('granted')}
        />
      </Row>
    </Card>
  );
}
