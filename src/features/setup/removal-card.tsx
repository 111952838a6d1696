import Archive02Icon from "@hugeicons/core-free-icons/Archive02Icon";
import Delete02Icon from "@hugeicons/core-free-icons/Delete02Icon";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Machine } from "@/domain/machine";
import { archiveMachine, deleteMachine } from "@/store/machine-commands";
import { useAppStore } from "@/store/store-hooks";
import { Card } from "@/ui/card";
import { ListRow } from "@/ui/list-row";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import type { SetupFormState } from "./use-setup-form";

interface RemovalCardProps {
  readonly machine: Machine;
  readonly state: SetupFormState;
}

/** Archives or deletes the machine after a confirmation. */
export function RemovalCard({ machine, state }: RemovalCardProps): ReactElement {
  const { t } = useTranslation();
  const store = useAppStore();
  const confirm = useConfirm();
  const { id, name } = machine;

  const archiving = useSubmit(async () => {
    const message = t("setup.archive.message");
    const isConfirmed = await confirm({
      title: t("setup.archive.title", { name }),
      message: state.isDirty ? `${message} ${t("setup.archive.unsavedChanges")}` : message,
      confirmLabel: t("setup.archive.confirm"),
    });
    if (!isConfirmed) return;
    state.handleResult(await archiveMachine(store, id), t("setup.archive.done", { name }));
  });

  const deletion = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: t("setup.delete.title", { name }),
      message: t("setup.delete.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    state.handleResult(await deleteMachine(store, id), t("setup.delete.done", { name }));
  });

  return (
    <Card isFlush>
      {!machine.archived && (
        <ListRow
          icon={Archive02Icon}
          title={t("setup.archive.action")}
          subtitle={t("setup.archive.hint")}
          hasChevron={false}
          isDisabled={archiving.isSubmitting}
          onPress={archiving.submit}
        />
      )}
      <ListRow
        icon={Delete02Icon}
        tone="danger"
        title={t("setup.delete.action")}
        subtitle={t("setup.delete.hint")}
        hasChevron={false}
        hasDivider={!machine.archived}
        isDisabled={deletion.isSubmitting}
        onPress={deletion.submit}
      />
    </Card>
  );
}
