import { type Action, compareActions } from "@/domain/action";
import type { DailyWindowTotals } from "@/domain/effectiveness";
import { toInstant } from "@/domain/time";

import { type ActionReference, readAction } from "./action-commands";
import { readActionWindows } from "./action-measurement";
import type { StoreContext } from "./app-store";
import { readMachine } from "./machine-reads";

/**
 * The actions of one machine, or of all machines (archived ones included) for `null`, in the order
 * of `compareActions`. With `null`, unreadable actions are skipped and reported in `unreadableKeys`.
 */
export async function readActions(
  { repository }: StoreContext,
  machineId: string | null,
): Promise<Action[]> {
  if (machineId !== null) {
    await readMachine(repository, machineId);
    return [...(await repository.getActions(machineId).read())].sort(compareActions);
  }
  const actions: Action[] = [];
  for (const { id } of await repository.machines.read()) {
    actions.push(...((await repository.getActions(id).readIfReadable()) ?? []));
  }
  return actions.sort(compareActions);
}

export interface ActionWindows extends DailyWindowTotals {
  readonly doneAt: string;
}

/** The daily totals on both sides of `doneAt`, or `null` for an action that is not done. */
export async function readActionEffect(
  context: StoreContext,
  reference: ActionReference,
): Promise<ActionWindows | null> {
  const action = await readAction(context, reference);
  const { doneAt } = action;
  if (doneAt === undefined) return null;
  return { ...(await readActionWindows(context.repository, action, doneAt)), doneAt };
}

/** The windows that an action on this reason would have if it were done now. */
export async function readCurrentWindows(
  { repository, nowMs }: StoreContext,
  reason: Pick<Action, "machineId" | "reasonId">,
): Promise<ActionWindows> {
  const doneAt = toInstant(nowMs);
  return { ...(await readActionWindows(repository, reason, doneAt)), doneAt };
}
