import { addDays, DAY_MS, getIsoWeekday, toInstant, toLocalDay } from "@/domain/time";
import type { AppStore, StoreServices } from "@/store/app-store";
import { addClosure } from "@/store/closure-commands";
import { addExtraShift } from "@/store/extra-shift-commands";
import { updateSettings } from "@/store/settings-commands";

import { listLossChanges, seedActions } from "./demo-actions";
import { seedBreakdownPictures, seedOngoingBreakdown } from "./demo-breakdowns";
import { buildProfile, type ProfileOptions } from "./machine-profile";
import { assertSuccess, seedHistory } from "./seed-history";

const THIRTEEN_MONTHS_DAY_COUNT = 396;
const WORKDAYS = [1, 2, 3, 4, 5];

const DEMO_MACHINES: readonly ProfileOptions[] = [
  {
    id: "press-1",
    name: "Press 1",
    description: "Hall 1, 100 t",
    idealCycleSec: 6,
    speedRatio: 0.95,
    lossFactor: 0.9,
  },
  {
    id: "press-2",
    name: "Press 2",
    description: "Hall 1, 160 t",
    idealCycleSec: 30,
    hasBreaks: true,
    lossFactor: 1.5,
    captureDelayMin: 60,
    cycleSecByProductName: { "Bracket S": 30, "Bracket L": 36, "Hinge plate": 24, "Cover 120": 45 },
  },
  {
    id: "mill-3",
    name: "CNC Mill 3",
    description: "5-axis, hall 2",
    idealCycleSec: 144,
    shiftKeys: ["early", "late"],
    speedRatio: 0.84,
    lossFactor: 1.8,
    captureDelayMin: 60,
    cycleSecByProductName: { "Flange DN50": 144, "Flange DN80": 210 },
  },
  {
    id: "lathe-4",
    name: "Lathe 4",
    description: "Bar feeder, hall 2",
    idealCycleSec: 75,
    shiftKeys: ["early", "late"],
    weekdays: WORKDAYS,
    hasBreaks: true,
  },
  {
    id: "filling-line",
    name: "Filling line",
    description: "0.5 l bottles",
    idealCycleSec: 1.2,
    intervalMin: 30,
    targetOeePct: 80,
    shiftKeys: ["early", "late"],
    weekdays: [...WORKDAYS, 6],
    speedRatio: 0.89,
    lossFactor: 1.3,
    captureDelayMin: 60,
  },
  {
    id: "packing-line",
    name: "Packing line",
    description: "Cartons of 12",
    idealCycleSec: 12,
    shiftKeys: ["late"],
    weekdays: WORKDAYS,
  },
];

async function seedCalendar(store: AppStore, today: string): Promise<void> {
  const lastYear = Number(today.slice(0, 4)) - 1;
  const closures = [
    {
      machineId: null,
      firstDay: `${lastYear}-12-24`,
      lastDay: `${lastYear}-12-27`,
      note: "Christmas",
    },
    {
      machineId: null,
      firstDay: `${lastYear + 1}-01-01`,
      lastDay: `${lastYear + 1}-01-01`,
      note: "New Year",
    },
    {
      machineId: "press-1",
      firstDay: addDays(today, 9),
      lastDay: addDays(today, 10),
      note: "Annual service",
    },
  ];
  for (const [index, closure] of closures.entries()) {
    assertSuccess(
      await addClosure(store, { ...closure, id: `closure-${index + 1}`, shiftName: null }),
    );
  }
  const lastSaturday = addDays(today, -getIsoWeekday(today) - 1);
  const extraShift = {
    id: "extra-shift-1",
    machineId: "lathe-4",
    productionDay: lastSaturday,
    name: "Saturday shift",
    start: "06:00",
    end: "12:00",
  };
  assertSuccess(await addExtraShift(store, extraShift));
}

/** Six machines with 13 months of history up to now, breakdowns and actions in every status. */
export async function seedDemoPlant(services: StoreServices): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const store = await seedHistory(services, {
    profiles: DEMO_MACHINES.map((options) =>
      buildProfile({ ...options, lossChanges: listLossChanges(options.id, nowMs) }),
    ),
    dayCount: THIRTEEN_MONTHS_DAY_COUNT,
    prepareCalendar: (seededStore) => seedCalendar(seededStore, toLocalDay(nowMs)),
  });
  await seedBreakdownPictures(store, nowMs);
  await seedOngoingBreakdown(store, "mill-3", nowMs);
  await seedActions(store, nowMs);
  assertSuccess(await updateSettings(store, { lastBackupAt: toInstant(nowMs - 2 * DAY_MS) }));
}
