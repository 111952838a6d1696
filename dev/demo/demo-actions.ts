import type { ManualActionStatus } from "@/domain/action";
import { addDays, DAY_MS, toLocalDay } from "@/domain/time";
import { saveAction } from "@/store/action-commands";
import type { AppStore } from "@/store/app-store";

import type { LossChange } from "./machine-profile";
import { assertSuccess } from "./seed-history";

interface DemoAction {
  readonly machineId: string;
  readonly reasonKey: string;
  readonly title: string;
  readonly description: string;
  readonly owner: string;
  readonly dueInDays: number;
  readonly progressPct: number;
  /** For a completed action: when, and the factor by which the reason's losses changed. */
  readonly completion?: { readonly daysAgo: number; readonly lossFactor: number };
}

const DEMO_ACTIONS: readonly DemoAction[] = [
  {
    machineId: "press-2",
    reasonKey: "jam",
    title: "Fit a guide rail to the feeder",
    description: "Blanks tilt at the feeder exit. A 300 mm rail on the left side keeps them flat.",
    owner: "Maintenance",
    dueInDays: -30,
    progressPct: 100,
    completion: { daysAgo: 34, lossFactor: 0.45 },
  },
  {
    machineId: "lathe-4",
    reasonKey: "changeover",
    title: "Stage tools before the changeover",
    description: "Preset the next job’s tools on a trolley while the current job is still running.",
    owner: "Early shift",
    dueInDays: -4,
    progressPct: 60,
  },
  {
    machineId: "filling-line",
    reasonKey: "material",
    title: "Add a second pallet position",
    description: "",
    owner: "Logistics",
    dueInDays: 10,
    progressPct: 30,
  },
  {
    machineId: "mill-3",
    reasonKey: "tool",
    title: "Shorten the drill change cycle",
    description: "Change the 8.5 mm drill after 400 holes instead of 600.",
    owner: "Tool shop",
    dueInDays: -7,
    progressPct: 100,
    completion: { daysAgo: 6, lossFactor: 0.5 },
  },
  {
    machineId: "press-1",
    reasonKey: "minor-stops",
    title: "Clean the part sensor each shift",
    description: "",
    owner: "All shifts",
    dueInDays: -36,
    progressPct: 100,
    completion: { daysAgo: 38, lossFactor: 1.15 },
  },
  {
    machineId: "press-1",
    reasonKey: "startup",
    title: "Preheat the tool",
    description: "",
    owner: "Setter",
    dueInDays: 17,
    progressPct: 0,
  },
  {
    machineId: "press-1",
    reasonKey: "jam",
    title: "Reduce the oil on the strip",
    description: "Oiler from level 4 to level 2.",
    owner: "Setter",
    dueInDays: -120,
    progressPct: 100,
    completion: { daysAgo: 124, lossFactor: 0.4 },
  },
];

export function listLossChanges(machineId: string, nowMs: number): LossChange[] {
  return DEMO_ACTIONS.flatMap(({ completion, ...action }) => {
    if (completion === undefined || action.machineId !== machineId) return [];
    const startMs = nowMs - completion.daysAgo * DAY_MS;
    return { reasonId: `${machineId}-${action.reasonKey}`, startMs, factor: completion.lossFactor };
  });
}

function getStatus({ completion, progressPct }: DemoAction): ManualActionStatus {
  if (completion !== undefined) return "done";
  return progressPct === 0 ? "open" : "in_progress";
}

/** The store measures each completed action against the simulated history. */
export async function seedActions(store: AppStore, nowMs: number): Promise<void> {
  for (const [index, action] of DEMO_ACTIONS.entries()) {
    const input = {
      ...action,
      id: `action-${index + 1}`,
      reasonId: `${action.machineId}-${action.reasonKey}`,
      dueDate: addDays(toLocalDay(nowMs), action.dueInDays),
      status: getStatus(action),
      doneAtMs: action.completion && nowMs - action.completion.daysAgo * DAY_MS,
    };
    assertSuccess(await saveAction(store, input, { isNew: true }));
  }
}
