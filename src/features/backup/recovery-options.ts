import type { Failure } from "@/domain/failure";

export const RECOVERY_ROUTE_NAMES = {
  backup: "settings/backup",
  restore: "settings/restore",
  deleteAll: "settings/delete-all",
} as const;

export type RecoveryOption = keyof typeof RECOVERY_ROUTE_NAMES;

/** Data from a newer version is intact, and this version cannot read it to back it up. */
export function listRecoveryOptions(startFailure: Failure | undefined): RecoveryOption[] {
  return startFailure?.code === "newerDataVersion"
    ? ["restore"]
    : ["backup", "restore", "deleteAll"];
}
