import { setTimeout as pause } from 'node:timers/promises';

const WAIT_MS = 30_000;

// Resolves to the first truthy result of `attempt`, which may throw while a page is loading.
export async function until(wanted, attempt) {
  const deadline = Date.now() + WAIT_MS;
  let cause;
  while (Date.now() < deadline) {
    try {
      const result = await attempt();
      if (result) return result;
    } catch (error) {
      cause = error;
    }
    await pause(50);
  }
  throw new Error(`Gave up waiting for ${wanted}`, { cause });
}
