import { LIMITS } from '../../../domain/values/limits.js';
import { prompt } from '../../Control/Overlay/questions';
import { toast, toastFailure } from '../../Control/Overlay/toast';

// Shows how `apply(change)` went.
export const attempt = (apply, change, done) =>
  apply(change).then(() => toast(done), toastFailure);

// Asks why, and asks again with the same words if the save fails.
export async function retire(what, apply, initial, failure) {
  const retiredReason = await prompt({
    title: `Retire ${what}?`,
    message: failure ?? 'Past visits are kept, and retiring can be undone.',
    confirmLabel: 'Retire',
    placeholder: 'Moved away, closed, duplicate…',
    maxLength: LIMITS.noteLength,
    danger: true,
    initial,
  });
  if (retiredReason === null) return;
  await apply({ retired: true, retiredReason }).then(
    () => toast(`Retired ${what}`),
    error => retire(what, apply, retiredReason, error.message),
  );
}

export const restore = (what, apply) =>
  attempt(apply, { retired: false }, `Restored ${what}`);
