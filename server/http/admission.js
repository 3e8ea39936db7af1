// Admission control: limits the memory of waiting requests, so that overload gives 503s and not a crash.
import { Semaphore } from 'async-mutex';
import { busy } from '../errors.js';

const KB = 1024;
const MB = 1024 * KB;

// Reading a body up to this size is cheaper than authenticating its sender first.
const SMALL_BODY = 64 * KB;
const REQUESTS = 1_000;
const BODY_BYTES = 256 * MB;
const BODY_BYTES_EACH = 64 * MB;
// Parsed, JSON can take twenty times its size.
const PARSED_AT_ONCE = (4 * MB) / SMALL_BODY;

// A body of no stated length may be as long as its route allows.
const lengthOf = ({ headers, routeOptions: { bodyLimit } }) =>
  headers['transfer-encoding']
    ? bodyLimit
    : Math.min(headers['content-length'] ?? 0, bodyLimit);

export const hasLargeBody = request => lengthOf(request) > SMALL_BODY;

export function createAdmission() {
  const parsed = new Semaphore(PARSED_AT_ONCE);
  const heldBy = new Map();
  let held = 0;
  let requests = 0;

  function hold(caller, bytes) {
    held += bytes;
    const own = (heldBy.get(caller) ?? 0) + bytes;
    if (own) heldBy.set(caller, own);
    else heldBy.delete(caller);
  }

  return {
    // Reserves memory for a large body, and returns a function that releases it.
    reserve(request, caller) {
      const bytes = lengthOf(request);
      if (
        held + bytes > BODY_BYTES ||
        (heldBy.get(caller) ?? 0) + bytes > BODY_BYTES_EACH
      )
        throw busy();
      hold(caller, bytes);
      return () => hold(caller, -bytes);
    },

    // Runs `work`, queued if it is to parse many `jsonBytes`.
    async run(work, jsonBytes = 0) {
      if (requests >= REQUESTS) throw busy();
      requests++;
      try {
        if (jsonBytes <= SMALL_BODY) return await work();
        const share = Math.ceil(jsonBytes / SMALL_BODY);
        return await parsed.runExclusive(work, Math.min(share, PARSED_AT_ONCE));
      } finally {
        requests--;
      }
    },
  };
}
