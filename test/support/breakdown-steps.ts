import { fireEvent, screen } from "@testing-library/react-native";

import type { DayRecord } from "@/domain/day-record";

import type { FakeServices } from "./fake-services";
import { confirmDateTime, flushUpdates } from "./render-app";
import { getDayRecord, startTestStore } from "./test-store";

export const BREAKDOWN_LOG_URL = "/machines/press-1/breakdowns";
export const NEW_BREAKDOWN_URL = `${BREAKDOWN_LOG_URL}/new`;

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
  await flushUpdates();
}

export async function pressChip(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("checkbox", { name }));
  await flushUpdates();
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

/** Opens the time field `label` and confirms `time`, which is "HH:mm". */
export async function pickTime(label: string, time: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await confirmDateTime(`2020-01-15T${time}:00`);
}

/** Fills in a "Material jam" with the given start and duration. */
export async function fillBreakdownForm(start: string, durationText: string): Promise<void> {
  await pickTime("Start", start);
  await typeText("Duration", durationText);
  await pressChip("Material jam");
}

/** Reads through a second store, so it sees only what the app has committed. */
export async function readStoredDay(
  services: FakeServices,
  productionDay = "2027-01-12",
): Promise<DayRecord> {
  const { store } = await startTestStore(services);
  return getDayRecord(store, productionDay);
}

/** Maps the "HH:mm" start of each interval that has losses to their sum. */
export function getLossMinByStart({ intervals, lossEntries }: DayRecord): Record<string, number> {
  const lossMinByStart: Record<string, number> = {};
  for (const { intervalId, minutes } of lossEntries) {
    const start = intervals.find(({ id }) => id === intervalId)?.start.slice(11, 16) ?? intervalId;
    lossMinByStart[start] = (lossMinByStart[start] ?? 0) + minutes;
  }
  return lossMinByStart;
}
