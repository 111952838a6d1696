import type { TFunction } from "i18next";

import type { Machine } from "@/domain/machine";
import type { Option } from "@/ui/option";

/** The option value that stands for a `machineId` of `null`. It is not a valid id. */
export const ALL_MACHINES = "*";

export function toMachineId(optionValue: string): string | null {
  return optionValue === ALL_MACHINES ? null : optionValue;
}

export function listMachineOptions(machines: readonly Machine[], t: TFunction): Option<string>[] {
  return [
    { value: ALL_MACHINES, label: t("common.allMachines") },
    ...machines.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
