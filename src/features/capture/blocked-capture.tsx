import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import Settings01Icon from "@hugeicons/core-free-icons/Settings01Icon";
import Wrench01Icon from "@hugeicons/core-free-icons/Wrench01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import type { Machine } from "@/domain/machine";
import { getBreakdownHref } from "@/features/breakdowns/breakdown-hrefs";
import { useFailureText } from "@/features/failures/use-failure-text";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

import { closeCapture } from "./capture-navigation";

interface BlockedCaptureProps {
  readonly blocker: Failure;
  readonly machine: Machine;
}

export function BlockedCapture({ blocker, machine }: BlockedCaptureProps): ReactElement {
  const { t } = useTranslation();
  const message = useFailureText().describeFailure(blocker);
  const { id: machineId, ongoingBreakdownId } = machine;

  if (blocker.code === "setupIncomplete") {
    return (
      <EmptyState icon={Settings01Icon} title={t("capture.blocked.setupTitle")} message={message}>
        <Button
          variant="filled"
          label={t("common.openSetup")}
          onPress={() =>
            router.navigate({ pathname: "/machines/[machineId]/setup", params: { machineId } })
          }
        />
      </EmptyState>
    );
  }
  if (blocker.code === "earlyCaptureWhileStopped" && ongoingBreakdownId !== undefined) {
    return (
      <EmptyState
        icon={Wrench01Icon}
        tone="danger"
        title={t("common.stillStopped")}
        message={message}
      >
        <Button
          variant="filled"
          label={t("capture.blocked.openBreakdown")}
          onPress={() => router.push(getBreakdownHref({ machineId, id: ongoingBreakdownId }))}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={Clock01Icon} title={t("capture.blocked.notStartedTitle")} message={message}>
      <Button variant="filled" label={t("common.back")} onPress={() => closeCapture(machineId)} />
    </EmptyState>
  );
}
