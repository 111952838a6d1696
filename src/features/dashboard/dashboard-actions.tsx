import ChartColumnIcon from "@hugeicons/core-free-icons/ChartColumnIcon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { getCaptureHref } from "@/features/capture/capture-href";
import { getIntervalLabel } from "@/features/capture/interval-label";
import { getEvaluationHref } from "@/features/evaluation/evaluation-href";
import { useFormat } from "@/i18n/use-format";
import type { ShiftDetail } from "@/store/dashboard-reads";
import { useMachineState, useNowMs } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";

import { findCaptureTarget } from "./capture-target";

/** From this window width, the header also has room for `AnalysisButtons`. */
export const MIN_FULL_HEADER_WIDTH = 1200;

interface DashboardActionsProps {
  readonly machineId: string;
  readonly shift: ShiftDetail | undefined;
}

export function DashboardActions({ machineId, shift }: DashboardActionsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { isPhone, textWidth } = useLayout();
  const target = findCaptureTarget(shift?.intervals ?? [], useMachineState(machineId), useNowMs());

  function getCaptureLabel(): string {
    if (target === undefined) return t("dashboard.capture");
    const { interval, dueCount } = target;
    if (dueCount !== undefined) return t("machines.captureDue", { dueCount });
    return t("dashboard.captureInterval", { interval: getIntervalLabel(interval, format, t).text });
  }

  return (
    <>
      {textWidth >= MIN_FULL_HEADER_WIDTH && <AnalysisButtons machineId={machineId} isInHeader />}
      <Button
        label={t("common.breakdown")}
        icon={Wrench01Icon}
        size="large"
        style={isPhone && styles.half}
        onPress={() =>
          router.navigate({
            pathname: "/machines/[machineId]/breakdowns/new",
            params: { machineId },
          })
        }
      />
      <Button
        label={isPhone ? t("dashboard.capture") : getCaptureLabel()}
        accessibilityLabel={getCaptureLabel()}
        icon={PencilEdit02Icon}
        size="large"
        variant="filled"
        style={isPhone && styles.half}
        isDisabled={target === undefined}
        onPress={() => target && router.navigate(getCaptureHref(target.interval))}
      />
    </>
  );
}

interface AnalysisButtonsProps {
  readonly machineId: string;
  readonly isInHeader?: boolean;
}

export function AnalysisButtons({ machineId, isInHeader }: AnalysisButtonsProps): ReactElement {
  const { t } = useTranslation();
  const sharedProps = isInHeader ? { size: "large" as const } : { style: styles.half };
  return (
    <>
      <Button
        {...sharedProps}
        label={t("evaluation.title")}
        icon={ChartColumnIcon}
        onPress={() => router.navigate(getEvaluationHref(machineId))}
      />
      <Button
        {...sharedProps}
        label={t("common.actions")}
        icon={Task01Icon}
        onPress={() =>
          router.navigate({ pathname: "/machines/[machineId]/actions", params: { machineId } })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
