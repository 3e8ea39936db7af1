import * as UnlockAPI from '../../../API/UnlockAPI.js';
import Button from '../../../Control/Button/Button';
import { confirm } from '../../../Control/Overlay/questions';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';

function outcomeOf({ dcr, calls }) {
  if (dcr.category)
    return 'It closes again with its last kilometres, and is paid by what it has now.';
  return calls.length
    ? 'Its calls stay, and it is paid once the rep closes it.'
    : 'It has no calls and earns nothing.';
}

export default function LockAgain({ repId, day }) {
  const lockDay = useMutation(UnlockAPI.lockDay);
  const format = useFormat();
  const { run, busy } = useAction(toastFailure);

  async function lock() {
    const sure = await confirm({
      title: `Lock ${format.day(day.date)} again?`,
      message: `${outcomeOf(day)} Changes that the rep has not synced yet will need another unlock.`,
      confirmLabel: 'Lock',
    });
    if (sure && (await run(() => lockDay(repId, day.date)))) {
      toast('Day locked');
    }
  }

  return (
    <Button
      variant="secondary"
      icon="lock-outline"
      title="Lock this day again"
      busy={busy}
      onPress={lock}
    />
  );
}
