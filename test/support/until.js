import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const DEADLINE_MS = 90_000;

// Resolves to what `check` gives, once that is truthy.
export async function until(check) {
  const deadline = performance.now() + DEADLINE_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(performance.now() < deadline, `Still waiting for ${check}`);
    await sleep(25);
  }
}
