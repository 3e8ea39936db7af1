import { useState } from 'react';
import { BULK_REQUESTS } from '../../../../domain/targets/targets.js';
import { previewTool } from '../../../API/TargetsAPI.js';
import FormSheet from '../../../Content/FormSheet';
import { useServices } from '../../../Hooks/useServices.js';
import { useSubmit } from '../../../Hooks/useSubmit.js';
import { OWNERS } from './owners';
import PreviewSheet from './PreviewSheet';
import { TOOLS } from './tools';

// A tool's form, then its preview.
export default function BulkSheet({
  tool,
  choices,
  view,
  hasTargets,
  onChanged,
  onClose,
}) {
  const { api } = useServices();
  const [preview, setPreview] = useState(null);
  const { title, subtitle, Fields, defaults } = TOOLS[tool];
  const owner = OWNERS[view.by === 'product' ? view.owner : view.by];
  const form = useSubmit({
    schema: BULK_REQUESTS[tool],
    defaultValues: defaults({ view, hasTargets, owner }),
    async onValid(request) {
      setPreview(await previewTool(api, tool, request));
    },
  });

  if (!preview) {
    return (
      <FormSheet {...{ form, title, subtitle, onClose }} saveLabel="Preview">
        <Fields {...{ tool, form, choices, owner }} />
      </FormSheet>
    );
  }

  return (
    <PreviewSheet
      {...{ title, choices }}
      cells={preview.cells}
      owners={{
        ...owner,
        nameOf: id => (choices.userById[id] ?? choices.territoryById[id])?.name,
      }}
      firstGrouping={tool === 'spread' ? 'month' : 'ownerId'}
      onBack={() => setPreview(null)}
      onUndone={onChanged}
      onSaved={() => {
        onChanged();
        onClose();
      }}
    />
  );
}
