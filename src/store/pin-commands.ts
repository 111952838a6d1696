import { createSuccess, type Result, SUCCESS } from "@/domain/failure";
import {
  addFailure,
  getRemainingLockoutMs,
  isValidPin,
  MAX_FAILURE_COUNT,
  NO_ATTEMPTS,
  PIN_LENGTH,
  type PinAttempts,
} from "@/domain/pin";
import type { Crypto } from "@/platform/services";
import type { Control } from "@/storage/control";
import {
  readPinCredential,
  stagePinCredential,
  stagePinRemoval,
  tryWritePinAttempts,
} from "@/storage/pin-values";

import type { AppStore } from "./app-store";
import { runControlTask, runTask } from "./run-command";

export type PinCheckResult =
  | { readonly status: "correct" | "lockedOut" }
  | { readonly status: "wrong"; readonly remainingAttemptCount: number };

function hashPin(crypto: Crypto, salt: string, pin: string): Promise<string> {
  return crypto.hashSha256(`${salt}:${pin}`);
}

async function updateAttempts(
  store: AppStore,
  control: Control,
  pinAttempts: PinAttempts,
): Promise<void> {
  if (pinAttempts === store.state.getState().pinAttempts) return;
  await tryWritePinAttempts(control, pinAttempts);
  store.state.setState({ pinAttempts });
}

/** Sets the first PIN or replaces the present one. */
export function savePin(store: AppStore, pin: string): Promise<Result> {
  return runTask(store, async ({ control, services }) => {
    if (!isValidPin(pin)) throw new Error(`pin must consist of ${PIN_LENGTH} digits`);
    const salt = services.crypto.createId();
    stagePinCredential(control, { salt, pinHash: await hashPin(services.crypto, salt, pin) });
    await control.transaction.commit();
    store.state.setState({ pinStatus: "set", pinAttempts: NO_ATTEMPTS });
    return SUCCESS;
  });
}

export function removePin(store: AppStore): Promise<Result> {
  return runTask(store, async ({ control }) => {
    stagePinRemoval(control);
    await control.transaction.commit();
    store.state.setState({ pinStatus: "unset", pinAttempts: NO_ATTEMPTS });
    return SUCCESS;
  });
}

/** Counts a wrong entry. During a lockout it neither compares nor counts. */
export function verifyPin(store: AppStore, pin: string): Promise<Result<PinCheckResult>> {
  return runControlTask<PinCheckResult>(store, async ({ control, services, nowMs }) => {
    const { pinAttempts } = store.state.getState();
    if (getRemainingLockoutMs(pinAttempts.lockoutEndMs, nowMs) > 0) {
      return createSuccess({ status: "lockedOut" });
    }
    const { value: credential } = await readPinCredential(control);
    const isCorrect =
      credential !== undefined &&
      credential.pinHash === (await hashPin(services.crypto, credential.salt, pin));
    if (isCorrect) {
      await updateAttempts(store, control, NO_ATTEMPTS);
      return createSuccess({ status: "correct" });
    }
    const nextAttempts = addFailure(pinAttempts, nowMs);
    await updateAttempts(store, control, nextAttempts);
    if (nextAttempts.lockoutEndMs !== null) return createSuccess({ status: "lockedOut" });
    const remainingAttemptCount = MAX_FAILURE_COUNT - nextAttempts.failureCount;
    return createSuccess({ status: "wrong", remainingAttemptCount });
  });
}

/** Removes the end time of an elapsed lockout, so that a clock set back cannot restart it. */
export function endLockout(store: AppStore): Promise<Result> {
  return runControlTask(store, async ({ control }) => {
    await updateAttempts(store, control, NO_ATTEMPTS);
    return SUCCESS;
  });
}
