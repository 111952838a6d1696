import type { ActionFields } from "@/domain/action";
import type { Result } from "@/domain/failure";
import { deleteAction, reopenAction, saveAction } from "@/store/action-commands";
import type { AppStore } from "@/store/app-store";
import { deleteBreakdown, endBreakdown, saveBreakdown } from "@/store/breakdown-commands";
import { confirmFilledIntervals, saveCapture } from "@/store/capture-commands";
import type { IntervalReference } from "@/store/capture-reads";
import { addClosure, removeClosure } from "@/store/closure-commands";
import { addExtraShift, removeExtraShift } from "@/store/extra-shift-commands";
import {
  clearIntervalEntry,
  mergeIntervals,
  splitInterval,
  undoSplit,
} from "@/store/interval-commands";
import {
  archiveMachine,
  createMachine,
  deleteMachine,
  saveMachineSetup,
  unarchiveMachine,
} from "@/store/machine-commands";
import { removePin, savePin } from "@/store/pin-commands";
import { deleteProduct, saveProduct } from "@/store/product-commands";
import { updateSettings } from "@/store/settings-commands";

import {
  buildBreakdownInput,
  buildCaptureEntry,
  buildMachineSetup,
  MACHINE_ID,
} from "../support/builders";
import type { FakeServices } from "../support/fake-services";
import { addBreakdown, NEW_PHOTO, toLocalMs } from "../support/test-breakdowns";
import {
  captureInterval,
  moveClock,
  startStoreWithMachine,
  unwrapResult,
} from "../support/test-store";

export type Command = (store: AppStore) => Promise<Result<unknown>>;

const machineId = MACHINE_ID;
const TODAY = "2027-01-02";
const PRODUCT = { id: "lid", machineId, name: "Lid", idealCycleSec: 12, active: true };
const CLOSURE = { id: "holiday", machineId: null, shiftName: null, note: "" };
const EXTRA_SHIFT = { machineId: null, name: "Overtime", start: "14:00", end: "16:00" };
const ACTION = { id: "action-1", machineId };
const ACTION_FIELDS: ActionFields = {
  reasonId: "jam",
  title: "Replace the feeder",
  description: "",
  owner: "",
  dueDate: TODAY,
  progressPct: 100,
  status: "done",
};

function getReference(productionDay: string, start: string, end: string): IntervalReference {
  const bounds = [start, end].map((time) => toLocalMs(`${productionDay} ${time}`) / 60_000);
  return { machineId, productionDay, id: bounds.join("-") };
}

/**
 * Data of every kind from 2026-12-30 to 2027-01-02 11:20. "press-1" has the history, "mill" has an
 * ongoing breakdown, and "lathe" is archived.
 */
export async function createPlant(): Promise<FakeServices> {
  const now = "2026-12-30T05:00:00+01:00";
  const testStore = await startStoreWithMachine({ now, intervalMin: 120 });
  const { store } = testStore;
  for (const id of ["mill", "lathe"]) {
    unwrapResult(await createMachine(store, buildMachineSetup({ id, intervalMin: 480 })));
  }
  unwrapResult(await archiveMachine(store, "lathe"));
  unwrapResult(await saveProduct(store, PRODUCT));
  await moveClock(testStore, `${TODAY}T11:20:00+01:00`);
  await captureInterval(store, "2026-12-30 06:00", { stepperMinByReasonId: { jam: 5 } });
  await captureInterval(store, "2026-12-31 06:00", { productId: "lid" });
  await captureInterval(store, `${TODAY} 06:00`);
  await addBreakdown(testStore, "2026-12-31 12:00", 1110, { photos: [NEW_PHOTO, NEW_PHOTO] });
  const stop = { id: "stop", machineId: "mill", reasonId: "mill-jam" };
  await addBreakdown(testStore, `${TODAY} 09:00`, null, stop);
  const interval = getReference(TODAY, "10:00", "12:00");
  unwrapResult(await splitInterval(store, interval, toLocalMs(`${TODAY} 11:00`)));
  const closedDays = { firstDay: "2027-01-01", lastDay: "2027-01-01" };
  unwrapResult(await addClosure(store, { ...CLOSURE, ...closedDays }));
  unwrapResult(await addExtraShift(store, { ...EXTRA_SHIFT, id: "extra", productionDay: TODAY }));
  unwrapResult(await saveAction(store, { ...ACTION, ...ACTION_FIELDS }, { isNew: true }));
  unwrapResult(await updateSettings(store, { language: "de" }));
  unwrapResult(await savePin(store, "4711"));
  return testStore.services;
}

