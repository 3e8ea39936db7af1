import { useMemo, useState } from 'react';
import { asChange, sameAmounts } from '../../../../domain/targets/targets.js';
import { saveTargets } from '../../../API/TargetsAPI.js';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import Sheet from '../../../Control/Overlay/Sheet';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import Preview from './Preview';

// What is saved is exactly what was previewed, or nothing.
export default function PreviewSheet({
  title,
  cells,
  onBack,
  onSaved,
  onUndone,
  ...shown
}) {
  const save = useMutation(saveTargets);
  const format = useFormat();
  const [{ busy, failure }, setOutcome] = useState({});
  const changed = useMemo(
    () => cells.filter(cell => !sameAmounts(cell.before, cell.after)),
    [cells],
  );
  const back = () => busy || onBack();

  async function takeBack() {
    try {
      await save(
        changed.map(cell =>
          asChange({ ...cell, before: cell.after, after: cell.before }),
        ),
      );
      onUndone?.();
      toast('Undone');
    } catch (error) {
      toastFailure(error);
    }
  }

  async function apply() {
    setOutcome({ busy: true });
    try {
      await save(changed.map(asChange));
    } catch (error) {
      const advice = error.status === 409 ? '. Go back and preview again.' : '';
      setOutcome({ failure: error.message + advice });
      return;
    }
    onSaved();
    toast(`${format.count(changed.length, 'target')} saved`, {
      action: { label: 'Undo', onPress: takeBack },
    });
  }

  return (
    <Sheet
      width={860}
      title={title}
      subtitle="Preview: nothing is saved yet"
      onClose={back}
      footer={
        <>
          <Button grow variant="secondary" title="Back" onPress={back} />
          <Button
            grow
            title={`Save ${format.count(changed.length, 'target')}`}
            busy={busy}
            disabled={!changed.length}
            onPress={apply}
          />
        </>
      }
    >
      {failure ? <Notice tone="danger" message={failure} /> : null}
      <Preview {...{ cells, changed }} {...shown} />
    </Sheet>
  );
}
