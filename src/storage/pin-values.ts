import {
  LOCKOUT_MS,
  NO_ATTEMPTS,
  type PinAttempts,
  type PinCredential,
  type PinStatus,
} from "@/domain/pin";

import type { Control } from "./control";
import type { ReadResult } from "./table";

const CREDENTIAL_KEY = "pin";
const ATTEMPTS_KEY = "pinAttempts";

const STATUS_BY_READ_STATUS = { found: "set", missing: "unset", unreadable: "unreadable" } as const;

export function readPinCredential(control: Control): Promise<ReadResult<PinCredential>> {
  return control.pinCredentialTable.read(CREDENTIAL_KEY);
}

export function stagePinCredential(control: Control, credential: PinCredential): void {
  control.pinCredentialTable.stage(CREDENTIAL_KEY, credential);
  control.pinAttemptsTable.stageRemoval(ATTEMPTS_KEY);
}

/** Stages the removal of the PIN, readable or not, in `control.transaction`. */
export function stagePinRemoval(control: Control): void {
  control.pinCredentialTable.stageRemoval(CREDENTIAL_KEY);
  control.pinAttemptsTable.stageRemoval(ATTEMPTS_KEY);
}

/** Never rejects: the count in the app state applies even if the storage is full. */
export async function tryWritePinAttempts(control: Control, attempts: PinAttempts): Promise<void> {
  control.pinAttemptsTable.stage(ATTEMPTS_KEY, attempts);
  await Promise.allSettled([control.transaction.commit()]);
}

/** Shortens a lockout that ends more than `LOCKOUT_MS` after `nowMs`, as after a clock set back. */
export async function loadPinState(
  control: Control,
  nowMs: number,
): Promise<{ readonly pinStatus: PinStatus; readonly pinAttempts: PinAttempts }> {
  const pinStatus = STATUS_BY_READ_STATUS[(await readPinCredential(control)).status];
  const stored = (await control.pinAttemptsTable.read(ATTEMPTS_KEY)).value ?? NO_ATTEMPTS;
  const latestEndMs = nowMs + LOCKOUT_MS;
  if (stored.lockoutEndMs === null || stored.lockoutEndMs <= latestEndMs) {
    return { pinStatus, pinAttempts: stored };
  }
  const pinAttempts = { ...stored, lockoutEndMs: latestEndMs };
  await tryWritePinAttempts(control, pinAttempts);
  return { pinStatus, pinAttempts };
}
