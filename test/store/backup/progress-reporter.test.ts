import { createProgressReporter } from "@/store/progress-reporter";

import { createFakeClock } from "../../support/fake-clock";

test.each([
  [99, false],
  [100, true],
  [-3_600_000, true],
])("after %d ms, a report lets pending timers run: %s", async (elapsedMs, expected) => {
  const clock = createFakeClock();
  const reportProgress = createProgressReporter(clock, {});
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);
  clock.advanceMs(elapsedMs);

  await reportProgress(0.5);

  expect(hasTimerRun).toBe(expected);
});
