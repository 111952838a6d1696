import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Failure, Result } from "@/domain/failure";
import { useFormat } from "@/i18n/use-format";
import { createBackup, type CreatedBackup, shareBackup } from "@/store/backup-commands";
import { useAppStore } from "@/store/store-hooks";
import { type OperationProgress, useLongOperation } from "@/store/use-long-operation";
import { useToast } from "@/ui/toast";
import { useConfirm } from "@/ui/use-confirm";
import { useSubmit } from "@/ui/use-submit";

interface BackupCreation {
  readonly backup: CreatedBackup | undefined;
  readonly failure: Failure | undefined;
  readonly progress: OperationProgress;
  readonly isBusy: boolean;
  /** Creates a backup and opens the share sheet. */
  readonly startBackup: () => void;
  readonly shareAgain: (backup: CreatedBackup) => void;
}

export function useBackupCreation(): BackupCreation {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const store = useAppStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const { progress, runOperation } = useLongOperation();
  const [backup, setBackup] = useState<CreatedBackup>();
  const [failure, setFailure] = useState<Failure>();

  function showFailure(nextFailure: Failure): void {
    if (nextFailure.code === "cancelled") return;
    showToast(t("backup.create.failed"), "danger");
    setFailure(nextFailure);
  }

  async function createWithinLimits(): Promise<Result<CreatedBackup>> {
    const result = await runOperation((options) => createBackup(store, options));
    if (result.ok || result.failure.code !== "backupTooLarge") return result;
    const { firstPhotoDay } = result.failure;
    if (firstPhotoDay === undefined) return result;
    const isConfirmed = await confirm({
      title: t("backup.create.tooLargeTitle"),
      message: t("backup.create.tooLargeMessage", { date: formatDate(firstPhotoDay) }),
      confirmLabel: t("backup.create.tooLargeConfirm"),
    });
    if (!isConfirmed) return result;
    return runOperation((options) => createBackup(store, { ...options, firstPhotoDay }));
  }

  async function shareFile(createdBackup: CreatedBackup): Promise<void> {
    setFailure(undefined);
    const result = await shareBackup(store, createdBackup);
    if (!result.ok) showFailure(result.failure);
  }

  const creation = useSubmit(async () => {
    setBackup(undefined);
    setFailure(undefined);
    const result = await createWithinLimits();
    if (!result.ok) {
      showFailure(result.failure);
      return;
    }
    setBackup(result.value);
    showToast(t("backup.create.created"));
    await shareFile(result.value);
  });
  const sharing = useSubmit(shareFile);

  return {
    backup,
    failure,
    progress,
    isBusy: creation.isSubmitting || sharing.isSubmitting,
    startBackup: creation.submit,
    shareAgain: sharing.submit,
  };
}
