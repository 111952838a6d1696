import {
  addDays,
  DAY_MIN,
  DAY_MS,
  getLocalEpochMs,
  toLocalDay,
  toMinuteOfDay,
} from "@/domain/time";

interface ProductionDayClock {
  readonly productionDay: string;
  readonly productionDayEndMs: number;
  readonly nowMs: number;
}

/**
 * The moment in the current production day at which the clock shows `time`. In a day that runs
 * past midnight, an early time is the coming one only if that is nearer than the past one.
 */
export function resolveStartMs(time: string, clock: ProductionDayClock): number {
  const minuteOfDay = toMinuteOfDay(time);
  const afterMidnightMs = getLocalEpochMs(clock.productionDay, DAY_MIN + minuteOfDay);
  const isAfterMidnight =
    afterMidnightMs < clock.productionDayEndMs && afterMidnightMs - clock.nowMs < DAY_MS / 2;
  return isAfterMidnight ? afterMidnightMs : getLocalEpochMs(clock.productionDay, minuteOfDay);
}

/** Today at `time`, or yesterday if today's is still ahead and yesterday's is after `startMs`. */
export function resolveEndMs(time: string, startMs: number, nowMs: number): number {
  const today = toLocalDay(nowMs);
  const todayMs = getLocalEpochMs(today, toMinuteOfDay(time));
  const yesterdayMs = getLocalEpochMs(addDays(today, -1), toMinuteOfDay(time));
  return todayMs > nowMs && yesterdayMs > startMs ? yesterdayMs : todayMs;
}
