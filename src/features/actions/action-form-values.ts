import {
  type Action,
  type ActionFields,
  type ManualActionStatus,
  validateActionFields,
} from "@/domain/action";
import { collectFailures, createSuccess, type Failure, type Result } from "@/domain/failure";
import { filterByMachine, type LossReason, type Machine } from "@/domain/machine";
import { addDays, getLocalEpochMs, toMinuteOfDay } from "@/domain/time";
import { parseCount } from "@/domain/typed-input";
import type { ActionReference } from "@/store/action-commands";

const DEFAULT_DUE_DAY_COUNT = 7;

export interface ActionFormValues extends ActionReference {
  readonly title: string;
  readonly reasonId: string;
  readonly owner: string;
  readonly dueDate: string;
  readonly description: string;
  readonly status: ManualActionStatus;
  readonly progressText: string;
  /** "YYYY-MM-DDTHH:mm" on the local clock. `null` stands for the moment of saving. */
  readonly doneDateTime: string | null;
}

/** The edits that are not saved yet. */
export type ActionDraft = Partial<ActionFormValues>;

export function getFormValues(action: Action): ActionFormValues {
  const { id, machineId, title, reasonId, owner, dueDate, description, status } = action;
  return {
    id,
    machineId,
    title,
    reasonId,
    owner,
    dueDate,
    description,
    status: status === "verified" || status === "ineffective" ? "done" : status,
    progressText: String(action.progressPct),
    doneDateTime: action.doneAt?.slice(0, 16) ?? null,
  };
}

interface NewActionOptions {
  readonly id: string;
  readonly today: string;
  /** The machines that can be chosen. */
  readonly machines: readonly Machine[];
  readonly lossReasons: readonly LossReason[];
  /** An unknown `machineId`, or a `reasonId` of another machine, leaves the field empty. */
  readonly machineId?: string;
  readonly reasonId?: string;
}

export function createFormValues(options: NewActionOptions): ActionFormValues {
  const { machines, lossReasons } = options;
  const onlyMachine = machines.length === 1 ? machines[0] : undefined;
  const machineId = (machines.find(({ id }) => id === options.machineId) ?? onlyMachine)?.id ?? "";
  const reason = filterByMachine(lossReasons, machineId).find(({ id }) => id === options.reasonId);
  return {
    id: options.id,
    machineId,
    title: "",
    reasonId: reason?.id ?? "",
    owner: "",
    dueDate: addDays(options.today, DEFAULT_DUE_DAY_COUNT),
    description: "",
    status: "open",
    progressText: "0",
    doneDateTime: null,
  };
}

export function isDraftDirty(savedValues: ActionFormValues, draft: ActionDraft | null): boolean {
  // The spread keeps the key order of savedValues.
  return JSON.stringify({ ...savedValues, ...draft }) !== JSON.stringify(savedValues);
}

/** Returns `undefined` for an unchanged value, so that the stored seconds and offset stay. */
function parseDoneAtMs(
  { doneDateTime }: ActionFormValues,
  savedValues: ActionFormValues,
): number | undefined {
  if (doneDateTime === null || doneDateTime === savedValues.doneDateTime) return undefined;
  return getLocalEpochMs(doneDateTime.slice(0, 10), toMinuteOfDay(doneDateTime.slice(11)));
}

export function parseActionForm(
  values: ActionFormValues,
  savedValues: ActionFormValues,
  nowMs: number,
): Result<ActionReference & ActionFields, Failure[]> {
  const { id, machineId, title, reasonId, owner, dueDate, description, status } = values;
  // The form hides the progress field of a done action.
  const progress = status === "done" ? createSuccess(100) : parseCount(values.progressText);
  const fields: ActionFields = {
    title,
    reasonId,
    owner,
    dueDate,
    description,
    status,
    progressPct: progress.ok ? progress.value : 0,
    doneAtMs: parseDoneAtMs(values, savedValues),
  };
  const failures = [
    ...collectFailures({
      machineId: machineId === "" ? { code: "required" } : null,
      progressPct: progress.ok ? null : progress.failure,
    }),
    ...validateActionFields(fields, nowMs),
  ];
  if (failures.length > 0) return { ok: false, failure: failures };
  return createSuccess({ id, machineId, ...fields });
}
