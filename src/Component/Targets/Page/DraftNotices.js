import Notice from '../../../Control/Display/Notice';
import { useFormat } from '../../../Hooks/useFormat.js';
import { describeCell } from '../choices';

export default function DraftNotices({ draft, choices }) {
  const format = useFormat();
  const faults = draft.pending.filter(edit => edit.error);
  return (
    <>
      {draft.failure ? (
        <Notice
          tone="danger"
          title="Your changes are still here, but not saved"
          message={draft.failure}
        />
      ) : null}
      {faults.length > 0 && (
        <Notice
          tone="danger"
          title={`Fix ${format.count(faults.length, 'cell')} before saving`}
          message={`${describeCell(faults[0], choices, format)}: ${faults[0].error}`}
          action={{
            label: 'Revert',
            onPress: () => draft.discard(edit => edit.error),
          }}
        />
      )}
    </>
  );
}
