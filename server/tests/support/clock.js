/** A clock that runs like the real one, from wherever it is set. */
export function createTestClock(start) {
  let lead = start ? new Date(start) - Date.now() : 0;
  return {
    now: () => new Date(Date.now() + lead),
    set: (instant) => void (lead = new Date(instant) - Date.now()),
    advance: (ms) => void (lead += ms),
  };
}
