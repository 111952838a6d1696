import type { Machine } from "@/domain/machine";
import { DAY_MS, toEpochMs } from "@/domain/time";

const REMINDER_DELAY_MS = 7 * DAY_MS;

interface BackupStatus {
  readonly lastBackupAt: string | undefined;
  readonly machines: readonly Pick<Machine, "createdAt">[];
  readonly nowMs: number;
}

/** Tells whether a week of data is in no backup. */
export function isBackupOverdue({ lastBackupAt, machines, nowMs }: BackupStatus): boolean {
  if (machines.length === 0) return false;
  const dataStartMs = Math.min(...machines.map(({ createdAt }) => toEpochMs(createdAt)));
  const backupMs = lastBackupAt === undefined ? dataStartMs : toEpochMs(lastBackupAt);
  // A backup time from a clock that ran ahead would otherwise suppress the reminder for years.
  if (backupMs > nowMs + REMINDER_DELAY_MS) return true;
  return nowMs - Math.max(dataStartMs, backupMs) >= REMINDER_DELAY_MS;
}
