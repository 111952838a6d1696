import { useEffect, useState } from "react";

import { getRemainingLockoutMs } from "@/domain/pin";
import { endLockout } from "@/store/pin-commands";
import { useAppStore } from "@/store/store-hooks";

const TICK_MS = 1000;

/**
 * Returns the remaining milliseconds and ends the lockout at 0. It follows the clock, which also
 * runs in the background. After a clock set back it counts ticks instead, so no time is added.
 */
export function useLockoutCountdown(lockoutEndMs: number): number {
  const store = useAppStore();
  const { clock } = store.services;
  const [remainingMs, setRemainingMs] = useState(() =>
    getRemainingLockoutMs(lockoutEndMs, clock.getNowMs()),
  );
  const hasElapsed = remainingMs <= 0;

  useEffect(() => {
    if (hasElapsed) {
      void endLockout(store);
      return undefined;
    }
    const timer = setInterval(() => {
      const remainingByClockMs = lockoutEndMs - clock.getNowMs();
      setRemainingMs((previousMs) =>
        remainingByClockMs > previousMs ? previousMs - TICK_MS : remainingByClockMs,
      );
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [clock, hasElapsed, lockoutEndMs, store]);

  return remainingMs;
}
