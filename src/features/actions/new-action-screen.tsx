import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { toLocalDay } from "@/domain/time";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { useServices } from "@/platform/services-context";
import { useAppState, useNowMs } from "@/store/store-hooks";
import { Screen } from "@/ui/screen";
import { navigateBack } from "@/ui/screen-header";
import { TwoPane } from "@/ui/two-pane";
import { useDiscardGuard } from "@/ui/use-discard-guard";

import { ActionFormScreen } from "./action-form-screen";
import { type ActionDraft, createFormValues, isDraftDirty } from "./action-form-values";
import { BaselineCard, EmptyBaselineCard } from "./baseline-card";
import { DetailsCard } from "./details-card";
import { StatusCard } from "./status-card";
import { useActionForm } from "./use-action-form";

interface NewActionScreenProps {
  readonly machineId?: string;
  readonly reasonId?: string;
}

export function NewActionScreen({ machineId, reasonId }: NewActionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { crypto } = useServices();
  const today = toLocalDay(useNowMs());
  const allMachines = useAppState((state) => state.machines);
  const lossReasons = useAppState((state) => state.lossReasons);
  const machines = allMachines.filter(({ id, archived }) => !archived || id === machineId);
  const [savedValues] = useState(() =>
    createFormValues({ id: crypto.createId(), today, machines, lossReasons, machineId, reasonId }),
  );
  const [draft, setDraft] = useState<ActionDraft | null>(null);
  const leave = useDiscardGuard(isDraftDirty(savedValues, draft));
  const form = useActionForm({
    savedValues,
    isNew: true,
    draft,
    onDraftChange: setDraft,
    onSaved: () => leave(navigateBack),
  });
  const { values } = form;

  if (machines.length === 0) {
    return (
      <Screen title={t("actions.newAction")} leading="close">
        <NoMachineState message={t("actions.list.noMachineMessage")} />
      </Screen>
    );
  }
  return (
    <ActionFormScreen title={t("actions.newAction")} leading="close" form={form}>
      <TwoPane
        start={<DetailsCard form={form} />}
        end={
          <>
            <StatusCard form={form} />
            {values.reasonId === "" && values.status !== "done" && <EmptyBaselineCard />}
            {values.reasonId !== "" && values.status !== "done" && (
              <BaselineCard machineId={values.machineId} reasonId={values.reasonId} />
            )}
          </>
        }
      />
    </ActionFormScreen>
  );
}
