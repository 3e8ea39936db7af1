import * as z from 'zod';
import * as field from '../../domain/values/fields.js';
import { invalid } from '../errors.js';

// A snapshot in which nothing is visible, so that everything counts as changed.
export const NOTHING_SEEN = '1:1:';

const snapshot = z
  .string()
  .regex(/^\d{1,19}:\d{1,19}:(\d{1,19}(,\d{1,19})*)?$/);

const shape = z.object({
  epoch: z.string(),
  // The user, what they may see, and the first date held.
  scope: z.string(),
  seen: snapshot,
  since: field.instant('Since').optional(),
  // While a pull has more pages: its kind, its first page's snapshot, and the last id of each unfinished list.
  paging: z
    .object({
      full: z.boolean(),
      next: snapshot,
      after: z.record(z.string().regex(/^\w+$/), field.name()),
    })
    .optional(),
});

export const writeCursor = cursor =>
  Buffer.from(JSON.stringify(cursor)).toString('base64url');

export const badCursor = () =>
  invalid('since must be the cursor of the previous pull, or an ISO 8601 time');

// A plain time stands for a cursor of the current epoch and scope.
export function readCursor(text, current) {
  // A query string turns the plus of an unescaped offset into a space.
  const time = field.instant('Since').safeParse(text.replace(' ', '+'));
  if (time.success) return { ...current, seen: NOTHING_SEEN, since: time.data };
  try {
    return shape.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    throw badCursor();
  }
}
