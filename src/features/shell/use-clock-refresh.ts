import { useEffect } from "react";

import { floorToMinute } from "@/domain/time";
import { refreshStore } from "@/store/lifecycle";
import { useAppStore } from "@/store/store-hooks";

// Polling also notices a changed clock and a return from the background, which a timer set to the
// next minute would miss.
const POLL_INTERVAL_MS = 1000;

/** Refreshes the store whenever the clock shows another minute. */
export function useClockRefresh(): void {
  const store = useAppStore();
  useEffect(() => {
    let lastMinuteMs = floorToMinute(store.services.clock.getNowMs());
    const timer = setInterval(() => {
      const minuteMs = floorToMinute(store.services.clock.getNowMs());
      if (minuteMs === lastMinuteMs) return;
      lastMinuteMs = minuteMs;
      void refreshStore(store);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store]);
}
