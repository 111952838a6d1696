import { router } from "expo-router";
import type { ReactElement } from "react";

import { type Action, isActionOverdue, isBeingMeasured } from "@/domain/action";
import type { PeriodSums } from "@/domain/evaluation";
import type { Machine } from "@/domain/machine";
import { calculateOee } from "@/domain/oee";
import { addDays, toLocalDay } from "@/domain/time";
import type { DisplayContext } from "@/features/evaluation/display-context";
import { getChangeBadge, getLostTimeTile } from "@/features/evaluation/evaluation-tiles";
import { useDisplayContext } from "@/features/evaluation/use-display-context";
import { NO_VALUE } from "@/i18n/number-format";
import { readPlantDayTotals } from "@/store/plant-reads";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { type FigureTile, FigureTiles } from "@/ui/figure-tiles";
import { Text } from "@/ui/text";

import { sumPlantToday } from "./today-sums";
import { useActiveActions } from "./use-active-actions";

/** Today's figures of the plant. Renders nothing with fewer than two active machines. */
export function PlantTiles(): ReactElement | null {
  const machines = useAppState((state) => state.machines).filter(({ archived }) => !archived);
  return machines.length > 1 ? <TodayTiles machines={machines} /> : null;
}

function openToday(view: "trend" | "pareto"): void {
  router.navigate({ pathname: "/evaluation", params: { periodKind: "day", view } });
}

function getCoverageTile(
  { totals, dueCount }: PeriodSums,
  { t, format }: DisplayContext,
): FigureTile {
  const captured = totals.capturedCount;
  const count = captured + dueCount;
  // Rounding down keeps 100% for a complete day.
  const ratio = count === 0 ? null : Math.floor((captured * 100) / count) / 100;
  return {
    label: t("common.captured"),
    value: format.formatPercent(ratio, 0),
    caption: count === 0 ? t("plant.nothingDue") : t("plant.intervals", { captured, count }),
  };
}

/** `actions` is `undefined` until they are read. */
function getActionsTile(
  actions: readonly Action[] | undefined,
  today: string,
  { t, format }: DisplayContext,
): FigureTile {
  const label = t("plant.openActions");
  if (actions === undefined) return { label, value: NO_VALUE };
  const overdueCount = actions.filter((action) => isActionOverdue(action, today)).length;
  const overdueLabel = t("plant.overdueCount", { count: overdueCount });
  return {
    label,
    value: format.formatInteger(actions.filter(({ doneAt }) => doneAt === undefined).length),
    badge: overdueCount > 0 ? { label: overdueLabel, tone: "danger" } : undefined,
    caption: t("plant.measuredCount", { count: actions.filter(isBeingMeasured).length }),
  };
}

function TodayTiles({ machines }: { readonly machines: readonly Machine[] }): ReactElement {
  const display = useDisplayContext();
  const { t, format } = display;
  const { isPhone } = useLayout();
  const machineStateById = useAppState((state) => state.machineStateById);
  const nowMs = useNowMs();
  const today = toLocalDay(nowMs);
  const previousDays = machines.map(({ id }) => ({
    machineId: id,
    day: addDays(machineStateById[id]?.productionDay ?? today, -1),
  }));
  const previousQuery = useQuery(readPlantDayTotals, previousDays);
  const actionsQuery = useActiveActions();

  const sums = sumPlantToday(machines, { machineStateById, nowMs });
  const { oee } = calculateOee(sums.totals);
  const previousOee =
    previousQuery.status === "ready" ? calculateOee(previousQuery.value).oee : null;
  const oeeTile = {
    label: t("plant.oeeToday"),
    value: format.formatPercent(oee),
    badge: getChangeBadge(oee, previousOee, format),
    caption: t("common.target", { value: format.formatTargetPct(sums.targetOeePct) }),
    onPress: () => openToday("trend"),
  };
  const actions = actionsQuery.status === "ready" ? actionsQuery.value : undefined;
  const actionsTile = {
    ...getActionsTile(actions, today, display),
    onPress: () => router.navigate("/actions"),
  };
  const lostTimeTile = {
    ...getLostTimeTile(sums.totals, display),
    onPress: () => openToday("pareto"),
  };
  const coverageTile = getCoverageTile(sums, display);
  const omittedNames = machines
    .filter(({ id }) => machineStateById[id]?.currentRecord === undefined)
    .map(({ name }) => name);

  return (
    <FigureTiles
      // One row on a phone keeps the machine cards in view, so its OEE tile carries the coverage.
      tiles={
        isPhone
          ? [{ ...oeeTile, caption: coverageTile.caption }, actionsTile]
          : [oeeTile, lostTimeTile, coverageTile, actionsTile]
      }
      footer={
        omittedNames.length > 0 ? (
          <Text variant="caption" tone="warning">
            {t("plant.leftOut", { names: omittedNames.join(", ") })}
          </Text>
        ) : undefined
      }
    />
  );
}
