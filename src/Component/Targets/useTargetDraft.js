import { useMemo, useRef, useState } from 'react';
import * as drafts from '../../../domain/targets/targetDraft.js';
import { asChange, cellKey } from '../../../domain/targets/targets.js';
import { saveTargets } from '../../API/TargetsAPI.js';
import { toast } from '../../Control/Overlay/toast';
import { useFormat } from '../../Hooks/useFormat.js';
import { useMutation } from '../../Hooks/useServer.js';
import useKeptEdits from './useKeptEdits';

// The unsaved cells and their saving. `clashes` are the cells that someone else changed first.
export default function useTargetDraft() {
  const send = useMutation(saveTargets, { awaitRefetch: true });
  const format = useFormat();
  const [draft, setDraft] = useState(drafts.EMPTY_DRAFT);
  const [outcome, setOutcome] = useState({});
  // One key press can enter a cell and save it, before anything has rendered.
  const latest = useRef(draft);
  const sending = useRef(false);
  const pending = useMemo(() => drafts.pendingEdits(draft), [draft]);

  const keep = useKeptEdits(kept => {
    change(drafts.restore, kept);
    toast(`${format.count(kept.size, 'unsaved change')} restored`);
  });

  function change(step, ...given) {
    const { edits } = latest.current;
    latest.current = step(latest.current, ...given);
    keep(edits, latest.current.edits);
    setDraft(latest.current);
  }

  async function save() {
    const edits = drafts.pendingEdits(latest.current);
    if (sending.current || !edits.length || edits.some(edit => edit.error))
      return;
    sending.current = true;
    setOutcome({ busy: true });
    try {
      await send(edits.map(asChange));
      change(
        drafts.rebase,
        edits.map(edit => ({ ...edit, current: edit.after })),
      );
      setOutcome({});
      toast(`${format.count(edits.length, 'target')} saved`);
    } catch (error) {
      const clashes = error.details?.cells;
      setOutcome(clashes ? { clashes } : { failure: error.message });
    } finally {
      sending.current = false;
    }
  }

  return {
    ...outcome,
    edits: draft.edits,
    pending,
    canUndo: draft.past.length > 0,
    canRedo: draft.future.length > 0,
    save,
    undo: () => change(drafts.undo),
    redo: () => change(drafts.redo),
    discard: matches => change(drafts.discard, matches),
    forget: () => change(drafts.rebase, []),
    dismiss: () => setOutcome({}),
    enter(entries, how) {
      change(drafts.enter, entries, how);
      return entries.every(
        entry => !latest.current.edits.get(cellKey(entry)).error,
      );
    },
    async settle(yielding) {
      setOutcome({});
      change(drafts.rebase, outcome.clashes, { yielding });
      await save();
    },
  };
}
