import type { BreakdownFormValues } from "@/domain/breakdown-form-values";
import { groupBy } from "@/domain/collection";
import type { Breakdown } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import { addDays, listMonths, toLocalDay } from "@/domain/time";
import { readBreakdownLog } from "@/storage/month-values";

import type { StoreContext } from "./app-store";
import { type BreakdownAllocation, readBreakdownAllocation } from "./breakdown-allocation-reads";
import { validateBreakdownMinutes, validateBreakdownSpan } from "./breakdown-change";
import { readBreakdownDraft } from "./breakdown-draft";
import { readBreakdown } from "./breakdown-reads";
import { readMachine } from "./machine-reads";

const REASON_USAGE_DAY_COUNT = 60;

export interface BreakdownFormTarget {
  readonly machineId: string;
  /** `null` for a new breakdown. */
  readonly breakdownId: string | null;
}

export interface BreakdownFormSource {
  readonly stored: Breakdown | undefined;
  /** What this form held when the app's process ended. */
  readonly draft: BreakdownFormValues | undefined;
  /** The reasons of the machine's recent breakdowns, the most used first. */
  readonly frequentReasonIds: readonly string[];
}

export async function readBreakdownFormSource(
  context: StoreContext,
  { machineId, breakdownId }: BreakdownFormTarget,
): Promise<BreakdownFormSource> {
  const { repository, nowMs } = context;
  await readMachine(repository, machineId);
  const stored =
    breakdownId === null ? undefined : await readBreakdown(repository, machineId, breakdownId);
  const draft = await readBreakdownDraft(context);
  const isOwnDraft =
    draft?.machineId === machineId && (draft.isNew ? null : draft.id) === breakdownId;

  const today = toLocalDay(nowMs);
  const months = listMonths(addDays(today, -REASON_USAGE_DAY_COUNT), today);
  const { breakdowns } = await readBreakdownLog(repository, machineId, months);
  const frequentReasonIds = [...groupBy(breakdowns, ({ reasonId }) => reasonId)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([reasonId]) => reasonId);
  return { stored, draft: isOwnDraft ? draft : undefined, frequentReasonIds };
}

export interface BreakdownSpan extends Pick<
  Breakdown,
  "id" | "machineId" | "start" | "durationMin"
> {
  /** `null` until a reason is chosen. */
  readonly reasonId: string | null;
}

export type BreakdownPreview =
  | { readonly status: "incomplete" }
  | { readonly status: "refused"; readonly failure: Failure }
  | {
      readonly status: "allocated";
      readonly allocation: BreakdownAllocation;
      /** Names the first interval whose planned minutes would be exceeded. It needs a reason. */
      readonly limitFailure: Failure | null;
    };

/** What saving `span` would allocate. `span` is `null` while the form has no valid duration. */
export async function readBreakdownPreview(
  context: StoreContext,
  span: BreakdownSpan | null,
): Promise<BreakdownPreview> {
  if (span === null) return { status: "incomplete" };
  const machine = await readMachine(context.repository, span.machineId);
  // With `isNew` false, a form that has just been saved does not overlap its own breakdown.
  const failure = await validateBreakdownSpan(context, machine, span, false);
  if (failure !== null) return { status: "refused", failure };

  const allocation = await readBreakdownAllocation(context, span);
  const reason = (await context.repository.lossReasons.read()).find(
    ({ id }) => id === span.reasonId,
  );
  if (reason === undefined) return { status: "allocated", allocation, limitFailure: null };
  const draft = { ...span, reasonId: reason.id, category: reason.category };
  const limitFailure = await validateBreakdownMinutes(context, draft);
  return { status: "allocated", allocation, limitFailure };
}
