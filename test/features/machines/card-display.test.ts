import { findCardShift, getLatestBoundaryMs } from "@/features/machines/card-display";

import { buildShift } from "../../support/builders";
import { getDayRecord, startStoreWithMachine } from "../../support/test-store";

const shifts = [
  buildShift({ breaks: [{ start: "09:00", end: "10:00" }] }),
  buildShift({ id: "late", name: "Late shift", start: "15:00", end: "22:00" }),
];

test.each([
  ["05:00", "early", "upcoming"],
  ["06:00", "early", "running"],
  ["09:30", "early", "running"],
  ["14:30", "late", "upcoming"],
  ["22:00", "late", "ended"],
])("at %s the card shows the %s shift as %s", async (time, shiftId, state) => {
  const { store } = await startStoreWithMachine({ shifts });
  const record = await getDayRecord(store, "2027-01-12");
  const boundaryMs = getLatestBoundaryMs(record, Date.parse(`2027-01-12T${time}:00+01:00`));

  expect(findCardShift(record, boundaryMs)).toMatchObject({ state, firstInterval: { shiftId } });
});
