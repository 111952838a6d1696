import { useTranslation } from "react-i18next";

import { useFormat } from "@/i18n/use-format";
import { useAppState } from "@/store/store-hooks";

import { isBackupOverdue } from "./backup-status";

export function useIsBackupOverdue(): boolean {
  return useAppState(({ settings, machines, nowMs }) =>
    isBackupOverdue({ lastBackupAt: settings.lastBackupAt, machines, nowMs }),
  );
}

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const lastBackupAt = useAppState((state) => state.settings.lastBackupAt);
  if (lastBackupAt === undefined) return t("backup.status.never");
  return t("backup.status.last", {
    date: formatDate(lastBackupAt),
    time: formatTime(lastBackupAt),
  });
}

/** After a failed start the machines are unknown, and the database may hold anything. */
export function useHasData(): boolean {
  return useAppState(({ status, machines }) => status === "failed" || machines.length > 0);
}
