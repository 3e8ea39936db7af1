import { useState } from 'react';
import {
  asChange,
  BULK_REQUESTS,
  sameAmounts,
} from '../../../../domain/targets/targets.js';
import { previewTool, saveTargets } from '../../../API/TargetsAPI.js';
import FormSheet from '../../../Content/FormSheet';
import Button from '../../../Control/Button/Button';
import Notice from '../../../Control/Display/Notice';
import Sheet from '../../../Control/Overlay/Sheet';
import { toast, toastFailure } from '../../../Control/Overlay/toast';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMutation } from '../../../Hooks/useServer.js';
import { useServices } from '../../../Hooks/useServices.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import Preview from './Preview';
import { TOOLS } from './tools';

// A tool's form, then its preview. What is applied is exactly what was previewed, or nothing.
export default function BulkSheet({
  tool,
  choices,
  view,
  hasTargets,
  onChanged,
  onClose,
}) {
  const { api } = useServices();
  const save = useMutation(saveTargets);
  const format = useFormat();
  const [preview, setPreview] = useState(null);
  const { title, subtitle, Fields, defaults } = TOOLS[tool];
  const form = useSubmit({
    schema: BULK_REQUESTS[tool],
    defaultValues: defaults({ view, hasTargets }),
    async onValid(request) {
      const { cells } = await previewTool(api, tool, request);
      setPreview({
        cells,
        changed: cells.filter(cell => !sameAmounts(cell.before, cell.after)),
      });
    },
  });

  if (!preview) {
    return (
      <FormSheet {...{ form, title, subtitle, onClose }} saveLabel="Preview">
        <Fields {...{ tool, form, choices }} />
      </FormSheet>
    );
  }

  const { cells, changed, busy, failure } = preview;
  const back = () => busy || setPreview(null);

  async function takeBack() {
    try {
      await save(
        changed.map(cell =>
          asChange({ ...cell, before: cell.after, after: cell.before }),
        ),
      );
      onChanged();
      toast('Undone');
    } catch (error) {
      toastFailure(error);
    }
  }

  async function apply() {
    setPreview({ cells, changed, busy: true });
    try {
      await save(changed.map(asChange));
    } catch (error) {
      const advice = error.status === 409 ? '. Go back and preview again.' : '';
      setPreview({ cells, changed, failure: error.message + advice });
      return;
    }
    onChanged();
    onClose();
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
      <Preview
        {...{ cells, changed, choices }}
        firstGrouping={tool === 'spread' ? 'month' : 'repId'}
      />
    </Sheet>
  );
}
