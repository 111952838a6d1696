import { runInThisContext } from "node:vm";

const DEFAULT_TIME_ZONE = "Europe/Berlin";

/** Jest gives tests a copy of `process.env`. Only the original resets the zone that `Date` uses. */
export function setTimeZone(timeZone: string): void {
  runInThisContext(`process.env.TZ = ${JSON.stringify(timeZone)}`);
}

export function resetTimeZone(): void {
  setTimeZone(DEFAULT_TIME_ZONE);
}
