import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ALL_MACHINES, toMachineId } from "@/features/machines/machine-options";
import { NoMachineState } from "@/features/machines/no-machine-state";
import { PlantEvaluation } from "@/features/plant/plant-evaluation";
import type { RawParams } from "@/features/shell/route-params";
import { useAppState } from "@/store/store-hooks";
import { useLayout } from "@/theme/use-layout";
import { Screen } from "@/ui/screen";
import { SelectButton } from "@/ui/select-button";

import { MachineEvaluation } from "./machine-evaluation";
import { updateSelection } from "./update-selection";

/** The width that the title and the margins keep beside a long machine name. */
const TITLE_WIDTH = 178;
const MAX_SELECT_WIDTH = 280;

export function EvaluationTabScreen({ params }: { readonly params: RawParams }): ReactElement {
  const { t } = useTranslation();
  const { width } = useLayout();
  const machines = useAppState((state) => state.machines);
  const [firstMachine] = machines;
  if (firstMachine === undefined) return <NoMachinesScreen />;

  const hasPlant = machines.length > 1;
  const machine = hasPlant ? machines.find(({ id }) => id === params.machineId) : firstMachine;
  const machineOptions = [...machines]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: name,
      description: archived ? t("evaluation.archived") : undefined,
    }));
  const plantOptions = hasPlant ? [{ value: ALL_MACHINES, label: t("common.allMachines") }] : [];
  const machineSelect = (
    <SelectButton
      label={t("common.machine")}
      options={[...plantOptions, ...machineOptions]}
      value={machine?.id ?? ALL_MACHINES}
      onChange={(id) =>
        updateSelection({
          machineId: toMachineId(id) ?? undefined,
          shiftName: undefined,
          productId: undefined,
        })
      }
      style={{ maxWidth: Math.min(MAX_SELECT_WIDTH, width - TITLE_WIDTH) }}
    />
  );
  if (machine === undefined)
    return <PlantEvaluation params={params} machineSelect={machineSelect} />;
  return <MachineEvaluation machine={machine} params={params} machineSelect={machineSelect} />;
}

function NoMachinesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("evaluation.title")}>
      <NoMachineState
        title={t("evaluation.noMachines.title")}
        message={t("evaluation.noMachines.message")}
      />
    </Screen>
  );
}