/** Each command succeeds on the data of `createPlant` and changes it. */
export const COMMAND_BY_NAME = {
  createMachine: (store) => createMachine(store, buildMachineSetup({ id: "saw" })),
  saveMachineSetup: (store) =>
    saveMachineSetup(store, buildMachineSetup({ idealCycleSec: 20, intervalMin: 240 }), {
      correctFromDay: "2026-12-01",
    }),
  deleteMachine: (store) => deleteMachine(store, machineId),
  archiveMachine: (store) => archiveMachine(store, machineId),
  unarchiveMachine: (store) => unarchiveMachine(store, "lathe"),
  saveProduct: (store) =>
    saveProduct(store, { ...PRODUCT, idealCycleSec: 9 }, { correctFromDay: "2026-12-01" }),
  deleteProduct: (store) => deleteProduct(store, PRODUCT),
  saveCapture: (store) =>
    saveCapture(
      store,
      getReference(TODAY, "08:00", "10:00"),
      buildCaptureEntry({ productId: "lid", stepperMinByReasonId: { jam: 7 } }),
    ),
  confirmFilledIntervals: (store) =>
    confirmFilledIntervals(store, machineId, [getReference("2026-12-31", "12:00", "14:00")]),
  clearIntervalEntry: (store) => clearIntervalEntry(store, getReference(TODAY, "06:00", "08:00")),
  splitInterval: (store) =>
    splitInterval(store, getReference(TODAY, "08:00", "10:00"), toLocalMs(`${TODAY} 09:00`)),
  undoSplit: (store) => undoSplit(store, getReference(TODAY, "10:00", "11:00")),
  mergeIntervals: (store) =>
    mergeIntervals(store, { machineId, productionDay: TODAY }, [
      getReference(TODAY, "08:00", "10:00").id,
      getReference(TODAY, "10:00", "11:00").id,
    ]),
  createBreakdown: (store) => {
    const startMs = toLocalMs(`${TODAY} 11:00`);
    const photos = [NEW_PHOTO, NEW_PHOTO];
    const input = buildBreakdownInput({ id: "second", startMs, durationMin: null, photos });
    return saveBreakdown(store, input, { isNew: true });
  },
  editBreakdown: (store) => {
    const photos = [{ kind: "stored", uri: "photos/press-1/id-1.jpg" } as const, NEW_PHOTO];
    const input = buildBreakdownInput({ startMs: toLocalMs(`${TODAY} 06:30`), photos });
    return saveBreakdown(store, input, { isNew: false });
  },
  endBreakdown: (store) => endBreakdown(store, "mill"),
  deleteBreakdown: (store) => deleteBreakdown(store, machineId, "breakdown-1"),
  addClosure: (store) =>
    addClosure(store, { ...CLOSURE, id: "stocktake", firstDay: "2026-12-30", lastDay: TODAY }),
  removeClosure: (store) => removeClosure(store, "holiday"),
  addExtraShift: (store) =>
    addExtraShift(store, { ...EXTRA_SHIFT, id: "second", productionDay: "2026-12-31" }),
  removeExtraShift: (store) => removeExtraShift(store, "extra"),
  saveAction: (store) =>
    saveAction(store, { ...ACTION_FIELDS, id: "action-2", machineId }, { isNew: true }),
  reopenAction: (store) => reopenAction(store, ACTION),
  deleteAction: (store) => deleteAction(store, ACTION),
  updateSettings: (store) => updateSettings(store, { theme: "dark" }),
  savePin: (store) => savePin(store, "1234"),
  removePin: (store) => removePin(store),
} satisfies Record<string, Command>;
