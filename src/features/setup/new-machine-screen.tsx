import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeName } from "@/domain/typed-input";
import { useServices } from "@/platform/services-context";
import { createMachine } from "@/store/machine-commands";
import { useAppStore } from "@/store/store-hooks";
import { useSubmit } from "@/ui/use-submit";

import { CopyMachineAction } from "./copy-machine-action";
import { MachineFieldsCard } from "./machine-fields-card";
import { ReasonsCard } from "./reasons-card";
import { createDefaultForm } from "./setup-form";
import { SetupLayout } from "./setup-layout";
import { ShiftsCard } from "./shifts-card";
import { useSetupForm } from "./use-setup-form";

export function NewMachineScreen(): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const store = useAppStore();
  const [initialForm] = useState(() => createDefaultForm({ t, createId: () => crypto.createId() }));
  const state = useSetupForm(initialForm);

  const { submit, isSubmitting } = useSubmit(async () => {
    const setup = state.validateForm();
    if (setup === undefined) return;
    const successMessage = t("setup.added", { name: normalizeName(setup.name) });
    state.handleResult(await createMachine(store, setup), successMessage);
  });

  return (
    <SetupLayout
      title={t("setup.newTitle")}
      subtitle={t("setup.newSubtitle")}
      errorMessage={state.errorMessage}
      isSaving={isSubmitting}
      onSave={submit}
      start={
        <>
          <MachineFieldsCard state={state} trailing={<CopyMachineAction state={state} />} />
          <ShiftsCard state={state} />
        </>
      }
      end={<ReasonsCard state={state} />}
    />
  );
}
