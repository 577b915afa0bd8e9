const REQUIRED_READ_COUNT = 2;
/** Longer than the 500 ms for which expo-camera suppresses identical events. */
const ABSENCE_TIMEOUT_MS = 1500;

/** Returns true for the one read that counts as a scan. `now` is in epoch milliseconds. */
type AcceptRead = (text: string, now: number) => boolean;

/**
 * A camera reports a visible code on every frame, and misreads single frames. A code counts on its
 * second read, and again only after it was out of sight for `ABSENCE_TIMEOUT_MS`.
 */
export function createCameraFilter(): AcceptRead {
  const visibleCodes = new Map<string, { readCount: number; lastReadAt: number }>();

  return (text, now) => {
    for (const [code, { lastReadAt }] of visibleCodes) {
      if (now - lastReadAt > ABSENCE_TIMEOUT_MS) {
        visibleCodes.delete(code);
      }
    }
    const readCount = (visibleCodes.get(text)?.readCount ?? 0) + 1;
    visibleCodes.set(text, { readCount, lastReadAt: now });
    return readCount === REQUIRED_READ_COUNT;
  };
}
