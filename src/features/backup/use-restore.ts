import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure } from "@/domain/failure";
import { useFormat } from "@/i18n/use-format";
import { openBackup, type OpenedBackup, restoreBackup } from "@/store/restore-commands";
import { useAppStore } from "@/store/store-hooks";
import { type OperationProgress, useLongOperation } from "@/store/use-long-operation";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

import { useHasData } from "./use-backup-status";
import { useSwitchConfirmation } from "./use-switch-confirmation";

interface Restore {
  readonly backup: OpenedBackup | undefined;
  readonly failure: Failure | undefined;
  readonly progress: OperationProgress;
  readonly isChoosing: boolean;
  readonly chooseFile: () => void;
  readonly startRestore: (backup: OpenedBackup) => void;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const store = useAppStore();
  const hasData = useHasData();
  const confirm = useConfirm();
  const showToast = useToast();
  const confirmSwitch = useSwitchConfirmation();
  const { progress, runOperation } = useLongOperation();
  const [backup, setBackup] = useState<OpenedBackup>();
  const [failure, setFailure] = useState<Failure>();

  useEffect(() => () => void backup?.close(), [backup]);

  function showFailure(nextFailure: Failure): void {
    if (nextFailure.code === "cancelled") return;
    showToast(t("backup.restore.failedTitle"), "danger");
    setFailure(nextFailure);
  }

  const choice = useSubmit(async () => {
    const file = await store.services.fileExchange.pickFile();
    if (file === null) return;
    setBackup(undefined);
    setFailure(undefined);
    const result = await openBackup(file);
    if (result.ok) setBackup(result.value);
    else showFailure(result.failure);
  });

  function confirmReplacement({ manifest }: OpenedBackup): Promise<boolean> {
    return confirm({
      title: t("backup.restore.confirmTitle"),
      message: t("backup.restore.confirmMessage", { date: formatDate(manifest.createdAt) }),
      confirmLabel: t("backup.restore.confirm"),
      isDestructive: true,
    });
  }

  const restore = useSubmit(async (openedBackup: OpenedBackup) => {
    if (hasData && !(await confirmReplacement(openedBackup))) return;
    setFailure(undefined);
    const result = await runOperation((options) => restoreBackup(store, openedBackup, options));
    if (result.ok) confirmSwitch("backup.restore.done");
    else showFailure(result.failure);
  });

  return {
    backup,
    failure,
    progress,
    isChoosing: choice.isSubmitting,
    chooseFile: choice.submit,
    startRestore: restore.submit,
  };
}
