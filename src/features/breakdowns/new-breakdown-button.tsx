import Add01Icon from "@hugeicons/core-free-icons/Add01Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppState } from "@/store/store-hooks";
import { Button } from "@/ui/button";
import { OptionSheet } from "@/ui/option-sheet";

import { getNewBreakdownHref } from "./breakdown-hrefs";

interface NewBreakdownButtonProps {
  /** With `null`, the button asks for the machine unless there is only one. */
  readonly machineId: string | null;
}

export function NewBreakdownButton({ machineId }: NewBreakdownButtonProps): ReactElement {
  const { t } = useTranslation();
  const machines = useAppState((state) => state.machines).filter(({ archived }) => !archived);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const onlyMachineId = machines.length === 1 ? machines[0]?.id : undefined;
  const knownMachineId = machineId ?? onlyMachineId;

  function openForm(id: string): void {
    router.push(getNewBreakdownHref(id, "log"));
  }

  return (
    <>
      <Button
        label={t("breakdowns.newBreakdown")}
        icon={Add01Icon}
        variant="filled"
        size="large"
        onPress={() =>
          knownMachineId === undefined ? setIsSheetOpen(true) : openForm(knownMachineId)
        }
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t("breakdowns.log.chooseMachine")}
        options={machines.map(({ id, name, description }) => ({
          value: id,
          label: name,
          description: description || undefined,
        }))}
        onSelect={openForm}
      />
    </>
  );
}
