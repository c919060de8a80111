const DUPLICATE_WINDOW_MS = 3_000;

/** Suppresses a reported value until it has been out of view for 3 s. */
export function createDuplicateWindow() {
  const lastDecodeTimes = new Map<string, number>();
  let lastValue: string | undefined;

  function isOpen(value: string, now: number): boolean {
    return (
      now - (lastDecodeTimes.get(value) ?? -Infinity) < DUPLICATE_WINDOW_MS
    );
  }

  return {
    /** Opens or restarts the window of `value`. Returns false for a duplicate. */
    claimValue(value: string, now: number): boolean {
      const isDuplicate = isOpen(value, now);
      lastDecodeTimes.set(value, now);
      lastValue = value;
      return !isDuplicate;
    },
    extendIfOpen(value: string, now: number) {
      if (isOpen(value, now)) {
        lastDecodeTimes.set(value, now);
      }
    },
    reopenLastValue(now: number) {
      if (lastValue !== undefined) {
        lastDecodeTimes.set(lastValue, now);
      }
    },
  };
}
