import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import type { MachineSetup } from "@/domain/machine-setup";
import { NotFoundScreen } from "@/features/failures/not-found-screen";
import { useFormat } from "@/i18n/use-format";
import type { CorrectionOptions } from "@/store/cycle-correction";
import { saveMachineSetup } from "@/store/machine-commands";
import { readSetupUsage } from "@/store/setup-reads";
import { useAppStore, useMachine } from "@/store/store-hooks";
import { useQuery } from "@/store/use-query";
import { useLayout } from "@/theme/use-layout";
import { useSubmit } from "@/ui/use-submit";

import { CorrectionDialog } from "./correction-dialog";
import { LinksCard } from "./links-card";
import { MachineFieldsCard } from "./machine-fields-card";
import { ReasonsCard } from "./reasons-card";
import { RemovalCard } from "./removal-card";
import { createStoredForm } from "./setup-form";
import { SetupLayout } from "./setup-layout";
import { ShiftsCard } from "./shifts-card";
import { useSetupForm } from "./use-setup-form";

export function EditMachineScreen({ machineId }: { readonly machineId: string }): ReactElement {
  // The machine as it was on opening, so that deleting it does not show "not found" while leaving.
  const [machine] = useState(useMachine(machineId));
  return machine === undefined ? <NotFoundScreen /> : <EditMachineForm machine={machine} />;
}

function EditMachineForm({ machine }: { readonly machine: Machine }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { hasTwoPanes } = useLayout();
  const store = useAppStore();
  const [initialForm] = useState(() => createStoredForm(machine, store.state.getState(), language));
  const state = useSetupForm(initialForm);
  const usageQuery = useQuery(readSetupUsage, machine.id);
  const usage = usageQuery.status === "ready" ? usageQuery.value : undefined;
  // The validated setup, while the user decides from when its cycle time applies.
  const [pendingSetup, setPendingSetup] = useState<MachineSetup>();

  async function saveSetup(setup: MachineSetup, options?: CorrectionOptions): Promise<void> {
    const result = await saveMachineSetup(store, setup, options);
    setPendingSetup(undefined);
    state.handleResult(result, t("common.saved"));
  }

  const { submit, isSubmitting } = useSubmit(async () => {
    const setup = state.validateForm();
    if (setup === undefined) return;
    const isCycleChanged = setup.idealCycleSec !== machine.idealCycleSec;
    const mayHaveHistory = usage?.hasCaptureWithoutProduct ?? true;
    if (isCycleChanged && mayHaveHistory) setPendingSetup(setup);
    else await saveSetup(setup);
  });

  const removalCard = <RemovalCard machine={machine} state={state} />;
  return (
    <>
      <SetupLayout
        title={t("setup.editTitle")}
        subtitle={machine.name}
        errorMessage={state.errorMessage}
        isSaving={isSubmitting}
        onSave={submit}
        start={
          <>
            <MachineFieldsCard state={state} />
            <ShiftsCard state={state} hint={t("setup.shifts.changeHint")} />
            {hasTwoPanes && removalCard}
          </>
        }
        end={
          <>
            <LinksCard machineId={machine.id} />
            <ReasonsCard state={state} usage={usage} />
            {!hasTwoPanes && removalCard}
          </>
        }
      />
      {pendingSetup && (
        <CorrectionDialog
          change={{
            machineId: machine.id,
            productId: undefined,
            idealCycleSec: pendingSetup.idealCycleSec,
          }}
          previousCycleSec={machine.idealCycleSec}
          onSave={(options) => saveSetup(pendingSetup, options)}
          onClose={() => setPendingSetup(undefined)}
        />
      )}
    </>
  );
}
