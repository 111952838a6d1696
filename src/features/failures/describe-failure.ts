import type { Failure } from "@/domain/failure";
import type { Machine } from "@/domain/machine";
import { parseKey } from "@/domain/storage-keys";
import type { TextContext } from "@/i18n/format";

/** A path from a foreign archive can have 65,535 characters. */
const MAX_PATH_LENGTH = 120;

export interface DescriptionContext extends TextContext {
  readonly machines: readonly Machine[];
}

/** Names the value under a storage key in the user's words. */
export function describeStoredValue(
  key: string,
  { t, format, machines }: DescriptionContext,
): string {
  const { kind, machineId, period = "" } = parseKey(key);
  const machineName =
    machines.find(({ id }) => id === machineId)?.name ?? t("failures.values.unknownMachine");
  switch (kind) {
    case "day":
      return t("failures.values.day", { machineName, date: format.formatDate(period) });
    case "products":
    case "actions":
      return t(`failures.values.${kind}`, { machineName });
    case "schemaVersion":
    case "settings":
    case "pin":
    case "machines":
    case "shifts":
    case "lossReasons":
    case "calendar":
      return t(`failures.values.${kind}`);
    default:
      return t("failures.values.other", { key });
  }
}

export function describeFailure(failure: Failure, context: DescriptionContext): string {
  const { t, format } = context;
  switch (failure.code) {
    case "textTooLong":
      return t("failures.textTooLong", { maxLength: format.formatInteger(failure.maxLength) });
    case "duplicateName":
    case "categoryLocked":
      return t(`failures.${failure.code}`, { name: failure.name });
    case "outOfRange":
      return t("failures.outOfRange", {
        min: format.formatNumber(failure.min, 3),
        max: format.formatNumber(failure.max, 3),
      });
    case "rangeTooLong":
    case "breakdownTooLong":
      return t(`failures.${failure.code}`, { maxDayCount: failure.maxDayCount });
    case "tooMany":
      return t(`failures.tooMany.${failure.entity}`, { maxCount: failure.maxCount });
    case "shiftsOverlap":
      return t("failures.shiftsOverlap", {
        firstName: failure.firstName,
        secondName: failure.secondName,
      });
    case "extraShiftOverlaps":
      return t("failures.extraShiftOverlaps", {
        machineName: failure.machineName,
        shiftName: failure.shiftName,
      });
    case "lossesExceedPlanned": {
      const { start, end } = failure.interval;
      return t("failures.lossesExceedPlanned", {
        interval: `${format.formatTimeRange(start, end)} (${format.formatDay(start)})`,
        lossMin: format.formatMinutes(failure.lossMin),
        plannedMin: format.formatMinutes(failure.plannedMin),
      });
    }
    case "pieceCountUnconfirmed":
      return t("failures.pieceCountUnconfirmed", {
        count: failure.possiblePcs,
        pieces: format.formatInteger(failure.possiblePcs),
      });
    case "splitOutsideInterval":
      return t("failures.splitOutsideInterval", {
        interval: format.formatTimeRange(failure.start, failure.end),
      });
    case "breakdownsOverlap": {
      const other = { reasonName: failure.reasonName, start: format.formatDayTime(failure.start) };
      if (failure.durationMin === null) return t("failures.overlapsOngoing", other);
      return t("failures.breakdownsOverlap", {
        ...other,
        duration: format.formatDuration(failure.durationMin),
      });
    }
    case "sameStopUnanswered":
      return t("failures.sameStopUnanswered", {
        minutes: format.formatMinutes(failure.stepperMin),
      });
    case "storageFailed":
      return t("failures.storageFailed", { detail: failure.detail });
    case "backupShareFailed":
      return t("failures.backupShareFailed", { detail: failure.detail });
    case "backupEntryDamaged":
    case "backupEntryMissing":
    case "backupEntryInvalid":
    case "backupEntryUnsafe":
    case "backupEntryTooLarge":
      return t(`failures.${failure.code}`, { path: failure.path.slice(-MAX_PATH_LENGTH) });
    case "valueTooLarge":
    case "valueUnreadable":
      return t(`failures.${failure.code}`, { value: describeStoredValue(failure.key, context) });
    default:
      return t(`failures.${failure.code}`);
  }
}
