import type { EvaluationFilter } from "@/domain/evaluation";
import { getPeriod, type Period, PERIOD_KINDS, type PeriodKind } from "@/domain/period";
import { parseDayParam, parseTextParam, type RawParams } from "@/features/shell/route-params";

/** Earlier days are not valid input, which keeps every period within four-digit years. */
export const MIN_DAY = "2000-01-01";

export type EvaluationView = "trend" | "pareto";

/** The route params that hold the selection. */
export interface EvaluationParams {
  readonly machineId?: string;
  readonly view?: EvaluationView;
  readonly periodKind?: PeriodKind;
  readonly day?: string;
  readonly shiftName?: string;
  readonly productId?: string;
}

export interface Selection {
  readonly view: EvaluationView;
  /** The day that stays in the period when its kind changes. */
  readonly day: string;
  readonly period: Period;
  readonly filter: EvaluationFilter;
}

/** An invalid param gives its default: the trend of the week of `today`, without a filter. */
export function parseSelection(
  params: RawParams,
  today: string,
  productIds: readonly string[],
): Selection {
  const requestedDay = parseDayParam(params.day) ?? today;
  const day = MIN_DAY <= requestedDay && requestedDay <= today ? requestedDay : today;
  const periodKind = PERIOD_KINDS.find((kind) => kind === params.periodKind) ?? "week";
  return {
    view: params.view === "pareto" ? "pareto" : "trend",
    day,
    period: getPeriod(periodKind, day),
    filter: {
      shiftName: parseTextParam(params.shiftName),
      productId: productIds.find((id) => id === params.productId),
    },
  };
}

export function hasFilter({ shiftName, productId }: EvaluationFilter): boolean {
  return shiftName !== undefined || productId !== undefined;
}
