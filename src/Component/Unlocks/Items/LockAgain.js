import * as UnlockAPI from '../../../API/UnlockAPI.js';
import Button from '../../../Control/Button/Button';
import { confirm } from '../../../Control/Overlay/questions';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useAction } from '../../../Hooks/useAction.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useServices } from '../../../Hooks/useServices.js';

function outcomeOf({ dcr, calls }) {
  if (dcr.category)
    return 'It closes again with its last kilometres, and is paid by what it has now.';
  return calls.length
    ? 'Its calls stay, and it is paid once the rep closes it.'
    : 'It has no calls and earns nothing.';
}

export default function LockAgain({ repId, day, onLocked }) {
  const { api } = useServices();
  const format = useFormat();
  const { run, busy } = useAction(toastFailure);

  async function lock() {
    const sure = await confirm({
      title: `Lock ${format.day(day.date)} again?`,
      message: `${outcomeOf(day)} Changes that the rep has not synced yet will need another unlock.`,
      confirmLabel: 'Lock',
    });
    if (sure && (await run(() => UnlockAPI.lockDay(api, repId, day.date)))) {
      toast('Day locked');
      onLocked();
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
