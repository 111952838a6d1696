import { SUCCESS } from "@/domain/failure";
import { deleteAction, reopenAction, saveAction } from "@/store/action-commands";
import { refreshStore } from "@/store/lifecycle";
import { removePin, savePin } from "@/store/pin-commands";
import { updateSettings } from "@/store/settings-commands";

import { startTestStore } from "../../support/test-store";
import { setTimeZone } from "../../support/time-zone";
import { createId, findReasonId, type Operation, type Step } from "./simulation";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

/** Sometimes leaves the refresh out, as when a command arrives before the next clock tick. */
async function advanceClock(step: Step, durationMs: number): ReturnType<Operation> {
  const { simulation, choices } = step;
  simulation.services.clock.advanceMs(durationMs);
  simulation.isRefreshPending = choices.getBoolean(0.2);
  if (!simulation.isRefreshPending) await refreshStore(simulation.store);
  return SUCCESS;
}

export const APP_OPERATIONS: Record<string, Operation> = {
  async saveAction(step) {
    const { choices, model } = step;
    const storedId = choices.findItem([undefined, ...model.actionTitleById.keys()]);
    const input = {
      id: storedId ?? createId(step),
      machineId: step.machine.id,
      reasonId: findReasonId(step),
      title: createId(step),
      description: "",
      owner: "",
      dueDate: "2027-06-01",
      progressPct: 50,
      status: choices.getItem(["open", "done", "done"] as const),
      doneAtMs: step.nowMs - choices.getInteger(0, 15) * DAY_MS,
    };
    const result = await saveAction(step.store, input, { isNew: storedId === undefined });
    if (result.ok) model.actionTitleById.set(input.id, input.title);
    return result;
  },

  async reopenAction({ store, machine, model, choices }) {
    const id = choices.findItem([...model.actionTitleById.keys()]);
    return id === undefined ? undefined : reopenAction(store, { id, machineId: machine.id });
  },

  async deleteAction({ store, machine, model, choices }) {
    const id = choices.findItem([...model.actionTitleById.keys()]);
    if (id === undefined) return undefined;
    const result = await deleteAction(store, { id, machineId: machine.id });
    if (result.ok) model.actionTitleById.delete(id);
    return result;
  },

  updateSettings: ({ store, choices }) =>
    updateSettings(store, { keepAwake: choices.getBoolean() }),

  savePin: ({ store, choices }) => savePin(store, String(choices.getInteger(1000, 9999))),

  removePin: ({ store }) => removePin(store),

  async restartApp({ simulation }) {
    simulation.store = (await startTestStore(simulation.services)).store;
    simulation.isRefreshPending = false;
    return SUCCESS;
  },

  advanceClock(step) {
    const maxMin = step.choices.getItem([30, 300, 300, 2000]);
    return advanceClock(step, step.choices.getInteger(1, maxMin * 60) * 1000);
  },

  setClockBack: (step) => advanceClock(step, -step.choices.getInteger(1, 2000) * MINUTE_MS),

  /** Runs with a clock that is days or years off, and usually corrects it at once. */
  async setWrongDate(step) {
    const offsetMs = step.choices.getItem([-9900, -40, 15, 3653]) * DAY_MS;
    const result = await advanceClock(step, offsetMs);
    const isCorrected = offsetMs === -9900 * DAY_MS || step.choices.getBoolean(0.8);
    return isCorrected ? advanceClock(step, -offsetMs) : result;
  },

  changeTimeZone(step) {
    setTimeZone(
      step.choices.getItem([
        "Europe/Berlin",
        "America/Anchorage",
        "Asia/Kathmandu",
        "Pacific/Auckland",
      ]),
    );
    return advanceClock(step, 0);
  },
};
