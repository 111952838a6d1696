import {
  type Action,
  type ActionFields,
  clearCompletion,
  validateActionFields,
} from "@/domain/action";
import { removeById, upsertById } from "@/domain/collection";
import { createFailure, createSuccess, type Result, SUCCESS } from "@/domain/failure";
import { toInstant } from "@/domain/time";
import { normalizeName } from "@/domain/typed-input";

import { measureAction } from "./action-measurement";
import type { AppStore, StoreContext } from "./app-store";
import { createNotFoundError, readMachine } from "./machine-reads";
import { runCommand } from "./run-command";

export type ActionReference = Pick<Action, "id" | "machineId">;

/** Ends the command or query with the failure "notFound" if the action does not exist. */
export async function readAction(
  { repository }: StoreContext,
  { id, machineId }: ActionReference,
): Promise<Action> {
  await readMachine(repository, machineId);
  const action = (await repository.getActions(machineId).read()).find((item) => item.id === id);
  if (action === undefined) throw createNotFoundError("action", id);
  return action;
}

async function stageAction(context: StoreContext, action: Action): Promise<Result<Action>> {
  const measured = await measureAction(context, action);
  const storedActions = context.repository.getActions(action.machineId);
  await storedActions.update((actions) => upsertById(actions, measured));
  return createSuccess(measured);
}

function applyStatus(action: Action, { status, doneAtMs }: ActionFields, nowMs: number): Action {
  if (status !== "done") return { ...clearCompletion(action), status };
  const doneAt = doneAtMs === undefined ? (action.doneAt ?? toInstant(nowMs)) : toInstant(doneAtMs);
  return { ...action, status, doneAt, progressPct: 100 };
}

/** The form creates the id of a new action, so a second submit replaces the first. */
export function saveAction(
  store: AppStore,
  input: ActionReference & ActionFields,
  { isNew }: { readonly isNew: boolean },
): Promise<Result<Action>> {
  return runCommand(store, async (context) => {
    const { repository, nowMs } = context;
    const { id, machineId, reasonId, dueDate, progressPct, status } = input;
    await readMachine(repository, machineId);
    const [failure] = validateActionFields(input, nowMs);
    if (failure !== undefined) return createFailure(failure);
    const reasons = await repository.lossReasons.read();
    if (!reasons.some((reason) => reason.id === reasonId && reason.machineId === machineId)) {
      return createFailure({ code: "required", field: "reasonId" });
    }
    const base = isNew
      ? { id, machineId, createdAt: toInstant(nowMs), earlierResults: [] }
      : await readAction(context, input);
    const action: Action = {
      ...base,
      reasonId,
      title: normalizeName(input.title),
      description: input.description.trim(),
      owner: normalizeName(input.owner),
      dueDate,
      progressPct,
      status,
    };
    return stageAction(context, applyStatus(action, input, nowMs));
  });
}

export function reopenAction(store: AppStore, reference: ActionReference): Promise<Result<Action>> {
  return runCommand(store, async (context) => {
    const action = await readAction(context, reference);
    return stageAction(context, { ...clearCompletion(action), status: "in_progress" });
  });
}

export function deleteAction(store: AppStore, reference: ActionReference): Promise<Result> {
  return runCommand(store, async (context) => {
    const { id, machineId } = await readAction(context, reference);
    await context.repository.getActions(machineId).update((actions) => removeById(actions, id));
    return SUCCESS;
  });
}
