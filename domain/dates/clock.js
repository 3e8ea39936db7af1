// A phone's clock, corrected by its offset from the server's.
// A reading is {wall, uptime} in milliseconds: the wall clock, which a user can set, and a monotonic clock.
// The monotonic one pauses in sleep and resets on a restart, so it gives a lower bound on the time passed.

// A smaller difference is put down to network latency, or to a rep typing in the time.
const LEAST_OFFSET_MS = 2 * 60_000;
const TOLERANCE_MS = 10 * 60_000;
// Longer than a night's sleep, and shorter than a date that was set wrong.
const NEARLY_A_DAY_MS = 23 * 3_600_000;

// The clock state to store when the time at `reading` is known to be `trueMs`.
export function setClock(reading, trueMs) {
  const offset = trueMs - reading.wall;
  return {
    ...reading,
    offset: Math.abs(offset) < LEAST_OFFSET_MS ? 0 : offset,
  };
}

export const isOff = clock => Math.abs(clock?.offset) > TOLERANCE_MS;

// Whether the device's clock may have been set since `clock` was kept, so that its offset no longer holds.
export function hasJumped(clock, { wall, uptime }) {
  if (!clock) return false;
  const unexplained = wall - clock.wall - Math.max(0, uptime - clock.uptime);
  // A slow clock that is put right jumps by its offset.
  const slowBy = clock.offset > 3 * TOLERANCE_MS ? clock.offset : Infinity;
  return (
    unexplained < -TOLERANCE_MS ||
    unexplained > Math.min(NEARLY_A_DAY_MS, slowBy - TOLERANCE_MS)
  );
}
