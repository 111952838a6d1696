import Copy01Icon from "@hugeicons/core-free-icons/Copy01Icon";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n/use-format";
import { useServices } from "@/platform/services-context";
import { useAppState, useAppStore } from "@/store/store-hooks";
import { CardAction } from "@/ui/card";
import { OptionSheet } from "@/ui/option-sheet";
import { useToast } from "@/ui/toast";

import { copyIntoForm, createStoredForm } from "./setup-form";
import type { SetupFormState } from "./use-setup-form";

/** Renders nothing while there is no other machine. */
export function CopyMachineAction({
  state,
}: {
  readonly state: SetupFormState;
}): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { crypto } = useServices();
  const store = useAppStore();
  const showToast = useToast();
  const machines = useAppState((appState) => appState.machines);
  const [isOpen, setIsOpen] = useState(false);
  if (machines.length === 0) return null;

  function copyMachine(machineId: string): void {
    const machine = machines.find(({ id }) => id === machineId);
    if (machine === undefined) return;
    const source = createStoredForm(machine, store.state.getState(), language);
    state.updateForm(copyIntoForm(state.form, source, () => crypto.createId()));
    showToast(t("setup.copied", { name: machine.name }), "info");
  }

  return (
    <>
      <CardAction icon={Copy01Icon} label={t("setup.copy")} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("setup.copy")}
        options={machines.map(({ id, name }) => ({ value: id, label: name }))}
        onSelect={copyMachine}
      />
    </>
  );
}
