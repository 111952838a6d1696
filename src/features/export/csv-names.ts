import type { TFunction } from "i18next";

import type { Interval, IntervalPhase } from "@/domain/day-record";
import { getShiftName, type LossCategory, type Product } from "@/domain/machine";
import type { AppState } from "@/store/app-state";

/** Resolves the ids and codes in one machine's records to the names that the screens show. */
export interface CsvNames {
  readonly machineName: string;
  readonly phaseNames: Readonly<Record<IntervalPhase, string>>;
  readonly categoryNames: Readonly<Record<LossCategory, string>>;
  readonly labels: Readonly<Record<"capture" | "breakdown" | "ongoing" | "ended", string>>;
  readonly getShiftName: (interval: Interval) => string;
  readonly getProductName: (interval: Interval) => string | undefined;
  readonly getReasonName: (reasonId: string) => string | undefined;
}

export function createCsvNames(
  t: TFunction,
  { shifts, lossReasons }: Pick<AppState, "shifts" | "lossReasons">,
  machineName: string,
  products: readonly Product[],
): CsvNames {
  const productNameById = new Map(products.map(({ id, name }) => [id, name]));
  const reasonNameById = new Map(lossReasons.map(({ id, name }) => [id, name]));
  return {
    machineName,
    phaseNames: {
      upcoming: t("common.open"),
      running: t("common.open"),
      due: t("common.due"),
      captured: t("common.captured"),
      plannedOff: t("common.noProductionPlanned"),
    },
    categoryNames: {
      availability: t("common.availability"),
      performance: t("common.performance"),
      quality: t("common.quality"),
    },
    labels: {
      capture: t("export.values.capture"),
      breakdown: t("common.breakdown"),
      ongoing: t("export.values.ongoing"),
      ended: t("export.values.ended"),
    },
    getShiftName: (interval) => getShiftName(shifts, interval),
    getProductName: ({ productId }) =>
      productId === undefined ? undefined : productNameById.get(productId),
    getReasonName: (reasonId) => reasonNameById.get(reasonId),
  };
}
