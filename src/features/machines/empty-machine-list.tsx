import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Factory01Icon from "@hugeicons/core-free-icons/Factory01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column } from "@/ui/stack";

interface EmptyMachineListProps {
  readonly hasArchivedMachines: boolean;
}

export function EmptyMachineList({ hasArchivedMachines }: EmptyMachineListProps): ReactElement {
  const { t } = useTranslation();
  const textGroup = hasArchivedMachines ? "allArchived" : "empty";
  return (
    <EmptyState
      icon={hasArchivedMachines ? Archive02Icon : Factory01Icon}
      title={t(`machines.${textGroup}.title`)}
      message={t(`machines.${textGroup}.message`)}
    >
      <Column gap="sm">
        <Button
          variant="filled"
          size="large"
          icon={Add01Icon}
          label={t("common.addMachine")}
          onPress={() => router.push("/machines/new")}
        />
        {hasArchivedMachines ? (
          <Button
            size="large"
            label={t("machines.archive.title")}
            onPress={() => router.push("/archive")}
          />
        ) : (
          <Button
            size="large"
            label={t("machines.empty.restore")}
            onPress={() => router.push("/settings/restore")}
          />
        )}
      </Column>
    </EmptyState>
  );
}
