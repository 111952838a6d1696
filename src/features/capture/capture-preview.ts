import {
  buildCapture,
  type CaptureContext,
  type CapturedInterval,
  getPossiblePcs,
  isPieceCountPlausible,
  validateCaptureEntry,
} from "@/domain/capture";
import { type Breakdown, sumLossMin } from "@/domain/day-record";
import type { Failure } from "@/domain/failure";
import type { LossReason } from "@/domain/machine";
import { calculateOee, type OeeFigures } from "@/domain/oee";
import { EMPTY_TOTALS, floorUnexplainedMin, getIntervalTotals, type Totals } from "@/domain/totals";

import { type CaptureDraft, toCaptureEntry } from "./capture-draft";

export interface ReasonPreview {
  readonly reason: LossReason;
  readonly breakdownMin: number;
  readonly stepperMin: number;
  /** The unexplained minutes that this reason can take. Quality minutes explain none. */
  readonly assignableMin: number;
}

/** What the form shows for a draft while the operator types. */
export interface CapturePreview {
  /** Empty until the draft has a good count and no failure. */
  readonly totals: Totals;
  readonly figures: OeeFigures;
  readonly failures: readonly Failure[];
  readonly possiblePcs: number;
  readonly isPlausible: boolean;
  readonly idealCycleSec: number | undefined;
  readonly lossMin: number;
  readonly explainedMin: number;
  readonly unexplainedMin: number;
  readonly reasons: readonly ReasonPreview[];
  readonly breakdowns: readonly { readonly breakdown: Breakdown; readonly minutes: number }[];
}

/** An inactive reason is listed only where the interval uses it. */
function listReasonPreviews(
  context: CaptureContext,
  draft: CaptureDraft,
  { losses }: CapturedInterval,
  unexplainedMin: number,
): ReasonPreview[] {
  const breakdownLosses = losses.filter(({ breakdownId }) => breakdownId !== undefined);
  return context.reasons
    .map((reason) => ({
      reason,
      breakdownMin: sumLossMin(breakdownLosses.filter(({ reasonId }) => reasonId === reason.id)),
      stepperMin: draft.stepperMinByReasonId[reason.id] ?? 0,
      assignableMin: reason.category === "quality" ? 0 : unexplainedMin,
    }))
    .filter(
      ({ reason, breakdownMin }) =>
        reason.active || breakdownMin > 0 || reason.id in draft.stepperMinByReasonId,
    );
}

export function buildCapturePreview(context: CaptureContext, draft: CaptureDraft): CapturePreview {
  const entry = toCaptureEntry(draft);
  const capture = buildCapture(context, entry);
  const { interval, losses } = capture;
  const failures = validateCaptureEntry(context, entry);
  const isComplete = draft.goodPcs !== undefined && failures.length === 0;
  const totals = isComplete ? getIntervalTotals(interval, losses) : EMPTY_TOTALS;
  const unexplainedMin = floorUnexplainedMin(totals);
  return {
    totals,
    figures: calculateOee(totals),
    failures,
    possiblePcs: getPossiblePcs(capture),
    isPlausible: isPieceCountPlausible(capture),
    idealCycleSec: interval.idealCycleSec,
    lossMin: sumLossMin(losses),
    explainedMin: sumLossMin(losses, "availability") + sumLossMin(losses, "performance"),
    unexplainedMin,
    reasons: listReasonPreviews(context, draft, capture, unexplainedMin),
    breakdowns: context.breakdowns.flatMap((breakdown) =>
      losses
        .filter(({ breakdownId }) => breakdownId === breakdown.id)
        .map(({ minutes }) => ({ breakdown, minutes })),
    ),
  };
}
