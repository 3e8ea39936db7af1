// An admin's unsaved targets, with undo. `edits` maps a cell's key to
// {repId, productId, month, before, after, measure, text, error}; it outlives a change of view.
import { cellKey, readCell, sameAmounts } from './targets.js';

const UNDO_STEPS = 200;

export const EMPTY_DRAFT = { edits: new Map(), past: [], future: [] };

export const isPending = edit =>
  Boolean(edit && (edit.error || !sameAmounts(edit.before, edit.after)));
export const pendingEdits = ({ edits }) =>
  [...edits.values()].filter(isPending);

// Entries are {repId, productId, month, text, stored, price}, and make one step of undo. Entries
// that follow each other under one `burst`, as keystrokes in one field do, replace each other.
export function enter(draft, entries, { measure, linked, burst }) {
  const continues = burst !== undefined && burst === draft.burst;
  const base = continues ? draft.past.at(-1) : draft.edits;
  const edits = new Map(base);
  for (const { text, stored, price, ...cell } of entries) {
    const key = cellKey(cell);
    const earlier = base.get(key);
    const { before, after: current } = isPending(earlier)
      ? earlier
      : { before: stored, after: stored };
    const read = readCell(text, { measure, current, price, linked });
    // Typing the saved figure again brings back its other measure too.
    const restored =
      linked && before && read.after?.[measure] === before[measure];
    edits.set(key, {
      ...cell,
      before,
      after: current,
      ...read,
      ...(restored && { after: before }),
      measure,
      text,
    });
  }
  const past = continues
    ? draft.past
    : [...draft.past, base].slice(-UNDO_STEPS);
  return { edits, past, future: [], burst };
}

export const undo = ({ edits, past, future }) =>
  past.length
    ? {
        edits: past.at(-1),
        past: past.slice(0, -1),
        future: [...future, edits],
      }
    : { edits, past, future };

export const redo = ({ edits, past, future }) =>
  future.length
    ? {
        edits: future.at(-1),
        past: [...past, edits],
        future: future.slice(0, -1),
      }
    : { edits, past, future };

// Brings back edits that were kept on the device, as a step that can be undone.
export const restore = ({ edits, past }, kept) => ({
  edits: new Map([...kept, ...edits]),
  past: [...past, edits],
  future: [],
});

// Drops the edits that `matches`, as a step that can be undone.
export const discard = ({ edits, past }, matches) => ({
  edits: new Map([...edits].filter(([, edit]) => !matches(edit))),
  past: [...past, edits],
  future: [],
});

// Rebases the draft on the server's values, given as cells with `current`. An edit equal to its server value
// is dropped. With `yielding`, every edit of those cells is.
export function rebase(draft, cells, { yielding } = {}) {
  const edits = new Map([...draft.edits].filter(([, edit]) => isPending(edit)));
  for (const cell of cells) {
    const key = cellKey(cell);
    const known = draft.edits.get(key);
    const edit = known && { ...known, before: cell.current };
    if (isPending(edit) && !yielding) edits.set(key, edit);
    else edits.delete(key);
  }
  return { ...EMPTY_DRAFT, edits };
}
