import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getCaptureHref } from "@/features/capture/capture-href";
import { StorageNotices } from "@/features/failures/storage-notices";
import { useFormat } from "@/i18n/use-format";
import { listPlantDueIntervals } from "@/store/due-intervals";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";

import { findPlantShiftName } from "./card-display";
import { EmptyMachineList } from "./empty-machine-list";
import { FirstSteps } from "./first-steps";
import { MachineGrid } from "./machine-grid";

export function MachineListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormat();
  const { isPhone } = useLayout();
  const nowMs = useNowMs();
  const machines = useAppState((state) => state.machines);
  const machineStateById = useAppState((state) => state.machineStateById);
  const shiftName = useAppState(findPlantShiftName);

  const activeMachines = machines.filter(({ archived }) => !archived);
  const hasArchivedMachines = activeMachines.length < machines.length;
  const title = t("shell.tabs.machines");
  if (activeMachines.length === 0) {
    return (
      <Screen title={title}>
        <StorageNotices />
        <EmptyMachineList hasArchivedMachines={hasArchivedMachines} />
        {!hasArchivedMachines && <FirstSteps />}
      </Screen>
    );
  }

  const dueIntervals = listPlantDueIntervals({ machines, machineStateById, nowMs });
  const [oldestDueInterval] = dueIntervals;
  const captureButton = oldestDueInterval && (
    <Button
      variant="filled"
      size="large"
      icon={PencilEdit02Icon}
      label={t("machines.captureDue", { dueCount: dueIntervals.length })}
      onPress={() => router.push(getCaptureHref(oldestDueInterval, { isPlantQueue: true }))}
    />
  );
  return (
    <Screen
      title={title}
      subtitle={[formatDay(nowMs), shiftName, formatTime(nowMs)].filter(Boolean).join(" · ")}
      isSingleLine
      body="list"
      floatingAction={isPhone && captureButton}
      trailing={
        <>
          <IconButton
            variant="outline"
            size="large"
            icon={Add01Icon}
            label={t("common.addMachine")}
            onPress={() => router.push("/machines/new")}
          />
          {!isPhone && captureButton}
        </>
      }
    >
      <MachineGrid machines={activeMachines} hasArchivedMachines={hasArchivedMachines} />
    </Screen>
  );
}
