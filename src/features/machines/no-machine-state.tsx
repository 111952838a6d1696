import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import Factory01Icon from "@hugeicons/core-free-icons/Factory01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

interface NoMachineStateProps {
  readonly title?: string;
  readonly message: string;
}

/** For a screen that has nothing to show until a machine exists. */
export function NoMachineState({ title, message }: NoMachineStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={Factory01Icon} title={title ?? t("common.noMachines")} message={message}>
      <Button
        variant="filled"
        size="large"
        icon={Add01Icon}
        label={t("common.addMachine")}
        onPress={() => router.push("/machines/new")}
      />
    </EmptyState>
  );
}
