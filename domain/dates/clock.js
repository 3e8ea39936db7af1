// A phone's clock, corrected by its offset from the server's.
// A reading is {wall, uptime} in milliseconds: the clock that a user can set, and one that only counts on.
// The second stops while the device sleeps and starts again with it, so it gives the least time that has passed.

// Less than this is the delay of the line, or of a rep who reads out the time.
const LEAST_OFFSET_MS = 2 * 60_000;
const TOLERANCE_MS = 10 * 60_000;
// Longer than a night's sleep, and shorter than a date that was set wrong.
const NEARLY_A_DAY_MS = 23 * 3_600_000;

// What to keep when the time at `reading` is known to be `trueMs`.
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
