import type { Clock } from "@/platform/services";

/** A Tuesday during the early shift. */
export const DEFAULT_NOW = "2027-01-12T11:20:00+01:00";

/** Stands still until a test moves it. */
export interface FakeClock extends Clock {
  setNow(isoTime: string): void;
  advanceMs(durationMs: number): void;
}

function parseTime(isoTime: string): number {
  const timeMs = Date.parse(isoTime);
  if (Number.isNaN(timeMs)) throw new Error(`isoTime "${isoTime}" is not ISO 8601`);
  return timeMs;
}

export function createFakeClock(startTime: string = DEFAULT_NOW): FakeClock {
  let nowMs = parseTime(startTime);
  return {
    getNowMs: () => nowMs,
    setNow(isoTime) {
      nowMs = parseTime(isoTime);
    },
    advanceMs(durationMs) {
      nowMs += durationMs;
    },
  };
}
