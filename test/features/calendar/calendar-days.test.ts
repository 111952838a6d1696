import { type Closure, EMPTY_CALENDAR } from "@/domain/calendar";
import { getPeriod } from "@/domain/period";
import {
  type CalendarScope,
  listDayMarks,
  listDayShifts,
  listMonthWeeks,
} from "@/features/calendar/calendar-days";
import { createMachine } from "@/store/machine-commands";

import { buildMachineSetup } from "../../support/builders";
import { startStoreWithMachine, unwrapResult } from "../../support/test-store";

const DAY = "2027-01-13";

/** The machines "press-1" and "lathe", with one closure on `DAY`. */
async function buildScope(overrides: Partial<Closure>): Promise<CalendarScope> {
  const { store } = await startStoreWithMachine();
  unwrapResult(await createMachine(store, buildMachineSetup({ id: "lathe" })));
  const { machines, shifts } = store.state.getState();
  const closure = { id: "c", machineId: null, firstDay: DAY, lastDay: DAY, shift: null, note: "" };
  const calendar = { ...EMPTY_CALENDAR, closures: [{ ...closure, ...overrides }] };
  return { calendar, machines, shifts };
}

test("listMonthWeeks starts each week on Monday", () => {
  const weeks = listMonthWeeks(getPeriod("month", DAY));

  expect(weeks.map(([firstDay]) => firstDay)).toEqual([
    "2026-12-28",
    "2027-01-04",
    "2027-01-11",
    "2027-01-18",
    "2027-01-25",
  ]);
});

test.each<[string, string, Partial<Closure>]>([
  ["all machines", "noProduction", {}],
  ["one of two machines", "partlyOff", { machineId: "lathe" }],
  ["one shift", "partlyOff", { shift: { name: "Early shift", ids: ["early"] } }],
])("listDayMarks marks a closure of %s as %s", async (_, kind, overrides) => {
  expect(listDayMarks(await buildScope(overrides), DAY)).toEqual([{ kind, text: "" }]);
});

test("listDayMarks ignores the closure of a machine outside the scope", async () => {
  expect(listDayMarks(await buildScope({ machineId: "other" }), DAY)).toEqual([]);
});

test("listDayShifts groups equal shifts and counts the closed ones", async () => {
  expect(listDayShifts(await buildScope({ machineId: "lathe" }), DAY)).toMatchObject([
    { name: "Early shift", machineCount: 2, closedCount: 1 },
  ]);
});
