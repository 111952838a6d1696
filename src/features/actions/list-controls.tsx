import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import { ALL_MACHINES, listMachineOptions, toMachineId } from "@/features/machines/machine-options";
import { useLayout } from "@/theme/use-layout";
import { Button, type ButtonVariant } from "@/ui/button";
import { SelectButton } from "@/ui/select-button";

// A long machine name must leave room for the screen title.
const PHONE_FILTER_MAX_WIDTH = 176;

interface NewActionButtonProps {
  /** Preselects the machine in the form. */
  readonly machineId: string | null;
  readonly variant?: ButtonVariant;
}

export function NewActionButton({
  machineId,
  variant = "filled",
}: NewActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const params = machineId === null ? {} : { machineId };
  return (
    <Button
      variant={variant}
      size={isPhone ? "large" : "regular"}
      icon={Add01Icon}
      label={t("actions.newAction")}
      onPress={() => router.push({ pathname: "/actions/new", params })}
    />
  );
}

interface MachineFilterProps {
  readonly machines: readonly Machine[];
  /** `null` stands for all machines. */
  readonly machineId: string | null;
  readonly onChange: (machineId: string | null) => void;
}

export function MachineFilter({ machines, machineId, onChange }: MachineFilterProps): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  return (
    <SelectButton
      label={t("common.machine")}
      options={listMachineOptions(machines, t)}
      value={machineId ?? ALL_MACHINES}
      onChange={(value) => onChange(toMachineId(value))}
      style={isPhone && { maxWidth: PHONE_FILTER_MAX_WIDTH }}
    />
  );
}
