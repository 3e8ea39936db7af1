import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  EMPTY_DRAFT,
  enter,
  pendingEdits,
  rebase,
  redo,
  undo,
} from '../../domain/targets/targetDraft.js';

const SAVED = { qty: 10, value: 45 };
const CELL = { repId: 'rep', productId: 'product', month: '2027-04' };
const type = (draft, text, how, cell) =>
  enter(draft, [{ ...CELL, ...cell, text, stored: SAVED, price: 5 }], {
    measure: 'qty',
    linked: true,
    ...how,
  });
const afters = draft => pendingEdits(draft).map(edit => edit.after);

test('undoing every step leaves nothing, and redoing them brings it all back', () => {
  const step = fc.tuple(
    fc.constantFrom('', '10', '7', 'x'),
    fc.constantFrom('2027-04', '2027-05'),
  );
  fc.assert(
    fc.property(fc.array(step), steps => {
      const edited = steps.reduce(
        (draft, [text, month]) => type(draft, text, {}, { month }),
        EMPTY_DRAFT,
      );
      const undone = steps.reduce(undo, edited);
      assert.deepEqual(pendingEdits(undone), []);
      assert.deepEqual(steps.reduce(redo, undone).edits, edited.edits);
    }),
    { seed: 2027 },
  );
});

test('keystrokes in one field are one step, and the saved figure is no change', () => {
  const typed = ['1', '12', '125'].reduce(
    (draft, text) => type(draft, text, { burst: 'a' }),
    EMPTY_DRAFT,
  );
  assert.deepEqual(afters(typed), [{ qty: 125, value: 625 }]);
  assert.deepEqual(afters(undo(typed)), []);
  assert.deepEqual(afters(type(typed, '10')), []);
});

test('what is typed during a save stays, and starts from what was saved', () => {
  const current = { qty: 7, value: 35 };
  const sent = type(EMPTY_DRAFT, '7');
  assert.deepEqual(afters(rebase(sent, [{ ...CELL, current }])), []);
  const [edit] = pendingEdits(rebase(type(sent, '8'), [{ ...CELL, current }]));
  assert.deepEqual([edit.before, edit.after.qty], [current, 8]);
});
