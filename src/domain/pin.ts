import * as Schema from "effect/Schema";

export const PIN_LENGTH = 4;
export const MAX_FAILURE_COUNT = 5;
export const LOCKOUT_MS = 60_000;

export const PinCredential = Schema.Struct({
  salt: Schema.String,
  pinHash: Schema.String.check(Schema.isPattern(/^[0-9a-f]{64}$/)),
});
export type PinCredential = typeof PinCredential.Type;

export const PinAttempts = Schema.Struct({
  /** Wrong entries since the last correct entry or lockout. */
  failureCount: Schema.Int.check(Schema.isBetween({ minimum: 0, maximum: MAX_FAILURE_COUNT - 1 })),
  lockoutEndMs: Schema.NullOr(Schema.Number),
});
export type PinAttempts = typeof PinAttempts.Type;

export const NO_ATTEMPTS: PinAttempts = { failureCount: 0, lockoutEndMs: null };

/** "unreadable" keeps the guard closed, and no entry opens it. */
export type PinStatus = "unset" | "set" | "unreadable";

export function isValidPin(pin: string): boolean {
  return pin.length === PIN_LENGTH && /^\d+$/.test(pin);
}

/** From 0 to `LOCKOUT_MS`, even if the clock was set back. */
export function getRemainingLockoutMs(lockoutEndMs: number | null, nowMs: number): number {
  if (lockoutEndMs === null) return 0;
  return Math.min(LOCKOUT_MS, Math.max(0, lockoutEndMs - nowMs));
}

export function addFailure(attempts: PinAttempts, nowMs: number): PinAttempts {
  const failureCount = attempts.failureCount + 1;
  if (failureCount < MAX_FAILURE_COUNT) return { failureCount, lockoutEndMs: null };
  return { failureCount: 0, lockoutEndMs: nowMs + LOCKOUT_MS };
}
