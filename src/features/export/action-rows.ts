import type { TFunction } from "i18next";

import type { Action } from "@/domain/action";
import { calculateEffectiveness, getShownChange } from "@/domain/effectiveness";

import type { TableRow } from "./csv-columns";
import { getLocalTime, getOffsetHours, toPercent } from "./csv-format";
import type { CsvNames } from "./csv-names";

function getChangeRatio({ baselineTotals, resultTotals }: Action): number | null {
  if (baselineTotals === undefined || resultTotals === undefined) return null;
  return calculateEffectiveness({ baselineTotals, resultTotals }).changeRatio;
}

export function buildActionRow(action: Action, names: CsvNames, t: TFunction): TableRow<"actions"> {
  const change = getShownChange(getChangeRatio(action));
  return {
    machine: names.machineName,
    title: action.title,
    description: action.description,
    reason: names.getReasonName(action.reasonId),
    owner: action.owner,
    dueDate: action.dueDate,
    progress: action.progressPct,
    status: t(`actions.status.${action.status}`),
    createdAt: getLocalTime(action.createdAt),
    createdAtOffset: getOffsetHours(action.createdAt),
    doneAt: getLocalTime(action.doneAt),
    doneAtOffset: getOffsetHours(action.doneAt),
    baselineLossPerHour: action.baselineLossPerHour,
    resultLossPerHour: action.resultLossPerHour,
    change: toPercent(change.ratio, change.fractionDigits),
  };
}
