import { getCurrentDays, getPresetRange } from "@/features/export/export-range";

import { buildShift, MACHINE_ID } from "../../support/builders";
import { startStoreWithMachine } from "../../support/test-store";

test.each([
  ["today", "2027-01-12", "2027-01-12"],
  ["thisWeek", "2027-01-11", "2027-01-12"],
  ["lastWeek", "2027-01-04", "2027-01-10"],
  ["thisMonth", "2027-01-01", "2027-01-12"],
  ["lastMonth", "2026-12-01", "2026-12-31"],
  ["thisYear", "2027-01-01", "2027-01-12"],
  ["everything", "2025-03-04", "2027-01-12"],
] as const)("on 2027-01-12, the preset %s is %s to %s", (preset, firstDay, lastDay) => {
  const currentDays = { firstDay: "2027-01-12", lastDay: "2027-01-12" };

  expect(getPresetRange(preset, currentDays, "2025-03-04")).toMatchObject({ firstDay, lastDay });
});

test("getCurrentDays is the start date of a night shift that is running after midnight", async () => {
  const { store } = await startStoreWithMachine({
    now: "2027-02-01T02:00:00+01:00",
    shifts: [buildShift({ start: "22:00", end: "06:00" })],
  });

  const days = getCurrentDays(store.state.getState().machineStateById, MACHINE_ID, "2027-02-01");

  expect(days).toEqual({ firstDay: "2027-01-31", lastDay: "2027-01-31" });
});
